import type { Quote } from '@/domain/contract';
import type { TradingSession } from '@/domain/market';

/** One venue's figures for its day. Change is against the base price on both venues. */
export interface VenueFigures extends Pick<Quote, 'change' | 'changePct' | 'open' | 'high' | 'low' | 'volume'> {
  price: number;
  status: Quote['status'];
  tradedAt: number | null;
}

/** What KRX says it is doing for a stock. */
export const KRX_STATES = [
  // Reset for the coming day: the price is the base price.
  'PREOPEN',
  'REGULAR',
  // Standing at the regular close: in the break before the after-market, or for good (an ETF).
  'REGULAR_ENDED',
  'AFTER',
  'AFTER_ENDED',
] as const;
export type KrxState = (typeof KRX_STATES)[number];

/** A stock as both venues report it. A state that the source did not give is null. */
export interface Venues {
  krx: VenueFigures & { state: KrxState | null };
  /** Null for what NXT does not trade. */
  nxt: (VenueFigures & { session: TradingSession | null; isOpen: boolean | null }) | null;
}

/** With no trades, NXT still fills its price, open, high and low with the base price. */
export function hasTraded({ volume }: VenueFigures): boolean {
  return Boolean(volume);
}
