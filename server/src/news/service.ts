import { LRUCache } from 'lru-cache';

import { NO_EDITION, type Headline, type NewsChanges, type TopIssues } from '@/domain/contract';
import { FEED_INTERVAL } from '@/domain/news';
import { kstIso } from '@/domain/time';

import { WAIT_WITH_NOTHING } from '../cache/lastGood';
import { within } from '../cache/within';
import { HttpError } from '../errors';
import { createArchive } from './archive';
import { createCompiler } from './compiler';
import { changesSince, knows, stockHeadlines, type Edition } from './edition';
import type { Feed } from '../providers/feeds';
import type { Runtime } from '../runtime';
import type { Listing } from '../stocks/listing';

/** How long the very first reply waits for the other feeds, once one has answered. */
const WAIT_FOR_THE_REST = 300;

/** A reply waits for the outlets only when there is nothing to give. The lists are the same objects while nothing changes. */
export interface NewsService {
  /** Starts the reads that are due. */
  readFeeds(): unknown;
  update(): Promise<unknown>;
  headlines(): Promise<Headline[]>;
  /** A JSON array. */
  ofStocks(codes: string[], latestOnly: boolean): Promise<string>;
  changes(since: string): Promise<NewsChanges>;
  topIssues(): Promise<TopIssues>;
}

export function createNewsService(runtime: Runtime, listing: Listing, feeds: Feed[]): NewsService {
  const archives = feeds.map((feed) => createArchive(runtime, feed));
  const compile = createCompiler(runtime, listing, archives);
  const replies = new LRUCache<string, NewsChanges>({ max: 16 });
  let repliesAreOf = '';
  let starting: Promise<void> | undefined;

  const readFeeds = (): Promise<void>[] => archives.map(({ articles }) => articles.refresh());
  const lastRead = (): number => Math.max(0, ...archives.map(({ articles }) => articles.peek()?.fetchedAt ?? 0));
  const fetchedAt = (): string | null => (lastRead() ? kstIso(lastRead()) : null);
  const isAnswering = (): boolean => runtime.clock.now() - lastRead() < 2 * FEED_INTERVAL;

  /** Ends when every feed has answered or failed, or soon after the first answer. */
  async function awaitFirstAnswers(): Promise<void> {
    const reads = readFeeds();
    const all = Promise.all(reads);
    const first = new Promise((resolve) => reads.forEach((done) => done.then(() => isAnswering() && resolve(true))));
    await within(WAIT_WITH_NOTHING, Promise.race([first, all]));
    if (isAnswering()) await within(WAIT_FOR_THE_REST, all);
  }

  async function update(): Promise<Edition> {
    if (!isAnswering() && (await compile()).headlines.length === 0) {
      starting ??= awaitFirstAnswers().finally(() => (starting = undefined));
    }
    await starting;
    return compile();
  }

  /** An empty list would pass for a quiet day, unless the reply can say since when nothing has been read. */
  async function edition({ dated = false } = {}): Promise<Edition> {
    const current = await update();
    if (current.headlines.length > 0 || isAnswering() || feeds.length === 0 || (dated && lastRead())) return current;
    throw new HttpError(503, 'No news feed answers, and no headline of the last 24 hours is held. See /health.');
  }

  return {
    readFeeds,
    update,
    headlines: async () => (await edition()).headlines,
    ofStocks: async (codes, latestOnly) => stockHeadlines(await edition(), codes, latestOnly),
    topIssues: async () => ({ issues: (await edition({ dated: true })).issues, fetchedAt: fetchedAt() }),
    async changes(asked) {
      const current = await edition({ dated: true });
      const state = `${current.id} ${lastRead()}`;
      if (state !== repliesAreOf) replies.clear();
      repliesAreOf = state;
      // Every unknown edition gets the one whole list, which is encoded once.
      const since = knows(current, asked) ? asked : NO_EDITION;
      if (!replies.has(since)) replies.set(since, { ...changesSince(current, since), fetchedAt: fetchedAt() });
      return replies.get(since)!;
    },
  };
}
