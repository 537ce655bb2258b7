import { liveUntil } from '@/domain/age';
import { phaseAt } from '@/domain/market';
import { afterBoundary, nextQuoteRefresh } from '@/domain/refresh';
import { MINUTE, SECOND } from '@/domain/time';

/** Just over Android's refresh period, and two of the periods asked of iOS. */
const WIDGET_GRACE = 35 * MINUTE;
/** Time for a running card to fetch and redraw after a session boundary. */
const REDRAW_TIME = 6 * SECOND;
const CARD_PACE = { shortest: 10 * SECOND, longest: 15 * SECOND };

/**
 * A widget is a snapshot with a time on it, so it turns "Delayed" only once it has missed its refreshes. It also
 * does when the session changes, since a price from 15:20 must not pass for the close.
 */
export function widgetDelayedFrom(readAt: number): number {
  const { session, end } = phaseAt(readAt);
  return session === 'CLOSED' ? end : Math.min(readAt + WIDGET_GRACE, end);
}

/** The card claims to be live, so the screens' limit holds. One that nobody redraws cannot outlast its session. */
export function cardDelayedFrom(readAt: number, now: number): number {
  return Math.min(liveUntil(readAt) + 1, afterBoundary(now) + REDRAW_TIME);
}

/** After 10–15 s by `jitter` (0 to 1). Like the screens, it slows while Closed and never sleeps past a boundary. */
export function nextCardUpdate(at: number, jitter: number): number {
  const paced = at + CARD_PACE.shortest + Math.floor(jitter * (CARD_PACE.longest - CARD_PACE.shortest));
  return Math.min(Math.max(paced, nextQuoteRefresh(at)), afterBoundary(at));
}
