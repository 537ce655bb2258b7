import * as z from 'zod/mini';

import { isCurrent, isFinal } from '@/domain/age';
import { dateSchema } from '@/domain/contract';
import { crowding } from '@/domain/indicators';
import { sessionAt } from '@/domain/market';
import { kstDate, MINUTE } from '@/domain/time';

import { createFreezeGuard, type Movement } from './freezeGuard';
import { createSingle, READ_LIFE } from './single';
import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import type { Warn } from '../health';
import { fetchKoreanIndex } from '../providers/portal/instruments';
import { fetchTopTurnovers } from '../providers/portal/turnover';
import type { Runtime } from '../runtime';

/** `isFinal`: read after its session had ended. */
const crowdingSchema = z.object({ date: dateSchema, percent: z.number(), isFinal: z.boolean() });
export type Crowding = z.infer<typeof crowdingSchema>;

/** Null while the portal has cleared it for the next session, if the last one's close was not read. */
export function createCrowding(runtime: Runtime): LastGood<Crowding | null> {
  const { clock, portal } = runtime;
  const wholeMoves = createFreezeGuard<Movement>(clock, 'koreanIndex', (movement) => movement);
  const partMoves = createFreezeGuard<Movement>(clock, 'ranking', (movement) => movement);
  let last: { part: string; whole: number; percent: number | null } | undefined;

  /** Part and whole are read back to back, because both grow by the second. */
  async function read(warn: Warn): Promise<Crowding | null> {
    const now = clock.now();
    const { date, turnover, asOf, isReset, isTrading } = await fetchKoreanIndex(portal, 'KOSPI', warn);
    if (isReset) return null;
    if (!turnover) throw new SourceError('KOSPI’s row has no accumulatedTradingValueRaw');
    wholeMoves({ figures: turnover, tradingOn: isTrading ? date : null, struckAt: asOf });
    const top = await fetchTopTurnovers(portal);
    if (top.struckAt && kstDate(top.struckAt) > date) return null;
    if (top.struckAt && kstDate(top.struckAt) < date) throw new SourceError('the ranking is of an earlier day');
    partMoves({ figures: top.turnovers, tradingOn: date, struckAt: top.struckAt });
    // While only one of the two has moved they are of different times, and the last ratio stands.
    const [part, whole] = [top.turnovers.join(), turnover];
    if (last?.part !== part && last?.whole !== whole) last = { part, whole, percent: crowding(top.turnovers, whole) };
    const { percent } = last!;
    if (percent === null) throw new SourceError('the top ten’s turnover does not fit the market’s');
    return { date, percent, isFinal: isFinal('crowding', date, now) };
  }

  return createSingle<Crowding | null>(runtime, {
    name: 'turnover',
    schema: z.nullable(crowdingSchema),
    fresh: ({ value, fetchedAt }, now) =>
      now - fetchedAt < (value?.isFinal && sessionAt(now) !== 'REGULAR' ? 10 * MINUTE : READ_LIFE),
    async load(_key, { previous, warn }) {
      const isLastClose = previous?.value?.isFinal && isCurrent('crowding', previous.fetchedAt, clock.now());
      return (await read(warn)) ?? (isLastClose ? previous.value : null);
    },
  });
}
