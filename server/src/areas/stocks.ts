import type { RelayPlugin } from '../context';
import { listingRoute } from '../http/listing';
import { pivotRoute } from '../http/pivot';
import { quoteRoute } from '../http/quote';
import { intradayRoute, pivotsRoute, stockFlowsRoute } from '../http/stockRows';
import { startFetchAhead } from '../jobs/fetchAhead';
import { startListingRenewal } from '../jobs/listing';
import { startQuotePoller } from '../jobs/quotePoller';
import { createLines } from '../quotes/lines';
import { serveRows } from '../quotes/perStock';
import { createPivots } from '../quotes/pivots';
import { createStockFlows } from '../quotes/stockFlows';

export const stocks: RelayPlugin = async (app, { context }) => {
  const { budget, listing, quoteSource, watches } = context;
  const pivots = createPivots(context);

  startListingRenewal(context, listing);
  startQuotePoller(context, quoteSource, watches);
  startFetchAhead(context, pivots);
  app.addHook('onClose', async () => budget.stop());

  for (const route of [quoteRoute, listingRoute]) await app.register(route, { context });
  await app.register(pivotRoute, { pivots });
  await app.register(pivotsRoute, { getRows: serveRows(context, pivots) });
  await app.register(intradayRoute, { getRows: serveRows(context, createLines(context, quoteSource.table)) });
  await app.register(stockFlowsRoute, { getRows: serveRows(context, createStockFlows(context)) });
};
