import { defineMessages } from './define';

export const commonMessages = defineMessages(
  {
    tabs: { index: '관심', today: '오늘', quotes: '시세', flows: '수급', news: '뉴스' },
    back: '뒤로',
    close: '닫기',
    retry: '다시 시도',
    loading: '불러오는 중',
    ad: '광고',
    sampleData: '샘플 데이터',
    referenceOnly: '참고용 · 투자 조언 아님',
    offline: (time: string | null) => (time ? `오프라인, 마지막 업데이트 ${time}` : '오프라인'),
    unreachable: (time: string | null) =>
      time ? `서버에 연결할 수 없음, 마지막 업데이트 ${time}` : '서버에 연결할 수 없음',
    loadFailed: '불러오지 못했습니다',
    loadFailedOffline: '인터넷에 연결되면 자동으로 다시 불러옵니다.',
    loadFailedRelay: '서버가 응답하지 않습니다. 자동으로 계속 시도합니다.',
    crashed: '화면을 표시하지 못했습니다',
    storageProblem: {
      UNREADABLE: (what: string) => `저장된 ${what}을 읽을 수 없습니다. 원본은 이 기기에 따로 보관했습니다.`,
      NEWER: (what: string) => `더 새로운 버전의 앱이 저장한 ${what}입니다. 따로 보관했으니 앱을 업데이트하세요.`,
      READ_FAILED: (what: string) => `저장된 ${what}을 열지 못했습니다. 저장된 내용은 그대로 있습니다.`,
      WRITE_FAILED: (what: string) => `${what}을 저장하지 못했습니다. 저장 공간을 확인하고 다시 시도하세요.`,
    },
    stored: { watchlist: '관심종목', settings: '설정', alerts: '알림 기록' },
    weekdays: ['일', '월', '화', '수', '목', '금', '토'],
    /** Each step up the scale: the value from which it applies, its divisor, decimal places and suffix. */
    volumeUnits: [
      { from: 1e8, unit: 1e8, places: 2, suffix: '억' },
      { from: 1e5, unit: 1e4, places: 0, suffix: '만' },
    ],
  },
  {
    tabs: { index: 'Watchlist', today: 'Today', quotes: 'Quotes', flows: 'Flows', news: 'News' },
    back: 'Back',
    close: 'Close',
    retry: 'Retry',
    loading: 'Loading',
    ad: 'Advertisement',
    sampleData: 'Sample data',
    referenceOnly: 'For reference only, not investment advice',
    offline: (time) => (time ? `Offline, last updated ${time}` : 'Offline'),
    unreachable: (time) => (time ? `Can’t reach the server, last updated ${time}` : 'Can’t reach the server'),
    loadFailed: 'Couldn’t load this',
    loadFailedOffline: 'It will load by itself when you are back online.',
    loadFailedRelay: 'The server isn’t answering. The app keeps trying.',
    crashed: 'This screen couldn’t be shown',
    storageProblem: {
      UNREADABLE: (what) => `Your saved ${what} couldn’t be read. A copy is kept aside on this device.`,
      NEWER: (what) => `A newer version of the app saved your ${what}. A copy is kept aside; please update the app.`,
      READ_FAILED: (what) => `Your saved ${what} couldn’t be opened. Nothing has been overwritten.`,
      WRITE_FAILED: (what) => `Your ${what} couldn’t be saved. Free some storage and retry.`,
    },
    stored: { watchlist: 'watchlist', settings: 'settings', alerts: 'alert history' },
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    volumeUnits: [
      { from: 1e9, unit: 1e9, places: 2, suffix: 'B' },
      { from: 1e6, unit: 1e6, places: 2, suffix: 'M' },
    ],
  },
);
