import type { FastifyInstance } from 'fastify';

import { SAMPLE_HEADER } from '@/domain/contract';
import { DAY, SECOND } from '@/domain/time';

import type { Runtime } from '../runtime';

/** The web app has pages at these paths too, chosen by the request's `Accept`. */
export const SHARED_WITH_APP = /^\/(today|flows|news)(\?|$)/;

/** Headers of every reply, errors included. */
export async function addCommonHeaders(app: FastifyInstance, { clock, settings }: Runtime): Promise<void> {
  let second = NaN;
  let date = '';

  app.addHook('onRequest', (request, reply, done) => {
    const now = Math.floor(clock.now() / SECOND);
    if (now !== second) [second, date] = [now, new Date(now * SECOND).toUTCString()];
    reply.header('date', date);
    // The app sets its clock from `Date`, so no cache may answer without asking.
    reply.header('cache-control', 'no-cache');
    reply.header('vary', SHARED_WITH_APP.test(request.url) ? 'Accept, Accept-Encoding' : 'Accept-Encoding');
    reply.header('x-content-type-options', 'nosniff');
    if (settings.sample) reply.header(SAMPLE_HEADER, '1');
    done();
  });

  await app.register(import('@fastify/cors'), {
    methods: 'GET, HEAD',
    exposedHeaders: `Date, Age, ETag, Retry-After, ${SAMPLE_HEADER}`,
    maxAge: DAY / SECOND,
  });
}
