import type { Venue } from '@/domain/contract';
import type { MinuteBar } from '@/domain/quotes';
import { kstDate, type IsoDate } from '@/domain/time';

import type { Portal } from './client';
import { compactDate, readRows, toInstant, toPositive } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

const CHARTS: Record<Venue, string> = { KRX: '/chart/domestic/item', NXT: '/chart/domestic/NXT/item' };

export interface MinuteBars {
  /** In order. A minute without a trade has none. */
  bars: MinuteBar[];
  /** The minute of each bar that could not be read, or null where that is lost too. */
  lost: (number | null)[];
}

/** A stock's day on one venue, the evening included. With no date it is the latest day on which the stock traded. */
export async function fetchMinuteBars(
  portal: Portal,
  { code, venue, date }: { code: string; venue: Venue; date?: IsoDate },
  warn: Warn,
): Promise<MinuteBars> {
  const query = date ? `?startDateTime=${compactDate(date)}080000&endDateTime=${compactDate(date)}200000` : '';
  const reply = await portal.get('api', `${CHARTS[venue]}/${code}/minute${query}`);
  const lost: MinuteBars['lost'] = [];
  const read = readRows(reply, 'minute bars', warn, (row, miss) => {
    const at = toInstant(row.localDateTime) ?? miss('localDateTime');
    const [high, low, close] = ['highPrice', 'lowPrice', 'currentPrice'].map(
      (name) => toPositive(row[name]) ?? miss(name),
    );
    if (at && high && low && close && low <= close && close <= high) return { at, high, low, close };
    lost.push(at);
    return null;
  });
  const bars = read.filter(({ at }) => !date || kstDate(at) === date).sort((a, b) => a.at - b.at);
  if (bars.length === 0 && read.length > 0) throw new SourceError('the minute bars are of another day');
  return { bars, lost };
}
