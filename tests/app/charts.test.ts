import type * as GestureTesting from 'react-native-gesture-handler/jest-utils';

import { colors } from '@/constants/theme';
import { DAY, kstIso, MINUTE } from '@/domain/time';

import { device, happen, launch, requestsTo, setAppState, setConnected, stored, wait, watch } from './support';

const INSTRUMENTS = ['KOSPI', 'S&P 500', 'Nasdaq', 'Dow', 'KRW/USD'];
const CACHE = 'stock-quote-widget/cache.1/series';

type App = Awaited<ReturnType<typeof launch>>;

/** Jest lays nothing out, so the chart is told its size. */
async function measure(app: App, testID = 'line-chart') {
  const layout = { width: 328, height: 300 };
  await happen(() => app.fireEvent(app.getByTestId(testID), 'layout', { nativeEvent: { layout } }));
  return app;
}

const openQuotes = async () => measure(await launch('/quotes'));
const headline = (app: App) => app.getByTestId('series-headline');
const drawnLine = (app: App) => app.getByTestId('chart-line', { includeHiddenElements: true });
const path = (app: App) => drawnLine(app).props.d;
const askedFor = (symbol: string) => requestsTo('/series').filter((request) => request.includes(symbol)).length;

async function everyChart(app: App) {
  const charts: string[] = [];
  for (const instrument of INSTRUMENTS) {
    for (const period of ['1M', '3M', '1Y']) {
      await app.press(instrument, 'radio');
      await app.press(period, 'radio');
      charts.push(path(app));
    }
  }
  return charts;
}

/** Changes each series that the stand-in sends. */
function rewriteSeries(edit: (series: object) => object) {
  const { answer } = device.relay;
  device.relay.answer = async (url) => {
    const reply = await answer(url);
    return url.startsWith('/series') ? { ...reply, body: JSON.stringify(edit(JSON.parse(reply.body))) } : reply;
  };
}

test('the chart shows the last value with its time, and the choice survives a restart', async () => {
  let app = await openQuotes();
  expect(headline(app)).toHaveTextContent(
    /^KOSPI9\/30 10:15 KSTTrading6,006\.25▼ 111\.33−1\.82%today▲ [\d,.]+\+[\d.]+%since 6\/30$/,
  );
  expect(app.getByText(/^\+[\d.]+%$/)).toHaveStyle({ color: colors.up });
  await app.press('KRW/USD', 'radio');
  await app.press('1Y', 'radio');

  app = await openQuotes();
  expect(headline(app)).toHaveTextContent(/^KRW\/USD.*won per dollar.*since 9\/30\/25$/);
  expect(app.getByRole('radio', { name: '1Y' })).toBeChecked();
});

test('check 8: one online visit leaves all 15 charts for offline use, through a failure, a restart and ten days', async () => {
  let app = await openQuotes();
  await setConnected(false);
  expect(app.getByText('Offline, last updated 10:15')).toBeTruthy();
  expect(app.queryByText('Trading')).toBeNull();
  const charts = await everyChart(app);
  expect(new Set(charts).size).toBe(15);
  await wait(20_000);
  await setAppState('background');

  jest.setSystemTime(Date.now() + 10 * DAY);
  device.appState = 'active';
  app = await openQuotes();
  expect(app.getByText('Offline, last updated 9/30 10:15')).toBeTruthy();
  expect(await everyChart(app)).toEqual(charts);
  expect(headline(app)).toHaveTextContent(/Delayed/);
  expect(app.queryByText('Retry')).toBeNull();
});

test('a link opens KOSDAQ; a saved stock is charted, kept for offline use, and gives way once deleted', async () => {
  watch('005930');
  let app = await measure(await launch('/quotes?symbol=kosdaq'));
  expect(headline(app)).toHaveTextContent(/^KOSDAQ/);
  await app.press('삼성전자', 'radio');
  device.connected = false;
  app = await openQuotes();
  expect(headline(app)).toHaveTextContent(/^삼성전자.*278,500won▲ 6,000\+2\.20%today/);
  expect(app.getByText('Each day’s last trade, to 20:00')).toBeTruthy();
  watch();
  expect(headline(await openQuotes())).toHaveTextContent(/^KOSPI/);
});

test('the last point follows the market; only the shown instrument is polled quickly, and none when hidden', async () => {
  const app = await openQuotes();
  const before = path(app);
  device.relay.data.closes.KOSPI.splice(-1, 1, 6200.5);
  await wait(9000);
  expect(headline(app)).toHaveTextContent(/6,200\.50/);
  expect(path(app)).not.toBe(before);
  await wait(56_000);
  expect(['KOSPI', 'USDKRW', 'DOW'].map(askedFor)).toEqual([9, 2, 1]);

  await app.press('KRW/USD', 'radio');
  await wait(17_000);
  expect(['KOSPI', 'USDKRW'].map(askedFor)).toEqual([9, 4]);

  await app.press('Watchlist', 'tab');
  await wait(6 * MINUTE, 5000);
  expect(['KOSPI', 'USDKRW', 'DOW'].map(askedFor)).toEqual([9, 4, 1]);
});

test('a relay that keeps answering with an old read turns the value grey and Delayed', async () => {
  const frozen = kstIso(Date.now());
  rewriteSeries((series) => ({ ...series, asOf: frozen, fetchedAt: frozen }));
  const app = await openQuotes();
  await wait(121_000, 1000);
  expect(headline(app)).toHaveTextContent(/10:15 KSTDelayed6,006\.25/);
  expect(app.getByText(/^\+[\d.]+%$/)).toHaveStyle({ color: colors.flat });
  expect(app.getByRole('adjustable', { name: /Delayed$/ })).toBeTruthy();
});

test('with nothing held there is a skeleton, then an error whose Retry works', async () => {
  Object.assign(device.relay.switches, { delayMs: 1000, fail: true });
  const app = await launch('/quotes');
  expect(app.getByRole('progressbar')).toBeTruthy();
  await wait(1500);
  device.relay.switches = {};
  await app.press('Retry');
  expect(headline(app)).toHaveTextContent(/6,006\.25/);
});

test('another instrument’s line is refused, and an empty reply does not erase a held one', async () => {
  let points: object | undefined;
  rewriteSeries((series) => ({ ...series, symbol: 'KOSPI', ...points }));
  const app = await openQuotes();
  points = { points: [] };
  await wait(9000);
  expect(headline(app)).toHaveTextContent(/6,006\.25/);
  expect(app.getByText('The data source is down, last updated 10:15')).toBeTruthy();
  await app.press('Dow', 'radio');
  expect(app.queryByTestId('series-headline')).toBeNull();
  expect(app.getByText('Retry')).toBeTruthy();
});

test('pulling down asks for all five again', async () => {
  const app = await openQuotes();
  const { refreshControl } = app.UNSAFE_root.findAll(({ props }) => props.refreshControl)[0].props;
  await happen(refreshControl.props.onRefresh);
  expect(requestsTo('/series')).toHaveLength(10);
});

test('the saved series stay small, are written about once a minute, and cost nothing when corrupt', async () => {
  watch('005930');
  await openQuotes();
  await wait(3.5 * MINUTE, 1000);
  expect(device.writes.filter((key) => key === CACHE)).toHaveLength(4);
  expect(device.storage.get(CACHE)!.length).toBeLessThan(60_000);

  device.storage.set(CACHE, device.storage.get(CACHE)!.slice(0, 999));
  expect(headline(await openQuotes())).toHaveTextContent(/6,006\.25/);
  expect(stored('watchlist')).toHaveLength(1);
});

test('a drag reads a day with a haptic, without rendering the line again, and lets go', async () => {
  const app = await openQuotes();
  const { getByGestureTestId } = jest.requireActual<typeof GestureTesting>('react-native-gesture-handler/jest-utils');
  const { handlers } = getByGestureTestId('chart-drag') as { handlers };
  const { props } = drawnLine(app);

  await happen(() => handlers.onStart({ x: 0 }));
  expect(headline(app)).toHaveTextContent(/^KOSPITue, Jun 30, 2026.*0\.000\.00%/);
  await wait(100);
  await happen(() => handlers.onUpdate({ x: 1 }));
  expect(device.haptics).toBe(1);
  await happen(() => handlers.onUpdate({ x: 315 }));
  expect(headline(app)).toHaveTextContent(/^KOSPITue, Sep 29, 20266,117\.58/);
  expect(device.haptics).toBe(2);
  expect(drawnLine(app).props).toBe(props);

  await happen(() => handlers.onEnd({}));
  expect(headline(app)).toHaveTextContent(/Trading6,006\.25/);
});

test('a screen reader hears a summary and steps through the days; a new chart starts at its last', async () => {
  device.language = 'ko';
  const app = await openQuotes();
  const chart = () => app.getByRole('adjustable', { name: /^코스피 \d개월 차트.*최고 6,117\.58.*최저/ });
  for (const actionName of ['decrement', 'decrement', 'increment']) {
    await happen(() => app.fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } }));
  }
  expect(chart()).toHaveAccessibilityValue({ text: /^2026년 9월 29일 \(화\), 6,117\.58, 상승/ });
  await app.press('1개월', 'radio');
  expect(chart()).toHaveAccessibilityValue({ text: /^2026년 9월 30일 \(수\), 6,006\.25/ });
});
