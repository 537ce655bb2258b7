import * as z from 'zod/mini';

import { dateSchema, figure, instantSchema, orNull } from './fields';

export const INDEX_SYMBOLS = ['KOSPI', 'KOSDAQ', 'SP500', 'NASDAQ', 'DOW', 'USDKRW'] as const;
export type IndexSymbol = (typeof INDEX_SYMBOLS)[number];

export function isIndexSymbol(symbol: string): symbol is IndexSymbol {
  return (INDEX_SYMBOLS as readonly string[]).includes(symbol);
}

export const indexQuoteSchema = z.object({
  symbol: z.enum(INDEX_SYMBOLS),
  value: figure,
  change: figure,
  changePct: figure,
  /** The session that the value belongs to, in the instrument's own dates. */
  date: orNull(dateSchema),
  /** When the value was struck. */
  asOf: orNull(instantSchema),
  /** The relay's last good read of it. */
  fetchedAt: orNull(instantSchema),
});
export type IndexQuote = z.infer<typeof indexQuoteSchema>;
