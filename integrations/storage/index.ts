import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'stock-quote-widget/';

export interface DeviceStorage {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
}

export const deviceStorage: DeviceStorage = {
  read: (key) => AsyncStorage.getItem(PREFIX + key),
  write: (key, text) => AsyncStorage.setItem(PREFIX + key, text),
};
