import AsyncStorage from '@react-native-async-storage/async-storage';

import { watchOtherTabs } from './otherTabs';

const PREFIX = 'stock-quote-widget/';

export interface DeviceStorage {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  /** Calls back when another browser tab has written the key. */
  watch(key: string, listener: () => void): void;
}

export const deviceStorage: DeviceStorage = {
  read: (key) => AsyncStorage.getItem(PREFIX + key),
  write: (key, text) => AsyncStorage.setItem(PREFIX + key, text),
  watch: (key, listener) => watchOtherTabs(PREFIX + key, listener),
};
