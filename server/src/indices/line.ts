import type { SeriesPoint } from '@/domain/contract';
import { isTradingDay, previousTradingDay } from '@/domain/market';
import { mergePoints } from '@/domain/series';
import { MINUTE } from '@/domain/time';

import { hasOpened } from './sessions';
import type { DailyBar } from '../providers/portal/dailyBars';
import type { Reading } from '../providers/portal/readings';
import type { Held } from '../store/types';

/** Closes that end with the latest value. */
export interface Line {
  points: SeriesPoint[];
  /** Whether the last point is the live one. */
  endsLive: boolean;
}

/**
 * The history lags behind the live source, whose point is therefore added. It gives way when that source has
 * been failing: the history is then a session ahead, or has a later read of the same one.
 */
export function withLivePoint(history: Held<SeriesPoint[]>, live: Held<SeriesPoint> | undefined): Line {
  const last = history.value.at(-1);
  const isBehind = ({ value: { date }, fetchedAt }: Held<SeriesPoint>): boolean =>
    last !== undefined && (date < last.date || (date === last.date && fetchedAt < history.fetchedAt - MINUTE));
  if (!live || isBehind(live)) return { points: history.value, endsLive: false };
  return { points: mergePoints(history.value, [live.value]), endsLive: true };
}

/** Without a bar that the portal has set up for a session that had not opened. */
export function kospiCloses({ value: bars, fetchedAt }: Held<DailyBar[]>): Held<SeriesPoint[]> {
  const last = bars.at(-1);
  const traded = last && !hasOpened(last.date, fetchedAt) ? bars.slice(0, -1) : bars;
  return { value: traded.map(({ date, close }) => ({ date, value: close })), fetchedAt };
}

/**
 * The bank's rate runs past midnight under the new date, still measured from the same close. It belongs to
 * the day before until the portal starts the new one: by a row in the history, or by moving the base.
 */
export function inItsFxSession(reading: Reading, history: SeriesPoint[]): Reading {
  const { date, asOf, base } = reading;
  const dayBefore = previousTradingDay(date);
  const hasRolled = history.some((point) => point.date === date || (point.date === dayBefore && point.value === base));
  const isOwnDay = isTradingDay(date) && (hasRolled || hasOpened(date, asOf ?? Infinity));
  return isOwnDay ? reading : { ...reading, date: dayBefore };
}
