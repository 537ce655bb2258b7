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

export const SCORE_INPUTS = ['sox', 'spx', 'fx'] as const;
export type ScoreInput = (typeof SCORE_INPUTS)[number];
export type Points = Record<ScoreInput, number>;

const sumOf = ({ spx, sox, fx }: Points): number => spx + sox + fx;

function exactPoints({ spxPct, soxPct, fxPct }: ScoreInputs): Points | null {
  if (spxPct === null || soxPct === null || fxPct === null) return null;
  return { spx: 0.4 * scaled(spxPct), sox: 0.4 * scaled(soxPct), fx: 0.2 * scaled(-fxPct) };
}

/** A whole number from −100 to 100. A missing input gives null, because zero would read as Flat. */
export function kospiScore(inputs: ScoreInputs): number | null {
  const exact = exactPoints(inputs);
  return exact && roundTo(sumOf(exact));
}

/**
 * The whole points that each input gave the score. Rounded alone they can miss it by one, which then goes to the part
 * that its own rounding moved furthest the other way.
 */
export function contributions(inputs: ScoreInputs): Points | null {
  const exact = exactPoints(inputs);
  if (!exact) return null;
  const points = { sox: roundTo(exact.sox), spx: roundTo(exact.spx), fx: roundTo(exact.fx) };
  const missing = roundTo(sumOf(exact)) - sumOf(points);
  const claim = (input: ScoreInput): number => (exact[input] - points[input]) * missing;
  const taker = SCORE_INPUTS.reduce((a, b) => (claim(b) > claim(a) ? b : a));
  return { ...points, [taker]: points[taker] + missing };
}

export function directionOf(score: number | null): TodayBrief['direction'] {
  if (score === null) return null;
  return score >= DIRECTION_FROM ? 'UP' : score <= -DIRECTION_FROM ? 'DOWN' : 'FLAT';
}
