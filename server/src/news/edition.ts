import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Headline } from '@/domain/contract';
import { clusterByWording, mentionedCodes, type NameIndex, NEWS_WINDOW, titleTokens, type Worded } from '@/domain/news';
import { kstIso } from '@/domain/time';

import { type Article, shortHash } from './archive';

/** Quotes are served from the same thread, so titles are read a few milliseconds' worth at a time. */
const TITLES_AT_A_TIME = 100;

export type Credited = Article & { outlet: string };

export type Edition = {
  /** Newest first. */
  headlines: Headline[];
  /** When its oldest headline leaves the window. */
  expiresAt: number;
};

/** The last 24 hours of articles, each link once, clustered and marked with the stocks that they name. */
export async function compileEdition(articles: Credited[], names: NameIndex, now: number): Promise<Edition> {
  const oldestFirst = articles
    .filter(({ at }) => now - at < NEWS_WINDOW)
    .reverse()
    .sort((a, b) => a.at - b.at);
  const byLink = new Map<string, Worded & { headline: Headline }>();

  for (const [place, { outlet, title, link, at }] of oldestFirst.entries()) {
    if (place % TITLES_AT_A_TIME === 0) await letOthersRun();
    if (byLink.has(link)) continue;
    const id = shortHash(link, 16);
    const codes = mentionedCodes(names, title);
    const headline = {
      id,
      outlet,
      title,
      link,
      publishedAt: kstIso(at),
      clusterId: id,
      codes,
      storyId: null,
      filler: false,
    };
    byLink.set(link, { headline, tokens: titleTokens(title), at });
  }

  await letOthersRun();
  const read = [...byLink.values()];
  // Named after its first headline, a cluster keeps its id as it grows, and has the same one on every relay.
  for (const [first, ...later] of clusterByWording(read)) {
    for (const { headline } of later) headline.clusterId = first!.headline.id;
  }
  await letOthersRun();
  return {
    headlines: read.map(({ headline }) => headline).reverse(),
    expiresAt: (read[0]?.at ?? Infinity) + NEWS_WINDOW,
  };
}
