import { useEffect, useMemo } from 'react';

import { DAY } from '@/domain/time';
import { codesOf, hasCurrentQuote, type Watchlist } from '@/domain/watchlist';
import { codeLookupResource } from '@/services/search/codeLookup';
import { listing, renewListing } from '@/services/search/listing';
import { takeNames } from '@/services/watchlist/edits';

import type { QuotesState } from './useQuotes';
import { useResources } from './useResource';
import { useValue } from './useValue';

/** Saves a renamed stock's new name, which the news filter and a start without quotes go by. */
export function useRenames({ reply }: QuotesState): void {
  useEffect(() => {
    if (reply && !reply.sample) takeNames(reply.data);
  }, [reply]);
}

/**
 * The saved codes that two sources say are gone: the full listing lacks them, and the relay, asked for each alone,
 * answers that there is no such stock. In an outage that request fails, so nothing is called delisted.
 */
export function useDelisted(list: Watchlist, { reply, quotes, now }: QuotesState): string[] {
  const { kind, stocks } = useValue(listing);
  const listed = useMemo(() => new Set(codesOf(stocks)), [stocks]);
  const unquoted = reply?.sample === false ? codesOf(list).filter((code) => !hasCurrentQuote(quotes[code], now)) : [];

  // One stock's quotes stopping while the others go on is a reason not to wait out the listing's week.
  const someStopped = unquoted.length > 0 && unquoted.length < list.length;
  useEffect(() => {
    if (someStopped) renewListing(DAY);
  }, [someStopped]);

  const suspects = kind === 'FULL' ? unquoted.filter((code) => !listed.has(code)) : [];
  const answers = useResources(codeLookupResource, suspects).map((lookup) => lookup.reply);
  return suspects.filter((_, place) => answers[place]?.sample === false && answers[place].data.length === 0);
}
