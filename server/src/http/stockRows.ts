import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

import { intradaySchema, pivotSchema, stockFlowsSchema } from '@/domain/contract';

import { codesParameter } from './codes';
import { errorResponses } from './errors';
import { sendOnce } from './send';
import type { GetRows } from '../quotes/perStock';

function rowsRoute<Row>(
  path: string,
  row: z.ZodMiniType<Row>,
  what: string,
): FastifyPluginAsyncZod<{ getRows: GetRows<Row> }> {
  const schema = {
    summary: `${what}, in the order asked; unknown codes and those not ready yet are left out`,
    querystring: z.object({ codes: codesParameter() }),
    response: { 200: z.array(row as z.ZodMiniType), ...errorResponses },
  };

  return async (app, { getRows }) => {
    app.get(path, { schema }, async (request, reply) =>
      sendOnce(reply, Buffer.from(JSON.stringify(await getRows(request.query.codes, request)))),
    );
  };
}

export const pivotsRoute = rowsRoute('/pivots', pivotSchema, 'Support and resistance');
export const intradayRoute = rowsRoute('/intraday', intradaySchema, "Today's lines");
export const stockFlowsRoute = rowsRoute('/stock-flows', stockFlowsSchema, 'Five days of net buying, in shares');
