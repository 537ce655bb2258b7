import * as z from 'zod/mini';

import {
  headlineSchema,
  instantSchema,
  newsChangesSchema,
  NO_EDITION,
  orNull,
  rowsOf,
  type Headline,
} from '@/domain/contract';
import { applyChanges, FEED_INTERVAL } from '@/domain/news';
import { askRelay } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';

export interface News {
  edition: string;
  /** Newest first. */
  headlines: Headline[];
  /** The last good read of any feed, where the relay says. */
  fetchedAt: string | null;
}

const rows = rowsOf(headlineSchema);

/** A relay that knows no editions ignores `since` and sends a plain list, which is also how earlier apps saved it. */
const plainList = z.pipe(
  rows,
  z.transform((headlines) => ({ edition: NO_EDITION, whole: true, headlines, removed: [], fetchedAt: null })),
);
const changesSchema = z.union([z.extend(newsChangesSchema, { headlines: rows }), plainList]);

export const newsResource: Resource<News> = {
  name: 'news',
  schema: z.union([z.object({ edition: z.string(), headlines: rows, fetchedAt: orNull(instantSchema) }), plainList]),
  async load(_, held) {
    const reply = await askRelay(`/news?since=${held?.data.edition ?? NO_EDITION}`, changesSchema);
    const { edition, fetchedAt } = reply.data;
    return { ...reply, data: { edition, fetchedAt, headlines: applyChanges(held?.data.headlines ?? [], reply.data) } };
  },
  refreshAt: ({ askedAt }) => askedAt + FEED_INTERVAL,
};
