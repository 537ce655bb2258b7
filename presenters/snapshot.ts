import { colors } from '@/constants/theme';
import { APP_LINK } from '@/constants/widgets';
import { ageOf, readTime } from '@/domain/age';
import type { Language, Quote } from '@/domain/contract';
import { DAY, kstMidnight } from '@/domain/time';
import { changesOf, type Snapshot, type SnapshotRow, type RowText } from '@/domain/widgets';
import { commonMessages } from '@/locales/common';
import { quoteMessages } from '@/locales/quote';
import { watchlistMessages } from '@/locales/watchlist';

import { MISSING } from './format';
import { presentQuote, presentSession, quoteTime, type QuoteText } from './quote';

/** Android's widgets are static: they change only when the app draws them. */
export type Surface = 'widget' | 'staticWidget' | 'card';

type Named = Parameters<typeof presentQuote>[0];

interface RowInput {
  surface: Surface;
  quotes: Record<string, Quote | undefined>;
  sample: boolean;
  now: number;
  language: Language;
}

export interface SnapshotInput extends RowInput {
  stocks: Named[];
}

const ANOTHER_DAY = 0;

function delayedFrom(quote: Quote | undefined, { surface, now }: RowInput): number {
  if (!quote) return Infinity;
  // The card claims to be live, so it has the screens' limit.
  const { state, until } = ageOf(surface === 'card' ? 'quote' : 'widget', readTime(quote), now);
  return state === 'CURRENT' ? until : now;
}

function textAt(at: number, text: QuoteText, delayed: boolean, input: RowInput): RowText {
  const { surface, quotes, now, language } = input;
  const quote = quotes[text.code];
  const t = quoteMessages[language];
  const { name, price, changePct, direction, statusLabel } = text;
  const { sessionLabel } = presentSession(quote, at, language);
  // A static widget, and a card that nobody redraws, may still be up tomorrow.
  const dated = surface === 'staticWidget' || (surface === 'card' && delayed);
  const time = quote ? quoteTime(quote, dated ? ANOTHER_DAY : at, surface === 'card' ? 'HH:mm:ss' : 'HH:mm') : '';
  const label = delayed ? commonMessages[language].delayed : [statusLabel, sessionLabel].filter(Boolean).join(' · ');
  const spoken = [name, price !== MISSING && t.won(price), changePct !== MISSING && changePct, label, time];
  return {
    from: at === now ? 0 : at,
    name,
    price,
    changePct,
    color: colors[delayed ? 'flat' : direction],
    delayed,
    label,
    time,
    labelColor: delayed ? colors.caution : colors.secondary,
    spoken: spoken.filter(Boolean).join(', '),
  };
}

export function presentRow(stock: Named, input: RowInput): SnapshotRow {
  const { quotes, sample, now, language } = input;
  const quote = quotes[stock.code];
  const limit = delayedFrom(quote, input);
  const midnight = kstMidnight(now) + DAY;
  const later = [...new Set([limit, midnight])].filter((at) => at > now && at < Infinity).sort((a, b) => a - b);
  const text = presentQuote(stock, quote, now, language);
  const looks = [now, ...later].map((at) => textAt(at, text, at >= limit, input));
  return {
    code: stock.code,
    url: `${APP_LINK}stand?code=${stock.code}`,
    quotedAt: Date.parse(quote?.asOf ?? quote?.fetchedAt ?? '') || 0,
    sample: quote && sample ? commonMessages[language].sampleData : '',
    looks: looks.filter((shown, index) => shown.spoken !== looks[index - 1]?.spoken),
  };
}

/** The finished text of every widget and card: one row for each of `stocks`, whatever `quotes` holds. */
export function presentSnapshot(input: SnapshotInput): Snapshot {
  const rows = input.stocks.map((stock) => presentRow(stock, input));
  return {
    rows,
    changes: changesOf(rows),
    empty: { text: watchlistMessages[input.language].emptyTitle, url: `${APP_LINK}search` },
    colors: { background: colors.card, text: colors.text, caution: colors.caution },
  };
}
