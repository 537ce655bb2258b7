import { indexQuoteSchema, rowsOf, type IndexQuote } from '@/domain/contract';
import { nextIndexRefresh } from '@/domain/stand';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';

const schema = rowsOf(indexQuoteSchema);

/** A reply that leaves an index out keeps its last value, which turns late by its own age. */
export const indicesResource: Resource<IndexQuote[]> = {
  name: 'indices',
  schema,
  async load(_, held) {
    const reply = await askRelay('/indices', schema);
    const before = held?.sample === reply.sample ? held.data : [];
    const leftOut = before.filter(({ symbol }) => !reply.data.some((index) => index.symbol === symbol));
    return { ...reply, data: [...reply.data, ...leftOut] };
  },
  refreshAt: ({ askedAt }) => nextIndexRefresh(askedAt),
};
