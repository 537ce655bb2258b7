import type { SeriesSymbol } from '@/domain/contract';
import { regularWindow } from '@/domain/market';
import { calendarDay, DAY, HOUR, kstDate, kstInstant, shiftDate, type IsoDate } from '@/domain/time';

export interface Hours {
  start: number;
  end: number;
}

export function tradesInNewYork(symbol: SeriesSymbol): boolean {
  return symbol !== 'KOSPI' && symbol !== 'USDKRW';
}

/** Daylight time runs from the second Sunday of March to the first Sunday of November. */
export function newYorkBehindSeoul(date: IsoDate): number {
  const sunday = shiftDate(date, -calendarDay(date).day()).slice(5);
  return (sunday >= '03-08' && sunday < '11-01' ? 13 : 14) * HOUR;
}

/** American holidays count as trading days, which errs towards "Delayed". */
function hoursOn(symbol: SeriesSymbol, date: IsoDate): Hours | undefined {
  if (symbol === 'KOSPI') return regularWindow(date);
  if (calendarDay(date).day() % 6 === 0) return undefined;
  // The bank posts its rate through the night.
  if (symbol === 'USDKRW') return { start: kstInstant(date, '08:00'), end: kstInstant(date, '08:00') + DAY };
  const behind = newYorkBehindSeoul(date);
  return { start: kstInstant(date, '09:30') + behind, end: kstInstant(date, '16:00') + behind };
}

/** The instrument's session that is running at `at`, or else its next one. */
export function hoursFrom(symbol: SeriesSymbol, at: number): Hours {
  for (let date = kstDate(at - DAY); ; date = shiftDate(date, 1)) {
    const hours = hoursOn(symbol, date);
    if (hours && hours.end > at) return hours;
  }
}
