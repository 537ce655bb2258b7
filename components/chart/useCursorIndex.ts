import { useValue } from '@/hooks/useValue';

import type { Cursor } from './cursor';

/** Follows a cursor over `count` points. A refresh can shorten the series under it. */
export function useCursorIndex(cursor: Cursor, count: number): number | null {
  const index = useValue(cursor);
  return index === null ? null : Math.min(index, count - 1);
}
