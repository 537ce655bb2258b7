import { nextSeriesRefresh } from '@/domain/chart';
import { seriesSchema, type IndexSeries } from '@/domain/contract';
import { mergePoints } from '@/domain/series';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';

import { chartChoice } from './choice';

/**
 * One year of an instrument, by symbol. The shorter periods are cut from it on the device, so a switch needs no
 * request and all three end on the same value.
 */
export const seriesResource: Resource<IndexSeries> = {
  name: 'series',
  schema: seriesSchema,
  async load(symbol, held) {
    const reply = await askRelay(`/series?symbol=${symbol}&period=1Y`, seriesSchema);
    const { data, sample } = reply;
    if (data.symbol !== symbol) throw new Error(`The relay sent ${data.symbol} for ${symbol}`);
    if (data.points.length === 0 && held?.sample === sample && held.data.points.length > 0) {
      throw new Error(`The relay sent no points for ${symbol}`);
    }
    return { ...reply, data: { ...data, points: mergePoints(data.points) } };
  },
  refreshAt: ({ data, askedAt }) => nextSeriesRefresh(data, askedAt, data.symbol === chartChoice.get().symbol),
};
