import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Steps } from '@/domain/news';

const SLICE_MS = 4;

/** Runs long work a few milliseconds at a time, since quotes are served from the same thread. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await letOthersRun();
    const end = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < end);
  }
}
