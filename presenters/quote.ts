import { isDelayed, readTime, shownSession } from '@/domain/age';
import type { Language, Quote, Session } from '@/domain/contract';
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
  /** Halted, limit up or limit down. */
  statusLabel: string | null;
  delayed: boolean;
  /** The quote's own time, with its date when that is not today. */
  time: string;
  spoken: string;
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
  return { session, sessionLabel: session ? t.session[session] : t.noQuote };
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
  const direction = directionOf(quote?.change ?? quote?.changePct);
  const text = {
    code: stock.code,
    name: quote?.name ?? stock.name,
    price: formatNumber(quote?.price),
    change: formatChange(quote?.change),
    changePct: formatSignedPercent(quote?.changePct),
    tone: delayed ? 'flat' : direction,
    direction,
    session,
    sessionLabel,
    statusLabel: quote?.status && quote.status !== 'NORMAL' ? t.status[quote.status] : null,
    delayed,
    time: quoteTime(quote, now),
  };
  const spoken = [
    text.name,
    quote?.price != null && t.won(text.price),
    quote?.changePct != null && `${t.moved[direction]} ${text.changePct}`,
    text.sessionLabel,
    text.statusLabel,
    delayed && `${t.delayed} ${text.time}`,
  ];
  return Object.assign(text, { spoken: spoken.filter(Boolean).join(', ') });
}
