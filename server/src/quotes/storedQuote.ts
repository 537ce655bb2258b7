import * as z from 'zod/mini';

import { dateSchema, figure, orNull, quoteSchema, type Quote } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { carriedPrice, KRX_STATES, type VenueFigures } from '@/domain/quotes';
import { kstIso, SECOND, type IsoDate } from '@/domain/time';

import type { QuoteRow } from '../providers/portal/quotes';
import type { StoredFundamentals } from '../stocks/fundamentals';
import type { QuotedDay } from '../stocks/regularSessions';

const { code, name, market, venue, onNxt, volume, status, session } = quoteSchema.shape;
const range = { price: z.number().check(z.gt(0)), high: figure, low: figure };

/** One stock as it stood at one moment, with the venue chosen. */
export const storedQuoteSchema = z.object({
  ...{ code, name, market, venue, onNxt, volume, status, session },
  ...range,
  open: figure,
  change: figure,
  changePct: figure,
  basePrice: figure,
  tradedAt: figure,
  /** When these figures were current. */
  readAt: z.number(),
  /** The next session boundary. From then on the quote is served as CLOSED. */
  liveUntil: z.number(),
  /** The trading day that the figures belong to. */
  day: dateSchema,
  /** KRX's own figures, which its minute bars must agree with. */
  krx: orNull(z.object({ ...range, state: orNull(z.enum(KRX_STATES)) })),
});
export type StoredQuote = z.infer<typeof storedQuoteSchema>;

function previousClose({ price, change }: VenueFigures): number | null {
  return change === null ? null : price - change;
}

export function toStoredQuote(row: QuoteRow, readAt: number): StoredQuote {
  const phase = phaseAt(readAt);
  const { venue, figures, session, day } = carriedPrice(row, phase);
  const { krx } = row;
  return {
    code: row.code,
    name: row.name,
    market: row.market,
    venue,
    onNxt: row.nxt ? true : row.lostNxt ? null : false,
    price: figures.price,
    change: figures.change,
    changePct: figures.changePct,
    open: figures.open,
    high: figures.high,
    low: figures.low,
    volume: figures.volume,
    status: figures.status,
    tradedAt: figures.tradedAt,
    readAt,
    session,
    liveUntil: phase.end,
    day,
    basePrice: previousClose(figures) ?? (krx.state === 'PREOPEN' ? krx.price : previousClose(krx)),
    krx: { price: krx.price, high: krx.high, low: krx.low, state: krx.state },
  };
}

/** Read after the regular session of the calendar's latest trading day, and after the stock's own. */
function isPastClose({ readAt, krx, venue }: StoredQuote): boolean {
  const { session, latest } = phaseAt(readAt);
  if (session === 'REGULAR' || latest.session === 'PRE') return false;
  return krx?.state !== 'REGULAR' && (krx?.state !== 'PREOPEN' || venue === 'NXT');
}

/** The day whose official close belongs beside the quote. Null unless it is from this evening or night. */
export function closedDay(quote: StoredQuote, now: number): IsoDate | null {
  return isPastClose(quote) && phaseAt(quote.readAt).latest.date === phaseAt(now).latest.date ? quote.day : null;
}

/** What the quote shows of KRX's trading on `date`, if that day's regular session is over. */
export function quotedDay(quote: StoredQuote | undefined, date: IsoDate): QuotedDay | undefined {
  if (!quote || quote.day < date) return undefined;
  const { krx, day, basePrice } = quote;
  const close = krx?.state === 'PREOPEN' ? krx.price : day > date && basePrice;
  if (close) return { price: close, high: null, low: null, hasEvening: false };
  if (!krx || day > date || !isPastClose(quote)) return undefined;
  return { price: krx.price, high: krx.high, low: krx.low, hasEvening: krx.state !== 'REGULAR_ENDED' };
}

/** Keeps the milliseconds, or a quote would look up to a second older than it is. */
function exactIso(at: number): string {
  const ms = Math.floor(at % SECOND);
  return ms === 0 ? kstIso(at) : kstIso(at).replace('+', `.${String(ms).padStart(3, '0')}+`);
}

/** The figures of a quote that cost a portal call per stock. */
export interface Details {
  fundamentals?: StoredFundamentals;
  kind?: Quote['kind'];
  regularClose?: number;
}

export function toQuote(
  stored: StoredQuote,
  { fundamentals, kind, regularClose }: Details = {},
  now = stored.readAt,
): Quote {
  const session = now < stored.liveUntil ? stored.session : 'CLOSED';
  // Fields that most quotes of a reply share stand together, which is what gzip needs.
  return {
    code: stored.code,
    name: stored.name,
    price: stored.price,
    change: stored.change,
    changePct: stored.changePct,
    open: stored.open,
    high: stored.high,
    low: stored.low,
    prevClose: previousClose(stored),
    volume: stored.volume,
    high52: fundamentals?.high52 ?? null,
    low52: fundamentals?.low52 ?? null,
    per: fundamentals?.per ?? null,
    estPer: fundamentals?.estPer ?? null,
    pbr: fundamentals?.pbr ?? null,
    foreignExhaustPct: fundamentals?.foreignExhaustPct ?? null,
    regularClose: regularClose ?? null,
    market: stored.market,
    kind: kind ?? null,
    onNxt: stored.onNxt,
    session,
    venue: stored.venue,
    status: session === 'CLOSED' && stored.status === 'PAUSED' ? 'NORMAL' : stored.status,
    asOf: stored.tradedAt === null ? null : kstIso(stored.tradedAt),
    fetchedAt: exactIso(stored.readAt),
  };
}
