import { ageOf } from '@/domain/age';
import type { StockFlows } from '@/domain/contract';

import { fundamentalsCall, type StockRows, type StockSources } from './perStock';
import type { Watch } from './watches';

/** They come with the fundamentals that a watched stock has anyway, so a reply waits only for what is missing or late. */
export function createStockFlows(sources: StockSources): StockRows<StockFlows> {
  const row = ({ code }: Watch): StockFlows | undefined => sources.fundamentals.peek(code)?.value.flows ?? undefined;
  return {
    row,
    flaw: ({ code }) => sources.fundamentals.peek(code)?.value.flows === null && 'gives no net buying',
    calls(watch) {
      const { state } = ageOf('stockFlows', row(watch)?.fetchedAt ?? null, sources.clock.now());
      return watch.held && state !== 'CURRENT' ? [fundamentalsCall(sources, watch)] : [];
    },
  };
}
