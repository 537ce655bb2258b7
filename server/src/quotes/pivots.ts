import type { Pivot } from '@/domain/contract';
import { ladderStart, pivotBasisDate, pivotLevels } from '@/domain/pivots';
import { SECOND, type IsoDate } from '@/domain/time';

import { serveRows, sessionCall, type Asker, type StockRows, type StockSources } from './perStock';
import type { Watch } from './watches';
import type { LastGood } from '../cache/lastGood';
import { ANSWER_WITHIN } from '../cache/within';
import { HttpError } from '../errors';
import type { DailyBar } from '../providers/portal/dailyBars';
import { basisDateByBars } from '../stocks/kospiBars';
import type { Listing } from '../stocks/listing';
import { hasClosed, sessionKey, type RegularSession } from '../stocks/regularSessions';

const WAIT_FOR_KOSPI = 1.5 * SECOND;
const NO_LEVELS = { p: null, r1: null, r2: null, s1: null, s2: null };

export interface Pivots extends StockRows<Pivot> {
  /** The days whose regular session the stock's ladder depends on. */
  days(watch: Watch): IsoDate[];
  /** Throws a 404 for an unknown stock, and a 503 for whatever could not be looked up. */
  require(code: string, asker: Asker): Promise<Pivot>;
}

interface Basis {
  date: IsoDate;
  /** When the session that its ladder is for takes over. */
  start: number;
}

export function createPivots(sources: StockSources & { listing: Listing; kospiBars: LastGood<DailyBar[]> }): Pivots {
  const { clock, watches, listing, kospiBars, sessions } = sources;
  let known: { second: number; bars: unknown; bases: Basis[] } | undefined;

  /** The calendar's basis, then that of KOSPI's bars if it differs. Costly beside a ladder, so kept for a second. */
  function marketBases(): Basis[] {
    const [now, bars] = [clock.now(), kospiBars.peek()];
    const second = Math.floor(now / SECOND);
    if (known?.second !== second || known.bars !== bars) {
      const [byCalendar, byBars] = [pivotBasisDate(now), basisDateByBars(bars, now)];
      const dates = byBars < byCalendar ? [byCalendar, byBars] : [byBars];
      known = { second, bars, bases: dates.map((date) => ({ date, start: ladderStart(date) })) };
    }
    return known.bases;
  }

  function closedSession(code: string, date: IsoDate): RegularSession | undefined {
    const session = sessions.peek(sessionKey(code, date))?.value;
    return session && hasClosed(session) ? session : undefined;
  }

  /** KOSPI's bars lack the calendar's day after a holiday, but also when they lag. The stock's own trades tell which. */
  function basesOf(code: string): Basis[] {
    const bases = marketBases();
    return bases.length > 1 && closedSession(code, bases[0]!.date)?.range ? bases.slice(0, 1) : bases;
  }

  function row({ code, held }: Watch): Pivot | undefined {
    const bases = basesOf(code);
    const closed = bases.map(({ date }) => closedSession(code, date));
    if (closed.includes(undefined)) return undefined;
    const [{ date: basisDate, start }, { range }] = [bases.at(-1)!, closed.at(-1)!];
    if (!range) return { code, ...NO_LEVELS, basisDate, reason: 'NO_TRADES' };

    if (clock.now() >= start) {
      // A split or a rights issue shows only in today's base price.
      const quote = held?.value;
      if (!quote || quote.readAt < start) return undefined;
      // On a holiday that the calendar lacks, the base price is still the older one.
      if (quote.day > basisDate && quote.basePrice !== range.close) {
        return quote.basePrice === null ? undefined : { code, ...NO_LEVELS, basisDate, reason: 'PRICE_ADJUSTED' };
      }
    }
    return { code, ...pivotLevels(range, 0), basisDate, reason: null };
  }

  const pivots: Pivots = {
    prepare: () => kospiBars.get('', WAIT_FOR_KOSPI),
    days: ({ code, held }) => (held || listing.find(code) ? basesOf(code).map(({ date }) => date) : []),
    calls: (watch) =>
      pivots
        .days(watch)
        .filter((date) => !closedSession(watch.code, date) || sessions.isDue(sessionKey(watch.code, date)))
        .map((date) => sessionCall(sources, watch, date)),
    row,
    flaw(watch) {
      const isShort = (date: IsoDate): boolean =>
        sessions.peek(sessionKey(watch.code, date))?.value.coverage === 'SHORT';
      if (pivots.days(watch).some(isShort)) return 'gives only part of the minute bars';
      return watch.held?.value.basePrice === null && 'gives no base price';
    },
    async require(code, asker) {
      const [pivot] = await serveRows(sources, pivots)([code], asker, ANSWER_WITHIN);
      if (pivot) return pivot;
      throw watches.ask([code])[0]!.unknown
        ? new HttpError(404, `No stock has the code ${code}.`)
        : sessions.unavailable();
    },
  };
  return pivots;
}
