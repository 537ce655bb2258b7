import { roundTo } from '@/domain/numbers';

const RSI_DAYS = 14;
export const CROWDING_STOCKS = 10;

/** Wilder's 14-day RSI, from 0 to 100, of closes that are oldest first. Null with fewer than 15. */
export function relativeStrength(closes: number[]): number | null {
  if (closes.length <= RSI_DAYS) return null;
  let [gain, loss] = [0, 0];
  for (let day = 1; day < closes.length; day++) {
    const move = closes[day]! - closes[day - 1]!;
    // A plain mean of the first 14 moves, and Wilder's smoothing from then on.
    const weight = 1 / Math.min(day, RSI_DAYS);
    gain += (Math.max(move, 0) - gain) * weight;
    loss += (Math.max(-move, 0) - loss) * weight;
  }
  return gain + loss === 0 ? 50 : roundTo((gain / (gain + loss)) * 100, 1);
}

/** The ten most traded shares' part of the market's turnover, in percent. Null when the figures cannot give it. */
export function crowding(shareTurnovers: number[], marketTurnover: number): number | null {
  const top = [...shareTurnovers].sort((a, b) => b - a).slice(0, CROWDING_STOCKS);
  const sum = top.reduce((total, turnover) => total + turnover, 0);
  return top.length === CROWDING_STOCKS && sum > 0 && sum <= marketTurnover
    ? roundTo((sum / marketTurnover) * 100, 1)
    : null;
}
