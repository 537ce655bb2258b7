import { createHash } from 'node:crypto';

import type { Headline, NewsChanges } from '@/domain/contract';
import { companyCode, latestAbout, newestFirst, topIssues, type Issue, type Steps } from '@/domain/news';

/** Several busy hours' worth. A phone that has been away for longer is sent the whole list. */
const EDITIONS_REMEMBERED = 2000;

/** The list of headlines as it stands between two changes. */
export interface Edition {
  /** A hash of the headlines. */
  id: string;
  /** Newest first. */
  headlines: Headline[];
  issues: Issue[];
  byCode: Map<string, Headline[]>;
  /** Each headline's JSON, by its id. */
  json: Map<string, string>;
  /** Earlier editions, newest first, each with the headlines in which the next one differs. */
  earlier: { id: string; changed: string[] }[];
}

/** `previous` itself when nothing differs. */
export function* nextEdition(previous: Edition | undefined, headlines: Headline[]): Steps<Edition> {
  const hash = createHash('sha256');
  const json = new Map<string, string>();
  const byCode = new Map<string, Headline[]>();
  const changed: string[] = [];
  for (const headline of headlines) {
    const text = JSON.stringify(headline);
    hash.update(text);
    json.set(headline.id, text);
    for (const code of headline.codes) byCode.set(code, [...(byCode.get(code) ?? []), headline]);
    if (previous?.json.get(headline.id) !== text) changed.push(headline.id);
    yield;
  }
  const id = hash.digest('hex').slice(0, 16);
  if (id === previous?.id) return previous;
  for (const held of previous?.json.keys() ?? []) if (!json.has(held)) changed.push(held);

  const earlier = previous ? [{ id: previous.id, changed }, ...previous.earlier].slice(0, EDITIONS_REMEMBERED) : [];
  return { id, headlines, issues: topIssues(headlines), byCode, json, earlier };
}

export function knows({ id, earlier }: Edition, since: string): boolean {
  return since === id || earlier.some((edition) => edition.id === since);
}

export function changesSince(edition: Edition, since: string): Omit<NewsChanges, 'fetchedAt'> {
  const { id, headlines, json, earlier } = edition;
  if (!knows(edition, since)) return { edition: id, whole: true, headlines, removed: [] };
  const missed = since === id ? 0 : earlier.findIndex((each) => each.id === since) + 1;
  const changed = new Set(earlier.slice(0, missed).flatMap((each) => each.changed));
  return {
    edition: id,
    whole: false,
    headlines: headlines.filter((headline) => changed.has(headline.id)),
    removed: [...changed].filter((each) => !json.has(each)),
  };
}

/** These stocks' headlines, or only each one's latest, as a JSON array. */
export function stockHeadlines({ byCode, json }: Edition, codes: string[], latestOnly: boolean): string {
  const found = codes.flatMap((code) => {
    const lists = [...new Set([code, companyCode(code)])].map((each) => byCode.get(each) ?? []);
    return lists.flatMap((own) => (latestOnly ? (latestAbout(own, code) ?? []) : own));
  });
  const newest = [...new Set(found)].sort(newestFirst);
  return `[${newest.map(({ id }) => json.get(id)).join()}]`;
}
