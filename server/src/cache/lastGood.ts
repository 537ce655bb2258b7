import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { SECOND } from '@/domain/time';

import type { Clock } from '../clock';
import { HttpError, isRefusalOfKey, messageOf } from '../errors';
import type { Health, Warn } from '../health';
import { backOff, isWaiting, type Backoff } from './backoff';
import { within } from './within';
import { isAhead } from '../store/memory';
import type { Held, Store, StoredSchema } from '../store/types';

/** Leaves time to answer inside the app's 5 s. */
export const WAIT_WITH_NOTHING = 3.5 * SECOND;
export const WAIT_WITH_OLD_VALUE = 1.5 * SECOND;

/** How long other relays leave a load to the one that claimed it. */
const CLAIM_MS = 4 * SECOND;
const PEER_POLL_MS = 100;
/** When this many keys fail in a row, all keys back off together. */
const OUTAGE_KEYS = 8;

export interface CacheOptions<T> {
  /** Its name in `/health` and in the store: letters, digits and dashes. */
  name: string;
  /** Raise it when `T` changes shape. */
  version?: number;
  schema: StoredSchema<T>;
  /** The most keys kept; 16 unless set. */
  max?: number;
  /** Milliseconds, or a rule. */
  fresh: number | ((held: Held<T>, now: number, key: string) => boolean);
  /** Returns plain JSON. A throw keeps the last good value. */
  load(key: string, tools: { previous: Held<T> | undefined; warn: Warn }): Promise<T>;
  admit?: Admit;
}

/** Awaited just before a call to the source. A throw puts the load off without counting as a failure. */
export type Admit = () => Promise<void>;

/** A cache of one thing leaves the key out. */
export interface LastGood<T> {
  name: string;
  /** Takes in what other relays hold for these keys. */
  pull(keys: string[]): Promise<void>;
  /** What is in memory, however old. */
  peek(key?: string): Held<T> | undefined;
  /** Whether `get` would start or join a load. */
  isDue(key?: string): boolean;
  /** Loads if due, waits a bounded time for it, and gives the last good value. Never rejects. */
  get(key?: string, waitMs?: number): Promise<Held<T> | undefined>;
  /** As `get`, but a 503 when nothing is held. */
  require(key?: string, waitMs?: number): Promise<Held<T>>;
  /** Loads if due, and waits to the end. Never rejects. */
  refresh(key?: string, admit?: Admit): Promise<void>;
  isLoading(key?: string): boolean;
  /** The 503 that says why nothing is held. */
  unavailable(key?: string): HttpError;
}

export interface CacheDependencies {
  clock: Clock;
  store: Store;
  health: Health;
}

/** Merges loads of one key, also between relays, backs off after a failure, and keeps what it loaded in the store. */
export function createLastGood<T>({ clock, store, health }: CacheDependencies, options: CacheOptions<T>): LastGood<T> {
  const { name, version = 1, max = 16, fresh } = options;
  const table = store.table<T>(`${name}.v${version}`, max, options.schema);
  const source = health.source(name);
  const loads = new Map<string, Promise<void>>();
  const backoffs = new LRUCache<string, Backoff>({ max });
  /** Keys that have failed since the last success, until there are enough to call it an outage. */
  const failing = new Set<string>();
  let outage: Backoff | undefined;

  function isFresh(key: string): boolean {
    const held = table.get(key);
    if (!held) return false;
    const now = clock.now();
    if (isAhead(held, now)) return false;
    return typeof fresh === 'number' ? now - held.fetchedAt < fresh : fresh(held, now, key);
  }

  function isDue(key = ''): boolean {
    const monotonic = clock.monotonic();
    return !isFresh(key) && !isWaiting(backoffs.get(key), monotonic) && !isWaiting(outage, monotonic);
  }

  async function load(key: string): Promise<void> {
    const fetchedAt = clock.now();
    const warnings: string[] = [];
    try {
      const value = await options.load(key, { previous: table.get(key), warn: (problem) => warnings.push(problem) });
      backoffs.delete(key);
      failing.clear();
      outage = undefined;
      source.succeeded(warnings);
      await table.put([[key, { value, fetchedAt }]]);
    } catch (error) {
      backoffs.set(key, backOff(backoffs.get(key), error, clock.monotonic()));
      if (failing.size < OUTAGE_KEYS && !isRefusalOfKey(error)) failing.add(key);
      if (failing.size === OUTAGE_KEYS) outage = backOff(outage, error, clock.monotonic());
      source.failed(messageOf(error));
    }
  }

  async function peerHasLoaded(key: string): Promise<boolean> {
    await table.pull([key]);
    return isFresh(key);
  }

  async function loadUnlessPeerDoes(key: string, admit?: Admit): Promise<void> {
    if (await peerHasLoaded(key)) return;
    const claim = `${name}:${key}`;
    while (!(await store.peers.claim(claim, CLAIM_MS))) {
      await sleep(PEER_POLL_MS);
      if (await peerHasLoaded(key)) return;
    }
    const extend = setInterval(() => void store.peers.extend(claim, CLAIM_MS), CLAIM_MS / 2);
    try {
      if (await peerHasLoaded(key)) return;
      await admit?.();
      await load(key);
    } finally {
      clearInterval(extend);
      await store.peers.release(claim);
    }
  }

  function refresh(key = '', admit = options.admit): Promise<void> {
    let running = loads.get(key);
    if (!running && isDue(key)) {
      running = loadUnlessPeerDoes(key, admit)
        .catch(() => undefined)
        .finally(() => loads.delete(key));
      loads.set(key, running);
    }
    return running ?? Promise.resolve();
  }

  async function get(key = '', waitMs?: number): Promise<Held<T> | undefined> {
    if (isDue(key)) await within(waitMs ?? (table.get(key) ? WAIT_WITH_OLD_VALUE : WAIT_WITH_NOTHING), refresh(key));
    return table.get(key);
  }

  return {
    name,
    pull: table.pull,
    peek: (key = '') => table.get(key),
    isDue,
    get,
    refresh,
    isLoading: (key = '') => loads.has(key),
    unavailable: (key = '') => unavailable(name, backoffs.get(key) ?? outage),
    async require(key = '', waitMs) {
      const held = await get(key, waitMs);
      if (held) return held;
      throw unavailable(name, backoffs.get(key) ?? outage);
    },
  };
}

export function unavailable(sourceName: string, backoff?: Backoff): HttpError {
  const reason = backoff?.reason ?? 'no answer yet';
  return new HttpError(503, `The source "${sourceName}" is unavailable (${reason}), and nothing is held from it.`);
}
