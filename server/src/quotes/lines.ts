import * as z from 'zod/mini';

import type { Intraday, Venue } from '@/domain/contract';
import {
  extendLine,
  isWhole,
  lineFromBars,
  lineVenues,
  MARK_STEP,
  lineWindows,
  type MinuteClose,
} from '@/domain/intraday';
import { stopEarly } from '@/domain/quotes';
import { kstDate, kstIso } from '@/domain/time';

import type { StockRows } from './perStock';
import { toQuote, type StoredQuote } from './storedQuote';
import type { Watch } from './watches';
import { SourceError } from '../errors';
import { fetchMinuteBars } from '../providers/portal/minuteBars';
import type { Runtime } from '../runtime';
import { isAhead } from '../store/memory';
import type { Held, Table } from '../store/types';

/** Bars are needed only until a line has been made of them, here or on another relay. */
const MOST_DAYS_OF_BARS = 100;

/** No mark has gone by since they were read, nor so long that the quote they were checked against is another. */
function areUpToDate(held: Held<unknown>, now: number): boolean {
  return !isAhead(held, now) && now - held.fetchedAt < MARK_STEP && isWhole({ fetchedAt: kstIso(held.fetchedAt) }, now);
}

/** A line is filled from minute bars when it is first asked for. From then on quotes extend it, until they leave a gap. */
export function createLines({ cache, clock, portal }: Runtime, quotes: Table<StoredQuote>): StockRows<Intraday> {
  const dayBars = cache<MinuteClose[]>({
    name: 'line-bars',
    schema: z.array(z.object({ at: z.number(), close: z.number() })),
    max: MOST_DAYS_OF_BARS,
    fresh: areUpToDate,
    async load(key, { warn }) {
      const [code, venue] = key.split(':') as [string, Venue];
      const [[{ date }], quote] = [lineWindows(clock.now()), quotes.get(code)?.value];
      const bars = (await fetchMinuteBars(portal, { code, venue }, warn)).bars.filter(({ at }) => kstDate(at) === date);
      const quoted = venue === quote?.venue ? quote : venue === 'KRX' && quote?.krx;
      // Bars that are cut off would be drawn as a flat line up to now.
      if (quoted && quote?.day === date && stopEarly(bars, quoted, quote.readAt)) {
        throw new SourceError("a stock's minute bars fall short of its quote");
      }
      return bars.map(({ at, close }) => ({ at, close }));
    },
  });

  /** Fills a line that has a gap, if the bars for it are held. Returns the keys of those that are not. */
  function fill(watch: Watch): string[] {
    const [quote, now] = [watch.held?.value, clock.now()];
    if (!quote) return [];
    const { line } = watch;
    if (line && isWhole(line, quote.readAt) && !isAhead({ value: line, fetchedAt: Date.parse(line.fetchedAt!) }, now))
      return [];

    const days = lineVenues(now, quote.venue)
      .filter((venue) => venue === 'KRX' || quote.venue === 'NXT')
      .map((venue) => ({ venue, key: `${watch.code}:${venue}` }))
      .map((day) => ({ ...day, held: dayBars.peek(day.key) }));
    const missing = days.filter(({ held }) => !held || !areUpToDate(held, now)).map(({ key }) => key);
    if (missing.length === 0) {
      const bars = Object.fromEntries(days.map(({ venue, held }) => [venue, held!.value]));
      // Past the last bar, only the quote can vouch that nothing has traded.
      const knownUntil = Math.max(quote.readAt, ...days.map(({ held }) => held!.value.at(-1)?.at ?? 0));
      const readAt = Math.min(now, knownUntil, ...days.map(({ held }) => held!.fetchedAt));
      watch.line = extendLine(lineFromBars(quote, bars, readAt), toQuote(quote));
    }
    return missing;
  }

  return {
    calls: (watch) => fill(watch).map((key) => ({ cache: dayBars, key, changed: () => void fill(watch) })),
    row: ({ line }) => line,
  };
}
