import * as z from 'zod/mini';

import { THRESHOLD_PCT, type Thresholds } from '@/domain/alerts';
import { createStored } from '@/services/storage/stored';

const percent = z.number().check(z.gte(THRESHOLD_PCT.min), z.lte(THRESHOLD_PCT.max));

export const alertThresholds = createStored<Thresholds>({
  key: 'alert-thresholds',
  version: 1,
  schema: z.object({ OIL: percent, FX: percent }),
  fallback: { OIL: 2, FX: 1 },
  subject: 'settings',
});
