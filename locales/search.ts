import { defineMessages } from './define';

export const searchMessages = defineMessages(
  {
    title: '종목 검색',
    field: '종목명 또는 코드',
    placeholder: '종목명, 초성 또는 6자리 코드',
    clear: '검색어 지우기',
    wellKnown: '주요 종목',
    count: (count: string) => `검색 결과 ${count}개`,
    market: { KOSPI: '코스피', KOSDAQ: '코스닥' },
    watched: '관심종목',
    refused: {
      ALREADY_ADDED: (_limit: number) => '이미 추가된 종목입니다',
      FULL: (limit: number) => `관심종목은 최대 ${limit}개까지 담을 수 있습니다. 다른 종목을 먼저 삭제하세요.`,
    },
    noMatch: '검색 결과가 없습니다',
    noMatchHint: {
      FULL: '코스피·코스닥 종목과 ETF를 찾을 수 있습니다. 종목명이나 6자리 코드를 확인하세요.',
      STARTER: '아직 주요 종목 목록만 있습니다. 전체 목록은 서버에 연결되면 받아 옵니다.',
      SAMPLE: '샘플 데이터에는 주요 종목만 있습니다.',
    },
    unknownCode: '이 코드의 코스피·코스닥 종목이 없습니다.',
    lookupFailed: '저장된 목록에 없는 코드이며, 서버에 연결되지 않아 확인하지 못했습니다.',
  },
  {
    title: 'Search',
    field: 'Stock name or code',
    placeholder: 'Name or 6-digit code',
    clear: 'Clear the search',
    wellKnown: 'Well-known stocks',
    count: (count) => (count === '1' ? '1 result' : `${count} results`),
    market: { KOSPI: 'KOSPI', KOSDAQ: 'KOSDAQ' },
    watched: 'in your watchlist',
    refused: {
      ALREADY_ADDED: () => 'Already added',
      FULL: (limit) => `You have reached the limit of ${limit} stocks. Delete one to add another.`,
    },
    noMatch: 'No match',
    noMatchHint: {
      FULL: 'Search covers KOSPI and KOSDAQ shares and ETFs. Try the Korean name or the 6-digit code.',
      STARTER:
        'Only the starter list of well-known stocks is here so far. The full list comes once the server is reached.',
      SAMPLE: 'The sample data has only some well-known stocks.',
    },
    unknownCode: 'No KOSPI or KOSDAQ stock has this code.',
    lookupFailed: 'This code is not in the saved list, and the server couldn’t be reached to check it.',
  },
);
