import { phaseAt } from '@/domain/market';
import { HOUR, kstInstant, MINUTE } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import { fetchFundamentals, type Fundamentals } from '../providers/portal/fundamentals';
import type { Runtime } from '../runtime';
import type { Details, Reading } from './reading';
import { MOST_STOCKS } from './source';
import { isWatched, type Watch } from './watches';
import type { CallBudget } from '../stocks/callBudget';
import { sessionKey, type RegularSessions } from '../stocks/regularSessions';

/** The ratios move with the price. */
const RENEW_WHILE_TRADING = 20 * MINUTE;
const RENEW_WHILE_CLOSED = HOUR;
/** Fundamentals from before the morning of a quote's day may be on another scale (a split), and are not sent. */
const MORNING = '06:00';
const BACKLOG_TICK_MS = 100;

/** The figures of a quote that cost a portal call per stock. */
export interface QuoteDetails {
  held(reading: Reading, now: number): Details;
  /** Starts the calls that are due, or queues them. Returns those under way for a figure that is still missing. */
  request(watch: Watch, reading: Reading, now: number): Promise<void>[];
}

export interface DetailSources {
  budget: CallBudget;
  sessions: RegularSessions;
  /** Called when a stock's details may have changed. */
  changed(watch: Watch): void;
}

interface Call {
  watch: Watch;
  cache: LastGood<unknown>;
  key: string;
}

export function createQuoteDetails(runtime: Runtime, { budget, sessions, changed }: DetailSources): QuoteDetails {
  const { clock, every, portal } = runtime;
  const fundamentals = runtime.cache<Fundamentals>({
    name: 'fundamentals',
    max: MOST_STOCKS,
    fresh: ({ fetchedAt }, now) =>
      now - fetchedAt < (phaseAt(now).session === 'CLOSED' ? RENEW_WHILE_CLOSED : RENEW_WHILE_TRADING),
    load: (code, { warn }) => fetchFundamentals(portal, code, warn),
  });
  const backlog = { missing: new Map<string, Call>(), aging: new Map<string, Call>() };

  function heldFundamentals({ code, day, readAt }: Reading): Fundamentals | undefined {
    const held = fundamentals.peek(code);
    if (!held) return undefined;
    const recent = held.fetchedAt > readAt - RENEW_WHILE_CLOSED || held.fetchedAt >= kstInstant(day, MORNING);
    return recent ? held.value : undefined;
  }

  /** Null unless the reading is from this evening or night. */
  function closeKey({ code, day, eveningOf }: Reading, now: number): string | null {
    return eveningOf === phaseAt(now).latest.date ? sessionKey(code, day) : null;
  }

  function heldClose(reading: Reading, now: number): number | null {
    const key = closeKey(reading, now);
    const session = key ? sessions.peek(key)?.value : undefined;
    if (!session?.range) return null;
    const { close, hasClosingAuction } = session.range;
    // With no auction the last trade is the close, once it is too late for one and KRX's own price does not differ.
    return hasClosingAuction || (session.settled && (reading.standingClose ?? close) === close) ? close : null;
  }

  function start({ watch, cache, key }: Call): Promise<void> | undefined {
    return budget.load(cache, key)?.then(() => changed(watch));
  }

  every('quote-details', BACKLOG_TICK_MS, () => {
    for (const queue of [backlog.missing, backlog.aging]) {
      for (const [key, call] of queue) {
        if (isWatched(call.watch, clock.now()) && !start(call)) return;
        queue.delete(key);
      }
    }
  });

  return {
    held: (reading, now) => ({ fundamentals: heldFundamentals(reading), regularClose: heldClose(reading, now) }),
    request(watch, reading, now) {
      const awaited: Promise<void>[] = [];

      function renew(cache: LastGood<unknown>, key: string | null, isMissing: () => boolean): void {
        if (key === null || !cache.isDue(key)) return;
        const call = { watch, cache, key };
        // A renewal can always wait, and leaves the burst to stocks that have nothing.
        if (!isMissing()) return void backlog.aging.set(key, call);
        const started = start(call);
        if (started) awaited.push(started);
        else backlog.missing.set(key, call);
      }

      renew(fundamentals, reading.code, () => !heldFundamentals(reading));
      renew(sessions, closeKey(reading, now), () => heldClose(reading, now) === null);
      return awaited;
    },
  };
}
