import type { Flows } from '@/domain/contract';
import { roundTo } from '@/domain/numbers';
import type { IsoDate } from '@/domain/time';

import type { Portal } from './client';
import { compactDate, fieldsOf, readRows, toDate, toNumber } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

export const TREND_DAYS = 20;
const HUNDRED_MILLION = 1e8;

/** The portal's investor codes. */
const FOREIGN = ['9000', '9001'];
const INDIVIDUAL = ['8000'];
const INSTITUTION = ['1000', '2000', '3000', '3100', '4000', '5000', '6000'];

export type NetBuying = { date: IsoDate } & Pick<Flows, 'foreignNet' | 'instNet' | 'indivNet'>;
export type DayFlows = NetBuying & Pick<Flows, 'progArb' | 'progNonArb' | 'adv' | 'dec' | 'unch'>;

function toCount(value: unknown): number | null {
  const count = toNumber(value);
  return count !== null && Number.isInteger(count) && count >= 0 ? count : null;
}

/** The latest day on KOSPI. */
export async function fetchDayFlows(portal: Portal, warn: Warn): Promise<DayFlows> {
  const reply = fieldsOf(await portal.get('mobile', '/api/index/KOSPI/integration'));
  const [deals, program, breadth] = [reply.dealTrendInfo, reply.programTrendInfo, reply.upDownStockInfo].map(fieldsOf);
  const date = toDate(deals!.bizdate);
  const nets = {
    foreignNet: toNumber(deals!.foreignValue),
    instNet: toNumber(deals!.institutionalValue),
    indivNet: toNumber(deals!.personalValue),
  };
  if (!date || Object.values(nets).every((net) => net === null)) throw new SourceError('the reply has no net buying');

  const flows: DayFlows = {
    date,
    ...nets,
    progArb: toNumber(program!.indexDifferenceReal),
    progNonArb: toNumber(program!.indexBiDifferenceReal),
    adv: toCount(breadth!.riseCount),
    dec: toCount(breadth!.fallCount),
    unch: toCount(breadth!.steadyCount),
  };
  const missing = Object.keys(flows).filter((field) => flows[field as keyof DayFlows] === null);
  if (missing.length > 0) warn(`the reply lacks ${missing.join(', ')}`);

  // The reply's parts turn to a new day at different times, and breadth has no date of its own.
  if (toDate(program!.bizdate) !== date) Object.assign(flows, { progArb: null, progNonArb: null });
  if (flows.adv === 0 && flows.dec === 0) Object.assign(flows, { adv: null, dec: null, unch: null });
  return flows;
}

/** Adds in won and rounds once. Null unless every part is there. */
function netOf(amounts: unknown, investors: string[]): number | null {
  const rows = Array.isArray(amounts) ? amounts.map(fieldsOf) : [];
  const parts = investors.map((code) => toNumber(rows.find((row) => String(row.investorGubun) === code)?.diffValue));
  if (parts.includes(null)) return null;
  return roundTo(parts.reduce((sum: number, part) => sum + part!, 0) / HUNDRED_MILLION);
}

/** Oldest first. One day more than is shown, because the newest can be a day that has not opened. */
export async function fetchNetBuyingTrend(portal: Portal, today: IsoDate, warn: Warn): Promise<NetBuying[]> {
  const query = `tradeType=KRX&marketType=KOSPI&bizdate=${compactDate(today)}&startIdx=0&pageSize=${TREND_DAYS + 1}`;
  const { content } = fieldsOf(await portal.get('web', `/api/domestic/market/trend/daily?${query}`));
  const days = readRows(content, 'days of net buying', warn, ({ bizdate, netAmounts }) => {
    const [date, foreignNet] = [toDate(bizdate), netOf(netAmounts, FOREIGN)];
    if (!date || foreignNet === null) return null;
    return { date, foreignNet, instNet: netOf(netAmounts, INSTITUTION), indivNet: netOf(netAmounts, INDIVIDUAL) };
  });
  if (days.length === 0) throw new SourceError('the reply has no days of net buying');
  return days.sort((a, b) => a.date.localeCompare(b.date));
}
