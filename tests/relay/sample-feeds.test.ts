import Fastify from 'fastify';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Headline } from '@/domain/contract';
import { toSections } from '@/domain/news';
import { sampleFeeds, serveSampleFeeds } from '@/server/sample/feeds';
import { ISSUES } from '@/server/sample/news/issues';

import { startRelay, testClock } from './support';

async function sampleNews(headlines: number): Promise<Headline[]> {
  const clock = testClock('2026-09-15 10:15');
  const outlets = Fastify({ forceCloseConnections: true });
  serveSampleFeeds(outlets, { now: clock.now, headlines });
  onTestFinished(() => outlets.close());
  const origin = await outlets.listen({ host: '127.0.0.1', port: 0 });
  const relay = await startRelay({ clock, portalUrl: origin, feeds: sampleFeeds(origin), sample: true });
  return vi.waitFor(async () => {
    const { body } = await relay.get('/news');
    expect(body).toHaveLength(headlines);
    return body;
  }, 20_000);
}

describe('the sample outlets', () => {
  it.each([100, 2000])('publish %i headlines a day, most of them on issues of their own', async (count) => {
    expect(Object.values(toSections(await sampleNews(count))).flat().length).toBeGreaterThan(count * 0.6);
  });

  it('word each written issue so that it becomes one story of its own, many of several clusters', async () => {
    const news = await sampleNews(120);
    let reworded = 0;
    for (const titles of ISSUES) {
      const members = news.filter(({ title }) => titles.includes(title));
      expect(members).toHaveLength(titles.length);
      expect(news.filter(({ storyId }) => storyId === members[0].storyId)).toEqual(members);
      if (members.some(({ clusterId }) => clusterId !== members[0].clusterId)) reworded++;
    }
    expect(reworded).toBeGreaterThanOrEqual(5);
  });

  it('link to a page that says it is a sample', async () => {
    const [{ link, outlet }] = await sampleNews(100);
    const page = await (await fetch(link)).text();
    expect(page).toContain(outlet);
    expect(page).toContain('This is a sample');
  });
});
