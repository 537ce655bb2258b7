import { kstInstant, kstIso, MINUTE } from '@/domain/time';
import { SESSION_TIMES } from '@/server/stand-in/standIn';

import { mockNotifications as system } from './mocks/notifications';
import {
  device,
  fetchFromStandIn,
  happen,
  launch,
  quit,
  requestsTo,
  setAppState,
  store,
  stored,
  wait,
} from './support';

const FX_UP = 'KRW/USD is up +1.30%';
const titles = () => system.posted.map(({ title }) => title);

/** Starts the app's code with no screen, as the system does for the background task. */
function wakeInBackground(): typeof import('@/services/alerts/checks') {
  quit();
  const alerts = jest.requireActual('@/services/alerts/checks');
  // Loading Expo installs its own fetch.
  globalThis.fetch = fetchFromStandIn as unknown as typeof fetch;
  return alerts;
}
const checkInBackground = () => wakeInBackground().checkAlerts();

beforeEach(() => {
  device.relay.switches.fxJump = true;
});

describe('with permission', () => {
  beforeEach(() => {
    system.permission = 'granted';
  });

  test('check 10: FX +1.3% fires once, and not again that day, also after a restart', async () => {
    await launch();
    expect(system.posted).toMatchObject([{ title: FX_UP, body: '1,382.75 won per dollar · 10:15 KST' }]);
    await wait(11 * MINUTE, MINUTE);
    expect(requestsTo('/today')).toHaveLength(3);

    device.relay.data.today.fxBase = 1400;
    const app = await launch('/today');
    expect(titles()).toEqual([FX_UP]);
    expect(app.queryByTestId('alert-banner')).toBeNull();
  });

  test('check 10: a move carried past midnight does not fire again, and the next day’s does', async () => {
    jest.setSystemTime(kstInstant('2026-09-30', '23:58'));
    await launch();
    await wait(6 * MINUTE, MINUTE);
    await checkInBackground();
    expect(requestsTo('/today')).toHaveLength(3);
    expect(titles()).toEqual([FX_UP]);

    device.relay.data.today.fxBase = 1382.75;
    await checkInBackground();
    expect(titles()).toEqual([FX_UP, FX_UP]);
  });

  test('the background task loads the thresholds and the language for itself', async () => {
    store('alert-thresholds', { OIL: 0.5, FX: 1.5 });
    store('language', 'ko');
    await checkInBackground();
    expect(system.posted).toMatchObject([{ title: '유가 급락 −1.12%', body: '배럴당 87.88달러 · 미국 9/29 마감' }]);
  });

  test('two checks at once fire once', async () => {
    const { checkAlerts } = wakeInBackground();
    await Promise.all([checkAlerts(), checkAlerts(), checkAlerts().then(checkAlerts)]);
    expect(titles()).toEqual([FX_UP]);
  });

  test('neither a saved brief nor an old read fires', async () => {
    store('alert-thresholds', { OIL: 2, FX: 5 });
    await checkInBackground();
    store('alert-thresholds', { OIL: 2, FX: 1 });
    device.connected = false;
    await checkInBackground();

    device.connected = true;
    Object.assign(device.relay.data.today, { fxFetchedAt: kstIso(SESSION_TIMES.PRE) });
    await checkInBackground();
    expect(titles()).toEqual([]);
  });

  test('a sample alert says so, and does not use up the real one', async () => {
    for (const sample of [true, false, true, false]) {
      device.relay.switches.sample = sample;
      await checkInBackground();
    }
    expect(titles()).toEqual([`[Sample data] ${FX_UP}`, FX_UP]);
  });

  test('an alert that cannot be recorded waits until it can', async () => {
    device.failWrites = true;
    await checkInBackground();
    const { checkAlerts } = wakeInBackground();
    await checkAlerts();
    expect(titles()).toEqual([]);

    device.failWrites = false;
    await checkAlerts();
    await checkInBackground();
    expect(titles()).toEqual([FX_UP]);
  });

  test('a history that cannot be read, or is damaged, causes no repeat and mends for the next move', async () => {
    await checkInBackground();
    device.failReads = true;
    await checkInBackground();
    device.failReads = false;
    device.storage.set('stock-quote-widget/alert-history', '{"version":1,"val');
    await checkInBackground();
    await checkInBackground();
    expect(titles()).toEqual([FX_UP]);

    jest.setSystemTime(kstInstant('2026-10-01', '10:00'));
    device.relay.data.today.fxBase = 1382.75;
    await checkInBackground();
    expect(titles()).toEqual([FX_UP, FX_UP]);
  });

  test('a notification that fails to post becomes the banner', async () => {
    system.failPosts = true;
    await checkInBackground();
    expect((await launch('/today')).getByText(FX_UP)).toBeTruthy();
  });

  test('on Android it posts to a named channel, and a channel turned off counts as refusal', async () => {
    const onAndroid = () => {
      const alerts = wakeInBackground();
      jest.requireActual('react-native').Platform.OS = 'android';
      return alerts.checkAlerts();
    };
    await onAndroid();
    const [channel] = system.channels.values();
    expect(channel!.name).toBe('Oil and exchange rate alerts');

    channel!.importance = jest.requireMock('expo-notifications').AndroidImportance.NONE;
    device.relay.data.today.oilPct = 3;
    await onAndroid();
    expect(titles()).toEqual([FX_UP]);
    expect(stored('alert-banners')).toMatchObject([{ kind: 'OIL' }]);
  });

  test('tapping the notification opens Today, whether the app was running or not', async () => {
    const running = await launch();
    await running.press('Settings');
    const tap = { notification: { request: system.posted[0] } };
    await happen(() => system.onResponse(tap));
    expect(running.getPathname()).toBe('/today');

    system.lastResponse = tap;
    expect((await launch()).getPathname()).toBe('/today');
    expect((await launch()).getPathname()).toBe('/');
  });
});

describe('without permission', () => {
  test('check 10: the alert is a banner on Today, which survives a restart until it is closed', async () => {
    system.permission = 'denied';
    await checkInBackground();
    const app = await launch('/today');
    expect(app.getAllByTestId('alert-banner')).toHaveLength(1);
    expect(app.queryByText('Allow notifications')).toBeNull();
    await app.press(`Close alert: ${FX_UP}`);
    await wait(MINUTE, 5000);
    expect(app.queryByText(FX_UP)).toBeNull();
    expect((await launch('/today')).queryByText(FX_UP)).toBeNull();
    expect(titles()).toEqual([]);
  });

  test('an unseen alert outlasts midnight, and marks the Today tab until it is closed', async () => {
    jest.setSystemTime(kstInstant('2026-09-30', '23:59:30'));
    const app = await launch();
    await wait(2 * MINUTE, 5000);
    await app.press(/new alert/, 'tab');
    expect(app.getByText('1,382.75 won per dollar · 9/30 23:59 KST')).toBeTruthy();
    await app.press(`Close alert: ${FX_UP}`);
    expect(app.queryByRole('tab', { name: /new alert/ })).toBeNull();
  });

  test('it ends a day after it fired', async () => {
    await checkInBackground();
    jest.setSystemTime(kstInstant('2026-10-01', '10:14'));
    const app = await launch('/today');
    expect(app.getByText(FX_UP)).toBeTruthy();
    await wait(2 * MINUTE, 5000);
    expect(app.queryByText(FX_UP)).toBeNull();
  });

  test('the system’s prompt appears only on the user’s tap, and later alerts are notifications', async () => {
    const app = await launch('/today');
    expect(system.prompts).toBe(0);
    await app.press('Allow notifications');
    expect([system.prompts, stored('device-token')]).toEqual([1, 'local']);
    expect(app.queryByText('Allow notifications')).toBeNull();

    await setAppState('background');
    device.relay.data.today.oilPct = -2;
    await wait(MINUTE, MINUTE);
    await setAppState('active');
    expect(titles()).toEqual(['Oil is down −2.00%']);
  });

  test('a sample banner never stands over real figures', async () => {
    device.relay.switches.sample = true;
    expect((await launch('/today')).getByText(`[Sample data] ${FX_UP}`)).toBeTruthy();
    device.relay.switches = {};
    expect((await launch('/today')).queryByTestId('alert-banner')).toBeNull();
  });
});
