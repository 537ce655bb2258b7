import { readTime } from '@/domain/age';
import type { IndexSeries, SeriesSymbol } from '@/domain/contract';
import { MINUTE, SECOND } from '@/domain/time';

import { hoursFrom } from './hours';

const SHOWN_REFRESH = 8 * SECOND;
const HIDDEN_REFRESH = MINUTE;
const CLOSED_REFRESH = 5 * MINUTE;
/** Longer than the hidden refresh plus the relay's own 15 s, so that switching instrument never flashes "Delayed". */
const GRACE = 90 * SECOND;
/** A closing auction can print late. */
const SETTLING = 10 * MINUTE;
/** The exchange rate is posted only every few minutes. */
const LONGEST_LULL = 10 * MINUTE;

/** QUIET: freshly read during trading hours, but the value is not moving (a holiday abroad) or has no time. */
export type SeriesStatus = 'OPEN' | 'QUIET' | 'CLOSED' | 'DELAYED';

/** The first instant, from `at` on, at which the value can change. */
function movesFrom(symbol: SeriesSymbol, at: number): number {
  return Math.max(at, hoursFrom(symbol, at - SETTLING).start);
}

/** Quick while the value can have moved since the relay read it, and slow while its market is closed. */
export function nextSeriesRefresh(series: IndexSeries, askedAt: number, shown: boolean): number {
  const moving = Math.max(askedAt, movesFrom(series.symbol, readTime(series) ?? askedAt));
  return Math.min(moving + (shown ? SHOWN_REFRESH : HIDDEN_REFRESH), askedAt + CLOSED_REFRESH);
}

/**
 * The last value's status, and when time alone will change it. A read stays good for as long as its market
 * stays closed, and for 90 s of trading.
 */
export function seriesStatus(series: IndexSeries, now: number): { status: SeriesStatus; until: number } {
  const readAt = readTime(series);
  const goodUntil = readAt === null || readAt > now + GRACE ? -Infinity : movesFrom(series.symbol, readAt) + GRACE;
  if (now >= goodUntil) return { status: 'DELAYED', until: Infinity };

  const { start, end } = hoursFrom(series.symbol, now);
  if (now < start) return { status: 'CLOSED', until: Math.min(goodUntil, start) };

  const struckAt = series.asOf ? Date.parse(series.asOf) : -Infinity;
  const until = Math.min(goodUntil, end);
  return struckAt >= start && now < struckAt + LONGEST_LULL
    ? { status: 'OPEN', until: Math.min(until, struckAt + LONGEST_LULL) }
    : { status: 'QUIET', until };
}
