import { mockNotifications } from './mocks/notifications';
import { device, happen, launch, setAppState, stored, watch } from './support';

type App = Awaited<ReturnType<typeof launch>>;

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { version: '1.2.3' } } };
});

const FX_FIELD = 'KRW/USD threshold (%)';
const type = (app: App, text: string) => happen(() => app.fireEvent.changeText(app.getByLabelText(FX_FIELD), text));
const leaveField = (app: App) => happen(() => app.fireEvent(app.getByLabelText(FX_FIELD), 'blur'));

test('it states the disclaimer, the sources and the version', async () => {
  const app = await launch('/settings');
  for (const text of [
    /no trading.*brokerage app.*responsibility/,
    /Delays or errors/,
    /portal/,
    /RSS/,
    'Version 1.2.3',
  ]) {
    expect(app.getByText(text)).toBeTruthy();
  }
});

test('the cycle interval steps between 5 and 60 s, and the language changes at once; both are kept', async () => {
  const app = await launch('/settings');
  for (let press = 0; press < 3; press++) await app.press('Shorter interval');
  expect(stored('cycle-sec')).toBe(5);
  for (let press = 0; press < 12; press++) await app.press('Longer interval');
  await app.press('한국어', 'radio');
  expect(app.getByText('60초')).toBeTruthy();
  expect((await launch('/settings')).getByText('60초')).toBeTruthy();
});

describe('a threshold', () => {
  test('is saved on leaving the field, not before, and takes effect at once', async () => {
    mockNotifications.permission = 'granted';
    const app = await launch('/settings');
    await type(app, '0,15%');
    expect(stored('alert-thresholds')).toBeUndefined();
    await leaveField(app);
    expect(stored('alert-thresholds')).toEqual({ OIL: 2, FX: 0.15 });
    expect(app.getByLabelText(FX_FIELD).props.value).toBe('0.15');
    expect(app.getByText('Saved')).toBeTruthy();
    expect(mockNotifications.posted).toMatchObject([{ title: 'KRW/USD is down −0.18%' }]);
  });

  test('still being typed is saved on leaving the app or the screen', async () => {
    const app = await launch();
    await app.press('Settings');
    await type(app, '3');
    await setAppState('background');
    expect(stored('alert-thresholds').FX).toBe(3);
    await setAppState('active');
    await type(app, '4');
    await app.press('Back');
    expect(stored('alert-thresholds').FX).toBe(4);
  });

  test('that makes no sense is refused with the reason, and is still there on return', async () => {
    const app = await launch();
    await app.press('Settings');
    await type(app, '0');
    expect(app.queryByText(/It is still/)).toBeNull();
    await leaveField(app);
    expect(app.getByText('Enter 0.1 to 30. It is still 1%.')).toBeTruthy();

    await type(app, '1.5x');
    expect(app.getByText('Enter a number, such as 1.5. It is still 1%.')).toBeTruthy();
    await app.press('Back');
    await app.press('Settings');
    expect(app.getByLabelText(FX_FIELD).props.value).toBe('1.5x');
    expect(stored('alert-thresholds')).toBeUndefined();
  });

  test('that cannot be stored says so, and Retry stores it', async () => {
    const app = await launch('/settings');
    device.failWrites = true;
    await type(app, '2.5');
    await leaveField(app);
    expect(app.queryByText('Saved')).toBeNull();
    device.failWrites = false;
    await app.press('Retry');
    expect(stored('alert-thresholds').FX).toBe(2.5);
  });
});

test('after a refusal the button leads to the system’s settings, and the return from there is noticed', async () => {
  mockNotifications.answer = 'denied';
  const app = await launch('/settings');
  const openSettings = jest.spyOn(jest.requireActual('react-native').Linking, 'openSettings');
  await app.press('Allow notifications');
  await app.press('Turn on in system settings');
  expect([mockNotifications.prompts, openSettings.mock.calls.length]).toEqual([1, 1]);

  await setAppState('background');
  mockNotifications.permission = 'granted';
  await setAppState('active');
  expect(app.getByText('Notifications are on.')).toBeTruthy();
});

describe('the banner', () => {
  const banners = (app: App) => app.queryAllByTestId('ad-banner').length;

  async function bannersOnTabs(app: App) {
    const counts: number[] = [];
    for (const tab of ['Today', 'Quotes', 'Flows', 'News', 'Watchlist']) {
      await app.press(tab, 'tab');
      counts.push(banners(app));
    }
    return counts;
  }

  test('check 9: there is one on each tab, and none on any other screen', async () => {
    watch('005930');
    const app = await launch();
    expect(await bannersOnTabs(app)).toEqual([1, 1, 1, 1, 1]);
    const { router } = jest.requireActual('expo-router');
    for (const path of ['/stand', '/search', '/settings', '/compare']) {
      await happen(() => router.navigate(path));
      expect([app.getPathname(), banners(app)]).toEqual([path, 0]);
      await happen(router.back);
    }
  });

  test('check 9: buying removes it from all tabs, and after a reinstall Restore does', async () => {
    let app = await launch();
    await app.press('Settings');
    expect(app.getByText(/no real payment is made/)).toBeTruthy();
    await app.press('Remove ads');
    await app.press('Back');
    expect(await bannersOnTabs(app)).toEqual([0, 0, 0, 0, 0]);
    expect(banners(await launch())).toBe(0);

    device.storage.clear();
    app = await launch();
    await app.press('Settings');
    expect(stored('ads-removed')).toBeUndefined();
    await app.press('Restore purchase');
    expect(app.getByText('Your purchase is restored.')).toBeTruthy();
    expect(banners(await launch())).toBe(0);
  });

  test('a failed, cancelled or unconfirmed purchase or restore says so and leaves it on', async () => {
    const app = await launch();
    await app.press('Settings');
    for (const [result, bought, restored] of [
      ['FAILED', /purchase failed/, /restore failed/],
      ['CANCELLED', /purchase was cancelled/, /restore was cancelled/],
      ['NOT_OWNED', /hasn’t confirmed/, /no purchase to restore/],
    ] as const) {
      device.storage.set('stock-quote-widget/local-billing-result', result);
      await app.press('Remove ads');
      expect(app.getByText(bought)).toBeTruthy();
      await app.press('Restore purchase');
      expect(app.getByText(restored)).toBeTruthy();
    }
    await app.press('Back');
    expect(banners(app)).toBe(1);
  });
});
