import { colors } from '@/constants/theme';
import { kstInstant } from '@/domain/time';
import { SESSION_TIMES } from '@/server/stand-in/standIn';

import { device, launch, requestsTo, setAppState, wait, watch } from './support';

const shown = (app, id = 'stand-name') => app.getByTestId(id).props.children;

test('check 4: two refreshes in 15 s, with the screen kept awake only while it is up', async () => {
  watch('005930');
  const app = await launch('/stand');
  const before = requestsTo('/quote').length;
  await wait(15_000);
  expect(requestsTo('/quote').length - before).toBe(2);
  expect(device.wakeLocks.size).toBe(1);
  await setAppState('background');
  expect(device.wakeLocks.size).toBe(0);
  await setAppState('active');
  expect(device.wakeLocks.size).toBe(1);
  await app.press('Close');
  expect([app.getPathname(), device.wakeLocks.size]).toEqual(['/', 0]);
});

test('check 5: three stocks advance in order and loop, and a pause stops only the cycling', async () => {
  watch('005930', '000660', '035420');
  const app = await launch('/stand');
  for (const name of ['SK하이닉스', 'NAVER', '삼성전자']) {
    await wait(15_100);
    expect(shown(app)).toBe(name);
  }
  await app.press('Pause cycling');
  const before = requestsTo('/quote').length;
  await wait(35_000, 1000);
  expect([shown(app), requestsTo('/quote').length - before, device.haptics]).toEqual(['삼성전자', 5, 1]);
  await app.press('Previous stock');
  expect(shown(app)).toBe('NAVER');
});

test('check 6: H 100, L 90, C 95 show as P 95, R1 100, S1 90, R2 105, S2 85', async () => {
  const { pivotLevels } = jest.requireActual('@/domain/pivots');
  device.relay.data.pivots['005930'] = pivotLevels({ high: 100, low: 90, close: 95 }, 0);
  watch('005930');
  const app = await launch('/stand');
  for (const [level, value] of Object.entries({ P: '95', R1: '100', S1: '90', R2: '105', S2: '85' })) {
    expect(app.within(app.getByTestId(`level-${level}`)).getByText(value)).toBeTruthy();
  }
  expect(shown(app, 'zone-name')).toBe('Above R2');
});

test('check 7: at 16:00 it shows After, the NXT price and the regular close, with the clock ten minutes off', async () => {
  device.clockError = 600_000;
  jest.setSystemTime(SESSION_TIMES.AFTER + device.clockError);
  watch('005930');
  const app = await launch('/stand');
  expect(shown(app, 'stand-price')).toBe('280,000');
  for (const text of ['After', 'NXT figures', 'Regular close 278,500']) expect(app.getByText(text)).toBeTruthy();
  expect(app.queryByText('Delayed')).toBeNull();
});

test('with no reply it keeps the price, turns Delayed by itself and backs off', async () => {
  watch('005930');
  const app = await launch('/stand');
  device.relay.switches.delayMs = 600_000;
  const before = requestsTo('/quote').length;
  await wait(31_000);
  expect(app.getByText('Delayed')).toBeTruthy();
  expect(shown(app, 'stand-price')).toBe('278,500');
  // Sent at 7, 19, 38, 71 and 106 s: each aborted after 5 s, then a wait of 7, 14, 28 and 30 s.
  await wait(76_000, 1000);
  expect(requestsTo('/quote').length - before).toBe(5);
});

test('a link opens a stock that is no longer in the list', async () => {
  watch('005930');
  const app = await launch('/stand?code=035420');
  expect([shown(app), shown(app, 'stand-price')]).toEqual(['NAVER', '231,500']);
});

test('quote and ladder survive a failed refetch, a restart and ten days, and never look live', async () => {
  watch('005930');
  await launch('/stand');
  device.relay.switches.fail = true;
  await wait(8000);
  await setAppState('background');
  Object.assign(device, { appState: 'active', connected: false });
  jest.setSystemTime(kstInstant('2026-10-12', '10:00'));
  const app = await launch('/stand');
  expect([shown(app, 'stand-price'), shown(app, 'zone-name')]).toEqual(['278,500', 'R1–R2']);
  for (const text of ['Closed', 'Delayed', 'Offline, last updated 9/30 10:15']) {
    expect(app.getByText(text)).toBeTruthy();
  }
});

test('with no stocks it offers Search and Close, and lets the screen sleep', async () => {
  const app = await launch('/stand');
  expect(app.getByText('Add your first stock')).toBeTruthy();
  expect([device.wakeLocks.size, requestsTo('/quote').length]).toEqual([0, 0]);
  await app.press('Search');
  expect(app.getPathname()).toBe('/search');
});

test('a move by hand gives the next stock its whole time', async () => {
  watch('005930', '000660', '035420');
  const app = await launch('/stand');
  await wait(10_000);
  await app.press('Next stock');
  await wait(14_500);
  expect(shown(app)).toBe('SK하이닉스');
  await wait(1000);
  expect(shown(app)).toBe('NAVER');
});

test('a new price brings a cue in the colour of its tick, and a new stock brings none', async () => {
  watch('005930', '000660');
  const app = await launch('/stand');
  await app.press('Pause cycling');
  const cue = () => app.queryByTestId('price-cue');
  expect(cue()).toBeNull();
  for (const [step, backgroundColor] of [
    [500, colors.up],
    [-100, colors.down],
  ] as const) {
    device.relay.data.quotes[0].regular.price += step;
    await wait(7100);
    expect(cue()).toHaveStyle({ backgroundColor });
  }
  await app.press('Next stock');
  expect(cue()).toBeNull();
});

test.each([
  ['a phone only Stand mode rotates', { width: 390, height: 844 }, 'portrait_up'],
  ['a tablet everything rotates', { width: 1024, height: 768 }, 'all'],
])('on %s', async (_, screen, tabs) => {
  Object.assign(device.screen, screen);
  watch('005930');
  const app = await launch('/');
  await app.press('Stand mode');
  const screens = app.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
  expect(screens.flatMap(({ props }) => props.screenOrientation ?? [])).toEqual([tabs, 'all']);
});

test('a link to a code that no stock has says so, but not while the relay is away', async () => {
  watch('005930');
  device.relay.switches.fail = true;
  const app = await launch('/stand?code=999999');
  expect(app.queryByText('No such stock')).toBeNull();
  device.relay.switches.fail = false;
  await wait(7500);
  expect(app.getByText('No such stock')).toBeTruthy();
  expect(device.wakeLocks.size).toBe(0);
  await app.press('Search');
  expect(app.getPathname()).toBe('/search');
});
