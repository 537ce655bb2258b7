import * as z from 'zod/mini';

import { dateSchema, figure, type Market } from '@/domain/contract';
import { roundTo } from '@/domain/numbers';
import type { IsoDate } from '@/domain/time';

import type { Portal } from './client';
import { compactDate, fieldsOf, missedFields, readRows, toDate, toNumber, type Fields } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export const TREND_DAYS = 20;
const HUNDRED_MILLION = 1e8;

/** The portal's investor codes. */
const FOREIGN = ['9000', '9001'];
const INDIVIDUAL = ['8000'];
const INSTITUTION = ['1000', '2000', '3000', '3100', '4000', '5000', '6000'];

export const netBuyingSchema = z.object({ date: dateSchema, foreignNet: figure, instNet: figure, indivNet: figure });
export type NetBuying = z.infer<typeof netBuyingSchema>;

export const dayFlowsSchema = z.extend(netBuyingSchema, {
  progArb: figure,
  progNonArb: figure,
  adv: figure,
  dec: figure,
  unch: figure,
});
export type DayFlows = z.infer<typeof dayFlowsSchema>;

function toCount(value: unknown): number | null {
  const count = toNumber(value);
  return count !== null && Number.isInteger(count) && count >= 0 ? count : null;
}

/** The market's latest day. */
export async function fetchDayFlows(portal: Portal, market: Market, warn: Warn): Promise<DayFlows> {
  const reply = fieldsOf(await portal.get('mobile', `/api/index/${market}/integration`));
  const { miss, named } = missedFields();
  const read = <T>(part: string, key: string, parse: (value: unknown) => T | null): T | null =>
    parse(fieldsOf(reply[part])[key]) ?? miss(`${part}.${key}`);

  const date = read('dealTrendInfo', 'bizdate', toDate);
  const nets = {
    foreignNet: read('dealTrendInfo', 'foreignValue', toNumber),
    instNet: read('dealTrendInfo', 'institutionalValue', toNumber),
    indivNet: read('dealTrendInfo', 'personalValue', toNumber),
  };
  if (!date || Object.values(nets).every((net) => net === null)) {
    throw new SourceError(`the reply has no net buying${named()}`);
  }
  const flows: DayFlows = {
    date,
    ...nets,
    progArb: read('programTrendInfo', 'indexDifferenceReal', toNumber),
    progNonArb: read('programTrendInfo', 'indexBiDifferenceReal', toNumber),
    adv: read('upDownStockInfo', 'riseCount', toCount),
    dec: read('upDownStockInfo', 'fallCount', toCount),
    unch: read('upDownStockInfo', 'steadyCount', toCount),
  };
  // The reply's parts turn to a new day at different times, and breadth has no date of its own.
  if (read('programTrendInfo', 'bizdate', toDate) !== date) Object.assign(flows, { progArb: null, progNonArb: null });
  if (flows.adv === 0 && flows.dec === 0) Object.assign(flows, { adv: null, dec: null, unch: null });
  if (named()) warn(`the reply was read only in part${named()}`);
  return flows;
}

/** Adds in won and rounds once. Null unless every part is there. */
function netOf({ netAmounts }: Fields, investors: string[]): number | null {
  const rows = Array.isArray(netAmounts) ? netAmounts.map(fieldsOf) : [];
  const parts = investors.map((code) => toNumber(rows.find((row) => String(row.investorGubun) === code)?.diffValue));
  if (parts.includes(null)) return null;
  return roundTo(parts.reduce((sum: number, part) => sum + part!, 0) / HUNDRED_MILLION);
}

/** Oldest first. One day more than is shown, because the newest can be a day that has not opened. */
export async function fetchNetBuyingTrend(
  portal: Portal,
  market: Market,
  today: IsoDate,
  warn: Warn,
): Promise<NetBuying[]> {
  const query = `tradeType=KRX&marketType=${market}&bizdate=${compactDate(today)}&startIdx=0&pageSize=${TREND_DAYS + 1}`;
  const { content } = fieldsOf(await portal.get('web', `/api/domestic/market/trend/daily?${query}`));
  const days = readRows(content, 'days (content)', warn, (row, miss) => {
    const net = (investors: string[]): number | null =>
      netOf(row, investors) ?? miss(`netAmounts' diffValue for investorGubun ${investors.join(' or ')}`);
    const [date, foreignNet] = [toDate(row.bizdate) ?? miss('bizdate'), net(FOREIGN)];
    return date && foreignNet !== null
      ? { date, foreignNet, instNet: net(INSTITUTION), indivNet: net(INDIVIDUAL) }
      : null;
  });
  if (days.length === 0) throw new SourceError('the reply has no days of net buying');
  return days.sort((a, b) => a.date.localeCompare(b.date));
}
