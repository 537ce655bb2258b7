import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { flowsSchema, todaySchema, type Flows, type TodayBrief } from '@/domain/contract';

import { errorResponses } from './errors';
import { sendCached } from './send';

interface Overview {
  getToday(): Promise<TodayBrief>;
  getFlows(): Promise<Flows>;
}

const today = {
  summary: 'KOSPI’s direction and its inputs, the US semiconductor trend, pivots, gauges, FX and oil',
  response: { 200: todaySchema, ...errorResponses },
};
const flows = {
  summary: 'Net buying, program trading and breadth on KOSPI, with the credit spread and the rate gap',
  response: { 200: flowsSchema, ...errorResponses },
};

export const overviewRoutes: FastifyPluginAsyncZod<Overview> = async (app, { getToday, getFlows }) => {
  app.get('/today', { schema: today }, async (_request, reply) => sendCached(reply, await getToday()));
  app.get('/flows', { schema: flows }, async (_request, reply) => sendCached(reply, await getFlows()));
};
