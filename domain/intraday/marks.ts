import { phaseAt, type TradingWindow } from '@/domain/market';
import { MINUTE } from '@/domain/time';

/** A line has a point at every such mark of a session, from its start to its end. */
export const MARK_STEP = 5 * MINUTE;

/** The minute of trading that an instant counts for. A break counts for the bell before it, as a late auction does. */
export function tradingMinute(at: number): number {
  return Math.min(at - (at % MINUTE), phaseAt(at).latest.end);
}

/** The first mark after the minute that `at` counts for. */
export function markAfter(at: number): number {
  const { session, next } = phaseAt(at);
  return session === 'CLOSED' ? next.start : at - (at % MARK_STEP) + MARK_STEP;
}

/** The sessions on the line at `at`: the pre-market alone, or the regular session and, once it opens, the evening. */
export function lineWindows(at: number): [TradingWindow, ...TradingWindow[]] {
  const { latest } = phaseAt(at);
  return latest.session === 'AFTER' ? [phaseAt(latest.start - 1).latest, latest] : [latest];
}
