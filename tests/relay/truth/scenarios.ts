import fc from 'fast-check';

import { DAY, HOUR, kstInstant, MINUTE, SECOND } from '@/domain/time';

import { SOURCES } from '../support';

/** When some market opens, closes, settles or is reset, in KST, in summer or in winter. */
export const BOUNDARIES =
  '00:00 05:00 06:00 07:00 08:00 08:30 08:50 09:00 10:00 15:20 15:30 15:40 16:00 16:30 16:40 16:55 17:55 18:00 20:00 22:30 23:30'.split(
    ' ',
  );

/** A plain week, a weekend with New York's change of time, the entrance exam's late open, and New Year. */
const STARTS = ['2026-10-13', '2026-10-30', '2026-11-18', '2026-12-29'];
const DAYS = 4;

const boundary = fc.constantFrom(...BOUNDARIES).map((time) => kstInstant('1970-01-01', time) + 9 * HOUR);
const seconds = (min, max) => fc.noBias(fc.integer({ min, max })).map((count) => count * SECOND);
const sum = (parts) =>
  Math.max(
    0,
    parts.reduce((total, part) => total + part),
  );

/** Any time, a time while Korea trades, or one near a boundary. */
const moment = fc
  .tuple(
    fc.noBias(fc.nat(DAYS - 1)).map((day) => day * DAY),
    fc.oneof(seconds(0, 86_399), seconds(8 * 3600, 20 * 3600), fc.tuple(boundary, seconds(-300, 300)).map(sum)),
  )
  .map(sum);

const fault = fc.record({
  sources: fc.noBias(fc.subarray(Object.keys(SOURCES), { minLength: 1 })),
  kind: fc.constantFrom('fails', 'fails', 'freezes', 'freezes, restamped'),
  from: moment,
  lasts: fc.oneof(seconds(60, 3600), seconds(3600, 2 * 86_400), seconds(3600, 86_400)),
});

/** The phone keeps asking for a while after a fault begins, and otherwise looks in now and then. */
const AFTER_A_FAULT = [0, 65 * SECOND, 12 * MINUTE, 35 * MINUTE];

export const scenarios = fc
  .record({
    start: fc.constantFrom(...STARTS).map((date) => kstInstant(date)),
    faults: fc.array(fault, { minLength: 3, maxLength: 4 }),
    looks: fc.array(moment, { minLength: 14, maxLength: 14 }),
  })
  .map(({ start, looks, faults: drawn }) => {
    const faults = drawn.map(({ from, lasts, ...rest }) => ({ ...rest, from: start + from, to: start + from + lasts }));
    const around = faults.flatMap(({ from, to }) => [...AFTER_A_FAULT.map((wait) => from + wait), to + 35 * SECOND]);
    return { faults, looks: [...new Set([start, ...looks.map((at) => start + at), ...around])].sort((a, b) => a - b) };
  });
