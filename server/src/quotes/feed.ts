import { LRUCache } from 'lru-cache';

import { MINUTE, SECOND } from '@/domain/time';

import { cutoff, isReadSince, newWatch, pullNewest, type Watch } from './watches';
import { isWaiting } from '../cache/backoff';
import { unavailable, WAIT_WITH_NOTHING, WAIT_WITH_OLD_VALUE } from '../cache/lastGood';
import { within } from '../cache/within';
import type { HttpError } from '../errors';
import { startQuotePoller } from '../jobs/quotePoller';
import type { Runtime } from '../runtime';
import { createQuoteSource } from './source';
import type { Listing } from '../stocks/listing';

/** Invented codes are kept apart, so no number of them pushes a real stock out. */
const MOST_UNKNOWN_CODES = 2000;
const FORGET_AFTER = 2 * MINUTE;
/** Long enough for a turn among calls that are all full. */
const WAIT_FOR_TURN = 2.5 * SECOND;

export interface QuoteFeed {
  /** Marks the codes as watched, which keeps them fresh. A repeated code counts once. */
  watch(codes: string[], now: number): Watch[];
  /** Whether they can be served without waiting: they are fresh, or no wait would help. */
  areReady(watches: Watch[], now: number): boolean;
  /** Waits a bounded time until they are. */
  untilReady(watches: Watch[]): Promise<void>;
  /** The 503 for a code with nothing held. */
  unavailable(watch: Watch): HttpError;
}

/** A code in base 36. Hashing thirty new strings was the largest cost of a request after the write itself. */
function numberOf(code: string): number {
  let number = 0;
  for (let at = 0; at < code.length; at++) {
    const char = code.charCodeAt(at);
    number = number * 36 + char - (char < 65 ? 48 : 55);
  }
  return number | 0;
}

export function createQuoteFeed(runtime: Runtime, listing: Listing): QuoteFeed {
  const { clock, every } = runtime;
  const source = createQuoteSource(runtime, listing);
  const known = new Map<number, Watch>();
  const unknown = new LRUCache<number, Watch>({ max: MOST_UNKNOWN_CODES });
  const waiters = new Set<() => void>();
  let requests = 0;

  const lookNow = startQuotePoller(runtime, {
    source,
    watches: () => [...known.values(), ...unknown.values()],
    changed: () => waiters.forEach((check) => check()),
  });

  every('forget-watches', FORGET_AFTER, () => {
    const since = clock.now() - FORGET_AFTER;
    for (const [key, { askedAt }] of known) if (askedAt < since) known.delete(key);
  });

  function add(code: string): Watch {
    const watch = unknown.get(numberOf(code)) ?? newWatch(code, source.table.get(code));
    if (source.isKnown(code)) {
      known.set(numberOf(code), watch);
      unknown.delete(numberOf(code));
    } else {
      unknown.set(numberOf(code), watch);
    }
    return watch;
  }

  function areReady(watches: Watch[], now: number): boolean {
    const since = cutoff('tooOld', now);
    const isReady = (watch: Watch): boolean => isReadSince(watch.held, since, now) || isWaiting(watch.missed, now);
    return watches.every(isReady) || (source.isPaused() && watches.every(({ held }) => held));
  }

  async function untilReady(watches: Watch[]): Promise<void> {
    if (source.isPaused()) return pullNewest(watches, source.table);
    const limit = source.outage() ? WAIT_WITH_OLD_VALUE : WAIT_FOR_TURN;
    let check = (): void => {};
    const ready = new Promise<void>((resolve) => {
      check = () => (source.isPaused() || areReady(watches, clock.now())) && resolve();
    });
    waiters.add(check);
    lookNow();
    await within(watches.some(({ held }) => held) ? limit : WAIT_WITH_NOTHING, ready);
    waiters.delete(check);
  }

  return {
    watch(codes, now) {
      // Two passes, so that the processor can fetch the watches from memory side by side.
      const watches = codes.map((code) => known.get(numberOf(code)) ?? add(code));
      requests += 1;
      return watches.filter((watch) => {
        const isRepeat = watch.request === requests;
        watch.request = requests;
        watch.askedAt = now;
        return !isRepeat;
      });
    },
    areReady,
    untilReady,
    unavailable: ({ missed }) => unavailable('quotes', source.outage() ?? missed),
  };
}
