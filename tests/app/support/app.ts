import type * as RouterTesting from 'expo-router/testing-library';

import { watchlistOf } from '@/tests/support/watchlist';

import { device, fetchFromStandIn, store } from './device';

let library: typeof RouterTesting | undefined;

/** Ends the app's process: its timers and listeners go, its storage stays. */
export function quit() {
  library?.cleanup();
  library = undefined;
  const time = Date.now();
  // This also winds the fake clock back.
  jest.clearAllTimers();
  jest.setSystemTime(time);
  device.connectionListeners.clear();
  device.appStateListeners.clear();
  jest.resetModules();
}

/** Lets time pass, in steps, so that the screen renders in between as it would on a phone. */
export async function wait(ms = 0, step = 250) {
  let left = ms;
  do {
    const span = Math.min(left, step);
    await library!.act(() => jest.advanceTimersByTimeAsync(span));
    left -= span;
  } while (left > 0);
}

/** Runs something from outside React, then lets what follows from it settle. */
export async function happen(event: () => unknown) {
  await library!.act(async () => void event());
  await wait(20, 5);
}

/** Starts the real app from its routes, cold. A second call is a restart. */
export async function launch(path = '/') {
  quit();
  // Reanimated's last clean-up must not run in the new process.
  await jest.advanceTimersByTimeAsync(0);
  quit();
  // Loading the testing library restarts the fake clock.
  const time = Date.now();
  jest.requireActual('@testing-library/react-native');
  jest.setSystemTime(time);
  library = jest.requireActual<typeof RouterTesting>('expo-router/testing-library');
  // Reanimated sets itself up in a timer, which renderRouter would drop.
  jest.runOnlyPendingTimers();
  jest.requireActual('react-native').Dimensions.set({ window: device.screen, screen: device.screen });
  globalThis.fetch = fetchFromStandIn as unknown as typeof fetch;
  const screen = library.renderRouter('./app', { initialUrl: path });
  await wait(50, 5);
  const { fireEvent, within } = library;
  return Object.assign(screen, {
    fireEvent,
    within,
    /** Presses the control with this label or text. */
    press: (name: string | RegExp, role = 'button') => happen(() => fireEvent.press(screen.getByRole(role, { name }))),
  });
}

/** Saves a watchlist, before `launch`. */
export function watch(...codes: string[]) {
  store('watchlist', watchlistOf(codes));
}

export function setConnected(connected: boolean) {
  device.connected = connected;
  return happen(() => device.connectionListeners.forEach((listener) => listener({ isConnected: connected })));
}

export function setAppState(state: 'active' | 'background') {
  device.appState = state;
  return happen(() => [...device.appStateListeners].forEach((listener) => listener(state)));
}

export function requestsTo(route: string) {
  return device.relay.requests.filter((path) => path.split('?')[0] === route);
}
