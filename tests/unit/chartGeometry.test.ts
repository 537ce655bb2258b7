import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DOT_ROOM, layOutBars, layOutLine, nearestIndex, type Frame, type LabelBox } from '@/domain/chart';
import { shiftDate } from '@/domain/time';
import { tickNamer } from '@/presenters/chartDates';
import { formatNumber } from '@/presenters/format';
import { ODD_SERIES, wave, weekdayPoints } from '@/tests/support/oddSeries';

const PHONE = { width: 328, height: 300, fontSize: 11 };
const EPSILON = 1e-6;

const frames = fc.record({
  width: fc.integer({ min: 240, max: 720 }),
  height: fc.integer({ min: 150, max: 600 }),
  fontSize: fc.constantFrom(9, 11, 14.85),
});
const languages = fc.constantFrom('ko' as const, 'en' as const);
const daysOn = fc.oneof({ arbitrary: fc.constant(1), weight: 12 }, fc.integer({ min: 2, max: 90 }));
const cents = (min: number, max: number) => fc.integer({ min, max }).map((count) => count / 100);

function seriesOf(values: fc.Arbitrary<number>) {
  return fc.array(fc.tuple(daysOn, values), { minLength: 1, maxLength: 300, size: 'max' }).map((steps) => {
    let date = '2025-09-29';
    return steps.map(([days, value]) => ({ date: (date = shiftDate(date, days)), value }));
  });
}

const closes = fc.oneof(
  seriesOf(cents(1, 99_999_999)),
  seriesOf(cents(135_000, 135_002)),
  fc.constantFrom(...Object.values(ODD_SERIES).filter((points) => points.length > 0)),
);
const flows = seriesOf(fc.oneof(fc.integer({ min: -90_000, max: 90_000 }), fc.constant(0)));

function line(points, frame: Frame = PHONE, language: 'ko' | 'en' = 'en') {
  const values = points.map(({ value }) => value);
  const [high, low] = [Math.max, Math.min].map((pick) => `최고 ${formatNumber(pick(...values), 2)}`);
  return layOutLine(points, frame, { high, low, nameTick: tickNamer(language) });
}

function expectApartAndInside(boxes: LabelBox[], { width, height }: Frame) {
  boxes.forEach((box, index) => {
    expect(Math.min(box.left, box.top, width - box.left - box.width, height - box.top - box.height)).toBeGreaterThan(
      -EPSILON,
    );
    for (const other of boxes.slice(index + 1)) {
      const across = Math.max(other.left - box.left - box.width, box.left - other.left - other.width);
      const down = Math.max(other.top - box.top - box.height, box.top - other.top - other.height);
      expect(Math.max(across, down)).toBeGreaterThanOrEqual(0);
    }
  });
}

describe('a line', () => {
  test('is straight segments through every close and nothing else', () => {
    fc.assert(
      fc.property(closes, frames, (points, frame) => {
        const layout = line(points, frame);
        expect(layout.line).toMatch(/^[MLZ\d.,]+$/);
        const corners = [...layout.line.matchAll(/([\d.]+),([\d.]+)/g)];
        expect(corners).toHaveLength(points.length);
        const errors = corners.map(([, x, y], index) => Math.hypot(+x - layout.xs[index], +y - layout.ys[index]));
        expect(Math.max(...errors)).toBeLessThan(0.01);
      }),
    );
  });

  test('runs left to right inside its frame, with heights in proportion to the values', () => {
    fc.assert(
      fc.property(closes, frames, (points, frame) => {
        const { xs, ys, floor, marks } = line(points, frame);
        expect(xs.every((x, index) => index === 0 || x > xs[index - 1])).toBe(true);
        const margins = [xs[0], frame.width - xs.at(-1), Math.min(...ys), floor - Math.max(...ys)];
        expect(Math.min(...margins)).toBeGreaterThan(DOT_ROOM - EPSILON);
        if (!marks) return;
        const values = points.map(({ value }) => value);
        const [max, min] = [Math.max(...values), Math.min(...values)];
        const expected = values.map(
          (value) => marks.high.y + ((marks.low.y - marks.high.y) * (max - value)) / (max - min),
        );
        expect(marks.high.y).toBeLessThan(marks.low.y);
        expect(Math.max(...ys.map((y, index) => Math.abs(y - expected[index])))).toBeLessThan(0.001);
      }),
    );
  });

  test('has labels that stay in the frame and clear of the line and of each other', () => {
    fc.assert(
      fc.property(closes, frames, languages, (points, frame, language) => {
        const { ys, marks, ticks, xs } = line(points, frame, language);
        expectApartAndInside(
          [...Object.values(marks ?? {}), ...ticks].map(({ box }) => box),
          frame,
        );
        expect(ticks.length).toBeGreaterThan(0);
        expect(ticks.length).toBeLessThanOrEqual(7);
        expect(ticks.every(({ x }) => xs.includes(x))).toBe(true);
        if (!marks) return;
        expect(marks.high.box.top + marks.high.box.height).toBeLessThan(Math.min(...ys));
        expect(marks.low.box.top).toBeGreaterThan(Math.max(...ys));
      }),
    );
  });

  test('lies level, with no high or low, when nothing moved, and does not blow a tiny move up', () => {
    const flat = line(ODD_SERIES.flat);
    expect(new Set(flat.ys).size).toBe(1);
    expect(flat.marks).toBeNull();
    const { ys } = line(ODD_SERIES.nearlyFlat);
    expect(Math.max(...ys) - Math.min(...ys)).toBeLessThan(2);
  });

  test('puts a lone point in the middle, over its date', () => {
    expect(line(ODD_SERIES.onePoint)).toMatchObject({ xs: [164], marks: null, ticks: [{ x: 164, text: '9/30' }] });
  });

  test('gives weekends no room, stays whole over a long holiday and breaks where closes are missing', () => {
    const on = (...dates: string[]) => line(dates.map((date, index) => ({ date, value: 100 + index })));
    expect(on('2026-09-17', '2026-09-18', '2026-09-21').xs).toEqual([8, 164, 320]);
    expect(on('2017-09-28', '2017-09-29', '2017-10-10').gaps).toBe('');
    const gapped = line(ODD_SERIES.gapped);
    expect(gapped.line.match(/M/g)).toHaveLength(3);
    expect(gapped.gaps.match(/M/g)).toHaveLength(2);
  });

  test.each([
    [23, 'en', '9/7 9/14 9/21 9/28'],
    [67, 'en', 'Jul Aug Sep'],
    [67, 'ko', '7월 8월 9월'],
    [262, 'en', 'Nov 2026 Mar May Jul Sep'],
    [2500, 'ko', '2018년 2020년 2022년 2024년 2026년'],
  ] as const)('of %i days is dated by the calendar (%s)', (days, language, expected) => {
    const { ticks } = line(weekdayPoints(wave(days)), PHONE, language);
    expect(ticks.map(({ text }) => text).join(' ')).toBe(expected);
  });
});

describe('bars', () => {
  test('rise or hang from the zero line by their sign, side by side, inside the frame', () => {
    fc.assert(
      fc.property(flows, frames, languages, (points, frame, language) => {
        const { bars, zero, floor, ticks } = layOutBars(points, frame, tickNamer(language));
        const misplaced = bars.filter(({ x, y, width, height }, index) => {
          const { value } = points[index];
          const foot = value > 0 ? y + height : y;
          const inside = y >= 0 && y + height <= floor && x >= 0 && x + width <= (bars[index + 1]?.x ?? frame.width);
          return !(inside && Math.abs(foot - zero) < EPSILON && height > 0 === (value !== 0));
        });
        expect(misplaced).toEqual([]);
        expectApartAndInside(
          ticks.map(({ box }) => box),
          frame,
        );
      }),
    );
  });

  test('share one scale on both sides of zero', () => {
    const { bars } = layOutBars(weekdayPoints([400, -200, 100, 0]), PHONE, tickNamer('en'));
    expect(bars.map(({ height }) => height / bars[0].height)).toEqual([1, 0.5, 0.25, 0]);
  });
});

test('a touch anywhere, also past either end, reads the nearest day', () => {
  fc.assert(
    fc.property(closes, fc.integer({ min: -200, max: 600 }), (points, touch) => {
      const { xs } = line(points);
      const distances = xs.map((x) => Math.abs(x - touch));
      expect(distances[nearestIndex(xs, touch)]).toBe(Math.min(...distances));
    }),
  );
});
