import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { errorSchema, pivotSchema } from '@/domain/contract';

import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { sendOnce } from './send';
import type { Pivots } from '../quotes/pivots';

export const pivotRoute: FastifyPluginAsyncZod<{ pivots: Pivots }> = async (app, { pivots }) => {
  const schema = {
    summary: "A stock's support and resistance, from its last regular session",
    querystring: z.object({ code: codesParameter(1) }),
    response: { 200: pivotSchema, 404: errorSchema, ...errorResponses },
  };

  app.get('/pivot', { schema }, async (request, reply) =>
    sendOnce(reply, Buffer.from(JSON.stringify(await pivots.require(request.query.code[0]!, request)))),
  );
};
