import { SECOND } from '@/domain/time';

import { messageOf, SourceError } from '../errors';

const LONGEST_WAIT = 30 * SECOND;

export interface Backoff {
  failures: number;
  /** In monotonic time. */
  retryAt: number;
  reason: string;
}

/** Waits 1, 2, 4, 8, 16 and then 30 s, or as long as the source's `Retry-After` says. */
export function backOff(previous: Backoff | undefined, error: unknown, monotonic: number): Backoff {
  // Calls that were under way together fail together, and count once.
  const failures = (previous?.failures ?? 0) + (isWaiting(previous, monotonic) ? 0 : 1);
  const asked = error instanceof SourceError ? (error.details.retryAfterMs ?? 0) : 0;
  const wait = Math.max(asked, Math.min(LONGEST_WAIT, SECOND * 2 ** (failures - 1)));
  return { failures, retryAt: monotonic + wait, reason: messageOf(error) };
}

export function isWaiting(backoff: Backoff | undefined, monotonic: number): boolean {
  return backoff !== undefined && monotonic < backoff.retryAt;
}
