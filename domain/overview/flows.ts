import { ageOf, gone, isFinal, type Age } from '@/domain/age';
import type { Flows, SeriesPoint } from '@/domain/contract';
import { previousTradingDay } from '@/domain/market';
import type { IsoDate } from '@/domain/time';

import { lastOpenedDay } from './dayPart';
import type { Investor } from './runs';

const SERIES = { foreignNet: 'foreign20', instNet: 'inst20', indivNet: 'indiv20' } as const;

/** An older relay gives one read for both. */
export function flowsAges(flows: Flows, now: number): Record<'net' | 'breadth', Age> {
  const of = (read: string | null): Age => ageOf('flows', read ?? flows.fetchedAt, now, flows.date);
  return { net: of(flows.netFetchedAt), breadth: of(flows.breadthFetchedAt) };
}

/** Whether the day's net buying was still adding up when it was read. */
export function isPartDay({ date, netFetchedAt, fetchedAt }: Flows): boolean {
  const read = netFetchedAt ?? fetchedAt;
  return !date || !read || !isFinal('flows', date, Date.parse(read));
}

/** Dates that the relay has checked to be whole trading days in a row. An older relay checks none. */
export function checkedSessions({ netFetchedAt, foreign20Dates }: Flows): IsoDate[] {
  return netFetchedAt ? foreign20Dates : [];
}

/** An investor's days. The last is the day's net itself, so the screen never has two figures for it. */
export function netSeries(flows: Flows, investor: Investor): SeriesPoint[] {
  const { date, [investor]: value, [SERIES[investor]]: values, foreign20Dates: dates } = flows;
  // With one list short, no value could be trusted to have its own date.
  if (date === null || value === null || values.length === 0 || values.length !== dates.length) return [];
  const days = dates.map((day, index) => ({ date: day, value: values[index]! }));
  return [...days.filter((day) => day.date < date), { date, value }];
}

export const SPREAD_NAMES = ['creditSpread', 'rateGap'] as const;
export type SpreadName = (typeof SPREAD_NAMES)[number];

export interface AgedSpread {
  value: number | null;
  change: number | null;
  date: IsoDate | null;
  age: Age;
}

export function spreadIn(flows: Flows, name: SpreadName, now: number): AgedSpread {
  const latest = name === 'rateGap' ? flows.latestRateGap : flows.latestCreditSpread;
  if (latest) return { ...latest, age: ageOf('yields', latest.fetchedAt, now) };
  const { [name]: value, indicatorDate: date } = flows;
  if (value === null || date === null || flows.gone[name]) {
    return { value: null, change: null, date: null, age: gone(flows.gone[name] ?? 'NO_DATA') };
  }
  // An older relay gives no read of the yields. That of the flows stands in, unless their date shows it wrong.
  const keepsUp = date >= previousTradingDay(lastOpenedDay(now));
  return { value, change: null, date, age: ageOf('yields', keepsUp ? flows.fetchedAt : null, now) };
}
