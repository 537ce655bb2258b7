import { isCurrent } from '@/domain/age';
import type { Flows, Market } from '@/domain/contract';
import { onOneDate, SPREADS, YIELDS, type Yield } from '@/domain/indicators';

import { tradedCloses } from './indexBars';
import { memoByKey, thisSecond } from './memo';
import { createNetBuyingSources, netBuyingFigures } from './netBuying';
import { reasonsOf } from './replies';
import { createYield, spreadOf, type HeldYield } from './spreads';
import type { LastGood } from '../cache/lastGood';
import { HttpError } from '../errors';
import type { DailyBar } from '../providers/portal/dailyBars';
import type { DayFlows, NetBuying } from '../providers/portal/flows';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

function assemble(
  market: Market,
  now: number,
  bars: Held<DailyBar[]> | undefined,
  day: Held<DayFlows | null> | undefined,
  trend: Held<NetBuying[]> | undefined,
  ...yields: HeldYield[]
): Flows {
  const sessions = bars ? tradedCloses(bars).value.map(({ date }) => date) : [];
  const spread = ([higher, lower]: readonly [Yield, Yield]): ReturnType<typeof spreadOf> =>
    spreadOf(yields[YIELDS.indexOf(higher)], yields[YIELDS.indexOf(lower)], sessions, now);
  const [credit, gap] = [spread(SPREADS.creditSpread), spread(SPREADS.rateGap)];
  if (!day && !trend && !credit.latest && !gap.latest)
    throw new HttpError(503, 'The portal is unavailable, and no flows are held.');

  const figures = netBuyingFigures(now, sessions, day, trend);
  const spreadReads = [credit, gap].flatMap(({ latest }) => latest?.fetchedAt ?? []);
  // Yields are read far less often than the rest, so they date the whole only once they are late.
  const reads = figures.fetchedAt
    ? [figures.fetchedAt, ...spreadReads.filter((read) => !isCurrent('yields', read, now))]
    : spreadReads;
  return {
    market,
    ...figures,
    ...onOneDate(credit.days, gap.days),
    latestCreditSpread: credit.latest,
    latestRateGap: gap.latest,
    gone: { ...figures.gone, ...reasonsOf({ creditSpread: credit.gone, rateGap: gap.gone }) },
    fetchedAt: reads.sort()[0] ?? null,
  };
}

/** Throws a 503 when nothing is held. The same reply is the same object. */
export function createFlows(runtime: Runtime, kospiBars: LastGood<DailyBar[]>): (market: Market) => Promise<Flows> {
  const markets = {
    KOSPI: createNetBuyingSources(runtime, 'KOSPI'),
    KOSDAQ: createNetBuyingSources(runtime, 'KOSDAQ'),
  };
  const yields = YIELDS.map((name) => createYield(runtime, name));
  const reply = memoByKey(assemble);

  return async (market) => {
    const { day, trend } = markets[market];
    const inputs = await Promise.all([kospiBars.get(), day.get(), trend.get(), ...yields.map((held) => held.get())]);
    return reply(market, thisSecond(runtime.clock), ...inputs);
  };
}
