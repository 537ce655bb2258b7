import { isIndexSymbol } from '@/domain/contract';

import type { RelayPlugin } from '../context';
import { flowsRoute } from '../http/flows';
import { indicesRoute } from '../http/indices';
import { seriesRoute } from '../http/series';
import { todayRoute } from '../http/today';
import { createCrowding } from '../indices/crowding';
import { createFlows } from '../indices/flows';
import { createHistories } from '../indices/histories';
import { createInstruments } from '../indices/instruments';
import { createIndices, createLatest } from '../indices/latest';
import { createIndexSeries } from '../indices/series';
import { createStockSeries } from '../indices/stockSeries';
import { createToday } from '../indices/today';
import { startMarketJobs } from '../jobs/market';

export const market: RelayPlugin = async (app, { context }) => {
  const { clock, kospiBars } = context;
  const histories = createHistories(context, kospiBars);
  const instruments = createInstruments(context, histories);
  const getLatest = createLatest(clock, instruments, histories);
  const crowding = createCrowding(context);
  const getToday = createToday(context, { ...instruments, getLatest, kospiBars, crowding });
  const [ofIndex, ofStock] = [createIndexSeries(histories, getLatest), createStockSeries(context, context)];

  startMarketJobs(context, crowding, getToday);
  await app.register(indicesRoute, { getIndices: createIndices(getLatest) });
  await app.register(seriesRoute, {
    getSeries: (symbol, client) => (isIndexSymbol(symbol) ? ofIndex(symbol) : ofStock(symbol, client)),
  });
  await app.register(todayRoute, { getToday });
  await app.register(flowsRoute, { getFlows: createFlows(context, kospiBars) });
};
