import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { dueMoves, movesIn, parseThreshold, withFired, type AlertHistory, type Move } from '@/domain/alerts';
import { todaySchema } from '@/domain/contract';
import { DAY, HOUR, kstDate, kstInstant, kstIso, MINUTE } from '@/domain/time';
import { presentAlert } from '@/presenters/alert';

const NOW = kstInstant('2026-09-30', '10:15');
const DEFAULTS = { OIL: 2, FX: 1 };

const fx = (pct: number, base: number | null = 1365): Move => ({ kind: 'FX', pct, price: null, base });
const briefOf = (fields: object) => todaySchema.parse({ date: '2026-09-30', fetchedAt: kstIso(NOW), ...fields });
const fires = (move: Move, history: AlertHistory = {}, at = NOW) => dueMoves([move], DEFAULTS, history, at).length > 0;

describe('when an alert fires', () => {
  test('a rise or a fall fires from the threshold on', () => {
    expect([0.99, 1, -0.99, -1].map((pct) => fires(fx(pct)))).toEqual([false, true, false, true]);
  });

  test('each kind has its own threshold and its own day', () => {
    const history = withFired({}, [fx(1.3)], NOW);
    expect([1.9, 2].map((pct) => fires({ ...fx(pct, 88), kind: 'OIL' }, history))).toEqual([false, true]);
  });

  test('a new move waits for the next KST day, and the old one never fires again', () => {
    const history = withFired({}, [fx(1.3)], NOW);
    const midnight = kstInstant('2026-10-01');
    expect(fires(fx(1.5, 1383), history, midnight - 1)).toBe(false);
    expect(fires(fx(1.5, 1383), history, midnight)).toBe(true);
    expect(fires(fx(1.5), history, midnight)).toBe(false);
    expect(fires(fx(1.5), history, NOW + 5 * DAY)).toBe(false);
    expect(fires(fx(1.5, null), history, midnight)).toBe(false);
  });

  test('the same base weeks later is another move', () => {
    expect(fires(fx(1.3), withFired({}, [fx(1.3)], NOW), NOW + 21 * DAY)).toBe(true);
  });

  test('a move whose base is missing is still known by its price and percentage', () => {
    const history = withFired({}, [fx(1.3)], NOW - DAY);
    const [same] = movesIn(briefOf({ fxPct: 1.41, fxClose: 1384.2 }), NOW);
    const [other] = movesIn(briefOf({ fxPct: 1.41, fxClose: 1402.2 }), NOW);
    expect([fires(same!, history), fires(other!, history)]).toEqual([false, true]);
  });

  test('an old or undated brief has no moves, and a missing figure costs only its own', () => {
    const kinds = (fields: object) =>
      movesIn(briefOf({ fxPct: 1.3, oilPct: 4, ...fields }), NOW).map(({ kind }) => kind);
    expect(kinds({})).toEqual(['OIL', 'FX']);
    expect(kinds({ oilPct: null })).toEqual(['FX']);
    expect(kinds({ fetchedAt: kstIso(NOW - HOUR) })).toEqual([]);
    expect(kinds({ fetchedAt: kstIso(NOW - HOUR), fxFetchedAt: kstIso(NOW) })).toEqual(['FX']);
    expect(kinds({ fetchedAt: null })).toEqual([]);
  });

  test('however a week of checks falls, no day and no move fires twice, and the first large move does fire', () => {
    const check = fc.record({
      after: fc.integer({ min: 0, max: 5 * HOUR }),
      pct: fc.integer({ min: -300, max: 300 }).map((hundredths) => hundredths / 100),
      rolls: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(check, { maxLength: 33, size: 'max' }), (checks) => {
        let [at, base, history] = [NOW, 1365, {}];
        const fired = checks.flatMap(({ after, pct, rolls }) => {
          at += after;
          base += rolls ? 0.5 : 0;
          const due = dueMoves([fx(pct, base)], DEFAULTS, history, at);
          history = withFired(history, due, at);
          return due.map((move) => ({ ...move, day: kstDate(at) }));
        });
        expect(new Set(fired.map(({ day }) => day)).size).toBe(fired.length);
        expect(new Set(fired.map((move) => move.base)).size).toBe(fired.length);
        expect(fired.every(({ pct }) => Math.abs(pct) >= 1)).toBe(true);
        expect(fired[0]?.pct).toBe(checks.find(({ pct }) => Math.abs(pct) >= 1)?.pct);
      }),
    );
  });
});

describe('oil’s settled move', () => {
  const settled = { oilSettledPct: -3.1, oilSettledClose: 87.21, oilSettledBase: 90, oilSettledDate: '2026-09-29' };
  const running = { oilPct: 2.5, oilClose: 89.39, oilBase: 87.21 };
  const firedFrom = (base: number, at: number) => withFired({}, [{ ...fx(3, base), kind: 'OIL' }], at);
  const due = (at: number, fields: object, history = {}) =>
    dueMoves(movesIn(briefOf({ ...settled, fetchedAt: kstIso(at), ...fields }), at), DEFAULTS, history, at).map(
      ({ pct }) => pct,
    );

  test('it fires from the reset until 15:30, unless its own read is late', () => {
    const times = ['07:10', '15:29', '15:30'].map((time) => kstInstant('2026-09-30', time));
    expect(times.map((at) => due(at, { oilPct: 0 }))).toEqual([[-3.1], [-3.1], []]);
    expect(due(NOW, { oilSettledFetchedAt: kstIso(NOW - 2 * DAY) })).toEqual([]);
  });

  test('it comes before the next session’s move, and not at all if it fired while it ran', () => {
    expect(due(NOW, running)).toEqual([-3.1]);
    expect(due(NOW, running, firedFrom(90, kstInstant('2026-09-29', '22:00')))).toEqual([2.5]);
  });

  test('it waits through a long weekend, and a later alert does not let it fire twice', () => {
    const [friday, tuesday] = [{ oilSettledDate: '2026-10-02' }, kstInstant('2026-10-06', '01:00')];
    expect(due(tuesday, friday)).toEqual([-3.1]);
    expect(due(tuesday, friday, firedFrom(87.21, kstInstant('2026-10-05', '15:00')))).toEqual([]);
  });
});

test('an alert names the move, its price and its time, and a sample one says so', () => {
  const alert = { kind: 'OIL', pct: -2.4, price: 85.77, firedAt: kstIso(NOW + MINUTE), sample: false } as const;
  expect(presentAlert(alert, NOW, 'ko')).toMatchObject({
    title: '유가 급락 −2.40%',
    body: '배럴당 85.77달러 · 10:16 기준',
  });
  expect(presentAlert({ ...alert, price: null, sample: true }, NOW, 'en')).toMatchObject({
    title: '[Sample data] Oil is down −2.40%',
    body: '10:16 KST',
  });
  expect(presentAlert(alert, NOW + 20 * HOUR, 'en').body).toBe('$85.77 a barrel · 9/30 10:16 KST');
  expect(presentAlert({ ...alert, settledOn: '2026-09-29' }, NOW, 'en').body).toBe('$85.77 a barrel · Settled 9/29');
});

describe('a typed threshold', () => {
  test.each(['1.5', '1,5', '1.5%', ' 1.5 % ', '１．５％', '+1.5', '±1.5', '+/-1.5', '01.50', '1.500', '1.5프로'])(
    '%j is 1.5',
    (typed) => expect(parseThreshold(typed)).toBe(1.5),
  );

  test.each([
    ['.5', 0.5],
    ['0,500', 0.5],
    ['2.', 2],
    ['  ', 'EMPTY'],
    ['abc', 'NOT_A_NUMBER'],
    ['1 5', 'NOT_A_NUMBER'],
    ['1.5.2', 'NOT_A_NUMBER'],
    ['1e1', 'NOT_A_NUMBER'],
    ['%', 'NOT_A_NUMBER'],
    ['-1.5', 'NEGATIVE'],
    ['−1.5%', 'NEGATIVE'],
    ['0', 'OUT_OF_RANGE'],
    ['30.01', 'OUT_OF_RANGE'],
    ['1,500', 'OUT_OF_RANGE'],
    ['1.234', 'TOO_PRECISE'],
  ])('%j gives %j', (typed, result) => expect(parseThreshold(typed)).toBe(result));

  test('every allowed value reads back, however it is dressed', () => {
    const dress = [
      fc.constantFrom('.', ','),
      fc.constantFrom('', '+', '± '),
      fc.constantFrom('', '%', ' ％ '),
    ] as const;
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 3000 }), ...dress, (hundredths, mark, before, after) => {
        const value = hundredths / 100;
        expect(parseThreshold(before + String(value).replace('.', mark) + after)).toBe(value);
      }),
    );
  });

  test('any text gives an allowed value or a reason', () => {
    fc.assert(
      fc.property(fc.oneof(fc.fullUnicodeString(), fc.stringOf(fc.constantFrom(...'0123.,%-+ e'))), (typed) => {
        const result = parseThreshold(typed);
        expect(typeof result === 'string' || (result >= 0.1 && result <= 30)).toBe(true);
      }),
    );
  });
});
