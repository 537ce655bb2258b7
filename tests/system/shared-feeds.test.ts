import { expect, test } from 'vitest';

import { MINUTE } from '@/domain/time';

import { eventually, startRelay, startSource, status, testClock } from '../relay/support';
import { rss } from '../relay/support/rss';
import { freePort, startRedis } from '../support/redis';

test('three relays on one Redis ask each feed, dead or alive, as often as one relay does', async () => {
  const clock = testClock('2026-09-15 10:00');
  let title = '첫 기사';
  const source = await startSource(({ pathname }) =>
    pathname === '/alive' ? rss([{ title, link: 'https://news.example/1' }]) : status(403),
  );
  const feeds = ['alive', 'dead'].map((outlet) => ({ outlet, url: `${source.url}/${outlet}` }));
  const port = await freePort();
  await startRedis(port);
  const env = { RELAY_REDIS_URL: `redis://127.0.0.1:${port}` };
  const relays = await Promise.all([1, 2, 3].map(() => startRelay({ clock, portalUrl: source.url, feeds, env })));

  for (const turns of [1, 2]) {
    for (const relay of relays) await eventually(async () => (await relay.get('/news')).body[0]?.title).toBe(title);
    await eventually(() => source.callsTo('/dead').length).toBe(turns);
    expect(source.callsTo('/alive')).toHaveLength(turns);
    title += '!';
    clock.advance(5 * MINUTE);
  }
});
