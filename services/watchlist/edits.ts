import type { Stock } from '@/domain/contract';
import { kstIso } from '@/domain/time';
import {
  codesOf,
  formerPlace,
  planAdding,
  withFormerCodes,
  withItem,
  withItemsAtEnd,
  withMove,
  withoutCode,
  type AddPlan,
  type WatchItem,
} from '@/domain/watchlist';
import { now } from '@/services/app/clock';
import { createObservable } from '@/services/state/observable';

import { watchlist } from './watchlist';

/** Stocks that the Watchlist has yet to bring into view. */
export const newCodes = createObservable<string[]>([]);

let formerCodes: string[] = [];

export function addStocks<Named extends Pick<Stock, 'code' | 'name'>>(stocks: Named[]): AddPlan<Named> {
  const plan = planAdding(watchlist.get(), stocks);
  if (plan.fitting.length === 0) return plan;
  const items = plan.fitting.map(({ code, name }) => ({ code, name, addedAt: kstIso(now()) }));
  void watchlist.update((list) => withItemsAtEnd(list, items));
  newCodes.set([...newCodes.get(), ...codesOf(items)]);
  return plan;
}

/** Gives the item, for `restoreStock`. */
export function removeStock(code: string): WatchItem | undefined {
  const before = watchlist.get();
  formerCodes = withFormerCodes(codesOf(before), formerCodes);
  void watchlist.update((list) => withoutCode(list, code));
  return before.find((item) => item.code === code);
}

/** Puts a deleted stock back in its old place. False when there is no room. */
export function restoreStock(item: WatchItem): boolean {
  if (planAdding(watchlist.get(), [item]).leftOut.length > 0) return false;
  const order = formerPlace(codesOf(watchlist.get()), item.code, formerCodes);
  void watchlist.update((list) => withItem(list, { ...item, order }));
  return true;
}

export function moveStock(code: string, order: number): void {
  void watchlist.update((list) => withMove(list, code, order));
}

/** Saves the new name of each stock that has been renamed. */
export function takeNames(named: Record<string, { name: string | null } | undefined>): void {
  const nameOf = (item: WatchItem): string => named[item.code]?.name || item.name;
  if (watchlist.get().every((item) => item.name === nameOf(item))) return;
  void watchlist.update((list) => list.map((item) => ({ ...item, name: nameOf(item) })));
}
