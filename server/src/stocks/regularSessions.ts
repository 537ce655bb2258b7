import * as z from 'zod/mini';

import { figure } from '@/domain/contract';
import { regularHoursOf } from '@/domain/market';
import type { SessionRange } from '@/domain/pivots';
import {
  CLOSING_AUCTION,
  endsAtQuote,
  rangeOf,
  regularHours,
  SETTLING_TIME,
  spansQuote,
  type MinuteBar,
} from '@/domain/quotes';
import { MINUTE, SECOND, type IsoDate } from '@/domain/time';

import { MOST_STOCKS } from './listing';
import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import { fetchMinuteBars } from '../providers/portal/minuteBars';
import type { Runtime } from '../runtime';

const AWAIT_AUCTION_EVERY = 20 * SECOND;
/** By how sure it is that the bars are all there. A SHORT session is never served. */
const READ_AGAIN_AFTER = { WHOLE: Infinity, LIKELY: 10 * MINUTE, SHORT: MINUTE };
type Coverage = keyof typeof READ_AGAIN_AFTER;

/** What a quote showed of KRX's day once the regular session was over. The next day it shows only the close. */
const quotedDaySchema = z.object({ price: z.number(), high: figure, low: figure, hasEvening: z.boolean() });
export type QuotedDay = z.infer<typeof quotedDaySchema>;

const sessionSchema = z.object({
  /** Null when the stock had no trades. */
  range: z.nullable(z.object({ high: z.number(), low: z.number(), close: z.number(), hasClosingAuction: z.boolean() })),
  /** Read once the session could no longer change. */
  settled: z.boolean(),
  settlesAt: z.number(),
  coverage: z._default(z.enum(['WHOLE', 'LIKELY', 'SHORT']), 'LIKELY'),
  /** What SHORT bars fell short of, so that the next read is held to it too. */
  quoted: z.optional(quotedDaySchema),
});
export type RegularSession = z.infer<typeof sessionSchema>;
export type RegularSessions = LastGood<RegularSession>;

export function sessionKey(code: string, date: IsoDate): string {
  return `${code}:${date}`;
}

/** Whether its close is the official one. With no auction that is the last trade, once it is too late for one. */
export function hasClosed({ range, settled, coverage }: RegularSession): boolean {
  return coverage !== 'SHORT' && (settled || Boolean(range?.hasClosingAuction));
}

/** Bars that end before the bell are a thin stock's, or have been cut off. Only the quote can tell which. */
function coverageOf(range: SessionRange | null, reachTheBell: boolean, quoted: QuotedDay | undefined): Coverage {
  if (reachTheBell) return !quoted || quoted.hasEvening || spansQuote(range, quoted) ? 'WHOLE' : 'SHORT';
  if (quoted ? !endsAtQuote(range, quoted) : range) return 'SHORT';
  return quoted?.high ? 'WHOLE' : 'LIKELY';
}

/** High, low and close of each stock's KRX regular session, from its minute bars. */
export function createRegularSessions(
  { cache, clock, portal }: Runtime,
  quotedDay: (code: string, date: IsoDate) => QuotedDay | undefined,
): RegularSessions {
  const lateDays = new Set<IsoDate>();

  /** A day that runs an hour late, unknown to the calendar, shows in any stock that trades through the usual auction. */
  function hoursOf(bars: MinuteBar[], date: IsoDate): { start: number; end: number } {
    const [usual, late] = [regularHours(date), regularHoursOf('ENTRANCE_EXAM', date)];
    if (bars.some(({ at }) => at < late.start)) return usual;
    if (bars.some(({ at }) => at > usual.end - CLOSING_AUCTION && at < usual.end)) lateDays.add(date);
    return lateDays.has(date) ? late : usual;
  }

  return cache<RegularSession>({
    name: 'minute-bars',
    schema: sessionSchema,
    // Yesterday's for the pivots, and today's for the regular close.
    max: 2 * MOST_STOCKS,
    fresh({ value: { range, settled, settlesAt, coverage }, fetchedAt }, now) {
      if (settled || range?.hasClosingAuction) return now - fetchedAt < READ_AGAIN_AFTER[coverage];
      return now < settlesAt && now - fetchedAt < AWAIT_AUCTION_EVERY;
    },
    async load(key, { previous, warn }) {
      const [code, date] = key.split(':') as [string, IsoDate];
      const [calledAt, latest, earlier] = [clock.now(), quotedDay(code, date), previous?.value.quoted];
      const { bars, lost } = await fetchMinuteBars(portal, { code, venue: 'KRX', date }, warn);
      const { start, end } = hoursOf(bars, date);
      const settlesAt = end + SETTLING_TIME;
      const regular = bars.filter(({ at }) => at >= start && at < settlesAt);
      const [range, lastAt] = [rangeOf(regular), regular.at(-1)?.at ?? 0];
      const hasClosingAuction = lastAt >= end;

      if (!hasClosingAuction && lost.some((at) => at === null || (at > lastAt && at < settlesAt))) {
        throw new SourceError('the closing minute bar could not be read');
      }
      const before = previous?.value.range;
      if (before && (!range || (before.hasClosingAuction && !hasClosingAuction))) {
        throw new SourceError('the reply lacks minute bars that an earlier one had');
      }

      const quoted = latest?.high ? latest : (earlier ?? latest);
      const coverage = coverageOf(
        range,
        bars.some(({ at }) => at >= end),
        quoted,
      );
      if (coverage === 'SHORT') warn("a stock's minute bars fall short of its quote");
      return {
        range: range && { ...range, hasClosingAuction },
        settled: calledAt >= settlesAt,
        settlesAt,
        coverage: coverage === 'WHOLE' && (lost.length > 0 || !range) ? 'LIKELY' : coverage,
        quoted: coverage === 'SHORT' ? quoted : undefined,
      };
    },
  });
}
