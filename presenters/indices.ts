import { ageOf, gone, INDEX_KINDS, type Age } from '@/domain/age';
import type { IndexQuote, IndexSymbol, Language } from '@/domain/contract';
import { kstDate } from '@/domain/time';
import { chartMessages } from '@/locales/chart';

import { agedFigure, presentAge, type AgeText } from './age';
import { directionOf, formatDay, formatNumber, formatSignedPercent, type Direction } from './format';

export interface IndexText {
  name: string;
  value: string;
  changePct: string;
  /** The direction, or grey unless current. */
  tone: Direction;
  /** The day of its session, when that is not today. */
  day: string | null;
  age: AgeText;
  spoken: string;
}

export function indexAge(index: IndexQuote | undefined, now: number): Age {
  return index?.value ? ageOf(INDEX_KINDS[index.symbol], index.fetchedAt, now, index.date) : gone('NO_DATA');
}

export function presentIndex(
  symbol: IndexSymbol,
  index: IndexQuote | undefined,
  now: number,
  language: Language,
): IndexText {
  const age = presentAge(indexAge(index, now), now, language);
  const name = chartMessages[language].symbols[symbol];
  const direction = directionOf(index?.changePct);
  const { text: value, tone } = agedFigure(formatNumber(index?.value, 2), direction, age);
  const changePct = agedFigure(formatSignedPercent(index?.changePct), direction, age).text;
  const day = index?.date && index.date !== kstDate(now) ? formatDay(index.date) : null;
  const spoken = [name, ...(age.state === 'GONE' ? [] : [value, changePct, day]), age.note];
  return { name, value, changePct, tone, day, age, spoken: spoken.filter(Boolean).join(', ') };
}
