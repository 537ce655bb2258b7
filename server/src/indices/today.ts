import type { TodayBrief } from '@/domain/contract';

import { assembleBrief, type BriefInputs } from './brief';
import type { Crowding } from './crowding';
import type { Instruments } from './instruments';
import type { GetLatest } from './latest';
import { memoLast, thisSecond } from './memo';
import { createOpeningSignals } from './openingSignal';
import type { LastGood } from '../cache/lastGood';
import type { DailyBar } from '../providers/portal/dailyBars';
import type { Runtime } from '../runtime';

interface Sources extends Instruments {
  getLatest: GetLatest;
  kospiBars: LastGood<DailyBar[]>;
  crowding: LastGood<Crowding | null>;
}

/** Throws a 503 when it has no figure at all. The same reply is the same object. */
export function createToday(runtime: Runtime, sources: Sources): () => Promise<TodayBrief> {
  const signals = createOpeningSignals(runtime);
  const reply = memoLast((now: number, ...inputs: BriefInputs): TodayBrief => {
    const brief = { ...assembleBrief(now, ...inputs), openingSignal: signals.latest(now) };
    signals.keep(brief, now);
    return brief;
  });

  return async () => {
    const inputs = await Promise.all([
      sources.getLatest('KOSPI'),
      sources.kospiBars.get(),
      sources.crowding.get(),
      sources.usIndices.get(),
      sources.usStocks.get(),
      sources.fx.get(),
      sources.oil.get(),
      sources.oilSettlement.get(),
    ]);
    return reply(thisSecond(runtime.clock), ...inputs);
  };
}
