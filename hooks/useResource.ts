import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { Failure } from '@/integrations/relay/client';
import type { Reply } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { lastFailure, refresh, resourceOptions } from '@/services/relay/resources';

import { useVisible } from './useVisible';

export interface ResourceState<Data> {
  /** The last good reply, from this run or an earlier one. */
  reply: Reply<Data> | undefined;
  /** The latest request failed. It stays true while the next one is under way. */
  failing: boolean;
  /** Why, while it is failing. */
  failure: Failure | undefined;
  refresh: () => Promise<unknown>;
}

/** Several ids of one resource, kept fresh while the screen is visible. */
export function useResources<Data>(resource: Resource<Data>, ids: readonly string[]): ResourceState<Data>[] {
  const results: UseQueryResult<Reply<Data>>[] = useQueries({
    queries: ids.map((id) => resourceOptions(resource, id)),
    subscribed: useVisible(),
  });
  return results.map(({ data, errorUpdatedAt, dataUpdatedAt }, index) => ({
    reply: data,
    failing: errorUpdatedAt > dataUpdatedAt,
    failure: errorUpdatedAt > dataUpdatedAt ? lastFailure(resource, ids[index]) : undefined,
    refresh: () => refresh(resource, ids[index]),
  }));
}

export function useResource<Data>(resource: Resource<Data>, id = ''): ResourceState<Data> {
  return useResources(resource, [id])[0]!;
}
