import { describe, expect, it, vi } from 'vitest';

import { todaySchema } from '@/domain/contract';
import { kospiScore, relativeStrength } from '@/domain/indicators';
import { pivotLevels } from '@/domain/pivots';

import { editRow, figure, nullFields, PATHS, startAt, usFigures } from './support';

const BARS = '/chart/domestic/index/KOSPI/day?startDateTime=202509140000&endDateTime=202610142359';
const kospiFigures = ({ kospiPct, kospiDate, overheat, crowding }) => ({ kospiPct, kospiDate, overheat, crowding });

it('gives the portal’s own figures, and the score, gauges and pivots made from them', async () => {
  const { read, portal } = await startAt('2026-10-14 10:30');
  const brief = await read('/today');
  const rows = async (path) => (await portal(`/api/realtime/${path}`)).datas;
  const [spxPct, soxPct, nvdaPct, muPct] = (await rows('worldstock/index/.INX,.SOX,NVDA.O,MU.O')).map((row) =>
    figure(row.fluctuationsRatio),
  );
  const [[kospi], [oil]] = [await rows('domestic/index/KOSPI'), await rows('marketindex/energy/CLcv1')];
  const fx = (await portal('/marketindex/exchange/FX_USDKRW')).exchangeInfo;
  const bars = await portal(BARS);
  const { highPrice: high, lowPrice: low, closePrice: close } = bars.at(-2);
  const { stocks } = await portal('/api/stocks/priceTop/KOSPI?page=1&pageSize=60');
  expect(stocks.slice(0, 10).map(({ stockEndType }) => stockEndType)).toContain('etf');
  const topTen = stocks.filter(({ stockEndType }) => stockEndType === 'stock').slice(0, 10);
  const topTurnover = topTen.reduce((sum, row) => sum + figure(row.accumulatedTradingValueRaw), 0);

  expect(brief).toEqual(todaySchema.parse(brief));
  expect(brief).toMatchObject({
    fxDate: '2026-10-14',
    oilDate: '2026-10-14',
    kospiValue: figure(kospi.closePrice),
    kospiChange: figure(kospi.compareToPreviousClosePrice),
    fxFetchedAt: '2026-10-14T10:30:00+09:00',
    oilFetchedAt: '2026-10-14T10:30:00+09:00',
    date: '2026-10-14',
    kospiScore: kospiScore({ spxPct, soxPct, fxPct: figure(fx.fluctuationsRatio) }),
    direction: expect.stringMatching(/UP|FLAT|DOWN/),
    spxPct,
    semi: { soxPct, nvdaPct, muPct },
    usDate: '2026-10-13',
    fxClose: figure(fx.closePrice),
    fxPct: figure(fx.fluctuationsRatio),
    fxBase: expect.closeTo(figure(fx.closePrice) - figure(fx.fluctuations)),
    oilClose: figure(oil.closePrice),
    oilPct: figure(oil.fluctuationsRatio),
    oilBase: expect.closeTo(figure(oil.closePrice) - figure(oil.fluctuations)),
    kospiPct: figure(kospi.fluctuationsRatio),
    kospiDate: '2026-10-14',
    overheat: relativeStrength(bars.map((bar) => bar.closePrice)),
    crowding: expect.closeTo((topTurnover / kospi.accumulatedTradingValueRaw) * 100, 1),
    kospiPivot: { code: 'KOSPI', ...pivotLevels({ high, low, close }, 2), basisDate: '2026-10-13', reason: null },
    fetchedAt: '2026-10-14T10:30:00+09:00',
  });
});

it('reads each source once for many phones, and none while nobody asks', async () => {
  const { read, market } = await startAt('2026-10-14 10:30');
  expect(market.callsTo(/worldstock|marketindex|priceTop/)).toEqual([]);
  await Promise.all(Array.from({ length: 20 }, () => read('/today')));
  await read('/today', '2026-10-14 10:30:10');
  const paths = [PATHS.usIndices, PATHS.usStocks, PATHS.fx, PATHS.oil, PATHS.turnover, PATHS.kospiBars];
  expect(paths.map((path) => market.callsTo(path).length)).toEqual([1, 1, 1, 1, 1, 1]);
});

describe('the US figures at the portal’s pre-open reset', () => {
  const RESET = '2026-10-14 17:30';

  async function morningFigures() {
    return usFigures(await (await startAt('2026-10-14 10:30')).read('/today'));
  }

  it('stay as they were, also across a restart, with no need for the history', async () => {
    const { read, restart, market, portal } = await startAt('2026-10-14 10:30');
    const morning = usFigures(await read('/today'));
    expect(usFigures(await read('/today', RESET))).toEqual(morning);
    expect((await portal('/api/realtime/worldstock/stock/NVDA.O')).datas[0].fluctuationsRatio).toBe('0.00');
    await restart();
    const evening = await read('/today', '2026-10-14 21:00');
    expect([usFigures(evening), evening.fetchedAt]).toEqual([morning, '2026-10-14T21:00:00+09:00']);
    expect(market.callsTo(PATHS.usHistory)).toEqual([]);
  });

  it.each([
    ['nothing is held', RESET],
    ['what is held was read in mid-session', '2026-10-14 01:00'],
    ['what is held is of the session before', '2026-10-13 10:30'],
  ])('come from the history when %s', async (_name, firstRead) => {
    const { read } = await startAt(firstRead);
    await read('/today');
    expect(usFigures(await read('/today', RESET))).toEqual(await morningFigures());
  });

  it.each([
    ['another status', { marketStatus: 'CLOSE' }],
    ['the last session’s time', { localTradedAt: '2026-10-13T16:00:00-04:00' }],
  ])('are found when the cleared row has %s', async (_name, fields) => {
    const { read, market } = await startAt(RESET);
    market.fail('/worldstock/', editRow(fields));
    expect(usFigures(await read('/today'))).toEqual(await morningFigures());
  });

  it.each([
    ['fails', { status: 500 }],
    ['lags', { rewrite: (rows, url) => (url.pathname.startsWith('/chart') ? rows.slice(0, -1) : rows.slice(1)) }],
  ])('are missing, not zero or a day old, when the history %s', async (_name, fault) => {
    const { read, market, source } = await startAt(RESET);
    market.fail(PATHS.usHistory, fault);
    const missing = ['direction', 'kospiScore', 'muPct', 'nvdaPct', 'soxPct', 'spxPct'];
    expect(nullFields(await read('/today'))).toEqual(missing);
    expect(await source('us-stocks')).toMatchObject({ state: 'degraded' });
  });

  it('give way to the running session once it opens', async () => {
    const { read } = await startAt('2026-10-14 22:29');
    expect((await read('/today')).usDate).toBe('2026-10-13');
    expect((await read('/today', '2026-10-14 22:31')).usDate).toBe('2026-10-14');
  });
});

describe('KOSPI', () => {
  it('keeps the last session’s figures until the open, though nobody asked that evening', async () => {
    const { read, restart, clock, source } = await startAt('2026-10-13 16:00');
    await vi.waitFor(async () => expect((await source('turnover')).state).toBe('ok'), 10_000);
    const evening = kospiFigures(await (await startAt('2026-10-13 16:00')).read('/today'));
    clock.set('2026-10-14 08:30');
    await restart();
    const morning = await read('/today');
    expect(kospiFigures(morning)).toEqual(evening);
    expect(morning).toMatchObject({ date: '2026-10-14', kospiDate: '2026-10-13', crowding: expect.any(Number) });
  });

  it('says that crowding waits for the open when the last close was not seen', async () => {
    const { read } = await startAt('2026-10-14 08:30');
    expect(await read('/today')).toMatchObject({ crowding: null, gone: { crowding: 'BEFORE_OPEN' } });
  });

  it('does not pass a mid-session figure off as the close', async () => {
    const { read } = await startAt('2026-10-13 10:00');
    await read('/today');
    const evening = kospiFigures(await (await startAt('2026-10-13 16:00')).read('/today'));
    expect(kospiFigures(await read('/today', '2026-10-14 08:30'))).toEqual({ ...evening, crowding: null });
  });

  it.each([
    ['2026-10-14 19:59', '2026-10-13', '2026-10-14'],
    ['2026-10-14 20:00', '2026-10-14', '2026-10-14'],
    ['2026-10-11 12:00', '2026-10-08', '2026-10-08'],
    ['2026-11-19 09:30', '2026-11-18', '2026-11-18'],
    ['2026-10-21 11:00', '2026-10-20', '2026-10-20'],
    ['2026-10-22 11:00', '2026-10-20', '2026-10-22'],
  ])('at %s has pivots from %s and figures of %s', async (time, basisDate, kospiDate) => {
    const { read } = await startAt(time, { holidays: ['2026-10-21'] });
    expect(await read('/today')).toMatchObject({ kospiPivot: { basisDate }, kospiDate, overheat: expect.any(Number) });
  });

  it('keeps its date when the portal restamps the last close on a holiday that the calendar lacks', async () => {
    const { read, market } = await startAt('2026-10-20 21:00', { holidays: ['2026-10-21'] });
    const evening = kospiFigures(await read('/today'));
    market.fail(PATHS.kospi, editRow({ localTradedAt: '2026-10-21T11:00:00+09:00' }));
    expect(kospiFigures(await read('/today', '2026-10-21 11:00'))).toEqual(evening);
  });

  it('has no pivots or RSI from a bar that was read unfinished', async () => {
    const { read, market } = await startAt('2026-10-13 14:00');
    await read('/today');
    market.fail(PATHS.kospiBars, { status: 500 });
    expect(nullFields(await read('/today', '2026-10-14 10:30'))).toEqual(['kospiPivot', 'overheat']);
  });
});

it('keeps the signal as it stood at the bell until the next one, though nobody asked then', async () => {
  const { kospiScore: score, fxPct } = await (await startAt('2026-10-14 08:59')).read('/today');
  const { read, restart, source } = await startAt('2026-10-14 08:59');
  await vi.waitFor(async () => expect((await source('fx')).state).toBe('ok'), 10_000);
  expect((await read('/today')).openingSignal).toBeNull();
  await restart();
  const night = await read('/today', '2026-10-15 01:00');
  expect(night).toMatchObject({
    usDate: '2026-10-14',
    openingSignal: { date: '2026-10-14', usDate: '2026-10-13', kospiScore: score, fxPct },
  });
  expect((await read('/today', '2026-10-15 09:30')).openingSignal).toBeNull();
});

describe('FX and oil', () => {
  it.each(['2027-01-06 07:30', '2027-01-06 08:30', '2027-01-06 15:00'])(
    'keep oil’s settled move at %s',
    async (time) => {
      const { read, truth } = await startAt(time);
      const [base, close] = [truth('CLcv1', '2027-01-04'), truth('CLcv1', '2027-01-05')];
      expect(await read('/today')).toMatchObject({
        oilSettledDate: '2027-01-05',
        oilSettledClose: close,
        oilSettledBase: base,
        oilSettledPct: expect.closeTo((close / base - 1) * 100, 2),
        oilClose: expect.any(Number),
      });
    },
  );

  it('give no settled move of an earlier night', async () => {
    const { read, market } = await startAt('2027-01-05 08:30');
    await read('/today');
    market.fail(PATHS.oilHistory, { status: 500 });
    expect((await read('/today', '2027-01-06 08:30')).oilSettledPct).toBeNull();
  });

  it('take oil’s null status at a weekend as normal', async () => {
    const { read, portal, source } = await startAt('2027-01-09 12:00');
    expect((await portal('/api/realtime/marketindex/energy/CLcv1')).datas[0].marketStatus).toBeNull();
    expect([(await read('/today')).oilDate, (await source('oil')).state]).toEqual(['2027-01-08', 'ok']);
  });

  it('name one move by the same base on both sides of midnight', async () => {
    const { read } = await startAt('2026-10-14 23:50');
    const { fxBase, oilBase } = await read('/today');
    expect(await read('/today', '2026-10-15 05:30')).toMatchObject({ date: '2026-10-15', fxBase, oilBase });
    const nextDay = await read('/today', '2026-10-15 09:30');
    expect([nextDay.fxBase === fxBase, nextDay.oilBase === oilBase]).toEqual([false, false]);
  });

  it('go by the portal’s own change on a contract roll, not by the close before', async () => {
    const { read, market } = await startAt('2026-10-14 05:30');
    market.fail(PATHS.oil, editRow({ closePrice: '80.00', fluctuations: '-1.00', fluctuationsRatio: '-1.23' }));
    await read('/today');
    market.fail(
      PATHS.oil,
      editRow({
        closePrice: '78.00',
        fluctuations: '1.50',
        fluctuationsRatio: '1.96',
        fluctuationsType: { name: 'RISING' },
      }),
    );
    expect(await read('/today', '2026-10-14 10:30')).toMatchObject({ oilClose: 78, oilPct: 1.96, oilBase: 76.5 });
  });

  it('never show a fall that has lost its sign as a rise', async () => {
    const { read, market } = await startAt('2026-10-14 10:30');
    market.fail(PATHS.oil, editRow({ fluctuationsRatio: '2.50', fluctuationsType: { code: '5', name: 'FALLING' } }));
    expect(nullFields(await read('/today'))).toEqual(['oilBase', 'oilClose', 'oilPct']);
  });

  it('lose only the base with an unreadable change', async () => {
    const { read, market, source } = await startAt('2026-10-14 10:30');
    market.fail(PATHS.oil, editRow({ fluctuations: '-' }));
    expect(nullFields(await read('/today'))).toEqual(['oilBase']);
    expect(await source('oil')).toMatchObject({ state: 'degraded' });
  });
});
