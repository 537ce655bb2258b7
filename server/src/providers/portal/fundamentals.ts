import type { Quote } from '@/domain/contract';

import type { Portal } from './client';
import { fieldsOf, isBlank, readRows, toNumber, toText } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export type Fundamentals = Pick<Quote, 'high52' | 'low52' | 'per' | 'estPer' | 'pbr' | 'foreignExhaustPct'>;

export async function fetchFundamentals(portal: Portal, code: string, warn: Warn): Promise<Fundamentals> {
  const reply = fieldsOf(await portal.get('mobile', `/api/stock/${code}/integration`));
  if ((reply.itemCode ?? code) !== code) throw new SourceError('the fundamentals are those of another stock');
  const entries = readRows(reply.totalInfos, 'fundamentals', warn, (entry) => ('value' in entry ? entry : null));
  let found = 0;

  function read(by: 'code' | 'key', name: string, expected: boolean): number | null {
    const entry = entries.find((candidate) => toText(candidate[by])?.replaceAll(' ', '') === name);
    const number = toNumber(entry?.value);
    if (number !== null || isBlank(entry?.value)) found += 1;
    else if (entry || expected) warn(`the entry ${name} is missing or malformed`);
    return number;
  }

  const isShare = reply.stockEndType === 'stock';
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
  return fundamentals;
}
