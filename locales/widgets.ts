import { defineMessages } from './define';

export const widgetMessages = defineMessages(
  {
    liveCard: '라이브 카드',
    started: (name: string) => `잠금 화면에 ${name} 라이브 카드를 켰습니다.`,
    needsStock: '라이브 카드를 켜려면 먼저 종목을 추가하세요.',
    needsPhone: '라이브 카드는 휴대폰 앱에서 쓸 수 있습니다.',
    refused: {
      ios: '라이브 카드를 켜지 못했습니다. 휴대폰 설정에서 이 앱의 실시간 현황을 허용하세요.',
      android: '라이브 카드를 켜지 못했습니다. 휴대폰 설정에서 이 앱의 알림을 허용하세요.',
    },
    about: {
      ios: '관심종목 화면의 번개 버튼으로 켭니다. 앱이 열려 있는 동안 10~15초마다 갱신되고, 앱을 벗어나면 지연으로 표시됩니다.',
      android: '관심종목 화면의 번개 버튼으로 켭니다. 알림에서 10~15초마다 갱신됩니다.',
    },
    stock: '표시할 종목',
    firstStock: '첫 번째 종목',
    turnOff: '끄기',
  },
  {
    liveCard: 'Live card',
    started: (name) => `The live card for ${name} is on your lock screen.`,
    needsStock: 'Add a stock first, then turn on the live card.',
    needsPhone: 'The live card needs the phone app.',
    refused: {
      ios: 'The live card couldn’t start. Allow Live Activities for this app in the phone’s Settings.',
      android: 'The live card couldn’t start. Allow notifications for this app in the phone’s Settings.',
    },
    about: {
      ios: 'Turn it on with the bolt on the Watchlist. It updates every 10–15 s while the app is open, and says Delayed once you leave.',
      android: 'Turn it on with the bolt on the Watchlist. It is a notification that updates every 10–15 s.',
    },
    stock: 'Stock to show',
    firstStock: 'First stock',
    turnOff: 'Turn off',
  },
);
