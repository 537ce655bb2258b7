import type { RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { MINUTE } from '@/domain/time';

import { HttpError } from '../errors';
import type { Runtime } from '../runtime';

const ADDRESSES_COUNTED = 20_000;
const NO_COUNT_HEADERS = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

/** Each relay counts by itself, and in Redis too where they share one, so a limit still holds while that is away. */
export async function addRateLimit(app: FastifyInstance, { settings, store: { redis } }: Runtime): Promise<void> {
  const limit: RateLimitPluginOptions = {
    max: settings.rateLimit,
    timeWindow: MINUTE,
    addHeadersOnExceeding: NO_COUNT_HEADERS,
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, `More than ${max} requests a minute from this address. Try again in ${after}.`),
  };
  const rateLimit = import('@fastify/rate-limit');
  await app.register(rateLimit, { ...limit, cache: ADDRESSES_COUNTED });
  if (redis) await app.register(rateLimit, { ...limit, redis, skipOnError: true });
}
