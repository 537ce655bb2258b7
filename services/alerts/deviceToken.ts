import * as z from 'zod/mini';

import { createStored } from '@/services/storage/stored';

/** What `AlertChannel.register` last gave. It never leaves the device. */
export const deviceToken = createStored({
  key: 'device-token',
  version: 1,
  schema: z.nullable(z.string()),
  fallback: null,
});
