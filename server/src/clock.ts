/** The relay's only source of the time, in milliseconds. */
export interface Clock {
  /** Since the epoch. It can be set back, so it says when something happened and never how long to wait. */
  now(): number;
  /** Only ever goes forward, and means nothing outside this process. For waits, back-offs and rates. */
  monotonic(): number;
}

export const systemClock: Clock = { now: () => Date.now(), monotonic: () => performance.now() };

/** Runs at real speed from the given instant. */
export function clockFrom(start: number): Clock {
  const offset = start - Date.now();
  return { ...systemClock, now: () => Date.now() + offset };
}
