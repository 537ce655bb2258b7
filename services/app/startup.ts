import { adsRemoved } from '@/services/ads/adsRemoved';
import { quotesResource } from '@/services/quotes/quotes';
import { refresh } from '@/services/relay/resources';
import { restoreReplies } from '@/services/relay/savedReplies';
import { boardPreference } from '@/services/stand/boardPreference';
import { cyclePreference } from '@/services/stand/cyclePreference';
import { createObservable } from '@/services/state/observable';
import { sortPreference } from '@/services/watchlist/sortPreference';
import { watchlist } from '@/services/watchlist/watchlist';

import { clockOffset } from './clock';
import { languagePreference } from './languagePreference';

/** True once the first screen can be drawn right: in its language, with its stocks and their saved quotes. */
export const started = createObservable(false);

/** Sends the first request while the rest of the app is still loading. */
export async function startUp(): Promise<void> {
  void watchlist.load().then(() => refresh(quotesResource));
  const stored = [
    watchlist,
    sortPreference,
    languagePreference,
    adsRemoved,
    cyclePreference,
    boardPreference,
    clockOffset,
  ];
  await Promise.all([restoreReplies(quotesResource), ...stored.map((value) => value.load())]);
  started.set(true);
}
