import { createStandIn, SESSION_TIMES } from '@/server/stand-in/standIn';

function newDevice() {
  const state = {
    /** AsyncStorage. It outlives a restart of the app. */
    storage: new Map<string, string>(),
    failReads: false,
    failWrites: false,
    writes: [] as string[],
    language: 'en',
    screen: { width: 750, height: 1334, scale: 2, fontScale: 2 },
    connected: true,
    connectionListeners: new Set<(state: object) => void>(),
    appState: 'active',
    appStateListeners: new Set<(state: string) => void>(),
    wakeLocks: new Set<string>(),
    haptics: 0,
    /** How far the device's clock is ahead of the relay's. */
    clockError: 0,
    /** Its place in the crowd, from 0 to 1. */
    turn: 0,
    relay: createStandIn(() => Date.now() - device.clockError),
  };
  return state;
}

/** The phone around the app, and the stand-in relay that it reaches. New for each test. */
export const device = {} as ReturnType<typeof newDevice>;

export function resetDevice() {
  jest.useFakeTimers({ now: SESSION_TIMES.REGULAR });
  Object.assign(device, newDevice());
}

const PREFIX = 'stock-quote-widget/';

export function store(key: string, value: unknown, version = 1) {
  device.storage.set(PREFIX + key, JSON.stringify({ version, value }));
}

export function stored(key: string) {
  return JSON.parse(device.storage.get(PREFIX + key) ?? '{}').value;
}

export async function fetchFromStandIn(url: string, { signal }: RequestInit = {}) {
  if (!device.connected) throw new TypeError('Network request failed');
  const aborted = new Promise<never>((_, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));
  const { status, headers, body } = await Promise.race([device.relay.answer(url), aborted]);
  return { status, ok: status === 200, headers: new Headers(headers), json: async () => JSON.parse(body) };
}
