import type { Quote } from '@/domain/contract';
import { compareWithKospi, dayPartAt, type StockChange } from '@/domain/overview';
import { overviewMessages } from '@/locales/overview';
import { todayMessages } from '@/locales/today';

import { formatSigned, formatStamp } from '../format';
import { presentFigure, sessionNote, type CardText, type FigureText } from '../overview';
import { presentKospi } from './markets';
import type { BriefView } from './view';

export interface MyStock {
  code: string;
  name: string;
  quote: Quote | undefined;
}

/** Its figures are the difference, the mean and KOSPI, then the best and the worst of two or more. None before the open. */
export interface MyStocksText extends CardText {
  /** When the comparison starts, or which stocks it leaves out. */
  footnote: string | null;
}

export function presentMyStocks(view: BriefView, stocks: MyStock[]): MyStocksText {
  const { brief, ages, now, language } = view;
  const t = todayMessages[language].mine;
  const quotes = stocks.flatMap(({ quote }) => quote ?? []);
  const comparison = compareWithKospi(quotes, { pct: brief.kospiPct, date: brief.kospiDate, age: ages.kospi }, now);
  if (comparison.state === 'BEFORE_OPEN') {
    const time = comparison.startsAt === null ? null : formatStamp(comparison.startsAt, now);
    return { title: t.title, note: '', figures: [], footnote: t.startsAt(time) };
  }

  const { counted, mean, lead } = comparison;
  const named = (hint: string, { code, pct, age }: StockChange): FigureText => {
    const { name, quote } = stocks.find((stock) => stock.code === code)!;
    return presentFigure({ label: quote?.name ?? name, hint, value: pct, age, path: `/stand?code=${code}` }, view);
  };
  const inPoints = { format: (value: number) => formatSigned(value, 2), unit: overviewMessages[language].points };
  const hint = counted.length > 0 ? t.count(counted.length) : undefined;
  const leftOut = stocks.length - counted.length;
  return {
    title: t.title,
    note: sessionNote(brief.kospiDate, ages.kospi, view),
    figures: [
      presentFigure({ ...inPoints, label: t.lead, value: lead.pct, age: lead.age }, view),
      presentFigure({ label: t.mean, hint, value: mean.pct, age: mean.age }, view),
      { ...presentKospi(view), level: undefined },
      ...(counted.length > 1 ? [named(t.best, counted[0]!), named(t.worst, counted.at(-1)!)] : []),
    ],
    footnote: counted.length > 0 && leftOut > 0 ? t.leftOut(leftOut, dayPartAt(now) !== 'TRADING') : null,
  };
}
