import * as z from 'zod/mini';

import { codeSchema, dateSchema, instantSchema, orNull } from './fields';

const pointSchema = z.object({ time: z.string().check(z.regex(/^\d\d:\d\d$/)), price: z.number().check(z.gt(0)) });
export type IntradayPoint = z.infer<typeof pointSchema>;

export const intradaySchema = z.object({
  code: codeSchema,
  date: dateSchema,
  /** In order: the last trade before each five-minute mark, in KST. */
  points: z.array(pointSchema),
  fetchedAt: orNull(instantSchema),
});
export type Intraday = z.infer<typeof intradaySchema>;
