const LETTERS =
  '에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트'.split(
    ' ',
  );

/** Latin that is said as a word, not letter by letter. */
const WORDS = new Map(
  Object.entries({
    KODEX: '코덱스',
    TIGER: '타이거',
    ACE: '에이스',
    RISE: '라이즈',
    PLUS: '플러스',
    SOL: '쏠',
    KIWOOM: '키움',
    HANARO: '하나로',
    TIME: '타임',
    TOP: '탑',
  }),
);

const STARTS_AS_LATIN = new RegExp(`^(?:(?:${LETTERS.join('|')}){2}|${[...WORDS.values()].join('|')})`);
const PREFERRED_SUFFIX = /\d?우[A-Z]?(?:\(전환\))?$/;

function inHangul(latin: string): string {
  const capitals = latin.toUpperCase();
  return WORDS.get(capitals) ?? [...capitals].map((letter) => LETTERS[letter.charCodeAt(0) - 65]).join('');
}

function spelledOut(name: string): string[] {
  const spelled = name.replace(/[a-z]+/gi, inHangul);
  if (spelled === name) return [];
  return [...new Set([spelled.replace(/&/g, '앤'), spelled.replace(/&/g, '엔'), name.replace(/[a-z]+/i, inHangul)])];
}

/** How people say a name, where that differs from how it is written: 케이티앤지, 삼성전자 우선주, 곱버스. */
export function spokenNames(name: string, code: string): string[] {
  // Only a common share's code ends in 0, and its name may end in 우 too.
  const everyday = code.endsWith('0') ? name.replace('인버스2X', '곱버스') : name.replace(PREFERRED_SUFFIX, '우선주');
  return everyday === name ? spelledOut(name) : [...spelledOut(name), everyday, ...spelledOut(everyday)];
}

/** 엘지 spells LG, while 에스 is more likely the start of 에스엠 than an S. */
export function startsAsLatin(query: string): boolean {
  return STARTS_AS_LATIN.test(query);
}
