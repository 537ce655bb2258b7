import type * as z from 'zod/mini';

import { getFromRelay } from '@/integrations/relay/client';
import { clockOffset, correctClock, now } from '@/services/app/clock';

export interface Reply<Data> {
  data: Data;
  /** From the sample market: whatever shows it says "Sample data". */
  sample: boolean;
  /** When the request was sent, by the relay's clock. */
  askedAt: number;
}

/** Every request to the relay goes through here, and so keeps the app's clock right. */
export async function askRelay<Data>(path: string, schema: z.ZodMiniType<Data>): Promise<Reply<Data>> {
  const sentAt = Date.now();
  const [{ data, sample, relayTime }] = await Promise.all([getFromRelay(path, schema), clockOffset.load()]);
  correctClock(relayTime, sentAt);
  return { data, sample, askedAt: now() - (Date.now() - sentAt) };
}
