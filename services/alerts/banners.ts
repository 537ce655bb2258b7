import * as z from 'zod/mini';

import { alertSchema, type Alert } from '@/domain/alerts';
import { DAY } from '@/domain/time';
import { clockOffset, now } from '@/services/app/clock';
import { foreground } from '@/services/app/state';
import { receivedBrief } from '@/services/overview/resources';
import { createStored } from '@/services/storage/stored';

import { waitingAlerts } from './waiting';

/** The alerts that no notification carried. */
const banners = createStored<Alert[]>({ key: 'alert-banners', version: 1, schema: z.array(alertSchema), fallback: [] });

const endOf = ({ firedAt }: Alert): number => Date.parse(firedAt) + DAY;

const without = (alerts: Alert[], { kind, firedAt }: Alert): Alert[] =>
  alerts.filter((alert) => alert.kind !== kind || alert.firedAt !== firedAt);

export function showBanner(alert: Alert): Promise<boolean> {
  const isAlive = (other: Alert): boolean => endOf(other) > Date.parse(alert.firedAt);
  return banners.update((alerts) => [alert, ...without(alerts, alert).filter(isAlive)]);
}

export function closeBanner(alert: Alert): void {
  void banners.update((alerts) => without(alerts, alert));
}

/** Sample and real data are never held side by side. */
function dropOtherMarket(): void {
  const belongs = ({ sample }: Alert): boolean => sample === receivedBrief.get()?.sample;
  if (!banners.get().every(belongs)) void banners.update((alerts) => alerts.filter(belongs));
}

let timer: ReturnType<typeof setTimeout> | undefined;

function showWaiting(): void {
  clearTimeout(timer);
  const waiting = banners.get().filter((alert) => endOf(alert) > now());
  waitingAlerts.set(waiting);
  if (waiting.length > 0)
    timer = setTimeout(showWaiting, Math.min(DAY, ...waiting.map((alert) => endOf(alert) - now())));
}

/** Keeps `waitingAlerts`: each banner until it is closed, for a day at most. */
export function followBanners(): void {
  [banners, foreground, clockOffset].forEach(({ subscribe }) => subscribe(showWaiting));
  receivedBrief.subscribe(dropOtherMarket);
  showWaiting();
}
