import type { Quote, Session } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { carriedPrice, type VenueFigures } from '@/domain/quotes';
import { kstIso, SECOND, type IsoDate } from '@/domain/time';

import type { Fundamentals } from '../providers/portal/fundamentals';
import type { QuoteRow } from '../providers/portal/quotes';

/** A reply that the portal built longer ago than this is from a frozen cache. */
export const FROZEN_AFTER = 20 * SECOND;

/** One stock as it stood at one moment, with the venue chosen. This is what the store keeps. */
export interface Reading extends VenueFigures, Pick<Quote, 'code' | 'name' | 'market' | 'venue'> {
  /** When these figures were current. */
  readAt: number;
  session: Session;
  /** The next session boundary. From then on the reading is served as CLOSED. */
  liveUntil: number;
  /** The trading day that the figures belong to. */
  day: IsoDate;
  basePrice: number | null;
  /** The calendar's trading day when read, if both it and the stock were past their regular session. */
  eveningOf: IsoDate | null;
  /** KRX's price while it stands at the regular close. */
  standingClose: number | null;
}

/** When a reply's figures were current: at the call, unless the portal itself says they are old. */
export function currentAt(calledAt: number, builtAt: number | null): number {
  if (builtAt === null || calledAt - builtAt <= FROZEN_AFTER) return calledAt;
  const { session, start } = phaseAt(calledAt);
  // Nothing moves while Closed, so any reply from after the close is current.
  return session === 'CLOSED' && builtAt >= start ? calledAt : builtAt;
}

function previousClose({ price, change }: VenueFigures): number | null {
  return change === null ? null : price - change;
}

export function toReading(row: QuoteRow, readAt: number): Reading {
  const phase = phaseAt(readAt);
  const { venue, figures, session, day } = carriedPrice(row, phase);
  const { krx } = row;
  const calendarIsPastClose = phase.latest.session !== 'PRE' && phase.session !== 'REGULAR';
  const stockIsPastClose = krx.state !== 'REGULAR' && (krx.state !== 'PREOPEN' || venue === 'NXT');
  return {
    code: row.code,
    name: row.name,
    market: row.market,
    venue,
    price: figures.price,
    change: figures.change,
    changePct: figures.changePct,
    open: figures.open,
    high: figures.high,
    low: figures.low,
    volume: figures.volume,
    status: figures.status,
    tradedAt: figures.tradedAt,
    readAt,
    session,
    liveUntil: phase.end,
    day,
    basePrice: previousClose(figures) ?? (krx.state === 'PREOPEN' ? krx.price : previousClose(krx)),
    eveningOf: calendarIsPastClose && stockIsPastClose ? phase.latest.date : null,
    standingClose: krx.state === 'REGULAR_ENDED' ? krx.price : null,
  };
}

/** Keeps the milliseconds, or a quote would look up to a second older than it is. */
function exactIso(at: number): string {
  const ms = Math.floor(at % SECOND);
  return ms === 0 ? kstIso(at) : kstIso(at).replace('+', `.${String(ms).padStart(3, '0')}+`);
}

export interface Details {
  fundamentals: Fundamentals | undefined;
  regularClose: number | null;
}

export function toQuote(reading: Reading, { fundamentals, regularClose }: Details, now: number): Quote {
  // Fields that most quotes of a reply share stand together, which is what gzip needs.
  return {
    code: reading.code,
    name: reading.name,
    price: reading.price,
    change: reading.change,
    changePct: reading.changePct,
    open: reading.open,
    high: reading.high,
    low: reading.low,
    prevClose: previousClose(reading),
    volume: reading.volume,
    high52: fundamentals?.high52 ?? null,
    low52: fundamentals?.low52 ?? null,
    per: fundamentals?.per ?? null,
    estPer: fundamentals?.estPer ?? null,
    pbr: fundamentals?.pbr ?? null,
    foreignExhaustPct: fundamentals?.foreignExhaustPct ?? null,
    regularClose,
    market: reading.market,
    kind: null,
    onNxt: null,
    session: now < reading.liveUntil ? reading.session : 'CLOSED',
    venue: reading.venue,
    status: reading.status,
    asOf: reading.tradedAt === null ? null : kstIso(reading.tradedAt),
    fetchedAt: exactIso(reading.readAt),
  };
}
