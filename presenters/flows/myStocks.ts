import { ageOf } from '@/domain/age';
import type { Language, StockFlows } from '@/domain/contract';
import { INVESTORS, runOf, totalOf, type Investor } from '@/domain/overview';
import type { IsoDate } from '@/domain/time';
import { flowsMessages } from '@/locales/flows';

import { formatDay, formatVolume } from '../format';
import { dotted, presentFigure, timesOf, type CardText, type FigureText, type ScreenTimes } from '../overview';

export interface StockFlowSources {
  stocks: { code: string; name: string; flows: StockFlows | undefined }[];
  investor: Investor;
  /** The market's latest trading days, which know of a holiday that the calendar lacks. */
  sessions: IsoDate[];
}

/** A stock's total. */
export interface StockFlowText extends FigureText {
  /** Oldest first. */
  days: FigureText[];
  /** Its largest day of any investor, so that the three compare. Shares of different stocks do not. */
  scale: number;
}

export type StockFlowsText = CardText<StockFlowText[]> & ScreenTimes;

export function presentStockFlows(
  { stocks, investor, sessions }: StockFlowSources,
  now: number,
  language: Language,
): StockFlowsText {
  const t = flowsMessages[language];
  const reader = { now, language };
  const format = (shares: number): string => (shares > 0 ? '+' : '') + formatVolume(shares, language);
  const ages = stocks.map(({ flows }) => ageOf('stockFlows', flows?.fetchedAt ?? null, now));
  const latest = stocks
    .flatMap(({ flows }) => flows?.days.at(-1)?.date ?? [])
    .sort()
    .at(-1);

  const figures = stocks.map(({ code, name, flows }, index) => {
    const [all, age] = [flows?.days ?? [], ages[index]!];
    const days = all.map((day) => ({ date: day.date, value: day[investor] }));
    const [run, last] = [runOf(days, sessions), days.at(-1)?.date];
    const hint = dotted(run && t.run[run.side](run.days), last && last !== latest && t.through(formatDay(last)));
    const total = { unit: t.mine.unit, value: totalOf(days, sessions), reason: last ? ('GAP' as const) : null };
    return {
      ...presentFigure({ ...total, label: name, hint, age, format, path: `/stand?code=${code}` }, reader),
      days: days.map(({ date, value }) => presentFigure({ label: formatDay(date), value, age, format }, reader)),
      scale: Math.max(1, ...all.flatMap((day) => INVESTORS.map((each) => Math.abs(day[each] ?? 0)))),
    };
  });
  return {
    title: t.mine.title,
    note: dotted(t.mine.days, latest && t.through(formatDay(latest))),
    figures,
    ...timesOf(ages),
  };
}
