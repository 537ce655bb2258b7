import * as z from 'zod/mini';

import { quoteSchema } from '@/domain/contract';

import type { RelayPlugin } from '../context';
import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { sendJoined } from './sendJoined';

const [OPEN, CLOSE] = [Buffer.from('['), Buffer.from(']')];

export const quoteRoute: RelayPlugin = async (app, { context: { quotes } }) => {
  const schema = {
    summary: 'Quotes in the order asked; unknown codes are left out',
    querystring: z.object({ codes: codesParameter() }),
    response: { 200: z.array(quoteSchema), ...errorResponses },
  };

  app.get('/quote', { schema }, (request, reply) => {
    const served = quotes.serve(request.query.codes);
    if (Array.isArray(served)) sendJoined(reply, OPEN, served, CLOSE);
    else served.then((late) => sendJoined(reply, OPEN, late, CLOSE)).catch((error) => reply.send(error));
  });
};
