import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ageOf } from '@/domain/age';
import { quoteSchema, type Quote } from '@/domain/contract';
import { nextTradingDay } from '@/domain/market';
import { bandOf, compareWithKospi, runOf, totalOf } from '@/domain/overview';
import { DAY, kstInstant, kstIso, SECOND } from '@/domain/time';

const at = (time: string, date = '2026-09-30') => kstInstant(date, time);

function quote(readAt: number, fields: object) {
  return quoteSchema.parse({ code: '005930', session: 'REGULAR', fetchedAt: kstIso(readAt), ...fields });
}

describe('my stocks against KOSPI', () => {
  const now = at('10:15');
  const live = (changePct: number | null) => quote(now, { changePct });
  const closed = (readAt: number, regularClose: number | null = 102) =>
    quote(readAt, { session: 'AFTER', changePct: 9, prevClose: 100, regularClose });

  function compare(
    quotes: Quote[],
    time = now,
    { pct = 0.5, date = '2026-09-30' as string | null, readAt = time } = {},
  ) {
    const result = compareWithKospi(quotes, { pct, date, age: ageOf('koreanIndex', readAt, time) }, time);
    if (result.state === 'BEFORE_OPEN') return { startsAt: result.startsAt };
    const { mean, lead, counted } = result;
    return {
      mean: mean.pct,
      lead: lead.pct,
      age: lead.age.reason ?? lead.age.state,
      counted: counted.map((stock) => stock.pct),
    };
  }

  test('it is the simple mean less KOSPI, best first, without the stocks that have no figure', () => {
    expect(compare([live(-1), live(3), live(null)])).toEqual({ mean: 1, lead: 0.5, age: 'CURRENT', counted: [3, -1] });
  });

  test.each([at('15:35'), at('16:00'), at('21:00'), at('07:59', '2026-10-01')])(
    'after the close it takes the regular close, never the later price (%#)',
    (time) => expect(compare([closed(time), closed(time, null)], time)).toMatchObject({ lead: 1.5, counted: [2] }),
  );

  test('a close from an earlier day is left out, however lately it was read', () => {
    const time = at('15:55');
    const old = { ...closed(time, 90), session: 'CLOSED', asOf: kstIso(at('20:00', '2026-09-29')) };
    expect(compare([old, { ...closed(time), asOf: kstIso(time) }], time)).toMatchObject({ counted: [2] });
  });

  test('on a weekend morning Friday’s closes stand, whenever each was read', () => {
    const [read, time] = [at('16:00', '2026-10-02'), at('08:30', '2026-10-03')];
    expect(compare([closed(read)], time, { date: '2026-10-02' })).toMatchObject({ lead: 1.5, age: 'CURRENT' });
  });

  test.each([
    ['2026-09-30', '08:00', '09:00'],
    ['2026-09-30', '08:55', '09:00'],
    ['2026-11-19', '09:30', '10:00'],
  ])('on %s at %s it waits for the open at %s', (date, time, open) => {
    expect(compare([live(1)], at(time, date))).toEqual({ startsAt: at(open, date) });
  });

  test('after the bell it waits until both sides have opened', () => {
    const bell = at('09:00');
    expect(compare([live(1)], now, { date: '2026-09-29' })).toEqual({ startsAt: null });
    expect(compare([quote(bell - SECOND, { session: 'CLOSED', changePct: 1 })], bell + SECOND)).toEqual({
      startsAt: null,
    });
  });

  test('figures of different sessions or times are never subtracted', () => {
    const mixed = { lead: null, age: 'MIXED_TIMES' };
    expect(compare([live(1)], now, { date: null })).toMatchObject({ lead: null, age: 'NO_DATA' });
    expect(compare([closed(now - DAY)])).toMatchObject(mixed);
    expect(compare([quote(at('08:20'), { session: 'PRE', changePct: 1 })])).toMatchObject({ lead: null });
    expect(compare([live(1)], now, { readAt: at('09:30') })).toMatchObject({ ...mixed, mean: 1 });
    expect(compare([closed(at('16:00'))], at('16:00'), { readAt: at('15:00') })).toMatchObject(mixed);
  });

  test('a delayed quote is left out beside live ones, and marked when there are no others', () => {
    const old = quote(at('09:10'), { changePct: 7 });
    expect(compare([old, live(1)])).toMatchObject({ counted: [1], age: 'CURRENT' });
    expect(compare([old], now, { readAt: at('09:10') })).toMatchObject({ lead: 6.5, age: 'LATE' });
  });

  test('the mean lies among the stocks, and the three figures shown agree', () => {
    const percent = fc.integer({ min: -3000, max: 3000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(percent, fc.array(fc.option(percent), { maxLength: 29 }), percent, (first, rest, pct) => {
        const known = [first, ...rest].filter((value) => value !== null);
        const { mean, lead, counted } = compare([first, ...rest].map(live), now, { pct });
        expect(mean).toBeGreaterThanOrEqual(Math.min(...known));
        expect(mean).toBeLessThanOrEqual(Math.max(...known));
        expect(lead! + pct).toBeCloseTo(mean!, 9);
        expect(counted).toHaveLength(known.length);
      }),
      { seed: 1 },
    );
  });
});

test('a run and a total never reach across a missing day or figure', () => {
  const day = fc.record({
    value: fc.option(fc.integer({ min: -2, max: 9 }), { freq: 12 }),
    isLost: fc.nat(11).map((n) => n === 0),
  });
  fc.assert(
    fc.property(fc.array(day, { maxLength: 12 }), fc.integer({ min: -2, max: 9 }), (earlier, last) => {
      // From here the days take in a weekend and Chuseok, which are no gap.
      let date = '2026-09-21';
      const all = [...earlier, { value: last, isLost: false }].map((each) => ({
        ...each,
        date: (date = nextTradingDay(date)),
      }));
      const sent = all.filter(({ isLost }) => !isLost);
      const marks = all
        .map(({ value, isLost }) => (isLost ? '_' : value === null ? '?' : '-0+'[Math.sign(value) + 1]))
        .join('');
      const run = /(\+\++|--+)$/.exec(marks)?.[0];
      expect(runOf(sent, [])).toEqual(run ? { days: run.length, side: last > 0 ? 'BUYING' : 'SELLING' } : null);
      expect(totalOf(sent, [])).toBe(
        /^_*[-0+]+$/.test(marks) ? sent.reduce((sum, { value }) => sum + value!, 0) : null,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('each gauge’s word changes at its stated bands', () => {
  const bands = ['LOW', 'MIDDLE', 'MIDDLE', 'HIGH'];
  expect([30, 30.1, 69.9, 70].map((value) => bandOf('overheat', value))).toEqual(bands);
  expect([30, 30.1, 49.9, 50].map((value) => bandOf('crowding', value))).toEqual(bands);
});
