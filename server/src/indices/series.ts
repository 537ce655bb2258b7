import { INDEX_KINDS, isFinal } from '@/domain/age';
import type { IndexSeries, IndexSymbol, SeriesPeriod, SeriesPoint } from '@/domain/contract';
import { cutPeriod } from '@/domain/series';

import type { Histories } from './histories';
import { toIndexQuote, type GetLatest, type Latest } from './latest';
import { memoByKey } from './memo';
import type { InstrumentRow } from '../providers/portal/instruments';
import type { Held } from '../store/types';

export type Periods = Record<SeriesPeriod, IndexSeries>;

export function inPeriods(year: Omit<IndexSeries, 'period'>): Periods {
  const cut = (period: SeriesPeriod): IndexSeries => ({ ...year, period, points: cutPeriod(year.points, period) });
  return { '1M': cut('1M'), '3M': cut('3M'), '1Y': cut('1Y') };
}

/**
 * The closes before a row's session, and then the row. A history's newest point can be from the middle of its day,
 * so it stays only if the row is measured from it. A US history gains a day only once that has ended.
 */
export function endingWith(
  symbol: IndexSymbol,
  history: Held<SeriesPoint[]>,
  { date, value, base }: InstrumentRow,
): SeriesPoint[] {
  const newest = history.value.at(-1)!;
  const isClose =
    newest.value === base || (INDEX_KINDS[symbol] === 'us' && isFinal('us', newest.date, history.fetchedAt));
  return [...history.value.filter((close) => close.date < date && (isClose || close !== newest)), { date, value }];
}

/** With no latest value nothing vouches for a history's end, and a figure with no read time is late. */
const UNVOUCHED = { change: null, changePct: null, asOf: null, fetchedAt: null };

function assemble(symbol: IndexSymbol, history: Held<SeriesPoint[]>, latest: Latest): Periods {
  const { change, changePct, asOf, fetchedAt } = latest ? toIndexQuote(latest) : UNVOUCHED;
  const points = latest ? endingWith(symbol, history, latest.value) : history.value;
  return inPeriods({ symbol, points, change, changePct, asOf, fetchedAt });
}

/** Throws a 503 when an instrument has no history. The same reply is the same object. */
export function createIndexSeries(
  histories: Histories,
  getLatest: GetLatest,
): (symbol: IndexSymbol) => Promise<Periods> {
  const periods = memoByKey(assemble);
  return async (symbol) => periods(symbol, ...(await Promise.all([histories[symbol](), getLatest(symbol)])));
}
