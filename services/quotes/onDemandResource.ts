import type * as z from 'zod/mini';

import { nextTry } from '@/domain/stand';
import { MINUTE } from '@/domain/time';
import { now } from '@/services/app/clock';
import type { Reply } from '@/services/relay/ask';
import type { Resource } from '@/services/relay/queryClient';
import { heldReply } from '@/services/relay/resources';
import { TURN } from '@/services/relay/turn';
import { createObservable } from '@/services/state/observable';

import { createStockResource, type ByCode } from './stockResource';
import { wantedCodes } from './wantedCodes';

/** The stock that is shown first. A relay that has to fetch rows does so in the order asked. */
export const firstCode = createObservable<string | null>(null);

interface OnDemandOptions<Row> {
  name: string;
  row: z.ZodMiniType<Row>;
  ask(codes: string[]): Promise<Reply<Row[]>>;
  /** When this row is to be replaced. */
  dueAt(row: Row): number;
}

/**
 * Rows that last for hours. A request names only the stocks that are new or due, and one that the relay leaves out,
 * or has nothing newer for, is asked for ever less often.
 */
export function createOnDemandResource<Row extends { code: string }>({
  ask,
  dueAt,
  ...options
}: OnDemandOptions<Row>): Resource<ByCode<Row>> {
  const asked = new Map<string, { at: number; tries: number }>();

  function nextAsk(code: string, rows: ByCode<Row> = {}): number {
    const [last, row] = [asked.get(code), rows[code]];
    // A request from the future means that the clock was set back since.
    if (!last || last.at > now() + MINUTE) return 0;
    return Math.max(row ? dueAt(row) : 0, nextTry(last.at, last.tries, TURN));
  }

  const resource: Resource<ByCode<Row>> = createStockResource({
    ...options,
    async ask(codes) {
      const held = heldReply(resource);
      const due = codes.filter((code) => !held || nextAsk(code, held.data) <= now());
      if (held && due.length === 0) return { data: [], sample: held.sample, askedAt: now() };
      const first = Math.max(0, due.indexOf(firstCode.get() ?? ''));
      const reply = await ask([...due.slice(first), ...due.slice(0, first)]);
      for (const code of due) {
        const settled = reply.data.some((row) => row.code === code && dueAt(row) > reply.askedAt + 2 * MINUTE);
        asked.set(code, { at: now(), tries: settled ? 0 : (asked.get(code)?.tries ?? 0) + 1 });
      }
      return reply;
    },
    refreshAt: ({ data }) => Math.min(...wantedCodes.get().map((code) => nextAsk(code, data))),
  });
  return resource;
}
