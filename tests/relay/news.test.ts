import { describe, expect, it, vi } from 'vitest';

import type { Headline } from '@/domain/contract';
import { applyChanges } from '@/domain/news';
import { HOUR, MINUTE } from '@/domain/time';
import { feedSourceName } from '@/server/src/news/archive';

import { startRelay, startSource, status, testClock, type TestRelay } from './support';
import { rss } from './support/rss';

const item = (id: number, title: string, time: string | null = '09:00') => ({
  title,
  link: `https://news.example/${id}`,
  date: time ? `Tue, 15 Sep 2026 ${time}:00 +0900` : undefined,
});
const never = () => {};

/** `replies` holds each outlet's answer, and can be changed while the relay runs. */
async function setUp(replies: Record<string, unknown>) {
  const clock = testClock('2026-09-15 10:00');
  const source = await startSource(({ pathname }) => replies[pathname.slice(1)]);
  const feeds = Object.keys(replies).map((outlet) => ({ outlet, url: `${source.url}/${outlet}` }));
  const start = (dataDir?: string) => startRelay({ clock, portalUrl: source.url, feeds, dataDir });
  const relay = await start();
  const health = (outlet: string) => relay.source(feedSourceName(`${source.url}/${outlet}`));

  /** Moves the clock, and waits until every feed has been asked again. */
  async function after(ms: number) {
    const calls = () => Promise.all(feeds.map(async ({ outlet }) => (await health(outlet)).calls));
    const before = await calls();
    clock.advance(ms);
    await eventually(async () => expect(await calls()).toEqual(before.map((count) => count + 1)));
  }
  return { relay, source, clock, start, health, after };
}

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });
const news = async (relay: TestRelay): Promise<Headline[]> => (await relay.get('/news')).body;
const titles = async (relay: TestRelay) => (await news(relay)).map(({ title }) => title);

describe('/news', () => {
  it('gives the last 24 hours, newest first, clustered and marked, with nothing of the article', async () => {
    const { relay } = await setUp({
      north: rss([
        item(1, '[속보] 삼성전자, 새 공장 착공', '08:00'),
        item(2, '물가 두 달째 둔화', '09:30'),
        { ...item(3, '어제 아침의 기사'), date: 'Mon, 14 Sep 2026 09:59:00 +0900' },
      ]),
      south: rss([item(4, '삼성전자가 새 공장을 착공…네이버도 참여')]),
    });
    await eventually(async () => expect(await news(relay)).toHaveLength(3));

    const [prices, south, north] = await news(relay);
    expect(south).toEqual({
      id: expect.stringMatching(/^[0-9a-f]{16}$/),
      outlet: 'south',
      title: '삼성전자가 새 공장을 착공…네이버도 참여',
      link: 'https://news.example/4',
      publishedAt: '2026-09-15T09:00:00+09:00',
      clusterId: north.id,
      storyId: north.id,
      filler: false,
      codes: ['005930', '035420'],
    });
    expect(north.clusterId).toBe(north.id);
    expect(prices).toMatchObject({ title: '물가 두 달째 둔화', clusterId: prices.id, codes: [] });
  });

  it('answers 304 while nothing has changed', async () => {
    const { relay, after } = await setUp({ north: rss([item(1, '기사')]) });
    const { headers } = await relay.get('/news');
    await after(5 * MINUTE);
    expect((await relay.get('/news', { 'if-none-match': headers.get('etag') })).status).toBe(304);
  });

  it('lists an article once, whatever its tracking and however many feeds carry it', async () => {
    const tracked = { ...item(1, '기사'), link: 'https://news.example/1?utm_source=rss#top' };
    const { relay, health } = await setUp({ economy: rss([item(1, '기사'), tracked]), world: rss([tracked]) });
    await eventually(async () => expect(await health('world')).toMatchObject({ state: 'ok' }));
    expect(await news(relay)).toMatchObject([{ link: 'https://news.example/1' }]);
  });

  it('keeps what a feed has dropped, follows an edited title, and forgets after 24 hours', async () => {
    const replies = { north: rss([item(1, '첫 기사', '08:00'), item(2, '고치기 전')]) };
    const { relay, after } = await setUp(replies);
    const [before] = await news(relay);

    replies.north = rss([item(2, '고친 뒤', '10:01')]);
    await after(5 * MINUTE);
    expect(await news(relay)).toMatchObject([{ ...before, title: '고친 뒤' }, { title: '첫 기사' }]);

    await after(22 * HOUR);
    expect(await titles(relay)).toEqual(['고친 뒤']);
  });

  it('dates an undated or future item by its first sighting, and never brings it back as new', async () => {
    const { relay, after } = await setUp({ north: rss([item(1, '날짜 없음', null), item(2, '미래', '19:00')]) });
    const times = async () => (await news(relay)).map(({ publishedAt }) => publishedAt);
    const firstSeen = Array(2).fill('2026-09-15T10:00:00+09:00');
    expect(await times()).toEqual(firstSeen);
    await after(10 * HOUR);
    expect(await times()).toEqual(firstSeen);
    await after(15 * HOUR);
    await after(HOUR);
    expect(await relay.get('/news')).toMatchObject({ status: 200, body: [] });
  });

  it('serves the other feeds while one hangs, refuses, or sends a web page', async () => {
    const { relay, health } = await setUp({
      hung: never,
      refusing: status(403),
      page: '<!doctype html><html><body>점검 중</body></html>',
      north: rss([item(1, '기사')]),
    });
    expect(await titles(relay)).toEqual(['기사']);
    expect(await health('hung')).toMatchObject({ calls: 0 });
    await eventually(async () => {
      expect(await health('refusing')).toMatchObject({ state: 'failing', lastProblem: { message: 'HTTP 403' } });
      expect((await health('page')).lastProblem.message).toMatch(/feed/);
    });
  });

  it('asks a feed once a turn, even a failing one, however many requests come', async () => {
    const { relay, source, clock } = await setUp({ dead: status(500) });
    for (let request = 0; request < 10; request++) {
      await relay.get('/news');
      clock.advance(10_000);
    }
    expect(source.callsTo('/dead')).toHaveLength(1);
  });

  it('says 503 while no feed answers and nothing is held, and recovers', async () => {
    const replies: Record<string, unknown> = { north: status(500) };
    const { relay, after } = await setUp(replies);
    expect(await relay.get('/news')).toMatchObject({
      status: 503,
      body: { message: expect.stringMatching(/No news feed answers/) },
    });
    replies.north = rss([item(1, '기사')]);
    await after(5 * MINUTE);
    expect(await titles(relay)).toEqual(['기사']);
  });

  it('holds its headlines through an outage and a restart', async () => {
    const replies: Record<string, unknown> = { north: rss([item(1, '기사'), item(2, '날짜 없음', null)]) };
    const { relay, start, after } = await setUp(replies);
    const before = await news(relay);

    replies.north = status(503);
    await after(HOUR);
    expect(await news(relay)).toEqual(before);
    await relay.close();
    expect(await news(await start(relay.dataDir))).toEqual(before);
  });

  it('is empty when the operator lists no feed', async () => {
    const { relay } = await setUp({});
    expect(await relay.get('/news')).toMatchObject({ status: 200, body: [] });
  });
});

describe('parts of /news', () => {
  const FIRST = item(1, '삼성전자, 새 공장 착공', '07:00');
  const day = () => ({
    north: rss([FIRST, item(2, '[인사] 삼성전자', '09:40'), item(3, '네이버, 검색 개편')]),
    south: rss([item(4, '삼성전자 새 공장 착공…내년 가동', '09:30')]),
  });
  async function setUpDay(replies: Record<string, unknown> = day()) {
    const parts = await setUp(replies);
    await eventually(async () => expect(await news(parts.relay)).toHaveLength(4));
    return parts;
  }
  const changes = async (relay: TestRelay, since = '0') => (await relay.get(`/news?since=${since}`)).body;

  it('are given by stock, a preferred share’s being its company’s, and the latest is never filler', async () => {
    const { relay } = await setUpDay();
    const links = async (query: string) =>
      (await relay.get(`/news?${query}`)).body.map(({ link }) => link.at(-1)).join('');
    expect(await links('codes=005935,005930')).toBe('241');
    expect(await links('codes=035420,005935,000660&latest=1')).toBe('43');
    expect(await links('codes=999999')).toBe('');
    for (const query of ['codes=5930', 'latest=1', 'codes=005930&since=0']) {
      expect((await relay.get(`/news?${query}`)).status).toBe(400);
    }
  });

  it('include the top issues', async () => {
    const { relay } = await setUpDay();
    expect((await relay.get('/top-issues')).body).toMatchObject({
      issues: [{ outlets: 2, lead: { codes: ['005930'] } }],
      fetchedAt: '2026-09-15T10:00:00+09:00',
    });
  });

  it('carry only what is new, edited or gone, and a story keeps its id without its first headline', async () => {
    const replies = day();
    const { relay, after, start } = await setUpDay(replies);
    const held = await changes(relay);
    const first = held.headlines.at(-1);
    expect(await changes(relay, held.edition)).toMatchObject({ whole: false, headlines: [], removed: [] });

    replies.north = rss([item(3, '네이버, 검색 개편 연기'), item(5, '유가 하락', '09:50')]);
    await after(21.5 * HOUR);
    const next = await changes(relay, held.edition);
    expect(next).toMatchObject({
      headlines: [{ title: '유가 하락' }, { title: '네이버, 검색 개편 연기' }],
      removed: [first.id],
    });
    const list = await news(relay);
    expect(applyChanges(held.headlines, next)).toEqual(list);
    expect(list.find(({ outlet }) => outlet === 'south')).toMatchObject({ storyId: first.id, clusterId: first.id });

    await relay.close();
    const restarted = await start(relay.dataDir);
    expect(await changes(restarted, next.edition)).toMatchObject({ whole: false, headlines: [] });
    expect(await changes(restarted, held.edition)).toMatchObject({ whole: true, headlines: list });
  });

  it('say when any feed was last read, even once nothing is held', async () => {
    const replies: Record<string, unknown> = day();
    const { relay, after } = await setUpDay(replies);
    replies.north = status(403);
    await after(HOUR);
    replies.south = status(403);
    await after(25 * HOUR);
    expect(await changes(relay)).toMatchObject({ headlines: [], fetchedAt: '2026-09-15T11:00:00+09:00' });
  });
});
