import { regularWindow } from '@/domain/market';
import { kstInstant, MINUTE, type IsoDate } from '@/domain/time';

/** A delayed closing auction prints up to five minutes late. Bars from ten minutes on are after-hours. */
const SETTLING_TIME = 10 * MINUTE;

/** A day that traded although the calendar calls it closed has the usual hours. */
export function regularHours(date: IsoDate): { start: number; end: number } {
  return regularWindow(date) ?? { start: kstInstant(date, '09:00'), end: kstInstant(date, '15:30') };
}

/** When a trading day's regular session can no longer change. */
export function settledAt(date: IsoDate): number {
  return regularHours(date).end + SETTLING_TIME;
}
