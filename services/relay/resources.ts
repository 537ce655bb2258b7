import { queryOptions, type Query, type QueryState, type UseQueryOptions } from '@tanstack/react-query';

import { backoff } from '@/domain/refresh';
import { MINUTE } from '@/domain/time';
import { failureOf, type Failure } from '@/integrations/relay/client';
import { now } from '@/services/app/clock';

import type { Reply } from './ask';
import { keyOf, queryClient, type Resource } from './queryClient';
import { restoreReplies, saveRepliesSoon } from './savedReplies';

/** By query. `at` is monotonic time, so a change of the clock does not move a retry. */
const failures = new Map<string, { inARow: number; at: number; failure: Failure }>();

export function heldReply<Data>(resource: Resource<Data>, id?: string): Reply<Data> | undefined {
  return queryClient.getQueryData(keyOf(resource, id));
}

export function lastFailure<Data>(resource: Resource<Data>, id?: string): Failure | undefined {
  return failures.get(keyOf(resource, id).join())?.failure;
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
    const held = heldReply(resource, id);
    const reply = await resource.load(id, held);
    failures.delete(hash);
    dropOtherMarket(reply.sample);
    saveRepliesSoon(resource, !held || (resource.addsTo?.(held.data, reply.data) ?? false));
    return reply;
  } catch (error) {
    failures.set(hash, {
      inARow: (failures.get(hash)?.inARow ?? 0) + 1,
      at: performance.now(),
      failure: failureOf(error),
    });
    throw error;
  }
}

/** Milliseconds until the next request is due; zero or less when it is due now. */
function dueIn<Data>(resource: Resource<Data>, id: string, state: QueryState<Reply<Data>>): number {
  const failed = failures.get(keyOf(resource, id).join());
  if (failed) return failed.at + backoff(failed.inARow) - performance.now();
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
    enabled: () => !resource.isIdle?.(),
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
  const query = { queryKey: keyOf(resource, id), queryFn: () => load(resource, id), staleTime: 0 };
  if (!resource.isIdle?.()) await queryClient.prefetchQuery(query);
  return heldReply(resource, id);
}
