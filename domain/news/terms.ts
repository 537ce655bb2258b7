import { titleTokens, withoutLabels } from './titles';

/** The hanja that Korean desks use to save space. */
const ABBREVIATIONS = new Map(
  `美미국 中중국 日일본 韓한국 北북한 英영국 佛프랑스 獨독일 露러시아 印인도 濠호주 伊이탈리아 加캐나다 亞아시아 與여당
   野야당 靑청와대 檢검찰 軍군 證증권 銀은행 電전자 重중공업 百백화점 車차 株주 社사 弗달러 兆조 億억 年년 發발 比대비`
    .split(/\s+/)
    .map((entry) => [entry.charAt(0), entry.slice(1)]),
);

/**
 * Market reports follow one template. Two that name different countries, or one the open and the other the close, are
 * of different events however alike they read.
 */
const SETTINGS = [
  [/출발|개장|장 ?초반/, /마감|종가/],
  [/미국|뉴욕/, /일본|도쿄|닛케이/, /중국|상하이/, /홍콩/, /대만/, /유럽|유로/, /영국/, /인도/],
];

/** A headline names its subject before a comma or a quotation, at its start or after an ellipsis. */
const SUBJECT = /(?:^|\.\.\.) ?([가-힣a-z0-9&]{2,})(?:,(?!\d{3})| ["“])/;

/** A number with its unit, a Latin word, or a run of syllables. */
const RUN = /([\d.]+[^\d.a-z]?)|([a-z]+)|[^\d.a-z]+/g;

/** Korean joins words freely, so pairs of syllables match best. Numbers and lone syllables also meet by chance. */
const WEIGHT = { stock: 1.5, pair: 1, number: 0.7, word: 0.5, syllable: 0.5 };

/** What a title is compared by. */
export interface Terms {
  words: string[];
  /** Its words, their parts and its stocks, each with a weight. */
  weights: Map<string, number>;
  /** The first two letters of its subject, which most short forms keep. */
  subject: string | undefined;
  /** For each kind of setting, a bit for each one that it names. */
  settings: number[];
}

export function termsOf(title: string, codes: readonly string[]): Terms {
  const text = withoutLabels(title.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\u4e00-\u9fff]/g, (hanja) => ABBREVIATIONS.get(hanja) ?? hanja)
    // Yonhap writes 2400 as 2천400.
    .replace(/(\d)천(\d{0,3})/g, (_, thousands: string, rest: string) => thousands + rest.padStart(3, '0'));
  const words = titleTokens(text);
  const weights = new Map(codes.map((code) => [`#${code}`, WEIGHT.stock]));
  for (const word of words) {
    weights.set(` ${word}`, WEIGHT.word);
    for (const [run, number, latin] of word.matchAll(RUN)) {
      if (number || latin) weights.set(run, number ? WEIGHT.number : WEIGHT.pair);
      else {
        for (const syllable of run) weights.set(syllable, WEIGHT.syllable);
        for (let end = 2; end <= run.length; end++) weights.set(run.slice(end - 2, end), WEIGHT.pair);
      }
    }
  }
  const settings = SETTINGS.map((kind) => kind.reduce((bits, name) => 2 * bits + Number(name.test(text)), 0));
  // A wire's earnings report starts with the company, and no comma.
  const subject = SUBJECT.exec(text)?.[1] ?? (codes.length > 0 ? words[0] : undefined);
  return { words, weights, subject: subject?.slice(0, 2), settings };
}
