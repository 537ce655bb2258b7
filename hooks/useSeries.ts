import { useEffect, useState } from 'react';

import { readTime } from '@/domain/age';
import { seriesStatus, type SeriesStatus } from '@/domain/chart';
import type { IndexSeries } from '@/domain/contract';
import { now } from '@/services/app/clock';
import { online } from '@/services/app/state';
import { chartChoice, MAIN_INSTRUMENTS } from '@/services/charts/choice';
import { seriesResource } from '@/services/charts/series';
import { restoreReplies } from '@/services/relay/savedReplies';

import { useNow } from './useNow';
import { useResources, type ResourceState } from './useResource';
import { useValue } from './useValue';

export interface SeriesState extends ResourceState<IndexSeries> {
  /** Of the last value; DELAYED while there is none. */
  status: SeriesStatus;
  updatedAt: number | undefined;
  now: number;
}

/** True once the remembered choice and the saved series have been read, so that the first chart is the right one. */
export function useChartsRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.all([chartChoice.load(), restoreReplies(seriesResource)]).then(() => setRestored(true));
  }, []);
  return restored;
}

/** A year of one instrument. The main five are held too, for instant switches and for offline use. */
export function useSeries(symbol: string): SeriesState {
  const held = [...new Set([...MAIN_INSTRUMENTS, symbol])];
  const states = useResources(seriesResource, held);
  const state = states[held.indexOf(symbol)]!;
  const series = state.reply?.data;
  const { status, until } = series ? seriesStatus(series, now()) : { status: 'DELAYED' as const, until: Infinity };
  const following = useValue(online) && !state.failing;

  return {
    ...state,
    status: status === 'OPEN' && !following ? 'QUIET' : status,
    updatedAt: (series && readTime(series)) ?? undefined,
    now: useNow([until]),
    refresh: () => Promise.all(states.map(({ refresh }) => refresh())),
  };
}
