import { isTradingDay, regularWindow, tradingWindows } from '@/domain/market';
import { DAY, kstDate, kstInstant, shiftDate, type IsoDate } from '@/domain/time';

import type { Span } from './tape';

/** The days on which one market trades. */
export interface Calendar {
  isOpen(date: IsoDate): boolean;
  before(date: IsoDate): IsoDate;
  /** The latest trading day that had started by `at`. */
  current(at: number): IsoDate;
  /** `count` trading days, newest first, from `date` back. */
  back(date: IsoDate, count: number): IsoDate[];
}

export function remembered<Value>(compute: (date: IsoDate) => Value): (date: IsoDate) => Value {
  const known = new Map<IsoDate, Value>();
  return (date) => known.get(date) ?? known.set(date, compute(date)).get(date)!;
}

export function createCalendar(isOpen: (date: IsoDate) => boolean, startOf: (date: IsoDate) => number): Calendar {
  const before = remembered((date): IsoDate => {
    const candidate = shiftDate(date, -1);
    return isOpen(candidate) ? candidate : before(candidate);
  });
  return {
    isOpen,
    before,
    current(at) {
      let date = before(kstDate(at + DAY));
      while (startOf(date) > at) date = before(date);
      return date;
    },
    back(date, count) {
      const dates = [date];
      while (dates.length < count) dates.push(before(dates.at(-1)!));
      return dates.slice(0, count);
    },
  };
}

/** A Korean trading day begins at 08:00, when the base price becomes the previous close. */
export function koreanCalendar(extraHolidays: IsoDate[], startTime = '08:00'): Calendar {
  return createCalendar(
    (date) => isTradingDay(date) && !extraHolidays.includes(date),
    (date) => kstInstant(date, startTime),
  );
}

export interface KoreanHours {
  pre: Span | null;
  regular: Span;
  after: Span;
}

export const koreanHours = remembered((date): KoreanHours => {
  const windows = tradingWindows(date);
  const [pre, regular, after] = [
    windows.find(({ session }) => session === 'PRE'),
    regularWindow(date)!,
    windows.at(-1)!,
  ];
  return {
    pre: pre ? [pre.start, pre.end] : null,
    regular: [regular.start, regular.end],
    after: [after.start, after.end],
  };
});

const newYorkZone = new Intl.DateTimeFormat('en-US', { timeZone: 'America/New_York', timeZoneName: 'longOffset' });

/** `-04:00` in summer, `-05:00` in winter. */
export const newYorkOffset = remembered((date) => newYorkZone.format(Date.parse(`${date}T17:00Z`)).slice(-6));

export function newYorkInstant(date: IsoDate, time: string): number {
  return Date.parse(`${date}T${time}${newYorkOffset(date)}`);
}
