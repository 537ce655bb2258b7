import type { Alert } from '@/domain/alerts';
import { MINUTE } from '@/domain/time';
import { notifications } from '@/integrations/notifications';
import { presentAlert } from '@/presenters/alert';
import { now } from '@/services/app/clock';
import { languageFor, languagePreference } from '@/services/app/languagePreference';
import { foreground, online } from '@/services/app/state';
import { receivedBrief } from '@/services/overview/resources';
import { saveReplies } from '@/services/relay/savedReplies';
import { tappedPath } from '@/services/taps/tappedPath';

import { followBanners, showBanner } from './banners';
import { alertChannel, pollLocalChannel } from './channel';
import { alertThresholds } from './thresholds';

const CHECK_EVERY = 5 * MINUTE;

async function deliver(alert: Alert): Promise<void> {
  const text = presentAlert(alert, now(), languageFor(await languagePreference.load()));
  const posted = await notifications.post(text).catch(() => false);
  if (!posted) await showBanner(alert);
}

// On import, because the background task runs without `startAlerts`.
alertChannel.onAlert(deliver);

/** One check, for the background task. It needs no screen, and never rejects. */
export async function checkAlerts(): Promise<void> {
  await pollLocalChannel();
  await saveReplies();
}

let timer: ReturnType<typeof setTimeout> | undefined;

/** A brief that Today has asked for counts as a check. */
function checkWhenDue(): void {
  clearTimeout(timer);
  if (!foreground.get()) return;
  const age = Math.abs(now() - (receivedBrief.get()?.askedAt ?? 0));
  if (age >= CHECK_EVERY) void pollLocalChannel();
  timer = setTimeout(checkWhenDue, age >= CHECK_EVERY ? CHECK_EVERY : CHECK_EVERY - age);
}

/** Checks now, every five minutes in the foreground, and when a threshold changes. */
export function startAlerts(): void {
  notifications.onOpen(() => tappedPath.set('/today'));
  followBanners();
  foreground.subscribe(checkWhenDue);
  online.subscribe(() => online.get() && checkWhenDue());
  void alertThresholds.load().then(() => alertThresholds.subscribe(() => void pollLocalChannel()));
  checkWhenDue();
}
