import * as z from 'zod/mini';

import { instantSchema, type TodayBrief } from '@/domain/contract';
import { isStale } from '@/domain/overview';
import { DAY, kstDate, kstIso } from '@/domain/time';

export const ALERT_KINDS = ['OIL', 'FX'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** In percent, for a rise or a fall. */
export type Thresholds = Record<AlertKind, number>;

export const alertSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  pct: z.number(),
  price: z.nullable(z.number()),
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
export interface Move extends Pick<Alert, 'kind' | 'pct' | 'price'> {
  /** The price that it is measured from. The portal carries a move past midnight, so this names it, not the date. */
  base: number | null;
}

/** No move outlasts the longest market closure, so the same base after this long is a coincidence. */
const LONGEST_MOVE = 10 * DAY;
/** A base worked out from a rounded percentage is this exact. */
const BASE_TOLERANCE = 1e-4;

/** The moves that a brief can vouch for at `now`. */
export function movesIn(brief: TodayBrief, now: number): Move[] {
  const figures = [
    { kind: 'OIL', pct: brief.oilPct, price: brief.oilClose, base: brief.oilBase, readAt: brief.oilFetchedAt },
    { kind: 'FX', pct: brief.fxPct, price: brief.fxClose, base: brief.fxBase, readAt: brief.fxFetchedAt },
  ] as const;
  return figures.flatMap(({ kind, pct, price, base, readAt }) =>
    pct === null || isStale(readAt ?? brief.fetchedAt, now)
      ? []
      : [{ kind, pct, price, base: base ?? (price && price / (1 + pct / 100)) }],
  );
}

/** A move without a base cannot be told from the last one, so it counts as the same. */
function isRepeat({ base }: Move, last: Firing, now: number): boolean {
  const firedAt = Date.parse(last.lastFiredAt);
  if (kstDate(firedAt) === kstDate(now)) return true;
  if (Math.abs(now - firedAt) > LONGEST_MOVE) return false;
  return !base || !last.base || Math.abs(base / last.base - 1) < BASE_TOLERANCE;
}

/** At or above the threshold, at most once per kind per KST day, and never twice for one move. */
export function dueMoves(moves: Move[], thresholds: Thresholds, history: AlertHistory, now: number): Move[] {
  return moves.filter((move) => {
    const last = history[move.kind];
    return Math.abs(move.pct) >= thresholds[move.kind] && !(last && isRepeat(move, last, now));
  });
}

export function withFired(history: AlertHistory, moves: Move[], now: number): AlertHistory {
  const lastFiredAt = kstIso(now);
  return { ...history, ...Object.fromEntries(moves.map(({ kind, base }) => [kind, { lastFiredAt, base }])) };
}
