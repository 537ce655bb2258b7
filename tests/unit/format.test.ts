import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatAmount, formatShares, formatVolume } from '@/presenters/format';

test.each([
  [99_999, '99,999주', '99,999 shares'],
  [3_500_000, '350만 주', '3.50M shares'],
  [99_994_999, '9,999만 주', '99.99M shares'],
  [99_995_000, '1억 주', '100M shares'],
  [999_996_000, '10억 주', '1B shares'],
  [-2_510_000, '−251만 주', '−2.51M shares'],
])('%d shares read %s', (count, korean, english) => {
  expect([formatShares(count, 'ko'), formatShares(count, 'en')]).toEqual([korean, english]);
});

test('a volume never rounds up to a whole step of the next unit', () => {
  fc.assert(
    fc.property(fc.constantFrom(1e6, 1e8, 1e9), fc.integer({ min: -20_000, max: 20_000 }), (step, offset) => {
      expect(formatVolume(step + offset, 'ko')).not.toMatch(/\d\d,\d{3}만/);
      expect(formatVolume(step + offset, 'en')).not.toMatch(/,.*M|,.*,/);
    }),
  );
});

test.each([
  [-14_598, '−1조 4,598억'],
  [7540, '+7,540억'],
  [9999.6, '+1조'],
  [0, '0억'],
  [null, '—'],
])('an amount of %s hundred million won reads %s', (amount, text) => {
  expect(formatAmount(amount, 'ko')).toBe(text);
});
