import { DAY, MINUTE, SECOND, type IsoDate } from '@/domain/time';

import { scatter, wander } from './noise';

const KNOT = 15 * MINUTE;
const PRINT = 2 * SECOND;

export interface Bar {
  open: number;
  high: number;
  low: number;
  close: number;
}

/** The first and last instant of a stretch of trading. */
export type Span = [from: number, to: number];

export function dayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY;
}

/** The logarithm of a price's level on a day, around 0. `swing` is a usual day's move. */
export function drift(seed: number, day: number, swing: number): number {
  return wander(seed, day, 9) * swing;
}

export interface TapePlan {
  seed: number;
  /** The price sets out from `base` at the span's start, and stands at `close` at its end. */
  span: Span;
  base: number;
  close: number;
  swing: number;
  /** How far single trades stray from the course, in price. */
  jitter: number;
  /** Venues share the course, and differ in their single trades. */
  venue?: number;
  onGrid: (price: number) => number;
}

/** Summarises any stretch of one day's trades. Parts always add up to the whole. */
export type Tape = (span: Span) => Bar;

export function createTape(plan: TapePlan): Tape {
  const { seed, span, base, close, swing, jitter, venue = 0, onGrid } = plan;
  const [start, end] = span;
  const lastKnot = (end - start) / KNOT;
  const detour = (knot: number): number => wander(seed, Math.floor(start / KNOT) + knot, 5) * swing * 0.16;
  const [firstDetour, lastDetour] = [detour(0), detour(Math.round(lastKnot))];
  const move = Math.log(close / base);

  function knotPrice(knot: number): number {
    const progress = Math.min(1, knot / lastKnot);
    return (
      base * Math.exp(move * Math.sqrt(progress) + detour(knot) - firstDetour * (1 - progress) - lastDetour * progress)
    );
  }

  /** A straight line between knots, so that a stretch's extremes lie at its ends or on a knot. */
  function course(at: number): number {
    const position = (at - start) / KNOT;
    const knot = Math.floor(position);
    const left = knotPrice(knot);
    return left + (knotPrice(knot + 1) - left) * (position - knot);
  }

  const trade = (at: number): number =>
    at === end ? close : onGrid(course(at) + jitter * scatter(seed - venue, Math.floor(at / PRINT)));

  return ([from, to]) => {
    const [open, last] = [trade(from), trade(to)];
    if (from === end && to === end) return { open, high: open, low: open, close: open };
    const turns = [course(from), course(to)];
    for (let knot = Math.ceil((from - start) / KNOT); start + knot * KNOT < to; knot++) turns.push(knotPrice(knot));
    return {
      open,
      high: Math.max(onGrid(Math.max(...turns) + jitter), last),
      low: Math.min(onGrid(Math.min(...turns) - jitter), last),
      close: last,
    };
  };
}

/** The parts of `spans` that have happened by `at`. */
export function elapsed(spans: Span[], at: number): Span[] {
  return spans.filter(([from]) => from <= at).map(([from, to]) => [from, Math.min(to, at)]);
}

export function joinBars(bars: Bar[]): Bar | null {
  if (bars.length === 0) return null;
  return {
    open: bars[0]!.open,
    high: Math.max(...bars.map((bar) => bar.high)),
    low: Math.min(...bars.map((bar) => bar.low)),
    close: bars.at(-1)!.close,
  };
}
