import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Korea has no daylight saving. dayjs's timezone plugin is avoided: it shifts with the host's zone. */
const KST_OFFSET = 9 * HOUR;

/** `YYYY-MM-DD`. These sort as text. */
export type IsoDate = string;

/** An instant (epoch milliseconds) as KST wall-clock text, in a dayjs pattern. */
export function formatKst(at: number, pattern: string): string {
  return dayjs.utc(at + KST_OFFSET).format(pattern);
}

let lastDay = { midnight: NaN, date: '' };

/** Nearly every call is about the same day, and writing a date out is slow. */
export function kstDate(at: number): IsoDate {
  const midnight = kstMidnight(at);
  if (midnight !== lastDay.midnight) lastDay = { midnight, date: new Date(at + KST_OFFSET).toISOString().slice(0, 10) };
  return lastDay.date;
}

/** The start of the KST day that `at` is in. */
export function kstMidnight(at: number): number {
  return Math.floor((at + KST_OFFSET) / DAY) * DAY - KST_OFFSET;
}

/** `2026-09-15T16:05:14+09:00`, rounded down to the second. */
export function kstIso(at: number): string {
  const time = at - kstMidnight(at);
  const part = (unit: number): string => String(Math.floor(time / unit) % 60).padStart(2, '0');
  return `${kstDate(at)}T${part(HOUR)}:${part(MINUTE)}:${part(SECOND)}+09:00`;
}

/** The instant of a KST date at `HH:mm` or `HH:mm:ss`. */
export function kstInstant(date: IsoDate, time = '00:00'): number {
  return Date.parse(`${date}T${time}+09:00`);
}

export function calendarDay(date: IsoDate): Dayjs {
  return dayjs.utc(date);
}

export function shiftDate(date: IsoDate, amount: number, unit: 'day' | 'month' = 'day'): IsoDate {
  return calendarDay(date).add(amount, unit).format('YYYY-MM-DD');
}
