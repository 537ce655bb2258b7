import type { Stock } from '@/domain/contract';

import { codesIn } from './codes';
import { fold, keysOf } from './fold';
import { patternsFor, withOneSlip } from './patterns';
import type { Entry, SearchIndex } from './searchIndex';
import { startsAsLatin } from './spoken';

/** Longer than the keys of any listed name, so that a pasted paragraph costs nothing. */
const MAX_QUERY_LENGTH = 80;
/** Anything shorter is one slip away from too many names. */
const LEAST_FOR_A_SLIP = { keys: 5, names: 4 };
/** Fewer syllables turn up inside spelled-out Latin by chance: 아이 in every AI fund. */
const LEAST_INSIDE_SPOKEN = 3;

export interface Matches {
  stocks: Stock[];
  /** Nothing matched what was typed, and these are one slip away from it. */
  near: boolean;
}

type Test = (entry: Entry) => boolean;
type Field = 'names' | 'spoken' | 'keys';

function has(field: Field, source: string): Test {
  const pattern = new RegExp(source);
  return (entry) => pattern.test(entry[field]);
}

function either(first: Test, second: Test): Test {
  return (entry) => first(entry) || second(entry);
}

function wholeStartOrPart(field: Field, source: string): Test[] {
  return [`\n${source}\n`, `\n${source}`, source].map((placed) => has(field, placed));
}

/** By the first test that each entry passes; equals keep the table's order. */
function ranked(entries: Entry[], ranks: Test[]): Stock[] {
  const groups = ranks.map((): Stock[] => []);
  for (const entry of entries) groups[ranks.findIndex((holds) => holds(entry))]?.push(entry.stock);
  return groups.flat();
}

function asTyped(entries: Entry[], query: string, words: string[]): Stock[] {
  const { finished, unfinished } = patternsFor(query);
  const anywhere = (source: string): Test => either(has('names', source), has('spoken', source));
  const startsWith = (source: string): Test =>
    startsAsLatin(query) ? anywhere(`\n${source}`) : has('names', `\n${source}`);
  const wordTests = words.map((word) => anywhere(patternsFor(word).unfinished));
  const mayBeCode = /^\d/.test(query);
  const mayBeSpoken = query.length >= LEAST_INSIDE_SPOKEN && /[가-힣]/.test(query);

  const inCode: Test = (entry) => mayBeCode && entry.code.includes(query);
  const hasEveryWord: Test = (entry) => words.length > 1 && wordTests.every((test) => test(entry));
  const inName = mayBeSpoken || startsAsLatin(query) ? anywhere(unfinished) : has('names', unfinished);
  const loosely = either(inCode, hasEveryWord);
  return ranked(entries.filter(either(inName, loosely)), [
    (entry) => entry.code === query || entry.names.startsWith(`\n${query}\n`),
    has('names', `\n${finished}\n`),
    has('spoken', `\n${query}\n`),
    startsWith(finished),
    startsWith(unfinished),
    // 00 starts a code, but 200 more likely means KODEX 200.
    (entry) => query.startsWith('0') && entry.code.startsWith(query),
    has('names', finished),
    has('names', unfinished),
    (entry) => entry.code.startsWith(query),
    (entry) => mayBeSpoken && inName(entry),
    loosely,
  ]);
}

function bySameKeys(entries: Entry[], keys: string): Stock[] {
  const candidates = entries.filter((entry) => entry.keys.includes(keys));
  return ranked(candidates, wholeStartOrPart('keys', keys));
}

function byOneSlip(entries: Entry[], field: 'keys' | 'names', text: string): Stock[] {
  if (text.length < LEAST_FOR_A_SLIP[field]) return [];
  // One slip leaves one of the two ends whole.
  const middle = Math.floor(text.length / 2);
  const [start, end] = [text.slice(0, middle), text.slice(middle + 1)];
  const candidates = entries.filter((entry) => entry[field].includes(start) || entry[field].includes(end));
  const source = withOneSlip(text);
  return ranked(candidates.filter(has(field, source)), wholeStartOrPart(field, source));
}

/** Exact matches, then prefixes, then the rest. Each looser reading is tried only when those before it find nothing. */
export function findStocks({ entries, byCode }: SearchIndex, typed: string): Matches {
  const query = fold(typed);
  if (query === '' || query.length > MAX_QUERY_LENGTH) return { stocks: [], near: false };

  const direct = asTyped(entries, query, typed.split(/\s+/).map(fold).filter(Boolean));
  if (direct.length > 0) return { stocks: direct, near: false };

  // A code that is one digit off is another company's, so numbers have no near match.
  const codes = codesIn(typed);
  if (codes.length > 0 || /^\d+$/.test(query)) {
    return { stocks: [...new Set(codes)].flatMap((code) => byCode.get(code) ?? []), near: false };
  }

  const keys = fold(keysOf(typed.normalize('NFC')));
  const sameKeys = bySameKeys(entries, keys);
  if (sameKeys.length > 0) return { stocks: sameKeys, near: false };

  const keySlips = byOneSlip(entries, 'keys', keys);
  const stocks = keySlips.length > 0 ? keySlips : byOneSlip(entries, 'names', query);
  return { stocks, near: stocks.length > 0 };
}
