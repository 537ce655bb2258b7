import { alertBriefSchema, type AlertBrief } from '@/domain/alerts';
import { flowsSchema, type Flows } from '@/domain/contract';
import { nextOverviewRefresh } from '@/domain/overview';

import { createObservable } from './observable';
import type { Resource } from './queryClient';
import { askRelay, type Reply } from './relay';

/** The last brief that came from the relay in this run. A saved one never passes through here. */
export const receivedBrief = createObservable<Reply<AlertBrief> | null>(null);

export const todayResource: Resource<AlertBrief> = {
  name: 'today',
  schema: alertBriefSchema,
  async load() {
    const reply = await askRelay('/today', alertBriefSchema);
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
