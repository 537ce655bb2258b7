import { liveUntil, readTime } from '@/domain/age';
import { quotesResource, type QuoteBook } from '@/services/quotes/quotes';

import { useNow } from './useNow';
import { useResource, type ResourceState } from './useResource';

export interface QuotesState extends ResourceState<QuoteBook> {
  quotes: QuoteBook;
  /** The newest read among them. */
  updatedAt: number | undefined;
  now: number;
}

/** The watchlist's quotes. Renders again when one turns "Delayed", whether or not a reply ever comes. */
export function useQuotes(): QuotesState {
  const state = useResource(quotesResource);
  const quotes = state.reply?.data ?? {};
  const reads = [...new Set(Object.values(quotes).flatMap((quote) => readTime(quote) ?? []))];
  const now = useNow(reads.map((readAt) => liveUntil(readAt) + 1));
  return { ...state, quotes, updatedAt: reads.length > 0 ? Math.max(...reads) : undefined, now };
}
