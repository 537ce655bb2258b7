import { SECOND } from '@/domain/time';

import { backOff, isWaiting } from '../cache/backoff';
import { MOST_WATCHED_A_CALL, type QuoteSource } from '../quotes/source';
import {
  cutoff,
  isReadSince,
  pullNewest,
  takeNewest,
  type AgeLimit,
  type Watch,
  type Watches,
} from '../quotes/watches';
import type { Runtime } from '../runtime';

/** A stock is refreshed for this long after it was last asked for. */
const WATCH_FOR = 10 * SECOND;
/** Between the starts of two quote calls, of all relays together: under two a second. */
const CALL_GAP_MS = 510;
const TICK_MS = 10;
/** How soon a relay looks again for what it has left to another. */
const PEER_WAIT_MS = 100;
const TURN = 'quote-call';

/** Keeps the watched stocks' quotes fresh. */
export function startQuotePoller({ clock, every, store }: Runtime, source: QuoteSource, watches: Watches): void {
  const { table } = source;
  let planning = false;
  let rest = { ms: 0, since: 0, sinceReal: 0 };

  function restFor(ms: number): void {
    rest = { ms, since: clock.monotonic(), sinceReal: performance.now() };
  }

  /** Real time counts too, so an injected clock that stands still stops nothing. */
  function isResting(): boolean {
    return clock.monotonic() - rest.since < rest.ms && performance.now() - rest.sinceReal < rest.ms;
  }

  /** The watches that a call could usefully ask for. */
  function olderThan(limit: AgeLimit, candidates: Watch[]): Watch[] {
    const [now, monotonic] = [clock.now(), clock.monotonic()];
    const since = cutoff(limit, now);
    return candidates.filter(
      ({ inFlight, askedAt, missed, held }) =>
        !inFlight &&
        monotonic - askedAt <= WATCH_FOR &&
        !isWaiting(missed, monotonic) &&
        !isReadSince(held, since, now),
    );
  }

  async function call(codes: string[], own: Watch[]): Promise<void> {
    for (const watch of own) watch.inFlight = true;
    const misses = await source.call(codes);
    takeNewest(own, table);
    for (const watch of own) {
      const miss = misses.get(watch.code);
      watch.inFlight = false;
      if (!miss) continue;
      watch.missed = backOff(watch.missed, miss.error, clock.monotonic());
      watch.unknown = miss.unknown;
    }
    watches.notify();
  }

  /** What other relays are waiting for, less what has been read since they asked. */
  async function takeOffers(): Promise<string[]> {
    const offered = await store.peers.take(TURN, MOST_WATCHED_A_CALL);
    await table.pull(offered);
    const now = clock.now();
    const since = cutoff('causesCall', now);
    return offered.filter((code) => !isReadSince(table.get(code), since, now));
  }

  async function plan(): Promise<void> {
    const candidates = olderThan('causesCall', watches.all());
    if (candidates.length === 0) return restFor(PEER_WAIT_MS);
    await pullNewest(candidates, table);
    const due = olderThan('causesCall', candidates).map(({ code }) => code);
    if (due.length < candidates.length) watches.notify();
    if (due.length === 0 || source.isBackingOff()) return restFor(PEER_WAIT_MS);

    const known = due.filter(source.isKnown);
    const readAt = (code: string): number => table.get(code)?.fetchedAt ?? 0;
    if (!(await store.peers.claim(TURN, CALL_GAP_MS))) {
      if (known.length > 0)
        await store.peers.offer(
          TURN,
          known.map((code) => [readAt(code), code]),
        );
      return restFor(PEER_WAIT_MS);
    }

    const oldestFirst = (codes: string[]): string[] =>
      codes
        .map((code) => ({ code, at: readAt(code) }))
        .sort((a, b) => a.at - b.at)
        .map(({ code }) => code);
    const offered = await takeOffers();
    const joining = olderThan('joinsCall', watches.all());
    const others = oldestFirst(joining.map(({ code }) => code));
    // A set keeps each code's first place: stocks that are due, then unknown codes (never read, so oldest), then the rest.
    const codes = [...new Set([...oldestFirst([...known, ...offered]), ...others])].slice(0, MOST_WATCHED_A_CALL);
    const asked = new Set(codes);
    restFor(CALL_GAP_MS);
    if (codes.length > 0)
      void call(
        codes,
        joining.filter(({ code }) => asked.has(code)),
      );
  }

  async function poll(): Promise<void> {
    if (planning || isResting()) return;
    planning = true;
    await plan().finally(() => (planning = false));
  }

  every('quotes', TICK_MS, poll);
  watches.onWait(() => {
    if (rest.ms < CALL_GAP_MS) restFor(0);
    void poll();
  });
}
