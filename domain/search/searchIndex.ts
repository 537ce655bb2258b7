import type { Stock } from '@/domain/contract';
import { aliasesOf } from '@/domain/listing';

import { fold, keysOf } from './fold';
import { spokenNames } from './spoken';

/** Each text holds several folded names, each between line breaks, so that one RegExp tries them all. */
export interface Entry {
  stock: Stock;
  code: string;
  /** The listed name, then its aliases. */
  names: string;
  /** Those as people say them. */
  spoken: string;
  /** The keys that type all of them. */
  keys: string;
}

export interface SearchIndex {
  entries: Entry[];
  byCode: Map<string, Stock>;
  /** By any whole folded name. Null for one that several stocks share. */
  byName: Map<string, Stock | null>;
}

const lines = (names: string[]): string => `\n${names.join('\n')}\n`;

export function indexListing(stocks: readonly Stock[]): SearchIndex {
  const byListedName = new Map<string, Stock>();
  const byOtherName = new Map<string, Stock | null>();
  const entries = stocks.map((stock) => {
    const written = [stock.name, ...aliasesOf(stock.code)];
    const names = written.map(fold);
    const spoken = written.flatMap((name) => spokenNames(name, stock.code)).map(fold);
    const all = [...new Set([...names, ...spoken])];
    byListedName.set(all[0]!, stock);
    for (const name of all.slice(1)) byOtherName.set(name, byOtherName.has(name) ? null : stock);
    const code = stock.code.toLowerCase();
    return { stock, code, names: lines(names), spoken: lines(spoken), keys: keysOf(lines(all)) };
  });
  return {
    entries,
    byCode: new Map(stocks.map((stock) => [stock.code, stock])),
    byName: new Map([...byOtherName, ...byListedName]),
  };
}
