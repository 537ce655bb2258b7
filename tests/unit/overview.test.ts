import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { quoteSchema } from '@/domain/contract';
import { compareWithKospi, currentUntil, heatOf, isStale, nextOverviewRefresh } from '@/domain/overview';
import { DAY, kstInstant, kstIso, MINUTE, SECOND } from '@/domain/time';

const at = (time: string, date = '2026-09-30') => kstInstant(date, time);
const KOSPI = { kospiPct: 0.5, kospiDate: '2026-09-30' };

function quote(readAt: number, fields: object) {
  return quoteSchema.parse({ code: '005930', session: 'REGULAR', fetchedAt: kstIso(readAt), ...fields });
}

describe('my stocks against KOSPI', () => {
  const now = at('10:15');
  const live = (changePct: number | null) => quote(now, { changePct });
  const closed = (readAt: number, regularClose: number | null = 102) =>
    quote(readAt, { session: 'AFTER', changePct: 9, prevClose: 100, regularClose });

  test('it is the simple mean less KOSPI, without the stocks that have no figure', () => {
    expect(compareWithKospi([live(3), live(-1), live(null), undefined], KOSPI, now)).toEqual({
      state: 'COMPARED',
      meanPct: 1,
      lead: 0.5,
      counted: 2,
      leftOut: 2,
      atClose: false,
      delayed: false,
    });
  });

  test.each([at('15:35'), at('16:00'), at('21:00'), at('07:59', '2026-10-01')])(
    'after the close it takes the regular close, never the later price (%#)',
    (time) => {
      const comparison = compareWithKospi([closed(time), closed(time, null)], KOSPI, time);
      expect(comparison).toMatchObject({ meanPct: 2, lead: 1.5, leftOut: 1, atClose: true });
    },
  );

  test('on a weekend morning Friday’s comparison stands', () => {
    const time = at('08:30', '2026-10-03');
    expect(compareWithKospi([closed(time)], { ...KOSPI, kospiDate: '2026-10-02' }, time)).toMatchObject({ lead: 1.5 });
  });

  test.each([
    ['2026-09-30', '08:00', '09:00'],
    ['2026-09-30', '08:55', '09:00'],
    ['2026-11-19', '09:30', '10:00'],
  ])('on %s at %s it waits for the open at %s', (date, time, open) => {
    expect(compareWithKospi([live(1)], KOSPI, at(time, date))).toEqual({
      state: 'BEFORE_OPEN',
      startsAt: at(open, date),
    });
  });

  test('figures of different sessions are never compared', () => {
    const none = { meanPct: null, lead: null, counted: 0 };
    expect(compareWithKospi([live(1)], { ...KOSPI, kospiDate: '2026-09-29' }, now)).toMatchObject(none);
    expect(compareWithKospi([live(1)], { ...KOSPI, kospiDate: null }, now)).toMatchObject(none);
    expect(compareWithKospi([closed(now - DAY)], KOSPI, now)).toMatchObject(none);
    expect(compareWithKospi([quote(at('08:20'), { session: 'PRE', changePct: 1 })], KOSPI, now)).toMatchObject(none);
    expect(compareWithKospi([quote(now, { session: 'CLOSED', changePct: 1 })], KOSPI, now)).toMatchObject(none);
  });

  test('a delayed quote is left out beside live ones, and marked when there are no others', () => {
    const old = quote(at('09:10'), { changePct: 7 });
    expect(compareWithKospi([old, live(1)], KOSPI, now)).toMatchObject({ meanPct: 1, leftOut: 1, delayed: false });
    expect(compareWithKospi([old], KOSPI, now)).toMatchObject({ meanPct: 7, delayed: true });
  });

  test('the mean lies among the stocks, the three figures shown agree, and every stock is accounted for', () => {
    const pct = fc.integer({ min: -3000, max: 3000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(pct, fc.array(fc.option(pct), { maxLength: 29 }), pct, (first, rest, kospiPct) => {
        const known = [first, ...rest].filter((value) => value !== null);
        const result = compareWithKospi([first, ...rest].map(live), { ...KOSPI, kospiPct }, now);
        if (result.state !== 'COMPARED') throw new Error('The market is open');
        expect(result.meanPct).toBeGreaterThanOrEqual(Math.min(...known));
        expect(result.meanPct).toBeLessThanOrEqual(Math.max(...known));
        expect(result.lead! + kospiPct).toBeCloseTo(result.meanPct!, 9);
        expect([result.counted, result.leftOut]).toEqual([known.length, rest.length + 1 - known.length]);
      }),
    );
  });
});

describe('the age of the brief and the flows', () => {
  test.each([
    ['10:15', '10:17'],
    ['21:00', '21:12'],
    ['16:00', '16:12'],
    ['08:58', '09:02'],
  ])('a read at %s is current until %s', (read, until) => {
    expect([0, 1].map((past) => isStale(kstIso(at(read)), at(until) + past))).toEqual([false, true]);
  });

  test('a read with no time, or from the future, is stale', () => {
    expect([isStale(null, at('10:15')), isStale(kstIso(at('11:00')), at('10:15'))]).toEqual([true, true]);
  });

  test('a healthy poll always returns before its figures turn stale', () => {
    fc.assert(
      fc.property(fc.integer({ min: at('00:00'), max: at('00:00') + 60 * DAY }), (askedAt) => {
        const next = nextOverviewRefresh(askedAt);
        expect(next - askedAt).toBeGreaterThan(0);
        expect(next - askedAt).toBeLessThanOrEqual(MINUTE);
        // The relay may answer from a read that is 30 s old, and take 5 s over it.
        expect(next + 5 * SECOND).toBeLessThan(currentUntil(askedAt - 30 * SECOND));
      }),
    );
  });
});

test('the RSI is overheated from 70 and oversold up to 30', () => {
  expect([30, 30.1, 69.9, 70].map(heatOf)).toEqual(['OVERSOLD', 'NEUTRAL', 'NEUTRAL', 'OVERHEATED']);
});
