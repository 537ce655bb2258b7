import * as z from 'zod/mini';

import { codeSchema } from '@/domain/contract';
import { createStored } from '@/services/storage/stored';

/** The stock picked for the live card. Null, or one that has left the watchlist, means the first. */
export const liveCodePreference = createStored({
  key: 'live-code',
  version: 1,
  schema: z.nullable(codeSchema),
  fallback: null,
  subject: 'settings',
});
