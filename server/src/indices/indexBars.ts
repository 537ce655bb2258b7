import * as z from 'zod/mini';

import { isFinal, lastEnded, latestHours } from '@/domain/age';
import type { Market, SeriesPoint } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { kstDate, MINUTE, shiftDate, type IsoDate } from '@/domain/time';

import { createFreezeGuard } from './freezeGuard';
import { createSingle } from './single';
import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import { closeOf, dailyBarSchema, fetchDailyBars, type DailyBar } from '../providers/portal/dailyBars';
import { fetchKoreanIndex } from '../providers/portal/instruments';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

/** A year's chart starts at the last close on or before a year ago. */
export function chartDates(now: number): { from: IsoDate; to: IsoDate } {
  return { from: shiftDate(kstDate(now), -13, 'month'), to: kstDate(now) };
}

/** Thirteen months, oldest first, with today's unfinished bar. A finished day that they lack was a holiday. */
export function createIndexBars(runtime: Runtime, market: Market): LastGood<DailyBar[]> {
  const { clock, portal } = runtime;
  const unlessFrozen = createFreezeGuard<DailyBar[]>(clock, 'koreanIndex', (bars) => {
    const [before, last] = [bars.at(-2), bars.at(-1)!];
    return { figures: last, tradingOn: last.close === before?.close ? null : last.date };
  });

  return createSingle<DailyBar[]>(runtime, {
    name: `${market.toLowerCase()}-bars`,
    schema: z.array(dailyBarSchema).check(z.minLength(1)),
    fresh({ fetchedAt }, now) {
      const { session, start } = phaseAt(now);
      const isMoving = session === 'REGULAR' || !isFinal('koreanIndex', latestHours('korea', now).date, fetchedAt);
      return fetchedAt >= start && now - fetchedAt < (isMoving ? MINUTE : 10 * MINUTE);
    },
    async load(_key, { previous, warn }) {
      const [dates, expected] = [chartDates(clock.now()), lastEnded('korea', clock.now())];
      const read = await fetchDailyBars(portal, { chart: 'index', code: market, ...dates }, warn);
      const last = unlessFrozen(read, previous).at(-1)!;
      const known = previous?.value.filter(({ date }) => date >= dates.from) ?? [];
      const lastKnown = known.at(-1)?.date ?? '';
      if (last.date < lastKnown) throw new SourceError(`the daily bars no longer reach ${lastKnown}`);
      // Over a holiday that the calendar lacks, the index has not moved either.
      if (last.date < expected && (await fetchKoreanIndex(portal, market, warn)).value !== last.close) {
        throw new SourceError(`the daily bars stop at ${last.date}`);
      }
      // A row that this reply lost is kept, unless it was read unfinished.
      const finished = known.filter(({ date }) => isFinal('koreanIndex', date, previous!.fetchedAt));
      const byDate = new Map([...finished, ...read].map((bar) => [bar.date, bar]));
      return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
    },
  });
}

/** Without a bar that the portal has only set up: before the open, or still at the close before it. */
export function tradedCloses({ value: bars, fetchedAt }: Held<DailyBar[]>): Held<SeriesPoint[]> {
  const [before, { date, close }] = [bars.at(-2), bars.at(-1)!];
  const isIdle = close === before?.close && !isFinal('koreanIndex', date, fetchedAt);
  const isSetUp = before && (isIdle || date > latestHours('korea', fetchedAt).date);
  return { value: (isSetUp ? bars.slice(0, -1) : bars).map(closeOf), fetchedAt };
}
