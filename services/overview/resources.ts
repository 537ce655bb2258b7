import { flowsSchema, todaySchema, type Flows, type TodayBrief } from '@/domain/contract';
import { nextOverviewRefresh } from '@/domain/overview';
import { askRelay, type Reply } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { createObservable } from '@/services/state/observable';

/** The last brief that came from the relay in this run. A saved one never passes through here. */
export const receivedBrief = createObservable<Reply<TodayBrief> | null>(null);

export const todayResource: Resource<TodayBrief> = {
  name: 'today',
  schema: todaySchema,
  async load() {
    const reply = await askRelay('/today', todaySchema);
    receivedBrief.set(reply);
    return reply;
  },
  refreshAt: ({ askedAt }) => nextOverviewRefresh(askedAt),
};

export const flowsResource: Resource<Flows> = {
  name: 'flows',
  schema: flowsSchema,
  load: () => askRelay('/flows', flowsSchema),
  refreshAt: ({ askedAt }) => nextOverviewRefresh(askedAt),
};
