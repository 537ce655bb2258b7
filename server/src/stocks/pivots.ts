import type { Pivot } from '@/domain/contract';
import { ladderStart, pivotBasisDate, pivotLevels, type SessionRange } from '@/domain/pivots';
import { SECOND, type IsoDate } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { ANSWER_WITHIN, within } from '../cache/within';
import type { Clock } from '../clock';
import { HttpError } from '../errors';
import type { CallBudget } from './callBudget';
import { basisDateByBars } from './kospiBars';
import type { Listing } from './listing';
import { sessionKey, type RegularSessions } from './regularSessions';
import type { DailyBar } from '../providers/portal/dailyBars';
import type { QuoteFeed } from '../quotes/feed';
import type { Watch } from '../quotes/watches';
import type { Held } from '../store/types';

const WAIT_FOR_KOSPI = 1.5 * SECOND;
/** A call may be queued for this long, which fits a whole watchlist behind a full burst. */
const LONGEST_QUEUE = 3.5 * SECOND;

export interface PivotSources {
  clock: Clock;
  feed: QuoteFeed;
  listing: Listing;
  kospiBars: LastGood<DailyBar[]>;
  sessions: RegularSessions;
  budget: CallBudget;
}

/** Throws a 404 for an unknown stock, and a 503 for whatever could not be looked up. */
export type StockPivots = (code: string) => Promise<Pivot>;

interface Basis {
  date: IsoDate;
  /** When the session that its ladder is for takes over. */
  start: number;
}

interface BasisDays {
  second: number;
  bars: Held<DailyBar[]> | undefined;
  byBars: Basis;
  byCalendar: Basis;
}

function basisOn(date: IsoDate): Basis {
  return { date, start: ladderStart(date) };
}

function noLadder(code: string, basisDate: IsoDate, reason: Pivot['reason']): Pivot {
  return { code, p: null, r1: null, r2: null, s1: null, s2: null, basisDate, reason };
}

export function createStockPivots({ clock, feed, listing, kospiBars, sessions, budget }: PivotSources): StockPivots {
  let days: BasisDays | undefined;

  /** The same for every stock, and costly beside the rest of a request, so worked out once a second. */
  function basisDays(bars: BasisDays['bars']): BasisDays {
    const now = clock.now();
    const second = Math.floor(now / SECOND);
    if (days?.second !== second || days.bars !== bars) {
      days = { second, bars, byBars: basisOn(basisDateByBars(bars, now)), byCalendar: basisOn(pivotBasisDate(now)) };
    }
    return days;
  }

  async function regularRange(code: string, date: IsoDate, deadline: number): Promise<SessionRange | null> {
    const key = sessionKey(code, date);
    if (sessions.isDue(key)) {
      const loading = budget.load(sessions, key, LONGEST_QUEUE);
      if (loading) await within(deadline - performance.now(), loading);
    }
    const session = sessions.peek(key)?.value;
    if (!session || !(session.settled || session.range?.hasClosingAuction)) throw sessions.unavailable(key);
    return session.range;
  }

  /** Whether the exchange has set a base price other than the close: a split, a rights issue. */
  function isAdjusted(watch: Watch, close: number, basisDate: IsoDate, start: number): boolean {
    if (clock.now() < start) return false;
    const reading = watch.held?.value;
    if (!reading || reading.readAt < start) throw feed.unavailable(watch);
    // On a holiday that the calendar lacks, the base price is still the older one.
    if (reading.day <= basisDate) return false;
    if (reading.basePrice === null) throw new HttpError(503, `The source gives no base price for ${watch.code}.`);
    return reading.basePrice !== close;
  }

  return async (code) => {
    const deadline = performance.now() + ANSWER_WITHIN;
    const watches = feed.watch([code], clock.now());
    const watch = watches[0]!;
    const [bars] = await Promise.all([
      kospiBars.get('', WAIT_FOR_KOSPI),
      feed.areReady(watches, clock.now()) || feed.untilReady(watches),
    ]);
    if (!watch.held && !listing.find(code)) {
      throw watch.unknown ? new HttpError(404, `No stock has the code ${code}.`) : feed.unavailable(watch);
    }

    const { byBars, byCalendar } = basisDays(bars);
    // KOSPI's bars lack the calendar's day after a holiday, but also when they lag. The stock's own trades tell which.
    const tradedAnyway = byBars.date < byCalendar.date && (await regularRange(code, byCalendar.date, deadline));
    const { date: basisDate, start } = tradedAnyway ? byCalendar : byBars;

    const range = await regularRange(code, basisDate, deadline);
    if (!range) return noLadder(code, basisDate, 'NO_TRADES');
    if (isAdjusted(watch, range.close, basisDate, start)) {
      return noLadder(code, basisDate, 'PRICE_ADJUSTED');
    }
    return { code, ...pivotLevels(range, 0), basisDate, reason: null };
  };
}
