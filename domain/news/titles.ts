/** What may follow a noun without a space. Longer ones come first, so that 에서 is not read as 에. */
export const PARTICLE =
  '에서는|에서도|으로는|으로도|에서|에게|에는|에도|으로|까지|부터|보다|처럼|마저|조차|와의|과의|[은는이가을를의에로와과도만서]';

const TRAILING_PARTICLE = new RegExp(`^(.{2,}?)(?:${PARTICLE})$`);

/** A section tag such as [속보], or a wire's edition mark such as (종합2보). */
export const LABEL = /\[[^\]]*\]|【[^】]*】|\((?:종합|상보|속보)?(?:\d+보)?\)/g;

/** Hangul, hanja, Latin letters and numbers, with their decimal points and percent signs. */
const WORD = /(?:[가-힣\u4e00-\u9fffa-z0-9%]|\.(?=\d))+/g;

/** An HTML tag that editors leave in titles. Every attribute has a value, so <속보>, <2> and <A 기업> are text. */
const TAG =
  /<\/?(?:[abipsu]|br|em|strong|span|font|div|h[1-6]|img|sub|sup|small|big|mark|center|strike|del|ins|wbr)(?:\s+[\w-]+\s*=\s*(?:"[^"]*"|'[^']*'|[^\s"'<>]+))*\s*\/?>/gi;

export function withoutMarkup(title: string): string {
  return title.replace(TAG, (tag) => (/^<\/?(br|p|div)\b/i.test(tag) ? ' ' : ''));
}

/** A title as it is shown: one line, with no invisible characters. */
export function tidyTitle(title: string): string {
  return title
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\s\x00-\x1f\x7f]+/g, ' ')
    .trim();
}

export function withoutLabels(title: string): string {
  return title.replace(LABEL, ' ').trim();
}

/** What a title's brackets hold: 속보 for [속보], 인사 for <인사>. */
export function labelsOf(title: string): string[] {
  return [...title.matchAll(/[[【<〈]([^\]】>〉]*)[\]】>〉]/g)].map(([, label = '']) => label.trim());
}

/** The distinct words that say what a title is about, without labels, punctuation or particles. */
export function titleTokens(title: string): string[] {
  const text = withoutLabels(title.normalize('NFKC'))
    .toLowerCase()
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(^|\D)\.+/g, '$1 ');
  return [...new Set(text.match(WORD)?.map((word) => word.replace(TRAILING_PARTICLE, '$1')))];
}
