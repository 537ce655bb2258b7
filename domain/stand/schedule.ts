import type { Intraday, Pivot } from '@/domain/contract';
import { isWhole } from '@/domain/intraday';
import { sessionAt } from '@/domain/market';
import { ladderStart, pivotBasisDate } from '@/domain/pivots';
import { HOUR, MINUTE, SECOND } from '@/domain/time';

// When a phone asks for all but its quotes. None of it is tied to the bell, and what the clock does set off is spread
// over minutes by the phone's own `spread`, from 0 to 1.

/** How long after a roll a phone may still hold the ladder from before it. */
export const LADDER_SPREAD = 2 * MINUTE;
/** From 08:00 to the roll at 20:00. */
const LADDER_DAY = 12 * HOUR;
const REFILL_SPREAD = MINUTE;

/** Once after 20:00, when a ladder rolls, and once after 08:00, when a split shows. */
export function nextLadderRefresh({ basisDate }: Pick<Pivot, 'basisDate'>, askedAt: number, spread: number): number {
  const expected = pivotBasisDate(askedAt);
  const start = ladderStart(expected);
  const change = askedAt < start ? start : start + LADDER_DAY;
  // Either the relay has not rolled yet, or it knows of a holiday that the calendar lacks.
  const recheck = basisDate < expected ? askedAt + 5 * MINUTE : Infinity;
  return Math.min(recheck, change + 10 * SECOND + spread * (LADDER_SPREAD - 20 * SECOND));
}

/** Never while the line is whole up to its quote's read. An outage leaves a gap on every phone at once. */
export function nextLineFill(line: Pick<Intraday, 'fetchedAt'>, readAt: number, spread: number): number {
  if (isWhole(line, readAt)) return Infinity;
  return readAt + REFILL_SPREAD - ((readAt - spread * REFILL_SPREAD) % REFILL_SPREAD);
}

/** For a stock that the relay was not ready with: after about 5 s, then twice as long each time, up to 5 minutes. */
export function nextTry(askedAt: number, tries: number, spread: number): number {
  return askedAt + Math.min(4 * SECOND * 2 ** (tries - 1), 200 * SECOND) * (1 + spread / 2);
}

export function nextIndexRefresh(askedAt: number): number {
  return askedAt + (sessionAt(askedAt) === 'CLOSED' ? MINUTE : 30 * SECOND);
}
