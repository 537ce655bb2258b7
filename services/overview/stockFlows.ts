import * as z from 'zod/mini';

import { rowsOf, stockFlowsSchema } from '@/domain/contract';
import { MINUTE } from '@/domain/time';
import { createOnDemandResource } from '@/services/quotes/onDemandResource';
import { askRelay } from '@/services/relay/ask';

/** They change once a day, at no fixed time of the evening. */
const REFRESH = 10 * MINUTE;

export const stockFlowsResource = createOnDemandResource({
  name: 'stock-flows',
  row: z.object({ ...stockFlowsSchema.shape, askedAt: z.number() }),
  async ask(codes) {
    const reply = await askRelay(`/stock-flows?codes=${codes.join(',')}`, rowsOf(stockFlowsSchema));
    return { ...reply, data: reply.data.map((flows) => ({ ...flows, askedAt: reply.askedAt })) };
  },
  dueAt: ({ askedAt }) => askedAt + REFRESH,
});
