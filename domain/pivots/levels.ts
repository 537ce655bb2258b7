import type { Pivot } from '@/domain/contract';
import { roundTo } from '@/domain/numbers';

/** From the bottom up. */
export const LEVELS = ['s2', 's1', 'p', 'r1', 'r2'] as const;
export type Level = (typeof LEVELS)[number];
/** After a crash or a listing day a support can be at or below zero. That is no price, so it is null. */
export type Levels = Record<'p' | 'r1' | 'r2', number> & Record<'s1' | 's2', number | null>;

/** How far a level that is worked out from three rounded ones can be off. */
const ROUNDING = 2;

const asPrice = (level: number | null): number | null => (level !== null && level > 0 ? level : null);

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
    s1: asPrice(roundTo(2 * p - high, places)),
    s2: asPrice(roundTo(p - (high - low), places)),
  };
}

/** Null when a level is missing, unless the others show that it is no price. */
export function levelsOf({ p, r1, r2, s1, s2 }: Pivot): Levels | null {
  if (p === null || r1 === null || r2 === null) return null;
  if ((s1 === null && p + r1 - r2 > ROUNDING) || (s2 === null && 2 * p - r2 > ROUNDING)) return null;
  return { p, r1, r2, s1: asPrice(s1), s2: asPrice(s2) };
}
