import * as z from 'zod/mini';

import { stockSchema } from '@/domain/contract';
import { INVESTORS } from '@/domain/overview';
import { createStored } from '@/services/storage/stored';

const schema = z.object({ market: stockSchema.shape.market, investor: z.enum(INVESTORS) });

/** The market that Flows shows, and whose buying of the saved stocks. */
export const flowsChoice = createStored<z.infer<typeof schema>>({
  key: 'flows-choice',
  version: 1,
  schema,
  fallback: { market: 'KOSPI', investor: 'foreignNet' },
});
