export type Heat = 'OVERSOLD' | 'NEUTRAL' | 'OVERHEATED';

/** Wilder's bands for the RSI. */
export const HEAT_BANDS = { oversold: 30, overheated: 70 } as const;

export function heatOf(rsi: number): Heat {
  return rsi >= HEAT_BANDS.overheated ? 'OVERHEATED' : rsi <= HEAT_BANDS.oversold ? 'OVERSOLD' : 'NEUTRAL';
}
