import type { Age } from '@/domain/age';
import type { Flows } from '@/domain/contract';
import { checkedSessions, INVESTORS, isPartDay, netSeries, runOf, type Investor } from '@/domain/overview';
import { flowsMessages } from '@/locales/flows';

import { formatAmount, formatDay, formatNumber, formatStamp } from '../format';
import { dotted, isClose, presentFigure, sessionNote, type CardText, type Reader } from '../overview';

export interface NetBuyingText extends CardText {
  /** Who bought and who sold. Null unless all three are known. */
  sentence: string | null;
}

/** Amounts are provisional until the evening's trading has ended too. */
function amountsNote({ date }: Flows, age: Age, reader: Reader): string {
  const t = flowsMessages[reader.language];
  const isProvisional = date !== null && age.readAt !== null && !isClose('flows', date, age);
  return dotted(
    isProvisional ? t.provisional(formatStamp(age.readAt!, reader.now)) : sessionNote(date, age, reader),
    t.unit,
  );
}

/** Only over days known to be whole: one that is still trading can yet change sides. */
function runText(flows: Flows, investor: Investor, { language }: Reader): string | undefined {
  const t = flowsMessages[language];
  const days = netSeries(flows, investor).slice(0, isPartDay(flows) ? -1 : undefined);
  const sessions = checkedSessions(flows);
  const run = sessions.length > 0 && runOf(days, sessions);
  return run
    ? dotted(t.run[run.side](run.days), isPartDay(flows) && t.through(formatDay(days.at(-1)!.date)))
    : undefined;
}

export function presentNetBuying(flows: Flows, age: Age, reader: Reader): NetBuyingText {
  const t = flowsMessages[reader.language];
  const shared = {
    age,
    reason: flows.gone.foreignNet,
    format: (value: number) => formatAmount(value, reader.language),
  };
  const figures = INVESTORS.map((investor) =>
    presentFigure(
      {
        ...shared,
        label: t.investors[investor],
        hint: age.state === 'GONE' ? undefined : runText(flows, investor, reader),
        value: flows[investor],
      },
      reader,
    ),
  );
  const who = (sign: number): string[] =>
    INVESTORS.filter((investor) => Math.sign(flows[investor]!) === sign).map((investor) => t.net.who[investor]);
  const isKnown = figures.every(({ value }) => value !== null) && figures.some(({ value }) => value !== 0);
  return {
    title: t.net.title(t.markets[flows.market]),
    note: amountsNote(flows, age, reader),
    figures,
    sentence: isKnown ? t.net.sentence(who(1), who(-1)) : null,
  };
}

export function presentProgram(flows: Flows, age: Age, reader: Reader): CardText {
  const t = flowsMessages[reader.language].program;
  const shared = { age, reason: flows.gone.adv, format: (value: number) => formatAmount(value, reader.language) };
  const figures = (['progArb', 'progNonArb'] as const).map((field) =>
    presentFigure({ ...shared, label: t[field], value: flows[field] }, reader),
  );
  return { title: t.title, note: amountsNote(flows, age, reader), figures };
}

const BREADTH = [
  ['adv', 'up'],
  ['unch', 'flat'],
  ['dec', 'down'],
] as const;

export function presentBreadth(flows: Flows, age: Age, reader: Reader): CardText {
  const t = flowsMessages[reader.language].breadth;
  const shared = { age, reason: flows.gone.adv, format: formatNumber };
  const figures = BREADTH.map(([field, tone]) =>
    presentFigure({ ...shared, label: t[field], value: flows[field], tone }, reader),
  );
  return { title: t.title, note: sessionNote(flows.date, age, reader), figures };
}
