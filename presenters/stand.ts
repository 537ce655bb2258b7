import type { Tone } from '@/constants/theme';
import type { Language, Quote } from '@/domain/contract';
import type { TradingWindow } from '@/domain/market';
import { nextOpening, yearExtreme, yearPosition } from '@/domain/stand';
import { formatKst, kstDate } from '@/domain/time';
import { quoteMessages } from '@/locales/quote';
import { standMessages } from '@/locales/stand';

import { formatDay, formatNumber, formatPercent, formatShares, formatVolume, formatWeekday, MISSING } from './format';
import { presentQuote, priceOf, quoteTime, type QuoteText } from './quote';

export interface StandStock {
  code: string;
  name: string;
  /** Opened by a link, though not in the watchlist. */
  isGuest?: boolean;
}

interface Stat {
  label: string;
  value: string;
  spoken: string;
}

interface YearText {
  /** Says so when today has set a new high or low. */
  label: string;
  isExtreme: boolean;
  /** 0–100. */
  position: number | null;
  percent: string;
  low: string;
  high: string;
  spoken: string;
}

export interface StandText extends QuoteText {
  /** The price as a number, to tell which way it last moved. */
  value: number | null;
  /** Named outside the regular session, when the figures can come from either venue. */
  venue: string | null;
  /** That it is a guest, the regular close and the next opening, where they apply. */
  notes: string[];
  stats: Stat[];
  year: YearText;
}

/** An unchanged price is white, so that grey always means delayed. */
export function priceTone({ delayed, tone }: QuoteText): Tone {
  return tone === 'flat' && !delayed ? 'text' : tone;
}

function openingNote({ session, date, start }: TradingWindow, now: number, language: Language): string {
  const t = standMessages[language];
  const time = formatKst(start, 'HH:mm');
  const when = date === kstDate(now) ? time : t.dayAndTime(formatDay(date), formatWeekday(date, language), time);
  return t.opens(quoteMessages[language].session[session], when);
}

function presentStats(quote: Quote | undefined, language: Language): Stat[] {
  const t = standMessages[language];
  const multiple = (ratio?: number | null): string => (ratio == null ? MISSING : t.multiple(formatNumber(ratio, 2)));
  const day = {
    open: formatNumber(quote?.open),
    high: formatNumber(quote?.high),
    low: formatNumber(quote?.low),
    // In English the label says enough, and the unit would not fit.
    volume: (language === 'ko' ? formatShares : formatVolume)(quote?.volume, language),
  };
  const values: Record<keyof typeof t.stats, string> = {
    ...day,
    per: multiple(quote?.per),
    estPer: multiple(quote?.estPer),
    pbr: multiple(quote?.pbr),
    foreignExhaustPct: formatPercent(quote?.foreignExhaustPct),
  };
  const applies = (field: keyof typeof values): boolean =>
    quote?.kind !== 'ETF' || field in day || values[field] !== MISSING;
  return (Object.keys(values) as (keyof typeof values)[]).filter(applies).map((field) => ({
    label: t.stats[field],
    value: values[field],
    spoken: `${field === 'foreignExhaustPct' ? t.foreignExhaustInFull : t.stats[field]} ${values[field]}`,
  }));
}

function presentYear(quote: Quote | undefined, language: Language): YearText {
  const t = standMessages[language];
  const [position, extreme] = quote && priceOf(quote) ? [yearPosition(quote), yearExtreme(quote)] : [null, null];
  const [percent, low, high] = [formatPercent(position, 0), formatNumber(quote?.low52), formatNumber(quote?.high52)];
  const label = extreme ? t.yearExtreme[extreme] : t.year;
  const spoken = t.yearPosition(percent, low, high) + (extreme ? `, ${label}` : '');
  return { label, isExtreme: extreme !== null, position, percent, low, high, spoken };
}

export function presentStand(stock: StandStock, quote: Quote | undefined, now: number, language: Language): StandText {
  const opening = quote && quote.status !== 'HALTED' ? nextOpening(quote, now) : null;
  const close = quote?.regularClose ?? null;
  return {
    ...presentQuote(stock, quote, now, language),
    time: quoteTime(quote, now, 'HH:mm:ss'),
    value: priceOf(quote),
    venue: quote && quote.session !== 'REGULAR' ? quote.venue : null,
    notes: [
      ...(stock.isGuest ? [standMessages[language].notWatched] : []),
      ...(close === null ? [] : [standMessages[language].regularClose(formatNumber(close))]),
      ...(opening ? [openingNote(opening, now, language)] : []),
    ],
    stats: presentStats(quote, language),
    year: presentYear(quote, language),
  };
}
