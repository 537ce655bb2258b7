import { bandOf, GAUGE_BANDS, type Gauge } from '@/domain/overview';
import { todayMessages } from '@/locales/today';

import { formatNumber, formatPercent } from '../format';
import { presentFigure, sessionNote, type CardText, type FigureText } from '../overview';
import type { BriefView } from './view';

interface GaugeText extends FigureText {
  /** What the figure means. Null when there is none. */
  word: string | null;
  /** Where the word changes, and the same as text. */
  marks: number[];
  basis: string;
}

export type GaugesText = CardText<GaugeText[]>;

function presentGauge(gauge: Gauge, view: BriefView): GaugeText {
  const { brief, ages, language } = view;
  const t = todayMessages[language].gauges[gauge];
  const { low, high } = GAUGE_BANDS[gauge];
  const [age, write] = gauge === 'overheat' ? [ages.kospi, formatNumber] : [ages.crowding, formatPercent];
  const source = { label: t.name, hint: t.hint, value: brief[gauge], age, reason: brief.gone[gauge] };
  const figure = presentFigure({ ...source, format: (value) => write(value, 1), tone: 'text' }, view);
  const word = figure.value === null ? null : t.band[bandOf(gauge, figure.value)];
  return { ...figure, word, marks: [low, high], basis: t.basis(low, high) };
}

export function presentGauges(view: BriefView): GaugesText {
  return {
    title: todayMessages[view.language].gauges.title,
    note: sessionNote(view.brief.kospiDate, view.ages.kospi, view),
    figures: [presentGauge('overheat', view), presentGauge('crowding', view)],
  };
}
