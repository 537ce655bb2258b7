import type { SeriesPoint } from '@/domain/contract';

import { axisHeight, dateTicks, type NameTick, type Tick } from './axis';
import { weekdayNumber } from './days';
import { extremesOf } from './extremes';
import { labelHeight, placeLabel, type Frame, type LabelBox, type Position } from './frame';

/** Around the line, so that a dot on it is never clipped and never touches a label. */
export const DOT_ROOM = 8;
/** In weekdays. The longest market holidays fit; a longer step means that closes are missing. */
const LONGEST_STEP = 7;
/** As a share of the value. A smaller range is not stretched to the full height, where it would look like a crash. */
const LEAST_RANGE = 0.005;

export interface Mark extends Position {
  box: LabelBox;
}

export interface LineLayout {
  xs: number[];
  ys: number[];
  /** SVG paths: the closes joined by straight segments, the steps over missing closes, and the fill beneath. */
  line: string;
  gaps: string;
  area: string;
  /** The foot of the plot, where the date axis begins. */
  floor: number;
  /** Null when every value is the same. */
  marks: { high: Mark; low: Mark } | null;
  ticks: Tick[];
}

export interface LineLabels {
  high: string;
  low: string;
  nameTick: NameTick;
}

type Corner = [x: number, y: number];

function join(corners: Corner[]): string {
  return `M${corners.map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`).join('L')}`;
}

/** Weekends take no room, but holidays and missing closes do, so that a slope means the same everywhere. */
function stepsOf(points: SeriesPoint[]): number[] {
  const weekdays = points.map(({ date }) => weekdayNumber(date));
  return weekdays.map((weekday, index) => (index === 0 ? 0 : Math.max(1, weekday - weekdays[index - 1]!)));
}

function spread(steps: number[], left: number, right: number): number[] {
  const total = steps.reduce((sum, step) => sum + step, 0);
  let passed = 0;
  return steps.map((step) => left + (right - left) * (total === 0 ? 0.5 : (passed += step) / total));
}

/**
 * Lays out ascending points, at least one. The high's label lies above the whole line and the low's beneath it,
 * so neither can meet the line, each other or the dates.
 */
export function layOutLine(points: SeriesPoint[], frame: Frame, labels: LineLabels): LineLayout {
  const floor = frame.height - axisHeight(frame);
  const band = labelHeight(frame) + DOT_ROOM;
  const [top, bottom] = [band, floor - band - 2];

  const { high, low } = extremesOf(points);
  const [max, min] = [points[high]!.value, points[low]!.value];
  const middle = (max + min) / 2;
  const range = Math.max(max - min, Math.abs(middle) * LEAST_RANGE) || 1;

  const steps = stepsOf(points);
  const xs = spread(steps, DOT_ROOM, frame.width - DOT_ROOM);
  const ys = points.map(({ value }) => top + (bottom - top) * (0.5 - (value - middle) / range));

  const runs: Corner[][] = [];
  steps.forEach((step, index) => {
    if (index === 0 || step > LONGEST_STEP) runs.push([]);
    runs.at(-1)!.push([xs[index]!, ys[index]!]);
  });
  const fill = (run: Corner[]): string => `${join([...run, [run.at(-1)![0], floor], [run[0]![0], floor]])}Z`;

  function mark(index: number, text: string, offset: number): Mark {
    const [x, y] = [xs[index]!, ys[index]!];
    return { x, y, box: placeLabel(text, x, y + offset, frame) };
  }

  return {
    xs,
    ys,
    line: runs.map((run) => join(run)).join(''),
    gaps: runs
      .slice(1)
      .map((run, index) => join([runs[index]!.at(-1)!, run[0]!]))
      .join(''),
    area: runs.map((run) => fill(run)).join(''),
    floor,
    marks: max === min ? null : { high: mark(high, labels.high, -band), low: mark(low, labels.low, DOT_ROOM) },
    ticks: dateTicks(
      points.map(({ date }) => date),
      xs,
      frame,
      labels.nameTick,
    ),
  };
}
