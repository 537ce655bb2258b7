import { quoteSchema, rowsOf, type Quote } from '@/domain/contract';
import { nextQuoteRefresh } from '@/domain/refresh';
import { foreground } from '@/services/app/state';
import { askRelay, type Reply } from '@/services/relay/ask';
import { keyOf, queryClient } from '@/services/relay/queryClient';
import { TURN } from '@/services/relay/turn';

import { createStockResource, type ByCode } from './stockResource';

export { guestCode } from './wantedCodes';

/** The last known quote of each stock. */
export type QuoteBook = ByCode<Quote>;

const quoteRows = rowsOf(quoteSchema);

export function askQuotes(codes: string[]): Promise<Reply<Quote[]>> {
  return askRelay(`/quote?codes=${codes.join(',')}`, quoteRows);
}

export const quotesResource = createStockResource({
  name: 'quotes',
  row: quoteSchema,
  ask: askQuotes,
  refreshAt: ({ askedAt }) => nextQuoteRefresh(askedAt, TURN),
});

foreground.subscribe(() => {
  if (!foreground.get()) void queryClient.invalidateQueries({ queryKey: keyOf(quotesResource), refetchType: 'none' });
});
