import { expect, test } from 'vitest';

import { MINUTE } from '@/domain/time';

import { eventually, startOnSample, startRelay } from '../relay/support';
import { startRedis } from '../support/redis';
import { freePort } from '../support/relayProcess';

test('relays on one Redis fill a line with one portal call between them, and each extends it', async () => {
  const port = await freePort();
  await startRedis(port);
  const env = { RELAY_REDIS_URL: `redis://127.0.0.1:${port}` };
  const { clock, market, relay } = await startOnSample('2026-10-14 10:00', { env });
  const relays = [relay, await startRelay({ clock, portalUrl: market.url, env })];
  for (const { source } of relays) await eventually(async () => (await source('store')).state).toBe('ok');

  for (const points of [13, 14, 15]) {
    for (const { get } of relays) {
      await eventually(async () => (await get('/intraday?codes=005930')).body[0]?.points.length).toBe(points);
    }
    clock.advance(5 * MINUTE);
  }
  expect(market.callsTo(/\/minute$/)).toHaveLength(1);
});
