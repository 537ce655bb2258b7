import type { RelayPlugin } from '../context';
import { createFlows } from './flows';
import { createReadings } from './readings';
import { createSeries } from './series';
import { createToday } from './today';
import { overviewRoutes } from '../http/overview';
import { seriesRoute } from '../http/series';

/** `/series`, `/today` and `/flows`. The first two share their live readings, so they always agree. */
export const indices: RelayPlugin = async (app, { context }) => {
  const readings = createReadings(context);
  await app.register(seriesRoute, { getSeries: createSeries(context, readings) });
  await app.register(overviewRoutes, { getToday: createToday(context, readings), getFlows: createFlows(context) });
};
