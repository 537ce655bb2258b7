import { CROWDING_STOCKS } from '@/domain/indicators';

import type { Portal } from './client';
import { fieldsOf, toInstant, toNumber, toText, type Fields } from './values';
import { SourceError } from '../../errors';

const MILLION = 1e6;

export interface TopTurnovers {
  /** Null when the rows do not say. */
  struckAt: number | null;
  /** In won. */
  turnovers: number[];
}

function turnoverOf(row: Fields): number {
  const millions = toNumber(row.accumulatedTradingValue);
  const won = toNumber(row.accumulatedTradingValueRaw) ?? (millions === null ? null : millions * MILLION);
  if (won !== null && toText(row.stockEndType)) return won;
  throw new SourceError(
    `one of the most traded shares has no ${won === null ? 'accumulatedTradingValue' : 'stockEndType'}`,
  );
}

/** The ten most traded KOSPI shares, without ETFs and ETNs. A lost row fails them all: the sum would be too small. */
export async function fetchTopTurnovers(portal: Portal): Promise<TopTurnovers> {
  // Despite its name, this list is by traded value. More than half of its rows can be ETFs.
  const { stocks } = fieldsOf(await portal.get('mobile', '/api/stocks/priceTop/KOSPI?page=1&pageSize=60'));
  const rows = Array.isArray(stocks) ? stocks.map(fieldsOf) : [];
  const shares = rows.filter((row) => (toText(row.stockEndType) ?? 'stock') === 'stock').slice(0, CROWDING_STOCKS);
  if (shares.length < CROWDING_STOCKS) throw new SourceError(`the list "stocks" has only ${shares.length} shares`);
  return { struckAt: toInstant(shares[0]!.localTradedAt), turnovers: shares.map(turnoverOf) };
}
