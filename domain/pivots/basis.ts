import { isTradingDay, nextTradingDay, previousTradingDay } from '@/domain/market';
import { kstDate, kstInstant, type IsoDate } from '@/domain/time';

import type { Levels } from './levels';

/** The last trade of the day, when the ladder rolls to the next session. */
const ROLL_TIME = '20:00';
/** When the exchange's base price becomes the previous close. */
const BASE_RESET_TIME = '08:00';

/** By the calendar: the previous trading day until 20:00, and from then on the day just ended. */
export function pivotBasisDate(at: number): IsoDate {
  const today = kstDate(at);
  return isTradingDay(today) && at >= kstInstant(today, ROLL_TIME) ? today : previousTradingDay(today);
}

/**
 * When the session that a ladder is for takes over. Until then the ladder is the next session's,
 * and the base price is still the older one, so it says nothing of a split.
 */
export function ladderStart(basisDate: IsoDate): number {
  return kstInstant(nextTradingDay(basisDate), BASE_RESET_TIME);
}

/**
 * Whether a ladder that was asked for at `askedAt` is too old to place a quote that was read at `readAt`:
 * the day has rolled since, or the session has begun from a base price that is not the ladder's close (a split).
 */
export function isOutdated(
  ladder: { levels: Levels; basisDate: IsoDate; askedAt: number },
  quote: { prevClose: number | null; readAt: number },
): boolean {
  if (pivotBasisDate(quote.readAt) > pivotBasisDate(ladder.askedAt)) return true;
  const start = ladderStart(ladder.basisDate);
  if (ladder.askedAt >= start || quote.readAt < start || quote.prevClose === null) return false;
  const { r1, r2 } = ladder.levels;
  // 2·R1 − R2 is the close, give or take their rounding.
  return Math.abs(2 * r1 - r2 - quote.prevClose) > 1.5;
}
