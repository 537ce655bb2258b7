import { isCurrent, isFinal, lastAsLatest } from '@/domain/age';
import type { GoneReason, SeriesPoint, Spread } from '@/domain/contract';
import { differences, type Yield } from '@/domain/indicators';
import { roundTo } from '@/domain/numbers';
import { isUnbroken } from '@/domain/series';
import { kstIso, MINUTE, type IsoDate } from '@/domain/time';

import { closesSchema } from './histories';
import { createSingle } from './single';
import type { LastGood } from '../cache/lastGood';
import { fetchCloses, YIELD_TABLES } from '../providers/portal/closes';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

const YIELD_LIFE = 10 * MINUTE;
export const YIELD_DAYS = 10;
/** The running session has no close yet, and the corporate rate can be a day behind the others. */
const SESSIONS_BEHIND = 2;

export type HeldYield = Held<SeriesPoint[]> | undefined;

export function createYield(runtime: Runtime, name: Yield): LastGood<SeriesPoint[]> {
  return createSingle<SeriesPoint[]>(runtime, {
    name: `yield-${name}`,
    schema: closesSchema,
    fresh: YIELD_LIFE,
    load: (_key, { warn }) => fetchCloses(runtime.portal, YIELD_TABLES[name], YIELD_DAYS, warn),
  });
}

const closesOf = ({ value, fetchedAt }: Held<SeriesPoint[]>): SeriesPoint[] =>
  value.filter(({ date }) => isFinal('yields', date, fetchedAt));

/** A difference of closes alone, since two yields read in the course of a day are not of one time. */
export function spreadOf(
  higher: HeldYield,
  lower: HeldYield,
  sessions: IsoDate[],
  now: number,
): { days: SeriesPoint[]; latest: Spread | null; gone?: GoneReason } {
  if (!higher || !lower) return { days: [], latest: null };
  const closes = [closesOf(higher), closesOf(lower)] as const;
  const days = differences(...closes);
  const [before, last] = [days.at(-2), days.at(-1)];
  if (!last) return { days: [], latest: null, gone: 'MIXED_TIMES' };

  const hasStopped = last.date < (sessions.at(-1 - SESSIONS_BEHIND) ?? '');
  const readAt = Math.min(higher.fetchedAt, lower.fetchedAt, hasStopped ? lastAsLatest('yields', last.date) : Infinity);
  const oneHasMovedOn = closes.some((points) => points.at(-1)!.date > last.date);
  if (oneHasMovedOn && !isCurrent('yields', readAt, now)) return { days: [], latest: null, gone: 'MIXED_TIMES' };

  const change = before && isUnbroken([before, last], sessions) ? roundTo(last.value - before.value, 3) : null;
  return { days, latest: { ...last, change, fetchedAt: kstIso(readAt) } };
}
