import { THRESHOLD_PCT } from '@/domain/alerts';

import { defineMessages } from './define';

const { min, max } = THRESHOLD_PCT;

export const settingsMessages = defineMessages(
  {
    title: '설정',
    cycle: {
      title: '스탠드 모드',
      label: '종목 전환 간격',
      seconds: (seconds: number) => `${seconds}초`,
      shorter: '간격 줄이기',
      longer: '간격 늘리기',
    },
    alerts: {
      title: '알림',
      hint: '하루 등락률이 기준 이상이면 항목별로 하루 한 번 알려 드립니다.',
      field: (name: string) => `${name} 알림 기준(%)`,
      saved: '저장됨',
      kept: (percent: number) => `현재 기준 ${percent}%는 그대로입니다.`,
      problem: {
        EMPTY: '기준을 입력하세요.',
        NOT_A_NUMBER: '1.5처럼 숫자로 입력하세요.',
        NEGATIVE: '하락에도 적용되니 부호 없이 입력하세요.',
        TOO_PRECISE: '소수 둘째 자리까지 입력하세요.',
        OUT_OF_RANGE: `${min}~${max} 사이로 입력하세요.`,
      },
      permission: {
        GRANTED: '기기 알림이 켜져 있습니다.',
        ASKABLE: '알림을 허용하기 전에는 오늘 탭의 배너로만 표시됩니다.',
        BLOCKED: '기기 알림이 꺼져 있어 오늘 탭의 배너로만 표시됩니다.',
        UNSUPPORTED: '브라우저에서는 오늘 탭의 배너로 표시됩니다.',
      },
    },
    language: { title: '언어', choice: { system: '기기 설정', ko: '한국어', en: 'English' } },
    ads: {
      title: '광고',
      offer: '한 번 구매하면 배너 광고가 영구히 사라집니다. 맞춤형 광고나 사용자 추적은 없습니다.',
      removed: '광고가 제거되었습니다.',
      buy: '광고 제거',
      restore: '구매 복원',
      noPayment: '이 버전은 스토어와 연결되어 있지 않아 실제 결제가 이루어지지 않습니다.',
      bought: {
        OWNED: '구매가 완료되었습니다.',
        NOT_OWNED: '스토어가 아직 구매를 확인하지 않았습니다. 잠시 후 구매 복원을 눌러 주세요.',
        CANCELLED: '구매를 취소했습니다.',
        FAILED: '구매하지 못했습니다. 다시 시도해 주세요.',
      },
      restored: {
        OWNED: '구매를 복원했습니다.',
        NOT_OWNED: '복원할 구매 내역이 없습니다.',
        CANCELLED: '복원을 취소했습니다.',
        FAILED: '복원하지 못했습니다. 다시 시도해 주세요.',
      },
    },
    disclaimer: {
      title: '유의사항',
      lines: [
        '모든 시세와 지표는 참고용이며 투자 권유가 아닙니다.',
        '이 앱에는 매매 기능이 없습니다. 거래는 증권사 앱에서 하며, 투자 판단의 책임은 이용자 본인에게 있습니다.',
        '정보가 지연되거나 오류가 있을 수 있습니다.',
      ],
    },
    sources: {
      title: '데이터 출처',
      lines: [
        '시세와 지수는 공개된 포털 데이터를 가공한 것입니다. WTI 유가는 10분 지연된 선물 가격입니다.',
        '뉴스는 각 언론사의 공개 RSS에서 가져옵니다.',
      ],
    },
    version: (version: string) => `버전 ${version}`,
  },
  {
    title: 'Settings',
    cycle: {
      title: 'Stand mode',
      label: 'Cycle interval',
      seconds: (seconds) => `${seconds} s`,
      shorter: 'Shorter interval',
      longer: 'Longer interval',
    },
    alerts: {
      title: 'Alerts',
      hint: 'Each fires at most once a day, when the day’s rise or fall reaches its threshold.',
      field: (name) => `${name} threshold (%)`,
      saved: 'Saved',
      kept: (percent) => `It is still ${percent}%.`,
      problem: {
        EMPTY: 'Enter a threshold.',
        NOT_A_NUMBER: 'Enter a number, such as 1.5.',
        NEGATIVE: 'Leave out the minus: falls count too.',
        TOO_PRECISE: 'Use at most two decimal places.',
        OUT_OF_RANGE: `Enter ${min} to ${max}.`,
      },
      permission: {
        GRANTED: 'Notifications are on.',
        ASKABLE: 'Until you allow notifications, alerts show only as a banner on Today.',
        BLOCKED: 'Notifications are off, so alerts show only as a banner on Today.',
        UNSUPPORTED: 'In a browser, alerts show as a banner on Today.',
      },
    },
    language: { title: 'Language', choice: { system: 'Device', ko: '한국어', en: 'English' } },
    ads: {
      title: 'Ads',
      offer: 'One purchase removes the banner for good. Ads are never personalised, and you are not tracked.',
      removed: 'Ads are removed.',
      buy: 'Remove ads',
      restore: 'Restore purchase',
      noPayment: 'This version isn’t connected to a store, so no real payment is made.',
      bought: {
        OWNED: 'The purchase is complete.',
        NOT_OWNED: 'The store hasn’t confirmed the purchase yet. Try Restore purchase later.',
        CANCELLED: 'The purchase was cancelled.',
        FAILED: 'The purchase failed. Please try again.',
      },
      restored: {
        OWNED: 'Your purchase is restored.',
        NOT_OWNED: 'There is no purchase to restore.',
        CANCELLED: 'The restore was cancelled.',
        FAILED: 'The restore failed. Please try again.',
      },
    },
    disclaimer: {
      title: 'Disclaimer',
      lines: [
        'All prices and indicators are for reference only, not investment advice.',
        'This app offers no trading. You trade in a brokerage app, and you bear responsibility for your decisions.',
        'Delays or errors may occur.',
      ],
    },
    sources: {
      title: 'Data sources',
      lines: [
        'Quotes and indices come from processed public portal data. WTI oil is a futures price, 10 minutes delayed.',
        'News comes from the outlets’ public RSS feeds.',
      ],
    },
    version: (version) => `Version ${version}`,
  },
);
