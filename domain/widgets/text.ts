import * as z from 'zod/mini';

import { codeSchema } from '@/domain/contract';

// iOS keeps this text in UserDefaults, which rejects null. What does not apply is an empty string.

/** How one stock reads from some time on. */
const rowTextSchema = z.object({
  /** Epoch milliseconds by the relay's clock. Zero for a row's first text. */
  from: z.number(),
  name: z.string(),
  price: z.string(),
  changePct: z.string(),
  /** Of the price and the change. */
  color: z.string(),
  delayed: z.boolean(),
  /** The session, or "Delayed". */
  label: z.string(),
  time: z.string(),
  labelColor: z.string(),
  spoken: z.string(),
});
export type RowText = z.infer<typeof rowTextSchema>;

const rowSchema = z.object({
  code: codeSchema,
  url: z.string(),
  /** The quote's own time in epoch milliseconds. Zero with no quote. */
  quotedAt: z.number(),
  /** "Sample data", or empty. */
  sample: z.string(),
  /** In order. The text is read long after it is written, so it comes with its own future. */
  looks: z.array(rowTextSchema),
});
export type SnapshotRow = z.infer<typeof rowSchema>;

export const widgetReplySchema = z.object({
  rows: z.array(rowSchema),
  /** The times at which some row takes its next text. */
  changes: z.array(z.number()),
});

/** Everything that a widget or the live card draws. */
export interface Snapshot extends z.infer<typeof widgetReplySchema> {
  empty: { text: string; url: string };
  colors: { background: string; text: string; caution: string };
}

export function changesOf(rows: SnapshotRow[]): number[] {
  const times: number[] = [];
  for (const { looks } of rows) for (const { from } of looks) if (from !== 0 && !times.includes(from)) times.push(from);
  return times.sort((a, b) => a - b);
}
