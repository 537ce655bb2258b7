import * as z from 'zod/mini';

import { codeSchema, INDEX_SYMBOLS, SERIES_PERIODS } from '@/domain/contract';
import { createStored } from '@/services/storage/stored';

/** Always held, and one tap away. KOSDAQ and the saved stocks are fetched when chosen. */
export const MAIN_INSTRUMENTS: string[] = ['KOSPI', 'SP500', 'NASDAQ', 'DOW', 'USDKRW'];

const schema = z.object({ symbol: z.union([z.enum(INDEX_SYMBOLS), codeSchema]), period: z.enum(SERIES_PERIODS) });
export type ChartChoice = z.infer<typeof schema>;

/** The chart that Quotes shows. */
export const chartChoice = createStored<ChartChoice>({
  key: 'chart-choice',
  version: 1,
  schema,
  fallback: { symbol: 'KOSPI', period: '3M' },
});
