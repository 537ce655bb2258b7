import type { Quote } from '@/domain/contract';
import { KRX_EVENING_DELAY, phaseAt, type TradingWindow } from '@/domain/market';
import { MINUTE } from '@/domain/time';

/** The part of a window in which this stock trades. An ETF has only the regular session, and KRX no pre-market. */
function ownHours(window: TradingWindow, { kind, onNxt, venue }: Quote): TradingWindow | null {
  if (window.session === 'REGULAR' || (onNxt ?? venue === 'NXT')) return window;
  return window.session === 'PRE' || kind === 'ETF' ? null : { ...window, start: window.start + KRX_EVENING_DELAY };
}

function firstAfter(now: number, window: TradingWindow, quote: Quote): TradingWindow {
  const hours = ownHours(window, quote);
  return hours && hours.start > now ? hours : firstAfter(now, phaseAt(window.start).next, quote);
}

/** When a closed stock next trades. Null while it trades or may be trading, and when the quote does not tell. */
export function nextOpening(quote: Quote, now: number): TradingWindow | null {
  const { session, latest } = phaseAt(now);
  const open = session === 'CLOSED' ? null : ownHours(latest, quote);
  // A venue takes a moment to say that it has opened.
  const sitsOut = open && quote.session === 'CLOSED' && Date.parse(quote.fetchedAt ?? '') >= open.start + MINUTE;
  if (open && open.start <= now && !sitsOut) return null;
  const next = firstAfter(now, latest, quote);
  return next.session === 'AFTER' && !quote.onNxt && quote.kind === null ? null : next;
}
