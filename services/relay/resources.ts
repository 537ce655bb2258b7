import { queryOptions, type Query, type QueryState, type UseQueryOptions } from '@tanstack/react-query';

import { backoff } from '@/domain/refresh';
import { MINUTE } from '@/domain/time';
import { now } from '@/services/app/clock';

import type { Reply } from './ask';
import { keyOf, queryClient, type Resource } from './queryClient';
import { restoreReplies, saveRepliesSoon } from './savedReplies';

const failuresInARow = new Map<string, number>();

export function heldReply<Data>(resource: Resource<Data>, id?: string): Reply<Data> | undefined {
  return queryClient.getQueryData(keyOf(resource, id));
}

/** Sample and real data are never held side by side. */
function dropOtherMarket(sample: boolean): void {
  const others = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => (state.data as Reply<unknown> | undefined)?.sample === !sample });
  others.forEach((query) => query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' }));
}

async function load<Data>(resource: Resource<Data>, id: string): Promise<Reply<Data>> {
  const hash = keyOf(resource, id).join();
  await restoreReplies(resource);
  try {
    const reply = await resource.load(id, heldReply(resource, id));
    failuresInARow.delete(hash);
    dropOtherMarket(reply.sample);
    saveRepliesSoon(resource);
    return reply;
  } catch (error) {
    failuresInARow.set(hash, (failuresInARow.get(hash) ?? 0) + 1);
    throw error;
  }
}

/** Milliseconds until the next request is due; zero or less when it is due now. */
function dueIn<Data>(resource: Resource<Data>, id: string, state: QueryState<Reply<Data>>): number {
  const failures = failuresInARow.get(keyOf(resource, id).join());
  if (failures) return Math.min(backoff(failures), state.errorUpdatedAt + backoff(failures) - Date.now());
  // A reply from the future means that the clock was set back since.
  if (!state.data || state.dataUpdatedAt === 0 || state.data.askedAt > now() + MINUTE) return 0;
  return resource.refreshAt(state.data) - now();
}

/** Goes by the screens' own pace and back-off, so a task that asks first adds no request while one is polling. */
export function isDue<Data>(resource: Resource<Data>, id = ''): boolean {
  const state = queryClient.getQueryState<Reply<Data>>(keyOf(resource, id));
  return !state || dueIn(resource, id, state) <= 0;
}

type ResourceOptions<Data> = UseQueryOptions<Reply<Data>, Error, Reply<Data>, [string, string]>;

/** The wait is worked out from the shared query, so any number of observers make one request a tick. */
export function resourceOptions<Data>(resource: Resource<Data>, id = ''): ResourceOptions<Data> {
  type ResourceQuery = Query<Reply<Data>, Error, Reply<Data>, [string, string]>;
  return queryOptions({
    queryKey: keyOf(resource, id),
    queryFn: () => load(resource, id),
    staleTime: Infinity,
    refetchOnMount: ({ state }: ResourceQuery) => (dueIn(resource, id, state) <= 0 ? 'always' : true),
    refetchInterval: ({ state }: ResourceQuery) =>
      state.fetchStatus === 'idle' && Math.max(1, dueIn(resource, id, state)),
    // The screens' hooks unsubscribe in the background; a live card that is kept running does not.
    refetchIntervalInBackground: true,
  });
}

/** Asks now, joining a request already under way. Gives the last good reply when that fails. Never rejects. */
export async function refresh<Data>(resource: Resource<Data>, id = ''): Promise<Reply<Data> | undefined> {
  await queryClient.prefetchQuery({ queryKey: keyOf(resource, id), queryFn: () => load(resource, id), staleTime: 0 });
  return heldReply(resource, id);
}
