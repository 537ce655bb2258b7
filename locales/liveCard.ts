import { defineMessages } from './define';

export const liveCardMessages = defineMessages(
  {
    liveCard: '라이브 카드',
    running: '라이브 카드 실행 중',
    started: (name: string) => `잠금 화면에 ${name} 라이브 카드를 켰습니다.`,
    iosLimit: '앱이 열려 있을 때만 갱신되며, 앱을 벗어나거나 화면을 잠그면 지연으로 표시됩니다.',
    needsPhone: '라이브 카드는 휴대폰 앱에서 쓸 수 있습니다.',
    off: {
      noStock: '라이브 카드를 켜려면 먼저 종목을 추가하세요.',
      noActivities: '라이브 카드를 켜지 못했습니다. 휴대폰 설정에서 이 앱의 실시간 현황을 허용하세요.',
      noNotifications: '라이브 카드를 켜지 못했습니다. 휴대폰 설정에서 이 앱의 알림을 허용하세요.',
      stockDeleted: '종목이 삭제되어 라이브 카드를 껐습니다.',
      ended: '라이브 카드가 종료되었습니다. 번개 버튼으로 다시 켤 수 있습니다.',
    },
    about: {
      ios: '관심종목 화면의 번개 버튼으로 켭니다. 앱이 열려 있는 동안 10~15초마다 갱신되고, 앱을 벗어나면 지연으로 표시됩니다.',
      android:
        '관심종목 화면의 번개 버튼으로 켭니다. 알림에서 10~15초마다 갱신되며, 절전으로 갱신이 멈춘 동안에는 가격을 숨깁니다.',
    },
    stock: '표시할 종목',
    turnOff: '끄기',
  },
  {
    liveCard: 'Live card',
    running: 'Live card is running',
    started: (name) => `The live card for ${name} is on your lock screen.`,
    iosLimit: 'It updates only while the app is open. Once you leave or lock the phone, it says Delayed.',
    needsPhone: 'The live card needs the phone app.',
    off: {
      noStock: 'Add a stock first, then turn on the live card.',
      noActivities: 'The live card couldn’t start. Allow Live Activities for this app in the phone’s Settings.',
      noNotifications: 'The live card couldn’t start. Allow notifications for this app in the phone’s Settings.',
      stockDeleted: 'The live card ended because its stock was deleted.',
      ended: 'The live card has ended. The bolt turns it on again.',
    },
    about: {
      ios: 'Turn it on with the bolt on the Watchlist. It updates every 10–15 s while the app is open, and says Delayed once you leave.',
      android:
        'Turn it on with the bolt on the Watchlist. It is a notification that updates every 10–15 s, and hides its price while power saving stops that.',
    },
    stock: 'Stock to show',
    turnOff: 'Turn off',
  },
);
