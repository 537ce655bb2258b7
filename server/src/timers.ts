import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

/** Runs the work once the relay is ready, then again each `ms` after a run ends, until the relay closes. */
export type Every = (name: string, ms: number, work: () => unknown) => void;

export function createTimers(app: FastifyInstance, closing: AbortSignal): Every {
  const jobs: (() => Promise<void>)[] = [];
  app.addHook('onReady', async () => jobs.forEach((job) => void job()));

  return (name, ms, work) => {
    jobs.push(async () => {
      while (!closing.aborted) {
        try {
          await work();
        } catch (error) {
          app.log.error({ job: name, err: error }, 'job failed');
        }
        await sleep(ms, undefined, { ref: false });
      }
    });
  };
}
