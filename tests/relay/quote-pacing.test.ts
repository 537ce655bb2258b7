import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, test } from 'vitest';

import { MINUTE, SECOND } from '@/domain/time';
import { defaultListing, fullListing, SAMPLE_STOCKS } from '@/server/sample';
import { BUSIEST_STOCKS } from '@/server/src/quotes/frozen';

import { eventually, PER_STOCK_CALLS, QUOTE_CALLS, startOnSample } from './support';

const A = SAMPLE_STOCKS.nxt.code;
const AT = '2026-10-14 10:15';
const listed = defaultListing().map(({ code }) => code);

const invented = (count: number, from = 0) =>
  Array.from({ length: count }, (_, at) => `X${String(from + at).padStart(5, '0')}`);
const inLists = (codes: string[]) =>
  Array.from({ length: Math.ceil(codes.length / 30) }, (_, at) => codes.slice(at * 30, at * 30 + 30));
const codesIn = ({ path }: { path: string }) => path.split('/').at(-1)!.split(',');
/** Several turns of the relay's background jobs, in which nothing should happen. */
const idle = () => sleep(700);

describe('freshness', () => {
  test.each([
    ['a trading session', '10:15', 3, [0.5, 2, 0.9, 7, 2.9, 60]],
    ['Closed', '21:00', 25, [7, 7, 7, 7, 24.9, 60]],
  ])('a lone phone in %s gets young quotes', async (_name, time, limit, pauses) => {
    const { clock, quote } = await startOnSample(`2026-10-14 ${time}`);
    for (const pause of [0, ...pauses]) {
      clock.advance(pause * SECOND);
      expect(clock.now() - Date.parse((await quote(A)).fetchedAt!)).toBeLessThanOrEqual(limit * SECOND);
    }
  });

  test.each([
    ['its age limit', '10:15:00', 3],
    ['a session boundary', '15:29:59', 1],
  ])('finished bytes are not sent again past %s', async (_name, time, seconds) => {
    const { clock, market, quote } = await startOnSample(`2026-10-14 ${time}`);
    await quote(A);
    // Once its details are in, nothing else renews the bytes, and no background call can win the race.
    await idle();
    await quote(A);
    market.fail('', { delay: 300 });
    clock.advance(seconds * SECOND);
    expect(Date.parse((await quote(A)).fetchedAt!)).toBe(clock.now());
  });

  test('a stock is refreshed in the background for 10 s after it was asked for, and no longer', async () => {
    const { clock, market, quote } = await startOnSample(AT);
    await idle();
    expect(market.callsTo(QUOTE_CALLS)).toEqual([]);
    await quote(A);
    for (const calls of [2, 3, 4]) {
      clock.advance(3 * SECOND);
      await eventually(() => market.callsTo(QUOTE_CALLS).length).toBe(calls);
      await idle();
    }
    clock.advance(3 * SECOND);
    await idle();
    expect(market.callsTo(QUOTE_CALLS).map(codesIn)).toEqual(Array(4).fill(BUSIEST_STOCKS));
  });

  test('a call takes the oldest stocks first, and listed codes before unknown ones', async () => {
    const listing = fullListing(1202);
    const codes = listing.map(({ code }) => code).filter((code) => !BUSIEST_STOCKS.includes(code));
    const { clock, market, quotes, relay } = await startOnSample('2026-10-14 21:00', {
      listing,
      env: { RELAY_STOCK_CALL_RATE: '1' },
    });
    const [older, newer] = [codes.slice(1170), codes.slice(0, 1170)];
    const ask = (some: string[]) => Promise.all(inLists(some).map((list) => relay.get(`/quote?codes=${list}`)));
    await quotes(...older);
    clock.advance(SECOND);
    await ask(newer);
    await eventually(() => new Set(market.callsTo(QUOTE_CALLS).flatMap(codesIn)).size).toBe(1202);

    // During a pause every code comes due, and all are asked for before the next call.
    const lift = market.fail(QUOTE_CALLS, { status: 429, retryAfter: 5 });
    clock.advance(MINUTE);
    await quotes(...older);
    await eventually(async () => (await relay.source('quotes')).state).toBe('failing');
    await ask([...invented(60), ...newer, ...older]);
    lift();
    const before = market.callsTo(QUOTE_CALLS).length;
    clock.advance(5 * SECOND);
    await eventually(() => market.callsTo(QUOTE_CALLS).length).toBeGreaterThanOrEqual(before + 2);

    const [first, second] = market.callsTo(QUOTE_CALLS).slice(before).map(codesIn);
    expect(first).toHaveLength(1000);
    expect(first!.slice(0, 30).sort()).toEqual([...older].sort());
    expect(second!.slice(202).sort()).toEqual([...BUSIEST_STOCKS, ...invented(60)].sort());
  });
});

describe('the load on the portal', () => {
  test('is at most two quote calls a second, whatever is asked', async () => {
    const { market, relay } = await startOnSample(AT);
    const start = performance.now();
    let asked = 0;
    const phone = async () => {
      while (performance.now() - start < 2 * SECOND) {
        await relay.get(`/quote?codes=${listed[asked % listed.length]},${invented(5, 5 * asked++)}`);
      }
    };
    await Promise.all(Array.from({ length: 40 }, (_, at) => sleep(at * 20).then(phone)));
    const seconds = (performance.now() - start) / SECOND;
    expect(market.callsTo(QUOTE_CALLS).length).toBeLessThanOrEqual(1 + 2 * seconds);
    expect(market.callsTo(/\/X\d{5}\//)).toEqual([]);
  });

  test('merges and caches the calls for one stock', async () => {
    const { clock, market, pivot, quote } = await startOnSample('2026-10-14 21:00');
    const ask = () => Promise.all(Array.from({ length: 10 }, () => Promise.all([quote(A), pivot(A)])));
    await ask();
    clock.advance(MINUTE);
    await ask();
    expect(market.callsTo(PER_STOCK_CALLS)).toHaveLength(2);
  });
});

describe('fundamentals and the regular close', () => {
  test('come with a first request for a few stocks', async () => {
    const { quotes } = await startOnSample('2026-10-14 17:00');
    const complete = { high52: expect.any(Number), regularClose: expect.any(Number) };
    expect(await quotes(...listed.slice(0, 4))).toMatchObject([complete, complete, complete, complete]);
  });

  test('do not hold a reply up when they are slow', async () => {
    const { market, quote } = await startOnSample('2026-10-14 17:00');
    market.fail(PER_STOCK_CALLS, { delay: 2.5 * SECOND });
    expect(await quote(A)).toMatchObject({ price: expect.any(Number), per: null, regularClose: null });
    await eventually(() => quote(A)).toMatchObject({ per: expect.any(Number), regularClose: expect.any(Number) });
  });

  test('are renewed in the background as the price moves', async () => {
    const { clock, quote } = await startOnSample(AT);
    const { per } = await quote(A);
    clock.advance(90 * MINUTE);
    await eventually(async () => (await quote(A)).per).not.toBe(per);
  });
});
