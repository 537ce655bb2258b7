import { LRUCache } from 'lru-cache';

import type { Intraday } from '@/domain/contract';
import { extendLine } from '@/domain/intraday';
import { phaseAt } from '@/domain/market';
import { SECOND } from '@/domain/time';

import type { QuoteSource } from './source';
import { toQuote, type StoredQuote } from './storedQuote';
import { isWaiting, type Backoff } from '../cache/backoff';
import { unavailable, WAIT_WITH_NOTHING, WAIT_WITH_OLD_VALUE } from '../cache/lastGood';
import { within } from '../cache/within';
import type { HttpError } from '../errors';
import type { Runtime } from '../runtime';
import { isAhead } from '../store/memory';
import type { Held, Table } from '../store/types';

/** Invented codes are kept apart, so no number of them pushes a real stock out. */
const MOST_UNKNOWN_CODES = 2000;
/** Long enough for a turn among calls that are all full. */
const WAIT_FOR_TURN = 2.5 * SECOND;

/** The ages at which a quote joins a call that is made anyway, causes one, and makes a reply wait for one. */
const AGES = {
  trading: { joinsCall: SECOND, causesCall: 1.8 * SECOND, delaysReply: 2.9 * SECOND },
  closed: { joinsCall: 10 * SECOND, causesCall: 20 * SECOND, delaysReply: 24 * SECOND },
};
export type AgeLimit = keyof typeof AGES.trading;

/** A code that someone has asked for. */
export interface Watch {
  readonly code: string;
  /** In monotonic time. */
  askedAt: number;
  /** How many requests have named it. Older ones count for less. */
  demand: number;
  held?: Held<StoredQuote>;
  /** The finished quote, so that a busy stock is put together once for all who ask. */
  json?: Buffer;
  /** Until then `json` is sent as it is. Reset whenever `held` or its details change. */
  jsonUntil: number;
  /** Today's line, once it has been asked for. Every new quote extends it. */
  line?: Intraday;
  /** The last request that named it, which is how a repeat in one list is seen. */
  request: number;
  inFlight: boolean;
  /** Set while the portal's replies leave this code out, or spoil its row. */
  missed?: Backoff;
  /** There is no such stock, or no longer. */
  unknown: boolean;
}

export interface Watches {
  /** Marks the codes as watched, which keeps them fresh. A repeated code counts once. */
  ask(codes: string[]): Watch[];
  /** Every real stock that has been asked for. */
  stocks(): Watch[];
  /** Those, and the latest codes that no stock is known to have. */
  all(): Watch[];
  /** Whether they can be served without waiting: they are fresh, or no wait would help. */
  areReady(asked: Watch[], now: number): boolean;
  /** Waits a bounded time until they are. */
  untilReady(asked: Watch[]): Promise<void>;
  /** Sets what to call when a request starts to wait. */
  onWait(listener: () => void): void;
  /** Lets waiting requests see that watches have changed, or that a call has failed. */
  notify(): void;
  /** The 503 for a code with nothing held. */
  unavailable(watch: Watch): HttpError;
}

export function ageLimit(limit: AgeLimit, now: number): number {
  return AGES[phaseAt(now).session === 'CLOSED' ? 'closed' : 'trading'][limit];
}

/** A quote read before this instant is past that limit. A session boundary ages every quote at once. */
export function cutoff(limit: AgeLimit, now: number): number {
  return Math.max(phaseAt(now).start, now - ageLimit(limit, now));
}

export function isReadSince(held: Watch['held'], since: number, now: number): boolean {
  return held !== undefined && held.fetchedAt >= since && !isAhead(held, now);
}

export function takeNewest(watches: Watch[], table: Table<StoredQuote>): void {
  for (const watch of watches) {
    const held = table.get(watch.code);
    if (!held || held === watch.held) continue;
    watch.held = held;
    watch.jsonUntil = 0;
    watch.missed = undefined;
    watch.unknown = false;
    watch.line &&= extendLine(watch.line, toQuote(held.value));
  }
}

/** As `takeNewest`, with what other relays have read. */
export async function pullNewest(watches: Watch[], table: Table<StoredQuote>): Promise<void> {
  await table.pull(watches.map(({ code }) => code));
  takeNewest(watches, table);
}

export function createWatches({ clock }: Runtime, source: QuoteSource): Watches {
  const known = new Map<string, Watch>();
  const unknown = new LRUCache<string, Watch>({ max: MOST_UNKNOWN_CODES });
  const waiters = new Set<() => void>();
  let waitListener = (): void => {};
  let requests = 0;

  function add(code: string): Watch {
    const held = source.table.get(code);
    const watch = unknown.get(code) ?? {
      code,
      held,
      askedAt: 0,
      demand: 0,
      jsonUntil: 0,
      request: 0,
      inFlight: false,
      unknown: false,
      json: undefined,
      line: undefined,
      missed: undefined,
    };
    unknown.delete(code);
    (source.isKnown(code) ? known : unknown).set(code, watch);
    return watch;
  }

  function areReady(asked: Watch[], now: number): boolean {
    const [since, monotonic] = [cutoff('delaysReply', now), clock.monotonic()];
    const isReady = ({ held, missed }: Watch): boolean => isReadSince(held, since, now) || isWaiting(missed, monotonic);
    return asked.every(isReady) || (source.isBackingOff() && asked.every(({ held }) => held));
  }

  async function untilReady(asked: Watch[]): Promise<void> {
    if (source.isBackingOff()) return pullNewest(asked, source.table);
    const limit = source.outage() ? WAIT_WITH_OLD_VALUE : WAIT_FOR_TURN;
    let check = (): void => {};
    const ready = new Promise<void>((resolve) => {
      check = () => (source.isBackingOff() || areReady(asked, clock.now())) && resolve();
    });
    waiters.add(check);
    waitListener();
    await within(asked.some(({ held }) => held) ? limit : WAIT_WITH_NOTHING, ready);
    waiters.delete(check);
  }

  return {
    ask(codes) {
      const askedAt = clock.monotonic();
      requests += 1;
      return codes
        .map((code) => known.get(code) ?? add(code))
        .filter((watch) => {
          if (watch.request === requests) return false;
          watch.request = requests;
          watch.askedAt = askedAt;
          watch.demand += 1;
          return true;
        });
    },
    stocks: () => [...known.values()].filter((watch) => !watch.unknown),
    all: () => [...known.values(), ...unknown.values()],
    areReady,
    untilReady,
    onWait: (listener) => void (waitListener = listener),
    notify: () => waiters.forEach((check) => check()),
    unavailable: ({ missed }) => unavailable('quotes', source.outage() ?? missed),
  };
}
