import type { Flows, SeriesPoint } from '@/domain/contract';
import { roundTo } from '@/domain/numbers';
import type { IsoDate } from '@/domain/time';

export const YIELDS = ['corporate3y', 'treasury2y', 'treasury3y', 'treasury10y'] as const;
export type Yield = (typeof YIELDS)[number];

export type Spreads = Pick<Flows, 'creditSpread' | 'rateGap' | 'indicatorDate'>;

/** In percentage points, on each date that both have. */
function differences(higher: SeriesPoint[], lower: SeriesPoint[]): Map<IsoDate, number> {
  const lowerOn = new Map(lower.map(({ date, value }) => [date, value]));
  const shared = higher.filter(({ date }) => lowerOn.has(date));
  return new Map(shared.map(({ date, value }) => [date, roundTo(value - lowerOn.get(date)!, 3)]));
}

/**
 * Both spreads on the latest date that all four yields share: the corporate rate is fixed once a day, and can
 * be a day behind. With no such date, the spread that is more recent stands alone.
 */
export function spreadsOf(yields: Record<Yield, SeriesPoint[]>): Spreads {
  const credit = differences(yields.corporate3y, yields.treasury3y);
  const gap = differences(yields.treasury10y, yields.treasury2y);
  const newestFirst = [...credit.keys(), ...gap.keys()].sort().reverse();
  const date = newestFirst.find((day) => credit.has(day) && gap.has(day)) ?? newestFirst[0];
  if (!date) return { creditSpread: null, rateGap: null, indicatorDate: null };
  return { creditSpread: credit.get(date) ?? null, rateGap: gap.get(date) ?? null, indicatorDate: date };
}
