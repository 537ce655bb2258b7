import { phaseAt, regularWindow } from '@/domain/market';
import { afterBoundary } from '@/domain/refresh';
import { MINUTE, SECOND } from '@/domain/time';

const REGULAR_GRACE = 2 * MINUTE;
/** Outside the regular session the relay reads its slowest sources every ten minutes. */
const QUIET_GRACE = 12 * MINUTE;

/** When to ask for the brief or the flows again: after 30 s, after 60 s while Closed, or at the next boundary. */
export function nextOverviewRefresh(askedAt: number): number {
  const wait = phaseAt(askedAt).session === 'CLOSED' ? MINUTE : 30 * SECOND;
  return Math.min(askedAt + wait, afterBoundary(askedAt));
}

/** The last instant at which a read of the brief or the flows still counts as current. */
export function currentUntil(readAt: number): number {
  const { session, next } = phaseAt(readAt);
  if (session === 'REGULAR') return readAt + REGULAR_GRACE;
  const opens = regularWindow(next.date)?.start ?? Infinity;
  return Math.min(readAt + QUIET_GRACE, opens > readAt ? opens + REGULAR_GRACE : Infinity);
}

/** A read with no time, or one from the future, cannot be vouched for either. */
export function isStale(fetchedAt: string | null, now: number): boolean {
  if (fetchedAt === null) return true;
  const readAt = Date.parse(fetchedAt);
  return now > currentUntil(readAt) || readAt > now + MINUTE;
}
