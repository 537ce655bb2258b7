import { isUnbroken } from '@/domain/series';
import type { IsoDate } from '@/domain/time';

export const INVESTORS = ['foreignNet', 'instNet', 'indivNet'] as const;
export type Investor = (typeof INVESTORS)[number];

/** One day's net buying. Lists of them are oldest first. */
export interface NetDay {
  date: IsoDate;
  value: number | null;
}

/** The values of the latest days, back to the first missing figure or trading day. For `sessions`, see `isUnbroken`. */
function unbrokenValues(days: NetDay[], sessions: IsoDate[]): number[] {
  const isBreak = ({ value }: NetDay, index: number): boolean =>
    value === null || !isUnbroken(days.slice(index, index + 2), sessions);
  return days.slice(days.map(isBreak).lastIndexOf(true) + 1).map(({ value }) => value!);
}

/** Null across a gap. */
export function totalOf(days: NetDay[], sessions: IsoDate[]): number | null {
  const values = unbrokenValues(days, sessions);
  return values.length > 0 && values.length === days.length ? values.reduce((sum, value) => sum + value) : null;
}

/** The latest unbroken days of buying, or of selling. One day is no run. */
export function runOf(days: NetDay[], sessions: IsoDate[]): { days: number; side: 'BUYING' | 'SELLING' } | null {
  const signs = unbrokenValues(days, sessions).map(Math.sign).reverse();
  const length = [...signs, 0].findIndex((sign) => sign === 0 || sign !== signs[0]);
  return length < 2 ? null : { days: length, side: signs[0] === 1 ? 'BUYING' : 'SELLING' };
}
