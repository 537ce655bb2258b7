import { pivotBasisDate } from '@/domain/pivots';
import { settledAt } from '@/domain/quotes';
import { kstDate, type IsoDate } from '@/domain/time';

import type { DailyBar } from '../providers/portal/dailyBars';
import type { Held } from '../store/types';

/**
 * The pivots' basis day. KOSPI's bars know of a holiday that the calendar lacks, but only if they
 * were read after that day's session; otherwise the calendar decides.
 */
export function basisDateByBars(bars: Held<DailyBar[]> | undefined, now: number): IsoDate {
  const byCalendar = pivotBasisDate(now);
  if (!bars || bars.fetchedAt < settledAt(byCalendar)) return byCalendar;
  const today = kstDate(now);
  return bars.value.findLast(({ date }) => date < today || date === byCalendar)?.date ?? byCalendar;
}
