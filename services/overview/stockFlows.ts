import { rowsOf, stockFlowsSchema } from '@/domain/contract';
import { nextRefresh } from '@/domain/refresh';
import { MINUTE, SECOND } from '@/domain/time';
import { createStockResource } from '@/services/quotes/stockResource';
import { wantedCodes } from '@/services/quotes/wantedCodes';
import { askRelay } from '@/services/relay/ask';
import { TURN } from '@/services/relay/turn';

/** They change once a day, in the evening. */
const PACE = { trading: 10 * MINUTE, closed: 10 * MINUTE };
/** The relay leaves out a stock whose flows it is still reading. */
const WHILE_INCOMPLETE = 15 * SECOND;

const rows = rowsOf(stockFlowsSchema);

export const stockFlowsResource = createStockResource({
  name: 'stock-flows',
  row: stockFlowsSchema,
  ask: (codes) => askRelay(`/stock-flows?codes=${codes.join(',')}`, rows),
  refreshAt: ({ data, askedAt }) =>
    wantedCodes.get().every((code) => data[code]) ? nextRefresh(PACE, askedAt, TURN) : askedAt + WHILE_INCOMPLETE,
});
