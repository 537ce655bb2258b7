import type { RelayPlugin } from '../context';
import { overviewRoutes } from '../http/overview';
import { seriesRoute } from '../http/series';
import { createFlows } from '../indices/flows';
import { createReadings } from '../indices/readings';
import { createSeries } from '../indices/series';
import { createToday } from '../indices/today';

/** `/series`, `/today` and `/flows`. The first two share their live readings, so they always agree. */
export const market: RelayPlugin = async (app, { context }) => {
  const readings = createReadings(context);
  await app.register(seriesRoute, { getSeries: createSeries(context, readings) });
  await app.register(overviewRoutes, { getToday: createToday(context, readings), getFlows: createFlows(context) });
};
