import type { SeriesPoint } from '@/domain/contract';
import type { Yield } from '@/domain/indicators';
import { mergePoints } from '@/domain/series';

import type { Portal, PortalHost } from './client';
import { FX_CODE } from './readings';
import { fieldsOf, readRows, toDate, toPositive } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

/** The portal refuses a larger page. */
const PAGE_SIZE = 60;

/** A table of daily closes, newest first. */
export interface CloseTable {
  host: PortalHost;
  /** Ends ready for one more query parameter. */
  path: string;
}

export const usIndexTable = (code: string): CloseTable => ({ host: 'api', path: `/index/${code}/price?` });

function rateTable(category: string, code: string): CloseTable {
  const query = new URLSearchParams({ category, reutersCode: code });
  return { host: 'mobile', path: `/front-api/marketIndex/prices?${query}&` };
}

export const FX_TABLE = rateTable('exchange', FX_CODE);

export const YIELD_TABLES: Record<Yield, CloseTable> = {
  corporate3y: rateTable('domesticInterest', 'KFIA103009'),
  treasury2y: rateTable('bond', 'KR2YT=RR'),
  treasury3y: rateTable('bond', 'KR3YT=RR'),
  treasury10y: rateTable('bond', 'KR10YT=RR'),
};

/** The newest `count` closes or more, oldest first. A page that fails, fails them all: a chart must not have a hole. */
export async function fetchCloses(
  portal: Portal,
  table: CloseTable,
  count: number,
  warn: Warn,
): Promise<SeriesPoint[]> {
  const size = Math.min(count, PAGE_SIZE);

  async function fetchPage(page: number): Promise<{ points: SeriesPoint[]; isFull: boolean }> {
    const reply = await portal.get(table.host, `${table.path}page=${page}&pageSize=${size}`);
    const list = Array.isArray(reply) ? reply : fieldsOf(reply).result;
    const points = readRows(list, 'closes', warn, (row) => {
      // The date as it is written: in KST, a US close would move to the next day.
      const [date, value] = [toDate(row.localTradedAt), toPositive(row.closePrice)];
      return date && value ? { date, value } : null;
    });
    return { points, isFull: (list as unknown[]).length >= size };
  }

  const first = await fetchPage(1);
  if (first.points.length === 0) throw new SourceError('the reply has no closes');
  const morePages = first.isFull ? Math.ceil(count / size) - 1 : 0;
  const older = await Promise.all(Array.from({ length: morePages }, (_, index) => fetchPage(index + 2)));
  if (older.some(({ isFull }, index) => !isFull && older[index + 1]?.points.length)) {
    throw new SourceError('a page in the middle of the closes is short');
  }
  return mergePoints(...older.map(({ points }) => points), first.points);
}
