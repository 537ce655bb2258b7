import { resolve } from 'node:path';

import { writeFile } from 'atomically';
import { format, resolveConfig } from 'prettier';

import type { ListingTable } from '@/domain/listing';
import { kstDate } from '@/domain/time';
import { systemClock } from '@/server/src/clock';
import { messageOf } from '@/server/src/errors';
import { createDownload } from '@/server/src/providers/download';
import { createPortal } from '@/server/src/providers/portal/client';
import { fetchListing } from '@/server/src/providers/portal/listing';
import { readSettings } from '@/server/src/settings';

/** Replaces the table in the app's bundle with the portal's full one. An argument names another file to write. */
const TABLE_FILE = resolve(__dirname, '../domain/listing/table.json');
const file = process.argv[2] ?? TABLE_FILE;

/** The two markets have close to 4,000 shares and ETFs. A far shorter table must not pass for the full one. */
const LEAST_STOCKS = 2_000;

async function main(): Promise<void> {
  const portal = createPortal(createDownload(systemClock), systemClock, readSettings(process.env).portalUrl);
  const stocks = await fetchListing(portal, console.warn);
  if (stocks.length < LEAST_STOCKS) throw new Error(`the portal lists only ${stocks.length} stocks`);

  const table: ListingTable = { complete: true, asOf: kstDate(Date.now()), stocks };
  await writeFile(file, await format(JSON.stringify(table), { ...(await resolveConfig(TABLE_FILE)), parser: 'json' }));
  console.log(`Wrote ${stocks.length} stocks to ${file}.`);
}

main().catch((error: unknown) => {
  console.error(`The table is unchanged: ${messageOf(error)}`);
  process.exitCode = 1;
});
