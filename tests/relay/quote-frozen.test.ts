import { expect, test } from 'vitest';

import { quoteAge } from '@/domain/age';
import { SECOND } from '@/domain/time';
import { SAMPLE_STOCKS, type SampleOptions } from '@/server/sample';
import { BUSIEST_STOCKS } from '@/server/src/quotes/frozen';

import { QUOTE_CALLS, startOnSample } from './support';

const DAY = '2026-10-14';
const THIN = SAMPLE_STOCKS.krxOnly.code;
const thin: SampleOptions['scenarios'] = { [THIN]: { kind: 'thin', on: DAY } };

test.each([
  ['08:20', '08:21:10'],
  ['10:00', '10:00:35'],
  ['15:00', '15:25'],
  ['15:21', '15:33'],
  ['15:25', '16:30'],
  ['19:59:30', '20:05'],
  ['17:00', '21:00'],
  ['07:00', '09:30'],
])('rows frozen at %s are late at %s, even with every stamp renewed', async (from, to) => {
  const { clock, market, portal, quote } = await startOnSample(`${DAY} ${from}`, { scenarios: thin });
  const before = await quote(THIN);
  const rows = JSON.stringify((await portal(market.callsTo(QUOTE_CALLS)[0]!.path)).datas);
  const restamped = () => rows.replace(/(?<="localTradedAt":")[^"]+/g, new Date(clock.now()).toISOString());
  const lift = market.fail(QUOTE_CALLS, { rewrite: (reply: object) => ({ ...reply, datas: JSON.parse(restamped()) }) });

  clock.set(`${DAY} ${to}`);
  const frozen = await quote(THIN);
  expect([frozen.fetchedAt, quoteAge(frozen, clock.now()).state]).toEqual([before.fetchedAt, 'LATE']);
  lift();
  clock.advance(30 * SECOND);
  expect(Date.parse((await quote(THIN)).fetchedAt!)).toBe(clock.now());
});

test('rows that froze before the relay first read them are dated by their own stamps', async () => {
  const { clock, market, quote } = await startOnSample(`${DAY} 10:00`);
  market.fail(QUOTE_CALLS, {
    frozenAt: clock.now(),
    rewrite: (reply: object) => ({ ...reply, time: '20261014110000' }),
  });
  clock.set(`${DAY} 11:00`);
  expect((await quote(THIN)).fetchedAt).toBe(`${DAY}T10:00:00+09:00`);
});

test('restamped rows that froze unseen in the evening are not taken for its last prices', async () => {
  const { clock, market, quote } = await startOnSample(`${DAY} 16:00`);
  const before = await quote(THIN);
  clock.set(`${DAY} 17:44`);
  market.fail(QUOTE_CALLS, { frozenAt: clock.now(), restamped: true });
  clock.set(`${DAY} 23:00`);
  expect(await quote(THIN)).toMatchObject({ price: before.price, fetchedAt: before.fetchedAt });
});

const paused = Object.fromEntries(BUSIEST_STOCKS.map((code) => [code, { kind: 'paused' as const, on: DAY }]));

test.each<[string, string, string, Partial<SampleOptions>]>([
  ['a thin stock', '09:40', '10:10', { scenarios: thin }],
  ['a pause', '11:01', '11:19', { scenarios: { ...thin, ...paused } }],
  ['the break before the open', '08:51', '08:59', {}],
  ['the closing auction', '15:20', '15:29', {}],
  ['the break after the close', '15:31', '15:39', {}],
  ['a holiday that the calendar lacks', '07:00', '11:00', { holidays: [DAY] }],
])('%s stands still and is not frozen', async (_name, from, to, options) => {
  const { clock, quote, relay } = await startOnSample(`${DAY} ${from}`, options);
  const { price, volume } = await quote(THIN);
  clock.set(`${DAY} ${to}`);
  expect(await quote(THIN)).toMatchObject({ price, volume, fetchedAt: `${DAY}T${to}:00+09:00` });
  expect((await relay.source('quotes')).lastProblem).toBeNull();
});

test('a line whose bars froze with the quotes ends there, and never runs on flat', async () => {
  const { clock, market, quote, relay } = await startOnSample(`${DAY} 17:02`);
  const points = async ({ get } = relay) => (await get(`/intraday?codes=${THIN}`)).body[0].points;
  await quote(THIN);
  const lift = market.fail('', { frozenAt: clock.now() });
  clock.set(`${DAY} 21:00`);
  expect((await points()).at(-1).time).toBe('17:02');
  lift();
  clock.set(`${DAY} 22:00`);
  expect(await points()).toEqual(await points((await startOnSample(`${DAY} 22:00`)).relay));
});
