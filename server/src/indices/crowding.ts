import { crowding } from '@/domain/indicators';
import { phaseAt } from '@/domain/market';
import { settledAt } from '@/domain/quotes';
import { MINUTE, type IsoDate } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import type { Warn } from '../health';
import { isCleared, READING_LIFE } from './readings';
import type { Portal } from '../providers/portal/client';
import { fetchKospi } from '../providers/portal/readings';
import { fetchTopTurnovers } from '../providers/portal/turnover';
import type { Runtime } from '../runtime';

export interface Crowding {
  date: IsoDate;
  percent: number;
  /** Read after its session had ended. */
  isFinal: boolean;
}

/** Part and whole are read back to back, because both grow by the second. Null while they are cleared. */
async function fetchCrowding(portal: Portal, now: number, warn: Warn): Promise<Crowding | null> {
  const market = await fetchKospi(portal, warn);
  if (isCleared(market)) return null;
  if (!market.turnover) throw new SourceError('KOSPI’s row has no turnover');
  const { date, turnovers } = await fetchTopTurnovers(portal);
  if (date && date !== market.date) return null;
  const percent = crowding(turnovers, market.turnover);
  if (percent === null) throw new SourceError('the top ten’s turnover does not fit the market’s');
  return { date: market.date, percent, isFinal: now >= settledAt(market.date) };
}

export function createCrowding({ cache, clock, every, portal }: Runtime): LastGood<Crowding | null> {
  const held = cache<Crowding | null>({
    name: 'turnover',
    max: 1,
    fresh({ value, fetchedAt }, now) {
      const isQuiet = value?.isFinal && phaseAt(now).session !== 'REGULAR';
      return now - fetchedAt < (isQuiet ? 10 * MINUTE : READING_LIFE);
    },
    async load(_key, { previous, warn }) {
      return (await fetchCrowding(portal, clock.now(), warn)) ?? (previous?.value?.isFinal ? previous.value : null);
    },
  });

  // People read this before the open, when the portal has cleared it and keeps no history. So the close is
  // taken each evening, whether or not anyone asks.
  every('turnover', MINUTE, async () => {
    const { latest } = phaseAt(clock.now());
    if (latest.session === 'AFTER' && (held.peek()?.fetchedAt ?? 0) < settledAt(latest.date)) await held.refresh();
  });
  return held;
}
