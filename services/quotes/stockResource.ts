import * as z from 'zod/mini';

import { MAX_CODES } from '@/domain/contract';
import type { Reply } from '@/services/relay/ask';
import { keyOf, queryClient, type Resource } from '@/services/relay/queryClient';

import { wantedCodes } from './wantedCodes';

/** By stock code. */
export type ByCode<Row> = Record<string, Row>;

interface StockResourceOptions<Row> extends Pick<Resource<ByCode<Row>>, 'name' | 'refreshAt'> {
  row: z.ZodMiniType<Row>;
  /** One request, for 1 to 30 codes. */
  ask(codes: string[]): Promise<Reply<Row[]>>;
}

/**
 * A row for each wanted stock, in one query, so that editing the list never blanks the other rows. A reply that
 * leaves a stock out keeps its last row, and a new stock is asked for at once.
 */
export function createStockResource<Row extends { code: string }>({
  name,
  row,
  ask,
  refreshAt,
}: StockResourceOptions<Row>): Resource<ByCode<Row>> {
  let askedCodes: string[] = [];
  const hasUnaskedCode = (): boolean => wantedCodes.get().some((code) => !askedCodes.includes(code));

  // If a request is under way, `refreshAt` sends the next right after it.
  wantedCodes.subscribe(() => {
    if (hasUnaskedCode()) void queryClient.invalidateQueries({ queryKey: keyOf({ name }) }, { cancelRefetch: false });
  });

  return {
    name,
    schema: z.record(z.string(), row),
    async load(_, held) {
      const codes = (askedCodes = wantedCodes.get());
      // A guest beside a full list is the one case that needs a second request.
      const batches = [codes.slice(0, MAX_CODES), codes.slice(MAX_CODES)].filter((batch) => batch.length > 0);
      const replies = await Promise.all(batches.map((batch) => ask(batch)));
      const { sample, askedAt } = replies[0]!;
      const kept = held?.sample === sample ? Object.values(held.data) : [];
      const known = [...kept, ...replies.flatMap(({ data }) => data)].filter(({ code }) => codes.includes(code));
      return { data: Object.fromEntries(known.map((entry) => [entry.code, entry])), sample, askedAt };
    },
    refreshAt: (reply) => (hasUnaskedCode() ? reply.askedAt : refreshAt(reply)),
    isIdle: () => wantedCodes.get().length === 0,
    addsTo: (held, reply) => Object.keys(reply).some((code) => !held[code]),
  };
}
