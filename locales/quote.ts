import { defineMessages } from './define';

export const quoteMessages = defineMessages(
  {
    session: { REGULAR: '정규장', PRE: '프리마켓', AFTER: '애프터마켓', CLOSED: '장마감' },
    /** Closed, on the morning of a trading day. */
    beforeOpen: '개장 전',
    status: { PAUSED: '매매 일시중단', HALTED: '거래정지', LIMIT_UP: '상한가', LIMIT_DOWN: '하한가' },
    delayed: '지연',
    noQuote: '시세 없음',
    won: (price: string) => `${price}원`,
    moved: { up: '상승', down: '하락', flat: '보합' },
  },
  {
    session: { REGULAR: 'Regular', PRE: 'Pre', AFTER: 'After', CLOSED: 'Closed' },
    beforeOpen: 'Closed',
    status: { PAUSED: 'Trading paused', HALTED: 'Halted', LIMIT_UP: 'Limit up', LIMIT_DOWN: 'Limit down' },
    delayed: 'Delayed',
    noQuote: 'No quote',
    won: (price) => `${price} won`,
    moved: { up: 'up', down: 'down', flat: 'unchanged' },
  },
);
