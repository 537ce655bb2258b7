import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { headlineSchema, newsChangesSchema, NO_EDITION } from '@/domain/contract';

import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { sendCached, sendOnce } from './send';
import { HttpError } from '../errors';
import type { NewsService } from '../news/service';

export const newsRoute: FastifyPluginAsyncZod<{ service: NewsService }> = async (app, { service }) => {
  const schema = {
    summary: 'The headlines of the last 24 hours, newest first, grouped and marked with the stocks that they name',
    description:
      '`codes` gives those stocks’ headlines alone, and with `latest=1` only the latest of each that is not filler. ' +
      `\`since\` gives an object instead, with what changed since that edition; start with \`${NO_EDITION}\`.`,
    querystring: z.partial(
      z.object({
        codes: codesParameter(),
        latest: z.literal('1', 'give 1, or leave it out'),
        since: z.string('give it once'),
      }),
    ),
    response: { 200: z.union([z.array(headlineSchema), newsChangesSchema]), ...errorResponses },
  };

  app.get('/news', { schema }, async ({ query: { codes, latest, since } }, reply) => {
    if (codes && since !== undefined) throw new HttpError(400, 'Give either codes or since, not both.');
    if (codes) return sendOnce(reply, Buffer.from(await service.ofStocks(codes, latest === '1')));
    if (latest) throw new HttpError(400, 'Give codes with latest.');
    return sendCached(reply, await (since === undefined ? service.headlines() : service.changes(since)));
  });
};
