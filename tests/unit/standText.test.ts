import fc from 'fast-check';
import { expect, test } from 'vitest';

import { indexQuoteSchema, quoteSchema } from '@/domain/contract';
import { sessionAt } from '@/domain/market';
import { pivotLevels } from '@/domain/pivots';
import { kstInstant, kstIso } from '@/domain/time';
import { presentIndex } from '@/presenters/indices';
import { presentLadder } from '@/presenters/ladder';
import { presentLadderChart } from '@/presenters/ladderChart';
import { presentStand } from '@/presenters/stand';
import { boardLayout } from '@/presenters/standBoard';
import { standFrame, stockLayout } from '@/presenters/standLayout';

const at = (time, date = '2026-09-30') => kstInstant(date, time);
const quote = (time, fields = {}) =>
  quoteSchema.parse({ code: '005930', session: sessionAt(at(time)), fetchedAt: kstIso(at(time)), ...fields });
const stand = (time, fields, language: 'ko' | 'en' = 'en', now = time) =>
  presentStand({ code: '005930', name: '' }, quote(time, fields), at(now), language);

function ladder(price, language: 'ko' | 'en', range = { high: 110, low: 90, close: 106 }, time = '10:00') {
  const held = { code: '005930', ...pivotLevels(range, 0), reason: null, basisDate: '2026-09-29', askedAt: at(time) };
  return presentLadder({ ladder: held, failing: false }, quote(time, { price }), at(time), language);
}

const [NXT, KRX_ONLY, ETF] = [
  { kind: 'SHARE', onNxt: true },
  { kind: 'SHARE', onNxt: false },
  { kind: 'ETF', onNxt: false },
];

test.each([
  ['15:35', NXT, 'After opens 15:40'],
  ['15:35', KRX_ONLY, 'After opens 16:00'],
  ['15:50', KRX_ONLY, 'After opens 16:00'],
  ['16:00:03', KRX_ONLY, undefined],
  ['15:35', ETF, 'Regular opens Thu 10/1 09:00'],
  ['15:50', ETF, 'Regular opens Thu 10/1 09:00'],
  ['08:20', KRX_ONLY, 'Regular opens 09:00'],
  ['15:35', {}, undefined],
  ['15:50', {}, undefined],
])('at %s, %o says %s', (time, fields, note) => {
  expect(stand(time, { session: 'CLOSED', venue: 'KRX', ...fields }).notes[0]).toBe(note);
});

test('a price of 0 is no price: it has no change, zone or 52-week position', () => {
  const text = stand('10:00', { price: 0, change: -100, changePct: -100, low52: 50, high52: 150 });
  expect([text.price, text.change, text.changePct, text.year.percent]).toEqual(['—', '—', '—', '—']);
  expect(ladder(0, 'en').place).toBeNull();
});

test('a level at or below zero is a dash, and never the next level', () => {
  const { rungs, title, distances } = ladder(3000, 'en', { high: 40_000, low: 12_000, close: 13_000 });
  expect([rungs.at(-1)!.value, title, distances]).toEqual(['—', 'Below S1', ['+11.10% to S1']]);
});

test('a pause keeps its session, and ends with it', () => {
  expect(stand('15:29:50', { status: 'PAUSED' })).toMatchObject({ session: 'REGULAR', statusLabel: 'Trading paused' });
  expect(stand('15:29:50', { status: 'PAUSED' }, 'en', '15:30').statusLabel).toBeNull();
});

test('an ETF has no dashes for ratios that it never has, and a share keeps its own', () => {
  const labels = (fields) => stand('10:00', fields).stats.map(({ label }) => label);
  expect(labels(ETF)).toEqual(['Open', 'High', 'Low', 'Volume']);
  expect(labels(KRX_ONLY)).toHaveLength(8);
});

test('Korean reads as a broker puts it', () => {
  expect([81, 90, 100, 110, 120, 130].map((price) => ladder(price, 'ko').title)).toEqual([
    '2차 지지 아래',
    '2차~1차 지지',
    '1차 지지~피벗',
    '피벗~1차 저항',
    '1차~2차 저항',
    '2차 저항 위',
  ]);
  expect(ladder(110, 'ko').distances[0]).toBe('1차 저항까지 +3.64%');
  const { stats } = stand('10:00', { volume: 3_500_000, per: 26.08 }, 'ko');
  expect(stats.slice(3, 6).map(({ value }) => value)).toEqual(['350만 주', '26.08배', '—']);
  const labels = ['07:00', '08:55', '15:35', '21:00'].map((time) => stand(time, {}, 'ko').sessionLabel);
  expect(labels).toEqual(['개장 전', '개장 전', '장마감', '장마감']);
  expect(ladder(110, 'ko', undefined, '07:00').basis).toBe('9/29 정규장 기준');
});

test('with no ladder the line is drawn about the base price', () => {
  const none = presentLadder({ ladder: undefined, failing: true }, undefined, at('10:00'), 'en');
  const points = [
    { time: '09:00', price: 90 },
    { time: '09:05', price: 130 },
  ];
  const { rungs, depthOf } = presentLadderChart(none, { date: '2026-09-30', points, base: 100 }, 'en');
  expect(rungs).toMatchObject([{ label: 'Base', value: '100', depth: 0.75 }]);
  expect([130, 90].map(depthOf)).toEqual([0, 1]);
});

test('an index is grey with its time once late, and dated when it is an earlier close', () => {
  const shown = (read, date, now) => {
    const index = indexQuoteSchema.parse({
      symbol: 'KOSPI',
      value: 4000,
      changePct: 1,
      date,
      fetchedAt: kstIso(at(read)),
    });
    const { tone, day, age } = presentIndex('KOSPI', index, at(now), 'en');
    return [tone, day, age.note];
  };
  expect(shown('10:00', '2026-09-30', '10:01')).toEqual(['up', null, null]);
  expect(shown('10:00', '2026-09-30', '10:05')).toEqual(['flat', null, 'Delayed 10:00']);
  expect(shown('08:20', '2026-09-29', '08:21')).toEqual(['up', '9/29', null]);
});

const frameOf = (width, height) => standFrame({ width, height, textScale: 1, hasWarning: false });

test('in any room the price is the largest text and the five rungs fit', () => {
  const side = fc.oneof(fc.integer({ min: 304, max: 700 }), fc.integer({ min: 304, max: 2600 }));
  const room = fc.record({
    width: side.map((width) => width - 16),
    height: side,
    textScale: fc.constantFrom(1, 2),
    hasWarning: fc.boolean(),
  });
  fc.assert(
    fc.property(room, (given) => {
      const { hero, font, ladder: box } = stockLayout(standFrame(given));
      expect(hero.priceSize).toBeGreaterThanOrEqual(font.name * 1.5);
      expect(box.height - 1.3 * (font.zone + font.label)).toBeGreaterThanOrEqual(5.4 * font.label);
    }),
    { numRuns: 5000 },
  );
});

test('the board has six tiles on a phone either way up, and more on a tablet and a monitor', () => {
  const pageSize = (width, height) => boardLayout(frameOf(width, height), 30).pageSize;
  expect([pageSize(358, 755), pageSize(742, 356)]).toEqual([6, 6]);
  expect(pageSize(722, 992)).toBeGreaterThanOrEqual(10);
  expect(pageSize(1804, 1046)).toBe(30);
});
