import { previousTradingDay } from '@/domain/market';
import { dayPartAt } from '@/domain/overview';
import { ladderHeight, LEVELS, levelsOf, zoneOf } from '@/domain/pivots';
import { kstDate } from '@/domain/time';
import { todayMessages } from '@/locales/today';

import { formatDay, formatNumber } from '../format';
import { zoneName } from '../ladder';
import { presentFigure, sessionNote, type CardText, type FigureText } from '../overview';
import { linkTo } from './markets';
import { ON_RECORD, type BriefView } from './view';

/** Its figures are the levels, from S2 up. */
export interface PivotsText extends CardText {
  /** Where KOSPI stands among them: see `Zone.index` and `ladderHeight`. */
  place: { kospi: FigureText; name: string; zone: number; height: number } | null;
}

const level = { format: (value: number) => formatNumber(value, 2), tone: 'text' } as const;

export function presentPivots(view: BriefView): PivotsText {
  const { brief, ages, now, language } = view;
  const { kospiPivot: pivot, kospiValue: value, kospiDate } = brief;
  const t = todayMessages[language].pivots;
  const today = kstDate(now);
  // Levels never change, but a saved brief can hold those of a session that is over.
  const isOver = pivot !== null && brief.date < today && pivot.basisDate < previousTradingDay(today);
  const age = isOver ? { ...ages.kospi, state: 'LATE' as const } : ON_RECORD;
  const figures = LEVELS.map((name) =>
    presentFigure(
      { ...level, label: name.toUpperCase(), hint: t.level[name], value: pivot?.[name] ?? null, age },
      view,
    ),
  );
  if (!pivot) return { title: t.title, note: '', figures, place: null };

  const isForNext = !isOver && (pivot.basisDate === today || dayPartAt(now) === 'CLOSED_DAY');
  const card = { title: t.title, note: (isForNext ? t.nextSession : t.basis)(formatDay(pivot.basisDate)), figures };
  const levels = levelsOf(pivot);
  if (!levels || value === null || kospiDate === null || kospiDate < pivot.basisDate) return { ...card, place: null };
  const zone = zoneOf(value, levels);
  const hint = sessionNote(kospiDate, ages.kospi, view);
  const kospi = presentFigure({ ...level, ...linkTo('KOSPI', view), hint, value, age: ages.kospi }, view);
  return {
    ...card,
    place: { kospi, name: zoneName(zone, language), zone: zone.index, height: ladderHeight(value, levels) },
  };
}
