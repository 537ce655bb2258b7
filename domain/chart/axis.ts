import type { IsoDate } from '@/domain/time';

import { monthNumber, weekNumber } from './days';
import { labelHeight, placeLabel, type Frame, type LabelBox } from './frame';

export type TickUnit = 'day' | 'month' | 'year';
export type NameTick = (date: IsoDate, unit: TickUnit) => string;

export interface Tick {
  x: number;
  text: string;
  box: LabelBox;
}

export const TICK_LENGTH = 4;
const MOST_TICKS = 7;
/** In ems: the width that a label needs to read as one of a few, and the least space between two. */
const [TICK_ROOM, TICK_GAP] = [4.4, 0.75];
const MONTH_STRIDES = [1, 2, 3, 6, 12, 24, 60, 120];

/** The height that the date labels take at the foot of the frame. */
export function axisHeight(frame: Frame): number {
  return TICK_LENGTH + 2 + labelHeight(frame);
}

/** The indices at which a new week, or a new run of `stride` months, begins. */
function starts(numbers: number[], stride = 1): number[] {
  const run = (index: number): number => Math.floor(numbers[index]! / stride);
  return [...numbers.keys()].filter((index) => index > 0 && run(index) !== run(index - 1));
}

/** The finest calendar step that needs at most `most` labels; failing that, the two ends. */
function chooseDays(dates: IsoDate[], most: number): [index: number, unit: TickUnit][] {
  const asDays = (indices: number[]): [number, TickUnit][] => indices.map((index) => [index, 'day']);
  if (dates.length <= most) return asDays([...dates.keys()]);
  const ends = asDays([0, dates.length - 1]);

  const weeks = starts(dates.map(weekNumber));
  if (weeks.length <= most) return weeks.length > 1 ? asDays(weeks) : ends;

  const months = dates.map(monthNumber);
  for (const stride of MONTH_STRIDES) {
    const indices = starts(months, stride);
    if (indices.length < 2) break;
    if (indices.length <= most) return indices.map((index) => [index, months[index]! % 12 === 0 ? 'year' : 'month']);
  }
  return ends;
}

/** A few date labels, each under a real point. One that would touch its neighbour is left out. */
export function dateTicks(dates: IsoDate[], xs: number[], frame: Frame, name: NameTick): Tick[] {
  const most = Math.min(MOST_TICKS, Math.max(2, Math.floor(frame.width / (TICK_ROOM * frame.fontSize))));
  const ticks: Tick[] = [];
  for (const [index, unit] of chooseDays(dates, most)) {
    const [x, text] = [xs[index]!, name(dates[index]!, unit)];
    const box = placeLabel(text, x, frame.height - labelHeight(frame), frame);
    const before = ticks.at(-1)?.box;
    if (!before || box.left >= before.left + before.width + TICK_GAP * frame.fontSize) ticks.push({ x, text, box });
  }
  return ticks;
}
