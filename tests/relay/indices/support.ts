import { onTestFinished } from 'vitest';

import { startSampleMarket } from '@/server/sample';

import { startRelay, testClock } from '../support';

export const PATHS = {
  kospi: '/realtime/domestic/index/',
  kospiBars: '/chart/domestic/index/',
  usIndices: '/worldstock/index/',
  usStocks: '/worldstock/stock/',
  usHistory: /^\/index\/|\/chart\/foreign\//,
  fx: '/marketindex/exchange/',
  fxHistory: 'category=exchange',
  oil: '/marketindex/energy/',
  turnover: '/priceTop/',
  flows: '/api/index/KOSPI/integration',
  trend: '/trend/daily',
};

export const figure = (text) => Number(String(text).replaceAll(',', ''));
export const usFigures = ({ spxPct, semi, usDate }) => ({ spxPct, semi, usDate });
export const editRow = (fields, index = 0) => ({ rewrite: ({ datas }) => void Object.assign(datas[index], fields) });

/** The names of a reply's null fields, `semi`'s among them. */
export function nullFields({ semi, ...rest }) {
  return Object.entries({ ...rest, ...semi })
    .filter(([, value]) => value === null)
    .map(([name]) => name)
    .sort();
}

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
    async restart() {
      await relay.close();
      relay = await startRelay({ clock, portalUrl: market.url, dataDir: relay.dataDir });
    },
  };
}
