import * as z from 'zod/mini';

import { codeSchema, instantSchema, MAX_CODES, type Stock } from '@/domain/contract';

export const watchlistSchema = z.array(
  z.object({
    code: codeSchema,
    /** Kept so that a row has a name before any quote arrives. */
    name: z.string(),
    addedAt: instantSchema,
    order: z.int(),
  }),
);

/** Always in order: an item's `order` is its index. */
export type Watchlist = z.infer<typeof watchlistSchema>;
export type WatchItem = Watchlist[number];

export type AddOutcome = 'ADDED' | 'ALREADY_ADDED' | 'FULL';

function numbered(items: Watchlist): Watchlist {
  return items.map((item, order) => (item.order === order ? item : { ...item, order }));
}

export function addOutcome(list: Watchlist, code: Stock['code']): AddOutcome {
  if (list.some((item) => item.code === code)) return 'ALREADY_ADDED';
  return list.length >= MAX_CODES ? 'FULL' : 'ADDED';
}

/** Puts an item at its `order`. A repeat, or a full list, changes nothing. */
export function withItem(list: Watchlist, item: WatchItem): Watchlist {
  if (addOutcome(list, item.code) !== 'ADDED') return list;
  return numbered([...list.slice(0, item.order), item, ...list.slice(item.order)]);
}

export function withoutCode(list: Watchlist, code: string): Watchlist {
  return numbered(list.filter((item) => item.code !== code));
}

export function withMove(list: Watchlist, code: string, order: number): Watchlist {
  const item = list.find((candidate) => candidate.code === code);
  return item ? withItem(withoutCode(list, code), { ...item, order: Math.max(0, order) }) : list;
}
