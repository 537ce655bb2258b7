import * as z from 'zod/mini';

import { quoteSchema, type Quote } from '@/domain/contract';
import { MINUTE } from '@/domain/time';
import { askQuotes } from '@/services/quotes/quotes';
import type { Resource } from '@/services/relay/queryClient';

/** Asks the relay about codes that the table lacks, such as a new listing's. No quote means no such stock. */
export const codeLookupResource: Resource<Quote[]> = {
  name: 'code-lookup',
  schema: z.array(quoteSchema),
  load: (codes) => askQuotes(codes.split(',')),
  refreshAt: ({ askedAt }) => askedAt + 5 * MINUTE,
  worthKeeping: () => false,
};
