import { DAY, type IsoDate } from '@/domain/time';

const FIRST_MONDAY = Date.parse('1970-01-05');

// These run for every point, so they keep to plain arithmetic.
const dayNumber = (date: IsoDate): number => (Date.parse(date) - FIRST_MONDAY) / DAY;

/** Counts weeks, which start on Monday. */
export function weekNumber(date: IsoDate): number {
  return Math.floor(dayNumber(date) / 7);
}

/** Counts weekdays. A weekend has the number of its Friday. */
export function weekdayNumber(date: IsoDate): number {
  const day = dayNumber(date);
  const week = Math.floor(day / 7);
  return week * 5 + Math.min(day - week * 7, 4);
}

export function monthNumber(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}
