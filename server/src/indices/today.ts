import { todaySchema, type Pivot, type TodayBrief } from '@/domain/contract';
import { directionOf, kospiScore, relativeStrength } from '@/domain/indicators';
import { previousTradingDay } from '@/domain/market';
import { pivotLevels } from '@/domain/pivots';
import { settledAt } from '@/domain/quotes';
import { kstDate, kstIso, MINUTE } from '@/domain/time';

import type { RelayContext } from '../context';
import { HttpError } from '../errors';
import { createCrowding, type Crowding } from './crowding';
import { kospiCloses, withLivePoint } from './line';
import { memoLast } from './memo';
import { present, readingFromCloses, type Readings, type UsReadings } from './readings';
import { isOvertaken } from './sessions';
import type { DailyBar } from '../providers/portal/dailyBars';
import { US_INDICES, US_STOCKS, type Reading } from '../providers/portal/readings';
import { basisDateByBars } from '../stocks/kospiBars';
import type { Held } from '../store/types';

type Maybe<T> = Held<T> | undefined;

/** Only from a bar that was read after its session had ended. */
function kospiPivot(bars: Maybe<DailyBar[]>, now: number): Pivot | null {
  const basisDate = basisDateByBars(bars, now);
  const bar = bars && bars.fetchedAt >= settledAt(basisDate) && bars.value.find(({ date }) => date === basisDate);
  if (!bar || !bar.high || !bar.low) return null;
  return { code: 'KOSPI', ...pivotLevels({ ...bar, high: bar.high, low: bar.low }, 2), basisDate, reason: null };
}

/** KOSPI's latest session, from its row or else from its bars, and the RSI up to that session. */
function kospiSession(row: Maybe<Reading>, bars: Maybe<DailyBar[]>): { session: Maybe<Reading>; rsi: number | null } {
  if (!bars) return { session: row, rsi: null };
  const { points, endsLive } = withLivePoint(kospiCloses(bars), row);
  const session = endsLive ? row : present({ value: readingFromCloses(points), fetchedAt: bars.fetchedAt });
  const hasEveryClose = session && bars.fetchedAt >= settledAt(previousTradingDay(session.value.date));
  return { session, rsi: hasEveryClose ? relativeStrength(points.map(({ value }) => value)) : null };
}

/** The S&P 500, SOX, Nvidia and Micron. One that is not of the latest session among them is left out. */
function usSession(indices: Maybe<UsReadings>, stocks: Maybe<UsReadings>): Maybe<Reading>[] {
  const all = { ...indices?.value, ...stocks?.value };
  const rows = [US_INDICES.SP500, US_INDICES.SOX, US_STOCKS.NVDA, US_STOCKS.MU].map((code) => all[code]);
  const latest = rows
    .map((row) => row?.value.date ?? '')
    .sort()
    .at(-1);
  return rows.map((row) => (row?.value.date === latest ? row : undefined));
}

/** The held values that a brief is made of. */
type Inputs = [
  kospi: Maybe<Reading | null>,
  bars: Maybe<DailyBar[]>,
  turnover: Maybe<Crowding | null>,
  usIndices: Maybe<UsReadings>,
  usStocks: Maybe<UsReadings>,
  fx: Maybe<Reading | null>,
  oil: Maybe<Reading | null>,
];

function assemble(now: number, ...[kospi, bars, turnover, usIndices, usStocks, heldFx, heldOil]: Inputs): TodayBrief {
  // The score, FX and oil carry no date but the brief's, so they are left out once a newer session has begun.
  const current = (market: 'us' | 'fx' | 'oil', held: Maybe<Reading>): Maybe<Reading> =>
    held && !isOvertaken(market, held.fetchedAt, now) ? held : undefined;
  const pct = (held: Maybe<Reading>): number | null => held?.value.pct ?? null;

  const us = usSession(usIndices, usStocks);
  const [spx, sox, nvda, mu] = us;
  const [fx, oil] = [current('fx', present(heldFx)), current('oil', present(heldOil))];
  const score = kospiScore({ spxPct: pct(current('us', spx)), soxPct: pct(current('us', sox)), fxPct: pct(fx) });
  const { session, rsi } = kospiSession(present(kospi), bars);
  const crowding = session && turnover?.value?.date === session.value.date ? present(turnover) : undefined;
  const reads = [...us, fx, oil, session, crowding?.value.isFinal ? undefined : crowding].filter((held) => !!held);
  if (reads.length === 0) throw new HttpError(503, 'The portal is unavailable, and no figure of the brief is held.');

  return todaySchema.parse({
    date: kstDate(now),
    kospiScore: score,
    direction: directionOf(score),
    semi: { soxPct: pct(sox), nvdaPct: pct(nvda), muPct: pct(mu) },
    overheat: rsi,
    crowding: crowding?.value.percent ?? null,
    spxPct: pct(spx),
    usDate: us.find((row) => row)?.value.date ?? null,
    fxClose: fx?.value.value ?? null,
    fxPct: pct(fx),
    fxBase: fx?.value.base ?? null,
    fxFetchedAt: fx ? kstIso(fx.fetchedAt) : null,
    oilClose: oil?.value.value ?? null,
    oilPct: pct(oil),
    oilBase: oil?.value.base ?? null,
    oilFetchedAt: oil ? kstIso(oil.fetchedAt) : null,
    kospiPct: pct(session),
    kospiDate: session?.value.date ?? null,
    kospiPivot: kospiPivot(bars, now),
    fetchedAt: kstIso(Math.min(...reads.map(({ fetchedAt }) => fetchedAt))),
  });
}

/** Throws a 503 when it has no figure at all. The same reply is the same object. */
export function createToday(context: RelayContext, readings: Readings): () => Promise<TodayBrief> {
  const { kospi, usIndices, usStocks, fx, oil } = readings;
  const turnover = createCrowding(context);
  const brief = memoLast(assemble);

  return async () => {
    const inputs = await Promise.all([
      kospi.get(),
      context.kospiBars.get(),
      turnover.get(),
      usIndices.get(),
      usStocks.get(),
      fx.get(),
      oil.get(),
    ]);
    // Every rule that depends on the time turns on a whole minute.
    return brief(Math.floor(context.clock.now() / MINUTE) * MINUTE, ...inputs);
  };
}
