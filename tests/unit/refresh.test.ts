import fc from 'fast-check';
import { expect, test } from 'vitest';

import { lateFrom } from '@/domain/age';
import { phaseAt } from '@/domain/market';
import { nextQuoteRefresh } from '@/domain/refresh';
import { MINUTE, SECOND } from '@/domain/time';
import { kst } from '@/tests/relay/support/clock';

const BOUNDARIES = ['08:00', '08:50', '09:00', '15:30', '15:40', '20:00'].map((time) => kst(`2026-09-30 ${time}`));

function requests(from: number, to: number, turn: number) {
  const times = [from];
  while (times.at(-1)! < to) times.push(nextQuoteRefresh(times.at(-1)!, turn));
  return times;
}

test.each(BOUNDARIES)('phones stay out of step through the boundary at %d', (boundary) => {
  const PHONES = 4200;
  const bySecond = new Map<number, number>();
  for (let phone = 0; phone < PHONES; phone++) {
    const opened = boundary - 2 * MINUTE - ((phone * 37_003) % MINUTE);
    for (const at of requests(opened, boundary + 3 * MINUTE, phone / PHONES)) {
      const second = Math.floor((at - boundary) / SECOND);
      bySecond.set(second, (bySecond.get(second) ?? 0) + 1);
    }
  }
  const busiest = (from: number) =>
    Math.max(...[...bySecond].flatMap(([second, count]) => (second >= from ? count : [])));
  expect(busiest(-60)).toBeLessThan((1.2 * PHONES) / 7);
  expect(busiest(10)).toBeLessThan((1.2 * PHONES) / (phaseAt(boundary).session === 'CLOSED' ? 60 : 7));
});

test('whatever its turn, a phone asks just after a boundary, and never lets a quote turn late', () => {
  const turns = fc.double({ min: 0, max: 0.9999, noNaN: true });
  fc.assert(
    fc.property(fc.constantFrom(...BOUNDARIES), fc.nat(MINUTE), turns, (boundary, offset, turn) => {
      const times = requests(boundary - MINUTE - offset, boundary + 2 * MINUTE, turn);
      expect(times.some((at) => at >= boundary + SECOND / 2 && at < boundary + 8 * SECOND)).toBe(true);
      expect(times.filter((at) => at >= boundary - SECOND && at < boundary + 6 * SECOND).length).toBeLessThanOrEqual(2);
      times.slice(1).forEach((at, index) => {
        const { session, start } = phaseAt(times[index]!);
        const oldestRead = Math.max(start, times[index]! - (session === 'CLOSED' ? 24 : 3) * SECOND);
        expect(at + 5 * SECOND).toBeLessThan(lateFrom('quote', oldestRead));
      });
    }),
    { numRuns: 500 },
  );
});
