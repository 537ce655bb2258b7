import type { Language } from '@/domain/contract';
import type { Glance } from '@/domain/glance';
import type { Watchlist } from '@/domain/watchlist';
import { presentGlance, type Surface } from '@/presenters/glance';

import { clockOffset, now } from './clock';
import { languageFor, languagePreference } from './languagePreference';
import { queryClient } from './queryClient';
import { quotesResource } from './quotes';
import { heldReply, isDue, refresh } from './resources';
import { restoreReplies } from './savedReplies';
import { storageProblems } from './storageProblems';
import { watchlist } from './watchlist';

/**
 * Reads what widgets and card are made of, which a task with no screen has to do for itself.
 * False while the watchlist cannot be read: it then looks empty, and nothing may be drawn from that.
 */
export async function loadGlanceSource(): Promise<boolean> {
  await Promise.all([restoreReplies(quotesResource), watchlist.load(), languagePreference.load(), clockOffset.load()]);
  return !storageProblems.get().some(({ subject, kind }) => subject === 'watchlist' && kind === 'READ_FAILED');
}

export function glanceLanguage(): Language {
  return languageFor(languagePreference.get());
}

export function glanceOf(surface: Surface, stocks: Watchlist): Glance {
  const { data: quotes = {}, sample = false } = heldReply(quotesResource) ?? {};
  return presentGlance({ surface, stocks, quotes, sample, now: now(), language: glanceLanguage() });
}

export async function refreshQuotesIfDue(): Promise<void> {
  if (isDue(quotesResource)) await refresh(quotesResource);
}

export function onQuotes(listener: () => void): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.queryKey[0] !== quotesResource.name) return;
    if (event.action.type === 'success' || event.action.type === 'error') listener();
  });
}
