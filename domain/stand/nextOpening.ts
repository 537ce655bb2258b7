import type { Quote } from '@/domain/contract';
import { phaseAt, type TradingWindow } from '@/domain/market';

function nextRegular(at: number): TradingWindow {
  const { next } = phaseAt(at);
  return next.session === 'REGULAR' ? next : nextRegular(next.start);
}

/**
 * The window that a closed stock waits for. One that sits out the open window, or that is not known to trade on
 * NXT, waits for the regular session. Null while it trades, or may be trading.
 */
export function nextOpening(quote: Quote, now: number): TradingWindow | null {
  const { session, start, next } = phaseAt(now);
  if (session === 'CLOSED') return next.session === 'PRE' && quote.venue !== 'NXT' ? nextRegular(now) : next;
  const seenClosed = quote.session === 'CLOSED' && Date.parse(quote.fetchedAt ?? '') >= start;
  return seenClosed ? nextRegular(now) : null;
}
