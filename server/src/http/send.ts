import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

export const JSON_TYPE = 'application/json; charset=utf-8';
/** Below this, gzip saves less than a packet. */
const GZIP_FROM_BYTES = 1024;
/** At a bell some thousand replies are packed at once, and zlib's default state is 256 kB for each. */
const SMALL_STATE = { windowBits: 13, memLevel: 5, chunkSize: 4000 };

interface Encoded {
  plain: Buffer;
  gzipped?: Promise<Buffer>;
  etag: string;
}

const gzip = promisify(zlib.gzip);
const encodings = new WeakMap<object, Encoded>();

function acceptsGzip(request: FastifyRequest): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(request.headers['accept-encoding'] ?? '');
}

function send(reply: FastifyReply, json: Buffer, pack: (json: Buffer) => Promise<Buffer>): FastifyReply {
  reply.type(JSON_TYPE);
  if (json.length < GZIP_FROM_BYTES || !acceptsGzip(reply.request)) return reply.send(json);
  pack(json).then(
    (packed) => void reply.header('content-encoding', 'gzip').send(packed),
    (error) => void reply.send(error),
  );
  return reply;
}

function encode(value: object): Encoded {
  const plain = Buffer.from(JSON.stringify(value));
  const encoded = { plain, etag: `W/"${createHash('sha1').update(plain).digest('base64url')}"` };
  encodings.set(value, encoded);
  return encoded;
}

/**
 * Sends JSON with an ETag, gzipped where that is accepted. The work is done once for each object,
 * so pass the same one for as long as the reply is the same, and never change it.
 */
export function sendCached(reply: FastifyReply, value: object): FastifyReply {
  const encoded = encodings.get(value) ?? encode(value);
  reply.header('etag', encoded.etag);
  if (reply.request.headers['if-none-match']?.includes(encoded.etag.slice(2))) return reply.code(304).send();
  return send(reply, encoded.plain, (plain) => (encoded.gzipped ??= gzip(plain)));
}

/** Sends JSON bytes that were made for this request alone. */
export function sendOnce(reply: FastifyReply, json: Buffer): FastifyReply {
  return send(reply, json, (plain) => gzip(plain, SMALL_STATE));
}
