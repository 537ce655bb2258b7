import type { SeriesPoint } from '@/domain/contract';
import { percentChange, roundTo } from '@/domain/numbers';
import { kstDate, SECOND, shiftDate } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { messageOf } from '../errors';
import type { Warn } from '../health';
import { hasOpened } from './sessions';
import { fetchCloses, usIndexTable } from '../providers/portal/closes';
import { fetchDailyBars } from '../providers/portal/dailyBars';
import {
  fetchFx,
  fetchKospi,
  fetchOil,
  fetchUsReadings,
  US_INDICES,
  US_STOCKS,
  type Reading,
} from '../providers/portal/readings';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

/** Nothing here is polled: a source is read when someone asks, and at most this often. */
export const READING_LIFE = 15 * SECOND;
const RECENT_DAYS = 14;

/** By the portal's codes. A row that a reply lost keeps the time of its own last read. */
export type UsReadings = Record<string, Held<Reading> | undefined>;

export interface Readings {
  /** Null when the row is cleared for the next session, and the last one's close was never seen. */
  kospi: LastGood<Reading | null>;
  oil: LastGood<Reading | null>;
  fx: LastGood<Reading | null>;
  usIndices: LastGood<UsReadings>;
  usStocks: LastGood<UsReadings>;
}

/** The move that the last two closes make. */
export function readingFromCloses(closes: SeriesPoint[]): Reading | null {
  const [before, last] = closes.slice(-2);
  if (!before || !last) return null;
  const pct = roundTo(percentChange(before.value, last.value), 2);
  return { ...last, pct, base: before.value, asOf: null, isReset: false };
}

/** A cleared row still shows the last close. What is held stands in for it only if it ends on that price. */
function orLastSession(row: Reading, held: Reading | null | undefined): Reading | null {
  if (row.isReset) return held?.value === row.value ? held : null;
  // The very same move under a later date is the last session's, restamped on a day without one.
  const isRestamped = held && row.date > held.date && row.pct !== 0 && row.value === held.value && row.pct === held.pct;
  return isRestamped ? held : row;
}

/** What KOSPI's row shows before the open is unknown, so anything struck by then counts as cleared. */
export function isCleared({ isReset, date, asOf }: Reading): boolean {
  return isReset || !hasOpened(date, asOf ?? Infinity);
}

export function createReadings({ cache, clock, portal }: Runtime): Readings {
  function single(name: string, fetchRow: (warn: Warn) => Promise<Reading>): LastGood<Reading | null> {
    return cache({
      name,
      max: 1,
      fresh: READING_LIFE,
      load: async (_key, { previous, warn }) => orLastSession(await fetchRow(warn), previous?.value),
    });
  }

  async function recentCloses(kind: 'index' | 'stock', code: string, warn: Warn): Promise<SeriesPoint[]> {
    if (kind === 'index') return fetchCloses(portal, usIndexTable(code), RECENT_DAYS, warn);
    const to = kstDate(clock.now());
    const bars = await fetchDailyBars(portal, `foreign/item/${code}`, { from: shiftDate(to, -RECENT_DAYS), to }, warn);
    return bars.map(({ date, close }) => ({ date, value: close }));
  }

  /** For a row that was cleared before this relay saw its close. */
  async function fromHistory(kind: 'index' | 'stock', code: string, row: Reading, warn: Warn): Promise<Reading | null> {
    try {
      const closes = await recentCloses(kind, code, warn);
      const reading = orLastSession(row, readingFromCloses(closes.filter(({ date }) => date < row.date)));
      if (!reading) warn(`the history of ${code} does not end on its last close`);
      return reading;
    } catch (error) {
      warn(`the history of ${code} failed: ${messageOf(error)}`);
      return null;
    }
  }

  function us(name: string, kind: 'index' | 'stock', codes: string[]): LastGood<UsReadings> {
    return cache({
      name,
      max: 1,
      fresh: READING_LIFE,
      async load(_key, { previous, warn }) {
        const fetchedAt = clock.now();
        const rows = await fetchUsReadings(portal, kind, codes, warn);
        const readings: UsReadings = { ...previous?.value };
        const updates = Object.entries(rows).map(async ([code, row]) => {
          const value = orLastSession(row, readings[code]?.value) ?? (await fromHistory(kind, code, row, warn));
          readings[code] = value ? { value, fetchedAt } : undefined;
        });
        await Promise.all(updates);
        return readings;
      },
    });
  }

  return {
    kospi: single('kospi', async (warn) => {
      const row = await fetchKospi(portal, warn);
      return { ...row, isReset: isCleared(row) };
    }),
    fx: single('fx', (warn) => fetchFx(portal, warn)),
    oil: single('oil', (warn) => fetchOil(portal, warn)),
    usIndices: us('us-indices', 'index', Object.values(US_INDICES)),
    usStocks: us('us-stocks', 'stock', Object.values(US_STOCKS)),
  };
}

/** A held null is nothing to show. */
export function present<T>(held: Held<T | null> | undefined): Held<T> | undefined {
  return held?.value ? (held as Held<T>) : undefined;
}
