import type { Redis } from 'ioredis';
import type * as z from 'zod/mini';

export interface Held<T> {
  value: T;
  /** When the read that brought it began, in epoch milliseconds. */
  fetchedAt: number;
}

export type Entry<T> = [key: string, held: Held<T>];

/** What a value from a file or from another relay must pass. Its output is what is kept, so it can fill in a new field. */
export type StoredSchema<T> = z.ZodMiniType<T>;

/** A bounded set of last good values, read from memory. A store that is down never makes a method reject. */
export interface Table<T> {
  get(key: string): Held<T> | undefined;
  put(entries: Entry<T>[]): Promise<void>;
  /** Takes in what other relays hold for these keys, where it is newer. */
  pull(keys: string[]): Promise<void>;
}

/** How relays divide the work. A relay that is alone, or cut off, is granted every claim. */
export interface Peers {
  claim(name: string, ms: number): Promise<boolean>;
  extend(name: string, ms: number): Promise<void>;
  release(name: string): Promise<void>;
  /** Takes one of the `limit` uses that all relays have in a window of `ms`. False when none is left. */
  spend(name: string, limit: number, ms: number): Promise<boolean>;
  /** Leaves items for whichever relay next calls `take`. Lower ranks are taken first. */
  offer(queue: string, items: [rank: number, item: string][]): Promise<void>;
  take(queue: string, count: number): Promise<string[]>;
}

export interface Store {
  table<T>(name: string, max: number, schema: StoredSchema<T>): Table<T>;
  peers: Peers;
  /** Present when relays share the store. */
  redis?: Redis;
  /** Writes what is still unwritten. */
  close(): Promise<void>;
}
