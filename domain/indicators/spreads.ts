import type { Flows, SeriesPoint } from '@/domain/contract';
import { roundTo } from '@/domain/numbers';
import type { IsoDate } from '@/domain/time';

export const YIELDS = ['corporate3y', 'treasury2y', 'treasury3y', 'treasury10y'] as const;
export type Yield = (typeof YIELDS)[number];

/** Each is its first yield less its second. */
export const SPREADS = {
  creditSpread: ['corporate3y', 'treasury3y'],
  rateGap: ['treasury10y', 'treasury2y'],
} as const satisfies Record<string, [Yield, Yield]>;

/** In percentage points, oldest first, on each date that both have. */
export function differences(higher: SeriesPoint[], lower: SeriesPoint[]): SeriesPoint[] {
  const lowerOn = new Map(lower.map(({ date, value }) => [date, value]));
  const shared = higher.filter(({ date }) => lowerOn.has(date));
  return shared.map(({ date, value }) => ({ date, value: roundTo(value - lowerOn.get(date)!, 3) }));
}

/** Both spreads on the latest date that they share. With no such date, the one that is more recent stands alone. */
export function onOneDate(
  credit: SeriesPoint[],
  gap: SeriesPoint[],
): Pick<Flows, 'creditSpread' | 'rateGap' | 'indicatorDate'> {
  const on = (points: SeriesPoint[], day: IsoDate | null): number | null =>
    points.find(({ date }) => date === day)?.value ?? null;
  const newestFirst = [...credit, ...gap]
    .map(({ date }) => date)
    .sort()
    .reverse();
  const date = newestFirst.find((day) => on(credit, day) !== null && on(gap, day) !== null) ?? newestFirst[0] ?? null;
  return { creditSpread: on(credit, date), rateGap: on(gap, date), indicatorDate: date };
}
