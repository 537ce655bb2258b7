import { convertHangulToQwerty, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { STARTER_LISTING } from '@/domain/listing';
import { codesIn, findStocks, indexListing } from '@/domain/search';

import { keystrokes } from '../support/typing';

const index = indexListing(STARTER_LISTING);
const namesFor = (typed: string, within = index) => findStocks(within, typed).stocks.map((stock) => stock.name);
const tableOf = (...names: string[]) =>
  indexListing(names.map((name, place) => ({ code: `90000${place}`, name, market: 'KOSPI' })));
const anyStock = fc.constantFrom(...STARTER_LISTING);

describe('stock search', () => {
  it.each([
    [' 005930 ', '삼성전자'],
    ['００５９３０', '삼성전자'],
    ['005 930', '삼성전자'],
    ['00593', '삼성전자'],
    ['5930', '삼성전자'],
    ['0126z0', '삼성에피스홀딩스'],
    ['00088k', '한화3우B'],
    ['sk 하이닉스', 'SK하이닉스'],
    ['ＳＫ하이닉스', 'SK하이닉스'],
    ['에스케이하이닉스', 'SK하이닉스'],
    ['삼성전자'.normalize('NFD'), '삼성전자'],
    ['ㅅㅅㅈㅈ', '삼성전자'],
    ['삼성ㅈㅈ', '삼성전자'],
    ['삼성저', '삼성전자'],
    ['삼ㅅ', '삼성전자'],
    ['삼ㅅㆍ', '삼성전자'],
    ['삼성젅', '삼성전자'],
    ['네이버', 'NAVER'],
    ['네입', 'NAVER'],
    ['엘짖', 'LG전자'],
    ['s oil', 'S-Oil'],
    ['kodex200', 'KODEX 200'],
    ['tiger 배당', 'TIGER 미국배당다우존스'],
  ])('puts first for %j: %s', (typed, name) => {
    expect(namesFor(typed)[0]).toBe(name);
  });

  it.each(['', '   ', '없는종목이름', '999999', '.*', '[', '\\', '📈', '삼'.repeat(5000)])(
    'finds nothing for input %#',
    (typed) => expect(namesFor(typed)).toEqual([]),
  );

  it('ranks exact, then prefix, then contains, and keeps the order of the table among equals', () => {
    const table = tableOf('대한화섬', '한화오션', '한화', '한화솔루션', '한국전력');
    expect(namesFor('한화', table)).toEqual(['한화', '한화오션', '한화솔루션', '대한화섬']);
  });

  it('ranks what was typed above what it may still become', () => {
    expect(namesFor('사', tableOf('삼성전자', '사조대림'))).toEqual(['사조대림', '삼성전자']);
  });

  it('reads two initials that the keyboard joined into one letter', () => {
    expect(namesFor('ㅄ', tableOf('벽산', '바다'))).toEqual(['벽산']);
  });

  it('puts each stock first for its own code or name, in any case, spacing or Unicode form', () => {
    const form = fc.constantFrom('NFC', 'NFD');
    fc.assert(
      fc.property(anyStock, fc.boolean(), form, fc.constantFrom('', ' ', '\u3000'), (stock, byCode, form, gap) => {
        const typed = [...(byCode ? stock.code : stock.name)].join(gap).toLowerCase().normalize(form);
        expect(findStocks(index, typed).stocks[0]).toBe(stock);
      }),
    );
  });

  it('finds each stock by its initials', () => {
    fc.assert(
      fc.property(anyStock, (stock) => {
        expect(findStocks(index, getChoseong(stock.name, { keepNonHangul: true })).stocks).toContain(stock);
      }),
    );
  });

  it('never loses a name while it is being typed', () => {
    const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((point) => String.fromCharCode(point));
    fc.assert(
      fc.property(fc.stringOf(syllable, { minLength: 1, maxLength: 5 }), (name) => {
        for (const typed of keystrokes(name)) expect(namesFor(typed, tableOf(name)), typed).toEqual([name]);
      }),
    );
  });

  it('takes any text, and lists no stock twice', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.fullUnicodeString(), fc.string16bits()), (typed) => {
        const found = findStocks(index, typed).stocks;
        expect(new Set(found).size).toBe(found.length);
      }),
    );
  });

  it('tells a code from a six-letter name', () => {
    expect(['0126z0', 'kodex2', '00593'].map(codesIn)).toEqual([['0126Z0'], [], []]);
  });
});

describe('other ways to write a stock', () => {
  const wider = indexListing([
    ...STARTER_LISTING,
    { code: '051915', name: 'LG화학우', market: 'KOSPI' },
    { code: '005387', name: '현대차2우B', market: 'KOSPI' },
    { code: '379800', name: 'KODEX 미국S&P500', market: 'KOSPI' },
    { code: '252710', name: 'TIGER 200선물인버스2X', market: 'KOSPI' },
  ]);

  it.each([
    ['A051915', 'LG화학우'],
    ['005930.KS', '삼성전자'],
    ['247540.kq', '에코프로비엠'],
    ['KRX:005930', '삼성전자'],
    ['005930 KS Equity', '삼성전자'],
    ['KR7005930003', '삼성전자'],
    ['KR7005931001', '삼성전자우'],
    ['삼성전자(005930)', '삼성전자'],
    ['tkatjdwjswk', '삼성전자'],
    ['TKATJDWJSWK', '삼성전자'],
    ['skgkdlslrtm', 'SK하이닉스'],
    ['ㅜㅁㅍㄷㄱ', 'NAVER'],
    ['케이티앤지', 'KT&G'],
    ['케이티엔지', 'KT&G'],
    ['에이치엠엠', 'HMM'],
    ['제이와이피', 'JYP Ent.'],
    ['코덱스 200', 'KODEX 200'],
    ['삼성전자 우선주', '삼성전자우'],
    ['엘지화학우선주', 'LG화학우'],
    ['현대차 우선주', '현대차2우B'],
  ])('%s is %s', (typed, name) => {
    const { stocks, near } = findStocks(wider, typed);
    expect([stocks[0]?.name, near]).toEqual([name, false]);
  });

  it.each([
    ['에스앤피500', ['TIGER 미국S&P500', 'KODEX 미국S&P500']],
    ['곱버스', ['KODEX 200선물인버스2X', 'TIGER 200선물인버스2X']],
  ])('%s is a family of funds', (typed, names) => expect(namesFor(typed, wider)).toEqual(names));

  it('spells any Latin letters, and keeps a name written in Hangul ahead of them', () => {
    expect(namesFor('큐더블유제트', tableOf('QWZ'))).toEqual(['QWZ']);
    expect(namesFor('에스엠', tableOf('SM C&C', '에스엠'))).toEqual(['에스엠', 'SM C&C']);
    expect(namesFor('아이', tableOf('AI반도체', '아이센스'))).toEqual(['아이센스']);
  });

  it.each([
    ['삼송전자', '삼성전자'],
    ['삼성잔자', '삼성전자'],
    ['셀트리욘', '셀트리온'],
    ['카카오벵크', '카카오뱅크'],
    ['에코프비엠', '에코프로비엠'],
    ['navre', 'NAVER'],
  ])('%s is offered %s as a near match', (typed, name) => {
    const { stocks, near } = findStocks(index, typed);
    expect([stocks[0]?.name, near]).toEqual([name, true]);
  });

  it('finds a name with any one letter wrong, extra, missing or swapped, and not with two', () => {
    const names = fc.stringOf(fc.constantFrom(...'abcdef'), { minLength: 6, maxLength: 14 });
    fc.assert(
      fc.property(names, fc.nat(), (name, place) => {
        const at = place % (name.length - 1);
        const [before, first, second, after] = [name.slice(0, at), name[at], name[at + 1], name.slice(at + 2)];
        const find = (middle: string) => namesFor(before + middle + after, tableOf(name));
        for (const slip of [`z${second}`, `${first}z${second}`, second, second + first])
          expect(find(slip)).toEqual([name]);
        expect(find('zz')).toEqual([]);
      }),
      { numRuns: 60 },
    );
  });

  it('offers no near match beside a true one, nor for a code', () => {
    expect(namesFor('삼성전기', tableOf('삼성전자', '삼성전기'))).toEqual(['삼성전기']);
    expect(namesFor('005931')).toEqual([]);
  });

  it('puts each stock first when the keyboard was left in English', () => {
    const missed = STARTER_LISTING.filter(({ name }) => namesFor(convertHangulToQwerty(name))[0] !== name);
    expect(missed).toEqual([]);
  });
});
