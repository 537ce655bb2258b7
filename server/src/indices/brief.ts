import { ageOf, isCurrent, isFinal, lastEnded, latestHours } from '@/domain/age';
import type { GoneReason, Pivot, TodayBrief } from '@/domain/contract';
import { directionOf, kospiScore, relativeStrength } from '@/domain/indicators';
import { pivotLevels } from '@/domain/pivots';
import { kstDate } from '@/domain/time';

import type { Crowding } from './crowding';
import { tradedCloses } from './indexBars';
import { changeOf, unlessNull, type HeldRow, type UsRows } from './instruments';
import type { Latest } from './latest';
import { oldestRead, reasonsOf } from './replies';
import { endingWith } from './series';
import { HttpError } from '../errors';
import type { DailyBar } from '../providers/portal/dailyBars';
import { US_INDICES, US_STOCKS } from '../providers/portal/instruments';
import { basisDateByBars } from '../stocks/kospiBars';
import type { Held } from '../store/types';

type Maybe<T> = Held<T> | undefined;

/** Only from a bar that was read after its session had ended, and that KOSPI's own row does not contradict. */
function kospiPivot(bars: Maybe<DailyBar[]>, kospi: Latest, now: number): Pivot | null {
  const basisDate = basisDateByBars(bars, now);
  const bar = bars?.value.find(({ date }) => date === basisDate);
  if (!bar?.high || !bar.low || !isFinal('koreanIndex', basisDate, bars!.fetchedAt)) return null;
  const row = kospi && isFinal('koreanIndex', basisDate, kospi.fetchedAt) && kospi.value;
  if (row && row.date >= basisDate && bar.close !== ((row.date === basisDate ? row.value : row.base) ?? bar.close))
    return null;
  return { code: 'KOSPI', ...pivotLevels({ ...bar, high: bar.high, low: bar.low }, 2), basisDate, reason: null };
}

/** The RSI up to KOSPI's latest value, if the closes run right up to it. */
function overheatOf(kospi: Latest, bars: Maybe<DailyBar[]>): { value?: number | null; gone?: GoneReason } {
  if (!kospi || !bars) return {};
  const closes = endingWith('KOSPI', tradedCloses(bars), kospi.value).map(({ value }) => value);
  return closes.at(-2) === kospi.value.base ? { value: relativeStrength(closes) } : { gone: 'GAP' };
}

function crowdingOf(
  kospi: Latest,
  turnover: Maybe<Crowding | null>,
  now: number,
): { held?: Held<Crowding>; gone?: GoneReason } {
  const held = unlessNull(turnover);
  if (!held) return turnover && isCurrent('crowding', turnover.fetchedAt, now) ? { gone: 'BEFORE_OPEN' } : {};
  if (ageOf('crowding', held.fetchedAt, now, held.value.date).state === 'GONE') return { gone: 'PART_DAY' };
  // At the bell, the two turn to the new session a read apart.
  const isTurning = isCurrent('crowding', Math.min(held.fetchedAt, latestHours('korea', now).start), now);
  return held.value.date === kospi?.value.date || isTurning ? { held } : {};
}

/** Two rows that share one date in the brief. One of an earlier session than the other is left out. */
function ofOneSession(held: Maybe<UsRows>, codes: string[]): Latest[] {
  const rows = codes.map((code) => unlessNull(held?.value[code]));
  return rows.map((row) => (rows.some((other) => row && other && other.value.date > row.value.date) ? undefined : row));
}

/** Oil's last finished session. The history takes some minutes to gain it, and has none for a US holiday. */
function settledOil(settlement: Latest, oil: Latest, now: number): Latest {
  const date = lastEnded('oil', now);
  const live = oil && isCurrent('oil', oil.fetchedAt, now) ? oil.value : undefined;
  const hasEnded = live && !live.isTrading && live.date <= date;
  if (settlement && (settlement.value.date >= date || settlement.value.value === (hasEnded ? live.value : live?.base)))
    return settlement;
  return hasEnded ? oil : undefined;
}

/** The held values that a brief is made of. */
export type BriefInputs = [
  kospi: Latest,
  bars: Maybe<DailyBar[]>,
  turnover: Maybe<Crowding | null>,
  usIndices: Maybe<UsRows>,
  usStocks: Maybe<UsRows>,
  fx: HeldRow | undefined,
  oil: HeldRow | undefined,
  settlement: Latest,
];

const pct = (held: Latest): number | null => held?.value.pct ?? null;
const dateOf = (held: Latest): string | null => held?.value.date ?? null;

/** Throws a 503 when it has no figure at all. */
export function assembleBrief(now: number, ...inputs: BriefInputs): Omit<TodayBrief, 'openingSignal'> {
  const [kospi, bars, turnover, usIndices, usStocks, heldFx, heldOil, settlement] = inputs;
  const [spx, sox] = ofOneSession(usIndices, [US_INDICES.SP500, US_INDICES.SOX]);
  const [nvda, mu] = ofOneSession(usStocks, [US_STOCKS.NVDA, US_STOCKS.MU]);
  const [fx, oil] = [unlessNull(heldFx), unlessNull(heldOil)];
  const settled = settledOil(settlement, oil, now);
  const score = kospiScore({ spxPct: pct(spx), soxPct: pct(sox), fxPct: pct(fx) });
  const [overheat, crowding] = [overheatOf(kospi, bars), crowdingOf(kospi, turnover, now)];
  const fetchedAt = oldestRead(
    spx,
    sox,
    nvda,
    mu,
    fx,
    oil,
    kospi,
    crowding.held?.value.isFinal ? undefined : crowding.held,
  );
  if (!fetchedAt) throw new HttpError(503, 'The portal is unavailable, and no figure of the brief is held.');

  return {
    date: kstDate(now),
    kospiScore: score,
    direction: directionOf(score),
    spxPct: pct(spx),
    semi: { soxPct: pct(sox), nvdaPct: pct(nvda), muPct: pct(mu) },
    usDate: dateOf(spx ?? sox ?? nvda ?? mu),
    usFetchedAt: oldestRead(spx, sox),
    usStocksDate: dateOf(nvda ?? mu),
    usStocksFetchedAt: oldestRead(nvda, mu),
    fxClose: fx?.value.value ?? null,
    fxPct: pct(fx),
    fxBase: fx?.value.base ?? null,
    fxDate: dateOf(fx),
    fxFetchedAt: oldestRead(fx),
    oilClose: oil?.value.value ?? null,
    oilPct: pct(oil),
    oilBase: oil?.value.base ?? null,
    oilDate: dateOf(oil),
    oilFetchedAt: oldestRead(oil),
    oilSettledClose: settled?.value.value ?? null,
    oilSettledPct: pct(settled),
    oilSettledBase: settled?.value.base ?? null,
    oilSettledDate: dateOf(settled),
    oilSettledFetchedAt: oldestRead(settled),
    kospiValue: kospi?.value.value ?? null,
    kospiChange: kospi ? changeOf(kospi.value) : null,
    kospiPct: pct(kospi),
    kospiDate: dateOf(kospi),
    kospiFetchedAt: oldestRead(kospi),
    kospiPivot: kospiPivot(bars, kospi, now),
    overheat: overheat.value ?? null,
    crowding: crowding.held?.value.percent ?? null,
    crowdingFetchedAt: oldestRead(crowding.held),
    gone: reasonsOf({ overheat: overheat.gone, crowding: crowding.gone }),
    fetchedAt,
  };
}
