import * as z from 'zod/mini';

import { stockSchema, type Stock } from '@/domain/contract';
import { BUNDLED_TABLE, canReplace, isRenewalDue } from '@/domain/listing';
import { HOUR, kstDate, MINUTE } from '@/domain/time';
import { now } from '@/services/app/clock';
import { foreground, online } from '@/services/app/state';
import { quotesResource } from '@/services/quotes/quotes';
import { askRelay } from '@/services/relay/ask';
import { keyOf, queryClient } from '@/services/relay/queryClient';
import { createTurns } from '@/services/state/inTurn';
import { createObservable } from '@/services/state/observable';
import { createStored } from '@/services/storage/stored';

const CHECK_EVERY = 5 * MINUTE;
/** After a reply that was not kept, since asking again soon would bring the same one. */
const PAUSE = HOUR;

const stocksSchema = z.array(stockSchema);

/** The real relay's table. The sample market's is never stored. */
const saved = createStored({
  key: 'listing',
  version: 1,
  schema: z.nullable(z.object({ stocks: stocksSchema, fetchedAt: z.number() })),
  fallback: null,
});

export interface Listing {
  stocks: Stock[];
  kind: 'FULL' | 'STARTER' | 'SAMPLE';
}

/** The best table at hand. */
export const listing = createObservable<Listing>({
  stocks: BUNDLED_TABLE.stocks,
  kind: BUNDLED_TABLE.complete ? 'FULL' : 'STARTER',
});

const inTurn = createTurns();
let pausedUntil = 0;

async function restore(): Promise<void> {
  const table = await saved.load();
  if (!table || table.stocks === listing.get().stocks) return;
  const bundleIsNewer = BUNDLED_TABLE.complete && BUNDLED_TABLE.asOf > kstDate(table.fetchedAt);
  if (!bundleIsNewer) listing.set({ stocks: table.stocks, kind: 'FULL' });
}

async function renew(maxAge?: number): Promise<void> {
  await restore();
  if (performance.now() < pausedUntil || !isRenewalDue(saved.get()?.fetchedAt, now(), maxAge)) return;
  const { data: stocks, sample, askedAt } = await askRelay('/listing', stocksSchema);
  pausedUntil = performance.now() + PAUSE;

  const held = listing.get();
  if (sample) {
    if (held.kind !== 'FULL') listing.set({ stocks: afterBundled(stocks), kind: 'SAMPLE' });
  } else if (canReplace(held.kind === 'SAMPLE' ? BUNDLED_TABLE.stocks : held.stocks, stocks)) {
    await saved.set({ stocks, fetchedAt: askedAt });
    await restore();
  }
}

/** The sample market's order follows made-up prices, so the bundled stocks keep theirs. */
function afterBundled(stocks: Stock[]): Stock[] {
  return [...new Map([...BUNDLED_TABLE.stocks, ...stocks].map((stock) => [stock.code, stock])).values()];
}

/** Takes the relay's table if none is held, or if it is `maxAge` old, by default a week. A failure is let go. */
export function renewListing(maxAge?: number): void {
  inTurn(() => renew(maxAge)).catch(() => undefined);
}

export function startListingUpdates(): void {
  const renewIfInUse = (): void => void (foreground.get() && online.get() && renewListing());
  // The table is large, so the first prices go ahead of it.
  const firstQuotes = queryClient.getQueryCache().find({ queryKey: keyOf(quotesResource) })?.promise;
  void Promise.allSettled([firstQuotes]).then(() => renewListing());
  foreground.subscribe(renewIfInUse);
  online.subscribe(renewIfInUse);
  setInterval(renewIfInUse, CHECK_EVERY);
}
