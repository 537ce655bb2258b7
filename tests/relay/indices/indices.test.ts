import { describe, expect, it } from 'vitest';

import { INDEX_KINDS } from '@/domain/age';
import { INDEX_SYMBOLS, indexQuoteSchema } from '@/domain/contract';
import { MINUTE, SECOND } from '@/domain/time';

import { editRow, PATHS, startAt } from './support';

async function start(time, options?) {
  const relay = await startAt(time, options);
  const index = async (symbol, at?) => (await relay.read('/indices', at)).find((row) => row.symbol === symbol);
  const late = async (at?) =>
    (await relay.read('/indices', at))
      .filter(({ symbol, fetchedAt }) => relay.stateOf(INDEX_KINDS[symbol], fetchedAt) !== 'CURRENT')
      .map(({ symbol }) => symbol);
  return { ...relay, index, late };
}

it.each(['2026-10-14 08:20', '2026-10-14 10:30', '2026-10-14 23:00'])(
  'gives at %s the six values that their charts end on',
  async (time) => {
    const { read } = await start(time);
    const indices = await read('/indices');
    expect(indices.map((row) => indexQuoteSchema.parse(row).symbol)).toEqual(INDEX_SYMBOLS);
    for (const { date, value, ...rest } of indices) {
      const series = await read(`/series?symbol=${rest.symbol}&period=1M`);
      expect({ ...series, last: series.points.at(-1) }).toMatchObject({ ...rest, last: { date, value } });
      expect(rest.change).toBeCloseTo(value - series.points.at(-2).value);
    }
  },
);

it('leaves out a lost one, and is a 503 only with none', async () => {
  const { get, read, market } = await start('2026-10-14 10:30');
  const heal = market.fail('', { status: 500 });
  expect((await get('/indices')).status).toBe(503);
  heal();
  market.fail(PATHS.fx, { status: 500 });
  expect((await read('/indices', '2026-10-14 10:31')).map(({ symbol }) => symbol)).toEqual(INDEX_SYMBOLS.slice(0, -1));
});

it('makes no one in a crowd wait for the portal, at four calls each 15 s', async () => {
  const { index, clock, market } = await start('2026-10-14 10:30');
  const first = await index('KOSPI');
  await index('KOSPI', '2026-10-14 10:30:14');
  clock.advance(SECOND);
  expect(await index('KOSPI')).toEqual(first);
  await expect
    .poll(async () => (await index('KOSPI')).fetchedAt, { timeout: 10_000 })
    .toBe('2026-10-14T10:30:15+09:00');
  await expect.poll(() => market.callsTo(/realtime|marketindex/), { timeout: 10_000 }).toHaveLength(8);
});

it('refuses a value far outside its own day’s range', async () => {
  const { index, market, source } = await start('2026-10-14 23:00');
  const good = await index('SP500');
  market.fail(PATHS.usIndices, editRow({ closePriceRaw: '7300000' }));
  expect(await index('SP500', '2026-10-14 23:01')).toEqual(good);
  expect((await source('us-indices')).lastProblem.message).toContain('closePrice');
});

it('refuses an exchange rate that its own percentage contradicts', async () => {
  const { index, market } = await start('2026-10-14 10:30');
  market.fail(PATHS.fx, {
    rewrite: ({ exchangeInfo }) =>
      void Object.assign(exchangeInfo, {
        closePrice: '1,353,000.00',
        fluctuations: '-7.00',
        fluctuationsRatio: '-0.51',
      }),
  });
  expect(await index('USDKRW')).toBeUndefined();
});

describe.each([false, true])('rows frozen inside a fresh envelope (restamped: %s)', (restamped) => {
  it.each([
    ['/domestic/index/', '2026-10-14 10:00', 3, ['KOSPI', 'KOSDAQ']],
    ['/domestic/index/', '2026-10-14 15:25', 18, ['KOSPI', 'KOSDAQ']],
    [PATHS.usIndices, '2026-10-14 23:00', 5, ['SP500', 'NASDAQ', 'DOW']],
    [PATHS.usIndices, '2026-10-14 22:25', 10, ['SP500', 'NASDAQ', 'DOW']],
    [PATHS.fx, '2026-10-14 10:00', 17, ['USDKRW']],
  ])('%s from %s are late within %i minutes, and stay so across a restart', async (path, time, minutes, symbols) => {
    const { late, market, clock, restart } = await start(time);
    market.fail(path, { frozenAt: clock.now(), restamped });
    for (let minute = 0; minute < minutes; minute++) {
      await late();
      clock.advance(MINUTE);
    }
    expect(await late()).toEqual(symbols);
    await restart();
    expect(await late('2026-10-15 07:00')).toEqual(symbols);
    market.heal();
    expect(await late('2026-10-15 07:01')).toEqual([]);
  });
});

it('takes a US close from its history when the row has been frozen since before the open', async () => {
  const { index, late, market, clock, truth } = await start('2026-10-14 22:25');
  market.fail(PATHS.usIndices, { frozenAt: clock.now() });
  await late();
  expect(await late('2026-10-15 10:00')).toEqual([]);
  expect(await index('SP500')).toMatchObject({ date: '2026-10-14', value: truth('.INX', '2026-10-14') });
});

it('does not take a reset row that froze with its history for the latest US session', async () => {
  const { read, market, clock } = await start('2026-11-19 18:07');
  for (const path of [PATHS.usStocks, PATHS.usHistory]) market.fail(path, { frozenAt: clock.now(), restamped: true });
  expect((await read('/today', '2026-11-20 08:00')).semi).toMatchObject({ nvdaPct: null, muPct: null });
});

it('follows the portal on a late open and a holiday that the calendar lacks', async () => {
  const { index, late, market, clock } = await start('2026-10-20 08:40', { holidays: ['2026-10-21'] });
  const open = market.fail('/domestic/index/', { frozenAt: clock.now(), restamped: true });
  await late();
  expect([await late('2026-10-20 09:50'), (await index('KOSPI')).date]).toEqual([[], '2026-10-19']);
  open();
  expect([await late('2026-10-20 10:01'), (await index('KOSPI')).date]).toEqual([[], '2026-10-20']);
  expect(await index('KOSPI', '2026-10-21 11:00')).toMatchObject({
    date: '2026-10-20',
    fetchedAt: '2026-10-21T11:00:00+09:00',
  });
});
