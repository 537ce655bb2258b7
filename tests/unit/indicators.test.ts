import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  crowding,
  directionOf,
  kospiScore,
  relativeStrength,
  differences,
  onOneDate,
  SPREADS,
} from '@/domain/indicators';

const percent = fc.integer({ min: -1500, max: 1500 }).map((hundredths) => hundredths / 100);
const inputs = fc.record({ spxPct: percent, soxPct: percent, fxPct: percent });

describe('the KOSPI score', () => {
  it.each([
    [0, 0, 1.3, -9],
    [3, 0, 0, 40],
    [0, 1.5, 0, 20],
    [9, 9, -9, 100],
    [-1.2, -5.18, -0.41, -53],
    [0, 0, 0, 0],
  ])('for S&P 500 %d, SOX %d and FX %d is %d', (spxPct, soxPct, fxPct, score) => {
    expect(kospiScore({ spxPct, soxPct, fxPct })).toBe(score);
  });

  it.each(['spxPct', 'soxPct', 'fxPct'])('has no value and no direction without %s', (name) => {
    const score = kospiScore({ spxPct: 1, soxPct: 1, fxPct: 1, [name]: null });
    expect([score, directionOf(score)]).toEqual([null, null]);
  });

  it('is rounded before ±20 is applied', () => {
    expect([19, 20, -19, -20].map(directionOf)).toEqual(['FLAT', 'UP', 'FLAT', 'DOWN']);
    expect(directionOf(kospiScore({ spxPct: 1.47, soxPct: 0, fxPct: 0 }))).toBe('UP');
  });

  it('is a whole number within ±100, and mirrors when every move does', () => {
    fc.assert(
      fc.property(inputs, (moves) => {
        const score = kospiScore(moves);
        const mirrored = kospiScore({ spxPct: -moves.spxPct, soxPct: -moves.soxPct, fxPct: -moves.fxPct });
        return Number.isInteger(score) && Math.abs(score) <= 100 && mirrored + score === 0;
      }),
    );
  });

  it('never falls with a better US session or a stronger won', () => {
    fc.assert(
      fc.property(inputs, percent.map(Math.abs), (moves, step) =>
        [{ spxPct: moves.spxPct + step }, { soxPct: moves.soxPct + step }, { fxPct: moves.fxPct - step }].every(
          (better) => kospiScore({ ...moves, ...better }) >= kospiScore(moves),
        ),
      ),
    );
  });
});

describe('the RSI', () => {
  /** Seven rises of 2 and seven falls of 1: the mean gain is 1 and the mean loss 0.5. */
  const fortnight = Array.from({ length: 15 }, (_, day) => 100 + Math.floor(day / 2) + (day % 2) * 2);
  const closes = fc.array(fc.integer({ min: 1000, max: 9000 }), { minLength: 15, maxLength: 80 });

  it('starts from a plain mean of 14 moves, then smooths as Wilder does', () => {
    expect(relativeStrength(fortnight)).toBe(66.7);
    // A fall of 7 leaves a gain of 13/14 and a loss of 13.5/14. A plain 14-day mean would give 46.2.
    expect(relativeStrength([...fortnight, fortnight.at(-1) - 7])).toBe(49.1);
  });

  it('needs 15 closes, and reads a flat line as 50', () => {
    expect(relativeStrength(fortnight.slice(1))).toBeNull();
    expect(relativeStrength(Array(20).fill(2500))).toBe(50);
  });

  it('stays within 0 to 100, ignores the scale, and mirrors an inverted chart', () => {
    fc.assert(
      fc.property(closes, (values) => {
        const rsi = relativeStrength(values);
        expect(rsi >= 0 && rsi <= 100).toBe(true);
        expect(relativeStrength(values.map((value) => value * 4))).toBe(rsi);
        expect(relativeStrength(values.map((value) => 10_000 - value))).toBeCloseTo(100 - rsi, 0);
      }),
    );
  });
});

describe('crowding', () => {
  it('is the ten largest shares’ part of the market', () => {
    expect(crowding([1, 30, ...Array(9).fill(2)], 90)).toBe(53.3);
  });

  it('has no value with fewer than ten shares, no trades, or a total smaller than its parts', () => {
    const ten = Array(10).fill(5);
    expect([crowding(ten.slice(1), 100), crowding(Array(10).fill(0), 0), crowding(ten, 49)]).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('stays within 0 to 100 and does not depend on the order', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 10, maxLength: 60 }), (turnovers) => {
        const total = turnovers.reduce((sum, turnover) => sum + turnover);
        const share = crowding(turnovers, total);
        return share > 0 && share <= 100 && share === crowding(turnovers.toReversed(), total);
      }),
    );
  });
});

describe('the spreads', () => {
  const spreadsOf = (all) =>
    onOneDate(...Object.values(SPREADS).map(([higher, lower]) => differences(all[higher], all[lower])));
  const october = (values) => Object.entries(values).map(([day, value]) => ({ date: `2026-10-${day}`, value }));
  const yields = {
    corporate3y: october({ 28: 4.6, 29: 4.71 }),
    treasury3y: october({ 28: 4.0, 29: 4.072, 30: 3.9 }),
    treasury2y: october({ 28: 3.9, 29: 4.15, 30: 3.8 }),
    treasury10y: october({ 28: 4.2, 29: 4.1, 30: 4.008 }),
  };

  it('are taken on the latest date that all four yields have', () => {
    expect(spreadsOf(yields)).toEqual({ creditSpread: 0.638, rateGap: -0.05, indicatorDate: '2026-10-29' });
  });

  it('lose only the one whose yield is missing or has no date in common', () => {
    const gapAlone = { creditSpread: null, rateGap: 0.208, indicatorDate: '2026-10-30' };
    expect(spreadsOf({ ...yields, corporate3y: [] })).toEqual(gapAlone);
    expect(spreadsOf({ ...yields, treasury10y: october({ 30: 4.008 }) })).toEqual(gapAlone);
    expect(spreadsOf({ ...yields, corporate3y: [], treasury2y: [] }).indicatorDate).toBeNull();
  });

  it('never subtract yields of different dates', () => {
    const table = fc.dictionary(fc.constantFrom('26', '27', '28', '29', '30'), fc.nat(9)).map(october);
    const tables = fc.record({ corporate3y: table, treasury3y: table, treasury2y: table, treasury10y: table });
    fc.assert(
      fc.property(tables, (all) => {
        const { creditSpread, rateGap, indicatorDate } = spreadsOf(all);
        const on = (name) => all[name].find(({ date }) => date === indicatorDate)?.value;
        expect(creditSpread ?? NaN).toBe(on('corporate3y') - on('treasury3y'));
        expect(rateGap ?? NaN).toBe(on('treasury10y') - on('treasury2y'));
      }),
    );
  });
});
