import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { todaySchema, type TodayBrief } from '@/domain/contract';

import { errorResponses } from './errors';
import { sendCached } from './send';

const schema = {
  summary: 'KOSPI’s direction and its inputs, the US semiconductor trend, pivots, gauges, FX and oil',
  response: { 200: todaySchema, ...errorResponses },
};

export const todayRoute: FastifyPluginAsyncZod<{ getToday(): Promise<TodayBrief> }> = async (app, { getToday }) => {
  app.get('/today', { schema }, async (_request, reply) => sendCached(reply, await getToday()));
};
