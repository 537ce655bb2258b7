import { expect, test } from 'vitest';

import { intradaySchema, type Intraday } from '@/domain/contract';
import { MINUTE } from '@/domain/time';
import { SAMPLE_STOCKS } from '@/server/sample';

import { startOnSample, startRelay, type TestRelay } from './support';

const { nxt, krxOnly, etf } = SAMPLE_STOCKS;
const DAY = '2026-10-14';
const LINE_CALLS = /\/minute$/;

const lineOf = async (relay: TestRelay, code: string): Promise<Intraday> =>
  (await relay.get(`/intraday?codes=${code}`)).body[0];

test.each([
  ['08:22', nxt, ['08:00', '08:22', 6, null], 1],
  ['08:22', etf, [undefined, undefined, 0, null], 0],
  ['10:02', nxt, ['09:00', '10:02', 14, null], 1],
  ['15:27', nxt, ['09:00', '15:27', 79, null], 1],
  ['15:50', nxt, ['09:00', '15:50', 82, 'NXT'], 2],
  ['17:00', nxt, ['09:00', '17:00', 96, 'NXT'], 2],
  ['17:00', krxOnly, ['09:00', '17:00', 92, 'KRX'], 1],
  ['21:00', etf, ['09:00', '15:30', 79, null], 1],
])('at %s the line of %o has its sessions, and ends at its quote', async (time, { code }, expected, calls) => {
  const { market, quote, relay } = await startOnSample(`${DAY} ${time}:30`);
  const [line] = await Promise.all(Array.from({ length: 5 }, () => lineOf(relay, code)));
  const { points, eveningVenue } = intradaySchema.parse(line);
  expect([points[0]?.time, points.at(-1)?.time, points.length, eveningVenue]).toEqual(expected);
  if (points.length > 0) expect(points.at(-1)!.price).toBe((await quote(code)).price);
  expect(market.callsTo(LINE_CALLS)).toHaveLength(calls);
});

test('quotes extend a line to what the bars would give, and only a gap costs another call', async () => {
  const { clock, market, quote, relay } = await startOnSample(`${DAY} 10:00:59`);
  await lineOf(relay, nxt.code);
  clock.advance(999);
  for (let step = 0; step < 6; step++) {
    clock.advance(5 * MINUTE);
    await quote(nxt.code);
  }
  const extended = await lineOf(relay, nxt.code);
  expect(market.callsTo(LINE_CALLS)).toHaveLength(1);
  const filled = await lineOf(await startRelay({ clock, portalUrl: market.url }), nxt.code);
  expect(extended.points.slice(13)).toEqual(filled.points.slice(13));

  clock.advance(30 * MINUTE);
  expect((await lineOf(relay, nxt.code)).points).toHaveLength(25);
  expect(market.callsTo(LINE_CALLS)).toHaveLength(3);
});

test("a thin stock's line is flat between its trades", async () => {
  const { relay } = await startOnSample(`${DAY} 10:10`, { scenarios: { [etf.code]: { kind: 'thin', on: DAY } } });
  const { points } = await lineOf(relay, etf.code);
  expect([points[0]!.time, points.length, new Set(points.map(({ price }) => price)).size]).toEqual(['09:40', 7, 1]);
});

test('bars that stop early leave a gap, not a flat line', async () => {
  const { clock, market, relay } = await startOnSample(`${DAY} 09:10`);
  await lineOf(relay, nxt.code);
  market.fail(LINE_CALLS, { rewrite: (bars: object[]) => bars.slice(0, 20) });
  clock.set(`${DAY} 13:00`);
  const { points, fetchedAt } = await lineOf(relay, nxt.code);
  expect([points.map(({ time }) => time), fetchedAt]).toEqual([
    ['09:00', '09:05', '09:10', '13:00'],
    `${DAY}T09:10:00+09:00`,
  ]);
  expect(await relay.get(`/intraday?codes=${etf.code}`)).toMatchObject({
    status: 503,
    body: { message: expect.stringMatching(/fall short/) },
  });
});

test("a busy stock's bars that stop are cut off, even at the quote's own price and range", async () => {
  const { market, quote, relay } = await startOnSample(`${DAY} 13:00`);
  const { price: currentPrice, high: highPrice, low: lowPrice } = await quote(nxt.code);
  market.fail(LINE_CALLS, {
    rewrite: (bars: object[]) => bars.slice(0, -12).map((bar) => ({ ...bar, currentPrice, highPrice, lowPrice })),
  });
  expect((await relay.get(`/intraday?codes=${nxt.code}`)).status).toBe(503);
});
