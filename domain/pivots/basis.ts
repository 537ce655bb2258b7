import { isTradingDay, nextTradingDay, previousTradingDay } from '@/domain/market';
import { kstDate, kstInstant, type IsoDate } from '@/domain/time';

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
