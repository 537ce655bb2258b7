import { createHash } from 'node:crypto';
import { gzipSync, type ZlibOptions } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

export const JSON_TYPE = 'application/json; charset=utf-8';
/** Below this, gzip saves less than a packet. */
export const GZIP_FROM_BYTES = 1024;

/** A phone on a stand pays for every byte, all day. So the quick gzip is only for a relay that is busy. */
const TIGHT_GZIPS_A_SECOND = 200;
const TIGHT_GZIP = { level: 6 };
const QUICK_GZIP = { level: 1, windowBits: 14, memLevel: 7, chunkSize: 4000 };
let gzips = { second: 0, count: 0 };

function gzipOptions(): ZlibOptions {
  const second = Math.floor(performance.now() / 1000);
  if (second !== gzips.second) gzips = { second, count: 0 };
  return ++gzips.count > TIGHT_GZIPS_A_SECOND ? QUICK_GZIP : TIGHT_GZIP;
}

interface Encoded {
  plain: Buffer;
  gzip?: Buffer;
  etag: string;
}

const encodings = new WeakMap<object, Encoded>();

export function acceptsGzip(request: FastifyRequest): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(request.headers['accept-encoding'] ?? '');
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
  reply.type(JSON_TYPE);
  if (encoded.plain.length < GZIP_FROM_BYTES || !acceptsGzip(reply.request)) return reply.send(encoded.plain);
  return reply.header('content-encoding', 'gzip').send((encoded.gzip ??= gzipSync(encoded.plain)));
}

/** Sends JSON bytes that were made for this request alone. */
export function sendOnce(reply: FastifyReply, json: Buffer): void {
  reply.header('content-type', JSON_TYPE);
  if (json.length < GZIP_FROM_BYTES || !acceptsGzip(reply.request)) reply.send(json);
  else reply.header('content-encoding', 'gzip').send(gzipSync(json, gzipOptions()));
}
