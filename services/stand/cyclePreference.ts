import * as z from 'zod/mini';

import { createStored } from '@/services/storage/stored';

export const CYCLE_SECONDS = { min: 5, max: 60, step: 5 } as const;

/** How long Stand mode stays on each stock. */
export const cyclePreference = createStored({
  key: 'cycle-sec',
  version: 1,
  schema: z.int().check(z.gte(CYCLE_SECONDS.min), z.lte(CYCLE_SECONDS.max)),
  fallback: 15,
  subject: 'settings',
});
