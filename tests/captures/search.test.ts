import { describe, expect, it } from 'vitest';

import { aliasesOf, BUNDLED_TABLE } from '@/domain/listing';
import { findStocks, indexListing } from '@/domain/search';

import { capturedListing } from '../support/newsCaptures';
import { keystrokes } from '../support/typing';

const listing = capturedListing();
const index = indexListing(listing);
const firstFor = (typed: string) => findStocks(index, typed)[0];

describe('search on the full listing', () => {
  it.each([
    [' 005930 ', '005930'],
    ['００５９３０', '005930'],
    ['0126z0', '0126Z0'],
    ['sk 하이닉스', '000660'],
    ['ㅅㅅㅈㅈ', '005930'],
    ['네이버', '035420'],
    ['삼성저', '005930'],
    ['삼ㅅ', '005930'],
    ['200', '069500'],
  ])('puts first for %j: %s', (typed, code) => expect(firstFor(typed)?.code).toBe(code));

  it('puts every stock first for its own name', () => {
    expect(listing.length).toBeGreaterThan(3900);
    expect(listing.filter((stock) => firstFor(stock.name) !== stock)).toEqual([]);
  });

  it('puts a stock first for each of its aliases', () => {
    const missed = listing.flatMap((stock) => aliasesOf(stock.code).filter((alias) => firstFor(alias) !== stock));
    expect(missed).toEqual([]);
  });

  it('keeps every stock in view at each keystroke of its name', () => {
    const lost = listing.flatMap((stock) =>
      keystrokes(stock.name).filter((typed) => findStocks(indexListing([stock]), typed).length === 0),
    );
    expect(lost).toEqual([]);
  });

  it.skipIf(BUNDLED_TABLE.complete)('agrees with every row of the starter', () => {
    expect(listing).toEqual(expect.arrayContaining(BUNDLED_TABLE.stocks));
  });
});
