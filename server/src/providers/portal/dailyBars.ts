import { dateSchema, figure, type SeriesPoint } from '@/domain/contract';
import type { IsoDate } from '@/domain/time';
import * as z from 'zod/mini';

import type { Portal } from './client';
import { readWholeRows, required } from './rows';
import { compactDate, toDate, toPositive } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

const CHARTS = { index: 'domestic/index', stock: 'domestic/item', usStock: 'foreign/item' };
export type Chart = keyof typeof CHARTS;

export const dailyBarSchema = z.object({
  date: dateSchema,
  high: figure,
  low: figure,
  close: z.number(),
  volume: figure,
});
export type DailyBar = z.infer<typeof dailyBarSchema>;

export const closeOf = ({ date, close }: DailyBar): SeriesPoint => ({ date, value: close });

/**
 * Oldest first, one a date, with today's unfinished bar. Past prices are adjusted for splits.
 * Not for a stock's pivots: its daily bar runs on to 20:00.
 */
export async function fetchDailyBars(
  portal: Portal,
  { chart, code, from, to }: { chart: Chart; code: string; from: IsoDate; to: IsoDate },
  warn: Warn,
): Promise<DailyBar[]> {
  const query = `startDateTime=${compactDate(from)}0000&endDateTime=${compactDate(to)}2359`;
  const reply = await portal.get('api', `/chart/${CHARTS[chart]}/${code}/day?${query}`);
  const bars = readWholeRows(reply, 'daily bars', warn, (row) => ({
    date: required(row, 'localDate', toDate),
    high: toPositive(row.highPrice),
    low: toPositive(row.lowPrice),
    close: required(row, 'closePrice', toPositive),
    volume: toPositive(row.accumulatedTradingVolume),
  }));
  const byDate = new Map(bars.filter(({ date }) => date <= to).map((bar) => [bar.date, bar]));
  // A stock has no bars before its first trade, and no range while it is halted.
  if (chart !== 'stock') {
    if (byDate.size === 0) throw new SourceError('the reply has no daily bars');
    if (bars.some(({ high, low }) => !high || !low)) warn('a daily bar has no highPrice or lowPrice');
  }
  return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}
