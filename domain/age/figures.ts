import type { IndexSymbol, Quote, Session } from '@/domain/contract';
import { phaseAt } from '@/domain/market';
import { kstDate } from '@/domain/time';

import { ageOf, type Age, type FigureKind } from './policy';

type Stamped = Pick<Quote, 'fetchedAt' | 'asOf'>;

export const INDEX_KINDS: Record<IndexSymbol, FigureKind> = {
  KOSPI: 'koreanIndex',
  KOSDAQ: 'koreanIndex',
  SP500: 'us',
  NASDAQ: 'us',
  DOW: 'us',
  USDKRW: 'fx',
};

/** When the relay last read this quote. */
export function readTime({ fetchedAt, asOf }: Stamped): number | null {
  const stamp = fetchedAt ?? asOf;
  return stamp ? Date.parse(stamp) : null;
}

export function quoteAge(quote: Stamped, now: number): Age {
  return ageOf('quote', readTime(quote), now);
}

export function isDelayed(quote: Stamped, now: number): boolean {
  return quoteAge(quote, now).state !== 'CURRENT';
}

/** A quote keeps its live badge only while that very session runs. Within a phase, the portal knows best. */
export function shownSession(quote: Quote, now: number): Session {
  const { session, start, latest } = phaseAt(now);
  const readAt = readTime(quote) ?? 0;
  return readAt >= start || (quote.session === session && kstDate(readAt) === latest.date) ? quote.session : 'CLOSED';
}
