import { replaceEqualDeep } from '@tanstack/react-query';

import { createObservable, type Observable } from '@/services/state/observable';
import { watchlist } from '@/services/watchlist/watchlist';

/** A stock that Stand mode was opened at, though it is not in the watchlist. */
export const guestCode = createObservable<string | null>(null);

const codes = createObservable<string[]>([]);

function follow(): void {
  const guest = guestCode.get();
  const all = new Set([...watchlist.get().map(({ code }) => code), ...(guest ? [guest] : [])]);
  codes.set(replaceEqualDeep(codes.get(), [...all]));
}

watchlist.subscribe(follow);
guestCode.subscribe(follow);
follow();

/** The saved stocks and the guest. */
export const wantedCodes: Observable<string[]> = codes;
