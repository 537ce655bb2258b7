import type { Alert } from '@/domain/alerts';
import type { Language } from '@/domain/contract';
import { formatKst } from '@/domain/time';
import { alertMessages } from '@/locales/alerts';
import { commonMessages } from '@/locales/common';

import { formatNumber, formatSignedPercent } from './format';

export interface AlertText {
  id: string;
  title: string;
  body: string;
  channelName: string;
}

/** For the notification and the banner alike. Both outlast the figure, so they carry its time. */
export function presentAlert({ kind, pct, price, firedAt, sample }: Alert, language: Language): AlertText {
  const t = alertMessages[language];
  const title = `${t.moved[kind][pct > 0 ? 'up' : 'down']} ${formatSignedPercent(pct)}`;
  const time = t.asOf(formatKst(Date.parse(firedAt), 'HH:mm'));
  return {
    id: sample ? `sample-${kind}` : kind,
    title: sample ? `[${commonMessages[language].sampleData}] ${title}` : title,
    body: price === null ? time : `${t.price[kind](formatNumber(price, 2))} · ${time}`,
    channelName: t.channelName,
  };
}
