import * as z from 'zod/mini';

import { pointSchema, type IndexSymbol, type SeriesPoint } from '@/domain/contract';
import { mergePoints, periodStart } from '@/domain/series';
import { kstDate, MINUTE } from '@/domain/time';

import { createIndexBars, tradedCloses } from './indexBars';
import { memoLast } from './memo';
import { createSingle } from './single';
import type { LastGood } from '../cache/lastGood';
import { SourceError } from '../errors';
import { fetchCloses, FX_TABLE, usIndexTable, type CloseTable } from '../providers/portal/closes';
import type { DailyBar } from '../providers/portal/dailyBars';
import { US_INDICES } from '../providers/portal/instruments';
import type { Runtime } from '../runtime';
import type { Held } from '../store/types';

/** A year has about 250 sessions. The rest is for the close before it, and for a history that lags. */
const YEAR_OF_CLOSES = 300;
const RECENT_CLOSES = 10;
const HISTORY_LIFE = 10 * MINUTE;

/** A year of closes, oldest first. The newest may be unfinished. Throws a 503 when none is held. */
export type History = () => Promise<Held<SeriesPoint[]>>;

export const closesSchema = z.array(pointSchema).check(z.minLength(1));

const spansAYear = (closes: SeriesPoint[]): boolean => closes[0]!.date <= periodStart(closes.at(-1)!.date, '1Y');

/** The whole year is read once a day, and only its newest page after that. */
function fromTable(runtime: Runtime, name: string, table: CloseTable): History {
  const { clock, portal } = runtime;
  return createSingle<SeriesPoint[]>(runtime, {
    name: `${name}-history`,
    schema: closesSchema,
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
  }).require;
}

function fromBars(bars: LastGood<DailyBar[]>): History {
  const closes = memoLast(tradedCloses);
  return async () => closes(await bars.require());
}

export type Histories = Record<IndexSymbol, History>;

export function createHistories(runtime: Runtime, kospiBars: LastGood<DailyBar[]>): Histories {
  return {
    KOSPI: fromBars(kospiBars),
    KOSDAQ: fromBars(createIndexBars(runtime, 'KOSDAQ')),
    SP500: fromTable(runtime, 'sp500', usIndexTable(US_INDICES.SP500)),
    NASDAQ: fromTable(runtime, 'nasdaq', usIndexTable(US_INDICES.NASDAQ)),
    DOW: fromTable(runtime, 'dow', usIndexTable(US_INDICES.DOW)),
    USDKRW: fromTable(runtime, 'fx', FX_TABLE),
  };
}
