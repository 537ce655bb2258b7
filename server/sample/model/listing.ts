import type { Stock } from '@/domain/contract';
import { STARTER_LISTING } from '@/domain/listing';

import { trait } from './noise';
import type { SampleStock } from './stocks';

/** One stock of each kind. The default and the full-size listing both have them. */
export const SAMPLE_STOCKS = {
  nxt: { code: '005930', name: '삼성전자', market: 'KOSPI' },
  krxOnly: { code: '005935', name: '삼성전자우', market: 'KOSPI' },
  etf: { code: '069500', name: 'KODEX 200', market: 'KOSPI' },
  lettered: { code: '0126Z0', name: '삼성에피스홀딩스', market: 'KOSPI' },
  lossMaker: { code: '293490', name: '카카오게임즈', market: 'KOSDAQ' },
} satisfies Record<string, Stock>;

/** The stocks that most people try first get a familiar order of size, and trade on NXT if they can. */
const ANCHORS: Record<string, number> = {
  '005930': 182_000,
  '005935': 131_000,
  '000660': 940_000,
  '005380': 415_000,
  '035420': 228_000,
  '035720': 56_000,
  '373220': 392_000,
  '247540': 146_000,
  '069500': 88_000,
  '293490': 14_500,
};

const ETF_BRAND = /^(KODEX|TIGER|RISE|ACE|SOL|PLUS|HANARO|KIWOOM) /;

function withoutRepeats(stocks: readonly Stock[]): Stock[] {
  return [...new Map(stocks.map((stock) => [stock.code, stock])).values()];
}

export function defaultListing(): Stock[] {
  return withoutRepeats([...STARTER_LISTING, ...Object.values(SAMPLE_STOCKS)]);
}

const STEMS =
  '가람 나래 다솜 라온 마루 바름 새길 아라 자람 초롱 큰들 터울 푸른 한결 누리 도담 미르 별하 슬기 여울'.split(' ');
const MIDDLES = ' 글로벌 중앙 제일 신성 동방 대양 미래 우주 청정'.split(' ');
const TRADES =
  '전자 화학 바이오 건설 제약 소재 금융 식품 정밀 통신 에너지 물류 테크 반도체 중공업 게임즈 홀딩스 로보틱스 철강 증권'.split(
    ' ',
  );

/** The default listing, filled up with made-up companies and ETFs in the real market's proportions. */
export function fullListing(size = 3_900): Stock[] {
  const madeUp = Array.from({ length: size }, (_, index): Stock => {
    const name = `${STEMS[index % 20]}${MIDDLES[Math.floor(index / 400) % 10]}${TRADES[Math.floor(index / 20) % 20]}`;
    const kind = trait(name, 0, 1);
    return {
      code: `${60_000 + index * 7}0`,
      name: kind < 0.29 ? `ACE ${name}` : name,
      market: kind < 0.53 ? 'KOSPI' : 'KOSDAQ',
    };
  });
  return withoutRepeats([...defaultListing(), ...madeUp]).slice(0, size);
}

export function describeStock(stock: Stock): SampleStock {
  const { code, name } = stock;
  const isEtf = ETF_BRAND.test(name);
  const isFamiliar = code in ANCHORS;
  return {
    ...stock,
    isEtf,
    onNxt: !isEtf && code.endsWith('0') && (isFamiliar || trait(`${code} venue`, 0, 1) < 0.6),
    anchor: ANCHORS[code] ?? 10 ** trait(`${code} price`, 3.9, isEtf ? 4.7 : 5.5),
    turnover: isFamiliar
      ? Math.min(2.2e12, ANCHORS[code]! * 1.1e7) / (code < '005931' ? 1 : 6)
      : 10 ** trait(`${code} value`, 9.3, 11.2),
  };
}
