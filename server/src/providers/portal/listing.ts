import { CODE_PATTERN, type Market, type Stock } from '@/domain/contract';

import type { Portal } from './client';
import { fieldsOf, readRows, toNumber, toText } from './values';
import { SourceError } from '../../errors';
import type { Warn } from '../../health';

const PAGE_SIZE = 100;
const MOST_PAGES = 100;
/** Shares and ETFs; not ETNs. */
const LISTED_KINDS = ['stock', 'etf'];
/** The order is live market value, so a few rows can slip between pages. */
const LEAST_SHARE_OF_TOTAL = 0.98;

export interface ListingPage {
  /** Rows in the whole market, of every kind. */
  total: number;
  rows: { stock: Stock; kind: string }[];
}

export async function fetchListingPage(portal: Portal, market: Market, page: number, warn: Warn): Promise<ListingPage> {
  const path = `/api/stocks/marketValue/${market}?page=${page}&pageSize=${PAGE_SIZE}`;
  const reply = fieldsOf(await portal.get('mobile', path));
  const rows = readRows(reply.stocks, 'listed stocks', warn, (row, miss) => {
    const [code, name, kind] = ['itemCode', 'stockName', 'stockEndType'].map(
      (field) => toText(row[field]) ?? miss(field),
    );
    return code && CODE_PATTERN.test(code) && name && kind ? { stock: { code, name, market }, kind } : null;
  });
  const total = toNumber(reply.totalCount);
  if (!total) throw new SourceError(`the ${market} listing has no totalCount`);
  return { total, rows };
}

/** The full pages that earlier tries have read. */
export type ReadPages = Map<string, ListingPage>;

async function fetchMarket(portal: Portal, market: Market, warn: Warn, read: ReadPages): Promise<Stock[]> {
  async function pageAt(number: number): Promise<ListingPage> {
    const key = `${market}:${number}`;
    const page = read.get(key) ?? (await fetchListingPage(portal, market, number, warn));
    if (page.rows.length >= Math.min(PAGE_SIZE, page.total - (number - 1) * PAGE_SIZE)) read.set(key, page);
    return page;
  }

  const { total, rows: first } = await pageAt(1);
  const rows = [...first];
  const pages = Math.min(MOST_PAGES, Math.ceil(total / PAGE_SIZE));
  for (let page = 2; page <= pages; page++) rows.push(...(await pageAt(page)).rows);

  const distinct = [...new Map(rows.map((row) => [row.stock.code, row])).values()];
  if (distinct.length < total * LEAST_SHARE_OF_TOTAL) {
    throw new SourceError(`the ${market} listing has only ${distinct.length} of its ${total} rows`);
  }
  const stocks = distinct.filter(({ kind }) => LISTED_KINDS.includes(kind)).map(({ stock }) => stock);
  if (stocks.length === 0) throw new SourceError(`the ${market} listing has no shares`);
  return stocks;
}

/** Shares and ETFs: KOSPI, then KOSDAQ, each by market value. Throws rather than give a short table. */
export async function fetchListing(portal: Portal, warn: Warn, read: ReadPages = new Map()): Promise<Stock[]> {
  const markets = await Promise.all([
    fetchMarket(portal, 'KOSPI', warn, read),
    fetchMarket(portal, 'KOSDAQ', warn, read),
  ]);
  return [...new Map(markets.flat().map((stock) => [stock.code, stock])).values()];
}
