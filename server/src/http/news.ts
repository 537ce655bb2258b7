import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { headlineSchema } from '@/domain/contract';

import { errorResponses } from './errors';
import { sendCached } from './send';
import type { NewsService } from '../news/service';

export const newsRoute: FastifyPluginAsyncZod<{ service: NewsService }> = async (app, { service }) => {
  const schema = {
    summary: 'The headlines of the last 24 hours, newest first, clustered and marked with the stocks that they name',
    response: { 200: z.array(headlineSchema), ...errorResponses },
  };

  app.get('/news', { schema }, async (_request, reply) => sendCached(reply, await service.headlines()));
};
