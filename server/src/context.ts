import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { LastGood } from './cache/lastGood';
import type { Plumbing } from './plumbing';
import type { DailyBar } from './providers/portal/dailyBars';
import { createKospiBars } from './stocks/kospiBars';
import { createListing, type Listing } from './stocks/listing';

/** What every feature of the relay is given. */
export interface RelayContext extends Plumbing {
  listing: Listing;
  /** Thirteen months, oldest first, with today's unfinished bar. */
  kospiBars: LastGood<DailyBar[]>;
}

export type RelayPlugin = FastifyPluginAsyncZod<{ context: RelayContext }>;

export function createContext(plumbing: Plumbing): RelayContext {
  return { ...plumbing, listing: createListing(plumbing), kospiBars: createKospiBars(plumbing) };
}
