import * as z from 'zod/mini';

import { codeSchema } from '@/domain/contract';
import type { WatchItem, Watchlist } from '@/domain/watchlist';
import { createStored } from '@/services/storage/stored';

/** The stock picked for the live card. Null means the first one. */
export const liveCodePreference = createStored({
  key: 'live-code',
  version: 1,
  schema: z.nullable(codeSchema),
  fallback: null,
  subject: 'settings',
});

/** A pick that has left the watchlist counts as none. It is kept, so Undo brings it back. */
export function pickedStock(list: Watchlist, liveCode: string | null): WatchItem | undefined {
  return list.find(({ code }) => code === liveCode);
}
