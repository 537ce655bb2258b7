import { LEVELS, type Level, type Levels } from './levels';

/** The band between two adjacent levels. Below the lowest that is a price there is no floor, and above R2 no ceiling. */
export interface Zone {
  /** 0 (Below S2) to 5 (Above R2). */
  index: number;
  floor: Level | null;
  ceiling: Level | null;
}

/** A price on a level is in the band above it, but R2 itself is in R1–R2. */
export function zoneOf(price: number, levels: Levels): Zone {
  const index = LEVELS.filter((level) => (level === 'r2' ? price > levels.r2 : price >= (levels[level] ?? 0))).length;
  const below = LEVELS[index - 1];
  return { index, floor: below && levels[below] !== null ? below : null, ceiling: LEVELS[index] ?? null };
}

/**
 * The price's height on a ladder with evenly spaced rungs: S2 is 0 and R2 is 4.
 * Beyond the ends it nears, and never reaches, −1 and 5.
 */
export function ladderHeight(price: number, levels: Levels): number {
  const { index, floor, ceiling } = zoneOf(price, levels);
  const priceOf = (level: Level | null): number => (level && levels[level]) ?? 0;
  if (index > 0 && ceiling) {
    const span = priceOf(ceiling) - priceOf(floor);
    return index - 1 + (span > 0 ? (price - priceOf(floor)) / span : 1);
  }
  const beyond = floor ? price - levels.r2 : priceOf('s2') - price;
  const share = beyond / (beyond + Math.max(1, (levels.r2 - priceOf('s2')) / 4));
  return floor ? 4 + share : -share;
}
