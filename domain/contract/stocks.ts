import * as z from 'zod/mini';

import { codeSchema, dateSchema, figure, instantSchema, orNull } from './fields';

/** The most stocks in a watchlist, and so in one `/quote` request. */
export const MAX_CODES = 30;

const marketSchema = z.enum(['KOSPI', 'KOSDAQ']);
export type Market = z.infer<typeof marketSchema>;

export const stockSchema = z.object({ code: codeSchema, name: z.string(), market: marketSchema });
export type Stock = z.infer<typeof stockSchema>;

const sessionSchema = z.enum(['REGULAR', 'PRE', 'AFTER', 'CLOSED']);
export type Session = z.infer<typeof sessionSchema>;

export const venueSchema = z.enum(['KRX', 'NXT']);
export type Venue = z.infer<typeof venueSchema>;

export const quoteSchema = z.object({
  code: codeSchema,
  name: orNull(z.string()),
  market: orNull(marketSchema),
  /** An ETN counts as an ETF: neither has ratios. */
  kind: orNull(z.enum(['SHARE', 'ETF'])),
  /** Whether NXT trades it, whichever venue the figures are from. */
  onNxt: orNull(z.boolean()),
  price: figure,
  change: figure,
  changePct: figure,
  open: figure,
  high: figure,
  low: figure,
  prevClose: figure,
  volume: orNull(z.int()),
  high52: figure,
  low52: figure,
  per: figure,
  estPer: figure,
  pbr: figure,
  foreignExhaustPct: figure,
  /** That day's official close, once the regular session has ended. */
  regularClose: figure,
  session: sessionSchema,
  venue: orNull(venueSchema),
  /** PAUSED is a short stop within a session, such as a circuit breaker. A CLOSED quote never has it. */
  status: orNull(z.enum(['NORMAL', 'PAUSED', 'HALTED', 'LIMIT_UP', 'LIMIT_DOWN'])),
  asOf: orNull(instantSchema),
  /** The relay's last good read of this quote. */
  fetchedAt: orNull(instantSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const pivotSchema = z.object({
  /** A stock's code, or `KOSPI`. */
  code: z.string(),
  p: figure,
  r1: figure,
  r2: figure,
  /** A support at or below zero is no price, and is null by itself. */
  s1: figure,
  s2: figure,
  basisDate: dateSchema,
  /** Why the levels are null. */
  reason: orNull(z.enum(['NO_TRADES', 'PRICE_ADJUSTED'])),
});
export type Pivot = z.infer<typeof pivotSchema>;
