import { mustMoveBy, type MovingKind } from '@/domain/age';
import { formatKst, type IsoDate } from '@/domain/time';

import type { Clock } from '../clock';
import { SourceError } from '../errors';
import type { Held } from '../store/types';

export interface Movement {
  /** What changes while its market trades. */
  figures: unknown;
  /** The session that the source says is running. */
  tradingOn: IsoDate | null;
  /** When the source says that it last changed. */
  struckAt?: number | null;
}

/** Gives back what was read, or throws when it has stood still for longer than its market does. */
export type FreezeGuard<T> = (value: T, previous?: Held<T | null>) => T;

/** A frozen source counts as a failed one, so its figures keep their old read time and turn late. */
export function createFreezeGuard<T>(
  clock: Clock,
  kind: MovingKind,
  movementOf: (value: T) => Movement,
): FreezeGuard<T> {
  let last: { figures: string; since: number; limit: number } | undefined;

  function see(value: T, at: number): NonNullable<typeof last> {
    const movement = movementOf(value);
    const [figures, since] = [JSON.stringify(movement.figures), Math.min(at, movement.struckAt ?? at)];
    if (last?.figures !== figures) last = { figures, since, limit: mustMoveBy(kind, since, movement.tradingOn) };
    return last;
  }

  return (value, previous) => {
    if (!last && previous?.value) see(previous.value, previous.fetchedAt);
    const { since, limit } = see(value, clock.now());
    if (clock.now() < limit) return value;
    throw new SourceError(`its figures have stood still since ${formatKst(since, 'YYYY-MM-DD HH:mm')} KST`);
  };
}
