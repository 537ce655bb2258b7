import { groupBy } from './groupBy';
import { findAlike, type Report } from './likeness';
import type { Steps } from './steps';

/** The mean likeness of two groups' headlines above which they are one story. */
export const STORY_LIKENESS = 0.225;
/** One pair can be alike by chance, but hardly several, so two groups of two or more need only this part of it. */
const SEVERAL_PAIRS = 0.9;

/** `links` holds the summed likeness to each other group. */
type Group<Item> = { members: Item[]; links: Map<Group<Item>, number> };

/**
 * Joins whole clusters that report one event, the most alike first. It goes by the mean over all their pairs, so one
 * headline that touches two events cannot chain them. Filler joins nothing.
 */
export function* joinIntoStories<Item extends Report & { filler: boolean }>(
  clusters: readonly Item[][],
  threshold = STORY_LIKENESS,
): Steps<Item[][]> {
  const groups = clusters.map((cluster): Group<Item> => ({ members: cluster, links: new Map() }));
  const groupOf = new Map(groups.flatMap((group) => group.members.map((item) => [item, group] as const)));
  const oldestFirst = [...groupOf.keys()].sort((a, b) => a.at - b.at);
  yield;
  yield* findAlike(
    oldestFirst.filter(({ filler }) => !filler),
    (a, b, likeness) => link(groupOf.get(a)!, groupOf.get(b)!, likeness),
  );

  yield* joinNearest(groups, threshold, 1);
  yield* joinNearest(groups, threshold * SEVERAL_PAIRS, 2);

  for (const group of groups) for (const item of group.members) groupOf.set(item, group);
  return [...groupBy(oldestFirst, (item) => groupOf.get(item)).values()];
}

/** The nearest-neighbour chain, among groups of at least `size`: each leads to its nearest, until two are each other's. */
function* joinNearest<Item>(groups: Group<Item>[], threshold: number, size: number): Steps<void> {
  for (const start of groups) {
    const chain = start.members.length >= size ? [start] : [];
    while (chain.length > 0) {
      const [last, before] = [chain.at(-1)!, chain.at(-2)];
      const nearer = nearest(last, before ? meanLikeness(last, before) : threshold, size);
      if (nearer) chain.push(nearer);
      else if (before) {
        absorb(before, last);
        chain.length = Math.max(1, chain.length - 2);
      } else chain.pop();
      yield;
    }
  }
}

function link<Item>(a: Group<Item>, b: Group<Item>, likeness: number): void {
  if (a === b) return;
  const sum = (a.links.get(b) ?? 0) + likeness;
  a.links.set(b, sum);
  b.links.set(a, sum);
}

function meanLikeness<Item>(a: Group<Item>, b: Group<Item>): number {
  return (a.links.get(b) ?? 0) / (a.members.length * b.members.length);
}

function nearest<Item>(group: Group<Item>, above: number, size: number): Group<Item> | undefined {
  let best: Group<Item> | undefined;
  for (const other of group.links.keys()) {
    const likeness = meanLikeness(group, other);
    if (likeness > above && other.members.length >= size) [best, above] = [other, likeness];
  }
  return best;
}

function absorb<Item>(group: Group<Item>, other: Group<Item>): void {
  group.members = group.members.concat(other.members);
  for (const [third, likeness] of other.links) {
    third.links.delete(other);
    link(group, third, likeness);
  }
  other.members = [];
  other.links.clear();
}
