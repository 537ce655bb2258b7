import { kstInstant } from '@/domain/time';

/** `2026-09-15 16:05`, with or without seconds, in KST. */
export function kst(text: string) {
  const [date, time] = text.split(' ');
  return kstInstant(date!, time);
}

/** Stands still until it is moved. Monotonic time follows each move forward, and no move back. */
export function testClock(start: string) {
  let now = kst(start);
  let monotonic = 0;

  function advance(ms: number) {
    now += ms;
    monotonic += Math.max(0, ms);
  }

  return { now: () => now, monotonic: () => monotonic, set: (text: string) => advance(kst(text) - now), advance };
}
export type TestClock = ReturnType<typeof testClock>;
