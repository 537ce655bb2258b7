import * as z from 'zod/mini';

import { createStored } from '@/services/storage/stored';

/** Whether Stand mode opens on the board rather than on one stock. */
export const boardPreference = createStored({ key: 'stand-board', version: 1, schema: z.boolean(), fallback: false });
