import type { Headline } from '@/domain/contract';

/** One row of the news list: a lone headline, or an issue that several outlets cover. */
export type Story = {
  /** The newest headline; under a filter, the newest that passes it. */
  lead: Headline;
  /** Distinct outlets, the lead's first. */
  outlets: string[];
};

/** One outlet's headlines on an issue, newest first. */
export type Coverage = { outlet: string; headlines: Headline[] };

/**
 * Folds headlines, given newest first, into rows. With `codes`, only rows that name one of those stocks.
 * One outlet's similar headlines stay separate rows, since no Compare would lead to the hidden ones.
 */
export function toStories(headlines: readonly Headline[], codes?: readonly string[]): Story[] {
  const outletsOf = new Map<string, Set<string>>();
  for (const { clusterId, outlet } of headlines) {
    outletsOf.set(clusterId, (outletsOf.get(clusterId) ?? new Set<string>()).add(outlet));
  }

  const stories = new Map<string, Story>();
  for (const lead of headlines) {
    if (codes && !lead.codes.some((code) => codes.includes(code))) continue;
    const outlets = [...new Set([lead.outlet, ...(outletsOf.get(lead.clusterId) ?? [])])];
    const key = outlets.length > 1 ? lead.clusterId : `${lead.clusterId}\n${lead.title}`;
    if (!stories.has(key)) stories.set(key, { lead, outlets });
  }
  return [...stories.values()];
}

/**
 * An issue's headlines by outlet, newest first. A cluster's id is its first headline's, so when two clusters merge,
 * the id that was lost still leads to a member.
 */
export function coverageOf(headlines: readonly Headline[], id: string): Coverage[] {
  const known = headlines.find(({ clusterId }) => clusterId === id) ?? headlines.find((headline) => headline.id === id);
  const members = headlines.filter(({ clusterId }) => clusterId === known?.clusterId);
  return [...new Set(members.map(({ outlet }) => outlet))].map((outlet) => ({
    outlet,
    headlines: members.filter((headline) => headline.outlet === outlet),
  }));
}
