import * as z from 'zod/mini';

import { codeSchema, headlineSchema, rowsOf } from '@/domain/contract';
import { latestAbout, nextHeadlineRefresh } from '@/domain/news';
import { HOUR } from '@/domain/time';
import { createStockResource } from '@/services/quotes/stockResource';
import { askRelay } from '@/services/relay/ask';
import { TURN } from '@/services/relay/turn';

const rows = rowsOf(headlineSchema);

/** A relay that ignores `?codes=` sends the whole day and marks no filler. Its reply is not used, and rarely asked for. */
const WAIT_WHEN_NOT_OFFERED = 2 * HOUR;

/** Each wanted stock's latest headline. */
export const stockHeadlinesResource = createStockResource({
  name: 'stock-headlines',
  row: z.object({ code: codeSchema, headline: z.nullable(headlineSchema), offered: z.boolean() }),
  async ask(codes) {
    const reply = await askRelay(`/news?codes=${codes.join(',')}&latest=1`, rows);
    const offered = reply.data.every(({ storyId }) => storyId !== null);
    const headlines = offered ? reply.data : [];
    return { ...reply, data: codes.map((code) => ({ code, headline: latestAbout(headlines, code) ?? null, offered })) };
  },
  refreshAt({ data, askedAt }) {
    const wait = Object.values(data).every(({ offered }) => offered) ? 0 : WAIT_WHEN_NOT_OFFERED;
    return nextHeadlineRefresh(askedAt + wait, TURN);
  },
});
