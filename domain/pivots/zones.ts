import { LEVELS, type Level, type Levels } from './levels';

/** The band between two adjacent levels. Below S2 has no floor, and Above R2 no ceiling. */
export interface Zone {
  /** 0 (Below S2) to 5 (Above R2). */
  index: number;
  floor: Level | null;
  ceiling: Level | null;
}

/** A price on a level is in the band above it, but R2 itself is in R1–R2. */
export function zoneOf(price: number, levels: Levels): Zone {
  const index = LEVELS.filter((level) => (level === 'r2' ? price > levels.r2 : price >= levels[level])).length;
  return { index, floor: LEVELS[index - 1] ?? null, ceiling: LEVELS[index] ?? null };
}

/**
 * The price's height on a ladder with evenly spaced rungs: S2 is 0 and R2 is 4.
 * Beyond the ends it nears, and never reaches, −1 and 5.
 */
export function ladderHeight(price: number, levels: Levels): number {
  const { index, floor, ceiling } = zoneOf(price, levels);
  if (floor && ceiling) {
    const span = levels[ceiling] - levels[floor];
    return index - 1 + (span > 0 ? (price - levels[floor]) / span : 1);
  }
  const beyond = floor ? price - levels.r2 : levels.s2 - price;
  const share = beyond / (beyond + Math.max(1, (levels.r2 - levels.s2) / 4));
  return floor ? 4 + share : -share;
}
