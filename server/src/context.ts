import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { LastGood } from './cache/lastGood';
import type { Plumbing } from './plumbing';
import type { DailyBar } from './providers/portal/dailyBars';
import { createQuoteFeed } from './quotes/feed';
import { createQuoteService, type QuoteService } from './quotes/service';
import { createCallBudget } from './stocks/callBudget';
import { createKospiBars } from './stocks/kospiBars';
import { createListing, type Listing } from './stocks/listing';
import { createStockPivots, type StockPivots } from './stocks/pivots';
import { createRegularSessions } from './stocks/regularSessions';

/** What every feature of the relay is given. */
export interface RelayContext extends Plumbing {
  listing: Listing;
  /** Thirteen months, oldest first, with today's unfinished bar. */
  kospiBars: LastGood<DailyBar[]>;
  quotes: QuoteService;
  stockPivots: StockPivots;
}

export type RelayPlugin = FastifyPluginAsyncZod<{ context: RelayContext }>;

export function createContext(plumbing: Plumbing): RelayContext {
  const listing = createListing(plumbing);
  const kospiBars = createKospiBars(plumbing);
  const feed = createQuoteFeed(plumbing, listing);
  const perStock = { budget: createCallBudget(plumbing), sessions: createRegularSessions(plumbing) };
  return {
    ...plumbing,
    listing,
    kospiBars,
    quotes: createQuoteService(plumbing, feed, perStock),
    stockPivots: createStockPivots({ clock: plumbing.clock, feed, listing, kospiBars, ...perStock }),
  };
}
