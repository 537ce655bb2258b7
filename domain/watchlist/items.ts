import * as z from 'zod/mini';

import { codeSchema, instantSchema, MAX_CODES, orNull, rowsOf } from '@/domain/contract';
import { kstIso } from '@/domain/time';

export const watchlistSchema = z
  .array(
    z.object({
      code: codeSchema,
      /** Kept so that a row has a name before any quote arrives. */
      name: z.string(),
      addedAt: instantSchema,
      order: z.int(),
    }),
  )
  .check(z.refine((list) => list.length <= MAX_CODES && new Set(codesOf(list)).size === list.length));

/** Always in order: an item's `order` is its index. */
export type Watchlist = z.infer<typeof watchlistSchema>;
export type WatchItem = Watchlist[number];

type Coded = { code: string };

export function codesOf(stocks: readonly Coded[]): string[] {
  return stocks.map(({ code }) => code);
}

function numbered(items: Watchlist): Watchlist {
  return items.map((item, order) => (item.order === order ? item : { ...item, order }));
}

export interface AddPlan<Stock> {
  fitting: Stock[];
  /** For want of room. */
  leftOut: Stock[];
  saved: Stock[];
}

/** What adding these distinct stocks would do. */
export function planAdding<Stock extends Coded>(list: Watchlist, stocks: Stock[]): AddPlan<Stock> {
  const codes = codesOf(list);
  const unsaved = stocks.filter(({ code }) => !codes.includes(code));
  const room = MAX_CODES - list.length;
  const saved = stocks.filter(({ code }) => codes.includes(code));
  return { fitting: unsaved.slice(0, room), leftOut: unsaved.slice(room), saved };
}

/** Puts an item at its `order`. A repeat, or a full list, changes nothing. */
export function withItem(list: Watchlist, item: WatchItem): Watchlist {
  const { fitting } = planAdding(list, [item]);
  return numbered([...list.slice(0, item.order), ...fitting, ...list.slice(item.order)]);
}

export function withItemsAtEnd(list: Watchlist, items: Omit<WatchItem, 'order'>[]): Watchlist {
  return items.reduce<Watchlist>((longer, item) => withItem(longer, { ...item, order: longer.length }), list);
}

export function withoutCode(list: Watchlist, code: string): Watchlist {
  return numbered(list.filter((item) => item.code !== code));
}

export function withMove(list: Watchlist, code: string, order: number): Watchlist {
  const item = list.find((candidate) => candidate.code === code);
  return item ? withItem(withoutCode(list, code), { ...item, order: Math.max(0, order) }) : list;
}

/** Where a deleted code goes back: after the nearest of those that stood before it and are still there. */
export function formerPlace(codes: string[], code: string, formerCodes: string[]): number {
  const before = formerCodes.slice(0, formerCodes.indexOf(code)).filter((other) => codes.includes(other));
  return codes.indexOf(before.at(-1) ?? '') + 1;
}

/** The codes with the deleted ones still in their places, so that deletions can be undone in any order. */
export function withFormerCodes(codes: string[], formerCodes: string[]): string[] {
  const all = [...codes];
  for (const code of formerCodes) if (!all.includes(code)) all.splice(formerPlace(all, code, formerCodes), 0, code);
  return all;
}

/** What can be read of a damaged list: every row that has a code. */
export const damagedWatchlistSchema = z.pipe(
  rowsOf(z.object({ code: codeSchema, name: orNull(z.string()), addedAt: z.catch(instantSchema, () => kstIso(0)) })),
  z.transform((rows) =>
    withItemsAtEnd(
      [],
      rows.map((row) => ({ ...row, name: row.name ?? row.code })),
    ),
  ),
);
