import { LRUCache } from 'lru-cache';

import { SECOND } from '@/domain/time';

import type { Clock } from '../clock';
import type { Entry, Held, Peers, Store, Table } from './types';

/** Relays' clocks differ a little. */
const CLOCK_SKEW = 5 * SECOND;

/** Stamped by a clock that was wrong, or has been set back since. Such a value would pass for fresh. */
export function isAhead({ fetchedAt }: Held<unknown>, now: number): boolean {
  return fetchedAt > now + CLOCK_SKEW;
}

export interface MemoryTable<T> extends Table<T> {
  /** Keeps, of values from elsewhere, those that are newer than its own. */
  merge(entries: Entry<T>[]): void;
  /** Least recently used first. */
  entries(): Entry<T>[];
}

export function memoryTable<T>(clock: Clock, max: number): MemoryTable<T> {
  const values = new LRUCache<string, Held<T>>({ max });
  return {
    get: (key) => values.get(key),
    async put(entries) {
      for (const [key, held] of entries) values.set(key, held);
    },
    async pull() {},
    merge(entries) {
      const now = clock.now();
      for (const [key, held] of entries) {
        if (!isAhead(held, now) && held.fetchedAt > (values.peek(key)?.fetchedAt ?? 0)) values.set(key, held);
      }
    },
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
