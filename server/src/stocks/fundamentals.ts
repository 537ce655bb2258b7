import * as z from 'zod/mini';

import { quoteSchema, stockFlowsSchema } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { HOUR, kstIso, MINUTE } from '@/domain/time';

import { MOST_STOCKS } from './listing';
import type { LastGood } from '../cache/lastGood';
import { fetchFundamentals } from '../providers/portal/fundamentals';
import type { Runtime } from '../runtime';

/** The ratios move with the price. */
const RENEW_WHILE_TRADING = 20 * MINUTE;
export const RENEW_WHILE_CLOSED = HOUR;
/** Figures from before this time of a trading day may be on another scale than its prices (a split). */
export const BEFORE_TRADING = '06:00';

const fundamentalsSchema = z.extend(
  z.pick(quoteSchema, {
    kind: true,
    high52: true,
    low52: true,
    per: true,
    estPer: true,
    pbr: true,
    foreignExhaustPct: true,
  }),
  // Null when the portal gave none that could be read. A value stored without the field is due at once.
  { flows: z.optional(z.nullable(stockFlowsSchema)) },
);
export type StoredFundamentals = z.infer<typeof fundamentalsSchema>;

/** Each stock's ratios and, from the same reply, its net buying. */
export function createFundamentals({ cache, clock, portal }: Runtime): LastGood<StoredFundamentals> {
  return cache<StoredFundamentals>({
    name: 'fundamentals',
    schema: fundamentalsSchema,
    max: MOST_STOCKS,
    fresh: ({ value, fetchedAt }, now) =>
      value.flows !== undefined &&
      now - fetchedAt < (phaseAt(now).session === 'CLOSED' ? RENEW_WHILE_CLOSED : RENEW_WHILE_TRADING),
    async load(code, { previous, warn }) {
      const fetchedAt = kstIso(clock.now());
      const { netBuying, ...figures } = await fetchFundamentals(portal, code, warn);
      return { ...figures, flows: netBuying ? { code, days: netBuying, fetchedAt } : (previous?.value.flows ?? null) };
    },
  });
}
