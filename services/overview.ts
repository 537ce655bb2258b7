import { flowsSchema, todaySchema, type Flows, type TodayBrief } from '@/domain/contract';
import { nextOverviewRefresh } from '@/domain/overview';

import { createObservable } from './observable';
import type { Resource } from './queryClient';
import { askRelay, type Reply } from './relay';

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
