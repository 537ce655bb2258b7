import type { Flows } from '@/domain/contract';
import { spreadIn, SPREAD_NAMES } from '@/domain/overview';
import { flowsMessages } from '@/locales/flows';
import { overviewMessages } from '@/locales/overview';

import { formatChange, formatDay, formatNumber } from '../format';
import { presentFigure, type CardText, type FigureText, type Reader } from '../overview';

interface SpreadText extends FigureText {
  /** From the trading day before, where the relay gives it. */
  change: FigureText | null;
  meaning: string;
}

export type LeadingText = CardText<SpreadText[]>;

export function presentLeading(flows: Flows, reader: Reader): LeadingText {
  const t = flowsMessages[reader.language].leading;
  const { points: unit, asOf } = overviewMessages[reader.language];
  const figures = SPREAD_NAMES.map((name) => {
    const { value, change, date, age } = spreadIn(flows, name, reader.now);
    const names = { label: t[name].name, hint: date ? asOf(formatDay(date)) : undefined };
    const move = { label: t.change, value: change, age, format: (points: number) => formatChange(points, 3) };
    return {
      ...presentFigure(
        { ...names, value, unit, age, format: (points) => formatNumber(points, 3), tone: 'text' },
        reader,
      ),
      change: change === null ? null : presentFigure(move, reader),
      meaning: t[name].meaning,
    };
  });
  return { title: t.title, note: '', figures };
}
