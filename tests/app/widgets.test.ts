import { colors } from '@/constants/theme';
import { DAY, HOUR, kstInstant, MINUTE } from '@/domain/time';
import { createStandIn, SESSION_TIMES } from '@/server/stand-in/standIn';
import { serveStocks } from '@/tests/support/watchlist';
import { colorOf, modifierOf, nodesOf, renderLayout, textsOf, unsupportedIn } from '@/tests/support/widgetRuntime';

import { mockNotifications } from './mocks/notifications';
import { device, launch, requestsTo, setAppState, wait, watch } from './support';
import { phone } from './support/phone';
import { HYNIX, runBackgroundTask, SAMSUNG, setPrice, widgetView } from './support/widgets';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular'];
const medium = (at?: number) => textsOf(widgetView('systemMedium', at));
const saved = () => phone.widget.timeline[0].props;

test('check 11: the medium widget shows both stocks, and one after the other is deleted', async () => {
  watch(SAMSUNG, HYNIX);
  const app = await launch();
  expect(medium()).toEqual([
    ...['삼성전자', 'Regular 10:15', '278,500', '+2.20%'],
    ...['SK하이닉스', 'Regular 10:15', '1,652,000', '−0.54%'],
  ]);
  expect(colorOf(widgetView('systemMedium'), '278,500')).toBe(colors.up);
  expect(colorOf(widgetView('systemMedium'), '−0.54%')).toBe(colors.down);

  await app.press('Delete 삼성전자');
  expect(medium()).toEqual(['SK하이닉스', 'Regular 10:15', '1,652,000', '−0.54%']);
  expect(saved()).toMatchObject({ refreshUrl: '/widget?codes=000660&lang=en' });

  await app.press('Delete SK하이닉스');
  for (const family of FAMILIES) expect(textsOf(widgetView(family))).toEqual(['Add your first stock']);
  expect(modifierOf(widgetView('systemSmall'), 'widgetURL')).toMatchObject({ url: 'stockquote://search' });
  expect(saved()).toMatchObject({ refreshUrl: '' });
});

test('the small and lock-screen widgets show the first stock, and the medium one the first four', async () => {
  device.language = 'ko';
  device.relay.switches.sample = true;
  const codes = serveStocks(device.relay, 6);
  watch(...codes);
  await launch();
  expect(textsOf(widgetView('systemSmall'))).toEqual(['삼성전자', '278,500', '+2.20%', '정규장 10:15', '샘플 데이터']);
  expect(textsOf(widgetView('accessoryRectangular'))).toEqual([
    '삼성전자',
    '샘플 데이터',
    '278,500  +2.20%',
    '정규장 10:15',
  ]);
  expect(medium().at(-1)).toBe('샘플 데이터');
  const links = nodesOf(widgetView('systemMedium')).flatMap(({ props }) => props.destination ?? []);
  expect(links).toEqual(codes.slice(0, 4).map((code) => `stockquote://stand?code=${code}`));
  for (const family of FAMILIES) {
    expect(modifierOf(widgetView(family), 'widgetURL')).toMatchObject({ url: links[0] });
    expect(unsupportedIn(widgetView(family))).toEqual([]);
  }
});

test('the system’s placeholder, which has no props, draws a dash', async () => {
  await launch();
  for (const widgetFamily of FAMILIES) {
    expect(textsOf(renderLayout(phone.widget.layout, {}, { widgetFamily, timestamp: 1 }))).toEqual(['—']);
  }
});

test('left alone, a widget turns grey and Delayed, then gains its date, on a phone whose clock is wrong too', async () => {
  device.relay = createStandIn(() => Date.now() - 10 * MINUTE);
  jest.setSystemTime(SESSION_TIMES.REGULAR + 10 * MINUTE);
  watch(SAMSUNG);
  await launch();
  expect(medium(Date.now() + 34 * MINUTE)[1]).toBe('Regular 10:15');
  expect(medium(Date.now() + 36 * MINUTE)[1]).toBe('Delayed 10:15');
  expect(colorOf(widgetView('systemSmall', Date.now() + HOUR), '278,500')).toBe(colors.flat);
  expect(medium(Date.now() + DAY)[1]).toBe('Delayed 9/30 10:15');
});

test('a price from just before the close does not pass for the close', async () => {
  jest.setSystemTime(kstInstant('2026-09-30', '15:25'));
  watch(SAMSUNG);
  await launch();
  expect(medium(kstInstant('2026-09-30', '15:31'))[1]).toBe('Delayed 15:25');
});

test('a stock with no quote keeps its row', async () => {
  device.relay.data.quotes.shift();
  watch(SAMSUNG, HYNIX);
  await launch();
  expect(medium().slice(0, 5)).toEqual(['삼성전자', 'No quote ', '—', '—', 'SK하이닉스']);
});

test('new prices reload the widgets once a minute, and at once on leaving the app', async () => {
  watch(SAMSUNG);
  await launch();
  const before = phone.widget.reloads;
  setPrice(SAMSUNG, 279_000);
  await wait(70_000, 1000);
  expect(phone.widget.reloads).toBe(before + 1);
  expect(medium()).toContain('279,000');

  setPrice(SAMSUNG, 280_000);
  await wait(8000, 1000);
  await setAppState('background');
  expect(medium()).toContain('280,000');
});

test('while the market is closed, nothing reloads the widgets', async () => {
  jest.setSystemTime(SESSION_TIMES.CLOSED);
  watch(SAMSUNG);
  await launch();
  const before = phone.widget.reloads;
  await wait(3 * MINUTE, 5000);
  await setAppState('background');
  expect(requestsTo('/quote').length).toBeGreaterThan(2);
  expect(phone.widget.reloads).toBe(before);
});

test('an offline launch does not replace the later quote that the widget fetched for itself', async () => {
  watch(SAMSUNG);
  await launch();
  await setAppState('background');
  const storedEarlier = new Map(device.storage);
  jest.setSystemTime(Date.now() + HOUR);
  setPrice(SAMSUNG, 281_000);
  await runBackgroundTask();

  Object.assign(device, { storage: storedEarlier, connected: false, appState: 'active' });
  await launch();
  expect(medium()).toEqual(['삼성전자', 'Regular 11:15', '281,000', '+2.20%']);
});

test('the background task refreshes the widgets, saves the quotes, and keeps both when it fails', async () => {
  watch(SAMSUNG);
  await launch();
  expect(phone.scheduled).toMatchObject({ minimumInterval: 15 });
  jest.setSystemTime(Date.now() + 20 * MINUTE);
  setPrice(SAMSUNG, 281_000);
  expect(await runBackgroundTask()).toBe(1);
  expect(medium()).toEqual(['삼성전자', 'Regular 10:35', '281,000', '+2.20%']);
  expect(device.storage.get('stock-quote-widget/cache.1/quotes')).toContain('281000');

  jest.setSystemTime(Date.now() + HOUR);
  device.relay.switches.fail = true;
  await runBackgroundTask();
  expect(medium()).toEqual(['삼성전자', 'Delayed 10:35', '281,000', '+2.20%']);
});

test('the background task checks the alerts too', async () => {
  mockNotifications.permission = 'granted';
  await launch();
  device.relay.switches.fxJump = true;
  await runBackgroundTask();
  expect(mockNotifications.posted).toHaveLength(1);
});

test('a watchlist that cannot be read does not empty the widgets', async () => {
  watch(SAMSUNG);
  await launch();
  device.failReads = true;
  await runBackgroundTask();
  expect(medium()).toContain('278,500');
});
