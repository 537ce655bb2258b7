import { phaseAt } from '@/domain/market';
import { DAY, kstInstant, MINUTE, SECOND } from '@/domain/time';

import { fundamentalsCall, sessionCall, type StockSources } from '../quotes/perStock';
import type { Pivots } from '../quotes/pivots';
import { closedDay } from '../quotes/storedQuote';
import type { Watch } from '../quotes/watches';
import type { Runtime } from '../runtime';
import type { StockCall } from '../stocks/callBudget';
import { BEFORE_TRADING } from '../stocks/fundamentals';
import { hasClosed } from '../stocks/regularSessions';

const TICK = SECOND / 2;
/** Enough for a relay to catch up quickly with what others have loaded. */
const MOST_CALLS_A_TICK = 200;
/** A stock's figures are renewed for this long after it was last asked for. */
const RENEW_FOR = 2 * MINUTE;
/** What it lacks is fetched for this long, so that its phones find it ready after a night or a long weekend. */
const EXPECT_FOR = 4 * DAY;

/** When the latest trading day's figures came to be on its scale. */
function latestMorning(now: number): number {
  const { latest, next } = phaseAt(now);
  const coming = kstInstant(next.date, BEFORE_TRADING);
  return now >= coming ? coming : kstInstant(latest.date, BEFORE_TRADING);
}

/**
 * Fetches ladders, official closes and fundamentals before they are asked for, most-watched stock first. A day's
 * close is also the next ladder. The backlog is worked out anew on each tick, so nothing can fall out of it.
 */
export function startFetchAhead(sources: Runtime & StockSources, pivots: Pivots): void {
  const { clock, every, watches, budget, fundamentals, sessions } = sources;

  function backlog(): StockCall[] {
    const [now, monotonic] = [clock.now(), clock.monotonic()];
    const [{ latest }, morning] = [phaseAt(now), latestMorning(now)];
    const [missing, aging]: [StockCall[], StockCall[]] = [[], []];

    function consider(watch: Watch, call: StockCall, isMissing: boolean): void {
      if (!isMissing && monotonic - watch.askedAt > RENEW_FOR) return;
      if (call.cache.isDue(call.key)) (isMissing ? missing : aging).push(call);
    }

    const expected = watches.stocks().filter(({ held, askedAt }) => held && monotonic - askedAt < EXPECT_FOR);
    for (const watch of expected.sort((a, b) => b.demand - a.demand)) {
      const closed = latest.session === 'AFTER' ? latest.date : closedDay(watch.held!.value, now);
      for (const date of new Set(pivots.days(watch).concat(closed ?? []))) {
        const call = sessionCall(sources, watch, date);
        const held = sessions.peek(call.key)?.value;
        consider(watch, call, !held || (!held.settled && !hasClosed(held) && now >= held.settlesAt));
      }
      consider(watch, fundamentalsCall(sources, watch), (fundamentals.peek(watch.code)?.fetchedAt ?? 0) < morning);
      if (missing.length >= MOST_CALLS_A_TICK) break;
    }
    return [...missing, ...aging].slice(0, MOST_CALLS_A_TICK);
  }

  // Each list keeps its places until after the next has taken over.
  every('fetch-ahead', TICK, () => void budget.loadAhead(backlog(), 3 * TICK));
  every('fade-demand', MINUTE, () => watches.stocks().forEach((watch) => (watch.demand *= 0.9)));
}
