import { defineMessages } from './define';

export const widgetMessages = defineMessages(
  {
    title: '위젯',
    about: {
      ios: '홈 화면이나 잠금 화면을 길게 눌러 추가합니다. 종목은 크기별로 여기서 고르며, 크기가 같은 위젯에는 같은 종목이 표시됩니다.',
      android: '홈 화면을 길게 눌러 추가합니다. 추가한 위젯을 길게 눌러 설정을 열면 위젯마다 종목을 고를 수 있습니다.',
      default: '위젯은 휴대폰 앱에서 쓸 수 있습니다.',
    },
    sizes: { small: '소형', medium: '중형', large: '대형', lockScreen: '잠금 화면' },
    first: (count: number) => (count === 1 ? '첫 번째 종목' : `처음 ${count}종목`),
    andOthers: (name: string, others: number) => `${name} 외 ${others}종목`,
    chosen: (count: number, most: number) => `직접 선택 ${count}/${most}`,
    notShown: (count: number) => `외 ${count}종목`,
    choose: '위젯에 표시할 종목',
    done: '완료',
    /** In the system's widget picker, by the widget's name. */
    picker: {
      SmallQuotes: { name: '한 종목', description: '한 종목의 현재가를 크게 봅니다.' },
      MediumQuotes: { name: '관심종목 4', description: '최대 4종목의 시세를 한눈에 봅니다.' },
      LargeQuotes: { name: '관심종목 10', description: '최대 10종목의 시세를 한눈에 봅니다.' },
      QuoteWidget: {
        name: '관심종목',
        description: '한 종목 또는 4종목의 시세를 봅니다. 종목은 앱 설정에서 고릅니다.',
      },
      LargeQuoteWidget: {
        name: '관심종목 10',
        description: '최대 10종목의 시세를 봅니다. 종목은 앱 설정에서 고릅니다.',
      },
    },
  },
  {
    title: 'Widgets',
    about: {
      ios: 'Press and hold the home or lock screen to add one. Choose the stocks here: widgets of the same size show the same ones.',
      android:
        'Press and hold the home screen to add one. To give a widget its own stocks, press and hold it and open its settings.',
      default: 'Widgets need the phone app.',
    },
    sizes: { small: 'Small', medium: 'Medium', large: 'Large', lockScreen: 'Lock screen' },
    first: (count) => (count === 1 ? 'First stock' : `First ${count} stocks`),
    andOthers: (name, others) => `${name} and ${others} more`,
    chosen: (count, most) => `Or choose your own: ${count} of ${most}`,
    notShown: (count) => `${count} more`,
    choose: 'This widget’s stocks',
    done: 'Done',
    picker: {
      SmallQuotes: { name: 'One stock', description: 'One price in large type.' },
      MediumQuotes: { name: 'Four stocks', description: 'Up to four of your stocks at a glance.' },
      LargeQuotes: { name: 'Ten stocks', description: 'Up to ten of your stocks at a glance.' },
      QuoteWidget: { name: 'Watchlist', description: 'One stock or four. Choose them in the app’s Settings.' },
      LargeQuoteWidget: { name: 'Ten stocks', description: 'Up to ten stocks. Choose them in the app’s Settings.' },
    },
  },
);
