import * as z from 'zod/mini';

import type { Headline } from '@/domain/contract';
import {
  clusterByWording,
  isFiller,
  joinIntoStories,
  mentionedCodes,
  nameGroups,
  newestFirst,
  NEWS_WINDOW,
  titleTokens,
  type NameIndex,
  type Steps,
} from '@/domain/news';
import { kstIso } from '@/domain/time';

import { shortHash, type Article } from './archive';

export type OutletArticle = Article & { outlet: string };

/** The groups that a headline was last put in. Stored, so that ids outlive a restart and agree between relays. */
export const membershipSchema = z.object({
  id: z.string(),
  publishedAt: z.string(),
  clusterId: z.string(),
  storyId: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** The last 24 hours of articles, newest first and each link once: grouped, and marked with the stocks that they name. */
export function* toHeadlines(
  articles: OutletArticle[],
  names: NameIndex,
  before: Membership[],
  now: number,
): Steps<(Headline & Membership)[]> {
  const links = new Set<string>();
  const read = [];
  for (const { outlet, title, link, at } of articles
    .filter(({ at }) => now - at < NEWS_WINDOW)
    .sort((a, b) => a.at - b.at)) {
    if (links.has(link)) continue;
    links.add(link);
    const [id, codes] = [shortHash(link, 16), mentionedCodes(names, title)];
    read.push({ id, outlet, title, link, at, codes, filler: isFiller(title), tokens: titleTokens(title) });
    yield;
  }

  const idsOf = (groups: { id: string }[][], field: 'clusterId' | 'storyId'): Map<string, string> =>
    nameGroups(
      groups.map((group) => group.map(({ id }) => id)),
      new Map(before.map((member) => [member.id, member[field]])),
    );

  const clusters = yield* clusterByWording(read);
  yield;
  const clusterIds = idsOf(clusters, 'clusterId');
  yield;
  const stories = yield* joinIntoStories(clusters);
  yield;
  const storyIds = idsOf(stories, 'storyId');
  const headlines = [];
  for (const { id, outlet, title, link, at, codes, filler } of read) {
    yield;
    const [clusterId, storyId] = [clusterIds.get(id)!, storyIds.get(id)!];
    headlines.push({ id, outlet, title, link, publishedAt: kstIso(at), clusterId, codes, storyId, filler });
  }
  return headlines.sort(newestFirst);
}
