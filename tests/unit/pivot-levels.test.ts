import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ladderHeight, levelsOf, pivotLevels, zoneOf } from '@/domain/pivots';

const rest = { code: '005930', basisDate: '2026-10-14', reason: null };

test('after a crash, a price under S1 has no level below it', () => {
  const levels = pivotLevels({ high: 40_000, low: 12_000, close: 13_000 }, 0);
  expect(zoneOf(3000, levels)).toEqual({ index: 1, floor: null, ceiling: 's1' });
  expect(levelsOf({ ...rest, ...levels, s2: -6333 })).toEqual(levels);
});

test('a level that is merely missing is not taken for one below zero', () => {
  expect(levelsOf({ ...rest, ...pivotLevels({ high: 110, low: 90, close: 106 }, 0), s2: null })).toBeNull();
});

test("whatever the day's range, a zone lies between prices and the marker rises with the price", () => {
  const price = fc.integer({ min: 1, max: 100_000 });
  fc.assert(
    fc.property(fc.tuple(price, price, price), price, (day, now) => {
      const [low, close, high] = day.sort((a, b) => a - b);
      const levels = pivotLevels({ high, low, close }, 0);
      const { floor, ceiling } = zoneOf(now, levels);
      expect(levelsOf({ ...rest, ...levels })).toEqual(levels);
      if (floor) expect(levels[floor]).toSatisfy((level) => level > 0 && level <= now);
      if (ceiling) expect(levels[ceiling]).toBeGreaterThanOrEqual(now);
      expect(ladderHeight(now + 1, levels)).toBeGreaterThanOrEqual(ladderHeight(now, levels));
    }),
    { seed: 12, numRuns: 500 },
  );
});
