import { hoursOn } from '@/domain/age';
import type { SeriesPoint } from '@/domain/contract';
import type { Yield } from '@/domain/indicators';
import { mergePoints } from '@/domain/series';

import type { Portal, PortalHost } from './client';
import { FX_CODE, OIL_CODE, toInstrumentRow, type InstrumentRow } from './instruments';
import { fieldsOf, readRows, toDate, toInstant, toPositive, type Fields, type Miss } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

/** The portal refuses a larger page. */
const PAGE_SIZE = 60;

/** A table of daily closes, newest first. */
export interface CloseTable {
  host: PortalHost;
  /** Ends ready for one more query parameter. */
  path: string;
  /** Whether a row is of a session that has not ended, where the table can tell. */
  isRunning?: (row: Fields) => boolean;
}

export const usIndexTable = (code: string): CloseTable => ({ host: 'api', path: `/index/${code}/price?` });

function rateTable(category: string, code: string): CloseTable {
  const query = new URLSearchParams({ category, reutersCode: code });
  return { host: 'mobile', path: `/front-api/marketIndex/prices?${query}&` };
}

/** Such a table's newest row has the time of its last trade. */
const struckBeforeClose =
  (market: 'korea' | 'oil') =>
  (row: Fields): boolean => {
    const [date, struckAt] = [toDate(row.localTradedAt), toInstant(row.localTradedAt)];
    return date !== null && struckAt !== null && struckAt < (hoursOn(market, date)?.end ?? 0);
  };
const bondTable = (code: string): CloseTable => ({ ...rateTable('bond', code), isRunning: struckBeforeClose('korea') });

const OIL_TABLE: CloseTable = { ...rateTable('energy', OIL_CODE), isRunning: struckBeforeClose('oil') };
export const FX_TABLE = rateTable('exchange', FX_CODE);

export const YIELD_TABLES: Record<Yield, CloseTable> = {
  corporate3y: rateTable('domesticInterest', 'KFIA103009'),
  treasury2y: bondTable('KR2YT=RR'),
  treasury3y: bondTable('KR3YT=RR'),
  treasury10y: bondTable('KR10YT=RR'),
};

async function fetchPage(
  portal: Portal,
  table: CloseTable,
  page: number,
  size: number,
): Promise<{ rows: unknown[]; isFull: boolean }> {
  const reply = await portal.get(table.host, `${table.path}page=${page}&pageSize=${size}`);
  const list = Array.isArray(reply) ? reply : fieldsOf(reply).result;
  if (!Array.isArray(list)) throw new SourceError('the reply has no list of closes (result)');
  const ended = page === 1 && table.isRunning?.(fieldsOf(list[0])) ? list.slice(1) : list;
  if (page === 1 && ended.length === 0) throw new SourceError('the reply has no closes');
  return { rows: ended, isFull: list.length >= size };
}

/** The date as it is written: in KST, a US close would move to the next day. */
function toClose(row: Fields, miss: Miss): SeriesPoint | null {
  const date = toDate(row.localTradedAt) ?? miss('localTradedAt');
  const value = toPositive(row.closePrice) ?? miss('closePrice');
  return date && value ? { date, value } : null;
}

/** Oil's last settled session, with the portal's own change: across a contract roll, two closes mislead. */
export async function fetchOilSettlement(portal: Portal, warn: Warn): Promise<InstrumentRow> {
  const { rows } = await fetchPage(portal, OIL_TABLE, 1, 10);
  return readRows(rows.slice(0, 1), 'closes', warn, toInstrumentRow)[0]!;
}

/** The newest `count` closes or more, oldest first. A page that fails, fails them all: a chart must not have a hole. */
export async function fetchCloses(
  portal: Portal,
  table: CloseTable,
  count: number,
  warn: Warn,
): Promise<SeriesPoint[]> {
  const size = Math.min(count, PAGE_SIZE);
  const first = await fetchPage(portal, table, 1, size);
  const morePages = first.isFull ? Math.ceil(count / size) - 1 : 0;
  const older = await Promise.all(
    Array.from({ length: morePages }, (_, index) => fetchPage(portal, table, index + 2, size)),
  );
  if (older.some(({ isFull }, index) => !isFull && older[index + 1]?.rows.length)) {
    throw new SourceError('a page in the middle of the closes is short');
  }
  return mergePoints(...[...older, first].map(({ rows }) => readRows(rows, 'closes', warn, toClose)));
}
