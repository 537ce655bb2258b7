import { phaseAt } from '@/domain/market';
import { settledAt } from '@/domain/quotes';
import { MINUTE } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { isBellNear } from '../indices/openingSignal';
import { READ_LIFE } from '../indices/single';
import type { Runtime } from '../runtime';

/** The two figures that the portal keeps no history of are read at their time, whether or not anyone asks. */
export function startMarketJobs(
  { clock, every }: Runtime,
  crowding: LastGood<unknown>,
  getToday: () => Promise<unknown>,
): void {
  every('closing-crowding', MINUTE, async () => {
    const { latest } = phaseAt(clock.now());
    if (latest.session === 'AFTER' && (crowding.peek()?.fetchedAt ?? 0) < settledAt(latest.date))
      await crowding.refresh();
  });
  // A failed source is already in /health.
  every('opening-signal', READ_LIFE, () => isBellNear(clock.now()) && getToday().catch(() => undefined));
}
