import fc from 'fast-check';
import { expect, it } from 'vitest';

import { SERIES_PERIODS } from '@/domain/contract';
import { cutPeriod, mergePoints, periodStart } from '@/domain/series';
import { shiftDate } from '@/domain/time';

const point = fc.record({ date: fc.nat(500).map((day) => shiftDate('2025-09-01', day)), value: fc.nat(9000) });
const points = fc.array(point, { maxLength: 80 });
const on = (...dates) => dates.map((date) => ({ date, value: 1 }));

it('starts a period at the last close on or before the same date', () => {
  const closes = on('2026-09-22', '2026-09-23', '2026-09-28', '2026-10-23', '2026-10-26');
  expect(cutPeriod(closes, '1M')[0].date).toBe('2026-09-23');
  expect(cutPeriod(closes.slice(0, -1), '1M')[0].date).toBe('2026-09-23');
});

it('counts back to the end of a shorter month', () => {
  expect(periodStart('2027-03-31', '1M')).toBe('2027-02-28');
  expect(periodStart('2028-02-29', '1Y')).toBe('2027-02-28');
  expect(periodStart('2027-01-15', '3M')).toBe('2026-10-15');
});

it('merges into one ascending point a date, and the later list wins', () => {
  fc.assert(
    fc.property(points, point, (history, live) => {
      const merged = mergePoints(history, [live]);
      expect(merged.map(({ date }) => date)).toEqual([...new Set([...history, live].map(({ date }) => date))].sort());
      expect(merged).toContainEqual(live);
    }),
  );
});

it('cuts a tail that covers the period with exactly one close before it, or all that there is', () => {
  fc.assert(
    fc.property(points.map(mergePoints), fc.constantFrom(...SERIES_PERIODS), (all, period) => {
      const cut = cutPeriod(all, period);
      const start = all.length > 0 ? periodStart(all.at(-1).date, period) : '';
      expect(cut).toEqual(all.slice(all.length - cut.length));
      expect(cut.filter(({ date }) => date <= start)).toHaveLength(all[0]?.date <= start ? 1 : 0);
      expect(cut.filter(({ date }) => date > start)).toEqual(all.filter(({ date }) => date > start));
    }),
  );
});
