import { expect, test } from 'vitest';

import { MINUTE } from '@/domain/time';

import { eventually, startRelay, startSource, status, testClock } from '../relay/support';
import { rss } from '../relay/support/rss';
import { startRedis } from '../support/redis';
import { freePort } from '../support/relayProcess';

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

test('a relay that joins after a story’s first headline has passed gives it the same id and edition', async () => {
  const clock = testClock('2026-09-15 10:00');
  const items = ['2026-09-14 10:03', '2026-09-15 09:00'].map((date, place) => ({
    title: '새 공장 착공',
    link: `https://news.example/${place}`,
    date,
  }));
  const source = await startSource(() => rss(items));
  const port = await freePort();
  await startRedis(port);
  const env = { RELAY_REDIS_URL: `redis://127.0.0.1:${port}` };
  const start = () => startRelay({ clock, portalUrl: source.url, feeds: [{ outlet: 'north', url: source.url }], env });
  const first = await start();
  await eventually(async () => (await first.get('/news')).body.length).toBe(2);
  const [{ storyId }] = (await first.get('/news')).body;

  clock.advance(5 * MINUTE);
  const { edition } = (await first.get('/news?since=0')).body;
  const second = await start();
  await eventually(async () => (await second.get('/news')).body).toMatchObject([{ storyId }]);
  expect((await second.get(`/news?since=${edition}`)).body).toMatchObject({ edition, whole: false, headlines: [] });
});
