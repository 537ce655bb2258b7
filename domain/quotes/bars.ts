import { phaseAt } from '@/domain/market';
import type { SessionRange } from '@/domain/pivots';
import { MINUTE } from '@/domain/time';

import { CLOSING_AUCTION } from './settling';
import type { VenueFigures } from './venues';

export interface MinuteBar extends SessionRange {
  /** The start of the minute. */
  at: number;
}

export type QuotedRange = Pick<VenueFigures, 'price' | 'high' | 'low'>;

/** Of bars in order. Null with none. */
export function rangeOf(bars: MinuteBar[]): SessionRange | null {
  const last = bars.at(-1);
  if (!last) return null;
  const [highs, lows] = [bars.map(({ high }) => high), bars.map(({ low }) => low)];
  return { high: Math.max(...highs), low: Math.min(...lows), close: last.close };
}

/** Whether bars reach the high and the low that a quote showed. */
export function spansQuote(range: SessionRange | null, { high, low }: QuotedRange): boolean {
  return range ? range.high >= (high ?? 0) && range.low <= (low ?? Infinity) : high === null;
}

/** Whether they also end at its price, so that no later trade is known. */
export function endsAtQuote(range: SessionRange | null, quoted: QuotedRange): boolean {
  return spansQuote(range, quoted) && (!range || range.close === quoted.price);
}

/** How far bars may trail the quote. */
const BARS_LAG = 2 * MINUTE;
/** A stock that has traded in this many minutes running does not then fall silent for no reason. */
const BUSY_MINUTES = 10;

/** Whether a day's bars so far are cut off, rather than those of a stock that has not traded since. */
export function stopEarly(
  bars: MinuteBar[],
  quoted: QuotedRange & { status?: VenueFigures['status'] },
  readAt: number,
): boolean {
  const { session, end } = phaseAt(readAt).latest;
  const awaitsAuction = session === 'REGULAR' && readAt < end;
  const lastAt = bars.at(-1)?.at ?? 0;
  if (lastAt + MINUTE + BARS_LAG > Math.min(readAt, awaitsAuction ? end - CLOSING_AUCTION : end)) return false;
  const wasBusy = bars.at(-1 - BUSY_MINUTES)?.at === lastAt - BUSY_MINUTES * MINUTE;
  return (wasBusy && quoted.status === 'NORMAL') || !endsAtQuote(rangeOf(bars), quoted);
}
