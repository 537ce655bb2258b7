import { fullDayHours, KRX_EVENING_DELAY, regularWindow, tradingWindows } from '@/domain/market';
import { kstDate, MINUTE, SECOND } from '@/domain/time';

import type { QuotedRange } from './bars';
import { CLOSING_AUCTION } from './settling';
import { hasTraded, type Venues } from './venues';

/** Figures that the portal has not renewed for longer are frozen. */
export const FROZEN_AFTER = 20 * SECOND;
/** Before and after the regular session, even the busiest stocks can go this long without a trade. */
const LONGEST_QUIET = MINUTE;
/** An auction ends at a random moment, and NXT's main session starts half a minute late. */
const BELL_MARGIN = MINUTE;
/** A row's high and low can trail its price by a trade, but a jump this large would have paused the stock. */
const FAR_OUTSIDE = 0.1;

export function isFarOutsideRange({ price, high, low }: QuotedRange): boolean {
  return price > (high ?? Infinity) * (1 + FAR_OUTSIDE) || price < (low ?? 0) * (1 - FAR_OUTSIDE);
}

/**
 * Whether one of the busiest stocks, whose row has stood still from `since` to `now`, must have traded meanwhile.
 * Not in a pause or an auction, nor on a day on which it has not traded at all: a holiday or a late open.
 */
export function mustHaveTraded({ krx, nxt }: Venues, since: number, now: number): boolean {
  const date = kstDate(since);
  const venues = nxt ? [krx, nxt] : [krx];
  const trading = venues.filter((venue) => hasTraded(venue) && kstDate(venue.tradedAt ?? since) >= date);
  if (trading.length === 0 || venues.some(({ status }) => status && status !== 'NORMAL')) return false;

  return tradingWindows(date).some(({ session, start, end }) => {
    const missedTheClose = krx.state === session && since < end && now > end + BELL_MARGIN;
    if (missedTheClose) return true;
    const isRegular = session === 'REGULAR';
    const from = start + BELL_MARGIN + (session === 'AFTER' && !(nxt && hasTraded(nxt)) ? KRX_EVENING_DELAY : 0);
    const quiet = Math.min(now, isRegular ? end - CLOSING_AUCTION : end) - Math.max(since, from);
    return quiet > (isRegular ? FROZEN_AFTER : LONGEST_QUIET);
  });
}

/** Whether today's regular session, by the calendar, has got under way between `since` and `now`. */
export function missedTheOpen(since: number, now: number): boolean {
  const start = regularWindow(kstDate(now))?.start;
  return start !== undefined && since < start && now > start + BELL_MARGIN + FROZEN_AFTER;
}

/** No day's session runs then, whatever the calendar lacks. So the row froze earlier, and only its stamp is new. */
export function tradesAtNight({ krx: { state, tradedAt } }: Venues): boolean {
  if (tradedAt === null || (state !== 'REGULAR' && state !== 'AFTER')) return false;
  const { start, end } = fullDayHours(kstDate(tradedAt));
  return tradedAt < start || tradedAt > end + BELL_MARGIN;
}
