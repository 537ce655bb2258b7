import { ageOf, hoursFrom, INDEX_KINDS, marketOf, movesFrom, readTime, type FigureKind } from '@/domain/age';
import { isIndexSymbol, type IndexSeries } from '@/domain/contract';
import { turnAfter } from '@/domain/refresh';
import { MINUTE, SECOND } from '@/domain/time';

const SHOWN_REFRESH = 8 * SECOND;
const HIDDEN_REFRESH = MINUTE;
const CLOSED_REFRESH = 5 * MINUTE;
/** The exchange rate is posted only every few minutes. */
const LONGEST_LULL = 10 * MINUTE;

/** QUIET: freshly read during trading hours, but the value is not moving (a holiday abroad) or has no time. */
export type SeriesStatus = 'OPEN' | 'QUIET' | 'CLOSED' | 'DELAYED';

export function seriesKind(symbol: string): FigureKind {
  return isIndexSymbol(symbol) ? INDEX_KINDS[symbol] : 'stockChart';
}

/** Quick while the value can have moved since the relay read it, and slow while its market is closed. */
export function nextSeriesRefresh(series: IndexSeries, askedAt: number, shown: boolean, turn: number): number {
  const pace = shown ? SHOWN_REFRESH : HIDDEN_REFRESH;
  const moving = movesFrom(seriesKind(series.symbol), readTime(series) ?? askedAt);
  return Math.min(moving > askedAt ? turnAfter(moving, turn, pace) : askedAt + pace, askedAt + CLOSED_REFRESH);
}

/** The last value's status, and when time alone will change it. */
export function seriesStatus(series: IndexSeries, now: number): { status: SeriesStatus; until: number } {
  const kind = seriesKind(series.symbol);
  const age = ageOf(kind, readTime(series), now);
  if (age.state !== 'CURRENT') return { status: 'DELAYED', until: Infinity };

  const { start, end } = hoursFrom(marketOf(kind), now);
  if (now < start) return { status: 'CLOSED', until: Math.min(age.until, start) };

  const struckAt = series.asOf ? Date.parse(series.asOf) : -Infinity;
  const until = Math.min(age.until, end);
  return struckAt >= start && now < struckAt + LONGEST_LULL
    ? { status: 'OPEN', until: Math.min(until, struckAt + LONGEST_LULL) }
    : { status: 'QUIET', until };
}
