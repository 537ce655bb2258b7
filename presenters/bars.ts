import { extremesOf } from '@/domain/chart';
import type { Language, SeriesPoint } from '@/domain/contract';
import { chartMessages } from '@/locales/chart';

import { formatFullDay } from './chartDates';
import { directionOf, type Direction } from './format';

export interface BarText {
  /** What a screen reader says of the whole chart. */
  summary: string;
  read: (index: number) => { day: string; value: string; tone: Direction; spoken: string };
}

/** A bar series as finished text. It needs at least one point. */
export function presentBars(
  points: SeriesPoint[],
  label: string,
  formatValue: (value: number) => string,
  language: Language,
): BarText {
  const t = chartMessages[language];
  const read: BarText['read'] = (index) => {
    const point = points[index]!;
    const [day, value] = [formatFullDay(point.date, language), formatValue(point.value)];
    return { day, value, tone: directionOf(point.value), spoken: `${day}, ${value}` };
  };
  const { high, low } = extremesOf(points);
  return { summary: `${label}. ${t.high}: ${read(high).spoken}. ${t.low}: ${read(low).spoken}.`, read };
}
