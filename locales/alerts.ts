import { defineMessages } from './define';

export const alertMessages = defineMessages(
  {
    channelName: '유가·환율 알림',
    name: { OIL: 'WTI 유가', FX: '원/달러 환율' },
    moved: { OIL: { up: '유가 급등', down: '유가 급락' }, FX: { up: '환율 급등', down: '환율 급락' } },
    price: { OIL: (price: string) => `배럴당 ${price}달러`, FX: (price: string) => `달러당 ${price}원` },
    asOf: (time: string) => `${time} 기준`,
    settled: (day: string) => `미국 ${day} 마감`,
    close: (title: string) => `${title} 알림 닫기`,
    allow: '알림 허용',
    openSystemSettings: '기기 설정에서 알림 켜기',
  },
  {
    channelName: 'Oil and exchange rate alerts',
    name: { OIL: 'WTI oil', FX: 'KRW/USD' },
    moved: { OIL: { up: 'Oil is up', down: 'Oil is down' }, FX: { up: 'KRW/USD is up', down: 'KRW/USD is down' } },
    price: { OIL: (price) => `$${price} a barrel`, FX: (price) => `${price} won per dollar` },
    asOf: (time) => `${time} KST`,
    settled: (day) => `Settled ${day}`,
    close: (title) => `Close alert: ${title}`,
    allow: 'Allow notifications',
    openSystemSettings: 'Turn on in system settings',
  },
);
