import * as z from 'zod/mini';

import { codeSchema } from '@/domain/contract';
import { createStored } from '@/services/storage/stored';

/** Which news is listed: `all`, `mine`, or one saved stock's code. */
export const newsFilter = createStored<string>({
  key: 'news-filter',
  version: 1,
  schema: z.union([z.enum(['all', 'mine']), codeSchema]),
  fallback: 'all',
});
