import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import type { Quote } from '@/domain/contract';
import { SECOND } from '@/domain/time';
import { defaultListing, startSampleMarket } from '@/server/sample';
import { clockFrom } from '@/server/src/clock';

import { eventually, kst, PER_STOCK_CALLS, QUOTE_CALLS, tempDir } from '../relay/support';
import { startRedis } from '../support/redis';
import { buildServer, startBuiltRelay, stopProcess, type Started } from '../support/relayProcess';

const CODES = defaultListing().map(({ code }) => code);

async function startWorld() {
  const clock = clockFrom(kst('2026-10-14 10:15'));
  const market = await startSampleMarket({ now: clock.now });
  onTestFinished(() => market.close());

  async function addRelay(env: Record<string, string> = {}, dataDir = tempDir()) {
    const relay = await startBuiltRelay({ market, clock, dataDir, env });
    onTestFinished(() => relay.stop());
    return relay;
  }
  return { clock, market, addRelay };
}

async function startCluster(env: Record<string, string> = {}) {
  const { redis, port, url } = await startRedis();
  const world = await startWorld();
  const join = () => world.addRelay({ RELAY_REDIS_URL: url, ...env });
  const relays = await Promise.all([join(), join(), join()]);
  for (const relay of relays) await eventually(() => storeState(relay)).toBe('ok');
  return { ...world, port, redis, relays, join };
}

async function get({ url }: Started, path: string) {
  const response = await fetch(url + path);
  expect(response.status, path).toBe(200);
  return response.json();
}

const quotesOf = (relay: Started, codes: string[]): Promise<Quote[]> => get(relay, `/quote?codes=${codes}`);
const storeState = async (relay: Started) => (await get(relay, '/health')).sources.store.state;

/** Each relay answers, and soon with a quote read after this moment. */
async function expectFreshQuotes(relays: Started[], since: number) {
  for (const relay of relays) {
    await eventually(async () => Date.parse((await quotesOf(relay, CODES.slice(0, 3)))[0]!.fetchedAt!)).toBeGreaterThan(
      since,
    );
  }
}

beforeAll(buildServer);

describe('three relays on one Redis', () => {
  async function poll(relays: Started[], listOf: (relay: number) => string[]) {
    const start = performance.now();
    await Promise.all(
      relays.map(async (relay, at) => {
        while (performance.now() - start < 6 * SECOND) {
          expect((await quotesOf(relay, listOf(at))).map(({ code }) => code)).toEqual(listOf(at));
          await sleep(100);
        }
      }),
    );
    return (performance.now() - start) / SECOND;
  }

  test('ask the portal for the same stocks no more often than one relay would', async () => {
    const { market, relays } = await startCluster();
    for (const relay of relays) await get(relay, '/listing');
    const seconds = await poll(relays, () => CODES.slice(0, 10));
    await Promise.all(relays.flatMap((relay) => [get(relay, `/pivot?code=${CODES[0]}`), get(relay, '/news')]));

    // One relay asks every 1.8 s, and three by themselves would ask three times as often.
    expect(market.callsTo(QUOTE_CALLS).length).toBeLessThanOrEqual(3 + seconds / 1.8);
    // Each stock's fundamentals and ladder, once.
    await eventually(() => market.callsTo(PER_STOCK_CALLS)).toHaveLength(20);
    expect(market.callsTo('/marketValue/KOSPI?page=1&')).toHaveLength(1);
    for (const relay of relays) {
      await eventually(async () => (await quotesOf(relay, CODES.slice(0, 10))).every(({ high52 }) => high52)).toBe(
        true,
      );
    }
  });

  test('stay within one relay’s caps with different lists', async () => {
    const { market, relays } = await startCluster();
    const seconds = await poll(relays, (at) => CODES.slice(30 * at, 30 * at + 30));
    expect(market.callsTo(QUOTE_CALLS).length).toBeLessThanOrEqual(1 + 2 * seconds);
    expect(market.callsTo(PER_STOCK_CALLS).length).toBeLessThanOrEqual(30 + 10 * (seconds + 1));
  });

  test('hand last good data to a relay that starts during an outage', async () => {
    const { market, relays, join } = await startCluster();
    const paths = [`/pivot?code=${CODES[0]}`, '/listing'];
    const before = await Promise.all(paths.map((path) => get(relays[0]!, path)));
    market.fail('', { status: 500 });
    const late = await join();
    // This failure pauses the new relay's own calls, and it must still look in Redis.
    expect((await fetch(`${late.url}/quote?codes=${CODES[1]}`)).status).toBe(503);
    expect(await quotesOf(late, [CODES[0]!])).toMatchObject([{ code: CODES[0], price: expect.any(Number) }]);
    expect(await Promise.all(paths.map((path) => get(late, path)))).toEqual(before);
  });

  test('count an address once between them', async () => {
    const { relays } = await startCluster({ RELAY_RATE_LIMIT: '6' });
    const statuses = [];
    for (const relay of [...relays, ...relays, ...relays]) {
      statuses.push((await fetch(`${relay.url}/openapi.json`)).status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429, 429, 429]);
  });

  test('each still count an address while Redis is away', async () => {
    const { redis, relays } = await startCluster({ RELAY_RATE_LIMIT: '2' });
    await stopProcess(redis);
    const statuses = [];
    for (let request = 0; request < 3; request++) statuses.push((await fetch(`${relays[0]!.url}/openapi.json`)).status);
    expect(statuses).toEqual([200, 200, 429]);
  });

  test('go on answering when one is killed, then Redis, and share again when it is back', async () => {
    const { clock, port, redis, relays } = await startCluster();
    await expectFreshQuotes(relays, 0);
    await relays.shift()!.stop('SIGKILL');
    await expectFreshQuotes(relays, clock.now());

    await stopProcess(redis);
    await expectFreshQuotes(relays, clock.now());
    for (const relay of relays) {
      expect(await get(relay, `/pivot?code=${CODES[5]}`)).toMatchObject({ reason: null });
      expect(await storeState(relay)).toBe('failing');
    }

    await startRedis(port);
    for (const relay of relays) await eventually(() => storeState(relay)).toBe('ok');
  });

  test('go on answering while Redis hangs', async () => {
    const { clock, redis, relays } = await startCluster();
    redis.kill('SIGSTOP');
    await expectFreshQuotes(relays, clock.now());
  });
});

test('a relay on files, killed with no warning, serves its last good quotes after a restart in an outage', async () => {
  const { market, addRelay } = await startWorld();
  const dataDir = tempDir();
  const relay = await addRelay({}, dataDir);
  const codes = CODES.slice(0, 5);
  await quotesOf(relay, codes);
  await eventually(() => ['quotes', 'fundamentals'].every((name) => existsSync(join(dataDir, `${name}.v1.json`)))).toBe(
    true,
  );
  await relay.stop('SIGKILL');

  market.fail('', { status: 500 });
  expect(await quotesOf(await addRelay({}, dataDir), codes)).toMatchObject(
    codes.map((code) => ({ code, price: expect.any(Number), high52: expect.any(Number) })),
  );
});
