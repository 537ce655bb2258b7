import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { SERIES_PERIODS, SERIES_SYMBOLS, seriesSchema } from '@/domain/contract';

import { errorResponses } from './errors';
import { sendCached } from './send';
import type { GetSeries } from '../indices/series';

const schema = {
  summary: 'Daily closes of an index or the exchange rate, ending with its latest value',
  querystring: z.object({
    symbol: z.enum(SERIES_SYMBOLS, `must be one of ${SERIES_SYMBOLS.join(', ')}`),
    period: z.enum(SERIES_PERIODS, `must be one of ${SERIES_PERIODS.join(', ')}`),
  }),
  response: { 200: seriesSchema, ...errorResponses },
};

export const seriesRoute: FastifyPluginAsyncZod<{ getSeries: GetSeries }> = async (app, { getSeries }) => {
  // Like codes, these are accepted in any case.
  app.addHook('preValidation', (request, _reply, done) => {
    const query = request.query as Record<string, unknown>;
    for (const name of ['symbol', 'period']) query[name] = String(query[name]).trim().toUpperCase();
    done();
  });
  app.get('/series', { schema }, async ({ query }, reply) =>
    sendCached(reply, await getSeries(query.symbol, query.period)),
  );
};
