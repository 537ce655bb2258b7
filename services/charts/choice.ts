import * as z from 'zod/mini';

import { SERIES_PERIODS, SERIES_SYMBOLS } from '@/domain/contract';
import { createStored } from '@/services/storage/stored';

const schema = z.object({ symbol: z.enum(SERIES_SYMBOLS), period: z.enum(SERIES_PERIODS) });
export type ChartChoice = z.infer<typeof schema>;

/** The chart that Quotes shows. */
export const chartChoice = createStored<ChartChoice>({
  key: 'chart-choice',
  version: 1,
  schema,
  fallback: { symbol: 'KOSPI', period: '3M' },
});
