import { flowsSchema, todaySchema, type Flows, type TodayBrief } from '@/domain/contract';
import { nextRefresh } from '@/domain/refresh';
import { MINUTE, SECOND } from '@/domain/time';
import { askRelay, type Reply } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { TURN } from '@/services/relay/turn';
import { createObservable } from '@/services/state/observable';

const PACE = { trading: 30 * SECOND, closed: MINUTE, spread: 7 * SECOND };

const refreshAt = ({ askedAt }: Reply<unknown>): number => nextRefresh(PACE, askedAt, TURN);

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
  refreshAt,
};

/** KOSPI's flows have the empty id, under which the first release saved them. */
export const flowsResource: Resource<Flows> = {
  name: 'flows',
  schema: flowsSchema,
  load: (market) => askRelay(market ? `/flows?market=${market}` : '/flows', flowsSchema),
  refreshAt,
};
