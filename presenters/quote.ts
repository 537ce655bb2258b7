import { isDelayed, readTime, shownSession } from '@/domain/age';
import type { Language, Quote, Session } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { kstDate } from '@/domain/time';
import { commonMessages } from '@/locales/common';
import { quoteMessages } from '@/locales/quote';

import {
  directionOf,
  formatChange,
  formatNumber,
  formatSignedPercent,
  formatStamp,
  MISSING,
  type Direction,
} from './format';

/** One stock as finished text. Every screen, widget and card starts from this. */
export interface QuoteText {
  code: string;
  name: string;
  price: string;
  change: string;
  changePct: string;
  /** The colour of the figures: the direction, or grey once delayed. */
  tone: Direction;
  direction: Direction;
  /** Null with no quote. */
  session: Session | null;
  sessionLabel: string;
  /** Paused, halted, limit up or limit down. */
  statusLabel: string | null;
  delayed: boolean;
  /** The quote's own time, with its date when that is not today. */
  time: string;
  spoken: string;
}

/** A price of 0 is no price. */
export function priceOf(quote: Quote | undefined): number | null {
  return quote?.price && quote.price > 0 ? quote.price : null;
}

export function quoteTime(quote: Quote | undefined, now: number, pattern?: string): string {
  const at = quote && (quote.asOf ? Date.parse(quote.asOf) : readTime(quote));
  return at ? formatStamp(at, now, pattern) : MISSING;
}

export function presentSession(
  quote: Quote | undefined,
  now: number,
  language: Language,
): Pick<QuoteText, 'session' | 'sessionLabel'> {
  const t = quoteMessages[language];
  const session = quote ? shownSession(quote, now) : null;
  if (!session) return { session, sessionLabel: t.noQuote };
  const { next } = phaseAt(now);
  const beforeOpen = session === 'CLOSED' && next.session !== 'AFTER' && next.date === kstDate(now);
  return { session, sessionLabel: beforeOpen ? t.beforeOpen : t.session[session] };
}

export function presentQuote(
  stock: { code: string; name: string },
  quote: Quote | undefined,
  now: number,
  language: Language,
): QuoteText {
  const t = quoteMessages[language];
  const { session, sessionLabel } = presentSession(quote, now, language);
  const delayed = quote !== undefined && isDelayed(quote, now);
  // A change means nothing without its price.
  const priced = priceOf(quote) === null ? undefined : quote;
  const direction = directionOf(priced?.change ?? priced?.changePct);
  const status = quote?.status && quote.status !== 'NORMAL' ? t.status[quote.status] : null;
  const text = {
    code: stock.code,
    name: quote?.name ?? stock.name,
    price: formatNumber(priced?.price),
    change: formatChange(priced?.change),
    changePct: formatSignedPercent(priced?.changePct),
    tone: delayed ? 'flat' : direction,
    direction,
    session,
    sessionLabel,
    // A pause lasts minutes, so it never outlives its session.
    statusLabel: status === t.status.PAUSED && session === 'CLOSED' ? null : status,
    delayed,
    time: quoteTime(quote, now),
  };
  const spoken = [
    text.name,
    priced && t.won(text.price),
    priced?.changePct != null && `${t.moved[direction]} ${text.changePct}`,
    text.sessionLabel,
    text.statusLabel,
    delayed && `${commonMessages[language].delayed} ${text.time}`,
  ];
  return Object.assign(text, { spoken: spoken.filter(Boolean).join(', ') });
}
