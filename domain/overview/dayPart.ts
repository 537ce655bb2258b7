import { nextTradingDay, previousTradingDay, regularWindow } from '@/domain/market';
import { kstDate, type IsoDate } from '@/domain/time';

export type DayPart = 'BEFORE_OPEN' | 'TRADING' | 'AFTER_CLOSE' | 'CLOSED_DAY';

/** By the regular session alone: the indices have no other. */
export function dayPartAt(at: number): DayPart {
  const regular = regularWindow(kstDate(at));
  if (!regular) return 'CLOSED_DAY';
  return at < regular.start ? 'BEFORE_OPEN' : at < regular.end ? 'TRADING' : 'AFTER_CLOSE';
}

/** The day of the latest opening bell. */
export function lastOpenedDay(at: number): IsoDate {
  const today = kstDate(at);
  return at >= (regularWindow(today)?.start ?? Infinity) ? today : previousTradingDay(today);
}

export function nextBell(at: number): number {
  return regularWindow(nextTradingDay(lastOpenedDay(at)))!.start;
}
