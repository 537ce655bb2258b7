import { previousTradingDay } from '@/domain/market';
import type { IsoDate } from '@/domain/time';

export const INVESTORS = ['foreignNet', 'instNet', 'indivNet'] as const;
export type Investor = (typeof INVESTORS)[number];

/** One day's net buying. Lists of them are oldest first. */
export interface NetDay {
  date: IsoDate;
  value: number | null;
}

/** The values of the latest days, back to the first missing figure or trading day. */
function unbrokenValues(days: NetDay[]): number[] {
  const isBreak = ({ date, value }: NetDay, index: number): boolean =>
    value === null || (index < days.length - 1 && date !== previousTradingDay(days[index + 1]!.date));
  return days.slice(days.map(isBreak).lastIndexOf(true) + 1).map(({ value }) => value!);
}

/** Null across a gap. */
export function totalOf(days: NetDay[]): number | null {
  const values = unbrokenValues(days);
  return values.length > 0 && values.length === days.length ? values.reduce((sum, value) => sum + value) : null;
}

/** The latest unbroken days of buying, or of selling. One day is no run. */
export function runOf(days: NetDay[]): { days: number; side: 'BUYING' | 'SELLING' } | null {
  const signs = unbrokenValues(days).map(Math.sign).reverse();
  const length = [...signs, 0].findIndex((sign) => sign === 0 || sign !== signs[0]);
  return length < 2 ? null : { days: length, side: signs[0] === 1 ? 'BUYING' : 'SELLING' };
}
