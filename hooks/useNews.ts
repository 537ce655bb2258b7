import type { Headline } from '@/domain/contract';
import { newsResource, type News } from '@/services/news/headlines';

import { useResource, type ResourceState } from './useResource';

export interface NewsState extends ResourceState<News> {
  headlines: Headline[] | undefined;
  /** The last good read of any feed, where the relay says. */
  updatedAt: number | undefined;
}

export function useNews(): NewsState {
  const state = useResource(newsResource);
  const { headlines, fetchedAt } = state.reply?.data ?? {};
  return { ...state, headlines, updatedAt: fetchedAt ? Date.parse(fetchedAt) : undefined };
}
