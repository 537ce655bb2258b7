import type { Quote } from '@/domain/contract';
import { clamp } from '@/domain/numbers';

type RangeFigures = Pick<Quote, 'price' | 'high' | 'low' | 'high52' | 'low52'>;

/** 0–100. The range is cached, so the price can leave it. Null when a figure is missing or the range is empty. */
export function yearPosition({ price, high52, low52 }: RangeFigures): number | null {
  if (price === null || high52 === null || low52 === null || high52 <= low52) return null;
  return clamp(((price - low52) / (high52 - low52)) * 100, 0, 100);
}

/** Whether the price, or else the day's range, has reached an end of the 52 weeks. */
export function yearExtreme({ price, high, low, high52, low52 }: RangeFigures): 'HIGH' | 'LOW' | null {
  if (price === null || high52 === null || low52 === null || high52 <= low52) return null;
  if (price <= low52) return 'LOW';
  if (Math.max(price, high ?? price) >= high52) return 'HIGH';
  return low !== null && low <= low52 ? 'LOW' : null;
}
