/** Wilder's bands for the RSI. Crowding has no standard ones: here it is high from half of all turnover. */
export const GAUGE_BANDS = { overheat: { low: 30, high: 70 }, crowding: { low: 30, high: 50 } } as const;

export type Gauge = keyof typeof GAUGE_BANDS;
export type Band = 'LOW' | 'MIDDLE' | 'HIGH';

export function bandOf(gauge: Gauge, value: number): Band {
  const { low, high } = GAUGE_BANDS[gauge];
  return value >= high ? 'HIGH' : value <= low ? 'LOW' : 'MIDDLE';
}
