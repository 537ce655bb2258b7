import type { Headline } from '@/domain/contract';

import { groupBy } from './groupBy';
import { countOutlets, storyIdOf, topIssues, type Issue } from './issues';
import { isAbout } from './stocks';

/** One row of the news list: an issue, or with one outlet a lone headline. */
export type NewsRow = Issue & { articles: number };

export type NewsSections = Record<'top' | 'latest' | 'filler', NewsRow[]>;

/**
 * Gives a function that folds some of these headlines into rows, each led by its newest and counting its whole story.
 * One outlet's similar headlines stay separate rows, since no Compare would lead to the hidden ones.
 */
function createFold(news: Headline[]): (chosen: Headline[]) => NewsRow[] {
  const stories = groupBy(news, storyIdOf);
  return (chosen) => {
    const rows = new Map<string, NewsRow>();
    for (const lead of chosen) {
      const storyId = storyIdOf(lead);
      if (rows.has(storyId)) continue;
      const story = lead.filler ? [lead] : stories.get(storyId)!;
      const outlets = countOutlets(story);
      const key = outlets > 1 ? storyId : [storyId, lead.outlet, lead.title].join('\n');
      if (!rows.has(key)) rows.set(key, { storyId, lead, outlets, articles: story.length });
    }
    return [...rows.values()];
  };
}

const withoutFiller = (headlines: readonly Headline[]): Headline[] => headlines.filter(({ filler }) => !filler);

function aboutAny(headlines: readonly Headline[], codes?: readonly string[]): readonly Headline[] {
  return codes ? headlines.filter((headline) => codes.some((code) => isAbout(headline, code))) : headlines;
}

/** The news list, from headlines given newest first. With `codes`, only what is about one of those stocks. */
export function toSections(headlines: readonly Headline[], codes?: readonly string[]): NewsSections {
  const fold = createFold(withoutFiller(headlines));
  const chosen = aboutAny(headlines, codes);
  const top = fold(topIssues(chosen).map(({ lead }) => lead));
  return {
    top,
    latest: fold(withoutFiller(chosen)).filter((row) => !top.some(({ storyId }) => storyId === row.storyId)),
    filler: fold(chosen.filter(({ filler }) => filler)),
  };
}

/** How many rows of news each stock has, without filler. */
export function countRows(headlines: readonly Headline[], codes: readonly string[]): number[] {
  const news = withoutFiller(headlines);
  const fold = createFold(news);
  const naming = news.filter((headline) => headline.codes.length > 0);
  return codes.map((code) => fold(naming.filter((headline) => isAbout(headline, code))).length);
}

/** How many headlines have come that are not among those shown, without filler. */
export function countArrivals(
  shown: readonly Headline[],
  latest: readonly Headline[],
  codes?: readonly string[],
): number {
  const known = new Set(shown.map(({ id }) => id));
  return withoutFiller(aboutAny(latest, codes)).filter(({ id }) => !known.has(id)).length;
}
