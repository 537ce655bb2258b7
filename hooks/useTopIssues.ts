import { isInWindow, type Issue } from '@/domain/news';
import { topIssuesResource } from '@/services/news/topIssues';

import { useNow } from './useNow';
import { useResource } from './useResource';

export interface TopIssuesState {
  /** Highest rank first. None while loading, and from a relay that lacks them. */
  issues: Issue[];
  /** The last good read of any feed. */
  fetchedAt: string | null;
  refresh: () => Promise<unknown>;
}

export function useTopIssues(): TopIssuesState {
  const { reply, refresh } = useResource(topIssuesResource);
  const now = useNow();
  const issues = reply?.data.issues.filter(({ lead }) => isInWindow(lead, now)) ?? [];
  return { issues, fetchedAt: reply?.data.fetchedAt ?? null, refresh };
}
