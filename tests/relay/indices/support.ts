import { onTestFinished } from 'vitest';

import { ageOf } from '@/domain/age';
import { startSampleMarket } from '@/server/sample';

import { SOURCES, startRelay, testClock } from '../support';

export const PATHS = {
  ...SOURCES,
  kospi: SOURCES.koreanIndices,
  kospiBars: SOURCES.indexBars,
  flows: '/api/index/KOSPI/integration',
};

export const figure = (text) => Number(String(text).replaceAll(',', ''));
export const usFigures = ({ spxPct, semi, usDate }) => ({ spxPct, semi, usDate });
export const editRow = (fields, index = 0) => ({ rewrite: ({ datas }) => void Object.assign(datas[index], fields) });

/** The names of a reply's null figures, `semi`'s among them. Their dates and read times go with them. */
export function nullFields({ semi, openingSignal: _keptAtTheBell, ...rest }) {
  return Object.entries({ ...rest, ...semi })
    .filter(([name, value]) => value === null && !/(Date|FetchedAt)$/.test(name))
    .map(([name]) => name)
    .sort();
}

export const withoutReads = (reply) =>
  JSON.parse(JSON.stringify(reply, (key, value) => (/fetchedAt$/i.test(key) ? undefined : value)));

/** A relay in front of the sample market, both on one clock. */
export async function startAt(time, options = {}) {
  const clock = testClock(time);
  const market = await startSampleMarket({ now: clock.now, ...options });
  onTestFinished(market.close);
  let relay = await startRelay({ clock, portalUrl: market.url });

  return {
    clock,
    market,
    get: (path, headers?) => relay.get(path, headers),
    source: (name) => relay.source(name),
    /** The body of a reply, after moving the clock if a time is given. */
    async read(path, at?) {
      if (at) clock.set(at);
      return (await relay.get(path)).body;
    },
    /** What the portal itself says. */
    portal: async (path) => (await fetch(market.url + path)).json(),
    /** An instrument's true value, on a date or as it stands now. */
    truth: (code, date) => market.world.instruments[code].barOn(date, clock.now()).close,
    stateOf: (kind, read) => ageOf(kind, read, clock.now()).state,
    async restart() {
      await relay.close();
      relay = await startRelay({ clock, portalUrl: market.url, dataDir: relay.dataDir });
    },
  };
}
