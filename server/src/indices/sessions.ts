import { isTradingDay, regularWindow } from '@/domain/market';
import { calendarDay, kstDate, kstInstant, MINUTE, shiftDate, type IsoDate } from '@/domain/time';

/** A read this young is current, even if a session has begun since. */
const GRACE = 10 * MINUTE;

const isWeekday = (date: IsoDate): boolean => calendarDay(date).day() % 6 !== 0;

/** When each market's new day is under way, in KST. Abroad that is winter time, the later of the two. */
const NEW_DAY = {
  us: { time: '23:30', trades: isWeekday },
  oil: { time: '08:00', trades: isWeekday },
  fx: { time: '09:00', trades: isTradingDay },
};

/** Whether a day's regular session in Korea had begun by `at`. */
export function hasOpened(date: IsoDate, at: number): boolean {
  return at >= (regularWindow(date)?.start ?? Infinity);
}

/** Whether a figure that has not been read since `readAt` must by now belong to an earlier session. */
export function isOvertaken(market: keyof typeof NEW_DAY, readAt: number, now: number): boolean {
  if (now - readAt < GRACE) return false;
  const { time, trades } = NEW_DAY[market];
  let date = kstDate(now);
  while (!trades(date) || kstInstant(date, time) > now) date = shiftDate(date, -1);
  return readAt < kstInstant(date, time);
}
