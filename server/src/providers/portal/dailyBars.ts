import type { IsoDate } from '@/domain/time';

import type { Portal } from './client';
import { compactDate, readRows, toDate, toPositive } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export interface DailyBar {
  date: IsoDate;
  high: number | null;
  low: number | null;
  close: number;
}

/**
 * Oldest first, one a date, with today's unfinished bar. `chart` is a path such as `domestic/index/KOSPI`.
 * Not for a stock's pivots: its daily bar runs on to 20:00.
 */
export async function fetchDailyBars(
  portal: Portal,
  chart: string,
  { from, to }: { from: IsoDate; to: IsoDate },
  warn: Warn,
): Promise<DailyBar[]> {
  const query = `startDateTime=${compactDate(from)}0000&endDateTime=${compactDate(to)}2359`;
  const bars = readRows(await portal.get('api', `/chart/${chart}/day?${query}`), 'daily bars', warn, (row) => {
    const [date, close] = [toDate(row.localDate), toPositive(row.closePrice)];
    return date && close ? { date, high: toPositive(row.highPrice), low: toPositive(row.lowPrice), close } : null;
  });
  const byDate = new Map(bars.filter(({ date }) => date <= to).map((bar) => [bar.date, bar]));
  if (byDate.size === 0) throw new SourceError('the reply has no daily bars');
  if (bars.some(({ high, low }) => !high || !low)) warn('a daily bar has no high or low');
  return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}
