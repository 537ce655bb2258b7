import { isTradingDay } from '@/domain/market';
import { HOUR, MINUTE, type IsoDate } from '@/domain/time';

import { hoursFrom, type MarketName } from './hours';

/** The New York Stock Exchange's weekday closures. Past the table's end, any day may be one. */
const US_CLOSURES: Record<string, string> = {
  2025: '01-01 01-09 01-20 02-17 04-18 05-26 06-19 07-04 09-01 11-27 12-25',
  2026: '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25',
  2027: '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24',
  2028: '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25',
};
const isUsTradingDay = (date: IsoDate): boolean => US_CLOSURES[date.slice(0, 4)]?.includes(date.slice(5)) === false;

interface Activity {
  market: MarketName;
  /** The longest that the figure and its volume stand still while it trades. */
  lull: number;
  /** The first and the last part of a session, in which it may stand still. */
  quietStart?: number;
  quietEnd?: number;
  /** A session ends with a print that comes at most this long after it. */
  closingPrint?: number;
  /** Whether it trades on a date whatever the portal says. Without this, the portal knows best. */
  surelyTrades?: (date: IsoDate) => boolean;
}

const AUCTION = { market: 'korea', quietEnd: 10 * MINUTE, closingPrint: 10 * MINUTE } as const;

const ACTIVITY = {
  koreanIndex: { ...AUCTION, lull: MINUTE },
  ranking: { ...AUCTION, lull: 3 * MINUTE },
  flows: { ...AUCTION, lull: 10 * MINUTE },
  us: { market: 'us', lull: 2 * MINUTE, closingPrint: 10 * MINUTE, surelyTrades: isUsTradingDay },
  // Its quote is ten minutes behind to begin with.
  oil: { market: 'oil', lull: 30 * MINUTE, closingPrint: 10 * MINUTE, surelyTrades: isUsTradingDay },
  fx: { market: 'fx', lull: 15 * MINUTE, quietStart: HOUR, quietEnd: 2 * HOUR, surelyTrades: isTradingDay },
} satisfies Record<string, Activity>;

export type MovingKind = keyof typeof ACTIVITY;

/** A long weekend has no more closed sessions in a row. */
const SESSIONS_AHEAD = 7;

/**
 * The instant by which a figure that has stood still since `since` must have moved, or else its source is frozen.
 * `tradingOn` is the session that the source says is running; null when it says that none is.
 */
export function mustMoveBy(kind: MovingKind, since: number, tradingOn: IsoDate | null): number {
  const { market, lull, quietStart = 0, quietEnd = 0, closingPrint, surelyTrades }: Activity = ACTIVITY[kind];
  let hours = hoursFrom(market, since);
  if (since >= hours.start + quietStart) {
    if (tradingOn === hours.date && since + lull < hours.end - quietEnd) return since + lull;
    if (tradingOn === hours.date && closingPrint) return hours.end + closingPrint;
    hours = hoursFrom(market, hours.end);
  }
  for (let tried = 0; surelyTrades && tried < SESSIONS_AHEAD; tried++) {
    if (surelyTrades(hours.date)) return hours.start + quietStart + lull;
    hours = hoursFrom(market, hours.end);
  }
  return Infinity;
}
