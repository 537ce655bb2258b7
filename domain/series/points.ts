import type { SeriesPeriod, SeriesPoint } from '@/domain/contract';
import { previousTradingDay } from '@/domain/market';
import { shiftDate, type IsoDate } from '@/domain/time';

const PERIOD_MONTHS: Record<SeriesPeriod, number> = { '1M': 1, '3M': 3, '1Y': 12 };

/** Ascending, one point a date. Of two points on one date, the one given later stays. */
export function mergePoints(...lists: SeriesPoint[][]): SeriesPoint[] {
  const byDate = new Map(lists.flat().map(({ date, value }) => [date, { date, value }]));
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** The same date 1, 3 or 12 months earlier, or that month's last day when it is shorter. */
export function periodStart(end: IsoDate, period: SeriesPeriod): IsoDate {
  return shiftDate(end, -PERIOD_MONTHS[period], 'month');
}

/** From the last close on or before the period's start, so that the change spans the whole period. */
export function cutPeriod(points: SeriesPoint[], period: SeriesPeriod): SeriesPoint[] {
  const last = points.at(-1);
  if (!last) return [];
  const start = periodStart(last.date, period);
  const firstInside = points.findIndex(({ date }) => date > start);
  return points.slice(Math.max(0, firstInside - 1));
}

/**
 * Whether no trading day is missing among days that are oldest first. `sessions` are dates known to follow each
 * other, which is how a holiday that the calendar lacks is told from a gap.
 */
export function isUnbroken(days: { date: IsoDate }[], sessions: IsoDate[]): boolean {
  return days.slice(1).every(({ date }, index) => {
    const before = days[index]!.date;
    return before >= previousTradingDay(date) || before === sessions[sessions.indexOf(date) - 1];
  });
}
