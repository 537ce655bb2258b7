import { isDelayed, readTime } from '@/domain/age';
import type { Quote, TodayBrief } from '@/domain/contract';
import { phaseAt, regularWindow } from '@/domain/market';
import { percentChange, roundTo } from '@/domain/numbers';
import { kstDate, kstInstant, type IsoDate } from '@/domain/time';

/** Stocks start a new day then, and the index only at the open. */
const STOCKS_ROLL_AT = '08:00';

export type Comparison =
  | { state: 'BEFORE_OPEN'; startsAt: number }
  | {
      state: 'COMPARED';
      /** Null when no stock has a figure of KOSPI's session. */
      meanPct: number | null;
      /** The mean less KOSPI's change, in percentage points. */
      lead: number | null;
      counted: number;
      leftOut: number;
      atClose: boolean;
      delayed: boolean;
    };

/** The open that `at` is waiting for, if stocks and index are then on different days. */
function awaitedOpen(at: number): number | null {
  const date = kstDate(at);
  const open = regularWindow(date)?.start;
  return open !== undefined && at >= kstInstant(date, STOCKS_ROLL_AT) && at < open ? open : null;
}

/** A stock's change in the regular session of `date`. After-hours trades never count: the index has none. */
function regularChange(quote: Quote, date: IsoDate | null): { pct: number; atClose: boolean } | null {
  const readAt = readTime(quote);
  if (readAt === null || awaitedOpen(readAt) !== null) return null;
  const { session, latest } = phaseAt(readAt);
  if (latest.date !== date) return null;
  const { changePct, prevClose, regularClose } = quote;
  if (session !== 'REGULAR') {
    return prevClose && regularClose ? { pct: percentChange(prevClose, regularClose), atClose: true } : null;
  }
  const hasOpened = quote.session === 'REGULAR' || quote.status === 'HALTED';
  return hasOpened && changePct !== null ? { pct: changePct, atClose: false } : null;
}

/** The watchlist's mean change against KOSPI's. `quotes` has one entry for each stock, quoted or not. */
export function compareWithKospi(
  quotes: (Quote | undefined)[],
  { kospiPct, kospiDate }: Pick<TodayBrief, 'kospiPct' | 'kospiDate'>,
  now: number,
): Comparison {
  const startsAt = awaitedOpen(now);
  if (startsAt !== null) return { state: 'BEFORE_OPEN', startsAt };

  const changes = quotes.flatMap((quote) => {
    const change = quote && regularChange(quote, kospiDate);
    return change ? [{ ...change, delayed: isDelayed(quote, now) }] : [];
  });
  // An old figure is never averaged into live ones.
  const delayed = changes.length > 0 && changes.every((change) => change.delayed);
  const counted = changes.filter((change) => change.delayed === delayed);
  const meanPct =
    counted.length > 0 ? roundTo(counted.reduce((sum, { pct }) => sum + pct, 0) / counted.length, 2) : null;
  return {
    state: 'COMPARED',
    meanPct,
    lead: meanPct === null || kospiPct === null ? null : roundTo(meanPct - kospiPct, 2),
    counted: counted.length,
    leftOut: quotes.length - counted.length,
    atClose: counted.length > 0 && counted.every(({ atClose }) => atClose),
    delayed,
  };
}
