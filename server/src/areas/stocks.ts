import type { RelayPlugin } from '../context';
import { listingRoute } from '../http/listing';
import { pivotRoute } from '../http/pivot';
import { quoteRoute } from '../http/quote';

export const stocks: RelayPlugin = async (app, { context }) => {
  for (const route of [quoteRoute, pivotRoute, listingRoute]) await app.register(route, { context });
};
