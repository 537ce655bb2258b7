import { parseCode, type Stock } from '@/domain/contract';
import { aliasesOf } from '@/domain/listing';

import { fold } from './fold';
import { patternsFor } from './patterns';

/** Longer than any listed name, so that a pasted paragraph costs nothing. */
const MAX_QUERY_LENGTH = 60;

type Entry = {
  stock: Stock;
  code: string;
  /** The folded name and aliases, each between line breaks, so that one RegExp tries them all. */
  names: string;
};
export type SearchIndex = readonly Entry[];

export function indexListing(stocks: readonly Stock[]): SearchIndex {
  return stocks.map((stock) => ({
    stock,
    code: stock.code.toLowerCase(),
    names: `\n${[stock.name, ...aliasesOf(stock.code)].map(fold).join('\n')}\n`,
  }));
}

/** Exact matches, then prefixes, then the rest; equal matches keep the table's order. */
export function findStocks(index: SearchIndex, typed: string): Stock[] {
  const query = fold(typed);
  if (query === '' || query.length > MAX_QUERY_LENGTH) return [];

  const { finished, unfinished } = patternsFor(query);
  const named = (source: string) => {
    const pattern = new RegExp(source);
    return (entry: Entry) => pattern.test(entry.names);
  };
  const words = typed.split(/\s+/).map(fold).filter(Boolean);
  const wordTests = words.map((word) => named(patternsFor(word).unfinished));
  const mayBeCode = /^\d/.test(query);

  const inName = named(unfinished);
  const inCode = (entry: Entry) => mayBeCode && entry.code.includes(query);
  const hasEveryWord = (entry: Entry) => words.length > 1 && wordTests.every((test) => test(entry));
  const ranks: ((entry: Entry) => boolean)[] = [
    (entry) => entry.code === query || entry.names.startsWith(`\n${query}\n`),
    named(`\n${finished}\n`),
    named(`\n${finished}`),
    named(`\n${unfinished}`),
    // 00 starts a code, but 200 more likely means KODEX 200.
    (entry) => query.startsWith('0') && entry.code.startsWith(query),
    named(finished),
    inName,
    (entry) => entry.code.startsWith(query),
    () => true,
  ];

  const ranked = ranks.map((): Stock[] => []);
  for (const entry of index) {
    if (inName(entry) || inCode(entry) || hasEveryWord(entry)) {
      ranked[ranks.findIndex((holds) => holds(entry))]?.push(entry.stock);
    }
  }
  return ranked.flat();
}

/** The code that was typed, if it can only be one: KODEX2 has a code's shape, but every code starts with a digit. */
export function typedCode(typed: string): string | null {
  const code = parseCode(typed);
  return code !== null && /^\d/.test(code) ? code : null;
}
