import { INDEX_KINDS, isCurrent, isFinal, latestHours, marketOf } from '@/domain/age';
import { INDEX_SYMBOLS, type IndexQuote, type IndexSymbol, type SeriesPoint } from '@/domain/contract';
import { kstIso } from '@/domain/time';

import type { Histories } from './histories';
import { changeOf, rowFromCloses, unlessNull, type HeldRow, type Instruments } from './instruments';
import { memoByKey, memoLast } from './memo';
import type { Clock } from '../clock';
import { HttpError } from '../errors';
import { US_INDICES, type InstrumentRow } from '../providers/portal/instruments';
import type { Held } from '../store/types';

export type Latest = Held<InstrumentRow> | undefined;
/** An index's latest value. `/indices`, `/series` and `/today` all ask here, so they agree. */
export type GetLatest = (symbol: IndexSymbol) => Promise<Latest>;

export function createLatest(clock: Clock, instruments: Instruments, histories: Histories): GetLatest {
  async function rowOf(symbol: IndexSymbol): Promise<HeldRow | undefined> {
    if (symbol === 'KOSPI' || symbol === 'KOSDAQ') return instruments[symbol].get();
    return symbol === 'USDKRW' ? instruments.fx.get() : (await instruments.usIndices.get())?.value[US_INDICES[symbol]];
  }
  const lastOf = memoByKey((_symbol: IndexSymbol, { value, fetchedAt }: Held<SeriesPoint[]>) =>
    unlessNull({ value: rowFromCloses(value), fetchedAt }),
  );

  return async (symbol) => {
    const held = await rowOf(symbol);
    const [row, kind, now] = [unlessNull(held), INDEX_KINDS[symbol], clock.now()];
    const { date } = latestHours(marketOf(kind), now);
    if (held && isCurrent(kind, held.fetchedAt, now) && (row?.value.date ?? date) >= date) return row;
    // Only a Korean index's history follows a running session closely enough to stand in for it.
    const canStandIn = (readAt: number): boolean => kind === 'koreanIndex' || isFinal(kind, date, readAt);
    const history = canStandIn(now) ? await histories[symbol]().catch(() => undefined) : undefined;
    const last = history && canStandIn(history.fetchedAt) ? lastOf(symbol, history) : undefined;
    if (last?.value.date !== date) return row;
    // One that ends on a failed row's own value may have stopped with it.
    const isAhead =
      !row || row.value.date < date || (last.fetchedAt > row.fetchedAt && last.value.value !== row.value.value);
    return isAhead ? last : row;
  };
}

export function toIndexQuote({ value: row, fetchedAt }: Held<InstrumentRow>): Omit<IndexQuote, 'symbol'> & SeriesPoint {
  const { date, value, pct: changePct, asOf } = row;
  return {
    value,
    change: changeOf(row),
    changePct,
    date,
    asOf: asOf ? kstIso(asOf) : null,
    fetchedAt: kstIso(fetchedAt),
  };
}

function assemble(...rows: Latest[]): IndexQuote[] {
  const quotes = rows.flatMap((row, index) => (row ? { symbol: INDEX_SYMBOLS[index]!, ...toIndexQuote(row) } : []));
  if (quotes.length === 0) throw new HttpError(503, 'The portal is unavailable, and no index is held.');
  return quotes;
}

/** Throws a 503 when it has no index at all. The same reply is the same object. */
export function createIndices(getLatest: GetLatest): () => Promise<IndexQuote[]> {
  const reply = memoLast(assemble);
  return async () => reply(...(await Promise.all(INDEX_SYMBOLS.map(getLatest))));
}
