import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';

import { quoteSchema } from '@/domain/contract';

import type { RelayPlugin } from '../context';
import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { sendOnce } from './send';

const [OPEN, COMMA, CLOSE] = Buffer.from('[,]') as unknown as [number, number, number];

/** Holds a full list. */
const SPARE_SIZE = 16 * 1024;
const MOST_SPARES = 64;
const spares: Buffer[] = [];

/** Node pools small buffers itself. A large one for each reply would keep the collector busy, so those are reused. */
function borrowBuffer(reply: FastifyReply, size: number): Buffer {
  if (size < Buffer.poolSize / 2 || size > SPARE_SIZE) return Buffer.allocUnsafe(size);
  const spare = spares.pop() ?? Buffer.allocUnsafeSlow(SPARE_SIZE);
  // By then the system has taken every byte.
  reply.raw.on('finish', () => spares.length < MOST_SPARES && spares.push(spare));
  return spare.subarray(0, size);
}

function sendQuotes(reply: FastifyReply, quotes: Buffer[]): void {
  const size = quotes.reduce((sum, json) => sum + json.length + 1, 1);
  const body = borrowBuffer(reply, Math.max(size, 2));
  let at = 0;
  for (const json of quotes) {
    body[at] = COMMA;
    body.set(json, at + 1);
    at += json.length + 1;
  }
  body[0] = OPEN;
  body[body.length - 1] = CLOSE;
  sendOnce(reply, body);
}

export const quoteRoute: RelayPlugin = async (app, { context: { quotes } }) => {
  const schema = {
    summary: 'Quotes in the order asked; unknown codes are left out',
    querystring: z.object({ codes: codesParameter() }),
    response: { 200: z.array(quoteSchema), ...errorResponses },
  };

  app.get('/quote', { schema, compress: false }, (request, reply) => {
    const served = quotes.serve(request.query.codes);
    if (Array.isArray(served)) sendQuotes(reply, served);
    else served.then((late) => sendQuotes(reply, late)).catch((error) => reply.send(error));
  });
};
