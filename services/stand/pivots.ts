import { pivotSchema, type Pivot } from '@/domain/contract';
import { pivotBasisDate } from '@/domain/pivots';
import { afterBoundary } from '@/domain/refresh';
import { MINUTE } from '@/domain/time';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { watchlist } from '@/services/watchlist/watchlist';

/** A ladder changes only at a boundary: it rolls at 20:00, and a split shows at the next morning's. */
export const pivotResource: Resource<Pivot> = {
  name: 'pivots',
  schema: pivotSchema,
  load: (code) => askRelay(`/pivot?code=${code}`, pivotSchema),
  refreshAt({ data, askedAt }) {
    // Either the relay has not rolled yet, or it knows of a holiday that the calendar lacks.
    const behind = data.basisDate < pivotBasisDate(askedAt);
    return Math.min(afterBoundary(askedAt), behind ? askedAt + 5 * MINUTE : Infinity);
  },
  worthKeeping: (code) => watchlist.get().some((item) => item.code === code),
};
