import type { IndexSeries, SeriesPeriod, SeriesPoint, SeriesSymbol } from '@/domain/contract';
import { cutPeriod, mergePoints, periodStart } from '@/domain/series';
import { kstDate, kstIso, MINUTE } from '@/domain/time';

import type { LastGood } from '../cache/lastGood';
import type { RelayContext } from '../context';
import { SourceError } from '../errors';
import { inItsFxSession, kospiCloses, withLivePoint } from './line';
import { memoLast } from './memo';
import { present, type Readings } from './readings';
import { fetchCloses, FX_TABLE, usIndexTable, type CloseTable } from '../providers/portal/closes';
import { US_INDICES, type Reading } from '../providers/portal/readings';
import type { Held } from '../store/types';

/** A year has about 250 sessions. The rest is for the close before it, and for a history that lags. */
const YEAR_OF_CLOSES = 300;
const RECENT_CLOSES = 10;
const HISTORY_LIFE = 10 * MINUTE;

type History = Held<SeriesPoint[]>;
type Live = Held<Reading> | undefined;

/** Where an instrument's year of closes and its latest value come from. */
interface Instrument {
  history(): Promise<History>;
  live(): Promise<Live>;
}

const spansAYear = (closes: SeriesPoint[]): boolean => closes[0]!.date <= periodStart(closes.at(-1)!.date, '1Y');

/** The whole year is read once a day, and only its newest page after that. */
function createHistory(
  { cache, clock, portal }: RelayContext,
  name: string,
  table: CloseTable,
): LastGood<SeriesPoint[]> {
  return cache<SeriesPoint[]>({
    name: `${name.toLowerCase()}-history`,
    max: 1,
    fresh: HISTORY_LIFE,
    async load(_key, { previous, warn }) {
      const known = previous?.value ?? [];
      const hasYear = previous && kstDate(previous.fetchedAt) === kstDate(clock.now()) && spansAYear(known);
      const read = await fetchCloses(portal, table, hasYear ? RECENT_CLOSES : YEAR_OF_CLOSES, warn);
      const lastKnown = known.at(-1)?.date ?? '';
      if (read.at(-1)!.date < lastKnown) throw new SourceError(`the closes no longer reach ${lastKnown}`);
      // A row that this reply lost is kept, but not the newest: that one may have been read unfinished.
      const closes = mergePoints(known.slice(0, -1), read).slice(-YEAR_OF_CLOSES);
      if (!spansAYear(closes)) warn(`the closes reach back only to ${closes[0]!.date}`);
      return closes;
    },
  });
}

function assemble(symbol: SeriesSymbol, history: History, latest: Live): Record<SeriesPeriod, IndexSeries> {
  const live =
    latest && symbol === 'USDKRW' ? { ...latest, value: inItsFxSession(latest.value, history.value) } : latest;
  const { points, endsLive } = withLivePoint(history, live);
  const asOf = endsLive ? live!.value.asOf : null;
  const cut = (period: SeriesPeriod): IndexSeries => ({
    symbol,
    period,
    points: cutPeriod(points, period),
    change: null,
    changePct: endsLive ? live!.value.pct : null,
    asOf: asOf === null ? null : kstIso(asOf),
    fetchedAt: kstIso((endsLive ? live! : history).fetchedAt),
  });
  return { '1M': cut('1M'), '3M': cut('3M'), '1Y': cut('1Y') };
}

/** Throws a 503 when an instrument has no history. The same reply is the same object. */
export type GetSeries = (symbol: SeriesSymbol, period: SeriesPeriod) => Promise<IndexSeries>;

export function createSeries(context: RelayContext, readings: Readings): GetSeries {
  function usIndex(symbol: 'SP500' | 'NASDAQ' | 'DOW'): Instrument {
    const code = US_INDICES[symbol];
    const history = createHistory(context, symbol, usIndexTable(code));
    return { history: () => history.require(), live: async () => (await readings.usIndices.get())?.value[code] };
  }

  const fxHistory = createHistory(context, 'fx', FX_TABLE);
  const closesOfBars = memoLast(kospiCloses);
  const instruments: Record<SeriesSymbol, Instrument> = {
    KOSPI: {
      history: async () => closesOfBars(await context.kospiBars.require()),
      live: async () => present(await readings.kospi.get()),
    },
    SP500: usIndex('SP500'),
    NASDAQ: usIndex('NASDAQ'),
    DOW: usIndex('DOW'),
    USDKRW: { history: () => fxHistory.require(), live: async () => present(await readings.fx.get()) },
  };
  const assemblers: Partial<Record<SeriesSymbol, typeof assemble>> = {};

  return async (symbol, period) => {
    const [history, live] = await Promise.all([instruments[symbol].history(), instruments[symbol].live()]);
    return (assemblers[symbol] ??= memoLast(assemble))(symbol, history, live)[period];
  };
}
