import { readTime } from '@/domain/age';
import type { Intraday, IntradayPoint, Quote, Venue } from '@/domain/contract';
import { phaseAt, type TradingSession } from '@/domain/market';
import { kstInstant, kstIso } from '@/domain/time';

import { lineWindows, MARK_STEP, markAfter, tradingMinute } from './marks';

// A point is the last trade up to the end of its minute, as a minute bar's close is. From a session's first trade
// there is one at every mark and one for the latest minute, so a mark that is missing is an outage.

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
  const [{ date, end }] = windows;
  const eveningVenue = lastMinute({ date, points }) > end ? venueOf('AFTER', venue) : null;
  return { code, date, points, eveningVenue, fetchedAt: kstIso(readAt) };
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
function tradedPrice(quote: Quote, readAt: number, line: Intraday): number | null {
  const { session, start, end } = phaseAt(readAt).latest;
  const venue = quote.venue ?? 'KRX';
  const traded = Boolean(quote.volume || quote.open) && (!quote.asOf || Date.parse(quote.asOf) >= start);
  if (!traded || venue !== venueOf(session, venue) || (readAt < end && quote.session !== session)) return null;
  // KRX's row runs on from the regular session, trade or no trade, so only a new price shows that its evening has begun.
  const standsAtClose =
    session === 'AFTER' &&
    venue === 'KRX' &&
    lastMinute(line) < start &&
    quote.price === (quote.regularClose ?? line.points.at(-1)?.price);
  return standsAtClose ? null : quote.price;
}

/**
 * The line, ending at this quote: the same object if it already does. An earlier line stays until the stock trades on
 * a new one. An evening on another venue is dropped, which leaves the line to be filled.
 */
export function endLineAt(line: Intraday, quote: Quote): Intraday {
  const readAt = readTime(quote);
  if (readAt === null) return line;
  const [minute, lineEnd] = [tradingMinute(readAt), lastMinute(line)];
  const price = tradedPrice(quote, readAt, line);
  if (!price || (minute === lineEnd && price === line.points.at(-1)?.price)) return line;

  const [{ date, start, end }, evening] = lineWindows(readAt);
  const eveningVenue = evening ? venueOf('AFTER', quote.venue) : null;
  const point = { time: timeOf(minute), price };
  if (line.date !== date || lineEnd < start) return { ...line, date, points: [point], eveningVenue };

  const moved = evening && (line.eveningVenue ?? eveningVenue) !== eveningVenue;
  const cut = moved ? timeOf(evening.start) : point.time;
  const points = [...line.points.filter((held) => isOnMark(held) && held.time < cut), point];
  return { ...line, points, eveningVenue, fetchedAt: moved ? kstIso(end) : line.fetchedAt };
}

/** Takes in a quote that is newer than the line. `fetchedAt` moves on with it, but stops at a gap. */
export function extendLine(line: Intraday, quote: Quote): Intraday {
  const readAt = readTime(quote);
  if (readAt === null || readAt < lastMinute(line) || readAt < Date.parse(line.fetchedAt ?? '')) return line;
  const ended = endLineAt(line, quote);
  return isWhole(ended, readAt) ? { ...ended, fetchedAt: kstIso(readAt) } : ended;
}
