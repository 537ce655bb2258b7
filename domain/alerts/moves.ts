import * as z from 'zod/mini';

import { dateSchema, instantSchema, type TodayBrief } from '@/domain/contract';
import { briefAges, isOvernight } from '@/domain/overview';
import { DAY, kstDate, kstIso } from '@/domain/time';

export const ALERT_KINDS = ['OIL', 'FX'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** In percent, for a rise or a fall. */
export type Thresholds = Record<AlertKind, number>;

export const alertSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  pct: z.number(),
  price: z.nullable(z.number()),
  /** The session of a move that had ended by then. */
  settledOn: z.optional(dateSchema),
  firedAt: instantSchema,
  /** Raised by the sample market. */
  sample: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

const firingSchema = z.object({ lastFiredAt: instantSchema, base: z.nullable(z.number()) });
type Firing = z.infer<typeof firingSchema>;

export const alertHistorySchema = z.object({ OIL: z.optional(firingSchema), FX: z.optional(firingSchema) });
export type AlertHistory = z.infer<typeof alertHistorySchema>;

/** A day's change in oil or the exchange rate. */
export interface Move extends Pick<Alert, 'kind' | 'pct' | 'price' | 'settledOn'> {
  /** The price that it is measured from. The portal carries a move past midnight, so this names it, not the date. */
  base: number | null;
}

/** No move outlasts the longest market closure, so the same base after this long is a coincidence. */
const LONGEST_MOVE = 10 * DAY;
/** A base worked out from a rounded percentage is this exact. */
const BASE_TOLERANCE = 1e-4;

/** The moves that are current at `now`. Oil's overnight move comes before that of the session after it. */
export function movesIn(brief: TodayBrief, now: number): Move[] {
  const ages = briefAges(brief, now);
  function moveOf(source: 'oilSettled' | 'oil' | 'fx', names: Pick<Move, 'kind' | 'settledOn'>): Move[] {
    const [pct, price, base] = [brief[`${source}Pct`], brief[`${source}Close`], brief[`${source}Base`]];
    if (pct === null || ages[source].state !== 'CURRENT') return [];
    return [{ ...names, pct, price, base: base ?? (price && price / (1 + pct / 100)) }];
  }
  const settledOn = brief.oilSettledDate;
  return [
    ...(isOvernight(settledOn, now) ? moveOf('oilSettled', { kind: 'OIL', settledOn }) : []),
    ...moveOf('oil', { kind: 'OIL' }),
    ...moveOf('fx', { kind: 'FX' }),
  ];
}

/** A move that cannot be told from one that has fired counts as the same. */
function isRepeat({ base, settledOn }: Move, last: Firing, now: number): boolean {
  const firedAt = Date.parse(last.lastFiredAt);
  // Only the last alert is remembered, so one raised since the move settled may hide the move's own.
  if (kstDate(firedAt) === kstDate(now) || (settledOn && kstDate(firedAt) > settledOn)) return true;
  if (Math.abs(now - firedAt) > LONGEST_MOVE) return false;
  return !base || !last.base || Math.abs(base / last.base - 1) < BASE_TOLERANCE;
}

/** At or above the threshold, at most once per kind per KST day, and never twice for one move. */
export function dueMoves(moves: Move[], thresholds: Thresholds, history: AlertHistory, now: number): Move[] {
  return ALERT_KINDS.flatMap((kind) => {
    const last = history[kind];
    const isDue = (move: Move): boolean =>
      Math.abs(move.pct) >= thresholds[kind] && !(last && isRepeat(move, last, now));
    return moves.find((move) => move.kind === kind && isDue(move)) ?? [];
  });
}

export function withFired(history: AlertHistory, moves: Move[], now: number): AlertHistory {
  const lastFiredAt = kstIso(now);
  return { ...history, ...Object.fromEntries(moves.map(({ kind, base }) => [kind, { lastFiredAt, base }])) };
}
