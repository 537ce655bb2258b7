import type { Market } from '@/domain/contract';
import { crowding, YIELDS } from '@/domain/indicators';
import { kstDate } from '@/domain/time';

import { barsProbe, dated, lastOf, shared, type Check, type Probe } from './probe';
import type { Warn } from '../../src/health';
import { flowsSourceName } from '../../src/indices/netBuying';
import { YIELD_DAYS } from '../../src/indices/spreads';
import {
  fetchCloses,
  fetchOilSettlement,
  FX_TABLE,
  usIndexTable,
  YIELD_TABLES,
  type CloseTable,
} from '../../src/providers/portal/closes';
import { closeOf } from '../../src/providers/portal/dailyBars';
import { fetchDayFlows, fetchNetBuyingTrend, type NetBuying } from '../../src/providers/portal/flows';
import {
  fetchFx,
  fetchKoreanIndex,
  fetchOil,
  fetchUsRows,
  US_INDICES,
  US_STOCKS,
  type InstrumentRow,
} from '../../src/providers/portal/instruments';
import { fetchTopTurnovers } from '../../src/providers/portal/turnover';

export function marketProbes(check: Check): Record<string, Probe> {
  const { portal, now } = check;
  const move = ({ value, pct, date, isReset }: InstrumentRow, warn: Warn): string =>
    `${value} (${isReset ? 'before the open' : `${pct}%`}) on ${dated(check, date, warn)}`;
  const nets = ({ foreignNet, instNet, indivNet, date }: NetBuying, warn: Warn): string =>
    `foreign ${foreignNet}, institutions ${instNet}, individuals ${indivNet} on ${dated(check, date, warn)}`;

  function closes(table: CloseTable, count = 60): Probe {
    return async (warn) => lastOf(check, await fetchCloses(portal, table, count, warn), warn);
  }
  function us(
    kind: 'index' | 'stock',
    codes: Record<string, string>,
    history: (code: string) => Probe,
  ): Record<string, Probe> {
    return {
      async [kind === 'index' ? 'us-indices' : 'us-stocks'](warn) {
        const rows = Object.entries(await fetchUsRows(portal, kind, Object.values(codes), warn));
        return rows.map(([code, row]) => `${code} ${move(row, warn)}`).join('; ');
      },
      ...Object.fromEntries(
        Object.entries(codes).map(([name, code]) => [`${name.toLowerCase()}-history`, history(code)]),
      ),
    };
  }
  function flows(market: Market): Record<string, Probe> {
    return {
      [flowsSourceName(market)]: async (warn) => nets(await fetchDayFlows(portal, market, warn), warn),
      async [`${flowsSourceName(market)}-trend`](warn) {
        const days = await fetchNetBuyingTrend(portal, market, kstDate(now), warn);
        return `${days.length} days, to ${nets(days.at(-1)!, warn)}`;
      },
    };
  }
  const kospi = shared((warn) => fetchKoreanIndex(portal, 'KOSPI', warn));

  return {
    kospi: async (warn) => move(await kospi(warn), warn),
    'kospi-bars': async (warn) => lastOf(check, (await check.kospiBars(warn)).map(closeOf), warn),
    kosdaq: async (warn) => move(await fetchKoreanIndex(portal, 'KOSDAQ', warn), warn),
    'kosdaq-bars': barsProbe(check, 'index', 'KOSDAQ'),
    ...us('index', US_INDICES, (code) => closes(usIndexTable(code))),
    ...us('stock', US_STOCKS, (code) => barsProbe(check, 'usStock', code)),
    fx: async (warn) => move(await fetchFx(portal, warn), warn),
    'fx-history': closes(FX_TABLE),
    oil: async (warn) => move(await fetchOil(portal, warn), warn),
    'oil-settlement': async (warn) => move(await fetchOilSettlement(portal, warn), warn),
    async turnover(warn) {
      const { isReset, turnover } = await kospi();
      if (isReset) return 'not called: it is cleared until the open';
      const percent = crowding((await fetchTopTurnovers(portal)).turnovers, turnover ?? 0);
      if (percent === null) warn('the top ten’s turnover does not fit KOSPI’s accumulatedTradingValueRaw');
      return `the top ten shares have ${percent}%`;
    },
    ...flows('KOSPI'),
    ...flows('KOSDAQ'),
    ...Object.fromEntries(YIELDS.map((name) => [`yield-${name}`, closes(YIELD_TABLES[name], YIELD_DAYS)])),
  };
}
