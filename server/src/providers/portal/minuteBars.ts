import type { SessionRange } from '@/domain/pivots';
import { regularHours, settledAt } from '@/domain/quotes';
import { formatKst, kstDate, MINUTE, type IsoDate } from '@/domain/time';

import type { Portal } from './client';
import { fieldsOf, readRows, toInstant, toPositive, type Fields } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export interface RegularSession extends SessionRange {
  /** Without it the close is only the last trade so far. */
  hasClosingAuction: boolean;
  hasEveryBar: boolean;
}

function readBar(row: Fields): (SessionRange & { at: number }) | null {
  const at = toInstant(row.localDateTime);
  const [high, low, close] = [toPositive(row.highPrice), toPositive(row.lowPrice), toPositive(row.currentPrice)];
  return at && high && low && close && low <= high ? { at, high, low, close } : null;
}

/** High, low and close of a stock's KRX regular session. Null when it had no trades. */
export async function fetchRegularSession(
  portal: Portal,
  code: string,
  date: IsoDate,
  warn: Warn,
): Promise<RegularSession | null> {
  const { start, end } = regularHours(date);
  const lastMinute = settledAt(date) - MINUTE;
  const [from, to] = [start, lastMinute].map((at) => formatKst(at, 'YYYYMMDDHHmmss'));
  const reply = await portal.get('api', `/chart/domestic/item/${code}/minute?startDateTime=${from}&endDateTime=${to}`);
  const read = readRows(reply, 'minute bars', warn, readBar);
  const rows = reply as unknown[];

  const bars = read.filter(({ at }) => at >= start && at <= lastMinute).sort((a, b) => a.at - b.at);
  const last = bars.at(-1);
  if (!last) {
    if (read.some(({ at }) => kstDate(at) !== date)) throw new SourceError('the minute bars are of another day');
    return null;
  }
  const hasClosingAuction = last.at >= end;
  if (!hasClosingAuction && rows.length > read.length) {
    const lostTheClose = rows.map(fieldsOf).some((row) => {
      const at = toInstant(row.localDateTime) ?? lastMinute;
      return !readBar(row) && at > last.at && at <= lastMinute;
    });
    if (lostTheClose) throw new SourceError('the closing minute bar could not be read');
  }
  return {
    high: Math.max(...bars.map(({ high }) => high)),
    low: Math.min(...bars.map(({ low }) => low)),
    close: last.close,
    hasClosingAuction,
    hasEveryBar: rows.length === read.length,
  };
}
