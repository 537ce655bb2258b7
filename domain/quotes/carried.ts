import type { Session, Venue } from '@/domain/contract';
import { regularHoursOf, type MarketPhase } from '@/domain/market';
import { kstDate, MINUTE, type IsoDate } from '@/domain/time';

import { regularHours } from './settling';
import { hasTraded, type VenueFigures, type Venues } from './venues';

export interface CarriedPrice {
  venue: Venue;
  figures: VenueFigures;
  /** A live session only where the calendar and the venue agree on it, or KRX's regular session runs late. */
  session: Session;
  /** The trading day that the figures, and their base price, belong to. */
  day: IsoDate;
}

function dayOf({ tradedAt }: VenueFigures): IsoDate | null {
  return tradedAt === null ? null : kstDate(tradedAt);
}

function krxDay(krx: Venues['krx'], { session, latest, next }: MarketPhase): IsoDate {
  if (krx.state === 'PREOPEN') return session === 'CLOSED' ? next.date : latest.date;
  const running = krx.state === 'REGULAR' || krx.state === 'AFTER';
  // A stock with no trade today may keep the stamp of its last one.
  return (running && !hasTraded(krx) ? null : dayOf(krx)) ?? latest.date;
}

/** Still in its regular session well past the bell: a delayed auction, or a late open that the calendar lacks. */
function runsLate({ state, status, tradedAt }: Venues['krx'], { session, latest }: MarketPhase): boolean {
  const isPastBell = session === 'AFTER' || (session === 'CLOSED' && latest.session === 'REGULAR');
  if (!isPastBell || state !== 'REGULAR' || status === 'HALTED') return false;
  const stamp = tradedAt ?? 0;
  return stamp >= regularHours(latest.date).end + MINUTE && stamp < regularHoursOf('ENTRANCE_EXAM', latest.date).end;
}

function fromKrx({ krx }: Venues, phase: MarketPhase): CarriedPrice {
  const day = krxDay(krx, phase);
  if (runsLate(krx, phase)) return { venue: 'KRX', figures: krx, session: 'REGULAR', day };
  const { session } = phase;
  const isLive =
    session === 'REGULAR'
      ? krx.state === 'REGULAR' || (krx.state === null && krx.tradedAt !== null)
      : session === 'AFTER' && krx.state === 'AFTER' && krx.status !== 'HALTED';
  return { venue: 'KRX', figures: krx, session: isLive && day === phase.latest.date ? session : 'CLOSED', day };
}

/** Null where NXT has no price that belongs here: none, a halt, another window's or an earlier day's. */
function fromNxt({ krx, nxt }: Venues, phase: MarketPhase, krxDate: IsoDate): CarriedPrice | null {
  if (!nxt || !hasTraded(nxt) || nxt.status === 'HALTED' || krx.status === 'HALTED') return null;
  const { session, date } = phase.latest;
  const day = dayOf(nxt) ?? date;
  const closed: CarriedPrice = { venue: 'NXT', figures: nxt, session: 'CLOSED', day };

  if (day === date && nxt.session === session && session !== 'REGULAR') {
    // While Closed, KRX is past this day only if it trades on a day that the calendar calls a holiday.
    if (krxDate > date && krx.state !== 'PREOPEN') return null;
    // NXT has shut early while KRX trades on.
    if (nxt.isOpen === false && phase.session === 'AFTER' && krx.state === 'AFTER') return null;
    return (nxt.isOpen ?? nxt.tradedAt !== null) ? { ...closed, session: phase.session } : closed;
  }
  // From the pre-market's end until KRX has really opened, its price would be yesterday's.
  if (krx.state === 'PREOPEN' && phase.session !== 'PRE' && dayOf(nxt) === date && nxt.session !== 'AFTER') {
    return closed;
  }
  // A holiday that the calendar lacks: both venues still stand where the last evening left them.
  return krxDate < date && day === krxDate && nxt.session === 'AFTER' ? closed : null;
}

/**
 * Which venue's price a quote carries, for a row read during `phase`. In the regular session it is KRX's. Before and
 * after, it is NXT's where there is one. While Closed it stays with the window that has just ended.
 */
export function carriedPrice(venues: Venues, phase: MarketPhase): CarriedPrice {
  const krx = fromKrx(venues, phase);
  return fromNxt(venues, phase, krx.day) ?? krx;
}
