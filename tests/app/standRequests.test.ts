import { kstInstant } from '@/domain/time';
import { serveStocks } from '@/tests/support/watchlist';

import { device, launch, requestsTo, setAppState, wait, watch } from './support';

const zone = (app) => app.getByTestId('zone-name').props.children;
const path = (app) => app.queryByTestId('today-line', { includeHiddenElements: true })?.props.d;
const strokes = (app) => path(app).split('M').length - 1;
const startAt = (time) => jest.setSystemTime(kstInstant('2026-09-30', time));

test.each([0, 0.5])(
  'with 30 stocks it opens in 8 requests or fewer and meets the bell with 4, at turn %d',
  async (turn) => {
    device.turn = turn;
    // So that the indices fall due at the bell too.
    startAt('08:59:12');
    const codes = serveStocks(device.relay, 30);
    watch(...codes);
    const app = await launch('/stand?code=005930');
    await wait(5000);
    expect([zone(app), strokes(app)]).toEqual(['R1–R2', 1]);
    expect(app.getByLabelText(/^KOSPI, \d/)).toBeTruthy();
    expect(device.relay.requests.length).toBeLessThanOrEqual(8);
    expect(requestsTo('/news')).toHaveLength(1);
    await wait(kstInstant('2026-09-30', '08:59:59') - Date.now(), 1000);
    device.relay.requests.length = 0;
    await wait(7000);
    expect(app.getByText('Regular')).toBeTruthy();
    expect(device.relay.requests.length).toBeLessThanOrEqual(4);
    await wait(400_000, 5000);
    expect([requestsTo('/pivots'), requestsTo('/intraday')]).toEqual([[], []]);
    expect(path(app).split('L')).toHaveLength(3);
  },
);

test('the stock on screen is asked for first, and one that is left out is asked for alone, ever less often', async () => {
  const { '000660': notReady, ...ready } = device.relay.data.pivots;
  device.relay.data.pivots = ready;
  watch('005930', '000660');
  const app = await launch('/stand?code=000660');
  await app.press('Pause cycling');
  await wait(20_000, 1000);
  expect(requestsTo('/pivots').map((request) => request.split('=')[1])).toEqual(['000660,005930', '000660', '000660']);
  device.relay.data.pivots['000660'] = notReady;
  await wait(300_000, 5000);
  expect([app.getAllByTestId(/^level-/).length, requestsTo('/pivots').length]).toEqual([5, 4]);
});

test('the ladder rolls after 20:00 in one request, is never called old meanwhile, and then has no line', async () => {
  device.turn = 0.99;
  startAt('19:59:30');
  watch('005930');
  const app = await launch('/stand');
  expect(strokes(app)).toBe(2);
  for (let step = 0; step < 40; step++) {
    await wait(5000, 5000);
    expect(zone(app)).toBe('R1–R2');
  }
  expect(app.getByText('Next session’s levels, from 9/30')).toBeTruthy();
  expect([requestsTo('/pivots').length, path(app)]).toEqual([2, undefined]);
});

test('an outage breaks the line until this phone’s turn to fill it, and a return fills it at once', async () => {
  device.turn = 0.9;
  watch('005930');
  const app = await launch('/stand');
  device.relay.switches.fail = true;
  await wait(420_000, 10_000);
  device.relay.switches.fail = false;
  await wait(35_000, 1000);
  expect([strokes(app), requestsTo('/intraday').length]).toEqual([2, 1]);
  await wait(30_000, 1000);
  expect([strokes(app), requestsTo('/intraday').length]).toEqual([1, 2]);

  await setAppState('background');
  await wait(900_000, 60_000);
  await setAppState('active');
  await wait(500);
  expect([strokes(app), requestsTo('/intraday').length]).toEqual([1, 3]);
});

test('a relay without the new routes costs the line and the strip, and nothing else', async () => {
  const { answer } = device.relay;
  device.relay.answer = (request) => answer(request.replace(/^\/(pivots|intraday|indices)/, '/unknown'));
  watch('005930', '000660');
  const app = await launch('/stand');
  expect([zone(app), path(app), requestsTo('/pivot').length]).toEqual(['R1–R2', undefined, 2]);
  expect([app.queryByTestId('market-strip'), app.queryByText(/server/)]).toEqual([null, null]);
});

test('ladders that were saved one by one still show offline', async () => {
  const data = { code: '005930', basisDate: '2026-09-29', ...device.relay.data.pivots['005930'] };
  const saved = [{ id: '005930', data, sample: false, askedAt: Date.now() }];
  device.storage.set('stock-quote-widget/cache.1/pivots', JSON.stringify(saved));
  device.connected = false;
  watch('005930');
  expect((await launch('/stand')).getAllByTestId(/^level-/)).toHaveLength(5);
});
