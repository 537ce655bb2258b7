import { describe, expect, test } from 'vitest';

import { pivotLevels } from '@/domain/pivots';
import { MINUTE, SECOND } from '@/domain/time';
import { defaultListing, SAMPLE_STOCKS, type Fault } from '@/server/sample';

import { eventually, PER_STOCK_CALLS, QUOTE_CALLS, startOnSample } from './support';

const A = SAMPLE_STOCKS.nxt.code;
const DAY = '2026-10-14';
const NO_LEVELS = { p: null, r1: null, r2: null, s1: null, s2: null };

const bar = (time: string, highPrice: unknown, lowPrice: unknown, currentPrice: unknown, day = '20261014') => ({
  localDateTime: `${day}${time}00`,
  highPrice,
  lowPrice,
  currentPrice,
});
const bars = (...rows: object[]): Fault => ({ rewrite: () => rows });

describe('levels', () => {
  test.each([
    [100, 90, 95, { p: 95, r1: 100, s1: 90, r2: 105, s2: 85 }],
    [110, 90, 106, { p: 102, r1: 114, s1: 94, r2: 122, s2: 82 }],
  ])('come from H %i, L %i and C %i of the regular session alone', async (high, low, close, levels) => {
    const { market, pivot } = await startOnSample(`${DAY} 21:00`);
    const regular = [bar('0900', high, 95, 96), bar('1100', 96, low, 92), bar('1533', close, close, close)];
    market.fail('/minute', bars(bar('0830', 500, 1, 7), ...regular, bar('1540', 999, 2, 8), bar('1800', 999, 2, 9)));
    expect((await pivot(A)).body).toEqual({ code: A, ...levels, basisDate: DAY, reason: null });
  });

  test("agree with the quote as it stood at that day's close, on the entrance exam's late day too", async () => {
    const { clock, pivot, quote } = await startOnSample('2026-11-19 16:35');
    const { high, low, price } = await quote(A);
    clock.set('2026-11-20 10:00');
    const levels = pivotLevels({ high: high!, low: low!, close: price! }, 0);
    expect((await pivot(A)).body).toEqual({ code: A, ...levels, basisDate: '2026-11-19', reason: null });
  });

  test('at or below zero are null', async () => {
    const { market, pivot } = await startOnSample(`${DAY} 21:00`);
    market.fail('/minute', bars(bar('0900', 40_000, 12_000, 14_000), bar('1530', 13_000, 13_000, 13_000)));
    expect((await pivot(A)).body).toMatchObject({ p: 21_667, s1: 3333, s2: null, reason: null });
  });

  test('a bad minute bar costs that bar, and is asked for again', async () => {
    const { clock, market, pivot, relay } = await startOnSample(`${DAY} 21:00`);
    const day = (high: unknown) => bars(bar('0900', 100, 90, 96), bar('1000', high, 95, 96), bar('1530', 95, 95, 95));
    market.fail('/minute', day('N/A'));
    expect((await pivot(A)).body.p).toBe(95);
    expect((await relay.source('minute-bars')).state).toBe('degraded');
    market.fail('/minute', day(103));
    clock.advance(11 * MINUTE);
    expect((await pivot(A)).body.p).toBe(96);
  });
});

describe('the basis day', () => {
  test.each([
    ['2026-10-14 19:59:59', '2026-10-13'],
    ['2026-10-14 20:00', '2026-10-14'],
    ['2026-10-15 07:00', '2026-10-14'],
    ['2026-10-18 12:00', '2026-10-16'],
    ['2026-10-19 10:00', '2026-10-16'],
    ['2026-10-12 10:00', '2026-10-08'],
    // The 21st is a holiday that the calendar lacks.
    ['2026-10-21 10:00', '2026-10-20'],
    ['2026-10-21 20:30', '2026-10-20'],
    ['2026-10-22 07:30', '2026-10-20'],
    ['2026-10-22 10:00', '2026-10-20'],
  ])('at %s is %s', async (at, basisDate) => {
    const { pivot } = await startOnSample(at, { holidays: ['2026-10-21'] });
    expect((await pivot(A)).body).toMatchObject({ basisDate, reason: null, p: expect.any(Number) });
  });

  test.each<[string, Fault]>([
    ['fail', { status: 500 }],
    ['lag by a day', { rewrite: (days: object[]) => days.slice(0, -1) }],
  ])("follows the calendar when KOSPI's bars %s", async (_name, fault) => {
    const { clock, market, pivot } = await startOnSample('2026-10-13 21:00');
    market.fail('/index/KOSPI/day', fault);
    clock.set(`${DAY} 21:00`);
    expect((await pivot(A)).body).toMatchObject({ basisDate: DAY, reason: null });
  });
});

describe('no ladder', () => {
  test.each([
    ['a halt', { kind: 'halted', on: '2026-10-13' }],
    ['a first listing day', { kind: 'first-day', on: DAY }],
  ] as const)('after a day with no trades: %s', async (_name, scenario) => {
    const { pivot } = await startOnSample(`${DAY} 10:00`, { scenarios: { [A]: scenario } });
    expect((await pivot(A)).body).toEqual({ code: A, ...NO_LEVELS, basisDate: '2026-10-13', reason: 'NO_TRADES' });
  });

  test('on a split day, from 08:00 until that day is the basis', async () => {
    const { clock, pivot } = await startOnSample(`${DAY} 07:00`, { scenarios: { [A]: { kind: 'split', on: DAY } } });
    const reasons = [];
    for (const time of ['07:59:59', '08:00', '10:00', '19:59', '20:00']) {
      clock.set(`${DAY} ${time}`);
      const { body } = await pivot(A);
      expect(body.p === null).toBe(body.reason !== null);
      reasons.push(body.reason);
    }
    expect(reasons).toEqual([null, 'PRICE_ADJUSTED', 'PRICE_ADJUSTED', 'PRICE_ADJUSTED', null]);
  });
});

describe('a failed look-up', () => {
  test.each<[string, Fault]>([
    ['a 500', { status: 500 }],
    ['a 404', { status: 404 }],
    ['an empty 200', { body: 'empty' }],
    ['an object for a list', { rewrite: () => ({}) }],
    ['renamed fields', bars({ at: '20261014153000', price: 95 })],
    ["another day's bars", bars(bar('1530', 95, 95, 95, '20261013'))],
    ['an unreadable closing bar', bars(bar('1519', 99, 95, 96), bar('1530', 95, 95, null))],
  ])('is a 503 to retry, not "no trades": %s', async (_name, fault) => {
    const { clock, market, pivot } = await startOnSample(`${DAY} 21:00`);
    const lift = market.fail('/minute', fault);
    expect(await pivot(A)).toMatchObject({ status: 503, body: { message: expect.stringMatching(/minute-bars/) } });
    lift();
    clock.advance(2 * SECOND);
    expect((await pivot(A)).body).toMatchObject({ basisDate: DAY, reason: null });
  });

  test("of today's base price is a 503, since a split could not be told", async () => {
    const { clock, market, pivot } = await startOnSample(`${DAY} 21:00`);
    const evening = (await pivot(A)).body;
    market.fail(QUOTE_CALLS, { status: 500 });
    clock.set('2026-10-15 07:00');
    expect((await pivot(A)).body).toEqual(evening);
    clock.set('2026-10-15 08:30');
    expect((await pivot(A)).status).toBe(503);
  });
});

describe('minute bars that stop early', () => {
  test.each([
    [`${DAY} 15:45`, A],
    [`${DAY} 17:00`, A],
    [`${DAY} 17:00`, SAMPLE_STOCKS.etf.code],
    ['2026-10-15 10:00', A],
  ])('give no close and no ladder until the rest arrives: from %s, %s', async (at, code) => {
    const { clock, market, pivot, quote, relay } = await startOnSample(at);
    const lift = market.fail('/minute', { rewrite: (all: object[]) => all.slice(0, 120) });
    expect((await quote(code)).regularClose).toBeNull();
    await eventually(async () => (await relay.source('minute-bars')).state).toBe('degraded');
    clock.set('2026-10-15 10:00');
    expect(await pivot(code)).toMatchObject({ status: 503, body: { message: expect.stringMatching(/only part/) } });
    lift();
    clock.advance(MINUTE);
    expect((await pivot(code)).body).toMatchObject({ basisDate: DAY, reason: null });
  });

  test('are whole for a thin stock whose quote agrees', async () => {
    const { code } = SAMPLE_STOCKS.etf;
    const { market, pivot, portal } = await startOnSample(`${DAY} 21:00`);
    const [row] = (await portal(`/api/realtime${QUOTE_CALLS}${code}`)).datas;
    market.fail('/minute', bars(bar('1104', row.highPrice, row.lowPrice, row.closePrice)));
    expect((await pivot(code)).body).toMatchObject({ basisDate: DAY, reason: null });
  });
});

test('a list of ladders comes in the order asked, without unknown codes or those that failed', async () => {
  const { market, pivot, relay } = await startOnSample(`${DAY} 10:00`);
  market.fail('/000660/minute', { status: 500 });
  const { body } = await relay.get(`/pivots?codes=069500,zzzzzz,000660,${A}`);
  expect(body).toEqual([(await pivot('069500')).body, (await pivot(A)).body]);
  expect(await relay.get('/pivots?codes=zzzzzz')).toMatchObject({ status: 200, body: [] });
  expect(await relay.get('/pivots?codes=000660')).toMatchObject({
    status: 503,
    body: { message: expect.stringMatching(/HTTP 500/) },
  });
});

test('an unknown stock is a 404, and costs no per-stock call', async () => {
  const { market, pivot } = await startOnSample(`${DAY} 10:00`);
  expect(await pivot('zzzzzz')).toMatchObject({ status: 404, body: { message: 'No stock has the code ZZZZZZ.' } });
  expect(market.callsTo(PER_STOCK_CALLS)).toEqual([]);
});

test('a full watchlist gets its ladders one request at a time, for one call each', async () => {
  const { market, pivot, quotes } = await startOnSample(`${DAY} 10:00`);
  const codes = defaultListing()
    .slice(0, 30)
    .map(({ code }) => code);
  await quotes(...codes);
  const answered = async () => (await Promise.all(codes.map(pivot))).filter(({ status }) => status === 200).length;
  await eventually(answered).toBe(30);
  expect(market.callsTo('/minute')).toHaveLength(30);
});
