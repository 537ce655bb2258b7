import { createHash } from 'node:crypto';

import * as z from 'zod/mini';

import { FEED_INTERVAL, NEWS_WINDOW } from '@/domain/news';

import type { LastGood } from '../cache/lastGood';
import { type Feed, type FeedItem, readFeed } from '../providers/feeds';
import type { Runtime } from '../runtime';

/** Several times the busiest feed's day. */
const MAX_ARTICLES = 3000;

const articleSchema = z.object({ title: z.string(), link: z.string(), at: z.number() });
export type Article = z.infer<typeof articleSchema>;

/** What one feed has carried in the last 24 hours, newest first. */
export type Archive = { outlet: string; articles: LastGood<Article[]> };

export function shortHash(text: string, length: number): string {
  return createHash('sha256').update(text).digest('hex').slice(0, length);
}

/** A feed's name in `/health`: its host, and a hash that tells the host's feeds apart. */
export function feedSourceName(url: string): string {
  return `feed-${new URL(url).hostname.replace(/\W+/g, '-')}-${shortHash(url, 6)}`;
}

const turnAt = (now: number): number => Math.floor(now / FEED_INTERVAL);

/** A feed is asked once a turn, whether it answers or not, however many relays share the store. */
export function createArchive({ cache, clock, download, store }: Runtime, { outlet, url }: Feed): Archive {
  const name = feedSourceName(url);
  let lastTurn: number | undefined;

  const articles = cache<Article[]>({
    name,
    schema: z.array(articleSchema),
    max: 1,
    fresh: ({ fetchedAt }, now) => turnAt(fetchedAt) === turnAt(now),
    async admit() {
      const turn = turnAt(clock.now());
      const taken = turn === lastTurn || !(await store.peers.claim(`${name}:turn-${turn}`, FEED_INTERVAL));
      lastTurn = turn;
      if (taken) throw new Error('already asked in this turn');
    },
    async load(_key, { previous, warn }) {
      const items = await readFeed(download, url);
      const kept = accumulate(previous?.value ?? [], items, clock.now());
      if (items.length === 0) warn('the feed holds no item with a title and an http(s) link');
      if (kept.length > MAX_ARTICLES) warn(`only the newest ${MAX_ARTICLES} of ${kept.length} items are kept`);
      return kept.slice(0, MAX_ARTICLES);
    },
  });
  return { outlet, articles };
}

/**
 * A busy feed holds only a few hours, so its items are gathered by link. A title follows the outlet's edits. A time
 * is never later than the first sighting, which also dates an undated item; so an old item is remembered for as long
 * as the feed carries it, or it would come back as new.
 */
function accumulate(known: Article[], items: FeedItem[], now: number): Article[] {
  const firstSeen = new Map(known.map(({ link, at }) => [link, at]));
  const byLink = new Map(known.filter(({ at }) => now - at < NEWS_WINDOW).map((article) => [article.link, article]));
  for (const { title, link, publishedAt } of items) {
    byLink.set(link, { title, link, at: Math.min(publishedAt ?? now, firstSeen.get(link) ?? now) });
  }
  return [...byLink.values()].sort((a, b) => b.at - a.at);
}
