import * as z from 'zod/mini';

import { latestHours } from '@/domain/age';
import { pointSchema, type Quote, type SeriesPoint } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { HOUR, kstDate, kstIso, MINUTE } from '@/domain/time';

import { chartDates } from './indexBars';
import { memoByKey } from './memo';
import { inPeriods, type Periods } from './series';
import { WAIT_WITH_OLD_VALUE } from '../cache/lastGood';
import { ANSWER_WITHIN } from '../cache/within';
import { HttpError } from '../errors';
import { closeOf, fetchDailyBars } from '../providers/portal/dailyBars';
import type { QuoteService } from '../quotes/service';
import type { Runtime } from '../runtime';
import type { CallBudget } from '../stocks/callBudget';
import type { Held } from '../store/types';

/** The most stocks whose year is kept. */
const MOST_STOCKS = 200;
const BARS_LAG = 2 * MINUTE;

function assemble(code: string, { value: closes, fetchedAt: readAt }: Held<SeriesPoint[]>, json: Buffer): Periods {
  const { price, change, changePct, volume, asOf, fetchedAt } = JSON.parse(json.toString()) as Quote;
  const [date, newest] = [asOf?.slice(0, 10) ?? '', closes.at(-1)];
  const barsAlone = { symbol: code, points: closes, change: null, changePct: null, asOf: null };
  // Closes that were read before the quote's day may be unfinished, or from before a split.
  if (kstDate(readAt) < date) return inPeriods({ ...barsAlone, fetchedAt: kstIso(readAt) });
  if (!price || !volume || !date) return inPeriods({ ...barsAlone, fetchedAt });

  // Bars that lack a day which had opened when they were read have stopped, perhaps in the middle of their last.
  const haveStopped = latestHours('korea', readAt - BARS_LAG).date === date;
  const earlier = closes.filter((close) => close.date < date && !(haveStopped && close === newest));
  return inPeriods({ symbol: code, points: [...earlier, { date, value: price }], change, changePct, asOf, fetchedAt });
}

/** A stock's daily closes, ending with the price that `/quote` gives. The same reply is the same object. */
export function createStockSeries(
  { cache, clock, portal }: Runtime,
  { quotes, budget }: { quotes: QuoteService; budget: CallBudget },
): (code: string, client: string) => Promise<Periods> {
  const history = cache<SeriesPoint[]>({
    name: 'stock-history',
    schema: z.array(pointSchema),
    max: MOST_STOCKS,
    fresh: ({ value, fetchedAt }, now) => {
      const hasLatestDay = (value.at(-1)?.date ?? '') >= latestHours('korea', now).date;
      return fetchedAt >= phaseAt(now).start && now - fetchedAt < (hasLatestDay ? HOUR : BARS_LAG);
    },
    // The whole year each time: a split changes every close before it.
    load: async (code, { warn }) =>
      (await fetchDailyBars(portal, { chart: 'stock', code, ...chartDates(clock.now()) }, warn)).map(closeOf),
  });
  const periods = memoByKey(assemble, MOST_STOCKS);

  return async (code, client) => {
    const deadline = performance.now() + ANSWER_WITHIN;
    const [quote] = await quotes.serve([code]);
    if (!quote) throw new HttpError(404, `There is no stock with the code ${code}.`);
    const waitMs = Math.min(deadline - performance.now(), history.peek(code) ? WAIT_WITH_OLD_VALUE : Infinity);
    if (history.isDue(code)) await budget.load([{ cache: history, key: code }], client, waitMs);
    const closes = history.peek(code);
    if (!closes) throw history.unavailable(code);
    return periods(code, closes, quote);
  };
}
