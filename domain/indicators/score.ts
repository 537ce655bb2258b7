import type { TodayBrief } from '@/domain/contract';
import { clamp, roundTo } from '@/domain/numbers';

/** A move of this many percent counts in full, and a larger one no more. */
const FULL_MOVE = 3;
const DIRECTION_FROM = 20;

export interface ScoreInputs {
  spxPct: number | null;
  soxPct: number | null;
  /** The change in won per dollar: a rise is a weaker won, and counts against KOSPI. */
  fxPct: number | null;
}

const scaled = (percent: number): number => (clamp(percent, -FULL_MOVE, FULL_MOVE) / FULL_MOVE) * 100;

/** A whole number from −100 to 100. A missing input gives null, because zero would read as Flat. */
export function kospiScore({ spxPct, soxPct, fxPct }: ScoreInputs): number | null {
  if (spxPct === null || soxPct === null || fxPct === null) return null;
  return roundTo(0.4 * scaled(spxPct) + 0.4 * scaled(soxPct) + 0.2 * scaled(-fxPct));
}

export function directionOf(score: number | null): TodayBrief['direction'] {
  if (score === null) return null;
  return score >= DIRECTION_FROM ? 'UP' : score <= -DIRECTION_FROM ? 'DOWN' : 'FLAT';
}
