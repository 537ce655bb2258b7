import type { Age } from '@/domain/age';
import type { Flows, SeriesPoint } from '@/domain/contract';
import { checkedSessions, isPartDay, netSeries, totalOf } from '@/domain/overview';
import { flowsMessages } from '@/locales/flows';

import { formatAmount, formatDay } from '../format';
import { presentFigure, type CardText, type FigureText, type Reader } from '../overview';

const DAYS = 20;

/** Its one figure is the total. */
export interface ForeignFlowText extends CardText<[FigureText]> {
  /** None across a gap, and no part of a day once that day is over. */
  days: SeriesPoint[];
}

export function presentForeignFlow(flows: Flows, age: Age, reader: Reader): ForeignFlowText {
  const { foreign: t, unit } = flowsMessages[reader.language];
  const days = netSeries(flows, 'foreignNet');
  const sum = totalOf(days, checkedSessions(flows));
  const reason = days.length > 0 ? 'GAP' : (flows.gone.foreign20 ?? flows.gone.foreignNet);
  const format = (value: number): string => formatAmount(value, reader.language);
  const total = presentFigure({ label: t.total(days.length || DAYS), value: sum, age, reason, format }, reader);
  const card: CardText<[FigureText]> = { title: t.title, note: unit, figures: [total] };
  if (total.value === null) return { ...card, days: sum === null ? [] : days.slice(0, -1) };
  const hint = isPartDay(flows) ? t.withPartDay(formatDay(flows.date)) : undefined;
  return { ...card, figures: [{ ...total, hint }], days };
}
