import { readTime } from '@/domain/age';
import type { Intraday, IntradayPoint, Quote } from '@/domain/contract';
import { phaseAt, type TradingSession } from '@/domain/market';
import { kstInstant, kstIso } from '@/domain/time';

import { lineWindows, MARK_STEP, markAfter, tradingMinute } from './marks';

// A point is the last trade up to the end of its minute, as a minute bar's close is. From a session's first trade
// there is one at every mark and one for the latest minute, so a mark that is missing is an outage.

type Venue = NonNullable<Quote['venue']>;

export interface MinuteClose {
  /** The start of the minute. */
  at: number;
  close: number;
}

const timeOf = (minute: number): string => kstIso(minute).slice(11, 16);
const isOnMark = ({ time }: IntradayPoint): boolean => /[05]$/.test(time);

function venueOf(session: TradingSession, quoteVenue: Quote['venue']): Venue {
  if (session === 'AFTER') return quoteVenue ?? 'KRX';
  return session === 'PRE' ? 'NXT' : 'KRX';
}

/** Whose minute bars the line at `at` is made of. */
export function lineVenues(at: number, quoteVenue: Quote['venue']): Venue[] {
  return [...new Set(lineWindows(at).map(({ session }) => venueOf(session, quoteVenue)))];
}

/** The whole line at `readAt`. Bars of other days, sessions and venues are passed over. */
export function lineFromBars(
  { code, venue }: Pick<Quote, 'code' | 'venue'>,
  bars: Partial<Record<Venue, MinuteClose[]>>,
  readAt: number,
): Intraday {
  const windows = lineWindows(readAt);
  const points = windows.flatMap(({ session, start, end }) => {
    const until = Math.min(readAt + 1, phaseAt(start).next.start);
    const trades = (bars[venueOf(session, venue)] ?? [])
      .filter(({ at }) => at >= start && at < until)
      .sort((a, b) => b.at - a.at);
    const latest = Math.min(end, tradingMinute(readAt));
    return Array.from({ length: Math.ceil((latest - start) / MARK_STEP) + 1 }, (_, step) => {
      const minute = Math.min(start + step * MARK_STEP, latest);
      const trade = trades.find(({ at }) => Math.min(at, end) <= minute);
      return trade ? [{ time: timeOf(minute), price: trade.close }] : [];
    }).flat();
  });
  return { code, date: windows[0].date, points, fetchedAt: kstIso(readAt) };
}

/** No mark up to `at` has gone by unseen. A line that is not whole needs filling from minute bars. */
export function isWhole({ fetchedAt }: Pick<Intraday, 'fetchedAt'>, at: number): boolean {
  const owed = Math.max(lineWindows(at)[0].start, fetchedAt ? markAfter(Date.parse(fetchedAt)) : 0);
  return tradingMinute(at) <= owed;
}

/** The minute of the last point, or 0 with none. */
export function lastMinute({ date, points }: Pick<Intraday, 'date' | 'points'>): number {
  const last = points.at(-1);
  return last ? kstInstant(date, last.time) : 0;
}

/** The quote's price, if it is a trade of the session that is open or has just ended. */
function tradedPrice(quote: Quote, readAt: number, lineEnd: number): number | null {
  const { session, start, end } = phaseAt(readAt).latest;
  const traded = Boolean(quote.volume || quote.open) && (!quote.asOf || Date.parse(quote.asOf) >= start);
  // What sits out the evening is still stamped during it, so after 20:00 only its line shows that it took part.
  const tookPart = readAt < end ? quote.session === session : session !== 'AFTER' || lineEnd >= start;
  return traded && tookPart && (quote.venue ?? 'KRX') === venueOf(session, quote.venue) ? quote.price : null;
}

/**
 * The line, ending at this quote. An earlier line stays until the stock trades on a new one. `fetchedAt` stops at a
 * gap, and `points` stays the same array unless it would be drawn differently.
 */
export function extendLine(line: Intraday, quote: Quote): Intraday {
  const readAt = readTime(quote);
  if (readAt === null || readAt < Date.parse(line.fetchedAt ?? '')) return line;
  const [minute, lineEnd] = [tradingMinute(readAt), lastMinute(line)];
  if (minute < lineEnd) return line;

  const fetchedAt = isWhole(line, readAt) ? kstIso(readAt) : line.fetchedAt;
  const price = tradedPrice(quote, readAt, lineEnd);
  if (!price || (minute === lineEnd && price === line.points.at(-1)?.price)) return { ...line, fetchedAt };

  const [{ date, start }] = lineWindows(readAt);
  const time = timeOf(minute);
  const kept = lineEnd < start ? [] : line.points.filter((point) => isOnMark(point) && point.time < time);
  return { ...line, date, points: [...kept, { time, price }], fetchedAt };
}
