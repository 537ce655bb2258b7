import { isCurrent } from '@/domain/age';
import type { StockFlows } from '@/domain/contract';
import { STOCK_FLOWS_REFRESH } from '@/domain/refresh';

import { fundamentalsCall, type StockRows, type StockSources } from './perStock';
import type { Watch } from './watches';

/**
 * They come with the fundamentals that a watched stock has anyway, so a reply waits only for what is missing, or would
 * turn late before the phone asks again.
 */
export function createStockFlows(sources: StockSources): StockRows<StockFlows> {
  const row = ({ code }: Watch): StockFlows | undefined => sources.fundamentals.peek(code)?.value.flows ?? undefined;
  return {
    row,
    flaw: ({ code }) => sources.fundamentals.peek(code)?.value.flows === null && 'gives no net buying',
    calls(watch) {
      const lasts = isCurrent('stockFlows', row(watch)?.fetchedAt ?? null, sources.clock.now() + STOCK_FLOWS_REFRESH);
      return watch.held && !lasts ? [fundamentalsCall(sources, watch)] : [];
    },
  };
}
