import type { Flows, Language, Market } from '@/domain/contract';
import { flowsAges, spreadIn, SPREAD_NAMES } from '@/domain/overview';

import { presentBreadth, presentNetBuying, presentProgram, type NetBuyingText } from './day';
import { presentForeignFlow, type ForeignFlowText } from './foreign';
import { presentLeading, type LeadingText } from './leading';
import { timesOf, type CardText, type ScreenTimes } from '../overview';

export * from './myStocks';
export type { ForeignFlowText, LeadingText, NetBuyingText };

export interface MarketFlowsText {
  net: NetBuyingText;
  program: CardText;
  /** The largest amount on those two cards, so that their bars share one scale. */
  scale: number;
  breadth: CardText;
  foreign: ForeignFlowText;
}

export interface FlowsText extends ScreenTimes {
  /** Null when the relay answered for another market than was asked for, as an older one does. */
  market: MarketFlowsText | null;
  leading: LeadingText;
}

export function presentFlows(flows: Flows, market: Market, now: number, language: Language): FlowsText {
  const reader = { now, language };
  const ages = flowsAges(flows, now);
  const [net, program] = [presentNetBuying(flows, ages.net, reader), presentProgram(flows, ages.breadth, reader)];
  const scale = Math.max(1, ...[...net.figures, ...program.figures].map(({ value }) => Math.abs(value ?? 0)));
  const [breadth, foreign] = [presentBreadth(flows, ages.breadth, reader), presentForeignFlow(flows, ages.net, reader)];
  return {
    market: flows.market === market ? { net, program, scale, breadth, foreign } : null,
    leading: presentLeading(flows, reader),
    ...timesOf([...Object.values(ages), ...SPREAD_NAMES.map((name) => spreadIn(flows, name, now).age)]),
  };
}
