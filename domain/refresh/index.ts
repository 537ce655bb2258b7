import { phaseAt } from '@/domain/market';
import { MINUTE, SECOND } from '@/domain/time';

// `turn` is a phone's place in the crowd, from 0 to 1. It is drawn once, and keeps phones from falling into step.

export interface Pace {
  trading: number;
  closed: number;
  /** The time after a session boundary over which phones take their turns; `trading` unless set. */
  spread?: number;
}

const QUOTE_PACE: Pace = { trading: 7 * SECOND, closed: MINUTE };
/** A stock's net buying changes once a day, at no fixed time of the evening. */
export const STOCK_FLOWS_REFRESH = 10 * MINUTE;
const LONGEST_BACKOFF = 30 * SECOND;
/** The app knows the relay's time to about a second, so no turn comes sooner than this. */
const CLOCK_MARGIN = SECOND;

/** This phone's turn after an instant that every phone waits for. */
export function turnAfter(instant: number, turn: number, spread = QUOTE_PACE.trading): number {
  return instant + CLOCK_MARGIN + Math.floor(turn * spread);
}

/** This phone's turn after the first session boundary that follows `at`. */
export function afterBoundary(at: number, turn = 0, spread?: number): number {
  return turnAfter(phaseAt(at).end, turn, spread);
}

/** When to ask again: at the session's pace, and once after each boundary. */
export function nextRefresh({ trading, closed, spread = trading }: Pace, askedAt: number, turn: number): number {
  // By the relay's clock, a request this close to a boundary may have come before it.
  const { session, start, end } = phaseAt(askedAt - CLOCK_MARGIN / 2);
  const pace = session === 'CLOSED' ? closed : trading;
  // All phones ask within `spread` of a boundary. Their next waits differ, so that they fill a longer pace evenly.
  const followsBoundary = askedAt < turnAfter(start, turn, spread) + spread / 2 && spread < pace;
  const wait = followsBoundary ? spread + Math.floor(turn * (pace - spread)) : pace;
  const nextTurn = turnAfter(end, turn, spread);
  // A session's last wait runs on to the turn, or the crowd would ask twice. A wait while Closed is too long for that.
  return session !== 'CLOSED' && askedAt + wait >= end ? nextTurn : Math.min(askedAt + wait, nextTurn);
}

/** After 7 s, or 60 s while Closed. */
export function nextQuoteRefresh(askedAt: number, turn = 0): number {
  return nextRefresh(QUOTE_PACE, askedAt, turn);
}

/** 7, 14, 28, then 30 s. */
export function backoff(failuresInARow: number): number {
  return Math.min(QUOTE_PACE.trading * 2 ** (failuresInARow - 1), LONGEST_BACKOFF);
}
