import type { Pivot } from '@/domain/contract';
import { roundTo } from '@/domain/numbers';

/** From the bottom up. */
export const LEVELS = ['s2', 's1', 'p', 'r1', 'r2'] as const;
export type Level = (typeof LEVELS)[number];
export type Levels = Record<Level, number>;

/** High, low and close of one regular session. */
export interface SessionRange {
  high: number;
  low: number;
  close: number;
}

/** Each level comes from the unrounded P. Use 0 places for a stock and 2 for KOSPI. */
export function pivotLevels({ high, low, close }: SessionRange, places: number): Levels {
  const p = (high + low + close) / 3;
  return {
    p: roundTo(p, places),
    r1: roundTo(2 * p - low, places),
    r2: roundTo(p + (high - low), places),
    s1: roundTo(2 * p - high, places),
    s2: roundTo(p - (high - low), places),
  };
}

/** Null unless all five levels are there. */
export function levelsOf({ p, r1, r2, s1, s2 }: Pivot): Levels | null {
  return p === null || r1 === null || r2 === null || s1 === null || s2 === null ? null : { p, r1, r2, s1, s2 };
}
