import type { Quote, Session } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { kstDate, SECOND } from '@/domain/time';

const TRADING_GRACE = 30 * SECOND;
const CLOSED_GRACE = 90 * SECOND;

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
