import * as z from 'zod/mini';

import { SORTS, type Sort } from '@/domain/watchlist';
import { createStored } from '@/services/storage/stored';

/** How the Watchlist screen shows the list. Stand mode and the widgets follow the saved order. */
export const sortPreference = createStored<Sort>({ key: 'sort', version: 1, schema: z.enum(SORTS), fallback: 'MINE' });
