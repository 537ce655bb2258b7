import { APP_LINK } from '@/constants/widgets';

import { AndroidPhone } from './android';
import { IPhone } from './ios';
import type { Phone } from './phone';

export { AndroidPhone, IPhone };

/** For `describe.each`. */
export const PHONES = [
  ['iOS', IPhone],
  ['Android', AndroidPhone],
] as const;

export const SAMSUNG = '005930';
export const HYNIX = '000660';
export const link = (path: string) => APP_LINK + path;
export const standAt = (code: string) => link(`stand?code=${code}`);

export function setPrice({ relay }: Phone, code: string, price: number) {
  relay.data.quotes.find(({ regular }) => regular.code === code)!.regular.price = price;
}

/** The code on show in Stand mode, which alone keeps the screen awake. */
export function stockOnStand({ wakeLocks, texts }: Phone) {
  return wakeLocks.size > 0 ? /\b\d{6}\b/.exec(texts.join(' '))?.[0] : undefined;
}

export async function withCard<Kind extends Phone>(phone: Kind) {
  await phone.open();
  await phone.press('Live card');
  return phone;
}

export const isCardOn = (phone: Phone) => phone.control('Live card').props.accessibilityState.checked;
