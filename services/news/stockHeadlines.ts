import * as z from 'zod/mini';

import { headlineSchema, MAX_CODES, type Headline } from '@/domain/contract';
import { newestFirst, nextHeadlineRefresh } from '@/domain/news';
import { HOUR } from '@/domain/time';
import { rowsOf } from '@/integrations/relay/client';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';

const rows = rowsOf(headlineSchema);
export const SPREAD = Math.random();

let lastAsked = '';

/**
 * The latest headline of each stock in the id, a list of codes. Null from a relay that ignores `?codes=`: it sends
 * the whole day and marks no filler, so it is asked again only rarely.
 */
export const stockHeadlinesResource: Resource<Headline[] | null> = {
  name: 'stock-headlines',
  schema: z.nullable(rows),
  async load(id) {
    lastAsked = id;
    const codes = id.split(',');
    const ask = (batch: string[]) => askRelay(`/news?codes=${batch.join(',')}&latest=1`, rows);
    const reply = await ask(codes.slice(0, MAX_CODES));
    if (reply.data.some(({ storyId }) => storyId === null)) return { ...reply, data: null };
    // A guest beside a full list is the one case that needs a second request.
    const rest = codes.length > MAX_CODES ? (await ask(codes.slice(MAX_CODES))).data : [];
    return { ...reply, data: [...reply.data, ...rest].sort(newestFirst) };
  },
  refreshAt: ({ data, askedAt }) => nextHeadlineRefresh(askedAt + (data ? 0 : 2 * HOUR), SPREAD),
  worthKeeping: (id) => id === lastAsked,
};
