import { quoteAge } from '@/domain/age';
import type { Quote } from '@/domain/contract';

import type { WatchItem, Watchlist } from './items';

export const SORTS = ['MINE', 'GAIN', 'LOSS', 'NAME'] as const;
export type Sort = (typeof SORTS)[number];

type Quotes = Record<string, Quote | undefined>;

export function hasCurrentQuote(quote: Quote | undefined, now: number): boolean {
  return !!quote?.price && quoteAge(quote, now).state === 'CURRENT';
}

/** By change, late figures come after all the current ones, and missing ones last. Equals keep the saved order. */
export function sortedItems(list: Watchlist, sort: Sort, quotes: Quotes, now: number): Watchlist {
  if (sort === 'MINE') return list;
  if (sort === 'NAME') {
    // Unicode keeps Hangul syllables in dictionary order.
    const nameOf = ({ code, name }: WatchItem): string => (quotes[code]?.name ?? name).toLowerCase();
    return [...list].sort((a, b) => Number(nameOf(a) > nameOf(b)) - Number(nameOf(a) < nameOf(b)));
  }
  const ranks = list.map((item) => {
    const quote = quotes[item.code];
    const tier = quote?.changePct == null ? 2 : hasCurrentQuote(quote, now) ? 0 : 1;
    return { item, tier, change: (quote?.changePct ?? 0) * (sort === 'GAIN' ? -1 : 1) };
  });
  return ranks.sort((a, b) => a.tier - b.tier || a.change - b.change).map(({ item }) => item);
}

export interface Movers {
  up: number;
  down: number;
  flat: number;
  /** Stocks with no current figure. */
  uncounted: number;
}

export function countMovers(list: Watchlist, quotes: Quotes, now: number): Movers {
  const movers = { up: 0, down: 0, flat: 0, uncounted: 0 };
  for (const { code } of list) {
    const quote = quotes[code];
    const change = quote && hasCurrentQuote(quote, now) ? (quote.change ?? quote.changePct) : null;
    movers[change === null ? 'uncounted' : change > 0 ? 'up' : change < 0 ? 'down' : 'flat']++;
  }
  return movers;
}
