import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { kstIso } from '@/domain/time';
import { startSampleMarket } from '@/server/sample';

import { MARKET_SCREENS } from './marketScreens';
import { scenarios } from './scenarios';
import { STOCK_SCREENS } from './stockScreens';
import { createTruth } from './truth';
import { SOURCES, startRelay, testClock } from '../support';

/**
 * A screen has the `paths` that it asks for, its `nextAsk`, and its `figures` as the presenters give them:
 * - `shown`, or null for "—", and whether it is marked `late`;
 * - `truth(at)`, what it should show for that instant;
 * - `claims`, the time that it says it is of, unless that is now;
 * - `within`, how old it may be while unmarked. These limits are the test's own, and not the policy's;
 * - `hides(source, since, from)`, whether a source that has been frozen since then cannot be told from a quiet market.
 */
const SCREENS = Object.entries({ ...STOCK_SCREENS, ...MARKET_SCREENS });
const PATHS = [...new Set(SCREENS.flatMap(([, { paths }]) => paths))];

/** Runs the real relay and the presenters through a scenario. Says what was untrue, and what was marked or "—". */
export async function simulate({ faults, looks }) {
  const clock = testClock(kstIso(looks[0]).slice(0, 19).replace('T', ' '));
  const market = await startSampleMarket({ now: clock.now, logCalls: false });
  const relay = await startRelay({ clock, portalUrl: market.url, env: { RELAY_STOCK_CALL_RATE: '1000' } });
  /** Each stands still at `from`. The relay has been able to see that `since` then, or since another fault ended. */
  const freezes = [];
  const truth = createTruth(market.world, looks, freezes);
  const [replies, askedAt, found] = [{}, {}, { untrue: [], marked: [], checked: 0 }];

  function isTrue({ shown, truth: truthAt, within = 0, hides = () => false, claims }, shownAt) {
    const now = claims ?? shownAt;
    const unnoticed = freezes.filter(
      ({ source, since, from, to }) => since <= now && now <= to + within && hides(source, since, from),
    );
    // The clock stands still between looks, so nothing was read at any other instant.
    const instants = [
      now,
      now - within,
      ...looks.filter((at) => at < now && at >= now - within),
      ...unnoticed.map(({ from }) => from),
    ];
    return instants.some((at) => isDeepStrictEqual(shown, truthAt(at)));
  }

  function applyFaults(now) {
    market.heal();
    for (const [source, path] of Object.entries(SOURCES)) {
      const fault = faults.findLast(({ sources, from, to }) => sources.includes(source) && from <= now && now < to);
      const { kind, from, to } = fault ?? {};
      if (kind === 'fails') market.fail(path, { status: 500 });
      else if (fault) {
        market.fail(path, { frozenAt: from, restamped: kind.endsWith('restamped') });
        if (!freezes.some((seen) => seen.source === source && seen.from === from))
          freezes.push({ source, from, to, since: now });
      }
    }
  }

  function check([screen, { figures }], now, isAwake) {
    for (const figure of figures(replies, now, truth, askedAt)) {
      const what = `${kstIso(now)} ${screen}: ${figure.name}`;
      if (figure.late || figure.shown === null) {
        if (isAwake) found.marked.push(`${what} is ${figure.shown === null ? '—' : 'late'}`);
      } else if (isTrue(figure, now)) found.checked += 1;
      else found.untrue.push(`${what} shows ${JSON.stringify(figure.shown)}, not ${JSON.stringify(figure.truth(now))}`);
    }
  }

  for (const now of looks) {
    clock.advance(now - clock.now());
    applyFaults(now);
    // What a phone shows on waking, before any reply; then with its replies, up to its next request.
    if (now > looks[0]) for (const screen of SCREENS) check(screen, now, false);
    await Promise.all(
      PATHS.map(async (path) => {
        const { status, body } = await relay.get(path);
        if (status === 200) [replies[path], askedAt[path]] = [body, now];
        else if (status !== 503) found.untrue.push(`${kstIso(now)} ${path} is a ${status}`);
      }),
    );
    for (const screen of SCREENS) for (const at of [now, screen[1].nextAsk(now)]) check(screen, at, true);
  }
  await relay.close();
  await market.close();
  return found;
}

const describeFault = ({ sources, kind, from, to }) => `${kstIso(from)} to ${kstIso(to)} ${kind}: ${sources.join(' ')}`;

export const everyFigureIsTrue = fc.asyncProperty(fc.noShrink(scenarios), async (scenario) => {
  const { untrue, checked } = await simulate(scenario);
  if (untrue.length > 0)
    throw new Error(['Untrue:', ...untrue.slice(0, 12), ...scenario.faults.map(describeFault)].join('\n'));
  return checked > 0;
});
