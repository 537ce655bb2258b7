import { defineMessages } from './define';

const listInEnglish = (names: string[]): string => names.join(', ').replace(/, (?=[^,]+$)/, ' and ');

/** Each investor's name ends in a consonant, so the particles are always 과, 이 and 은. */
const listInKorean = (names: string[]): string => names.join(names.length > 2 ? ', ' : '과 ');

export const flowsMessages = defineMessages(
  {
    title: '수급',
    market: '시장',
    markets: { KOSPI: '코스피', KOSDAQ: '코스닥' },
    notOffered: (market: string) => `서버에서 ${market} 수급을 제공하지 않습니다.`,
    /** Of amounts, where they do not carry their own. */
    unit: '',
    provisional: (when: string) => `${when} 잠정`,
    investor: '투자자',
    investors: { foreignNet: '외국인', instNet: '기관', indivNet: '개인' },
    run: { BUYING: (days: number) => `${days}일 연속 순매수`, SELLING: (days: number) => `${days}일 연속 순매도` },
    through: (day: string) => `${day}까지`,
    net: {
      title: (market: string) => `${market} 순매수`,
      who: { foreignNet: '외국인', instNet: '기관', indivNet: '개인' },
      sentence: (buyers: string[], sellers: string[]) =>
        [
          ...(buyers.length > 0 ? [`${listInKorean(buyers)}이 순매수`] : []),
          ...(sellers.length > 0 ? [`${listInKorean(sellers)}이 순매도`] : []),
        ].join(', ') + '했습니다.',
    },
    program: { title: '프로그램 매매', progArb: '차익', progNonArb: '비차익' },
    breadth: { title: '등락 종목 수', adv: '상승', unch: '보합', dec: '하락' },
    foreign: {
      title: '외국인 20일 순매수',
      total: (days: number) => `${days}일 합계`,
      withPartDay: (day: string) => `${day} 잠정치 포함`,
    },
    leading: {
      title: '선행 지표',
      change: '전일 대비',
      creditSpread: {
        name: '신용 스프레드',
        meaning: '회사채(AA− 3년) 금리에서 국고채 3년 금리를 뺀 값으로, 기업이 돈을 빌릴 때 더 내는 이자입니다.',
      },
      rateGap: {
        name: '장단기 금리차',
        meaning: '국고채 10년 금리에서 2년 금리를 뺀 값으로, 0보다 작으면 금리 역전입니다.',
      },
    },
    mine: {
      title: '내 종목 수급',
      days: '최근 5일 합계',
      unit: '주',
      scale: '막대 눈금은 종목마다 다릅니다.',
      showAll: (stocks: number) => `${stocks}종목 모두 보기`,
      showFewer: '접기',
    },
  },
  {
    title: 'Flows',
    market: 'Market',
    markets: { KOSPI: 'KOSPI', KOSDAQ: 'KOSDAQ' },
    notOffered: (market) => `The server doesn’t offer ${market} flows.`,
    unit: 'KRW 100 million',
    provisional: (when) => `So far, at ${when}`,
    investor: 'Investor',
    investors: { foreignNet: 'Foreign', instNet: 'Institution', indivNet: 'Individual' },
    run: { BUYING: (days) => `Bought ${days} days running`, SELLING: (days) => `Sold ${days} days running` },
    through: (day) => `to ${day}`,
    net: {
      title: (market) => `${market} net buying`,
      who: { foreignNet: 'foreigners', instNet: 'institutions', indivNet: 'individuals' },
      sentence: (buyers, sellers) =>
        `On balance, ${[
          ...(buyers.length > 0 ? [`${listInEnglish(buyers)} bought`] : []),
          ...(sellers.length > 0 ? [`${listInEnglish(sellers)} sold`] : []),
        ].join('; ')}.`,
    },
    program: { title: 'Program trading', progArb: 'Arbitrage', progNonArb: 'Non-arbitrage' },
    breadth: { title: 'Breadth', adv: 'Advancers', unch: 'Unchanged', dec: 'Decliners' },
    foreign: {
      title: '20-day foreign flow',
      total: (days) => `${days}-day total`,
      withPartDay: (day) => `With ${day} so far`,
    },
    leading: {
      title: 'Leading indicators',
      change: 'On the day',
      creditSpread: {
        name: 'Credit spread',
        meaning: 'The AA− corporate yield less the treasury’s, at 3 years: the extra that companies pay to borrow.',
      },
      rateGap: {
        name: '10Y–2Y rate gap',
        meaning: 'The 10-year treasury yield less the 2-year. Below zero, the curve is inverted.',
      },
    },
    mine: {
      title: 'My stocks’ flows',
      days: 'Shares, 5-day total',
      unit: '',
      scale: 'Each stock’s bars have their own scale.',
      showAll: (stocks) => `Show all ${stocks}`,
      showFewer: 'Show fewer',
    },
  },
);
