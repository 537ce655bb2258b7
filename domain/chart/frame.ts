import { clamp } from '@/domain/numbers';

/** The room that a chart has, in points, and the size of its labels' type. */
export interface Frame {
  width: number;
  height: number;
  fontSize: number;
}

export interface Position {
  x: number;
  y: number;
}

export interface LabelBox {
  left: number;
  top: number;
  width: number;
  height: number;
  /** A box that was pushed back from an edge keeps its text against that edge. */
  align: 'left' | 'center' | 'right';
}

export function labelHeight({ fontSize }: Frame): number {
  return Math.ceil(fontSize * 1.4);
}

/** In ems, on the generous side for any system face: text cannot be measured before it is drawn. */
function advanceOf(character: string): number {
  if (/[ ,./]/.test(character)) return 0.4;
  return /[\da-ln-vx-z]/.test(character) ? 0.68 : 1;
}

function labelWidth(text: string, { fontSize }: Frame): number {
  return Math.ceil([...text].reduce((ems, character) => ems + advanceOf(character), 0) * fontSize);
}

/** Centred on `x` as far as the frame allows. */
export function placeLabel(text: string, x: number, top: number, frame: Frame): LabelBox {
  const width = Math.min(labelWidth(text, frame), frame.width);
  const centred = x - width / 2;
  const left = clamp(centred, 0, frame.width - width);
  const align = left === centred ? 'center' : left > centred ? 'left' : 'right';
  return { left, top, width, height: labelHeight(frame), align };
}

/** The index of the entry nearest to `x`, among ascending `xs` that are not empty. */
export function nearestIndex(xs: readonly number[], x: number): number {
  let [low, high] = [0, xs.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (xs[middle]! <= x) low = middle;
    else high = middle;
  }
  return x - xs[low]! <= xs[high]! - x ? low : high;
}
