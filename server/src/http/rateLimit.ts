import type { FastifyInstance } from 'fastify';

import { MINUTE } from '@/domain/time';

import { HttpError } from '../errors';
import type { Plumbing } from '../plumbing';

const ADDRESSES_COUNTED = 20_000;
const NO_COUNT_HEADERS = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

/** Counted in Redis where relays share one. While that is away requests go uncounted, rather than unanswered. */
export async function addRateLimit(app: FastifyInstance, { settings, store }: Plumbing): Promise<void> {
  await app.register(import('@fastify/rate-limit'), {
    max: settings.rateLimit,
    timeWindow: MINUTE,
    cache: ADDRESSES_COUNTED,
    redis: store.redis,
    skipOnError: true,
    addHeadersOnExceeding: NO_COUNT_HEADERS,
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, `More than ${max} requests a minute from this address. Try again in ${after}.`),
  });
}
