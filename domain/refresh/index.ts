import { phaseAt } from '@/domain/market';
import { SECOND } from '@/domain/time';

const TRADING_REFRESH = 7 * SECOND;
const CLOSED_REFRESH = 60 * SECOND;
const LONGEST_BACKOFF = 30 * SECOND;
/** The app knows the relay's time to about a second, so it asks this long after a boundary. */
const CLOCK_MARGIN = SECOND;

/** Just after the first session boundary that follows `at`. */
export function afterBoundary(at: number): number {
  return phaseAt(at).end + CLOCK_MARGIN;
}

/** When to ask for quotes again: after 7 s, after 60 s while Closed, or at the next boundary. */
export function nextQuoteRefresh(askedAt: number): number {
  const wait = phaseAt(askedAt).session === 'CLOSED' ? CLOSED_REFRESH : TRADING_REFRESH;
  return Math.min(askedAt + wait, afterBoundary(askedAt));
}

/** 7, 14, 28, then 30 s. */
export function backoff(failuresInARow: number): number {
  return Math.min(TRADING_REFRESH * 2 ** (failuresInARow - 1), LONGEST_BACKOFF);
}

