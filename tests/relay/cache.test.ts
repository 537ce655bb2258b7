import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod/mini';

import { MINUTE, SECOND } from '@/domain/time';
import { createRuntime } from '@/server/src/runtime';
import { readSettings } from '@/server/src/settings';

import { kst, startSource, status, tempDir, testClock } from './support';

const AT = '2026-10-14 10:30';
const PRICES = { name: 'prices', schema: z.number(), fresh: MINUTE };

async function open(env = {}) {
  const [app, clock] = [Fastify(), testClock(AT)];
  onTestFinished(() => app.close());
  const settings = readSettings({ RELAY_DATA_DIR: tempDir(), ...env });
  return { ...(await createRuntime(app, { settings, clock })), clock };
}

test('a clock set back during an outage does not lengthen the back-off', async () => {
  const { cache, clock } = await open();
  const prices = cache({ ...PRICES, load: vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(7) });
  await prices.refresh();
  clock.set('2026-10-14 09:30');
  expect(await prices.get()).toBeUndefined();
  clock.advance(SECOND);
  expect(await prices.get()).toEqual({ value: 7, fetchedAt: clock.now() });
});

test('a clock set back does not lengthen the pause that the portal asked for', async () => {
  const source = await startSource(
    vi
      .fn()
      .mockReturnValueOnce(status(429, { 'retry-after': '5' }))
      .mockReturnValue([]),
  );
  const { portal, clock } = await open({ RELAY_PORTAL_URL: source.url });
  await expect(portal.get('poll', '/')).rejects.toThrow('HTTP 429');
  clock.set('2026-10-14 09:30');
  await expect(portal.get('poll', '/')).rejects.toThrow('asked for a pause');
  clock.advance(5 * SECOND);
  expect(await portal.get('poll', '/')).toEqual([]);
});

test('a stored entry of the wrong shape costs only itself', async () => {
  const dir = tempDir();
  const held = (value: unknown) => ({ value, fetchedAt: kst(AT) });
  const entries = [['a', held(1)], ['b', held('two')], null, ['c', { value: 3 }], ['d', held(4)]];
  writeFileSync(join(dir, 'prices.v1.json'), JSON.stringify(entries));
  const { cache, health } = await open({ RELAY_DATA_DIR: dir });
  const prices = cache({ ...PRICES, load: async () => 9 });

  expect(['a', 'b', 'c', 'd'].map((key) => prices.peek(key)?.value)).toEqual([1, undefined, undefined, 4]);
  expect(health.report().store?.lastProblem?.message).toBe('prices.v1.json: 3 of the wrong shape left out');
  expect((await prices.get('b'))?.value).toBe(9);
});
