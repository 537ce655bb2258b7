import { useEffect, useMemo } from 'react';

import type { Market } from '@/domain/contract';
import { findStocks, indexListing, typedCode } from '@/domain/search';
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
  results: Found[];
  /** Present when a whole code was typed that the table lacks. */
  lookup: ResourceState<unknown> | undefined;
}

export function useStockSearch(typed: string): StockSearch {
  useEffect(renewListing, []);
  const table = useValue(listing);
  const index = useMemo(() => indexListing(table.stocks), [table]);
  const matches = useMemo(() => findStocks(index, typed), [index, typed]);

  const code = matches.length === 0 ? typedCode(typed) : null;
  const [lookup] = useResources(codeLookupResource, code ? [code] : []);
  const quoted = lookup?.reply?.data.map(({ code, name, market }) => ({ code, name: name ?? code, market }));
  return { table, results: quoted ?? matches, lookup };
}
