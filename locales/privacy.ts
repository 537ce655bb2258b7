import { defineMessages } from './define';

/** The relay serves this as a page, so it must hold no markup. */
export const privacyMessages = defineMessages(
  {
    title: '개인정보 처리방침',
    notOpened: (url: string) => `브라우저를 열지 못했습니다. ${url} 에서 볼 수 있습니다.`,
    paragraphs: [
      'Stock Quote Widget에는 계정이 없습니다. 이름, 연락처, 위치, 광고 식별자를 수집하지 않으며 이용자를 추적하지 않습니다.',
      '관심종목과 설정은 이용자의 기기에 저장됩니다. 앱이나 브라우저의 사이트 데이터를 삭제하면 함께 지워지며, 기기의 백업에는 남을 수 있습니다.',
      '앱은 시세와 뉴스를 받기 위해 종목 코드를 이 서버로 보내고, 이때 IP 주소가 전달됩니다. 서버는 과도한 요청을 제한하는 데에만 IP 주소를 일시적으로 사용합니다. 요청 기록이나 누가 어떤 종목을 보는지는 저장하지 않으며, IP 주소를 제3자에게 제공하지 않습니다.',
      '알림은 기기에서 만들어집니다. 앱에는 광고 네트워크나 분석 도구가 들어 있지 않습니다.',
      '기사는 언론사 사이트에서 열리며, 그곳에서는 해당 언론사의 방침이 적용됩니다.',
      '문의는 앱 스토어 페이지에 있는 개발자 연락처로 보내 주세요.',
    ],
  },
  {
    title: 'Privacy policy',
    notOpened: (url) => `No browser could open it. The policy is at ${url}`,
    paragraphs: [
      'Stock Quote Widget has no accounts. It collects no name, contacts, location or advertising identifier, and does not track you.',
      'Your watchlist and settings are stored on your device. Deleting the app, or the site’s data in a browser, erases them. Your device’s own backups may keep a copy.',
      'To get prices and news, the app sends stock codes to this server, which also sees your IP address. The server holds the address temporarily, only to limit excessive requests. It keeps no log of requests and no record of who follows which stock, and gives your address to nobody.',
      'Alerts are made on your device. The app contains no ad network and no analytics.',
      'An article opens on its outlet’s site, where that outlet’s policy applies.',
      'For questions, use the developer’s contact on the app’s store page.',
    ],
  },
);
