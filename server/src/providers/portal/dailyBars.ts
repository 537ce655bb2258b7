import * as z from 'zod/mini';

import { dateSchema, figure, type SeriesPoint } from '@/domain/contract';
import type { IsoDate } from '@/domain/time';

import type { Portal } from './client';
import { compactDate, readRows, toDate, toPositive } from './values';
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
  const bars = readRows(reply, 'daily bars', warn, (row, miss) => {
    // A stock has no range while it is halted.
    const edge = (key: string): number | null => toPositive(row[key]) ?? (chart === 'stock' ? null : miss(key));
    const [date, close] = [
      toDate(row.localDate) ?? miss('localDate'),
      toPositive(row.closePrice) ?? miss('closePrice'),
    ];
    const volume = toPositive(row.accumulatedTradingVolume);
    return date && close ? { date, high: edge('highPrice'), low: edge('lowPrice'), close, volume } : null;
  });
  const byDate = new Map(bars.filter(({ date }) => date <= to).map((bar) => [bar.date, bar]));
  // A stock has no bars before its first trade.
  if (byDate.size === 0 && chart !== 'stock') throw new SourceError('the reply has no daily bars');
  return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}
