import * as z from 'zod/mini';

import { codeSchema, dateSchema, instantSchema, orNull } from './fields';
import { venueSchema } from './stocks';

const pointSchema = z.object({ time: z.string().check(z.regex(/^\d\d:\d\d$/)), price: z.number().check(z.gt(0)) });
export type IntradayPoint = z.infer<typeof pointSchema>;

/** A stock's line for one trading day: NXT's pre-market until the open, then KRX's regular session and the evening. */
export const intradaySchema = z.object({
  code: codeSchema,
  date: dateSchema,
  /**
   * In order: the last trade up to the end of that KST minute. From a session's first trade on there is a point at
   * every five-minute mark, and one for the latest minute, so a mark that is missing is not known.
   */
  points: z.array(pointSchema),
  /** Whose trades the points after the regular session are. Null while there are none. */
  eveningVenue: orNull(venueSchema),
  /** The read that the line is complete up to. */
  fetchedAt: orNull(instantSchema),
});
export type Intraday = z.infer<typeof intradaySchema>;
