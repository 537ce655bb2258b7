import type { SeriesPoint } from '@/domain/contract';
import { kstDate, shiftDate, type IsoDate } from '@/domain/time';

import { SourceError } from '../../src/errors';
import type { Warn } from '../../src/health';
import type { Portal } from '../../src/providers/portal/client';
import { closeOf, fetchDailyBars, type Chart, type DailyBar } from '../../src/providers/portal/dailyBars';

/**
 * One call to one source, through the relay's own adapter and under its name in `/health`.
 * It says what it read; a warning is a mismatch.
 */
export type Probe = (warn: Warn) => Promise<string>;

export interface Check {
  portal: Portal;
  now: number;
  kospiBars(warn?: Warn): Promise<DailyBar[]>;
}

/** Longer than the longest market holiday. A source with nothing newer has stopped. */
export const OLDEST_DAYS = 12;

/** Lets two probes use one reply, so that the source is still called once. */
export function shared<T>(load: (warn: Warn) => Promise<T>): (warn?: Warn) => Promise<T> {
  const warnings: string[] = [];
  let result: Promise<T> | undefined;
  return (warn) => (result ??= load((problem) => warnings.push(problem))).finally(() => warn && warnings.forEach(warn));
}

function recentBars(
  { portal, now }: Pick<Check, 'portal' | 'now'>,
  chart: Chart,
  code: string,
  warn: Warn,
): Promise<DailyBar[]> {
  return fetchDailyBars(portal, { chart, code, from: shiftDate(kstDate(now), -1, 'month'), to: kstDate(now) }, warn);
}

export function startCheck(portal: Portal, now: number): Check {
  return { portal, now, kospiBars: shared((warn) => recentBars({ portal, now }, 'index', 'KOSPI', warn)) };
}

export function dated({ now }: Check, date: IsoDate, warn: Warn): IsoDate {
  if (date < shiftDate(kstDate(now), -OLDEST_DAYS)) warn(`it has nothing newer than ${date}`);
  return date;
}

export function lastOf(check: Check, closes: SeriesPoint[], warn: Warn): string {
  const last = closes.at(-1);
  if (!last) throw new SourceError('the reply has no closes');
  return `${closes.length} closes, to ${last.value} on ${dated(check, last.date, warn)}`;
}

export function barsProbe(check: Check, chart: Chart, code: string): Probe {
  return async (warn) => lastOf(check, (await recentBars(check, chart, code, warn)).map(closeOf), warn);
}
