import { colors } from '@/constants/theme';
import { MINUTE } from '@/domain/time';
import { colorOf, renderLayout, textsOf, unsupportedIn } from '@/tests/support/widgetRuntime';

import { device, launch, quit, requestsTo, setAppState, store, stored, wait, watch } from './support';
import { phone } from './support/phone';
import { HYNIX, runBackgroundTask, SAMSUNG, setPrice } from './support/widgets';

const onLockScreen = () => phone.activities.filter(({ state }) => state !== 'dismissed');

/** Each region of the card as iOS draws it at that time. */
function card(at = Date.now()) {
  expect(onLockScreen()).toHaveLength(1);
  const [{ props, staleDate = Infinity }] = onLockScreen();
  return renderLayout(phone.activityLayout, JSON.parse(props), { isStale: at >= staleDate });
}
const banner = (at?: number) => textsOf(card(at).banner);
const toggleOf = (app) => app.getByRole('switch', { name: 'Live card' }).props.accessibilityState.checked;

async function launchWithCard() {
  watch(SAMSUNG, HYNIX);
  const app = await launch();
  await app.press('Live card', 'switch');
  return app;
}

async function relaunch() {
  quit();
  await jest.advanceTimersByTimeAsync(50);
  return launch();
}

test('check 12: the card’s price updates within 15 s, and the toggle ends it', async () => {
  const app = await launchWithCard();
  expect(toggleOf(app)).toBe(true);
  expect(banner()).toEqual(['삼성전자', '278,500', '+2.20%', 'Regular 10:15:00']);
  expect(onLockScreen()[0].url).toBe('stockquote://stand?code=005930');

  setPrice(SAMSUNG, 279_000);
  await wait(15_000);
  expect(banner()).toContain('279,000');

  await app.press('Live card', 'switch');
  expect(toggleOf(app)).toBe(false);
  expect(onLockScreen()).toEqual([]);
});

test('it updates every 10–15 s, unevenly, and adds no request while a screen is polling', async () => {
  await launchWithCard();
  await wait(2 * MINUTE, 1000);
  const { updates } = onLockScreen()[0];
  const gaps = updates.slice(1).map((at, index) => at - updates[index]);
  expect(gaps.length).toBeGreaterThanOrEqual(8);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(10_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(15_000);
  expect(new Set(gaps).size).toBeGreaterThan(1);
  expect(requestsTo('/quote')).toHaveLength(1 + Math.floor(120 / 7));
});

test('with no screen polling, it fetches for itself until it is turned off', async () => {
  const app = await launchWithCard();
  await setAppState('background');
  setPrice(SAMSUNG, 279_000);
  await wait(15_000, 1000);
  expect(banner()).toContain('279,000');

  await app.press('Live card', 'switch');
  const requests = requestsTo('/quote').length;
  await wait(MINUTE, 5000);
  expect(requestsTo('/quote')).toHaveLength(requests);
});

test('every region has a stale text, which iOS shows 30 s after the last quote', async () => {
  await launchWithCard();
  const regions = (at: number) => Object.entries(card(at)).map(([name, view]) => [name, textsOf(view).join(' | ')]);
  expect(Object.fromEntries(regions(Date.now() + 28_000))).toEqual({
    banner: '삼성전자 | 278,500 | +2.20% | Regular 10:15:00',
    compactLeading: '삼성전자 | 278,500',
    compactTrailing: '10:15:00 | +2.20%',
    minimal: '+2.20%',
    expandedLeading: '삼성전자',
    expandedTrailing: '+2.20%',
    expandedBottom: '278,500 | Regular 10:15:00',
  });
  expect(colorOf(card().banner, '278,500')).toBe(colors.up);

  const later = Date.now() + 31_000;
  expect(Object.fromEntries(regions(later))).toMatchObject({
    banner: '삼성전자 | 278,500 | +2.20% | Delayed 9/30 10:15:00',
    compactTrailing: '9/30 10:15:00 | Delayed',
    minimal: 'Delayed',
    expandedBottom: '278,500 | Delayed 9/30 10:15:00',
  });
  expect(colorOf(card(later).compactLeading, '278,500')).toBe(colors.flat);
  expect(unsupportedIn(Object.values(card()))).toEqual([]);
  expect(Buffer.byteLength(JSON.stringify(onLockScreen()[0].props))).toBeLessThan(2000);
});

test('sample data says so in the banner and in each form of the island', async () => {
  device.relay.switches.sample = true;
  await launchWithCard();
  for (const region of ['banner', 'compactTrailing', 'minimal', 'expandedBottom']) {
    expect(textsOf(card()[region])).toContain('Sample data');
  }
});

test('it starts for the picked stock, and ends when that stock is deleted', async () => {
  store('live-code', HYNIX);
  const app = await launchWithCard();
  expect(banner()[0]).toBe('SK하이닉스');
  await app.press('Delete SK하이닉스');
  expect(onLockScreen()).toEqual([]);
  expect(toggleOf(app)).toBe(false);

  await app.press('Live card', 'switch');
  expect(banner()[0]).toBe('삼성전자');
});

test('picking another stock in Settings moves the card to it, and starts none that is off', async () => {
  watch(SAMSUNG, HYNIX);
  const app = await launch();
  await app.press('Settings');
  await app.press('Stock to show, First stock');
  await app.press('SK하이닉스', 'radio');
  expect(stored('live-code')).toBe(HYNIX);
  expect(phone.activities).toEqual([]);

  await app.press('Back');
  await app.press('Live card', 'switch');
  await app.press('Settings');
  await app.press('Stock to show, SK하이닉스');
  await app.press('First stock', 'radio');
  expect(banner()[0]).toBe('삼성전자');
  expect(onLockScreen()[0].url).toBe('stockquote://stand?code=005930');
});

test('when the system ends it, the toggle follows and the frozen card is removed', async () => {
  const app = await launchWithCard();
  phone.activities[0].state = 'ended';
  await wait(15_000, 1000);
  expect(toggleOf(app)).toBe(false);
  expect(onLockScreen()).toEqual([]);
});

test('a relaunch takes over the card, and never makes a second one', async () => {
  await launchWithCard();
  setPrice(SAMSUNG, 279_000);
  const app = await relaunch();
  expect(toggleOf(app)).toBe(true);
  expect(banner()).toContain('279,000');

  phone.activities[0].state = 'dismissed';
  expect(toggleOf(await relaunch())).toBe(false);
  expect(phone.activities).toHaveLength(1);
});

test('the background task updates the card', async () => {
  await launchWithCard();
  jest.setSystemTime(Date.now() + 20 * MINUTE);
  setPrice(SAMSUNG, 281_000);
  await runBackgroundTask();
  expect(banner()).toEqual(['삼성전자', '281,000', '+2.20%', 'Regular 10:35:00']);
});

test('the toggle says why the card cannot start', async () => {
  let app = await launch();
  await app.press('Live card', 'switch');
  expect(app.getByText(/^Add a stock first/)).toBeTruthy();

  phone.activitiesAllowed = false;
  app = await launchWithCard();
  expect(app.getByText(/Allow Live Activities/)).toBeTruthy();
  expect(toggleOf(app)).toBe(false);
});
