import type { Quote, StockFlows } from '@/domain/contract';

import type { Portal } from './client';
import { fieldsOf, isBlank, readRows, toDate, toNumber, toText } from './values';
import { messageOf, SourceError } from '../../errors';
import type { Warn } from '../../health';

export interface Fundamentals extends Pick<
  Quote,
  'kind' | 'high52' | 'low52' | 'per' | 'estPer' | 'pbr' | 'foreignExhaustPct'
> {
  /** Oldest first. Null when that part of the reply cannot be read. */
  netBuying: StockFlows['days'] | null;
}

const NET_BUYING_DAYS = 5;
const KINDS = new Map<unknown, Quote['kind']>([
  ['stock', 'SHARE'],
  ['etf', 'ETF'],
  ['etn', 'ETF'],
]);

function readNetBuying(list: unknown, warn: Warn): Fundamentals['netBuying'] {
  if (list === null) return [];
  try {
    const days = readRows(list, 'days of net buying (dealTrendInfos)', warn, (row, miss) => {
      const shares = (field: string): number | null =>
        isBlank(row[field]) ? null : (toNumber(row[field]) ?? miss(field));
      const date = toDate(row.bizdate);
      if (!date) return miss('bizdate');
      return {
        date,
        foreignNet: shares('foreignerPureBuyQuant'),
        instNet: shares('organPureBuyQuant'),
        indivNet: shares('individualPureBuyQuant'),
      };
    });
    const distinct = [...new Map(days.map((day) => [day.date, day])).values()];
    return distinct.sort((a, b) => a.date.localeCompare(b.date)).slice(-NET_BUYING_DAYS);
  } catch (error) {
    // The ratios are still good.
    warn(messageOf(error));
    return null;
  }
}

export async function fetchFundamentals(portal: Portal, code: string, warn: Warn): Promise<Fundamentals> {
  const reply = fieldsOf(await portal.get('mobile', `/api/stock/${code}/integration`));
  if ((reply.itemCode ?? code) !== code) throw new SourceError('the fundamentals are those of another stock');
  const entries = readRows(reply.totalInfos, 'fundamentals (totalInfos)', warn, (entry, miss) =>
    'value' in entry ? entry : miss('value'),
  );
  let found = 0;

  function read(by: 'code' | 'key', name: string, expected: boolean): number | null {
    const entry = entries.find((candidate) => toText(candidate[by])?.replaceAll(' ', '') === name);
    const number = toNumber(entry?.value);
    if (number !== null || isBlank(entry?.value)) found += 1;
    else if (entry || expected) warn(`the entry ${name} is missing or malformed`);
    return number;
  }

  const kind = KINDS.get(reply.stockEndType) ?? null;
  const isShare = kind === 'SHARE';
  const fundamentals = {
    // After a price adjustment there are two pairs, and only the label says which is adjusted.
    high52: read('key', '52주최고', true) || null,
    low52: read('key', '52주최저', true) || null,
    per: read('code', 'per', isShare) || null,
    estPer: read('code', 'cnsPer', false) || null,
    pbr: read('code', 'pbr', isShare) || null,
    foreignExhaustPct: read('code', 'foreignRate', isShare),
  };
  if (found === 0) throw new SourceError('none of the fundamentals could be read');
  if (!kind) warn('stockEndType is missing or malformed');
  return { ...fundamentals, kind, netBuying: readNetBuying(reply.dealTrendInfos, warn) };
}
