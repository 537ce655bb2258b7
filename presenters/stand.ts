import type { Language, Quote } from '@/domain/contract';
import type { TradingWindow } from '@/domain/market';
import { nextOpening, yearExtreme, yearPosition } from '@/domain/stand';
import { formatKst, kstDate } from '@/domain/time';
import { quoteMessages } from '@/locales/quote';
import { standMessages } from '@/locales/stand';

import { formatDay, formatNumber, formatPercent, formatVolume, formatWeekday } from './format';
import { presentQuote, quoteTime, type QuoteText } from './quote';

export interface Stat {
  label: string;
  value: string;
  spoken: string;
}

export interface YearText {
  /** 0–100. */
  position: number | null;
  percent: string;
  low: string;
  high: string;
  extreme: string | null;
}

export interface StandText extends QuoteText {
  /** The price as a number, to tell which way it last moved. */
  value: number | null;
  /** Named outside the regular session, when the figures can come from either venue. */
  venue: string | null;
  /** The regular close and the next opening, where they apply. */
  notes: string[];
  stats: Stat[];
  year: YearText;
}

function openingNote({ session, date, start }: TradingWindow, now: number, language: Language): string {
  const t = standMessages[language];
  const time = formatKst(start, 'HH:mm');
  const when = date === kstDate(now) ? time : t.dayAndTime(formatDay(date), formatWeekday(date, language), time);
  return t.opens(quoteMessages[language].session[session], when);
}

function presentStats(quote: Quote | undefined, language: Language): Stat[] {
  const t = standMessages[language];
  const values: Record<keyof typeof t.stats, string> = {
    open: formatNumber(quote?.open),
    high: formatNumber(quote?.high),
    low: formatNumber(quote?.low),
    volume: formatVolume(quote?.volume, language),
    per: formatNumber(quote?.per, 2),
    estPer: formatNumber(quote?.estPer, 2),
    pbr: formatNumber(quote?.pbr, 2),
    foreignExhaustPct: formatPercent(quote?.foreignExhaustPct),
  };
  return (Object.keys(values) as (keyof typeof values)[]).map((field) => ({
    label: t.stats[field],
    value: values[field],
    spoken: `${field === 'foreignExhaustPct' ? t.foreignExhaustInFull : t.stats[field]} ${values[field]}`,
  }));
}

function presentYear(quote: Quote | undefined, language: Language): YearText {
  const position = quote ? yearPosition(quote) : null;
  const extreme = quote ? yearExtreme(quote) : null;
  return {
    position,
    percent: formatPercent(position, 0),
    low: formatNumber(quote?.low52),
    high: formatNumber(quote?.high52),
    extreme: extreme && standMessages[language].yearExtreme[extreme],
  };
}

export function presentStand(
  stock: { code: string; name: string },
  quote: Quote | undefined,
  now: number,
  language: Language,
): StandText {
  const opening = quote && quote.status !== 'HALTED' ? nextOpening(quote, now) : null;
  const close = quote?.regularClose ?? null;
  return {
    ...presentQuote(stock, quote, now, language),
    time: quoteTime(quote, now, 'HH:mm:ss'),
    value: quote?.price ?? null,
    venue: quote && quote.session !== 'REGULAR' ? quote.venue : null,
    notes: [
      ...(close === null ? [] : [standMessages[language].regularClose(formatNumber(close))]),
      ...(opening ? [openingNote(opening, now, language)] : []),
    ],
    stats: presentStats(quote, language),
    year: presentYear(quote, language),
  };
}
