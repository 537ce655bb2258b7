import * as z from 'zod/mini';

import { dateSchema, stockSchema } from '@/domain/contract';

import table from './table.json';

export const listingTableSchema = z.object({
  /** True for the portal's full table; false for the starter of well-known stocks. */
  complete: z.boolean(),
  /** The day the table was written. */
  asOf: dateSchema,
  /** Best-known first: search keeps this order among equal matches. */
  stocks: z.array(stockSchema),
});
export type ListingTable = z.infer<typeof listingTableSchema>;

/** The table in the bundle. A test checks it against the schema, so that no launch has to. */
export const BUNDLED_TABLE = table as ListingTable;

export const STARTER_LISTING = BUNDLED_TABLE.stocks;
