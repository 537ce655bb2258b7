import { LRUCache } from 'lru-cache';

import { SECOND } from '@/domain/time';

import type { Clock } from '../clock';

/** The time as an argument of a memo: a reply that depends on it is assembled at most once a second. */
export const thisSecond = (clock: Clock): number => Math.floor(clock.now() / SECOND) * SECOND;

/**
 * Reuses the last result while the arguments are the same objects. A held value is replaced and never changed,
 * so a reply is assembled and encoded once for each change, and not for each request.
 */
export function memoLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last?.args.every((arg, index) => arg === args[index])) last = { args, result: compute(...args) };
    return last.result;
  };
}

/** The same for each value of the first argument, of which the `max` most recent are kept. */
export function memoByKey<Key extends string, Args extends unknown[], Result>(
  compute: (key: Key, ...args: Args) => Result,
  max = 16,
): typeof compute {
  const memos = new LRUCache<Key, typeof compute>({ max, memoMethod: () => memoLast(compute) });
  return (key, ...args) => memos.memo(key)(key, ...args);
}
