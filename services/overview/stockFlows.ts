import * as z from 'zod/mini';

import { rowsOf, stockFlowsSchema } from '@/domain/contract';
import { STOCK_FLOWS_REFRESH } from '@/domain/refresh';
import { createOnDemandResource } from '@/services/quotes/onDemandResource';
import { askRelay } from '@/services/relay/ask';

export const stockFlowsResource = createOnDemandResource({
  name: 'stock-flows',
  row: z.object({ ...stockFlowsSchema.shape, askedAt: z.number() }),
  async ask(codes) {
    const reply = await askRelay(`/stock-flows?codes=${codes.join(',')}`, rowsOf(stockFlowsSchema));
    return { ...reply, data: reply.data.map((flows) => ({ ...flows, askedAt: reply.askedAt })) };
  },
  dueAt: ({ askedAt }) => askedAt + STOCK_FLOWS_REFRESH,
});
