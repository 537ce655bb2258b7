import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { SECOND } from '@/domain/time';
import { defaultListing } from '@/server/sample';
import type { Runtime } from '@/server/src/runtime';
import { createCallBudget, type StockCall } from '@/server/src/stocks/callBudget';
import { alone } from '@/server/src/store/memory';

import { eventually, startOnSample } from './support';

describe('the call budget', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  function start() {
    const loaded: string[] = [];
    const cache = {
      name: 'bars',
      isDue: (key: string) => !loaded.includes(key),
      pull: async () => {},
      refresh: async (key: string) => void loaded.push(key),
    } as unknown as StockCall['cache'];
    return {
      loaded,
      budget: createCallBudget({ settings: { stockCallRate: 10 }, store: { peers: alone } } as Runtime),
      list: (name: string, length = 30) => Array.from({ length }, (_, at) => ({ cache, key: `${name} ${at}` })),
    };
  }

  test('starts ten calls a second, each once, and drops none when its request has gone', async () => {
    const { budget, list, loaded } = start();
    for (const address of ['a', 'b']) void budget.load(list('shared'), address, SECOND / 2);
    const counts = [];
    for (const ms of [999, 1000, 1000, 1000]) {
      await vi.advanceTimersByTimeAsync(ms);
      counts.push(loaded.length);
    }
    expect(counts).toEqual([10, 20, 30, 30]);
  });

  test.each(['another', 'the same'])(
    "gives a new phone's first call the next turn, in a flood from %s address",
    async (address) => {
      const { budget, list, loaded } = start();
      void budget.loadAhead(list('ahead'), 3 * SECOND);
      for (let request = 0; request < 130; request++) void budget.load(list(`flood ${request}`), address, 2.5 * SECOND);
      await vi.advanceTimersByTimeAsync(SECOND / 2);
      void budget.load(list('phone'), 'the same', 2.5 * SECOND);
      await vi.advanceTimersByTimeAsync(SECOND);
      expect(loaded).toEqual(expect.arrayContaining(['phone 0', 'ahead 0']));
    },
  );

  test('within a greedy address, a connection that has not waited before goes first', async () => {
    const { budget, list, loaded } = start();
    const connection = {};
    for (let request = 0; request < 60; request++) {
      if (request === 30) void budget.load(list('phone'), 'a', 2.5 * SECOND, {});
      void budget.load(list(`flood ${request}`), 'a', 2.5 * SECOND, connection);
    }
    await vi.advanceTimersByTimeAsync(SECOND);
    expect(loaded[10]).toBe('phone 0');
  });

  test('never makes a price wait in the queue', () => {
    const { budget, list } = start();
    expect(list('details').filter((call) => budget.loadIfIdle(call))).toHaveLength(10);
  });
});

test("the day's closes are fetched with nobody asking, most-watched first, and are the ladders at 20:00 and 08:00", async () => {
  const codes = defaultListing()
    .slice(0, 12)
    .map(({ code }) => code);
  const { clock, market, quotes, relay } = await startOnSample('2026-10-14 14:00', {
    env: { RELAY_STOCK_CALL_RATE: '10' },
  });
  await quotes(...codes);
  for (let phone = 0; phone < 3; phone++) await quotes(codes[11]!);
  await eventually(async () => (await relay.source('minute-bars')).calls).toBe(12);

  clock.set('2026-10-14 15:45');
  await eventually(async () => (await relay.source('minute-bars')).calls).toBe(24);
  const firstSecond = market.callsTo('minute?startDateTime=20261014').slice(0, 10);
  expect(firstSecond.map(({ path }) => path).join()).toContain(codes[11]);

  market.fail('/minute', { status: 500 });
  for (const at of ['2026-10-14 20:00', '2026-10-15 08:00']) {
    clock.set(at);
    expect((await relay.get(`/pivots?codes=${codes}`)).body).toMatchObject(
      codes.map((code) => ({ code, basisDate: '2026-10-14', reason: null })),
    );
  }
  expect(market.callsTo('/minute')).toHaveLength(24);
});
