import { useEffect, useMemo } from 'react';

import { MAX_CODES, type Market, type Stock } from '@/domain/contract';
import { codesIn, findStocks, indexListing, MAX_PASTE_LENGTH, readList, type SearchIndex } from '@/domain/search';
import { codeLookupResource } from '@/services/search/codeLookup';
import { listing, renewListing, type Listing } from '@/services/search/listing';

import { useResources, type ResourceState } from './useResource';
import { useValue } from './useValue';

export interface Found {
  code: string;
  name: string;
  market: Market | null;
}

export interface StockSearch {
  table: Listing;
  index: SearchIndex;
  /** How the text was read. */
  kind: 'QUERY' | 'NEAR' | 'LIST' | 'TOO_LONG';
  results: Found[];
  /** What a list named and nothing matched. */
  missing: string[];
  unreadColumns: number;
  /** Present when the text has a whole code that the table lacks. */
  lookup: ResourceState<unknown> | undefined;
}

/** Indexing the full table takes several frames, so it is done once and not on each visit. */
const indexes = new WeakMap<Stock[], SearchIndex>();

function indexOf(stocks: Stock[]): SearchIndex {
  if (!indexes.has(stocks)) indexes.set(stocks, indexListing(stocks));
  return indexes.get(stocks)!;
}

export function useStockSearch(typed: string): StockSearch {
  useEffect(() => renewListing(), []);
  const table = useValue(listing);
  const index = indexOf(table.stocks);
  const text = typed.length > MAX_PASTE_LENGTH ? '' : typed;
  const list = useMemo(() => readList(index, text), [index, text]);
  const matches = useMemo(() => findStocks(index, list ? '' : text), [index, list, text]);

  const unlisted = list
    ? list.items.flatMap(({ stock, code }) => (!stock && code) || [])
    : codesIn(matches.stocks.length > 0 ? '' : text);
  const [lookup] = useResources(codeLookupResource, unlisted.length > 0 ? [unlisted.slice(0, MAX_CODES).join()] : []);
  const quoted = lookup?.reply?.data.map(({ code, name, market }) => ({ code, name: name ?? code, market }));

  if (!list) {
    const kind = text !== typed ? 'TOO_LONG' : matches.near ? 'NEAR' : 'QUERY';
    return { table, index, lookup, kind, results: quoted ?? matches.stocks, missing: [], unreadColumns: 0 };
  }
  const found = list.items.map((item) => item.stock ?? quoted?.find(({ code }) => code === item.code));
  const results = found.filter((stock) => stock !== undefined);
  const missing = [...new Set(list.items.flatMap((item, place) => (found[place] ? [] : item.text)))];
  return { table, index, lookup, kind: 'LIST', results, missing, unreadColumns: list.unreadColumns };
}
