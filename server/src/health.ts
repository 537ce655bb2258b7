import type { FastifyBaseLogger } from 'fastify';
import * as z from 'zod/mini';

import { instantSchema } from '@/domain/contract';
import { kstIso } from '@/domain/time';

import type { Clock } from './clock';

export const sourceReportSchema = z.object({
  /** `idle` until its first call; `degraded` when the last reply was usable only in part. */
  state: z.enum(['idle', 'ok', 'degraded', 'failing']),
  lastGoodAt: z.nullable(instantSchema),
  /** Stays after recovery. */
  lastProblem: z.nullable(z.object({ at: instantSchema, message: z.string() })),
  calls: z.int(),
  failures: z.int(),
});
export type SourceReport = z.infer<typeof sourceReportSchema>;

/** Reports a row or field that was left out of an otherwise usable reply. */
export type Warn = (problem: string) => void;

export interface SourceHealth {
  succeeded(warnings?: string[]): void;
  failed(message: string): void;
}

export interface Health {
  source(name: string): SourceHealth;
  report(): Record<string, SourceReport>;
}

/** Logs a change of state, not each call, so a long outage is two lines. */
export function createHealth(clock: Clock, log: FastifyBaseLogger): Health {
  const reports: Record<string, SourceReport> = {};

  function source(name: string): SourceHealth {
    const report = (reports[name] ??= { state: 'idle', lastGoodAt: null, lastProblem: null, calls: 0, failures: 0 });

    function record(state: SourceReport['state'], problem?: string): void {
      const at = kstIso(clock.now());
      if (state !== report.state) log[problem ? 'warn' : 'info']({ source: name, state, problem }, 'source state');
      report.state = state;
      report.calls += 1;
      if (state === 'failing') report.failures += 1;
      else report.lastGoodAt = at;
      if (problem) report.lastProblem = { at, message: problem };
    }

    return {
      succeeded([first, ...rest] = []) {
        if (first === undefined) record('ok');
        else record('degraded', rest.length > 0 ? `${first} (and ${rest.length} more)` : first);
      },
      failed: (message) => record('failing', message),
    };
  }

  return { source, report: () => reports };
}
