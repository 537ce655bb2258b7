import type { GoneReason } from '@/domain/contract';
import { kstIso } from '@/domain/time';

/** The read time of a figure that is made of these. Null when none is held. */
export function oldestRead(...inputs: ({ fetchedAt: number } | undefined)[]): string | null {
  const oldest = Math.min(...inputs.map((held) => held?.fetchedAt ?? Infinity));
  return oldest === Infinity ? null : kstIso(oldest);
}

export function reasonsOf(byField: Record<string, GoneReason | undefined>): Record<string, GoneReason> {
  return Object.fromEntries(Object.entries(byField).flatMap(([field, reason]) => (reason ? [[field, reason]] : [])));
}
