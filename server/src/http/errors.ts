import type { Duplex } from 'node:stream';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { errorSchema, MAX_CODES } from '@/domain/contract';

import { HttpError } from '../errors';
import { JSON_TYPE } from './send';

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

const TOO_LONG = JSON.stringify({ message: `The request is too long. Give at most ${MAX_CODES} codes.` });

/** Node refuses an oversized request line before any route sees it. This makes that a 400 like the others. */
export function refuseOversized(error: NodeJS.ErrnoException, socket: Duplex): void {
  if (error.code !== 'HPE_HEADER_OVERFLOW' || !socket.writable) return;
  const headers = `content-type: ${JSON_TYPE}\r\ncontent-length: ${TOO_LONG.length}\r\nconnection: close`;
  socket.write(`HTTP/1.1 400 Bad Request\r\n${headers}\r\n\r\n${TOO_LONG}`);
  socket.destroy();
}
