import type { IndexQuote, IndexSymbol } from '@/domain/contract';
import { indexAge } from '@/presenters/indices';
import { now as clockNow } from '@/services/app/clock';
import { indicesResource } from '@/services/indices/indices';

import { useNow } from './useNow';
import { useResource, type ResourceState } from './useResource';

export interface IndicesState extends ResourceState<IndexQuote[]> {
  indices: Partial<Record<IndexSymbol, IndexQuote>>;
  now: number;
}

/** The indices and the exchange rate. Renders again when one turns late, whether or not a reply ever comes. */
export function useIndices(): IndicesState {
  const state = useResource(indicesResource);
  const rows = state.reply?.data ?? [];
  const now = useNow(rows.map((index) => indexAge(index, clockNow()).until));
  return { ...state, indices: Object.fromEntries(rows.map((index) => [index.symbol, index])), now };
}
