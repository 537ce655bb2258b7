import * as z from 'zod/mini';

import { hoursOn, latestHours } from '@/domain/age';
import { dateSchema, figure, type Market } from '@/domain/contract';
import { isTradingDay, previousTradingDay } from '@/domain/market';
import { percentChange, roundTo } from '@/domain/numbers';
import { isFarOutsideRange } from '@/domain/quotes';
import { shiftDate } from '@/domain/time';

import type { Portal } from './client';
import { fieldsOf, readRows, toDate, toInstant, toNumber, toPositive, toText, type Fields, type Miss } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export const US_INDICES = { SP500: '.INX', NASDAQ: '.IXIC', DOW: '.DJI', SOX: '.SOX' };
export const US_STOCKS = { NVDA: 'NVDA.O', MU: 'MU.O' };
export const FX_CODE = 'FX_USDKRW';
export const OIL_CODE = 'CLcv1';
/** In New York. The close is that of a half day, the earliest there is. */
const [US_OPEN, US_CLOSE] = ['09:30', '13:00'];
/** In Chicago, on the evening before the session's date. */
const OIL_OPEN = '17:00';
/** A stated percentage is rounded to two places. */
const PCT_TOLERANCE = 0.02;

/** The latest value of an index, a US stock, the exchange rate or oil. */
export const instrumentRowSchema = z.object({
  /** Its session, in the instrument's own dates. */
  date: dateSchema,
  value: z.number(),
  pct: z.number(),
  /** The price that `pct` is measured from. After a contract roll it is not the previous close. */
  base: figure,
  asOf: figure,
  /** It grows with each trade or posting, also when the value stays. */
  volume: figure,
  isTrading: z.catch(z.boolean(), false),
  /** It waits for the session of `date`: `value` is the last close, and the rest says nothing. */
  isReset: z.boolean(),
});
export type InstrumentRow = z.infer<typeof instrumentRowSchema>;

/** Indices and stocks have `…Raw` twins; FX and oil name their change `fluctuations`. */
export function toInstrumentRow(row: Fields, miss: Miss): InstrumentRow | null {
  const number = (key: string): number | null => toNumber(row[`${key}Raw`]) ?? toNumber(row[key]);
  const date = toDate(row.localTradedAt) ?? miss('localTradedAt');
  const value = toPositive(number('closePrice')) ?? miss('closePrice');
  if (!date || !value) return null;

  const isReset = row.marketStatus === 'PREOPEN';
  const changeKey = 'fluctuationsType' in row ? 'fluctuations' : 'compareToPreviousClosePrice';
  const [change, stated] = isReset
    ? [0, 0]
    : [number(changeKey) ?? miss(changeKey), number('fluctuationsRatio') ?? miss('fluctuationsRatio')];
  const base = change === null ? null : toPositive(roundTo(value - change, 4));
  const worked = base && roundTo(percentChange(base, value), 2);
  const pct = stated ?? worked;
  if (pct === null) return null;

  // A row with no range, like the exchange rate's, must at least agree with its own percentage.
  const [high, low] = [toPositive(number('highPrice')), toPositive(number('lowPrice'))];
  const isOff = high ? isFarOutsideRange({ price: value, high, low }) : Math.abs((worked ?? pct) - pct) > PCT_TOLERANCE;
  if (isOff) return miss('closePrice');
  // A move that has lost its minus sign would show a fall as a rise.
  const isFalling = fieldsOf(row.compareToPreviousPrice ?? row.fluctuationsType).name === 'FALLING';
  if (isFalling && (pct > 0 || (change ?? 0) > 0)) return miss(pct > 0 ? 'fluctuationsRatio' : changeKey);

  const volume = number('accumulatedTradingVolume') ?? number('degreeCount');
  const isTrading = row.marketStatus === 'OPEN';
  return { date, value, pct, base, asOf: toInstant(row.localTradedAt), volume, isTrading, isReset };
}

function toLiveRow(row: Fields, miss: Miss): InstrumentRow | null {
  // Null is a status too: oil's, over a weekend.
  if (row.marketStatus === undefined) miss('marketStatus');
  return toInstrumentRow(row, miss);
}

const readLiveRow = (row: unknown, warn: Warn): InstrumentRow => readRows([row], 'rows', warn, toLiveRow)[0]!;

/** `HH:mm` where it trades. */
const localTime = (row: Fields): string => String(row.localTradedAt).slice(11, 16);
const onNextDay = (row: InstrumentRow): InstrumentRow => ({ ...row, date: shiftDate(row.date, 1) });

/** Whatever its status says, a row struck before the opening bell has no figures of that day. */
function toUsRow(fields: Fields, miss: Miss): InstrumentRow | null {
  const [row, time] = [toLiveRow(fields, miss), localTime(fields) || US_OPEN];
  if (!row || time < US_OPEN) return row && { ...row, isReset: true };
  // A reset row can still have the last session's time.
  return row.isReset && time >= US_CLOSE ? onNextDay(row) : row;
}

async function pollRow(portal: Portal, path: string, key: string, code: string): Promise<Fields> {
  const { datas } = fieldsOf(await portal.get('poll', `/api/realtime/${path}/${code}`));
  const row: unknown = Array.isArray(datas) && datas.find((candidate) => fieldsOf(candidate)[key] === code);
  if (!row) throw new SourceError(`datas has no row whose ${key} is ${code}`);
  return fieldsOf(row);
}

/** `turnover` is in won, without ETFs. */
export async function fetchKoreanIndex(
  portal: Portal,
  market: Market,
  warn: Warn,
): Promise<InstrumentRow & { turnover: number | null }> {
  const fields = await pollRow(portal, 'domestic/index', 'itemCode', market);
  const row = readLiveRow(fields, warn);
  // What the row shows before the open is unknown, so anything struck by then counts as reset.
  const isEarly = (row.asOf ?? Infinity) < (hoursOn('korea', row.date)?.start ?? Infinity);
  return { ...row, isReset: row.isReset || isEarly, turnover: toPositive(fields.accumulatedTradingValueRaw) };
}

/** By the portal's codes. One that cannot be read is left out, with a warning. */
export async function fetchUsRows(
  portal: Portal,
  kind: 'index' | 'stock',
  codes: string[],
  warn: Warn,
): Promise<Record<string, InstrumentRow>> {
  const { datas } = fieldsOf(await portal.get('poll', `/api/realtime/worldstock/${kind}/${codes.join(',')}`));
  const read = readRows(datas, 'US rows (datas)', warn, (fields, miss) => {
    const [code, row] = [toText(fields.reutersCode) ?? miss('reutersCode'), toUsRow(fields, miss)];
    return code && row ? ([code, row] as const) : null;
  });
  const rows = Object.fromEntries(read.filter(([code]) => codes.includes(code)));
  const missing = codes.filter((code) => !rows[code]);
  if (missing.length === codes.length) throw new SourceError(`the reply has none of ${codes.join(', ')}`);
  if (missing.length > 0) warn(`the reply lacks ${missing.join(', ')}`);
  return rows;
}

/** Won per dollar. The bank posts it past midnight, still measured from the same close: that is the day before's. */
export async function fetchFx(portal: Portal, warn: Warn): Promise<InstrumentRow> {
  const { exchangeInfo } = fieldsOf(await portal.get('api', `/marketindex/exchange/${FX_CODE}`));
  if (!exchangeInfo) throw new SourceError('the reply has no exchangeInfo');
  const row = readLiveRow(exchangeInfo, warn);
  const { date } = row.asOf === null ? row : latestHours('fx', row.asOf);
  return { ...row, date: isTradingDay(date) ? date : previousTradingDay(date) };
}

/** WTI's front-month future. */
export async function fetchOil(portal: Portal, warn: Warn): Promise<InstrumentRow> {
  const fields = await pollRow(portal, 'marketindex/energy', 'reutersCode', OIL_CODE);
  const row = readLiveRow(fields, warn);
  return row.isReset || localTime(fields) >= OIL_OPEN ? onNextDay(row) : row;
}
