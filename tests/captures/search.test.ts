import { convertHangulToQwerty } from 'es-hangul';
import { describe, expect, it } from 'vitest';

import { aliasesOf, BUNDLED_TABLE } from '@/domain/listing';
import { findStocks, indexListing, readList } from '@/domain/search';

import { capturedListing } from '../support/newsCaptures';
import { keystrokes } from '../support/typing';

const listing = capturedListing();
const index = indexListing(listing);
const firstFor = (typed: string) => findStocks(index, typed).stocks[0];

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
    ['A051915', '051915'],
    ['KR7005930003', '005930'],
    ['삼송전자', '005930'],
    ['케이티앤지', '033780'],
    ['에이치엠엠', '011200'],
    ['제이와이피', '035900'],
    ['에스앤피500', '360750'],
    ['삼성전자 우선주', '005935'],
    ['곱버스', '252670'],
  ])('puts first for %j: %s', (typed, code) => expect(firstFor(typed)?.code).toBe(code));

  it('puts every stock first for its own name', () => {
    expect(listing.length).toBeGreaterThan(3900);
    expect(listing.filter((stock) => firstFor(stock.name) !== stock)).toEqual([]);
  });

  it('puts every stock first when the keyboard was left in English, but for two that share their keys', () => {
    const places = listing.map((stock) => findStocks(index, convertHangulToQwerty(stock.name)).stocks.indexOf(stock));
    const notFirst = listing.flatMap(({ name }, at) => (places[at] === 0 ? [] : [[name, places[at]]]));
    // After 씨큐브 and DGI.
    expect(Object.fromEntries(notFirst)).toEqual({ 시큐브: 1, 디지아이: 1 });
  });

  it('reads every stock from a list, by its name or as it is shared, and takes no name for a list', () => {
    const read = (lines: string[]) => readList(index, lines.join('\n'))?.items.map(({ stock }) => stock);
    expect(read(listing.map(({ name }) => name))).toEqual(listing);
    expect(read(listing.map(({ name, code }) => `${name} ${code}`))).toEqual(listing);
    expect(listing.filter(({ name }) => readList(index, name))).toEqual([]);
  });

  it('puts a stock first for each of its aliases', () => {
    const missed = listing.flatMap((stock) => aliasesOf(stock.code).filter((alias) => firstFor(alias) !== stock));
    expect(missed).toEqual([]);
  });

  it('keeps every stock in view at each keystroke of its name', () => {
    const lost = listing.flatMap((stock) =>
      keystrokes(stock.name).filter((typed) => findStocks(indexListing([stock]), typed).stocks.length === 0),
    );
    expect(lost).toEqual([]);
  });

  it.skipIf(BUNDLED_TABLE.complete)('agrees with every row of the starter', () => {
    expect(listing).toEqual(expect.arrayContaining(BUNDLED_TABLE.stocks));
  });
});
