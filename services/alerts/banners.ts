import * as z from 'zod/mini';

import { alertSchema, type Alert } from '@/domain/alerts';
import { createStored } from '@/services/storage/stored';

/** The latest alert of each kind that no notification carried, until it is closed. Today shows that day's. */
export const alertBanners = createStored<Alert[]>({
  key: 'alert-banners',
  version: 1,
  schema: z.array(alertSchema),
  fallback: [],
});

function without(banners: Alert[], { kind, sample }: Alert): Alert[] {
  return banners.filter((banner) => banner.kind !== kind || banner.sample !== sample);
}

export function showBanner(alert: Alert): Promise<boolean> {
  return alertBanners.update((banners) => [...without(banners, alert), alert]);
}

export function closeBanner(alert: Alert): void {
  void alertBanners.update((banners) => without(banners, alert));
}
