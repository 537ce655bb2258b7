import { HOUR } from '@/domain/time';

import type { Steps } from './steps';
import { termsOf, type Terms } from './terms';

/** A headline, as far as its story depends on it. */
export interface Report {
  title: string;
  outlet: string;
  at: number;
  codes: readonly string[];
}

/** A term is matched with only this many of its latest uses, so the work grows in step with the day. */
const LATEST_USES = 50;
/** Pairs less alike than this count as nothing alike. */
const NEGLIGIBLE = 0.12;
/** Below 1, so that a story's own words still weigh when it is large enough to make them common. */
const RARITY_POWER = 0.8;

/** What is left of two titles' likeness when there is a sign of two events. */
const DOUBT = {
  farApart: 0.6,
  sameOutlet: 0.85,
  oneSubjectMissing: 0.9,
  otherSubject: 0.5,
  otherCompany: 0.1,
  otherSetting: 0.3,
  namesOnly: 0.3,
};
const FAR_APART = 4 * HOUR;

interface Entry<Item> extends Omit<Terms, 'weights'> {
  item: Item;
  /** Its words without spaces. */
  text: string;
  terms: Term[];
  weights: number[];
}

/** How many titles have it, and those compared so far: their places, and its weight in each. */
type Term = { uses: number; places: number[]; weights: number[] };

/**
 * Calls `found` for each pair of reports, given oldest first, that may be of one event. Their likeness is the cosine
 * of their terms, weighted by rarity among these reports, and lowered for each doubt.
 */
export function* findAlike<Item extends Report>(
  reports: readonly Item[],
  found: (a: Item, b: Item, likeness: number) => void,
): Steps<void> {
  const entries = yield* readTerms(reports);
  const cosines = new Float64Array(entries.length);
  for (const [place, entry] of entries.entries()) {
    const weights = entry.terms.map(
      ({ uses }, at) => entry.weights[at]! * Math.log(1 + entries.length / uses) ** RARITY_POWER,
    );
    const length = Math.hypot(...weights);
    const met: number[] = [];
    entry.terms.forEach((term, at) => {
      const weight = weights[at]! / length;
      for (let use = Math.max(0, term.places.length - LATEST_USES); use < term.places.length; use++) {
        const other = term.places[use]!;
        if (cosines[other] === 0) met.push(other);
        cosines[other]! += weight * term.weights[use]!;
      }
      if (term.uses === 1) return;
      term.places.push(place);
      term.weights.push(weight);
    });
    for (const other of met) {
      const [cosine, earlier] = [cosines[other]!, entries[other]!];
      if (cosine >= NEGLIGIBLE) found(earlier.item, entry.item, cosine * afterDoubts(earlier, entry));
      cosines[other] = 0;
    }
    yield;
  }
}

function* readTerms<Item extends Report>(reports: readonly Item[]): Steps<Entry<Item>[]> {
  const vocabulary = new Map<string, Term>();
  const entries: Entry<Item>[] = [];
  for (const item of reports) {
    const { words, weights, subject, settings } = termsOf(item.title, item.codes);
    const terms = [...weights.keys()].map((key) => {
      const term = vocabulary.get(key) ?? { uses: 0, places: [], weights: [] };
      if (term.uses++ === 0) vocabulary.set(key, term);
      return term;
    });
    entries.push({ item, words, text: words.join(''), subject, settings, terms, weights: [...weights.values()] });
    yield;
  }
  return entries;
}

function afterDoubts(a: Entry<Report>, b: Entry<Report>): number {
  let left = DOUBT.farApart + (1 - DOUBT.farApart) * Math.exp(-Math.abs(a.item.at - b.item.at) / FAR_APART);
  // An outlet's house style makes its own titles alike.
  if (a.item.outlet === b.item.outlet) left *= DOUBT.sameOutlet;
  const sharedStocks = a.item.codes.filter((code) => b.item.codes.includes(code)).length;
  if (sharedStocks === 0) {
    const missing = Number(lacksSubject(a, b)) + Number(lacksSubject(b, a));
    const areListed = a.item.codes.length > 0 && b.item.codes.length > 0;
    if (missing === 1) left *= DOUBT.oneSubjectMissing;
    if (missing === 2) left *= areListed ? DOUBT.otherCompany : DOUBT.otherSubject;
  }
  a.settings.forEach((own, kind) => {
    const other = b.settings[kind]!;
    if (own && other && !(own & other)) left *= DOUBT.otherSetting;
  });
  // One word in common, however long and rare, is no event; nor are the names of stocks alone.
  const needed = 1 + Math.max(1, sharedStocks);
  return hasWords(a, b, needed) && hasWords(b, a, needed) ? left : left * DOUBT.namesOnly;
}

function lacksSubject({ text }: Entry<Report>, { subject }: Entry<Report>): boolean {
  return subject !== undefined && !text.includes(subject);
}

/** Whether a title has `needed` of the other's words, each at least by a pair of letters. */
function hasWords({ text }: Entry<Report>, { words }: Entry<Report>, needed: number): boolean {
  let count = 0;
  return words.some((word) => {
    for (let end = 2; end <= word.length; end++) if (text.includes(word.slice(end - 2, end))) return ++count === needed;
    return false;
  });
}
