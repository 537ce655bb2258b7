import type { Session } from '@/domain/contract';
import { kstDate, kstInstant, MINUTE, type IsoDate } from '@/domain/time';

import { dayKind, isTradingDay, nextTradingDay, previousTradingDay, type DayKind } from './calendar';

export type TradingSession = Exclude<Session, 'CLOSED'>;

/** Includes its start and not its end. */
export interface TradingWindow {
  session: TradingSession;
  date: IsoDate;
  start: number;
  end: number;
}

const HOURS: Record<DayKind, [TradingSession, string, string][]> = {
  NORMAL: [
    ['PRE', '08:00', '08:50'],
    ['REGULAR', '09:00', '15:30'],
    ['AFTER', '15:40', '20:00'],
  ],
  YEAR_OPENING: [
    ['REGULAR', '10:00', '15:30'],
    ['AFTER', '15:40', '20:00'],
  ],
  ENTRANCE_EXAM: [
    ['REGULAR', '10:00', '16:30'],
    ['AFTER', '16:40', '20:00'],
  ],
};

/** KRX's after-market opens this long after NXT's. */
export const KRX_EVENING_DELAY = 20 * MINUTE;

/** From a full day's first open to its last close, whatever the calendar says of that date. */
export function fullDayHours(date: IsoDate): { start: number; end: number } {
  return { start: kstInstant(date, HOURS.NORMAL[0]![1]), end: kstInstant(date, HOURS.NORMAL.at(-1)![2]) };
}

/** In order; empty on a closed day. */
export function tradingWindows(date: IsoDate): TradingWindow[] {
  if (!isTradingDay(date)) return [];
  return HOURS[dayKind(date)].map(([session, from, to]) => ({
    session,
    date,
    start: kstInstant(date, from),
    end: kstInstant(date, to),
  }));
}

export function regularWindow(date: IsoDate): TradingWindow | undefined {
  return tradingWindows(date).find((window) => window.session === 'REGULAR');
}

/** The regular session of a date, were it that kind of day. */
export function regularHoursOf(kind: DayKind, date: IsoDate): { start: number; end: number } {
  const [, from, to] = HOURS[kind].find(([session]) => session === 'REGULAR')!;
  return { start: kstInstant(date, from), end: kstInstant(date, to) };
}

/** A stretch of time between two boundaries, during which the session stays the same. */
export interface MarketPhase {
  session: Session;
  start: number;
  end: number;
  /** The open window or, while Closed, the one that has just ended. */
  latest: TradingWindow;
  /** The next window to open. */
  next: TradingWindow;
}

function findPhase(at: number): MarketPhase {
  const date = kstDate(at);
  const windows = [previousTradingDay(date), date, nextTradingDay(date)].flatMap(tradingWindows);
  const nextIndex = windows.findIndex((window) => window.start > at);
  // The trading days on both sides make sure that each neighbour exists.
  const [latest, next] = [windows[nextIndex - 1]!, windows[nextIndex]!];
  return at < latest.end
    ? { session: latest.session, start: latest.start, end: latest.end, latest, next }
    : { session: 'CLOSED', start: latest.end, end: next.start, latest, next };
}

const REMEMBERED_PHASES = 8;
let recentPhases: MarketPhase[] = [];

/** Asked on every request and tick, about now and the times around it, so recent answers are reused. */
export function phaseAt(at: number): MarketPhase {
  const known = recentPhases.find(({ start, end }) => start <= at && at < end);
  if (known) return known;
  const phase = findPhase(at);
  recentPhases = [phase, ...recentPhases].slice(0, REMEMBERED_PHASES);
  return phase;
}

export function sessionAt(at: number): Session {
  return phaseAt(at).session;
}
