import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { MINUTE } from '@/domain/time';

import { eventually, startRelay, startSource, status, tempDir, testClock } from '../relay/support';
import { rss } from '../relay/support/rss';
import { stopProcess } from '../support/relayProcess';

async function redisUrl() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  const redis = spawn('redis-server', ['--port', `${port}`, '--bind', '127.0.0.1', '--save', ''], { cwd: tempDir() });
  onTestFinished(() => stopProcess(redis));
  let log = '';
  redis.stdout.on('data', (text) => (log += text));
  await eventually(() => log).toContain('Ready to accept');
  return `redis://127.0.0.1:${port}`;
}

test('three relays on one Redis ask each feed, dead or alive, as often as one relay does', async () => {
  const clock = testClock('2026-09-15 10:00');
  let title = '첫 기사';
  const source = await startSource(({ pathname }) =>
    pathname === '/alive' ? rss([{ title, link: 'https://news.example/1' }]) : status(403),
  );
  const feeds = ['alive', 'dead'].map((outlet) => ({ outlet, url: `${source.url}/${outlet}` }));
  const env = { RELAY_REDIS_URL: await redisUrl() };
  const relays = await Promise.all([1, 2, 3].map(() => startRelay({ clock, portalUrl: source.url, feeds, env })));

  for (const turns of [1, 2]) {
    for (const relay of relays) await eventually(async () => (await relay.get('/news')).body[0]?.title).toBe(title);
    await eventually(() => source.callsTo('/dead').length).toBe(turns);
    expect(source.callsTo('/alive')).toHaveLength(turns);
    title += '!';
    clock.advance(5 * MINUTE);
  }
});
