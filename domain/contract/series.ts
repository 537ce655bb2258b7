import * as z from 'zod/mini';

import { dateSchema, figure, instantSchema, orNull } from './fields';

export const SERIES_PERIODS = ['1M', '3M', '1Y'] as const;
export type SeriesPeriod = (typeof SERIES_PERIODS)[number];

export const pointSchema = z.object({ date: dateSchema, value: z.number() });
export type SeriesPoint = z.infer<typeof pointSchema>;

export const seriesSchema = z.object({
  /** An index's symbol, or a stock's code. */
  symbol: z.string(),
  period: z.enum(SERIES_PERIODS),
  /** Ascending, one point a date, in the instrument's own dates. */
  points: z.array(pointSchema),
  /** The last value's move on its own day. A stock's is from its base price, as in its quote. */
  change: figure,
  changePct: figure,
  /** When the last value was struck; null when the source gives only its date. */
  asOf: orNull(instantSchema),
  /** The relay's last good read of the last value. */
  fetchedAt: orNull(instantSchema),
});
export type IndexSeries = z.infer<typeof seriesSchema>;
