import { flowsSchema, type Flows, type SeriesPoint } from '@/domain/contract';
import { spreadsOf, YIELDS, type Yield } from '@/domain/indicators';
import { settledAt } from '@/domain/quotes';
import { kstDate, kstIso, MINUTE, SECOND } from '@/domain/time';

import { HttpError } from '../errors';
import { withLivePoint } from './line';
import { memoLast } from './memo';
import { present } from './readings';
import { hasOpened } from './sessions';
import { fetchCloses, YIELD_TABLES } from '../providers/portal/closes';
import {
  fetchDayFlows,
  fetchNetBuyingTrend,
  TREND_DAYS,
  type DayFlows,
  type NetBuying,
} from '../providers/portal/flows';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

const FLOWS_LIFE = 30 * SECOND;
const YIELD_LIFE = 10 * MINUTE;
const YIELD_DAYS = 10;

const NO_DAY = { date: null, foreignNet: null, instNet: null, indivNet: null };
const NO_DETAILS = { progArb: null, progNonArb: null, adv: null, dec: null, unch: null };

function foreignPoint({ date, foreignNet }: NetBuying): SeriesPoint | null {
  return foreignNet === null ? null : { date, value: foreignNet };
}

/** The last bar is the figure shown above it. A lone day is no series. */
function foreignSeries(trend: Held<NetBuying[]> | undefined, day: Held<DayFlows> | undefined): SeriesPoint[] {
  if (!trend) return [];
  const history = { ...trend, value: trend.value.flatMap((net) => foreignPoint(net) ?? []) };
  const live = day && present({ ...day, value: foreignPoint(day.value) });
  return withLivePoint(history, live).points.slice(-TREND_DAYS);
}

function assemble(
  heldDay: Held<DayFlows | null> | undefined,
  trend: Held<NetBuying[]> | undefined,
  ...yields: (Held<SeriesPoint[]> | undefined)[]
): Flows {
  const day = present(heldDay);
  const trendDay = trend && present({ ...trend, value: trend.value.at(-1) ?? null });
  // When the trend is a day ahead, it gives the net buying, and the older day's details are left out.
  const latest = day && day.value.date >= (trendDay?.value.date ?? '') ? day : trendDay;
  const byName = Object.fromEntries(YIELDS.map((name, index) => [name, yields[index]?.value ?? []]));
  const spreads = spreadsOf(byName as Record<Yield, SeriesPoint[]>);
  const read = latest ?? (spreads.indicatorDate && yields.find((held) => held));
  if (!read) throw new HttpError(503, 'The portal is unavailable, and no flows are held.');

  const foreign = foreignSeries(trend, day);
  return flowsSchema.parse({
    ...NO_DAY,
    ...NO_DETAILS,
    ...latest?.value,
    foreign20: foreign.map(({ value }) => value),
    foreign20Dates: foreign.map(({ date }) => date),
    ...spreads,
    fetchedAt: kstIso(read.fetchedAt),
  });
}

/** Throws a 503 when it has no figure at all. The same reply is the same object. */
export function createFlows({ cache, clock, portal }: Runtime): () => Promise<Flows> {
  const day = cache<DayFlows | null>({
    name: 'flows',
    max: 1,
    fresh: FLOWS_LIFE,
    async load(_key, { previous, warn }) {
      const flows = await fetchDayFlows(portal, warn);
      if (hasOpened(flows.date, clock.now())) return flows;
      // The zeros of a day that has not opened are no figures. The day before stays, if it was read complete.
      return previous?.value && previous.fetchedAt >= settledAt(previous.value.date) ? previous.value : null;
    },
  });
  const trend = cache<NetBuying[]>({
    name: 'flows-trend',
    max: 1,
    fresh: FLOWS_LIFE,
    async load(_key, { warn }) {
      const days = await fetchNetBuyingTrend(portal, kstDate(clock.now()), warn);
      return hasOpened(days.at(-1)!.date, clock.now()) ? days : days.slice(0, -1);
    },
  });
  const yields = YIELDS.map((name) =>
    cache<SeriesPoint[]>({
      name: `yield-${name}`,
      max: 1,
      fresh: YIELD_LIFE,
      load: (_key, { warn }) => fetchCloses(portal, YIELD_TABLES[name], YIELD_DAYS, warn),
    }),
  );
  const reply = memoLast(assemble);

  return async () => reply(...(await Promise.all([day.get(), trend.get(), ...yields.map((held) => held.get())])));
}
