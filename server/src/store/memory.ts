import { LRUCache } from 'lru-cache';
import * as z from 'zod/mini';

import { SECOND } from '@/domain/time';

import type { Clock } from '../clock';
import type { Entry, Held, Peers, Store, StoredSchema, Table } from './types';

/** Relays' clocks differ a little. */
const CLOCK_SKEW = 5 * SECOND;

/** Stamped by a clock that was wrong, or has been set back since. Such a value would pass for fresh. */
export function isAhead({ fetchedAt }: Held<unknown>, now: number): boolean {
  return fetchedAt > now + CLOCK_SKEW;
}

const entrySchema = z.tuple([z.string(), z.object({ value: z.unknown(), fetchedAt: z.number() })]);

export interface MemoryTable<T> extends Table<T> {
  /** Keeps, of entries from elsewhere, those that are newer than its own. Returns how many were of the wrong shape. */
  merge(entries: unknown[], schema: StoredSchema<T>): number;
  /** Least recently used first. */
  entries(): Entry<T>[];
}

export function memoryTable<T>(clock: Clock, max: number): MemoryTable<T> {
  const values = new LRUCache<string, Held<T>>({ max });

  function isNewer(held: Held<unknown>, own: Held<T> | undefined): boolean {
    const now = clock.now();
    return !isAhead(held, now) && (!own || isAhead(own, now) || held.fetchedAt > own.fetchedAt);
  }

  /** False for an entry of the wrong shape. */
  function mergeEntry(entry: unknown, schema: StoredSchema<T>): boolean {
    const { data } = entrySchema.safeParse(entry);
    if (!data) return false;
    const [key, held] = data;
    if (!isNewer(held, values.peek(key))) return true;
    const checked = schema.safeParse(held.value);
    if (checked.success) values.set(key, { value: checked.data, fetchedAt: held.fetchedAt });
    return checked.success;
  }

  return {
    get: (key) => values.get(key),
    async put(entries) {
      for (const [key, held] of entries) values.set(key, held);
    },
    async pull() {},
    merge: (entries, schema) => entries.filter((entry) => !mergeEntry(entry, schema)).length,
    entries: () => [...values.rentries()] as Entry<T>[],
  };
}

export const alone: Peers = {
  claim: async () => true,
  async extend() {},
  async release() {},
  spend: async () => true,
  async offer() {},
  take: async () => [],
};

export function memoryStore(clock: Clock): Store {
  return { table: (_name, max) => memoryTable(clock, max), peers: alone, async close() {} };
}
