import type { Language } from '@/domain/contract';
import type { Watchlist } from '@/domain/watchlist';
import type { Snapshot } from '@/domain/widgets';
import { presentSnapshot, type Surface } from '@/presenters/snapshot';
import { clockOffset, now } from '@/services/app/clock';
import { languageFor, languagePreference } from '@/services/app/languagePreference';
import { quotesResource } from '@/services/quotes/quotes';
import { queryClient } from '@/services/relay/queryClient';
import { heldReply, isDue, refresh } from '@/services/relay/resources';
import { restoreReplies } from '@/services/relay/savedReplies';
import { storageProblems } from '@/services/storage/problems';
import { watchlist } from '@/services/watchlist/watchlist';

import { widgetChoices } from './choices';

/**
 * Reads what widgets and card are made of, which a task with no screen has to do for itself.
 * False while the watchlist cannot be read: it then looks empty, and nothing may be drawn from that.
 */
export async function loadSnapshotSource(): Promise<boolean> {
  const stored = [watchlist, widgetChoices, languagePreference, clockOffset];
  await Promise.all([restoreReplies(quotesResource), ...stored.map((value) => value.load())]);
  return !storageProblems.get().some(({ subject, kind }) => subject === 'watchlist' && kind === 'READ_FAILED');
}

export function snapshotLanguage(): Language {
  return languageFor(languagePreference.get());
}

export function snapshotOf(surface: Surface, stocks: Watchlist): Snapshot {
  const { data: quotes = {}, sample = false } = heldReply(quotesResource) ?? {};
  return presentSnapshot({ surface, stocks, quotes, sample, now: now(), language: snapshotLanguage() });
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
