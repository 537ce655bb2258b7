import type { IndexQuote, Language, TodayBrief } from '@/domain/contract';
import { briefAges, dayPartAt, type DayPart } from '@/domain/overview';

import { presentGauges, type GaugesText } from './gauges';
import { presentMarket, presentOvernight, presentSemiconductors } from './markets';
import { presentMyStocks, type MyStock, type MyStocksText } from './myStocks';
import { presentPivots, type PivotsText } from './pivots';
import { presentSignal, type InputText, type SignalText } from './signal';
import { indexAge } from '../indices';
import { timesOf, type CardText, type ScreenTimes } from '../overview';

export * from './day';
export type { GaugesText, InputText, MyStocksText, PivotsText, SignalText };

export type TodayCard = 'market' | 'signal' | 'semi' | 'overnight' | 'pivots' | 'gauges' | 'mine' | 'issues';

const ORDER: Record<DayPart, TodayCard[]> = {
  BEFORE_OPEN: ['signal', 'semi', 'overnight', 'pivots', 'issues', 'gauges', 'mine'],
  TRADING: ['market', 'mine', 'pivots', 'gauges', 'issues', 'signal', 'semi', 'overnight'],
  AFTER_CLOSE: ['market', 'mine', 'gauges', 'issues', 'pivots', 'signal', 'semi', 'overnight'],
  CLOSED_DAY: ['market', 'mine', 'issues', 'signal', 'semi', 'overnight', 'pivots', 'gauges'],
};

export interface TodaySources {
  brief: TodayBrief;
  /** Undefined while they load, and from a relay that lacks them: their rows are then left out. */
  indices: IndexQuote[] | undefined;
  stocks: MyStock[];
}

export interface TodayText extends ScreenTimes {
  /** What matters at this time of day comes first. */
  order: TodayCard[];
  market: CardText;
  signal: SignalText;
  semi: CardText;
  overnight: CardText;
  pivots: PivotsText;
  gauges: GaugesText;
  /** Null with no stocks. */
  mine: MyStocksText | null;
}

export function presentToday({ brief, indices, stocks }: TodaySources, now: number, language: Language): TodayText {
  const ages = briefAges(brief, now);
  const view = { brief, ages, now, language };
  const indexAges = (indices ?? []).map((index) => indexAge(index, now));
  return {
    order: ORDER[dayPartAt(now)],
    market: presentMarket(view, indices),
    signal: presentSignal(view),
    semi: presentSemiconductors(view),
    overnight: presentOvernight(view, indices),
    pivots: presentPivots(view),
    gauges: presentGauges(view),
    mine: stocks.length > 0 ? presentMyStocks(view, stocks) : null,
    ...timesOf([...Object.values(ages), ...indexAges]),
  };
}
