import { adsRemoved } from './adsRemoved';
import { clockOffset } from './clock';
import { cyclePreference } from './cyclePreference';
import { languagePreference } from './languagePreference';
import { createObservable } from './observable';
import { quotesResource } from './quotes';
import { refresh } from './resources';
import { restoreReplies } from './savedReplies';
import { watchlist } from './watchlist';

/** True once the first screen can be drawn right: in its language, with its stocks and their saved quotes. */
export const started = createObservable(false);

/** Sends the first request while the rest of the app is still loading. */
export async function startUp(): Promise<void> {
  void refresh(quotesResource);
  const stored = [watchlist, languagePreference, adsRemoved, cyclePreference, clockOffset];
  await Promise.all([restoreReplies(quotesResource), ...stored.map((value) => value.load())]);
  started.set(true);
}
