import type { Headline } from '@/domain/contract';
import { HOUR } from '@/domain/time';

import { groupBy } from './groupBy';
import { titleTokens } from './titles';

const TOP_ISSUES = 5;
/** An outlet's coverage counts half as much this long after its latest headline. */
const HALF_LIFE = 12 * HOUR;

/** A story that several outlets carry. */
export interface Issue {
  storyId: string;
  /** The headline that speaks for it. */
  lead: Headline;
  outlets: number;
}

export function storyIdOf({ storyId, clusterId }: Headline): string {
  return storyId ?? clusterId;
}

export function countOutlets(headlines: readonly Headline[]): number {
  return new Set(headlines.map(({ outlet }) => outlet)).size;
}

/** The main issues among headlines given newest first, by how many outlets carry them and how lately. */
export function topIssues(headlines: readonly Headline[]): Issue[] {
  const news = headlines.filter(({ filler }) => !filler);
  const newest = Date.parse(news[0]?.publishedAt ?? '');
  return [...groupBy(news, storyIdOf)]
    .filter(([, story]) => countOutlets(story) > 1)
    .map(([storyId, story]) => ({ storyId, story, weight: weightOf(story, newest) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, TOP_ISSUES)
    .map(({ storyId, story }) => ({ storyId, lead: mostTypical(story), outlets: countOutlets(story) }));
}

/** Every outlet prints a press release once. What it comes back to matters more, so follow-ups count for a little. */
function weightOf(story: Headline[], newest: number): number {
  let weight = 0;
  for (const own of groupBy(story, ({ outlet }) => outlet).values()) {
    weight += Math.cbrt(own.length) * 2 ** ((Date.parse(own[0]!.publishedAt) - newest) / HALF_LIFE);
  }
  return weight;
}

/** The headline whose words the others use most; of equals, the newest. */
function mostTypical(story: Headline[]): Headline {
  const words = story.map(({ title }) => titleTokens(title));
  const uses = groupBy(words.flat(), (word) => word);
  const scores = words.map((own) =>
    own.reduce((sum, word) => sum + (uses.get(word)!.length - 1) / Math.sqrt(own.length), 0),
  );
  return story[scores.indexOf(Math.max(...scores))]!;
}
