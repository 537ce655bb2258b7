import type { SessionRange } from '@/domain/pivots';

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
