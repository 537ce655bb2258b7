import * as z from 'zod/mini';

import { createStored } from '@/services/storage/stored';

export const adsRemoved = createStored({
  key: 'ads-removed',
  version: 1,
  schema: z.boolean(),
  fallback: false,
  subject: 'settings',
});
