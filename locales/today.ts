import { defineMessages } from './define';

/** One input of the score, as a sentence names it. `size` is its move without the sign. */
export interface Clause {
  input: 'sox' | 'spx' | 'fx';
  way: 'up' | 'down' | 'flat';
  size: string;
}

const KO = {
  subject: { sox: '미국 반도체가', spx: 'S&P 500이', fx: '환율이' },
  topic: { sox: '미국 반도체는', spx: 'S&P 500은', fx: '환율은' },
  stem: ({ way, size }: Clause) => ({ up: `${size} 올랐`, down: `${size} 내렸`, flat: '거의 그대로였' })[way],
};

const EN = {
  subject: { sox: 'US chips', spx: 'the S&P 500', fx: 'KRW/USD' },
  verb: ({ way, size }: Clause) => ({ up: `rose ${size}`, down: `fell ${size}`, flat: 'barely moved' })[way],
};

export const todayMessages = defineMessages(
  {
    title: '오늘',
    dayPart: { BEFORE_OPEN: '개장 전', TRADING: '정규장', AFTER_CLOSE: '장마감', CLOSED_DAY: '휴장일' },
    bell: {
      today: (time: string) => `${time} 개장까지`,
      wait: (hours: number, minutes: number) =>
        `${hours ? `${hours}시간` : ''} ${minutes ? `${minutes}분` : ''}`.trim(),
      next: '다음 개장',
    },
    market: { now: '지금 시장', ended: '오늘 마감', earlier: '국내 증시' },
    signal: {
      title: '개장 전 신호',
      name: { UP: '▲ 상승', FLAT: '보합', DOWN: '▼ 하락' },
      timing: { PAST: '지난 신호', REWORKED: '지난 신호', NEXT: '다음 거래일', TODAY: '' },
      beside: { PAST: '지난 신호', REWORKED: '지난 신호 · 최근 환율 반영' },
      reworked: '개장 시점의 기록이 없어 최근 환율로 계산했습니다.',
      score: '점수',
      noScore: '세 지표가 모두 들어오면 점수를 계산합니다.',
      input: { sox: '필라델피아 반도체', spx: 'S&P 500', fx: '원/달러 환율' },
      weight: { sox: '40% 반영', spx: '40% 반영', fx: '20% 반영 · 환율 하락 시 긍정' },
      points: '점',
      sentence: (first: Clause, second: Clause) =>
        `${KO.subject[first.input]} ${KO.stem(first)}고, ${KO.topic[second.input]} ${KO.stem(second)}습니다.`,
      quiet: '미국 증시와 환율 모두 거의 그대로였습니다.',
    },
    us: { closed: (day: string) => `미국 ${day} 마감`, running: (day: string) => `미국 ${day} 장중` },
    semi: { title: '미국 반도체', sox: '반도체 지수', nvda: '엔비디아', mu: '마이크론' },
    overnight: { title: '간밤 시장', alertSettings: '유가·환율 알림 설정' },
    pivots: {
      title: '코스피 지지·저항',
      basis: (day: string) => `${day} 정규장 기준`,
      nextSession: (day: string) => `다음 거래일 · ${day} 기준`,
      level: { r2: '2차 저항', r1: '1차 저항', p: '피벗', s1: '1차 지지', s2: '2차 지지' },
    },
    gauges: {
      title: '과열·쏠림',
      overheat: {
        name: '과열도',
        hint: '코스피 14일 RSI',
        band: { LOW: '침체', MIDDLE: '중립', HIGH: '과열' },
        basis: (low: number, high: number) => `${low} 이하 침체 · ${high} 이상 과열`,
      },
      crowding: {
        name: '쏠림도',
        hint: '상위 10종목의 거래대금 비중',
        band: { LOW: '분산', MIDDLE: '보통', HIGH: '쏠림' },
        basis: (low: number, high: number) => `${low}% 이하 분산 · ${high}% 이상 쏠림`,
      },
    },
    mine: {
      title: '내 종목 vs 코스피',
      mean: '내 종목 평균',
      count: (stocks: number) => `${stocks}종목`,
      lead: '코스피 대비',
      best: '등락률 최고',
      worst: '등락률 최저',
      startsAt: (time: string | null) => `${time ? `${time} ` : ''}정규장이 열리면 비교를 시작합니다.`,
      leftOut: (stocks: number, atClose: boolean) =>
        `${atClose ? '종가를 받지 못한' : '오늘 시세가 없는'} ${stocks}종목은 제외했습니다.`,
    },
    issues: { title: '주요 이슈', all: '뉴스 더 보기', outlets: (count: number) => `${count}개 언론사` },
  },
  {
    title: 'Today',
    dayPart: { BEFORE_OPEN: 'Before the open', TRADING: 'Regular', AFTER_CLOSE: 'Closed', CLOSED_DAY: 'No trading' },
    bell: {
      today: (time) => `Opens at ${time} KST, in`,
      wait: (hours, minutes) => `${hours ? `${hours} h` : ''} ${minutes ? `${minutes} min` : ''}`.trim(),
      next: 'Next open (KST)',
    },
    market: { now: 'The market now', ended: 'How the day ended', earlier: 'Korean market' },
    signal: {
      title: 'KOSPI direction',
      name: { UP: '▲ Up', FLAT: 'Flat', DOWN: '▼ Down' },
      timing: { PAST: 'Past signal', REWORKED: 'Past signal', NEXT: 'Next session', TODAY: '' },
      beside: { PAST: 'Past signal, from before the open', REWORKED: 'Past signal, at the latest KRW/USD' },
      reworked: 'It wasn’t recorded at the open, so this uses the latest exchange rate.',
      score: 'Score',
      noScore: 'The score needs all three of the inputs below.',
      input: { sox: 'Philadelphia index (SOX)', spx: 'S&P 500', fx: 'KRW/USD' },
      weight: { sox: 'Weight 40%', spx: 'Weight 40%', fx: 'Weight 20% · a fall counts as up' },
      points: 'pt',
      sentence: (first, second) =>
        `${EN.subject[first.input].replace(/^t/, 'T')} ${EN.verb(first)}, and ${EN.subject[second.input]} ${EN.verb(second)}.`,
      quiet: 'US markets and the exchange rate barely moved.',
    },
    us: { closed: (day) => `US ${day} close`, running: (day) => `US ${day}, in session` },
    semi: { title: 'US semiconductors', sox: 'SOX index', nvda: 'Nvidia', mu: 'Micron' },
    overnight: { title: 'Overnight markets', alertSettings: 'Set alert thresholds' },
    pivots: {
      title: 'KOSPI pivot levels',
      basis: (day) => `From ${day}`,
      nextSession: (day) => `Next session · from ${day}`,
      level: { r2: 'Resistance 2', r1: 'Resistance 1', p: 'Pivot', s1: 'Support 1', s2: 'Support 2' },
    },
    gauges: {
      title: 'Overheating and crowding',
      overheat: {
        name: 'Overheating',
        hint: '14-day RSI of KOSPI',
        band: { LOW: 'Oversold', MIDDLE: 'Neutral', HIGH: 'Overheated' },
        basis: (low, high) => `Oversold up to ${low} · overheated from ${high}`,
      },
      crowding: {
        name: 'Crowding',
        hint: 'Top 10 stocks’ share of turnover',
        band: { LOW: 'Spread out', MIDDLE: 'Moderate', HIGH: 'Crowded' },
        basis: (low, high) => `Spread out up to ${low}% · crowded from ${high}%`,
      },
    },
    mine: {
      title: 'My stocks vs KOSPI',
      mean: 'My average',
      count: (stocks) => (stocks === 1 ? '1 stock' : `${stocks} stocks`),
      lead: 'Difference',
      best: 'Best',
      worst: 'Worst',
      startsAt: (time) => `The comparison starts when the market opens${time ? ` at ${time} KST` : ''}.`,
      leftOut: (stocks, atClose) =>
        `${stocks === 1 ? '1 stock is' : `${stocks} stocks are`} left out, with no ${atClose ? 'close' : 'quote'} for this session.`,
    },
    issues: { title: 'Top issues', all: 'More in News', outlets: (count) => `${count} outlets` },
  },
);
