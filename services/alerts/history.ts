import {
  alertHistorySchema,
  dueMoves,
  withFired,
  type AlertHistory,
  type Move,
  type Thresholds,
} from '@/domain/alerts';
import { deviceStorage } from '@/integrations/storage';
import { createStored } from '@/services/storage/stored';

/** Saves the due moves as fired, and only then gives them. One call at a time; rejects when storage cannot be read. */
type Claim = (moves: Move[], thresholds: Thresholds, now: number) => Promise<Move[]>;

function createHistory(key: string): Claim {
  const history = createStored<AlertHistory | null>({
    key,
    version: 1,
    schema: alertHistorySchema,
    fallback: null,
    subject: 'alerts',
  });

  return async (moves, thresholds, now) => {
    const due = (): Move[] => dueMoves(moves, thresholds, history.get() ?? {}, now);
    const isHeld = (await history.load()) !== null;
    const exists = (await deviceStorage.read(key)) !== null;
    if (due().length === 0 && isHeld === exists) return [];

    // This reads what another tab may have saved, and proves that saving works: an alert that cannot be recorded
    // would fire again after a restart, so it waits. A damaged history may have held today's moves.
    const isSound = await history.update((held) => held ?? withFired({}, exists ? moves : [], now));
    const claimed = isSound ? due() : [];
    const isRecorded = claimed.length > 0 && (await history.update((held) => withFired(held ?? {}, claimed, now)));
    return isRecorded ? claimed : [];
  };
}

export const claimRealMoves = createHistory('alert-history');
export const claimSampleMoves = createHistory('alert-history-sample');
