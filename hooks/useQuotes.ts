import { quoteAge } from '@/domain/age';
import { now as clockNow } from '@/services/app/clock';
import { quotesResource, type QuoteBook } from '@/services/quotes/quotes';
import { wantedCodes } from '@/services/quotes/wantedCodes';

import { useNow } from './useNow';
import { useResource, type ResourceState } from './useResource';
import { useValue } from './useValue';

export interface QuotesState extends ResourceState<QuoteBook> {
  quotes: QuoteBook;
  /** The newest read among them. */
  updatedAt: number | null;
  now: number;
}

/** The watchlist's quotes. Renders again when one turns "Delayed", whether or not a reply ever comes. */
export function useQuotes(): QuotesState {
  const state = useResource(quotesResource);
  const quotes = state.reply?.data ?? {};
  // A list that was emptied keeps its last reply, whose stocks are no longer shown.
  const ages = useValue(wantedCodes).flatMap((code) => (quotes[code] ? quoteAge(quotes[code], clockNow()) : []));
  const now = useNow(ages.map(({ until }) => until));
  return { ...state, quotes, updatedAt: Math.max(0, ...ages.map(({ readAt }) => readAt ?? 0)) || null, now };
}
