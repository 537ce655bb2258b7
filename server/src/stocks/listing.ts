import * as z from 'zod/mini';

import { stockSchema, type Stock } from '@/domain/contract';
import { DAY, kstDate, kstInstant, MINUTE } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import { fetchListing, type ReadPages } from '../providers/portal/listing';
import type { Runtime } from '../runtime';

/** More than there are listed stocks. */
export const MOST_STOCKS = 6000;

/** For this long after a failed try, the next ones ask only for the pages that it lacked. */
const KEEP_PAGES_FOR = 15 * MINUTE;
/** Trading is over by then, so the order holds still while the pages are read. */
const RENEWAL_TIME = '20:30';
/** A table that shrinks by more than this overnight is a fault of the source. */
const LEAST_SHARE_OF_PREVIOUS = 0.9;
/** After this long the smaller table is the truth. */
const DOUBT_FOR = 7 * DAY;

export interface Listing extends LastGood<Stock[]> {
  /** From the table in memory. A stock listed today is not in it yet. */
  find(code: string): Stock | undefined;
}

function latestRenewal(now: number): number {
  const tonight = kstInstant(kstDate(now), RENEWAL_TIME);
  return now >= tonight ? tonight : tonight - DAY;
}

export function createListing({ cache, clock, portal }: Runtime): Listing {
  let partial: { pages: ReadPages; until: number } | undefined;

  const table = cache<Stock[]>({
    name: 'listing',
    schema: z.array(stockSchema).check(z.minLength(1)),
    max: 1,
    fresh: ({ fetchedAt }, now) => fetchedAt >= latestRenewal(now),
    async load(_key, { previous, warn }) {
      if (!partial || clock.monotonic() >= partial.until) {
        partial = { pages: new Map(), until: clock.monotonic() + KEEP_PAGES_FOR };
      }
      const stocks = await fetchListing(portal, warn, partial.pages);
      const known = previous && clock.now() - previous.fetchedAt < DOUBT_FOR ? previous.value.length : 0;
      if (stocks.length < known * LEAST_SHARE_OF_PREVIOUS) {
        throw new SourceError(`the listing shrank from ${known} to ${stocks.length} stocks`);
      }
      partial = undefined;
      return stocks;
    },
  });

  let indexed: Stock[] | undefined;
  let byCode = new Map<string, Stock>();

  function find(code: string): Stock | undefined {
    const stocks = table.peek()?.value;
    if (stocks !== indexed) [indexed, byCode] = [stocks, new Map(stocks?.map((stock) => [stock.code, stock]))];
    return byCode.get(code);
  }

  return { ...table, find };
}
