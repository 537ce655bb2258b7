import * as z from 'zod/mini';

/** Set to `1` on every reply that comes from the sample market. */
export const SAMPLE_HEADER = 'X-Sample-Data';

export const errorSchema = z.object({ message: z.string() });

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
