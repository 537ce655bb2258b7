import { percentChange, roundTo } from '@/domain/numbers';
import { shiftDate, type IsoDate } from '@/domain/time';

import type { Portal } from './client';
import { fieldsOf, readRows, toDate, toInstant, toNumber, toPositive, toText, type Fields } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export const US_INDICES = { SP500: '.INX', NASDAQ: '.IXIC', DOW: '.DJI', SOX: '.SOX' };
export const US_STOCKS = { NVDA: 'NVDA.O', MU: 'MU.O' };
export const FX_CODE = 'FX_USDKRW';
const OIL_CODE = 'CLcv1';
/** In New York. The close is that of a half day, the earliest there is. */
const [US_OPEN, US_CLOSE] = ['09:30', '13:00'];

/** The latest value of an index, a US stock, the exchange rate or oil. */
export interface Reading {
  /** The exchange's own date. */
  date: IsoDate;
  value: number;
  pct: number;
  /** The price that `pct` is measured from. After a contract roll it is not the previous close. */
  base: number | null;
  asOf: number | null;
  /** The row was cleared for a session that has not opened: `value` is the last close, and the rest says nothing. */
  isReset: boolean;
}

/** Indices and stocks have `…Raw` twins; FX and oil name their change `fluctuations`. */
function toReading(row: Fields, name: string, warn: Warn): Reading | null {
  const date = toDate(row.localTradedAt);
  const value = toPositive(row.closePriceRaw) ?? toPositive(row.closePrice);
  if (!date || !value) return null;

  const isReset = row.marketStatus === 'PREOPEN';
  const change = toNumber(row.compareToPreviousClosePriceRaw ?? row.compareToPreviousClosePrice ?? row.fluctuations);
  const base = change === null ? null : toPositive(roundTo(value - change, 4));
  const stated = toNumber(row.fluctuationsRatioRaw) ?? toNumber(row.fluctuationsRatio);
  const pct = isReset ? 0 : (stated ?? (base && roundTo(percentChange(base, value), 2)));
  if (pct === null) return null;
  // A move that has lost its minus sign would show a fall as a rise.
  const isFalling = fieldsOf(row.compareToPreviousPrice ?? row.fluctuationsType).name === 'FALLING';
  if (isFalling && (pct > 0 || (change ?? 0) > 0)) return null;
  if (!isReset && (stated === null || base === null)) warn(`${name} has no ${base ? 'percentage' : 'change'}`);
  if (!toText(row.marketStatus)) warn(`${name} has no market status`);
  return { date, value, pct, base, asOf: toInstant(row.localTradedAt), isReset };
}

/** Whatever its status says, a row struck before the opening bell has no figures of that day. */
function toUsReading(row: Fields, name: string, warn: Warn): Reading | null {
  const reading = toReading(row, name, warn);
  const time = reading?.asOf ? String(row.localTradedAt).slice(11, 16) : US_OPEN;
  if (!reading || time < US_OPEN) return reading && { ...reading, isReset: true };
  // A cleared row is dated by the session that it waits for, also when it still has the last one's time.
  return reading.isReset && time >= US_CLOSE ? { ...reading, date: shiftDate(reading.date, 1) } : reading;
}

function requireReading(row: unknown, name: string, warn: Warn): Reading {
  const reading = toReading(fieldsOf(row), name, warn);
  if (!reading) throw new SourceError(`the reply has no price, change and time for ${name}`);
  return reading;
}

async function pollRow(portal: Portal, path: string, key: string, code: string): Promise<Fields> {
  const { datas } = fieldsOf(await portal.get('poll', `/api/realtime/${path}/${code}`));
  return fieldsOf(Array.isArray(datas) && datas.find((row) => fieldsOf(row)[key] === code));
}

/** `turnover` is in won, without ETFs. */
export async function fetchKospi(portal: Portal, warn: Warn): Promise<Reading & { turnover: number | null }> {
  const row = await pollRow(portal, 'domestic/index', 'itemCode', 'KOSPI');
  return { ...requireReading(row, 'KOSPI', warn), turnover: toPositive(row.accumulatedTradingValueRaw) };
}

/** By the portal's codes. One that cannot be read is left out, with a warning. */
export async function fetchUsReadings(
  portal: Portal,
  kind: 'index' | 'stock',
  codes: string[],
  warn: Warn,
): Promise<Record<string, Reading>> {
  const { datas } = fieldsOf(await portal.get('poll', `/api/realtime/worldstock/${kind}/${codes.join(',')}`));
  const rows = readRows(datas, 'US rows', warn, (row) => {
    const code = toText(row.reutersCode);
    const reading = code && toUsReading(row, code, warn);
    return reading ? ([code, reading] as const) : null;
  });
  const readings = Object.fromEntries(rows.filter(([code]) => codes.includes(code)));
  const missing = codes.filter((code) => !readings[code]);
  if (missing.length === codes.length) throw new SourceError(`the reply has none of ${codes.join(', ')}`);
  if (missing.length > 0) warn(`the reply lacks ${missing.join(', ')}`);
  return readings;
}

/** Won per dollar. It runs through the night, so its date can be a day ahead of its session. */
export async function fetchFx(portal: Portal, warn: Warn): Promise<Reading> {
  const { exchangeInfo } = fieldsOf(await portal.get('api', `/marketindex/exchange/${FX_CODE}`));
  return requireReading(exchangeInfo, 'USD/KRW', warn);
}

/** WTI's front-month future. */
export async function fetchOil(portal: Portal, warn: Warn): Promise<Reading> {
  return requireReading(await pollRow(portal, 'marketindex/energy', 'reutersCode', OIL_CODE), 'WTI', warn);
}
