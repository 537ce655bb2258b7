import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { topIssuesSchema } from '@/domain/contract';

import { errorResponses } from './errors';
import { sendOnce } from './send';
import type { NewsService } from '../news/service';

export const topIssuesRoute: FastifyPluginAsyncZod<{ service: NewsService }> = async (app, { service }) => {
  const schema = {
    summary: 'Up to five stories, ranked by how many outlets carry them and how lately',
    response: { 200: topIssuesSchema, ...errorResponses },
  };

  app.get('/top-issues', { schema }, async (_request, reply) =>
    sendOnce(reply, Buffer.from(JSON.stringify(await service.topIssues()))),
  );
};
