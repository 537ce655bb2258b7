import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { errorSchema, INDEX_SYMBOLS, isIndexSymbol, parseCode, SERIES_PERIODS, seriesSchema } from '@/domain/contract';

import { errorResponses } from './errors';
import { choiceParameter, typedParameter } from './parameters';
import { sendCached } from './send';
import type { Periods } from '../indices/series';

const schema = {
  summary: 'Daily closes of an index, the exchange rate or a stock, ending with its latest value',
  querystring: z.object({
    symbol: typedParameter(`one of ${INDEX_SYMBOLS.join(', ')}, or a stock code`, (text) =>
      isIndexSymbol(text) ? text : parseCode(text),
    ),
    period: choiceParameter(SERIES_PERIODS),
  }),
  response: { 200: seriesSchema, 404: errorSchema, ...errorResponses },
};

export const seriesRoute: FastifyPluginAsyncZod<{
  getSeries(symbol: string, client: string): Promise<Periods>;
}> = async (app, { getSeries }) => {
  app.get('/series', { schema }, async ({ query, ip }, reply) =>
    sendCached(reply, (await getSeries(query.symbol, ip))[query.period]),
  );
};
