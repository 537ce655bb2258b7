import { groupBy } from './groupBy';

/**
 * The id of each headline's group, for groups of headline ids that list their oldest first. An id from `before` goes
 * to the group with most of its headlines, so it outlives the headline that it was named after. A new group is named
 * after its oldest headline, which gives the same id on every relay.
 */
export function nameGroups(groups: readonly string[][], before: ReadonlyMap<string, string>): Map<string, string> {
  const claims = groups.flatMap((group) =>
    [...groupBy(group, (member) => before.get(member))].flatMap(([id, { length }]) =>
      id ? { group, id, length } : [],
    ),
  );
  const names = new Map<string[], string>();
  const taken = new Set<string>();
  for (const { group, id } of claims.sort((a, b) => b.length - a.length)) {
    if (names.has(group) || taken.has(id)) continue;
    names.set(group, id);
    taken.add(id);
  }

  const ids = new Map<string, string>();
  for (const group of groups) {
    let id = names.get(group) ?? group[0]!;
    // The group that this headline has left may still bear its name.
    while (!names.has(group) && taken.has(id)) id += '-';
    for (const member of group) ids.set(member, id);
  }
  return ids;
}
