import { phaseAt } from '@/domain/market';
import { kstInstant, SECOND } from '@/domain/time';

import { fundamentalsCall, sessionCall, type StockSources } from './perStock';
import { closedDay, toQuote, type Details, type StoredQuote } from './storedQuote';
import { ageLimit, cutoff, type Watch } from './watches';
import { ANSWER_WITHIN, within } from '../cache/within';
import { BEFORE_TRADING, RENEW_WHILE_CLOSED } from '../stocks/fundamentals';
import { hasClosed, sessionKey } from '../stocks/regularSessions';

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
  const isFresh = fetchedAt >= cutoff('delaysReply', now);
  const until = isFresh ? Math.min(now + REUSE_FOR, fetchedAt + ageLimit('delaysReply', now)) : now + REUSE_OLD_FOR;
  return Math.min(until, phaseAt(now).end);
}

export function createQuoteService(sources: StockSources): QuoteService {
  const { clock, watches, budget, fundamentals, sessions } = sources;

  function detailsOf(quote: StoredQuote, now: number): Details {
    const [ratios, day] = [fundamentals.peek(quote.code), closedDay(quote, now)];
    const isOnScale =
      ratios &&
      (ratios.fetchedAt > quote.readAt - RENEW_WHILE_CLOSED ||
        ratios.fetchedAt >= kstInstant(quote.day, BEFORE_TRADING));
    const session = day ? sessions.peek(sessionKey(quote.code, day))?.value : undefined;
    return {
      fundamentals: isOnScale ? ratios.value : undefined,
      kind: ratios?.value.kind,
      regularClose: session && hasClosed(session) ? session.range?.close : undefined,
    };
  }

  /** A price never waits in the budget's queue: what cannot start at once is left to be fetched ahead. */
  function startMissingDetails(watch: Watch, now: number): Promise<void>[] {
    if (!watch.held || watch.unknown || clock.monotonic() < watch.jsonUntil) return [];
    const [held, day] = [detailsOf(watch.held.value, now), closedDay(watch.held.value, now)];
    return [
      !held.fundamentals && fundamentalsCall(sources, watch),
      day && !held.regularClose && sessionCall(sources, watch, day),
    ].flatMap((call) => (call && budget.loadIfIdle(call)) || []);
  }

  function finish(asked: Watch[]): Buffer[] {
    const [now, monotonic] = [clock.now(), clock.monotonic()];
    const served: Buffer[] = [];
    for (const watch of asked) {
      const { held } = watch;
      if (!held || watch.unknown) continue;
      if (monotonic >= watch.jsonUntil) {
        watch.json = Buffer.from(JSON.stringify(toQuote(held.value, detailsOf(held.value, now), now)));
        watch.jsonUntil = monotonic + (reuseUntil(held.fetchedAt, now) - now);
      }
      served.push(watch.json!);
    }
    const lost = served.length === 0 && asked.find(({ unknown }) => !unknown);
    if (lost) throw watches.unavailable(lost);
    return served;
  }

  function withDetails(asked: Watch[], waitMs: number): Buffer[] | Promise<Buffer[]> {
    const now = clock.now();
    const started = asked.flatMap((watch) => startMissingDetails(watch, now));
    return started.length === 0 ? finish(asked) : within(waitMs, Promise.all(started)).then(() => finish(asked));
  }

  function serve(codes: string[]): Buffer[] | Promise<Buffer[]> {
    const [asked, monotonic] = [watches.ask(codes), clock.monotonic()];
    if (asked.every(({ jsonUntil }) => monotonic < jsonUntil)) return asked.map(({ json }) => json!);
    if (watches.areReady(asked, clock.now())) return withDetails(asked, WAIT_FOR_DETAILS);
    const deadline = performance.now() + ANSWER_WITHIN;
    return watches
      .untilReady(asked)
      .then(() => withDetails(asked, Math.min(WAIT_FOR_DETAILS, deadline - performance.now())));
  }

  return { serve };
}
