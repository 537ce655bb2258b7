import { expect, it } from 'vitest';

import { HOUR, kstInstant, MINUTE, SECOND } from '@/domain/time';

import { BOUNDARIES } from './scenarios';
import { simulate } from './simulation';

it.each([
  ['a Friday in summer time, and Saturday morning', '2026-10-30', 34],
  ['the entrance exam’s late day in winter time', '2026-11-19', 24],
])('marks nothing at any boundary of %s', { timeout: 5 * MINUTE }, async (_name, date, hours) => {
  const start = kstInstant(date);
  const boundaries = [0, 24].flatMap((hour) => BOUNDARIES.map((time) => kstInstant(date, time) + hour * HOUR));
  const around = boundaries.filter((at) => at < start + hours * HOUR).flatMap((at) => [at - SECOND, at + 2 * SECOND]);
  const { untrue, marked, checked } = await simulate({ faults: [], looks: around });
  expect({ untrue, marked }).toEqual({ untrue: [], marked: [] });
  expect(checked).toBeGreaterThan(10_000);
});
