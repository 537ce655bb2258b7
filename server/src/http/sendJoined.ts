import type { FastifyReply } from 'fastify';

import { sendOnce } from './send';

const COMMA = ','.charCodeAt(0);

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

/** Sends finished JSON values, with commas between them, inside `open` and `close`. */
export function sendJoined(reply: FastifyReply, open: Buffer, values: Buffer[], close: Buffer): FastifyReply {
  const commas = Math.max(0, values.length - 1);
  const size = values.reduce((sum, json) => sum + json.length, open.length + commas + close.length);
  const body = borrowBuffer(reply, size);
  body.set(open);
  let at = open.length;
  for (const json of values) {
    body.set(json, at);
    at += json.length;
    body[at++] = COMMA;
  }
  body.set(close, size - close.length);
  return sendOnce(reply, body);
}
