import { SECOND } from '@/domain/time';

/** All the waits of one request together. The app gives up at 5 s. */
export const ANSWER_WITHIN = 4 * SECOND;

/** Resolves when the work settles or the time is up. The work itself goes on. */
export function within(ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, Math.max(0, ms));
    const done = (): void => {
      clearTimeout(timer);
      resolve();
    };
    work.then(done, done);
  });
}
