import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { errorSchema } from '@/domain/contract';

import { HttpError } from '../errors';

/** For a route's `schema.response`, beside its 200. */
export const errorResponses = { 400: errorSchema, 429: errorSchema, 503: errorSchema };

/** Logs the route's pattern only: a query says which stocks someone watches. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  const expected = status < 500 || error instanceof HttpError;
  if (!expected) request.log.error({ route: request.routeOptions.url, err: error }, 'request failed');
  if (status === 503) reply.header('retry-after', 5);
  const [invalid] = error.validation ?? [];
  const message = invalid ? `${invalid.instancePath.split('/')[1] ?? 'query'}: ${invalid.message}` : error.message;
  reply.code(status).send({ message: expected ? message : 'The relay met an error of its own.' });
}
