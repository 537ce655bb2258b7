import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isDelayed, shownSession } from '@/domain/age';
import { quoteSchema } from '@/domain/contract';
import { phaseAt, sessionAt } from '@/domain/market';
import { ladderHeight, pivotBasisDate, pivotLevels, zoneOf } from '@/domain/pivots';
import { backoff, nextQuoteRefresh } from '@/domain/refresh';
import { burnInShift, MAX_SHIFT, yearPosition } from '@/domain/stand';
import { kstInstant, kstIso } from '@/domain/time';
import { formatNumber, formatVolume } from '@/presenters/format';
import { presentLadder } from '@/presenters/ladder';
import { presentStand } from '@/presenters/stand';

const at = (time: string, date = '2026-09-30') => kstInstant(date, time);
const instant = fc.integer({ min: kstInstant('2025-01-01'), max: kstInstant('2030-01-01') });
const price = fc.integer({ min: 1, max: 3_000_000 });
const quote = (read: number, fields = {}) =>
  quoteSchema.parse({ code: '005930', session: sessionAt(read), fetchedAt: kstIso(read), ...fields });

test.each([
  ['07:59:59', '2026-09-30', 'CLOSED'],
  ['08:00', '2026-09-30', 'PRE'],
  ['08:50', '2026-09-30', 'CLOSED'],
  ['09:00', '2026-09-30', 'REGULAR'],
  ['15:30', '2026-09-30', 'CLOSED'],
  ['15:40', '2026-09-30', 'AFTER'],
  ['20:00', '2026-09-30', 'CLOSED'],
  ['10:00', '2026-09-24', 'CLOSED'],
  ['09:30', '2027-01-04', 'CLOSED'],
  ['16:15', '2026-11-19', 'REGULAR'],
])('%s on %s is %s', (time, date, session) => expect(sessionAt(at(time, date))).toBe(session));

test('every instant lies in one phase, and the next refresh never skips its end', () => {
  fc.assert(
    fc.property(instant, (time) => {
      const { start, end, session } = phaseAt(time);
      expect(start <= time && time < end).toBe(true);
      expect(sessionAt(end)).not.toBe(session);
      expect(nextQuoteRefresh(time, 0)).toBeLessThanOrEqual(Math.min(end + 1000, time + 60_000));
    }),
  );
});

test('the formulas are not swapped, and R2 itself is in R1–R2', () => {
  const levels = pivotLevels({ high: 110, low: 90, close: 106 }, 0);
  expect(levels).toEqual({ p: 102, r1: 114, s1: 94, r2: 122, s2: 82 });
  expect([81, 82, 94, 102, 114, 122, 123].map((value) => zoneOf(value, levels).index)).toEqual([0, 1, 2, 3, 4, 4, 5]);
});

test('the marker is inside its zone, and never lower for a higher price', () => {
  fc.assert(
    fc.property(price, price, price, price, (a, b, c, value) => {
      const [low, close, high] = [a, b, c].sort((x, y) => x - y);
      const levels = pivotLevels({ high, low, close }, 0);
      const [height, { index }] = [ladderHeight(value, levels), zoneOf(value, levels)];
      expect(height >= index - 1 && height <= index).toBe(true);
      expect(ladderHeight(value + 1, levels)).toBeGreaterThanOrEqual(height);
    }),
  );
});

test('the basis rolls at 20:00 and holds over a holiday', () => {
  const times = [at('19:59'), at('20:00'), at('10:00', '2026-09-28')];
  expect(times.map(pivotBasisDate)).toEqual(['2026-09-29', '2026-09-30', '2026-09-23']);
});

test('old levels place no price: after the roll, or after an overnight split', () => {
  const data = { code: '005930', ...pivotLevels({ high: 110, low: 90, close: 106 }, 0), reason: null };
  const title = (askedAt: number, now: number, prevClose: number) => {
    const ladder = { ...data, basisDate: '2026-09-29', askedAt };
    return presentLadder({ ladder, failing: true }, quote(now, { price: 130, prevClose }), now, 'en').title;
  };
  expect(title(at('07:00'), at('09:10'), 106)).toBe('Above R2');
  expect(title(at('07:00'), at('09:10'), 21)).toBe('Old levels');
  expect(title(at('19:00'), at('20:10'), 106)).toBe('Old levels');
});

test('the 52-week position stays within 0–100, and is missing for an empty range', () => {
  fc.assert(
    fc.property(price, price, price, (value, low52, span) => {
      const position = yearPosition(quote(at('10:00'), { price: value, low52, high52: low52 + span }))!;
      expect(position >= 0 && position <= 100).toBe(true);
    }),
  );
  expect(yearPosition(quote(at('10:00'), { price: 5, low52: 5, high52: 5 }))).toBeNull();
});

test('Delayed comes after 30 s, or 90 s while Closed, and does not flash at the open', () => {
  const delayed = (read: string, now: string) => isDelayed(quote(at(read)), at(now));
  expect([delayed('10:00:00', '10:00:30'), delayed('10:00:00', '10:00:31')]).toEqual([false, true]);
  expect([delayed('21:00:00', '21:01:30'), delayed('21:00:00', '21:01:31')]).toEqual([false, true]);
  expect(delayed('08:59:02', '09:00:01')).toBe(false);
  expect([1, 2, 3, 4, 9].map(backoff)).toEqual([7000, 14_000, 28_000, 30_000, 30_000]);
});

test('a saved quote loses its live badge with its session, also on the next day', () => {
  const saved = quote(at('10:00'));
  expect([at('15:30'), at('10:00', '2026-10-01')].map((now) => shownSession(saved, now))).toEqual(['CLOSED', 'CLOSED']);
});

test('a closed stock shows the regular close and when it next trades', () => {
  const now = at('21:00', '2026-10-02');
  const notes = (venue: string) =>
    presentStand({ code: '005930', name: '' }, quote(now, { venue, regularClose: 1500 }), now, 'en').notes;
  expect(notes('NXT')).toEqual(['Regular close 1,500', 'Pre opens Tue 10/6 08:00']);
  expect(notes('KRX')[1]).toBe('Regular opens Tue 10/6 09:00');
});

test('the burn-in shift is small and uses both axes', () => {
  const shifts = Array.from({ length: 60 }, (_, minute) => burnInShift(minute * 60_000));
  for (const axis of ['x', 'y']) expect(Math.max(...shifts.map((shift) => Math.abs(shift[axis])))).toBe(MAX_SHIFT);
});

test('a formatted number reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer(), (value) => {
      expect(Number(formatNumber(value).replace('−', '-').replaceAll(',', ''))).toBe(value);
    }),
  );
  expect([formatVolume(12_840_210, 'ko'), formatNumber(null)]).toEqual(['1,284만', '—']);
});
