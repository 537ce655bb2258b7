import { INDEX_KINDS, type Age } from '@/domain/age';
import type { IndexQuote, IndexSymbol } from '@/domain/contract';
import { dayPartAt, isOvernight } from '@/domain/overview';
import { kstDate, type IsoDate } from '@/domain/time';
import { alertMessages } from '@/locales/alerts';
import { chartMessages } from '@/locales/chart';
import { todayMessages } from '@/locales/today';

import { formatChange, formatDay, formatNumber } from '../format';
import { indexAge } from '../indices';
import { isClose, presentFigure, sessionNote, type CardText, type FigureText, type Reader } from '../overview';
import type { BriefView } from './view';

const levelOf = (value: number | null | undefined): string | undefined => (value ? formatNumber(value, 2) : undefined);

/** An index's name, and the way to its chart. */
export function linkTo(symbol: IndexSymbol, { language }: Reader): Pick<FigureText, 'label' | 'path'> {
  return { label: chartMessages[language].symbols[symbol], path: `/quotes?symbol=${symbol}` };
}

export function usNote(date: IsoDate | null, age: Age, { language }: Reader): string {
  return date ? todayMessages[language].us[isClose('us', date, age) ? 'closed' : 'running'](formatDay(date)) : '';
}

function indexFigure(symbol: IndexSymbol, indices: IndexQuote[], view: Reader): FigureText {
  const index = indices.find((row) => row.symbol === symbol);
  const age = indexAge(index, view.now);
  const hint = (INDEX_KINDS[symbol] === 'us' ? usNote : sessionNote)(index?.date ?? null, age, view);
  return presentFigure(
    { ...linkTo(symbol, view), hint, value: index?.changePct ?? null, level: levelOf(index?.value), age },
    view,
  );
}

export function presentKospi(view: BriefView): FigureText {
  const { kospiPct: value, kospiValue, gone } = view.brief;
  const level = levelOf(kospiValue);
  return presentFigure({ ...linkTo('KOSPI', view), value, level, age: view.ages.kospi, reason: gone.kospiPct }, view);
}

/** KOSPI, then KOSDAQ. The title claims today only for today's figures. */
export function presentMarket(view: BriefView, indices: IndexQuote[] | undefined): CardText {
  const { brief, ages, now, language } = view;
  const t = todayMessages[language].market;
  const isToday = brief.kospiDate === kstDate(now) && ages.kospi.state === 'CURRENT';
  const note = sessionNote(brief.kospiDate, ages.kospi, view);
  const kospi = presentKospi(view);
  const change = kospi.level && brief.kospiChange !== null ? formatChange(brief.kospiChange, 2) : undefined;
  const kosdaq = indices ? [indexFigure('KOSDAQ', indices, view)] : [];
  return {
    title: !isToday ? t.earlier : dayPartAt(now) === 'TRADING' ? t.now : t.ended,
    note,
    figures: [{ ...kospi, hint: change }, ...kosdaq.map((figure) => withoutHint(figure, note))],
  };
}

/** A figure says its own session only where that is not its card's. */
function withoutHint(figure: FigureText, cardNote: string): FigureText {
  return figure.hint === cardNote ? { ...figure, hint: undefined } : figure;
}

export function presentSemiconductors(view: BriefView): CardText {
  const { brief, ages, language } = view;
  const t = todayMessages[language].semi;
  const note = usNote(brief.usDate, ages.us, view);
  const hint = usNote(brief.usStocksDate, ages.usStocks, view);
  const stock = (label: string, value: number | null): FigureText =>
    withoutHint(presentFigure({ label, hint, value, age: ages.usStocks, reason: brief.gone.nvdaPct }, view), note);
  const index = presentFigure(
    { label: t.sox, value: brief.semi.soxPct, age: ages.us, reason: brief.gone.spxPct },
    view,
  );
  return { title: t.title, note, figures: [index, stock(t.nvda, brief.semi.nvdaPct), stock(t.mu, brief.semi.muPct)] };
}

/** Before the open oil is its settled move. While Korea trades on that, the new session's stands under it. */
export function presentOvernight(view: BriefView, indices: IndexQuote[] | undefined): CardText {
  const { brief, ages, now, language } = view;
  const { name, settled } = alertMessages[language];
  const running = (source: 'oil' | 'fx', names: Pick<FigureText, 'label' | 'path'>): FigureText => {
    const [value, age] = [brief[`${source}Pct`], ages[source]];
    const hint = sessionNote(brief[`${source}Date`], age, view, source);
    const level = levelOf(brief[`${source}Close`]);
    return presentFigure({ ...names, hint, value, level, age, reason: brief.gone[`${source}Pct`] }, view);
  };

  const figures = indices ? [indexFigure('NASDAQ', indices, view), indexFigure('DOW', indices, view)] : [];
  const { oilSettledDate, oilSettledPct: value, oilSettledClose } = brief;
  const hasSettled = value !== null && isOvernight(oilSettledDate, now);
  if (hasSettled) {
    const hint = settled(formatDay(oilSettledDate));
    figures.push(
      presentFigure({ label: name.OIL, hint, value, level: levelOf(oilSettledClose), age: ages.oilSettled }, view),
    );
  }
  if (!hasSettled || dayPartAt(now) === 'TRADING') figures.push(running('oil', { label: name.OIL }));
  figures.push(running('fx', linkTo('USDKRW', view)));
  return { title: todayMessages[language].overnight.title, note: '', figures };
}
