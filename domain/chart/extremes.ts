import type { SeriesPoint } from '@/domain/contract';

/** The indices of the highest and the lowest point: of equals, the latest. */
export function extremesOf(points: readonly SeriesPoint[]): { high: number; low: number } {
  let [high, low] = [0, 0];
  points.forEach(({ value }, index) => {
    if (value >= points[high]!.value) high = index;
    if (value <= points[low]!.value) low = index;
  });
  return { high, low };
}
