import { topIssuesSchema, type TopIssues } from '@/domain/contract';
import { nextHeadlineRefresh } from '@/domain/news';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { TURN } from '@/services/relay/turn';

export const topIssuesResource: Resource<TopIssues> = {
  name: 'top-issues',
  schema: topIssuesSchema,
  load: () => askRelay('/top-issues', topIssuesSchema),
  refreshAt: ({ askedAt }) => nextHeadlineRefresh(askedAt, TURN),
};
