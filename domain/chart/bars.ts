import type { SeriesPoint } from '@/domain/contract';

import { axisHeight, dateTicks, type NameTick, type Tick } from './axis';
import type { Frame } from './frame';

const BAR_SHARE = 0.62;
const WIDEST_BAR = 22;
/** So that a small figure still shows its sign beside a huge one. */
const SHORTEST_BAR = 1.5;
const MARGIN = 6;

export interface BarLayout {
  /** The middle of each bar. */
  xs: number[];
  /** The width of a bar with the space around it. */
  slot: number;
  bars: { x: number; y: number; width: number; height: number }[];
  zero: number;
  /** The foot of the plot, where the date axis begins. */
  floor: number;
  ticks: Tick[];
}

/** Signed bars on one scale about a zero line, which sits wherever the values leave it. */
export function layOutBars(points: SeriesPoint[], frame: Frame, nameTick: NameTick): BarLayout {
  const floor = frame.height - axisHeight(frame);
  const values = points.map(({ value }) => value);
  const [max, min] = [Math.max(0, ...values), Math.min(0, ...values)];
  const heightOf = (value: number): number => (Math.abs(value) / (max - min)) * (floor - 2 * MARGIN);
  const zero = max === min ? floor / 2 : MARGIN + heightOf(max);

  const slot = frame.width / points.length;
  const width = Math.min(slot * BAR_SHARE, WIDEST_BAR);
  const xs = points.map((_, index) => (index + 0.5) * slot);
  const bars = values.map((value, index) => {
    const height = value === 0 ? 0 : Math.max(SHORTEST_BAR, heightOf(value));
    return { x: xs[index]! - width / 2, y: value > 0 ? zero - height : zero, width, height };
  });
  const dates = points.map(({ date }) => date);
  return { xs, slot, bars, zero, floor, ticks: dateTicks(dates, xs, frame, nameTick) };
}
