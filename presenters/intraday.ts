import { readTime } from '@/domain/age';
import type { Intraday, Quote } from '@/domain/contract';
import { endLineAt, lastMinute, lineWindows, MARK_STEP } from '@/domain/intraday';
import { phaseAt, type TradingWindow } from '@/domain/market';
import { HOUR, kstMidnight, MINUTE } from '@/domain/time';

/** What is drawn of today's line. Each field keeps its identity until the drawing would change. */
export interface ShownLine extends Pick<Intraday, 'date' | 'points'> {
  /** The price that the day's change is against. Null once the quote has moved on to a later day's. */
  base: number | null;
}

/** It ends at the price beside it, even if it was read after that. Null for a stock with no trades to draw. */
export function presentLine(line: Intraday | undefined, quote: Quote | undefined): ShownLine | null {
  const readAt = quote && readTime(quote);
  if (!line || !readAt) return null;
  const { date, points } = endLineAt(line, quote);
  return points.length > 0
    ? { date, points, base: phaseAt(readAt).latest.date === date ? quote.prevClose : null }
    : null;
}

/** A session's part of the time axis, from 0 to 1. */
export interface AxisSpan extends TradingWindow {
  from: number;
  to: number;
}

/** The evening trades thinly, so it gets less of the axis than its hours would. */
const REGULAR_SHARE = 0.67;
const EVENING_FROM = 0.71;

/** The whole of each session that the line at `at` covers, so that the line grows across it. */
export function timeAxis(at: number): AxisSpan[] {
  const [first, evening] = lineWindows(at);
  if (!evening) return [{ ...first, from: 0, to: 1 }];
  return [
    { ...first, from: 0, to: REGULAR_SHARE },
    { ...evening, from: EVENING_FROM, to: 1 },
  ];
}

/** So that a price that moves by a tick or two does not fill the height. */
const LEAST_RANGE = 0.01;

/** How far down a price lies, from 0 to 1, in a box that holds the line and its base price. */
export function depthAboutBase({ points, base }: ShownLine): (price: number) => number {
  const prices = [...points.map(({ price }) => price), ...(base ? [base] : [])];
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const range = Math.max(high - low, high * LEAST_RANGE);
  return (price) => 0.5 + ((high + low) / 2 - price) / range;
}

export interface LineDrawing {
  /** An SVG path of straight strokes, broken at an outage and before the evening. */
  path: string;
  end: { x: number; y: number };
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

export function drawLine(line: ShownLine, xOf: (share: number) => number, yOf: (price: number) => number): LineDrawing {
  const axis = timeAxis(lastMinute(line));
  const midnight = kstMidnight(lastMinute(line));
  let [path, end, previous] = ['', { x: 0, y: 0 }, 0];
  for (const { time, price } of line.points) {
    const at = midnight + Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;
    const span = axis.find((window) => window.start <= at && at <= window.end);
    if (!span) continue;
    const share = span.from + ((at - span.start) / (span.end - span.start)) * (span.to - span.from);
    end = { x: tenths(xOf(share)), y: tenths(yOf(price)) };
    // `h0` gives a point that stands alone a round cap to be seen by.
    path += at - previous > MARK_STEP ? `M${end.x} ${end.y}h0` : `L${end.x} ${end.y}`;
    previous = at;
  }
  return { path, end };
}
