import { calendarDay, shiftDate, type IsoDate } from '@/domain/time';

/** Weekday closures of KRX and NXT. 2028 is provisional. Past the table's end every weekday trades. */
const CLOSURES: Record<string, string> = {
  2025: '01-01 01-27 01-28 01-29 01-30 03-03 05-01 05-05 05-06 06-03 06-06 08-15 10-03 10-06 10-07 10-08 10-09 12-25 12-31',
  2026: '01-01 02-16 02-17 02-18 03-02 05-01 05-05 05-25 06-03 07-17 08-17 09-24 09-25 10-05 10-09 12-25 12-31',
  2027: '01-01 02-08 02-09 03-01 05-03 05-05 05-13 07-19 08-16 09-14 09-15 09-16 10-04 10-11 12-27 12-31',
  2028: '01-26 01-27 01-28 03-01 04-12 05-01 05-02 05-05 06-06 07-17 08-15 10-02 10-03 10-04 10-05 10-09 12-25 12-29',
};

export type DayKind = 'NORMAL' | 'YEAR_OPENING' | 'ENTRANCE_EXAM';

const LATE_OPENS: Record<IsoDate, DayKind> = {
  '2025-01-02': 'YEAR_OPENING',
  '2025-11-13': 'ENTRANCE_EXAM',
  '2026-01-02': 'YEAR_OPENING',
  '2026-11-19': 'ENTRANCE_EXAM',
  '2027-01-04': 'YEAR_OPENING',
  '2027-11-18': 'ENTRANCE_EXAM',
  '2028-01-03': 'YEAR_OPENING',
  '2028-11-16': 'ENTRANCE_EXAM',
};

export function isTradingDay(date: IsoDate): boolean {
  const weekday = calendarDay(date).day();
  return weekday !== 0 && weekday !== 6 && !CLOSURES[date.slice(0, 4)]?.includes(date.slice(5));
}

export function dayKind(date: IsoDate): DayKind {
  return LATE_OPENS[date] ?? 'NORMAL';
}

function nearestTradingDay(date: IsoDate, step: 1 | -1): IsoDate {
  const candidate = shiftDate(date, step);
  return isTradingDay(candidate) ? candidate : nearestTradingDay(candidate, step);
}

export function previousTradingDay(date: IsoDate): IsoDate {
  return nearestTradingDay(date, -1);
}

export function nextTradingDay(date: IsoDate): IsoDate {
  return nearestTradingDay(date, 1);
}
