import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import type { Runtime } from '../runtime';

const CALLS_A_SECOND = 10;
const BURST = 30;
const MS_A_CALL = SECOND / CALLS_A_SECOND;
/** Among several relays, calls that a reply is waiting for may go this far past the burst. */
const URGENT_BURST = 40;
const SPENT_BY_OTHERS = new Error('other relays have spent the budget');

type PerStockCache = Pick<LastGood<unknown>, 'isDue' | 'isLoading' | 'refresh'>;

/** Caps the calls that cost one per stock: fundamentals and minute bars together. */
export interface CallBudget {
  /**
   * Joins or starts the key's load, if a call can start within `maxWaitMs`; otherwise null. A caller that
   * can wait takes its place ahead of those that cannot.
   */
  load(cache: PerStockCache, key: string, maxWaitMs?: number): Promise<void> | null;
}

export function createCallBudget({ clock, store }: Runtime): CallBudget {
  let tokens = BURST;
  let filledAt = clock.now();

  function refill(): void {
    const now = clock.now();
    tokens = Math.min(BURST, tokens + Math.max(0, now - filledAt) / MS_A_CALL);
    filledAt = now;
  }

  async function spend(cache: PerStockCache, key: string, waitMs: number, urgent: boolean): Promise<void> {
    let called = false;
    tokens -= 1;
    await cache.refresh(key, async () => {
      if (waitMs > 0) await sleep(waitMs);
      called = true;
      const limit = urgent ? URGENT_BURST : BURST;
      if (!(await store.peers.spend('per-stock-calls', limit, BURST * MS_A_CALL))) throw SPENT_BY_OTHERS;
    });
    // Another relay had the value.
    if (!called) tokens += 1;
  }

  return {
    load(cache, key, maxWaitMs = 0) {
      if (cache.isLoading(key) || !cache.isDue(key)) return cache.refresh(key);
      refill();
      const waitMs = (1 - tokens) * MS_A_CALL;
      return waitMs > maxWaitMs ? null : spend(cache, key, waitMs, maxWaitMs > 0);
    },
  };
}
