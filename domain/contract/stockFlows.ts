import * as z from 'zod/mini';

import { codeSchema, dateSchema, figure, instantSchema, orNull } from './fields';

const daySchema = z.object({ date: dateSchema, foreignNet: figure, instNet: figure, indivNet: figure });

/** A stock's net buying, in shares. */
export const stockFlowsSchema = z.object({
  code: codeSchema,
  /** Five days, oldest first. */
  days: z.array(daySchema),
  fetchedAt: orNull(instantSchema),
});
export type StockFlows = z.infer<typeof stockFlowsSchema>;
