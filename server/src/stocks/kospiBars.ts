import { phaseAt } from '@/domain/market';
import { pivotBasisDate } from '@/domain/pivots';
import { settledAt } from '@/domain/quotes';
import { kstDate, MINUTE, shiftDate, type IsoDate } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import { fetchDailyBars, type DailyBar } from '../providers/portal/dailyBars';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

/** A year's chart starts at the last close on or before a year ago. */
const MONTHS_HELD = 13;

export function createKospiBars({ cache, clock, portal }: Runtime): LastGood<DailyBar[]> {
  return cache<DailyBar[]>({
    name: 'kospi-bars',
    max: 1,
    fresh({ fetchedAt }, now) {
      const { session, start } = phaseAt(now);
      return fetchedAt >= start && now - fetchedAt < (session === 'REGULAR' ? MINUTE : 10 * MINUTE);
    },
    async load(_key, { previous, warn }) {
      const to = kstDate(clock.now());
      const from = shiftDate(to, -MONTHS_HELD, 'month');
      const bars = await fetchDailyBars(portal, 'domestic/index/KOSPI', { from, to }, warn);
      const known = previous?.value.filter(({ date }) => date >= from) ?? [];
      const lastKnown = known.at(-1)?.date ?? '';
      if (bars.at(-1)!.date < lastKnown) throw new SourceError(`the daily bars no longer reach ${lastKnown}`);
      // A row that this reply lost is kept, unless it was read unfinished.
      const finished = known.filter(({ date }) => settledAt(date) <= previous!.fetchedAt);
      const byDate = new Map([...finished, ...bars].map((bar) => [bar.date, bar]));
      return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
    },
  });
}

/**
 * The pivots' basis day. KOSPI's bars know of a holiday that the calendar lacks, but only if they
 * were read after that day's session; otherwise the calendar decides.
 */
export function basisDateByBars(bars: Held<DailyBar[]> | undefined, now: number): IsoDate {
  const byCalendar = pivotBasisDate(now);
  if (!bars || bars.fetchedAt < settledAt(byCalendar)) return byCalendar;
  const today = kstDate(now);
  return bars.value.findLast(({ date }) => date < today || date === byCalendar)?.date ?? byCalendar;
}
