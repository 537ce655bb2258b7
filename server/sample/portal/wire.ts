import type { Stock } from '@/domain/contract';
import { percentChange, roundTo } from '@/domain/numbers';
import { kstIso, type IsoDate } from '@/domain/time';

import type { Instrument } from '../model/instruments';
import type { Exchange, SampleStock } from '../model/stocks';
import type { Bar } from '../model/tape';

export interface World extends Exchange {
  stocks: Map<string, SampleStock>;
  instruments: Record<string, Instrument>;
}

/** What one request knows: the world, the time, the path's captured part and the query. */
export interface Call {
  world: World;
  at: number;
  name: string;
  query: URLSearchParams;
}

export type Json = Record<string, unknown>;

/** A reply other than 200. */
export class Refusal extends Error {
  constructor(readonly status: 400 | 404) {
    super(status === 400 ? 'Bad request' : 'Not found');
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal(404);
  return value;
}

/** `248,500`, or `5,730.74` with two places. */
export function grouped(value: number, places = 0): string {
  return roundTo(value, places)
    .toFixed(places)
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export const signed = (value: number): string => (value > 0 ? '+' : '') + grouped(value);
export const compactDate = (date: IsoDate): string => date.replaceAll('-', '');
export const compactTime = (at: number): string => kstIso(at).slice(0, 19).replace(/\D/g, '');

/** Each figure as grouped text and as its `…Raw` twin. One that is missing is `-` and empty. */
export function withRaw(figures: Record<string, number | undefined>, places = 0): Json {
  const fields: Json = {};
  for (const [key, value] of Object.entries(figures)) {
    fields[key] = value === undefined ? '-' : grouped(value, places);
    fields[`${key}Raw`] = value === undefined ? '' : roundTo(value, places).toFixed(places);
  }
  return fields;
}

const DIRECTIONS = {
  UPPER_LIMIT: { code: '1', text: '상한', name: 'UPPER_LIMIT' },
  RISING: { code: '2', text: '상승', name: 'RISING' },
  UNCHANGED: { code: '3', text: '보합', name: 'UNCHANGED' },
  LOWER_LIMIT: { code: '4', text: '하한', name: 'LOWER_LIMIT' },
  FALLING: { code: '5', text: '하락', name: 'FALLING' },
};

export function direction(base: number, price: number, limits?: [down: number, up: number]): Json {
  if (price === limits?.[1]) return DIRECTIONS.UPPER_LIMIT;
  if (price === limits?.[0]) return DIRECTIONS.LOWER_LIMIT;
  return DIRECTIONS[price > base ? 'RISING' : price < base ? 'FALLING' : 'UNCHANGED'];
}

/** The price fields that stocks and indices share. With no trade yet, the price is the base. */
export function priceFields(base: number, bar: Bar | null, places: number): Json {
  const price = bar?.close ?? base;
  const range = { openPrice: bar?.open, highPrice: bar?.high, lowPrice: bar?.low };
  return {
    ...withRaw({ closePrice: price, compareToPreviousClosePrice: price - base, ...range }, places),
    ...withRaw({ fluctuationsRatio: percentChange(base, price) }, 2),
    compareToPreviousPrice: direction(base, price),
  };
}

export function exchangeType(market: Stock['market']): Json {
  return { code: market === 'KOSPI' ? 'KS' : 'KQ', zoneId: 'Asia/Seoul', nationType: 'KOR', name: market };
}

export function pollReply(at: number, datas: Json[]): Json {
  const isTrading = datas.some((row) => row.marketStatus !== 'CLOSE');
  return { pollingInterval: isTrading ? 7000 : 70000, datas, time: compactTime(at) };
}

/** The rows of a page counted from 1, refusing pages larger than the portal does. */
export function pageBounds(query: URLSearchParams, maxSize: number): [from: number, to: number] {
  const [page, size] = [Number(query.get('page') ?? 1), Number(query.get('pageSize') ?? 20)];
  if (!(page >= 1 && page <= 200 && size >= 1 && size <= maxSize)) throw new Refusal(400);
  return [(page - 1) * size, page * size];
}

/** The inclusive bounds of a chart request, as `YYYYMMDDHHmmss`. */
export function chartBounds(query: URLSearchParams): [from: string, to: string] {
  const [from, to] = [query.get('startDateTime') ?? '', query.get('endDateTime') ?? ''];
  if (![from, to].every((bound) => /^\d{8,14}$/.test(bound))) throw new Refusal(400);
  return [from.padEnd(14, '0'), to.padEnd(14, '9')];
}
