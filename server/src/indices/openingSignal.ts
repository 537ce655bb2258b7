import { hoursFrom, isCurrent, latestHours } from '@/domain/age';
import { openingSignalSchema, type OpeningSignal, type TodayBrief } from '@/domain/contract';
import { MINUTE } from '@/domain/time';

import type { Runtime } from '../runtime';

const BEFORE_THE_BELL = 10 * MINUTE;

export function isBellNear(now: number): boolean {
  const { start } = hoursFrom('korea', now);
  return now < start && now >= start - BEFORE_THE_BELL;
}

/** The score drifts with the exchange rate all day, so the last one before the bell is kept. */
export interface OpeningSignals {
  /** Keeps the brief's score, if the bell is near and every input is current. */
  keep(brief: TodayBrief, now: number): void;
  /** That of the running or last session. */
  latest(now: number): OpeningSignal | null;
}

export function createOpeningSignals({ store }: Runtime): OpeningSignals {
  const table = store.table('opening-signal.v1', 2, openingSignalSchema);
  let pulled = '';

  return {
    keep(brief, now) {
      const { usFetchedAt, fxFetchedAt, semi, date } = brief;
      if (!isBellNear(now) || !isCurrent('us', usFetchedAt, now) || !isCurrent('fx', fxFetchedAt, now)) return;
      const { data: value } = openingSignalSchema.safeParse({ ...brief, ...semi });
      if (value) void table.put([[date, { value, fetchedAt: now }]]);
    },
    latest(now) {
      const { date } = latestHours('korea', now);
      if (pulled !== date) void table.pull([(pulled = date)]);
      return table.get(date)?.value ?? null;
    },
  };
}
