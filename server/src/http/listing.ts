import * as z from 'zod/mini';

import { stockSchema } from '@/domain/contract';

import type { RelayPlugin } from '../context';
import { errorResponses } from './errors';
import { sendCached } from './send';

export const listingRoute: RelayPlugin = async (app, { context: { listing } }) => {
  const schema = {
    summary: 'Every KOSPI and KOSDAQ share and ETF',
    response: { 200: z.array(stockSchema), ...errorResponses },
  };

  app.get('/listing', { schema }, async (_request, reply) =>
    sendCached(reply, (listing.peek() ?? (await listing.require())).value),
  );
};
