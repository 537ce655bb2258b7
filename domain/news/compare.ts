import type { Headline } from '@/domain/contract';

import { groupBy } from './groupBy';
import { storyIdOf } from './issues';
import { LABEL, titleTokens } from './titles';

/** A label, or a word as it is written, with the marks inside its numbers. */
const PIECE = new RegExp(`(${LABEL.source}|(?:[가-힣\\u4e00-\\u9fff\\uf900-\\ufaffA-Za-z%％&]|\\d(?:[.,](?=\\d))?)+)`);

/** One outlet's headlines on a story, oldest first. */
export type Coverage = { outlet: string; headlines: Headline[]; isFirst: boolean };

export interface Comparison {
  /** In the order in which the outlets reported it. */
  coverage: Coverage[];
  /** The words that half of the outlets or more, and at least two, put in their first headlines. */
  shared: string[];
}

/** A piece of a title. Together they are the title as written. */
export type Span = { text: string; differs: boolean };

const tokenOf = (word: string): string => titleTokens(word).join('');

/** Null when no headline of the story is held. `id` may also be that of one of its clusters or headlines. */
export function compareStory(headlines: readonly Headline[], id: string): Comparison | null {
  const known =
    headlines.find((headline) => storyIdOf(headline) === id) ??
    headlines.find((headline) => headline.clusterId === id || headline.id === id);
  if (!known) return null;
  const storyId = storyIdOf(known);
  const story = headlines.filter((headline) => storyIdOf(headline) === storyId).reverse();
  const news = story.filter(({ filler }) => !filler);
  const byOutlet = [...groupBy(news.length > 0 ? news : story, ({ outlet }) => outlet)];
  const firsts = byOutlet.map(([, own]) => own[0]!);

  // A story is named after its first headline, so once that has passed, the earliest one left was not the first.
  const earliest = story.some((headline) => headline.id === storyId) && firsts[0]!.publishedAt;
  const isRace = firsts.some(({ publishedAt }) => publishedAt !== earliest);
  return {
    coverage: byOutlet.map(([outlet, own]) => ({
      outlet,
      headlines: own,
      isFirst: isRace && own[0]!.publishedAt === earliest,
    })),
    shared: sharedWords(firsts.map(({ title }) => title)),
  };
}

function sharedWords(titles: string[]): string[] {
  const texts = titles.map((title) => title.split(PIECE).map(tokenOf));
  const needed = Math.max(2, titles.length / 2);
  const shared = [
    ...groupBy(
      titles.flatMap((title) => title.split(PIECE)),
      tokenOf,
    ),
  ].filter(([token]) => texts.filter((words) => words.some((word) => contains(word, token))).length >= needed);
  return (
    shared
      .filter(([token]) => !shared.some(([longer]) => longer !== token && contains(longer, token)))
      // As written, since a token can lose a syllable that only looks like a particle: 소비자물가, 한화에어로.
      .map(([, forms]) => forms.reduce((shortest, form) => (form.length < shortest.length ? form : shortest)))
  );
}

/** 기준금리 has 금리 in it, but 연내 is not 연, nor 15% 5%. */
function contains(text: string, token: string): boolean {
  if (token.length < 2) return token !== '' && text === token;
  const escaped = token.replaceAll('.', '\\.');
  return (
    text.includes(token) &&
    new RegExp(`${/^\d/.test(token) ? '(^|[^\\d.])' : ''}${escaped}${/\d$/.test(token) ? '(?![\\d.])' : ''}`).test(text)
  );
}

/** A title cut where its words start or stop being the shared ones. Words that differ in a row make one span. */
export function markDifferences(title: string, shared: readonly string[]): Span[] {
  const common = shared.map(tokenOf);
  const spans: Span[] = [];
  const pieces = title.split(PIECE).map((text) => {
    const token = tokenOf(text);
    return { text, differs: token !== '' && !common.some((word) => contains(word, token) || contains(token, word)) };
  });
  pieces.forEach(({ text, differs }, place) => {
    const last = spans.at(-1);
    const marked = differs || (text === ' ' && last?.differs === true && pieces[place + 1]?.differs === true);
    if (last && (last.differs === marked || text === '')) last.text += text;
    else if (text !== '') spans.push({ text, differs: marked });
  });
  return spans;
}
