import {
  canBeJongseong,
  combineCharacter,
  disassembleCompleteCharacter,
  getChoseong,
  removeLastCharacter,
} from 'es-hangul';

import { fold } from './fold';

/** A consonant typed alone, as `fold` leaves it. */
const INITIAL = /[\u1100-\u1112]/g;

/** The last vowel, in Unicode order, that a vowel can still grow into: 호 may become 화, 홰 or 회. */
const LAST_VOWEL: Record<string, string> = { ㅗ: 'ㅗㅣ', ㅜ: 'ㅜㅣ', ㅡ: 'ㅡㅣ' };

/** RegExp sources for a folded query. */
export type Patterns = {
  /** The query as it stands, where a lone consonant is any syllable that starts with it. */
  finished: string;
  /** The same, and whatever its last syllable may still become. */
  unfinished: string;
};

export function patternsFor(query: string): Patterns {
  const carried = carryFinal(query);
  return {
    finished: anyOf([query]),
    unfinished: anyOf([openLastSyllable(query), ...(carried ? [carried] : [])]),
  };
}

/** A folded query with one letter wrong, extra or missing, or two swapped. */
export function withOneSlip(query: string): string {
  const slips = query.split('').flatMap((letter, at) => {
    const [before, after] = [query.slice(0, at), query.slice(at + 1)];
    return [`${before}.?${after}`, `${before}${letter}.${after}`, before + after.slice(0, 1) + letter + after.slice(1)];
  });
  return `(?:${slips.join('|')})`;
}

function anyOf(queries: string[]): string {
  return `(?:${queries.join('|').replace(INITIAL, syllablesStartingWith)})`;
}

function syllablesStartingWith(initial: string): string {
  const consonant = getChoseong(initial);
  return `[${combineCharacter(consonant, 'ㅏ')}-${combineCharacter(consonant, 'ㅣ', 'ㅎ')}]`;
}

/** 삼성저 is on its way to 삼성전, and 달 to 닭. */
function openLastSyllable(query: string): string {
  const last = query.slice(-1);
  const parts = disassembleCompleteCharacter(last);
  if (!parts) return query;
  const { choseong, jungseong, jongseong } = parts;
  const endings = jongseong
    ? [...'ㄱㅁㅂㅅㅈㅌㅍㅎ'].map((next) => withFinal(choseong, jungseong, jongseong + next)).join('')
    : `-${combineCharacter(choseong, LAST_VOWEL[jungseong] ?? jungseong, 'ㅎ')}`;
  return `${query.slice(0, -1)}[${last}${endings}]`;
}

function withFinal(initial: string, vowel: string, final: string): string {
  return canBeJongseong(final) ? combineCharacter(initial, vowel, final) : '';
}

/** A keyboard shows 네입 between 네이 and 네이버: the final consonant may be the next syllable's initial. */
function carryFinal(query: string): string | null {
  const final = disassembleCompleteCharacter(query.slice(-1))?.jongseong;
  return final ? query.slice(0, -1) + removeLastCharacter(query.slice(-1)) + fold(final.slice(-1)) : null;
}
