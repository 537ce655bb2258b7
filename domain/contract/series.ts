import * as z from 'zod/mini';

import { dateSchema, instantSchema, orNull } from './fields';

export const SERIES_SYMBOLS = ['KOSPI', 'SP500', 'NASDAQ', 'DOW', 'USDKRW'] as const;
export type SeriesSymbol = (typeof SERIES_SYMBOLS)[number];

export const SERIES_PERIODS = ['1M', '3M', '1Y'] as const;
export type SeriesPeriod = (typeof SERIES_PERIODS)[number];

const pointSchema = z.object({ date: dateSchema, value: z.number() });
export type SeriesPoint = z.infer<typeof pointSchema>;

export const seriesSchema = z.object({
  symbol: z.enum(SERIES_SYMBOLS),
  period: z.enum(SERIES_PERIODS),
  /** Ascending, one point a date, in the instrument's own dates. */
  points: z.array(pointSchema),
  /** When the last value was struck; null when the source gives only its date. */
  asOf: orNull(instantSchema),
  /** The relay's last good read of the last value. */
  fetchedAt: orNull(instantSchema),
});
export type IndexSeries = z.infer<typeof seriesSchema>;
