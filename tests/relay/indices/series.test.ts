import { describe, expect, it } from 'vitest';

import { INDEX_SYMBOLS, SERIES_PERIODS, seriesSchema } from '@/domain/contract';
import { MINUTE } from '@/domain/time';

import { figure, PATHS, startAt } from './support';

const series = (symbol, period = '1M') => `/series?symbol=${symbol}&period=${period}`;
const lastDates = ({ points }, count = 2) => points.slice(-count).map(({ date }) => date);
const SP500_ROW = '/api/realtime/worldstock/index/.INX';

it('serves six instruments over three periods, each in its own dates', async () => {
  const { read } = await startAt('2026-10-27 10:30');
  const spans = {};
  for (const symbol of INDEX_SYMBOLS) {
    for (const period of SERIES_PERIODS) {
      const reply = await read(series(symbol, period));
      const dates = reply.points.map(({ date }) => date);
      expect(seriesSchema.parse(reply)).toEqual({ ...reply, symbol, period });
      expect(dates).toEqual([...new Set(dates)].sort());
      spans[symbol] = [...(spans[symbol] ?? [dates.at(-1)]), dates[0]];
    }
  }
  // The end, then each period's start. Chuseok and a weekend push Korea's month back to 23 September.
  const korean = ['2026-10-27', '2026-09-23', '2026-07-27', '2025-10-27'];
  const american = ['2026-10-26', '2026-09-25', '2026-07-24', '2025-10-24'];
  expect(spans).toEqual({
    KOSPI: korean,
    KOSDAQ: korean,
    USDKRW: korean,
    SP500: american,
    NASDAQ: american,
    DOW: american,
  });
});

it('reads a year once, in pages, and then only the newest closes', async () => {
  const { read, market, clock } = await startAt('2026-10-14 10:30');
  const replies = await Promise.all(SERIES_PERIODS.flatMap((period) => [1, 2].map(() => read(series('DOW', period)))));
  const pages = () => market.callsTo('/index/.DJI/price').map(({ path }) => path.split('?')[1]);
  expect(pages().sort()).toEqual([1, 2, 3, 4, 5].map((page) => `page=${page}&pageSize=60`));
  expect(market.callsTo(PATHS.usIndices)).toHaveLength(1);

  clock.advance(11 * MINUTE);
  expect((await read(series('DOW', '1Y'))).points).toEqual(replies.at(-1).points);
  expect(pages().slice(5)).toEqual(['page=1&pageSize=10']);
});

it('answers an unchanged series with a 304', async () => {
  const { get } = await startAt('2026-10-14 10:30');
  const etag = (await get(series('KOSPI'))).headers.get('etag');
  expect((await get(series('KOSPI'), { 'if-none-match': etag })).status).toBe(304);
});

it('takes its query in any case, and names what is wrong with a bad one', async () => {
  const { get, read } = await startAt('2026-10-14 10:30');
  expect(await read(series('%20kospi', '1y'))).toMatchObject({ symbol: 'KOSPI', period: '1Y' });
  for (const [path, message] of [
    [series('DAX'), 'symbol: must be one of KOSPI, KOSDAQ, SP500, NASDAQ, DOW, USDKRW, or a stock code'],
    [series('KOSPI', '5Y'), 'period: must be one of 1M, 3M, 1Y'],
    ['/series?symbol=DOW', 'period: must be one of 1M, 3M, 1Y'],
    ['/series?symbol=DOW&symbol=KOSPI&period=1M', expect.stringContaining('symbol')],
  ]) {
    expect(await get(path)).toMatchObject({ status: 400, body: { message } });
  }
});

describe('the last point', () => {
  it('follows KOSPI through the session', async () => {
    const { read, portal } = await startAt('2026-10-14 10:30');
    const before = await read(series('KOSPI'));
    const after = await read(series('KOSPI'), '2026-10-14 10:30:20');
    const [row] = (await portal('/api/realtime/domestic/index/KOSPI')).datas;
    expect(after.points.at(-1)).toEqual({ date: '2026-10-14', value: figure(row.closePrice) });
    expect(after.points.at(-1)).not.toEqual(before.points.at(-1));
    expect(after).toMatchObject({ asOf: '2026-10-14T10:30:20+09:00', fetchedAt: '2026-10-14T10:30:20+09:00' });
  });

  it('is yesterday’s close before the open, whatever the portal has set up for today', async () => {
    const { read, market } = await startAt('2026-10-14 08:45');
    market.fail(PATHS.kospiBars, { rewrite: (bars) => [...bars, { ...bars.at(-1), localDate: '20261014' }] });
    market.fail(PATHS.kospi, { rewrite: ({ datas }) => void (datas[0].marketStatus = 'OPEN') });
    expect(lastDates(await read(series('KOSPI')))).toEqual(['2026-10-12', '2026-10-13']);
  });

  it('is the US close that the history does not have yet', async () => {
    const { read, portal } = await startAt('2026-10-13 06:00');
    const [newest] = await portal('/index/.INX/price?page=1&pageSize=1');
    expect(newest.localTradedAt).toMatch(/^2026-10-09/);
    const reply = await read(series('SP500'));
    expect(reply.points.slice(-2)).toEqual([
      { date: '2026-10-09', value: figure(newest.closePrice) },
      { date: '2026-10-12', value: figure((await portal(SP500_ROW)).datas[0].closePrice) },
    ]);
    expect(reply.asOf).toBe('2026-10-13T05:00:00+09:00');
  });

  it('keeps New York’s date through the pre-open reset and past Korean midnight', async () => {
    const { read } = await startAt('2026-10-14 18:00');
    expect(lastDates(await read(series('NASDAQ')))).toEqual(['2026-10-12', '2026-10-13']);
    expect(lastDates(await read(series('NASDAQ'), '2026-10-15 01:00'))).toEqual(['2026-10-13', '2026-10-14']);
  });

  it('keeps the night’s exchange rate on the day that it is measured in, until the portal starts the next', async () => {
    const { read, portal } = await startAt('2026-10-15 06:39');
    const night = await read(series('USDKRW'));
    const { exchangeInfo } = await portal('/marketindex/exchange/FX_USDKRW');
    expect(night.points.at(-1)).toEqual({ date: '2026-10-14', value: figure(exchangeInfo.closePrice) });
    expect(night.asOf).toBe('2026-10-15T06:39:00+09:00');

    await read(series('USDKRW'), '2026-10-15 08:29');
    expect(lastDates(await read(series('USDKRW'), '2026-10-15 08:31'))).toEqual(['2026-10-14', '2026-10-15']);
    expect(lastDates(await read(series('USDKRW'), '2026-10-17 05:00'))).toEqual(['2026-10-15', '2026-10-16']);
  });

  it('comes from the history once that has overtaken a failing live source', async () => {
    const { read, market, portal } = await startAt('2026-10-14 01:00');
    await read(series('SP500'));
    market.fail(PATHS.usIndices, { status: 500 });
    const reply = await read(series('SP500'), '2026-10-14 11:00');
    market.heal();
    const close = figure((await portal(SP500_ROW)).datas[0].closePrice);
    expect(reply.points.at(-1)).toEqual({ date: '2026-10-13', value: close });
    expect(reply).toMatchObject({ asOf: null, fetchedAt: '2026-10-14T11:00:00+09:00' });
  });
});

describe('a failing portal', () => {
  it('never leaves a failed row’s 10:00 value as that day’s close', async () => {
    const { read, market, truth } = await startAt('2026-10-13 10:00');
    await read(series('KOSPI'));
    market.fail(PATHS.kospi, { status: 500 });
    const { points } = await read(series('KOSPI'), '2026-10-14 07:00');
    expect(points.at(-1)).toEqual({ date: '2026-10-13', value: truth('KOSPI', '2026-10-13') });
  });

  it('drops a failed history’s part-day value once a later day follows it', async () => {
    const { read, market } = await startAt('2026-10-13 10:00');
    await read(series('KOSPI'));
    market.fail(PATHS.kospiBars, { status: 500 });
    expect(lastDates(await read(series('KOSPI'), '2026-10-14 10:00'))).toEqual(['2026-10-12', '2026-10-14']);
  });

  it('leaves the old S&P 500 late after a session that its row missed and its history lacks', async () => {
    const { read, market, stateOf } = await startAt('2026-10-13 12:00');
    await read(series('SP500'));
    market.fail(PATHS.usIndices, { status: 500 });
    const reply = await read(series('SP500'), '2026-10-14 07:00');
    expect([lastDates(reply, 1), stateOf('us', reply.fetchedAt)]).toEqual([['2026-10-12'], 'LATE']);
  });

  it.each([
    ['an HTML page', { body: 'html' }],
    ['a cut-off body', { body: 'cut-off' }],
    ['an empty 200', { body: 'empty' }],
    ['a renamed field', { rewrite: (json) => JSON.parse(JSON.stringify(json).replaceAll('closePrice', 'price')) }],
  ])('leaves the last good series in place after %s, also across a restart', async (_name, fault) => {
    const { read, market, restart, source } = await startAt('2026-10-14 10:30');
    const good = await read(series('USDKRW', '1Y'));
    market.fail('', fault);
    await restart();
    expect(await read(series('USDKRW', '1Y'), '2026-10-14 11:00')).toEqual(good);
    expect([(await source('fx')).state, (await source('fx-history')).state]).toEqual(['failing', 'failing']);

    market.heal();
    expect((await read(series('USDKRW', '1Y'), '2026-10-14 11:01')).fetchedAt).toBe('2026-10-14T11:01:00+09:00');
  });

  it.each([
    ['fails', { status: 500 }],
    ['is empty', { rewrite: () => [] }],
  ])('gives a 503 for that instrument, not a year with a hole, when a middle page %s', async (_name, fault) => {
    const { get, market } = await startAt('2026-10-14 10:30');
    market.fail('/index/.DJI/price?page=3', fault);
    expect(await get(series('DOW', '1Y'))).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('dow-history') },
    });
    expect((await get(series('SP500', '1Y'))).status).toBe(200);
  });

  it('costs a bad row that row, and says so in /health', async () => {
    const { read, market, source } = await startAt('2026-10-14 10:30');
    market.fail('/index/.DJI/price?page=1', { rewrite: (rows) => void (rows[1].closePrice = 'N/A') });
    expect(lastDates(await read(series('DOW')), 3)).toEqual(['2026-10-08', '2026-10-09', '2026-10-13']);
    expect(await source('dow-history')).toMatchObject({ state: 'degraded' });
  });

  it('does not let the history go back in time', async () => {
    const { read, market, source } = await startAt('2026-10-14 10:30');
    const good = await read(series('DOW'));
    market.fail(PATHS.usHistory, { rewrite: (rows) => rows.slice(5) });
    expect((await read(series('DOW'), '2026-10-14 11:00')).points).toEqual(good.points);
    expect(await source('dow-history')).toMatchObject({ state: 'failing' });
  });
});
