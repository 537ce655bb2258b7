import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { LastGood } from './cache/lastGood';
import type { DailyBar } from './providers/portal/dailyBars';
import { createQuoteFeed } from './quotes/feed';
import { createQuoteService, type QuoteService } from './quotes/service';
import type { Runtime } from './runtime';
import { createCallBudget } from './stocks/callBudget';
import { createKospiBars } from './stocks/kospiBars';
import { createListing, type Listing } from './stocks/listing';
import { createStockPivots, type StockPivots } from './stocks/pivots';
import { createRegularSessions } from './stocks/regularSessions';

/** What every feature of the relay is given. */
export interface RelayContext extends Runtime {
  listing: Listing;
  /** Thirteen months, oldest first, with today's unfinished bar. */
  kospiBars: LastGood<DailyBar[]>;
  quotes: QuoteService;
  stockPivots: StockPivots;
}

export type RelayPlugin = FastifyPluginAsyncZod<{ context: RelayContext }>;

export function createContext(runtime: Runtime): RelayContext {
  const listing = createListing(runtime);
  const kospiBars = createKospiBars(runtime);
  const feed = createQuoteFeed(runtime, listing);
  const perStock = { budget: createCallBudget(runtime), sessions: createRegularSessions(runtime) };
  return {
    ...runtime,
    listing,
    kospiBars,
    quotes: createQuoteService(runtime, feed, perStock),
    stockPivots: createStockPivots({ clock: runtime.clock, feed, listing, kospiBars, ...perStock }),
  };
}
