import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { STARTER_LISTING } from '@/domain/listing';
import { indexListing, readList } from '@/domain/search';

const index = indexListing(STARTER_LISTING);
/** The names found, and with a question mark what was not. */
const read = (text: string) => readList(index, text)?.items.map(({ stock, text }) => stock?.name ?? `?${text}`);
const THREE = ['삼성전자', 'SK하이닉스', 'KODEX 200'];

describe('a pasted list', () => {
  it.each([
    ['mixed separators', '삼성전자; 000660 / KODEX 200,'],
    ['full-width commas', '삼성전자，하이닉스，코덱스 200'],
    ['codes between spaces', 'A005930 000660.KS KRX:069500'],
    ['a numbered note', '1. 삼성전자\n2) SK하이닉스\n\n- KODEX 200'],
    ['repeats', '삼성전자, 005930, SK하이닉스(000660), KODEX 200, 삼전'],
    ['a link', 'https://example.org/search?q=005930%2C000660,069500'],
    ['one column under a heading', '종목명\r\n삼성전자\r\nSK하이닉스\r\nKODEX 200\r\n'],
    ['codes that lost their zeros', 'Code\n5930\n660\n69500'],
    [
      'a header and prices',
      '종목명\t현재가\t수량\n삼성전자\t105560\t100\nSK하이닉스\t1,652,000\t270\nKODEX 200\t35420\t5',
    ],
    ['a title above the header', '보유종목\n2027/01/06,\n\n번호,종목코드\n1,5930\n2,="000660"\n3,69500.0\n,\n'],
    ['quoted cells', '\ufeff"Price","Name"\n"173,300","삼성전자"\n"748,000","SK하이닉스"\n"78,480","KODEX 200"'],
    ['an old name beside its code', '코드;이름\n005930;삼성전자공업\n;SK하이닉스\n069500;'],
    [
      'no header, and figures that look like codes',
      '삼성전자\t105560\t270\nSK하이닉스\t748000\t660\nKODEX 200\t78480\t100',
    ],
    ['a line typed under a table', '번호\t종목코드\n1\t005930\nSK하이닉스, KODEX 200'],
    ['more stocks in a line than the table has columns', '종목명,수량\n삼성전자,SK하이닉스,069500'],
    ['a Markdown table', '| 종목 | 비중 |\n|---|---|\n| 삼성전자 | 50 |\n| SK하이닉스 | 30 |\n| KODEX 200 | 20 |'],
  ])('is read with %s', (_, text) => expect(read(text)).toEqual(THREE));

  it('names what it did not find, and guesses at nothing', () => {
    expect(read('삼성전자, 삼송전자, 삼성, 999990')).toEqual(['삼성전자', '?삼송전자', '?삼성', '?999990']);
    expect(read('삼성전자, 270')).toEqual(['삼성전자', '?270']);
  });

  it('counts the columns that it did not read', () => {
    expect(readList(index, '코드,종목명,수량,단가\n005930,삼성전자,1,2')?.unreadColumns).toBe(2);
    expect(readList(index, '삼성전자,카카오\n기아,없는종목')).toMatchObject({ items: { length: 4 }, unreadColumns: 0 });
  });

  it.each(['', ',', '삼성전자', '삼성전자,', '삼성전자\n', 'KODEX 200', '삼성전자(005930)', '종목'])(
    'is not %j',
    (text) => expect(readList(index, text)).toBeNull(),
  );

  it('gives back any stocks in their order, by code or name, with any separator', () => {
    const stocks = fc.shuffledSubarray(STARTER_LISTING, { minLength: 2, maxLength: 40 });
    const separator = fc.constantFrom(',', ', ', ';', '/', ' / ', '\t', '\n', '\r\n');
    fc.assert(
      fc.property(stocks, separator, fc.func(fc.boolean()), (stocks, separator, byCode) => {
        const text = stocks.map(({ code, name }) => (byCode(code) ? code : name)).join(separator);
        expect(read(text)).toEqual(stocks.map(({ name }) => name));
      }),
    );
  });

  it('takes any text, and lists no stock twice', () => {
    const piece = fc.oneof(fc.fullUnicodeString(), fc.constantFrom(...',;\t\n"/', '종목명', '005930', '삼성전자'));
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const names = read(pieces.join('')) ?? [];
        expect(new Set(names).size).toBe(names.length);
      }),
    );
  });
});
