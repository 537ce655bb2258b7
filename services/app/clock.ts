import * as z from 'zod/mini';

import { SECOND } from '@/domain/time';
import { createStored } from '@/services/storage/stored';

/** The relay's time less the device's. Stored, so that an offline start is right too. */
export const clockOffset = createStored({ key: 'clock-offset', version: 1, schema: z.number(), fallback: 0 });

/** The time by the relay's clock. Use it, never the device's, for anything about the market. */
export function now(): number {
  return Date.now() + clockOffset.get();
}

/** The relay stamped a reply, to the second, some time after `sentAt` (device time). Adjusts only on disagreement. */
export function correctClock(relayTime: number, sentAt: number): void {
  const tooSlow = now() < relayTime;
  const tooFast = sentAt + clockOffset.get() >= relayTime + SECOND;
  if (tooSlow || tooFast) void clockOffset.set(relayTime + SECOND / 2 - Date.now());
}
