import type { Stock } from '@/domain/contract';
import { aliasesOf, JOINT_ALIASES } from '@/domain/listing';

import { EVERYDAY_NAMES } from './everydayNames';
import { PARTICLE, withoutLabels } from './titles';

const WORD_START = /[가-힣A-Za-z0-9&]+/g;

/** Particles and suffixes that can follow a name: 삼성전자엔, 삼성전자측은, 하이닉스발. */
const SUFFIX = `${PARTICLE}|만[은이의]|뿐만|[와과]는|에선|에겐|보단|만큼|밖에|이나|이랑|이냐|이다|였다|이어|[엔뿐발發냐랑]`;

/** A name ends its word, but for a suffix. 證, 電 and 重 abbreviate a sister company: SK證 is not SK. */
const WORD_END = new RegExp(`(?:그룹)?[측側]?(?:${SUFFIX})?(?![가-힣A-Za-z0-9&證電重])`, 'y');

/**
 * A division's initials: 삼성전자DX, LG전자HS사업본부. After a group's short name the same letters make a sister
 * company (포스코DX, 에코프로HN), so they count only after a name that ends with its trade.
 */
const DIVISION = /[A-Z]{2,3}(?:부문|사업부|사업본부)?/y;
const TRADE = /..(?:전자|전기|화학|물산|건설|증권|중공업|닉스|텔레콤)$/;

/** 닉스 alone is a basketball team. Beside 삼전, however the two are parted, it is SK하이닉스. */
const SPLIT_PAIR = /(?:삼전|삼성전자)[^가-힣A-Za-z0-9]{1,3}닉스/g;

/** NEW, SK and E1 are names; new, sk and e1 are not. Longer names match in any case. */
const SHORT_NAME_LENGTH = 3;

type Name = { text: string; codes: readonly string[] };

/** Names by their first two letters, longest first. */
export type NameIndex = ReadonlyMap<string, readonly Name[]>;

export function indexNames(stocks: readonly Stock[]): NameIndex {
  const index = new Map<string, Name[]>();
  const add = (written: string, codes: readonly string[]) => {
    const text = written.normalize('NFKC').trim();
    const names = index.get(keyAt(text, 0)) ?? [];
    names.push({ text, codes });
    index.set(keyAt(text, 0), names);
  };
  for (const { code, name } of stocks) for (const text of [name, ...aliasesOf(code)]) add(text, [code]);
  for (const [text, codes] of Object.entries(JOINT_ALIASES)) add(text, codes);
  for (const names of index.values()) names.sort((a, b) => b.text.length - a.text.length);
  return index;
}

/** The codes of the stocks that a title names as a word. Where two names start at one place, the longer wins. */
export function mentionedCodes(index: NameIndex, written: string): string[] {
  const title = written.normalize('NFKC').replace(SPLIT_PAIR, '삼전닉스');
  const codes = new Set<string>();
  let readTo = 0;
  for (const { index: start } of title.matchAll(WORD_START)) {
    if (start < readTo) continue;
    for (const name of index.get(keyAt(title, start)) ?? []) {
      const end = endOfName(name, title, start);
      if (end === null) continue;
      name.codes.forEach((code) => codes.add(code));
      readTo = end;
      break;
    }
  }
  return [...codes];
}

function keyAt(text: string, start: number): string {
  return text.slice(start, start + 2).toLowerCase();
}

/** Where the name ends, if it stands at `start` as a word. */
function endOfName({ text }: Name, title: string, start: number): number | null {
  let end = start;
  for (const letter of text) {
    if (letter === ' ') continue;
    // SK 하이닉스 and KODEX200 are the stocks, but 한국 전력 is a country's electricity.
    if (title[end] === ' ' && /[A-Za-z0-9]/.test(title.charAt(end - 1) + title.charAt(end + 1))) end++;
    const found = title.charAt(end++);
    if (found !== letter && (text.length <= SHORT_NAME_LENGTH || found.toLowerCase() !== letter.toLowerCase())) {
      return null;
    }
  }
  DIVISION.lastIndex = end;
  WORD_END.lastIndex = TRADE.test(text) && DIVISION.test(title) ? DIVISION.lastIndex : end;
  if (!WORD_END.test(title)) return null;
  return !EVERYDAY_NAMES.has(text) || isSubject(text, title) ? end : null;
}

/** Korean headlines name their subject first, before a comma or a quotation: 대상, 김치 수출 확대. */
function isSubject(name: string, title: string): boolean {
  const text = withoutLabels(title);
  return text.startsWith(name) && /^(,|·|그룹| ?["“])/.test(text.slice(name.length));
}
