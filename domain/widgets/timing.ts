import { afterBoundary, nextQuoteRefresh } from '@/domain/refresh';
import { SECOND } from '@/domain/time';

const CARD_PACE = { shortest: 10 * SECOND, longest: 15 * SECOND };

/**
 * After 10–15 s by `jitter` (0 to 1), or once the quotes asked for at `askedAt` are due, if that is later.
 * Never later than the phone's `turn` after a session boundary.
 */
export function nextCardUpdate(at: number, askedAt: number, turn: number, jitter: number): number {
  const paced = at + CARD_PACE.shortest + Math.floor(jitter * (CARD_PACE.longest - CARD_PACE.shortest));
  return Math.min(Math.max(paced, nextQuoteRefresh(Math.min(askedAt, at), turn)), afterBoundary(at, turn));
}
