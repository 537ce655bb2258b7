import type { Quote, Session } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { kstDate, SECOND } from '@/domain/time';

const TRADING_REFRESH = 7 * SECOND;
const CLOSED_REFRESH = 60 * SECOND;
const TRADING_GRACE = 30 * SECOND;
const CLOSED_GRACE = 90 * SECOND;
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

/** When the relay last read this quote. */
export function readTime({ fetchedAt, asOf }: Pick<Quote, 'fetchedAt' | 'asOf'>): number | null {
  const stamp = fetchedAt ?? asOf;
  return stamp ? Date.parse(stamp) : null;
}

/**
 * The last instant at which a read still counts as live: 30 s on, or 90 s while Closed.
 * It depends on the read alone, so the stamp cannot flash on or off at a boundary.
 */
export function liveUntil(readAt: number): number {
  const { session, end } = phaseAt(readAt);
  if (session === 'CLOSED') return Math.min(readAt + CLOSED_GRACE, end + TRADING_GRACE);
  return readAt + (readAt + TRADING_GRACE < end ? TRADING_GRACE : CLOSED_GRACE);
}

/** A read with no time, or one from the future, cannot be vouched for either. */
export function isDelayed(quote: Pick<Quote, 'fetchedAt' | 'asOf'>, now: number): boolean {
  const readAt = readTime(quote);
  return readAt === null || now > liveUntil(readAt) || readAt > now + TRADING_GRACE;
}

/** A quote keeps its live badge only while that very session runs. */
export function shownSession(quote: Quote, now: number): Session {
  const { session, latest } = phaseAt(now);
  const readAt = readTime(quote);
  return quote.session === session && readAt !== null && kstDate(readAt) === latest.date ? session : 'CLOSED';
}
