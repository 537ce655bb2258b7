import { nextSeriesRefresh } from '@/domain/chart';
import { isIndexSymbol, seriesSchema, type IndexSeries } from '@/domain/contract';
import { mergePoints } from '@/domain/series';
import { RelayError } from '@/integrations/relay/client';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { TURN } from '@/services/relay/turn';
import { watchlist } from '@/services/watchlist/watchlist';

import { chartChoice } from './choice';

export function isChartable(symbol: string): boolean {
  return isIndexSymbol(symbol) || watchlist.get().some(({ code }) => code === symbol);
}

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
    if (data.symbol !== symbol) throw new RelayError('REFUSED');
    if (data.points.length === 0 && held?.sample === sample && held.data.points.length > 0) {
      throw new RelayError('SOURCE_DOWN');
    }
    return { ...reply, data: { ...data, points: mergePoints(data.points) } };
  },
  refreshAt: ({ data, askedAt }) => nextSeriesRefresh(data, askedAt, data.symbol === chartChoice.get().symbol, TURN),
  worthKeeping: isChartable,
};
