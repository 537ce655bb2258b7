import * as z from 'zod/mini';

import { MAX_CODES, quoteSchema, type Quote } from '@/domain/contract';
import { nextQuoteRefresh } from '@/domain/refresh';
import { rowsOf } from '@/integrations/relay/client';
import { now } from '@/services/app/clock';
import { foreground } from '@/services/app/state';
import { askRelay, type Reply } from '@/services/relay/ask';
import { keyOf, queryClient, type Resource } from '@/services/relay/queryClient';
import { createObservable } from '@/services/state/observable';
import { watchlist } from '@/services/watchlist/watchlist';

/** The last known quote of each stock, by code. */
export type QuoteBook = Record<string, Quote>;

/** A stock that Stand mode was opened at, though it is not in the watchlist. */
export const guestCode = createObservable<string | null>(null);

const quoteRows = rowsOf(quoteSchema);

export function askQuotes(codes: string[]): Promise<Reply<Quote[]>> {
  return askRelay(`/quote?codes=${codes.join(',')}`, quoteRows);
}

function wantedCodes(): string[] {
  const guest = guestCode.get();
  return [...new Set([...watchlist.get().map(({ code }) => code), ...(guest ? [guest] : [])])];
}

let askedCodes: string[] = [];

/** One query for the whole list, so that editing the list never blanks the other rows. */
export const quotesResource: Resource<QuoteBook> = {
  name: 'quotes',
  schema: z.record(z.string(), quoteSchema),
  async load(_, held) {
    await watchlist.load();
    const codes = (askedCodes = wantedCodes());
    // A guest beside a full list is the one case that needs a second request.
    const batches = [codes.slice(0, MAX_CODES), codes.slice(MAX_CODES)].filter((batch) => batch.length > 0);
    const replies = await Promise.all(batches.map(askQuotes));
    const { sample, askedAt } = replies[0] ?? { sample: held?.sample ?? false, askedAt: now() };
    const kept = held?.sample === sample ? Object.values(held.data) : [];
    const known = [...kept, ...replies.flatMap(({ data }) => data)].filter(({ code }) => codes.includes(code));
    return { data: Object.fromEntries(known.map((quote) => [quote.code, quote])), sample, askedAt };
  },
  refreshAt: ({ askedAt }) => (hasUnaskedCode() ? askedAt : nextQuoteRefresh(askedAt)),
};

function hasUnaskedCode(): boolean {
  return wantedCodes().some((code) => !askedCodes.includes(code));
}

const queryKey = keyOf(quotesResource);

/** A new stock gets its price at once. If a request is under way, `refreshAt` sends the next right after it. */
function askForNewCodes(): void {
  if (hasUnaskedCode()) void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

watchlist.subscribe(askForNewCodes);
guestCode.subscribe(askForNewCodes);
foreground.subscribe(() => {
  if (!foreground.get()) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
});
