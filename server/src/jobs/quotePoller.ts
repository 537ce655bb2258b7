import { backOff } from '../cache/backoff';
import { MOST_CODES_A_CALL } from '../providers/portal/quotes';
import type { QuoteSource } from '../quotes/source';
import { cutoff, isReadSince, olderThan, pullNewest, takeNewest, type Watch } from '../quotes/watches';
import type { Runtime } from '../runtime';

/** Between the starts of two quote calls, of all relays together: under two a second. */
const CALL_GAP_MS = 510;
const TICK_MS = 10;
/** How soon a relay looks again for what it has left to another. */
const PEER_WAIT_MS = 100;
const TURN = 'quote-call';

export interface PollerTools {
  source: QuoteSource;
  watches(): Iterable<Watch>;
  /** Called when watches have changed, or a call has failed. */
  changed(): void;
}

/** Keeps the watched stocks fresh. Returns a function that makes it look at once. */
export function startQuotePoller(
  { clock, every, store }: Runtime,
  { source, watches, changed }: PollerTools,
): () => void {
  const { table } = source;
  let planning = false;
  let rest = { ms: 0, since: 0, sinceReal: 0 };

  function restFor(ms: number): void {
    rest = { ms, since: clock.now(), sinceReal: performance.now() };
  }

  /** Real time counts too, so a clock that is set back stops nothing. */
  function isResting(): boolean {
    return clock.now() - rest.since < rest.ms && performance.now() - rest.sinceReal < rest.ms;
  }

  async function call(codes: string[], own: Watch[]): Promise<void> {
    for (const watch of own) watch.inFlight = true;
    const misses = await source.call(codes);
    takeNewest(own, table);
    for (const watch of own) {
      const miss = misses.get(watch.code);
      watch.inFlight = false;
      if (miss) Object.assign(watch, { missed: backOff(watch.missed, miss.error, clock.now()), unknown: miss.unknown });
    }
    changed();
  }

  /** What other relays are waiting for, less what has been read since they asked. */
  async function takeOffers(): Promise<string[]> {
    const offered = await store.peers.take(TURN, MOST_CODES_A_CALL);
    await table.pull(offered);
    const now = clock.now();
    const since = cutoff('due', now);
    return offered.filter((code) => !isReadSince(table.get(code), since, now));
  }

  async function plan(): Promise<void> {
    const candidates = olderThan('due', watches(), clock.now());
    if (candidates.length === 0) return restFor(PEER_WAIT_MS);
    await pullNewest(candidates, table);
    const due = olderThan('due', candidates, clock.now()).map(({ code }) => code);
    if (due.length < candidates.length) changed();
    if (due.length === 0 || source.isPaused()) return restFor(PEER_WAIT_MS);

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
    const riders = olderThan('ridesAlong', watches(), clock.now());
    const riding = oldestFirst(riders.map(({ code }) => code));
    // A set keeps each code's first place: stocks that are due, then unknown codes (never read, so oldest), then the rest.
    const codes = [...new Set([...oldestFirst([...known, ...offered]), ...riding])].slice(0, MOST_CODES_A_CALL);
    const asked = new Set(codes);
    restFor(CALL_GAP_MS);
    if (codes.length > 0)
      void call(
        codes,
        riders.filter(({ code }) => asked.has(code)),
      );
  }

  async function look(): Promise<void> {
    if (planning || isResting()) return;
    planning = true;
    await plan().finally(() => (planning = false));
  }

  every('quotes', TICK_MS, look);
  return () => {
    if (rest.ms < CALL_GAP_MS) restFor(0);
    void look();
  };
}
