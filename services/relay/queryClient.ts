import { QueryClient } from '@tanstack/react-query';
import type * as z from 'zod/mini';

import type { Reply } from './ask';

/** One kind of relay data. It is cached, and saved for offline use, under `[name]` or `[name, id]`. */
export interface Resource<Data> {
  name: string;
  /** Checks what comes back from the device's storage. */
  schema: z.ZodMiniType<Data>;
  load(id: string, held: Reply<Data> | undefined): Promise<Reply<Data>>;
  /** When a reply is due to be replaced, by the relay's clock. */
  refreshAt(reply: Reply<Data>): number;
  /** There is nothing to ask for, so no request is made. */
  isIdle?(): boolean;
  /** Whether a reply has something that the held one has no copy of, and so is saved without delay. */
  addsTo?(held: Data, reply: Data): boolean;
  /** Bounds a resource whose ids are open-ended. */
  worthKeeping?(id: string): boolean;
}

export function keyOf({ name }: { name: string }, id = ''): [string, string] {
  return [name, id];
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The last value must outlive a long holiday.
      gcTime: Infinity,
      // Failures are paced by the refetch interval instead.
      retry: false,
      // The device's idea of "offline" can be wrong, so a request is always tried.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: false,
    },
  },
});
