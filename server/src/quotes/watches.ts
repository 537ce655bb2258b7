import { phaseAt } from '@/domain/market';
import { SECOND } from '@/domain/time';

import type { Reading } from './reading';
import { isWaiting, type Backoff } from '../cache/backoff';
import { isAhead } from '../store/memory';
import type { Held, Table } from '../store/types';

/** A stock is refreshed for this long after it was last asked for. */
const WATCH_FOR = 10 * SECOND;

/** Ages of a quote: one that rides along with a call, one that causes a call, and one that a reply won't send. */
const AGES = {
  trading: { ridesAlong: SECOND, due: 1.8 * SECOND, tooOld: 2.9 * SECOND },
  closed: { ridesAlong: 10 * SECOND, due: 20 * SECOND, tooOld: 24 * SECOND },
};
export type Age = keyof typeof AGES.trading;

/** A code that someone has asked for lately. */
export interface Watch {
  readonly code: string;
  askedAt: number;
  held: Held<Reading> | undefined;
  /** The finished quote, so that a busy stock is put together once for all who ask. */
  json: Buffer | undefined;
  /** Until then `json` is sent with no further look. Reset whenever `held` or its details change. */
  jsonUntil: number;
  /** The last request that named it, which is how a repeat in one list is seen. */
  request: number;
  inFlight: boolean;
  /** Set while the portal's replies leave this code out, or spoil its row. */
  missed: Backoff | undefined;
  /** The portal has said that there is no such stock. */
  unknown: boolean;
}

export function newWatch(code: string, held: Held<Reading> | undefined): Watch {
  return {
    code,
    askedAt: 0,
    held,
    json: undefined,
    jsonUntil: 0,
    request: 0,
    inFlight: false,
    missed: undefined,
    unknown: false,
  };
}

export function ageLimit(age: Age, now: number): number {
  return AGES[phaseAt(now).session === 'CLOSED' ? 'closed' : 'trading'][age];
}

/** A quote read before this instant has that age. A session boundary ages every quote at once. */
export function cutoff(age: Age, now: number): number {
  return Math.max(phaseAt(now).start, now - ageLimit(age, now));
}

export function isReadSince(held: Held<Reading> | undefined, since: number, now: number): boolean {
  return held !== undefined && held.fetchedAt >= since && !isAhead(held, now);
}

export function isWatched({ askedAt }: Watch, now: number): boolean {
  return now - askedAt <= WATCH_FOR;
}

/** The watches that a call could usefully ask for. */
export function olderThan(age: Age, watches: Iterable<Watch>, now: number): Watch[] {
  const since = cutoff(age, now);
  const found: Watch[] = [];
  for (const watch of watches) {
    if (watch.inFlight || !isWatched(watch, now) || isWaiting(watch.missed, now)) continue;
    if (!isReadSince(watch.held, since, now)) found.push(watch);
  }
  return found;
}

export function takeNewest(watches: Watch[], table: Table<Reading>): void {
  for (const watch of watches) {
    const held = table.get(watch.code);
    if (!held || held === watch.held) continue;
    watch.held = held;
    watch.jsonUntil = 0;
    watch.missed = undefined;
    watch.unknown = false;
  }
}

/** As `takeNewest`, with what other relays have read. */
export async function pullNewest(watches: Watch[], table: Table<Reading>): Promise<void> {
  await table.pull(watches.map(({ code }) => code));
  takeNewest(watches, table);
}
