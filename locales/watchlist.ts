import { defineMessages } from './define';

export const watchlistMessages = defineMessages(
  {
    title: '관심종목',
    search: '종목 검색',
    stand: '스탠드 모드',
    settings: '설정',
    emptyTitle: '첫 종목을 추가해 보세요',
    emptyHint: '종목명이나 코드로 검색하거나, 종목 목록을 붙여 넣어 한 번에 추가하세요.',
  },
  {
    title: 'Watchlist',
    search: 'Search',
    stand: 'Stand mode',
    settings: 'Settings',
    emptyTitle: 'Add your first stock',
    emptyHint: 'Find it by name or code, or paste a whole list at once.',
  },
);
