import * as z from 'zod/mini';

import { ageOf, isCurrent, isFinal, lastAsLatest, latestHours } from '@/domain/age';
import type { Flows, GoneReason, Market } from '@/domain/contract';
import { previousTradingDay } from '@/domain/market';
import { isUnbroken } from '@/domain/series';
import { kstDate, type IsoDate } from '@/domain/time';

import { createFreezeGuard } from './freezeGuard';
import { unlessNull } from './instruments';
import { oldestRead, reasonsOf } from './replies';
import { createSingle } from './single';
import type { LastGood } from '../cache/lastGood';
import {
  dayFlowsSchema,
  fetchDayFlows,
  fetchNetBuyingTrend,
  netBuyingSchema,
  TREND_DAYS,
  type DayFlows,
  type NetBuying,
} from '../providers/portal/flows';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

export interface NetBuyingSources {
  /** Null while the portal shows zeros for a day that has not opened, if the day before was not read complete. */
  day: LastGood<DayFlows | null>;
  trend: LastGood<NetBuying[]>;
}

export const flowsSourceName = (market: Market): string => (market === 'KOSPI' ? 'flows' : 'kosdaq-flows');

export function createNetBuyingSources(runtime: Runtime, market: Market): NetBuyingSources {
  const { clock, portal } = runtime;
  const hasOpened = ({ date, foreignNet, instNet, indivNet }: NetBuying): boolean =>
    date <= latestHours('korea', clock.now()).date && Boolean(foreignNet || instNet || indivNet);
  const dayUnlessFrozen = createFreezeGuard<DayFlows>(clock, 'flows', (day) => ({ figures: day, tradingOn: day.date }));
  const trendUnlessFrozen = createFreezeGuard<NetBuying[]>(clock, 'flows', (days) => ({
    figures: days.at(-1),
    tradingOn: days.at(-1)?.date ?? null,
  }));

  return {
    day: createSingle<DayFlows | null>(runtime, {
      name: flowsSourceName(market),
      schema: z.nullable(dayFlowsSchema),
      async load(_key, { previous, warn }) {
        const flows = await fetchDayFlows(portal, market, warn);
        if (hasOpened(flows)) return dayUnlessFrozen(flows, previous);
        const dayBefore = previousTradingDay(flows.date);
        return previous?.value?.date === dayBefore && isFinal('flows', dayBefore, previous.fetchedAt)
          ? previous.value
          : null;
      },
    }),
    trend: createSingle<NetBuying[]>(runtime, {
      name: `${flowsSourceName(market)}-trend`,
      schema: z.array(netBuyingSchema),
      async load(_key, { previous, warn }) {
        const days = await fetchNetBuyingTrend(portal, market, kstDate(clock.now()), warn);
        return trendUnlessFrozen(hasOpened(days.at(-1)!) ? days : days.slice(0, -1), previous);
      },
    }),
  };
}

/** The days that lead up to `net`, and `net` itself: so the last bar is the figure shown above it. */
function daysUpTo(net: NetBuying, { value: trend, fetchedAt }: Held<NetBuying[]>, sessions: IsoDate[]): NetBuying[] {
  const newest = trend.at(-1);
  const finished = newest && isFinal('flows', newest.date, fetchedAt) ? trend : trend.slice(0, -1);
  const days = [...finished.filter(({ date }) => date < net.date), net].slice(-TREND_DAYS);
  return days.length > 1 && isUnbroken(days, sessions) ? days : [];
}

type Spreads = 'creditSpread' | 'rateGap' | 'indicatorDate' | 'latestCreditSpread' | 'latestRateGap';

/** `sessions` are the dates of KOSPI's bars, which know of holidays that the calendar lacks. */
export function netBuyingFigures(
  now: number,
  sessions: IsoDate[],
  heldDay: Held<DayFlows | null> | undefined,
  trend: Held<NetBuying[]> | undefined,
): Omit<Flows, 'market' | Spreads> {
  const day = unlessNull(heldDay);
  const trendDay = trend && unlessNull({ ...trend, value: trend.value.at(-1) ?? null });
  // Both sources have the day's net buying. The trend's is taken only when it is a day ahead, or the other has failed.
  const isBehind = (own: Held<NetBuying>, other: Held<NetBuying>): boolean =>
    own.value.date === other.value.date
      ? own.fetchedAt < other.fetchedAt && !isCurrent('flows', own.fetchedAt, now)
      : own.value.date < other.value.date;
  const newest = !day || (trendDay && isBehind(day, trendDay)) ? trendDay : day;

  const isPartDay = (held?: Held<NetBuying>): boolean =>
    !!held && ageOf('flows', held.fetchedAt, now, held.value.date).state === 'GONE';
  function shown<T extends NetBuying>(held: Held<T> | undefined): Held<T> | undefined {
    if (!held || held.value.date !== newest?.value.date || isPartDay(held)) return undefined;
    const limit = held.value.date < (sessions.at(-1) ?? '') ? lastAsLatest('flows', held.value.date) : Infinity;
    return { ...held, fetchedAt: Math.min(held.fetchedAt, limit) };
  }
  const [net, breadth] = [shown(newest), shown(day)];
  const days = net && trend ? daysUpTo(net.value, trend, sessions) : [];
  function seriesOf(field: 'foreignNet' | 'instNet' | 'indivNet'): number[] {
    const values = days.flatMap((each) => each[field] ?? []);
    return values.length === days.length ? values : [];
  }
  const partDay = (held?: Held<NetBuying>): GoneReason | undefined => (isPartDay(held) ? 'PART_DAY' : undefined);
  const { date = null, foreignNet = null, instNet = null, indivNet = null } = net?.value ?? {};
  const { progArb = null, progNonArb = null, adv = null, dec = null, unch = null } = breadth?.value ?? {};

  return {
    ...{ date, foreignNet, instNet, indivNet, netFetchedAt: oldestRead(net) },
    ...{ progArb, progNonArb, adv, dec, unch, breadthFetchedAt: oldestRead(breadth) },
    foreign20: seriesOf('foreignNet'),
    inst20: seriesOf('instNet'),
    indiv20: seriesOf('indivNet'),
    foreign20Dates: days.map((each) => each.date),
    gone: reasonsOf({
      foreignNet: partDay(newest),
      adv: partDay(day),
      foreign20: trend && days.length === 0 ? 'GAP' : undefined,
    }),
    fetchedAt: oldestRead(net, breadth),
  };
}
