import { regularHoursOf, regularWindow } from '@/domain/market';
import { MINUTE, type IsoDate } from '@/domain/time';

/** Orders are gathered for this long before the close, and nothing trades. */
export const CLOSING_AUCTION = 10 * MINUTE;
/** A delayed closing auction prints up to five minutes late. Bars from ten minutes on are after-hours. */
export const SETTLING_TIME = 10 * MINUTE;

/** A day that traded although the calendar calls it closed has the usual hours. */
export function regularHours(date: IsoDate): { start: number; end: number } {
  return regularWindow(date) ?? regularHoursOf('NORMAL', date);
}

/** When a trading day's regular session can no longer change. */
export function settledAt(date: IsoDate): number {
  return regularHours(date).end + SETTLING_TIME;
}
