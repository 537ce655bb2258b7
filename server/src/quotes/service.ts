import { phaseAt } from '@/domain/market';
import { SECOND } from '@/domain/time';

import { ANSWER_WITHIN, within } from '../cache/within';
import type { Runtime } from '../runtime';
import { createQuoteDetails, type DetailSources } from './details';
import type { QuoteFeed } from './feed';
import { toQuote } from './reading';
import { ageLimit, cutoff, type Watch } from './watches';

const WAIT_FOR_DETAILS = SECOND;
/** How long finished bytes are sent again before their details are looked at anew. */
const REUSE_FOR = 5 * SECOND;
/** The same for a quote that is already too old, as in an outage. */
const REUSE_OLD_FOR = SECOND / 2;

/** Quotes come in the order asked, without unknown codes. It throws a 503 when the source fails and nothing is held. */
export interface QuoteService {
  /**
   * Each quote as UTF-8 JSON, in the same buffer for as long as it stands, which is 5 s at most. No promise when
   * nothing has to be waited for, which is nearly always.
   */
  serve(codes: string[]): Buffer[] | Promise<Buffer[]>;
}

function reuseUntil(fetchedAt: number, now: number): number {
  const isFresh = fetchedAt >= cutoff('tooOld', now);
  const until = isFresh ? Math.min(now + REUSE_FOR, fetchedAt + ageLimit('tooOld', now)) : now + REUSE_OLD_FOR;
  return Math.min(until, phaseAt(now).end);
}

export function createQuoteService(
  runtime: Runtime,
  feed: QuoteFeed,
  sources: Omit<DetailSources, 'changed'>,
): QuoteService {
  const { clock } = runtime;
  const details = createQuoteDetails(runtime, { ...sources, changed: (watch) => (watch.jsonUntil = 0) });

  function requestDetails(watches: Watch[], now: number): Promise<void>[] {
    const awaited: Promise<void>[] = [];
    for (const watch of watches) {
      if (watch.held && now >= watch.jsonUntil) awaited.push(...details.request(watch, watch.held.value, now));
    }
    return awaited;
  }

  function finish(watches: Watch[], now: number): Buffer[] {
    const served: Buffer[] = [];
    for (const watch of watches) {
      const { held } = watch;
      if (!held) continue;
      if (now >= watch.jsonUntil) {
        watch.json = Buffer.from(JSON.stringify(toQuote(held.value, details.held(held.value, now), now)));
        watch.jsonUntil = reuseUntil(held.fetchedAt, now);
      }
      served.push(watch.json!);
    }
    const lost = served.length === 0 && watches.find(({ unknown }) => !unknown);
    if (lost) throw feed.unavailable(lost);
    return served;
  }

  function withDetails(watches: Watch[], now: number, waitMs: number): Buffer[] | Promise<Buffer[]> {
    const awaited = requestDetails(watches, now);
    if (awaited.length === 0) return finish(watches, now);
    return within(waitMs, Promise.all(awaited)).then(() => finish(watches, clock.now()));
  }

  function serve(codes: string[]): Buffer[] | Promise<Buffer[]> {
    const now = clock.now();
    const watches = feed.watch(codes, now);
    if (watches.every(({ jsonUntil }) => now < jsonUntil)) return watches.map(({ json }) => json!);
    if (feed.areReady(watches, now)) return withDetails(watches, now, WAIT_FOR_DETAILS);
    const deadline = performance.now() + ANSWER_WITHIN;
    return feed
      .untilReady(watches)
      .then(() => withDetails(watches, clock.now(), Math.min(WAIT_FOR_DETAILS, deadline - performance.now())));
  }

  return { serve };
}
