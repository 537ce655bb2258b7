import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { headlineSchema } from '@/domain/contract';

import type { NewsDesk } from '../news/desk';
import { errorResponses } from './errors';
import { sendCached } from './send';

export const newsRoute: FastifyPluginAsyncZod<{ desk: NewsDesk }> = async (app, { desk }) => {
  const schema = {
    summary: 'The headlines of the last 24 hours, newest first, clustered and marked with the stocks that they name',
    response: { 200: z.array(headlineSchema), ...errorResponses },
  };

  app.get('/news', { schema }, async (_request, reply) => sendCached(reply, await desk.headlines()));
};
