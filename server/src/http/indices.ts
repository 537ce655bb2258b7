import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { indexQuoteSchema, type IndexQuote } from '@/domain/contract';

import { errorResponses } from './errors';
import { sendCached } from './send';

const schema = {
  summary: 'The latest value of each index and of the exchange rate. One that is lost is left out',
  response: { 200: z.array(indexQuoteSchema), ...errorResponses },
};

export const indicesRoute: FastifyPluginAsyncZod<{ getIndices(): Promise<IndexQuote[]> }> = async (
  app,
  { getIndices },
) => {
  app.get('/indices', { schema }, async (_request, reply) => sendCached(reply, await getIndices()));
};
