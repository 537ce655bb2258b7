import { ageOf, gone, oldestOf, quoteAge, readTime, type Age } from '@/domain/age';
import type { Quote } from '@/domain/contract';
import { phaseAt, regularWindow } from '@/domain/market';
import { percentChange, roundTo } from '@/domain/numbers';
import { kstDate, kstInstant, MINUTE, type IsoDate } from '@/domain/time';

import { dayPartAt, nextBell } from './dayPart';

/** Stocks start a new day then, and the index only at the open. */
const STOCKS_ROLL_AT = '08:00';
/** Reads of a moving market that lie further apart than this are of different times. */
const SAME_TIME = 2 * MINUTE;

export interface AgedChange {
  pct: number | null;
  age: Age;
}

export interface StockChange extends AgedChange {
  code: string;
  pct: number;
}

export type Comparison =
  | {
      state: 'BEFORE_OPEN';
      /** Null when the bell is past, and the figures have yet to follow. */ startsAt: number | null;
    }
  | {
      state: 'COMPARED';
      /** The stocks that have a figure of KOSPI's session, best first. */
      counted: StockChange[];
      mean: AgedChange;
      /** The mean less KOSPI's change, in percentage points. */
      lead: AgedChange;
    };

const isBetweenDays = (at: number): boolean =>
  dayPartAt(at) === 'BEFORE_OPEN' && at >= kstInstant(kstDate(at), STOCKS_ROLL_AT);

/** A stock's change in the regular session of `date`. After-hours trades never count: the index has none. */
function regularChange(quote: Quote, date: IsoDate | null, now: number): StockChange | null {
  const readAt = readTime(quote);
  if (readAt === null) return null;
  const { session, latest } = phaseAt(readAt);
  if (latest.date !== date) return null;
  const { code, changePct, prevClose, regularClose, asOf } = quote;
  if (session === 'REGULAR') {
    const hasOpened = quote.session === 'REGULAR' || quote.status === 'HALTED';
    return hasOpened && changePct !== null ? { code, pct: changePct, age: quoteAge(quote, now) } : null;
  }
  const isOfEarlierDay = asOf !== null && kstDate(Date.parse(asOf)) < date;
  if (!prevClose || !regularClose || isOfEarlierDay || isBetweenDays(readAt)) return null;
  // A close ages as the index's does, not as a live price.
  return { code, pct: percentChange(prevClose, regularClose), age: ageOf('koreanIndex', readAt, now) };
}

function leadOver(mean: AgedChange & { pct: number }, kospi: AgedChange, closedAt: number): AgedChange {
  if (kospi.pct === null) return { pct: null, age: gone('NO_DATA') };
  const struck = ({ age }: AgedChange): number => Math.min(age.readAt ?? 0, closedAt);
  if (Math.abs(struck(mean) - struck(kospi)) > SAME_TIME) return { pct: null, age: gone('MIXED_TIMES') };
  return { pct: roundTo(mean.pct - kospi.pct, 2), age: oldestOf([mean.age, kospi.age]) };
}

/** The watchlist's mean change against KOSPI's in its session of `date`. */
export function compareWithKospi(
  quotes: Quote[],
  kospi: AgedChange & { date: IsoDate | null },
  now: number,
): Comparison {
  if (isBetweenDays(now)) return { state: 'BEFORE_OPEN', startsAt: nextBell(now) };

  const changes = quotes.flatMap((quote) => regularChange(quote, kospi.date, now) ?? []);
  // An old figure is never averaged into live ones.
  const current = changes.filter(({ age }) => age.state === 'CURRENT');
  const counted = (current.length > 0 ? current : changes).sort((a, b) => b.pct - a.pct);
  if (counted.length > 0) {
    const pct = roundTo(counted.reduce((sum, change) => sum + change.pct, 0) / counted.length, 2);
    const mean = { pct, age: oldestOf(counted.map(({ age }) => age)) };
    return { state: 'COMPARED', counted, mean, lead: leadOver(mean, kospi, regularWindow(kospi.date!)!.end) };
  }

  const hasYetToOpen =
    (kospi.age.state === 'CURRENT' && kospi.date !== null && kospi.date < kstDate(now)) ||
    quotes.some((quote) => quote.session !== 'REGULAR' && quoteAge(quote, now).state === 'CURRENT');
  if (dayPartAt(now) === 'TRADING' && hasYetToOpen) return { state: 'BEFORE_OPEN', startsAt: null };
  const isMixed =
    kospi.date !== null && quotes.some((quote) => phaseAt(readTime(quote) ?? now).latest.date !== kospi.date);
  const none = { pct: null, age: gone(isMixed ? 'MIXED_TIMES' : 'NO_DATA') };
  return { state: 'COMPARED', counted, mean: none, lead: none };
}
