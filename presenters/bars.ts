import { extremesOf } from '@/domain/chart';
import type { Language, SeriesPoint } from '@/domain/contract';
import { chartMessages } from '@/locales/chart';

import { formatFullDay } from './chartDates';
import { directionOf, type Direction } from './format';

export interface BarFigures {
  /** Oldest first. */
  points: SeriesPoint[];
  /** Names the chart for a screen reader. */
  label: string;
  formatValue: (value: number) => string;
  /** Greys the bars and the read-out, for delayed figures. */
  muted?: boolean;
}

export interface BarText {
  /** What a screen reader says of the whole chart. */
  summary: string;
  toneOf: (index: number) => Direction;
  read: (index: number) => { day: string; value: string; tone: Direction; spoken: string };
}

/** A bar series as finished text. It needs at least one point. */
export function presentBars({ points, label, formatValue, muted }: BarFigures, language: Language): BarText {
  const t = chartMessages[language];
  const toneOf = (index: number): Direction => (muted ? 'flat' : directionOf(points[index]!.value));
  const read: BarText['read'] = (index) => {
    const point = points[index]!;
    const [day, value] = [formatFullDay(point.date, language), formatValue(point.value)];
    return { day, value, tone: toneOf(index), spoken: `${day}, ${value}` };
  };
  const { high, low } = extremesOf(points);
  return { summary: `${label}. ${t.high}: ${read(high).spoken}. ${t.low}: ${read(low).spoken}.`, toneOf, read };
}
