import * as z from 'zod/mini';

import { closeOn, lastEnded, type FigureKind, type MovingKind } from '@/domain/age';
import type { Market, SeriesPoint } from '@/domain/contract';
import { percentChange, roundTo } from '@/domain/numbers';
import { kstDate, MINUTE, shiftDate } from '@/domain/time';

import { createFreezeGuard } from './freezeGuard';
import type { Histories } from './histories';
import { createSingle } from './single';
import type { LastGood } from '../cache/lastGood';
import { messageOf } from '../errors';
import type { Warn } from '../health';
import { fetchCloses, fetchOilSettlement, usIndexTable } from '../providers/portal/closes';
import { closeOf, fetchDailyBars } from '../providers/portal/dailyBars';
import {
  fetchFx,
  fetchKoreanIndex,
  fetchOil,
  fetchUsRows,
  instrumentRowSchema,
  US_INDICES,
  US_STOCKS,
  type InstrumentRow,
} from '../providers/portal/instruments';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

const RECENT_DAYS = 14;

type InstrumentKind = MovingKind & FigureKind;

/** Null when the row is reset for the next session, and the last one's close cannot be had. */
export type HeldRow = Held<InstrumentRow | null>;
/** By the portal's codes. A row that a reply lost keeps the time of its own last read. */
export type UsRows = Record<string, HeldRow | undefined>;

/** Each holds its instruments' running session, or else their last one. */
export type Instruments = Record<Market | 'fx' | 'oil', LastGood<InstrumentRow | null>> &
  Record<'usIndices' | 'usStocks', LastGood<UsRows>> & { oilSettlement: LastGood<InstrumentRow> };

/** A held null is nothing to show. */
export function unlessNull<T>(held: Held<T | null> | undefined): Held<T> | undefined {
  return held?.value ? (held as Held<T>) : undefined;
}

export const changeOf = ({ value, base }: InstrumentRow): number | null => base && roundTo(value - base, 2);

/** The move that the last two closes make. */
export function rowFromCloses(closes: SeriesPoint[]): InstrumentRow | null {
  const [before, last] = closes.slice(-2);
  if (!before || !last) return null;
  const pct = roundTo(percentChange(before.value, last.value), 2);
  return { ...last, pct, base: before.value, asOf: null, volume: null, isTrading: false, isReset: false };
}

/** The session before the one that a reset row waits for, from a history. */
type Recall = (reset: InstrumentRow, warn: Warn) => Promise<InstrumentRow | null>;
type ToSession = (row: InstrumentRow, previous: HeldRow | undefined, warn: Warn) => Promise<InstrumentRow | null>;

const recallFrom =
  (read: (warn: Warn) => Promise<SeriesPoint[]>): Recall =>
  async (reset, warn) =>
    rowFromCloses((await read(warn)).filter(({ date }) => date < reset.date));

/** The running or last session that a row stands for. */
async function sessionOf(
  row: InstrumentRow,
  held: InstrumentRow | null | undefined,
  recall: Recall,
  warn: Warn,
): Promise<InstrumentRow | null> {
  // The portal restamps a row that has not traded, even on a later day, and a reset row still shows the last close.
  const isUnmoved = row.value === held?.value && (row.isReset || (row.pct === held.pct && row.volume === held.volume));
  if (isUnmoved) return { ...held, isTrading: row.isTrading };
  if (!row.isReset) return row;
  const recalled = await recall(row, warn).catch((error) => warn(`its history failed: ${messageOf(error)}`));
  if (recalled?.value === row.value) return recalled;
  warn(`its history does not end on its last close, ${row.value}`);
  return null;
}

function createToSession({ clock }: Runtime, kind: InstrumentKind, recall: Recall): ToSession {
  const unlessFrozen = createFreezeGuard<InstrumentRow>(clock, kind, ({ date, value, volume, isTrading, asOf }) => ({
    figures: [value, volume, isTrading],
    tradingOn: isTrading ? date : null,
    // A session recalled from a history has only its date.
    struckAt: asOf ?? closeOn(kind, date),
  }));
  return async (row, previous, warn) => {
    const session = await sessionOf(row, previous?.value, recall, warn);
    return session && unlessFrozen(session, previous);
  };
}

export function createInstruments(runtime: Runtime, histories: Histories): Instruments {
  const { clock, portal } = runtime;
  const rowSchema = z.nullable(instrumentRowSchema);

  function single(
    name: string,
    kind: InstrumentKind,
    fetchRow: (warn: Warn) => Promise<InstrumentRow>,
    recall: Recall,
  ): LastGood<InstrumentRow | null> {
    const toSession = createToSession(runtime, kind, recall);
    return createSingle(runtime, {
      name,
      schema: rowSchema,
      load: async (_key, { previous, warn }) => toSession(await fetchRow(warn), previous, warn),
    });
  }

  async function usCloses(kind: 'index' | 'stock', code: string, warn: Warn): Promise<SeriesPoint[]> {
    if (kind === 'index') return fetchCloses(portal, usIndexTable(code), RECENT_DAYS, warn);
    const to = kstDate(clock.now());
    const bars = await fetchDailyBars(portal, { chart: 'usStock', code, from: shiftDate(to, -RECENT_DAYS), to }, warn);
    return bars.map(closeOf);
  }

  function us(name: string, kind: 'index' | 'stock', codes: string[]): LastGood<UsRows> {
    const toSessions = codes.map((code) =>
      createToSession(
        runtime,
        'us',
        recallFrom((warn) => usCloses(kind, code, warn)),
      ),
    );
    return createSingle<UsRows>(runtime, {
      name,
      schema: z.record(z.string(), z.object({ value: rowSchema, fetchedAt: z.number() })),
      async load(_key, { previous, warn }) {
        const fetchedAt = clock.now();
        const read = await fetchUsRows(portal, kind, codes, warn);
        const rows: UsRows = { ...previous?.value };
        const updates = codes.map(async (code, index) => {
          const warnOf: Warn = (problem) => warn(`${code}: ${problem}`);
          try {
            if (read[code]) rows[code] = { value: await toSessions[index]!(read[code], rows[code], warnOf), fetchedAt };
          } catch (error) {
            warnOf(messageOf(error));
          }
        });
        await Promise.all(updates);
        return rows;
      },
    });
  }

  const fromHistory = (symbol: keyof Histories): Recall => recallFrom(async () => (await histories[symbol]()).value);
  const korean = (market: Market): LastGood<InstrumentRow | null> =>
    single(market.toLowerCase(), 'koreanIndex', (warn) => fetchKoreanIndex(portal, market, warn), fromHistory(market));
  const oilSettlement = createSingle<InstrumentRow>(runtime, {
    name: 'oil-settlement',
    schema: instrumentRowSchema,
    fresh: ({ value, fetchedAt }, now) =>
      now - fetchedAt < (value.date >= lastEnded('oil', now) ? 10 * MINUTE : MINUTE),
    load: (_key, { warn }) => fetchOilSettlement(portal, warn),
  });

  return {
    KOSPI: korean('KOSPI'),
    KOSDAQ: korean('KOSDAQ'),
    fx: single('fx', 'fx', (warn) => fetchFx(portal, warn), fromHistory('USDKRW')),
    oil: single(
      'oil',
      'oil',
      (warn) => fetchOil(portal, warn),
      async () => (await oilSettlement.require()).value,
    ),
    oilSettlement,
    usIndices: us('us-indices', 'index', Object.values(US_INDICES)),
    usStocks: us('us-stocks', 'stock', Object.values(US_STOCKS)),
  };
}
