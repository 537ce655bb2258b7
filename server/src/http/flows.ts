import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { flowsSchema, type Flows, type Market } from '@/domain/contract';

import { errorResponses } from './errors';
import { choiceParameter } from './parameters';
import { sendCached } from './send';

const schema = {
  summary: 'Net buying, program trading and breadth on KOSPI or KOSDAQ, with the credit spread and the rate gap',
  querystring: z.object({ market: z.optional(choiceParameter<Market>(['KOSPI', 'KOSDAQ'])) }),
  response: { 200: flowsSchema, ...errorResponses },
};

export const flowsRoute: FastifyPluginAsyncZod<{ getFlows(market: Market): Promise<Flows> }> = async (
  app,
  { getFlows },
) => {
  app.get('/flows', { schema }, async ({ query }, reply) => sendCached(reply, await getFlows(query.market ?? 'KOSPI')));
};
