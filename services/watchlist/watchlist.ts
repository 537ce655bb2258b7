import { MAX_CODES, type Stock } from '@/domain/contract';
import { kstIso } from '@/domain/time';
import {
  addOutcome,
  watchlistSchema,
  withItem,
  withMove,
  withoutCode,
  type AddOutcome,
  type WatchItem,
} from '@/domain/watchlist';
import { now } from '@/services/app/clock';
import { createStored } from '@/services/storage/stored';

export const watchlist = createStored({
  key: 'watchlist',
  version: 1,
  schema: watchlistSchema,
  fallback: [],
  subject: 'watchlist',
});

/** Puts a deleted stock back in its old place. */
export function restoreStock(item: WatchItem): AddOutcome {
  const outcome = addOutcome(watchlist.get(), item.code);
  if (outcome === 'ADDED') void watchlist.update((list) => withItem(list, item));
  return outcome;
}

export function addStock({ code, name }: Pick<Stock, 'code' | 'name'>): AddOutcome {
  return restoreStock({ code, name, addedAt: kstIso(now()), order: MAX_CODES });
}

export function removeStock(code: string): void {
  void watchlist.update((list) => withoutCode(list, code));
}

export function moveStock(code: string, order: number): void {
  void watchlist.update((list) => withMove(list, code, order));
}
