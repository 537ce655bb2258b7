import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  articleLink,
  clusterByWording,
  indexNames,
  isFiller,
  mentionedCodes,
  tidyTitle,
  titleTokens,
  type Worded,
} from '@/domain/news';
import { DAY, HOUR } from '@/domain/time';

describe('titles', () => {
  it('are shown on one line, with markup left as text', () => {
    expect(tidyTitle('\ufeff 연재 <2>\n  금리의\u00a0시대 ')).toBe('연재 <2> 금리의 시대');
  });

  it('are compared without labels, punctuation, case, thousands commas or particles', () => {
    expect(titleTokens('[속보] "환율이 1,400원에서"…ＳＫ는 2.5% 하락...3일째(종합2보)')).toEqual([
      '환율',
      '1400원',
      'sk',
      '2.5%',
      '하락',
      '3일째',
    ]);
  });

  it('keep a two-letter word that ends like a particle', () => {
    expect(titleTokens('유가 물가 주가가')).toEqual(['유가', '물가', '주가']);
  });

  it('give the same tokens in any Unicode form and after tidying', () => {
    fc.assert(
      fc.property(fc.stringOf(fc.constantFrom(...'삼성은의 \n,.[]%1aＢ李…')), (title) => {
        expect(titleTokens(tidyTitle(title.normalize('NFD')))).toEqual(titleTokens(title));
      }),
    );
  });
});

describe('links', () => {
  it('lose tracking and the fragment, and keep what names the article', () => {
    expect(articleLink('https://a.example/v?news_id=N1&plink=RSS&cooper=X&utm_source=r&q=%B0%A1#top')).toBe(
      'https://a.example/v?news_id=N1&q=%B0%A1',
    );
    expect(articleLink(' HTTP://a.example/1?utm_medium=rss ')).toBe('http://a.example/1');
  });

  it.each(['javascript:alert(1)', 'data:text/html,x', 'ftp://a.example/1', '/relative', ''])('refuse %j', (link) => {
    expect(articleLink(link)).toBeNull();
  });

  it('are clean after one pass', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (link) => {
        const clean = articleLink(link);
        expect(clean && articleLink(clean)).toBe(clean);
      }),
    );
  });
});

describe('clustering', () => {
  function clustersOf(items: Worded[]) {
    for (const steps = clusterByWording(items); ;) {
      const step = steps.next();
      if (step.done) return step.value;
    }
  }
  const sizes = (...items: [string, number?][]) =>
    clustersOf(items.map(([words, at = 0]) => ({ tokens: titleTokens(words), at }))).map(({ length }) => length);

  it('joins at a Jaccard index of exactly one half, and not below', () => {
    expect(sizes(['a b c'], ['a b d'])).toEqual([2]);
    expect(sizes(['a b c'], ['a b d e'])).toEqual([1, 1]);
  });

  it('joins only within 24 hours', () => {
    expect(sizes(['a b'], ['a b', DAY])).toEqual([2]);
    expect(sizes(['a b'], ['a b', DAY + 1])).toEqual([1, 1]);
  });

  it('leaves titles without words alone', () => {
    expect(sizes(['[포토]'], ['[사진]'])).toEqual([1, 1]);
  });

  it('agrees with comparing every pair', () => {
    const similar = (a: Worded, b: Worded) =>
      Math.abs(a.at - b.at) <= DAY &&
      a.tokens.filter((token) => b.tokens.includes(token)).length / new Set([...a.tokens, ...b.tokens]).size >= 0.5;
    const item = fc.record({
      tokens: fc.subarray([...'abcdefghijklmn'], { maxLength: 9 }),
      at: fc.nat(40).map((hours) => hours * HOUR),
    });
    fc.assert(
      fc.property(fc.array(item, { maxLength: 25, size: 'max' }), (items) => {
        const clusters = clustersOf(items);
        expect(clusters.flat()).toHaveLength(items.length);
        for (const cluster of clusters) {
          const reached = new Set(cluster.slice(0, 1));
          for (const member of reached) for (const other of items) if (similar(member, other)) reached.add(other);
          expect(cluster).toEqual(items.filter((other) => reached.has(other)));
        }
      }),
    );
  });
});

describe('stocks named in a title', () => {
  const names = {
    '005930': '삼성전자',
    '000660': 'SK하이닉스',
    '034730': 'SK',
    '452400': '이닉스',
    '035420': 'NAVER',
    '015760': '한국전력',
    '030200': 'KT',
    '033780': 'KT&G',
    '001680': '대상',
    '005380': '현대차',
    '005490': 'POSCO홀딩스',
    '069500': 'KODEX 200',
  };
  const index = indexNames(Object.entries(names).map(([code, name]) => ({ code, name, market: 'KOSPI' })));
  const named = (title: string) => mentionedCodes(index, title).map((code) => names[code]);

  it.each([
    ['SK하이닉스, 새 공장 짓는다', ['SK하이닉스']],
    ['SK 하이닉스 강세', ['SK하이닉스']],
    ['SK 회장 "투자 늘린다"', ['SK']],
    ['SK證 "목표가 상향"', []],
    ['SKT 요금제 개편', []],
    ['[특징주]삼성전자·네이버가 끌었다', ['삼성전자', 'NAVER']],
    ['Naver와 ＫＴ 맞손', ['NAVER', 'KT']],
    ['삼전닉스 동반 상승, 삼성전자는 신고가', ['삼성전자', 'SK하이닉스']],
    ['KT&G 배당 확대', ['KT&G']],
    ['프로야구 kt 3연승', []],
    ['대한전선 수주', []],
    ['한국 전력 수요 최대', []],
    ['한전, 요금 동결', ['한국전력']],
    ['현대차그룹의 새 전략', ['현대차']],
    ['KODEX200 순자산 최대', ['KODEX 200']],
    ...['DX', 'DS부문은', '엔', '뿐', '측', '측은', '만의'].map((end) => [`삼성전자${end} 호재`, ['삼성전자']]),
    ...['하이닉스발', '하이닉스發'].map((name) => [`${name} 훈풍`, ['SK하이닉스']]),
    ...['삼전·닉스', '삼전ㆍ닉스가', '삼전, 닉스'].map((pair) => [`${pair} 급등`, ['삼성전자', 'SK하이닉스']]),
    ...['삼성전자서비스', '포스코DX', 'SKC', 'KTX', '현대차證', '뉴욕 닉스'].map((other) => [`${other} 소식`, []]),
    ['청년 대상 대출 확대', []],
    ['[유통] 대상, 김치 수출 확대', ['대상']],
  ])('%s', (title, expected) => expect(named(title)).toEqual(expected));

  it('counts a name that stands alone, and never one inside a longer word', () => {
    const word = fc.stringOf(fc.constantFrom(...'퀴뷁쀼'), { minLength: 1 });
    fc.assert(
      fc.property(fc.constantFrom('삼성전자', 'SK', 'KT&G'), word, word, (name, before, after) => {
        expect(named(`${before} ${name} ${after}`)).toEqual([name]);
        expect(named(`${before}${name} ${name}${after}`)).toEqual([]);
      }),
    );
  });
});

describe('filler', () => {
  it.each([
    '[부고] 홍길동(가람상사 대표)씨 별세',
    '홍길동씨 장인상',
    '[인사]가람은행',
    '<인사> 가람은행',
    '[오늘의 인사] 가람부',
    '[표] 투자자별 매매동향',
    '[가람포토] 붐비는 객장',
    '웃는 대표 (포토)',
    '[오늘의 주요일정] 가람부',
    '[환율] 2026년 9월 15일자',
    '금 시세(9월15일)',
  ])('is %s', (title) => expect(isFiller(title)).toBe(true));

  it.each([
    '[속보] 가람그룹 사장단 인사',
    '[정책 인사이트] 세제 개편의 뜻',
    '[실적 발표] 가람전자 흑자 전환',
    '[포토닉스 특집] 빛으로 잇는 칩',
    '가람그룹 창업주 별세',
  ])('is not %s', (title) => expect(isFiller(title)).toBe(false));
});
