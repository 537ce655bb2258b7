import type { FastifyReply } from 'fastify';

import { sendOnce } from './send';

const COMMA = Buffer.from(',');

/** Sends finished JSON values, with commas between them, inside `open` and `close`. */
export function sendJoined(reply: FastifyReply, open: Buffer, values: Buffer[], close: Buffer): FastifyReply {
  const parts = [open];
  for (const json of values) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(json);
  }
  return sendOnce(reply, Buffer.concat([...parts, close]));
}
