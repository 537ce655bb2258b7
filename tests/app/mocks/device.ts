import { quit } from '../support/app';
import { device as mockDevice, resetDevice } from '../support/device';

// Each launch loads the libraries anew, and hooks cannot be added from inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@react-native-async-storage/async-storage', () => ({
  async getItem(key: string) {
    if (mockDevice.failReads) throw new Error('Storage is busy');
    return mockDevice.storage.get(key) ?? null;
  },
  async setItem(key: string, text: string) {
    if (mockDevice.failWrites) throw new Error('Disk is full');
    mockDevice.writes.push(key);
    mockDevice.storage.set(key, text);
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener: (state: object) => void) {
    mockDevice.connectionListeners.add(listener);
    listener({ isConnected: mockDevice.connected });
    return () => mockDevice.connectionListeners.delete(listener);
  },
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: {
    get currentState() {
      return mockDevice.appState;
    },
    addEventListener(event: string, listener: (state: string) => void) {
      if (event === 'change') mockDevice.appStateListeners.add(listener);
      return { remove: () => mockDevice.appStateListeners.delete(listener) };
    },
  },
}));

jest.mock('@/services/relay/turn', () => ({ TURN: mockDevice.turn }));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockDevice.language }] }));

jest.mock('expo-haptics', () => {
  const buzz = async () => void mockDevice.haptics++;
  return { selectionAsync: buzz, impactAsync: buzz, ImpactFeedbackStyle: {} };
});

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => void mockDevice.wakeLocks.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockDevice.wakeLocks.delete(tag),
}));

// Under Jest a ScrollView has no native view for Reanimated to follow.
const { warn } = console;
console.warn = (...parts) => String(parts[0]).includes('animatedRef is not initialized') || warn(...parts);

beforeEach(resetDevice);
afterEach(quit);
