import { colors } from '@/constants/theme';
import { kstInstant, kstIso, MINUTE } from '@/domain/time';
import { SESSION_TIMES } from '@/server/stand-in/standIn';
import { serveStocks } from '@/tests/support/watchlist';

import { device, happen, launch, requestsTo, setAppState, setConnected, wait, watch } from './support';

type App = Awaited<ReturnType<typeof launch>>;

const missingFrom = (app: App, texts: string[]) => texts.filter((text) => app.queryAllByText(text).length === 0);
const colourOf = (app: App, text: string) => Object.assign({}, ...app.getAllByText(text)[0]!.props.style.flat(9)).color;

describe('Today', () => {
  test('check 1: with no stocks it hides "My stocks vs KOSPI", and shows every other card with its dates', async () => {
    const app = await launch('/today');
    expect(app.queryByText('My stocks vs KOSPI')).toBeNull();
    const direction = ['▲ Up', '+34', '+0.84%', '+1.62%', '−0.18%', 'US 9/29 close', 'As of 10:15'];
    const others = ['+2.31%', '−0.48%', '6,032.97', '5,877.77', 'From 9/29', '58.3', 'Neutral', '47.1%', '+0.61%'];
    expect(missingFrom(app, [...direction, ...others])).toEqual([]);
    expect(app.getAllByText('For reference only, not investment advice')).toHaveLength(7);
    expect(colourOf(app, '+34')).toBe(colors.up);
  });

  test('it compares my stocks with KOSPI, says which it left out, and refreshes both on a pull', async () => {
    watch('005930', '000660', '999999');
    const app = await launch('/today');
    const leftOut = '1 stock is left out, with no quote for this session.';
    expect(missingFrom(app, ['+0.83%', '2 stocks', '+0.74%', '+0.09', leftOut])).toEqual([]);
    expect(app.getAllByText('For reference only, not investment advice')).toHaveLength(8);

    device.relay.data.today.kospiPct = 1;
    device.relay.data.quotes[0]!.regular.changePct = 4.2;
    await happen(app.UNSAFE_getByType('RCTScrollView' as never).props.refreshControl.props.onRefresh);
    expect(missingFrom(app, ['+1.83%', '+0.83'])).toEqual([]);
  });

  test('in the evening it compares closes, and the pivots are the next session’s', async () => {
    jest.setSystemTime(SESSION_TIMES.CLOSED);
    watch('005930');
    const app = await launch('/today');
    expect(missingFrom(app, ['+2.20%', '+1.46', '9/30 close', 'Next session · from 9/30'])).toEqual([]);
  });

  test('before the open it gives no comparison, and starts one by itself at 09:00', async () => {
    jest.setSystemTime(kstInstant('2026-09-30', '08:59:50'));
    watch('005930');
    const app = await launch('/today');
    expect(app.getByText('The comparison starts when the market opens at 09:00 KST.')).toBeTruthy();
    expect(app.queryByText('Difference')).toBeNull();
    await wait(12_000);
    expect(app.getByText('+1.46')).toBeTruthy();
  });

  test('it counts down to the bell, and then leads with the market', async () => {
    jest.setSystemTime(kstInstant('2026-09-30', '08:58:50'));
    const app = await launch('/today');
    const firstCard = () => app.getAllByRole('heading')[1]!.props.children;
    expect([firstCard(), ...missingFrom(app, ['2 min'])]).toEqual(['KOSPI direction']);
    await wait(15_000, 5000);
    expect(missingFrom(app, ['1 min', 'Past signal'])).toEqual(['Past signal']);
    await wait(MINUTE, 5000);
    expect([firstCard(), ...missingFrom(app, ['Past signal', '▲ Up +34'])]).toEqual(['The market now']);
  });

  test.each([
    [/Nasdaq/, /^\/quotes/],
    [/Worst/, /^\/stand\?code=000660$/],
    [/3 outlets/, /^\/compare\?cluster=/],
  ])('%s opens %s', async (name, path) => {
    watch('005930', '000660');
    const app = await launch('/today');
    await app.press(name, 'link');
    expect(app.getPathnameWithParams()).toMatch(path);
  });

  test('a missing input shows a dash, never Flat, and costs no other card', async () => {
    jest.setSystemTime(SESSION_TIMES.PRE);
    Object.assign(device.relay.data.today, { spxPct: null, kospiScore: null, direction: null });
    const app = await launch('/today');
    expect(app.getAllByText('—')).toHaveLength(2);
    expect(app.queryByText('Flat')).toBeNull();
    expect(missingFrom(app, ['The score needs all three of the inputs below.', '+2.31%', '58.3'])).toEqual([]);
  });
});

describe('Flows', () => {
  test('it shows net buying, program trading, breadth, the 20 days and the spreads, with dates', async () => {
    const app = await launch('/flows');
    const day = [
      '+3,418',
      '−1,207',
      '−2,390',
      '+214',
      '+1,876',
      '512',
      '58',
      '361',
      'So far, at 10:15 · KRW 100 million',
    ];
    expect(
      missingFrom(app, [...day, '20-day total', '+8,650', '0.580', '▲ 0.012', '0.310', '▼ 0.024', 'As of 9/29']),
    ).toEqual([]);
    expect(app.getAllByText('For reference only, not investment advice')).toHaveLength(5);
  });

  test('bars without their dates are not drawn', async () => {
    device.relay.switches.omit = 'foreign20Dates';
    const app = await launch('/flows');
    expect(missingFrom(app, ['Its source gave no figure', '+3,418'])).toEqual([]);
    expect(app.queryByTestId('bar-chart')).toBeNull();
  });

  test('the market and the investor are remembered, and a stock opens Stand mode', async () => {
    watch('005930', '000660');
    device.relay.data.stockFlows['005930']!.instNet = [5, -1, -20, -300, -4000];
    const first = await launch('/flows');
    await first.press('KOSDAQ', 'radio');
    await first.press('Institution', 'radio');
    expect(requestsTo('/stock-flows')).toEqual(['/stock-flows?codes=005930,000660']);

    const app = await launch('/flows');
    expect(
      missingFrom(app, ['KOSDAQ net buying', '−4,316', 'Sold 4 days running', 'Shares, 5-day total · to 9/29']),
    ).toEqual([]);
    expect(app.queryByText('+3,418')).toBeNull();
    await app.press(/삼성전자/, 'link');
    expect(app.getPathnameWithParams()).toBe('/stand?code=005930');
  });

  test('a long list of stocks is folded', async () => {
    watch(...serveStocks(device.relay, 30));
    const app = await launch('/flows');
    expect(app.getAllByRole('link')).toHaveLength(6);
    await app.press('Show all 30');
    expect(app.getAllByRole('link')).toHaveLength(30);
  });
});

describe.each([
  ['/today', 'today', '+2.31%', 'oilFetchedAt', 2 * MINUTE],
  ['/flows', 'flows', '▲ 0.012', 'breadthFetchedAt', 3 * MINUTE],
] as const)('the states of %s', (path, fixture, figure, read, life) => {
  test('loading, then an error with Retry, then empty', async () => {
    device.relay.switches = { delayMs: 1000, fail: true };
    const app = await launch(path);
    expect(app.getByLabelText('Loading')).toBeTruthy();
    await wait(1500);
    expect(app.getByText('Couldn’t load this')).toBeTruthy();

    device.relay.switches = {};
    Object.assign(device.relay.data, { [fixture]: { foreign20: [], semi: {} } });
    await app.press('Retry');
    expect(app.getByText('No figures yet')).toBeTruthy();
  });

  test('offline, the saved figures show with their date, delayed and grey', async () => {
    await launch(path);
    await setAppState('background');
    jest.setSystemTime(kstInstant('2026-10-01', '10:00'));
    Object.assign(device, { connected: false, appState: 'active' });
    const app = await launch(path);
    expect(missingFrom(app, ['Offline, last updated 9/30 10:15', 'Delayed 9/30 10:15'])).toEqual([]);
    expect(colourOf(app, figure)).toBe(colors.flat);

    await setConnected(true);
    expect(app.queryByText(/Delayed/)).toBeNull();
    expect(colourOf(app, figure)).toBe(colors.up);
  });

  test('one source turns Delayed alone when its read stays old, and the screen stops asking in the background', async () => {
    Object.assign(device.relay.data[fixture], { [read]: kstIso(SESSION_TIMES.REGULAR) });
    const app = await launch(path);
    await wait(life - 5000, 5000);
    expect(app.queryByText(/Delayed/)).toBeNull();
    expect(requestsTo(path)).toHaveLength(life / 30_000);
    await wait(10_000, 5000);
    expect(missingFrom(app, ['Delayed 10:15'])).toEqual([]);
    expect(colourOf(app, figure)).toBe(colors.up);

    await setAppState('background');
    await wait(20 * MINUTE, MINUTE);
    expect(requestsTo(path)).toHaveLength(life / 30_000 + 1);
  });
});
