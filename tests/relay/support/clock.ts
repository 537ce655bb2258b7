import { kstInstant } from '@/domain/time';

/** `2026-09-15 16:05`, with or without seconds, in KST. */
export function kst(text: string) {
  const [date, time] = text.split(' ');
  return kstInstant(date!, time);
}

/** Stands still until it is moved. */
export function testClock(start: string) {
  let now = kst(start);
  return {
    now: () => now,
    set: (text: string) => void (now = kst(text)),
    advance: (ms: number) => void (now += ms),
  };
}
export type TestClock = ReturnType<typeof testClock>;
