import * as z from 'zod/mini';

import { codeSchema, instantSchema } from './fields';

export const headlineSchema = z.object({
  /** A hash of the link. */
  id: z.string(),
  outlet: z.string(),
  title: z.string(),
  link: z.string().check(z.regex(/^https?:\/\//)),
  publishedAt: instantSchema,
  clusterId: z.string(),
  codes: z.catch(z.array(codeSchema), []),
});
export type Headline = z.infer<typeof headlineSchema>;
