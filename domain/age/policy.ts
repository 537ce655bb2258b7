import type { GoneReason } from '@/domain/contract';
import { DAY, HOUR, kstInstant, MINUTE, SECOND, type IsoDate } from '@/domain/time';

import { hoursFrom, hoursOn, type MarketName } from './hours';

export type { GoneReason };

interface Rule {
  market: MarketName;
  /** How long a read stays current while its market trades. */
  trading: number;
  /** The same while it is closed; until it opens, unless set. */
  closed?: number;
  /** How long a read outlives the next open or close; as `trading` unless set. */
  boundary?: number;
  /** How long after the close the figure can still change. */
  settling?: number;
  /** It adds up through the day, so a read from part of a day says nothing once that day is over. */
  isDayTotal?: boolean;
}

/** A closing auction can print late. */
const settling = 10 * MINUTE;

const RULES = {
  quote: { market: 'stocks', trading: 30 * SECOND, closed: 90 * SECOND },
  // It shows its time, and the system refreshes it only every half hour. A 15:20 price must not pass for the close.
  widget: { market: 'stocks', trading: 35 * MINUTE, boundary: 0 },
  stockChart: { market: 'stocks', trading: 2 * MINUTE },
  koreanIndex: { market: 'korea', trading: 2 * MINUTE, settling },
  crowding: { market: 'korea', trading: 2 * MINUTE, settling, isDayTotal: true },
  flows: { market: 'netBuying', trading: 3 * MINUTE, settling, isDayTotal: true },
  stockFlows: { market: 'netBuying', trading: 2 * HOUR },
  yields: { market: 'bonds', trading: 30 * MINUTE },
  us: { market: 'us', trading: 2 * MINUTE, settling },
  fx: { market: 'fx', trading: 2 * MINUTE },
  oil: { market: 'oil', trading: 2 * MINUTE, settling },
  oilSettlement: { market: 'oil', trading: 30 * MINUTE },
  headlines: { market: 'news', trading: 10 * MINUTE },
} satisfies Record<string, Rule>;

export type FigureKind = keyof typeof RULES;

/** Clocks differ a little. A read from further in the future cannot be vouched for. */
const CLOCK_SKEW = 30 * SECOND;

export interface Age {
  state: 'CURRENT' | 'LATE' | 'GONE';
  reason?: GoneReason;
  /** Its source's last good read. */
  readAt: number | null;
  /** When time alone will change `state`. */
  until: number;
}

export function marketOf(kind: FigureKind): MarketName {
  return RULES[kind].market;
}

/** The first instant, from `at` on, at which such a figure can change. */
export function movesFrom(kind: FigureKind, at: number): number {
  const rule: Rule = RULES[kind];
  return Math.max(at, hoursFrom(rule.market, at - (rule.settling ?? 0)).start);
}

export const closeOn = (kind: FigureKind, date: IsoDate): number =>
  hoursOn(marketOf(kind), date)?.end ?? kstInstant(date) + DAY;

/** Whether a read of that date's figure came when it could no longer change. */
export function isFinal(kind: FigureKind, date: IsoDate, readAt: number): boolean {
  const rule: Rule = RULES[kind];
  return readAt >= closeOn(kind, date) + (rule.settling ?? 0);
}

/**
 * The last instant at which that date was its market's latest session. A source that answers but has missed a later
 * session counts as read no later than this, so its close turns late like any other.
 */
export function lastAsLatest(kind: FigureKind, date: IsoDate): number {
  return hoursFrom(marketOf(kind), closeOn(kind, date)).start - SECOND;
}

/** The first instant at which a read is late. It depends on the read alone, so no mark flashes at a boundary. */
export function lateFrom(kind: FigureKind, readAt: number): number {
  const { market, trading, closed = Infinity, boundary = trading + 1, settling = 0 }: Rule = RULES[kind];
  const { start, end } = hoursFrom(market, readAt - settling);
  const [life, changesAt] = readAt < start ? [closed, start] : [trading, end + settling];
  return Math.min(readAt + life + 1, changesAt + boundary);
}

export function gone(reason: GoneReason): Age {
  return { state: 'GONE', reason, readAt: null, until: Infinity };
}

function goneFrom(kind: FigureKind, readAt: number, date?: IsoDate | null): number {
  const { market, settling = 0, isDayTotal }: Rule = RULES[kind];
  if (!isDayTotal) return Infinity;
  const hours = hoursFrom(market, readAt - settling);
  const isPartDay = readAt >= hours.start && hours.date === (date ?? hours.date);
  return isPartDay ? kstInstant(hours.date) + DAY : Infinity;
}

/**
 * Whether a figure is current, late or gone, from its own source's last good read. A read with no time is late.
 * `date` is the session that the figure belongs to, where it says.
 */
export function ageOf(kind: FigureKind, read: string | number | null, now: number, date?: IsoDate | null): Age {
  const readAt = typeof read === 'string' ? Date.parse(read) : read;
  if (readAt === null || readAt > now + CLOCK_SKEW) return { state: 'LATE', readAt, until: Infinity };
  const [late, over] = [lateFrom(kind, readAt), goneFrom(kind, readAt, date)];
  if (now >= over) return gone('PART_DAY');
  return now >= late ? { state: 'LATE', readAt, until: over } : { state: 'CURRENT', readAt, until: late };
}

export function isCurrent(kind: FigureKind, read: string | number | null, now: number): boolean {
  return ageOf(kind, read, now).state === 'CURRENT';
}

/** A derived figure is as old as its oldest input. */
export function oldestOf(inputs: Age[]): Age {
  const lost = inputs.length === 0 ? gone('NO_DATA') : inputs.find(({ state }) => state === 'GONE');
  if (lost) return lost;
  const late = inputs.filter(({ state }) => state === 'LATE');
  const oldest = (late.length > 0 ? late : inputs).reduce((a, b) => ((b.readAt ?? 0) < (a.readAt ?? 0) ? b : a));
  return { ...oldest, until: Math.min(...inputs.map(({ until }) => until)) };
}
