import type { Stock } from '@/domain/contract';
import { DAY } from '@/domain/time';

const RENEW_EVERY = 7 * DAY;

/** A week's delistings are a fraction of a percent. A table that is shorter by more has been cut off. */
const LEAST_SHARE_OF_HELD = 0.98;

/** A time in the future means that the clock was wrong, then or now. */
export function isRenewalDue(fetchedAt: number | undefined, now: number, maxAge = RENEW_EVERY): boolean {
  return fetchedAt === undefined || Math.abs(now - fetchedAt) >= maxAge;
}

export function canReplace(held: readonly Stock[], offered: readonly Stock[]): boolean {
  const codes = new Set(offered.map(({ code }) => code));
  return codes.size === offered.length && codes.size >= held.length * LEAST_SHARE_OF_HELD;
}
