import type { Headline, NewsChanges } from '@/domain/contract';

/** The one order of headlines, on every relay and phone. The relay writes all times in KST, so they sort as text. */
export function newestFirst(a: Headline, b: Headline): number {
  if (a.publishedAt !== b.publishedAt) return a.publishedAt < b.publishedAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

/** The relay's list, from the one held and what has changed. With no change it is the same array. */
export function applyChanges(held: Headline[], { whole, headlines, removed }: NewsChanges): Headline[] {
  if (whole) return headlines;
  const replaced = new Set([...removed, ...headlines.map(({ id }) => id)]);
  return replaced.size === 0 ? held : [...headlines, ...held.filter(({ id }) => !replaced.has(id))].sort(newestFirst);
}
