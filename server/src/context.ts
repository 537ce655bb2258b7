import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { LastGood } from './cache/lastGood';
import { createIndexBars } from './indices/indexBars';
import type { DailyBar } from './providers/portal/dailyBars';
import type { StockSources } from './quotes/perStock';
import { createQuoteService, type QuoteService } from './quotes/service';
import { createQuoteSource, type QuoteSource } from './quotes/source';
import { quotedDay } from './quotes/storedQuote';
import { createWatches } from './quotes/watches';
import type { Runtime } from './runtime';
import { createCallBudget } from './stocks/callBudget';
import { createFundamentals } from './stocks/fundamentals';
import { createListing, type Listing } from './stocks/listing';
import { createRegularSessions } from './stocks/regularSessions';

/** What every feature of the relay is given. */
export interface RelayContext extends Runtime, StockSources {
  listing: Listing;
  /** Thirteen months, oldest first, with today's unfinished bar. */
  kospiBars: LastGood<DailyBar[]>;
  quotes: QuoteService;
  quoteSource: QuoteSource;
}

export type RelayPlugin = FastifyPluginAsyncZod<{ context: RelayContext }>;

export function createContext(runtime: Runtime): RelayContext {
  const listing = createListing(runtime);
  const kospiBars = createIndexBars(runtime, 'KOSPI');
  const quoteSource = createQuoteSource(runtime, listing, kospiBars);
  const sources = {
    ...runtime,
    watches: createWatches(runtime, quoteSource),
    budget: createCallBudget(runtime),
    fundamentals: createFundamentals(runtime),
    sessions: createRegularSessions(runtime, (code, date) => quotedDay(quoteSource.table.get(code)?.value, date)),
  };
  return { ...sources, listing, quoteSource, kospiBars, quotes: createQuoteService(sources) };
}
