import { defineMessages } from './define';

export const flowsMessages = defineMessages(
  {
    title: '수급',
    unit: '억 원',
    net: { title: '코스피 순매수', foreignNet: '외국인', instNet: '기관', indivNet: '개인' },
    program: { title: '프로그램 매매', progArb: '차익', progNonArb: '비차익' },
    breadth: { title: '등락 종목 수', adv: '상승', unch: '보합', dec: '하락' },
    foreign: {
      title: '외국인 20일 순매수',
      total: (days: number) => `${days}일 합계`,
      missing: '일별 자료를 받지 못했습니다.',
    },
    leading: {
      title: '선행 지표',
      creditSpread: '신용 스프레드',
      creditSpreadHint: '회사채 AA− 3년 − 국고채 3년',
      rateGap: '장단기 금리차',
      rateGapHint: '국고채 10년 − 2년',
    },
  },
  {
    title: 'Flows',
    unit: 'KRW 100 million',
    net: { title: 'KOSPI net buying', foreignNet: 'Foreign', instNet: 'Institution', indivNet: 'Individual' },
    program: { title: 'Program trading', progArb: 'Arbitrage', progNonArb: 'Non-arbitrage' },
    breadth: { title: 'Breadth', adv: 'Advancers', unch: 'Unchanged', dec: 'Decliners' },
    foreign: {
      title: '20-day foreign flow',
      total: (days) => `${days}-day total`,
      missing: 'The daily figures aren’t available.',
    },
    leading: {
      title: 'Leading indicators',
      creditSpread: 'Credit spread',
      creditSpreadHint: 'AA− corporate less treasury, 3Y',
      rateGap: '10Y–2Y rate gap',
      rateGapHint: '10Y treasury less 2Y treasury',
    },
  },
);
