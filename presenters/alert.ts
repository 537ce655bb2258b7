import type { Alert } from '@/domain/alerts';
import type { Language } from '@/domain/contract';
import { alertMessages } from '@/locales/alerts';
import { commonMessages } from '@/locales/common';

import { formatDay, formatNumber, formatSignedPercent, formatStamp } from './format';

export interface AlertText {
  id: string;
  title: string;
  body: string;
  channelName: string;
}

/** For the notification and the banner alike. Both outlast the figure, so they carry its time. */
export function presentAlert(alert: Alert, now: number, language: Language): AlertText {
  const { kind, pct, price, settledOn, firedAt, sample } = alert;
  const t = alertMessages[language];
  const title = `${t.moved[kind][pct > 0 ? 'up' : 'down']} ${formatSignedPercent(pct)}`;
  const time = settledOn ? t.settled(formatDay(settledOn)) : t.asOf(formatStamp(Date.parse(firedAt), now));
  return {
    id: sample ? `sample-${kind}` : kind,
    title: sample ? `[${commonMessages[language].sampleData}] ${title}` : title,
    body: price === null ? time : `${t.price[kind](formatNumber(price, 2))} · ${time}`,
    channelName: t.channelName,
  };
}
