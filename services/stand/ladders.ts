import * as z from 'zod/mini';

import { parseCode, pivotSchema, rowsOf, type Pivot } from '@/domain/contract';
import { nextLadderRefresh } from '@/domain/stand';
import { failureOf } from '@/integrations/relay/client';
import type { HeldLadder } from '@/presenters/ladder';
import { createOnDemandResource, firstCode } from '@/services/quotes/onDemandResource';
import { askRelay, type Reply } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { refresh } from '@/services/relay/resources';
import { TURN } from '@/services/relay/turn';

/** One stock's ladder: all that a relay without `/pivots` offers, and the form in which the first release saved it. */
export const pivotResource: Resource<Pivot> = {
  name: 'pivots',
  schema: pivotSchema,
  load: (code) => askRelay(`/pivot?code=${code}`, pivotSchema),
  refreshAt: ({ data, askedAt }) => nextLadderRefresh(data, askedAt, TURN),
};

async function askPivots(codes: string[]): Promise<Reply<Pivot[]>> {
  try {
    return await askRelay(`/pivots?codes=${codes.join(',')}`, rowsOf(pivotSchema));
  } catch (error) {
    if (failureOf(error) !== 'NOT_OFFERED') throw error;
    const results = await Promise.allSettled(codes.map((code) => pivotResource.load(code, undefined)));
    const replies = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    if (!replies[0]) throw error;
    return { ...replies[0], data: replies.map(({ data }) => data) };
  }
}

export const laddersResource = createOnDemandResource<HeldLadder>({
  name: 'ladders',
  row: z.object({ ...pivotSchema.shape, askedAt: z.number() }),
  async ask(codes) {
    const reply = await askPivots(codes);
    return { ...reply, data: reply.data.map((pivot) => ({ ...pivot, askedAt: reply.askedAt })) };
  },
  dueAt: (ladder) => nextLadderRefresh(ladder, ladder.askedAt, TURN),
});

/** So that Stand mode's first frame has its ladder. */
export function askAheadForLadders(linkedCode: string): void {
  firstCode.set(parseCode(linkedCode));
  void refresh(laddersResource);
}
