import { groupBy } from './groupBy';
import type { Steps } from './steps';
import { NEWS_WINDOW } from './timing';

export type Worded = { tokens: readonly string[]; at: number };

type Node<Item> = { item: Item; words: number[]; parent?: Node<Item>; comparedWith?: Node<Item> };

/**
 * Joins items within 24 h whose token sets have a Jaccard index of 0.5 or more, and whatever those are joined to.
 * Clusters and their members keep the order given.
 *
 * Comparing every pair is quadratic, so this is a prefix-filtered join (Bayardo et al.'s All-Pairs). With words sorted
 * rarest first, and short titles taken first, a similar pair must share a word between the first half of the longer
 * title and the first third of the shorter. Rare words have few other titles to compare with.
 */
export function* clusterByWording<Item extends Worded>(items: readonly Item[]): Steps<Item[][]> {
  const nodes = withRarestWordsFirst(items);
  const byWord = new Map<number, Node<Item>[]>();

  for (const node of [...nodes].sort((a, b) => a.words.length - b.words.length)) {
    node.words.slice(0, Math.floor(node.words.length / 2) + 1).forEach((word, place) => {
      const others = byWord.get(word) ?? [];
      for (const other of others) joinIfSimilar(node, other, place);
      if (place <= node.words.length / 3) {
        others.push(node);
        byWord.set(word, others);
      }
    });
    yield;
  }

  return [...groupBy(nodes, rootOf).values()].map((cluster) => cluster.map(({ item }) => item));
}

function withRarestWordsFirst<Item extends Worded>(items: readonly Item[]): Node<Item>[] {
  const vocabulary = new Map<string, { id: number; uses: number }>();
  const entries = items.map(({ tokens }) =>
    tokens.map((token) => {
      const entry = vocabulary.get(token) ?? { id: vocabulary.size, uses: 0 };
      if (entry.uses++ === 0) vocabulary.set(token, entry);
      return entry;
    }),
  );
  return items.map((item, index) => ({
    item,
    words: (entries[index] ?? []).map(({ id, uses }) => uses * vocabulary.size + id).sort((a, b) => a - b),
    parent: undefined,
    comparedWith: undefined,
  }));
}

/** `place` is where the first word that they share stands in `node`. */
function joinIfSimilar<Item extends Worded>(node: Node<Item>, other: Node<Item>, place: number): void {
  // shared / (a + b − shared) ≥ 1/2 is the same as shared ≥ (a + b) / 3.
  const needed = (node.words.length + other.words.length) / 3;
  if (other.comparedWith === node || node.words.length - place < needed) return;
  other.comparedWith = node;
  const [root, otherRoot] = [rootOf(node), rootOf(other)];
  if (root === otherRoot || Math.abs(node.item.at - other.item.at) > NEWS_WINDOW) return;
  if (countShared(node.words, other.words) >= needed) root.parent = otherRoot;
}

function countShared(a: number[], b: number[]): number {
  let shared = 0;
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    const difference = a[i]! - b[j]!;
    if (difference === 0) shared++;
    if (difference <= 0) i++;
    if (difference >= 0) j++;
  }
  return shared;
}

function rootOf<Item>(node: Node<Item>): Node<Item> {
  let root = node;
  while (root.parent) root = root.parent;
  if (root !== node) node.parent = root;
  return root;
}
