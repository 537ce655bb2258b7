import * as z from 'zod/mini';

import { errorSchema, pivotSchema } from '@/domain/contract';

import type { RelayPlugin } from '../context';
import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { sendOnce } from './send';

export const pivotRoute: RelayPlugin = async (app, { context: { stockPivots } }) => {
  const schema = {
    summary: "A stock's support and resistance, from its last regular session",
    querystring: z.object({ code: codesParameter(1) }),
    response: { 200: pivotSchema, 404: errorSchema, ...errorResponses },
  };

  app.get('/pivot', { schema }, async (request, reply) =>
    sendOnce(reply, Buffer.from(JSON.stringify(await stockPivots(request.query.code[0]!)))),
  );
};
