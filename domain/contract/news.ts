import * as z from 'zod/mini';

import { codeSchema, instantSchema, orNull } from './fields';

export const headlineSchema = z.object({
  /** A hash of the link. */
  id: z.string(),
  outlet: z.string(),
  title: z.string(),
  link: z.string().check(z.regex(/^https?:\/\//)),
  publishedAt: instantSchema,
  /** Shared by headlines of nearly the same wording. */
  clusterId: z.string(),
  codes: z.catch(z.array(codeSchema), []),
  /** Shared by the clusters that report one event. Null from a relay that knows only clusters. */
  storyId: orNull(z.string()),
  /** A routine notice: an obituary, an appointment, a table or a photo caption. */
  filler: z.catch(z.boolean(), false),
});
export type Headline = z.infer<typeof headlineSchema>;

/** The `since` of a phone that holds no edition. */
export const NO_EDITION = '0';

/** What turns the edition that a phone holds into the relay's. */
export const newsChangesSchema = z.object({
  /** A hash of all the headlines, so it means the same on every relay. The next request's `since`. */
  edition: z.string(),
  /** The relay does not know the edition asked about, so `headlines` is the whole list. */
  whole: z.boolean(),
  /** New, edited or regrouped; newest first. */
  headlines: z.array(headlineSchema),
  /** The ids of headlines that are no longer listed. */
  removed: z.array(z.string()),
  /** The last good read of any feed. */
  fetchedAt: orNull(instantSchema),
});
export type NewsChanges = z.infer<typeof newsChangesSchema>;

export const topIssuesSchema = z.object({
  /** Highest rank first. `outlets` counts distinct outlets. */
  issues: z.array(z.object({ storyId: z.string(), lead: headlineSchema, outlets: z.int() })),
  /** The last good read of any feed. */
  fetchedAt: orNull(instantSchema),
});
export type TopIssues = z.infer<typeof topIssuesSchema>;
