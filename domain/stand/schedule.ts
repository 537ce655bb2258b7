import type { Intraday, Pivot } from '@/domain/contract';
import { isWhole } from '@/domain/intraday';
import { sessionAt } from '@/domain/market';
import { ladderStart, pivotBasisDate } from '@/domain/pivots';
import { turnAfter } from '@/domain/refresh';
import { HOUR, MINUTE, SECOND } from '@/domain/time';

// When a phone asks for ladders, lines and indices. None of it is tied to the bell, and what would set every phone
// off at once is spread over a minute or two by its `turn`.

/** Within this time of a roll, every phone has asked for its new ladders and had its answer. */
export const LADDER_ROLL_TIME = 3 * MINUTE;
const LADDER_SPREAD = 2 * MINUTE;
/** The first seconds after a boundary are left to quotes. */
const QUOTES_FIRST = 10 * SECOND;
/** From 08:00 to the roll at 20:00. */
const LADDER_DAY = 12 * HOUR;
const FILL_SPREAD = MINUTE;

/** Once after 20:00, when a ladder rolls, and once after 08:00, when a split shows. */
export function nextLadderRefresh({ basisDate }: Pick<Pivot, 'basisDate'>, askedAt: number, turn: number): number {
  // By the relay's clock, a request this close to a change may have come before it.
  const expected = pivotBasisDate(askedAt - SECOND);
  const start = ladderStart(expected);
  const change = askedAt - SECOND < start ? start : start + LADDER_DAY;
  // Either the relay has not rolled yet, or it knows of a holiday that the calendar lacks.
  const recheck = basisDate < expected ? askedAt + 5 * MINUTE : Infinity;
  return Math.min(recheck, turnAfter(change + QUOTES_FIRST, turn, LADDER_SPREAD));
}

/**
 * Never while the line is whole up to its quote's read. A gap found just as the screen is shown is this phone's own,
 * and is filled at once. Any other is an outage's, which every phone has.
 */
export function nextLineFill(line: Pick<Intraday, 'fetchedAt'>, readAt: number, shownAt: number, turn: number): number {
  if (isWhole(line, readAt)) return Infinity;
  if (readAt < shownAt + QUOTES_FIRST) return shownAt;
  return readAt + FILL_SPREAD - ((readAt - Math.floor(turn * FILL_SPREAD)) % FILL_SPREAD);
}

/** For a stock that the relay was not ready with: after 2 to 3 s, then three times as long, up to 5 minutes. */
export function nextTry(askedAt: number, tries: number, turn: number): number {
  return askedAt + Math.floor(Math.min(2 * SECOND * 3 ** (tries - 1), 200 * SECOND) * (1 + turn / 2));
}

export function nextIndexRefresh(askedAt: number): number {
  return askedAt + (sessionAt(askedAt) === 'REGULAR' ? 30 * SECOND : 50 * SECOND);
}
