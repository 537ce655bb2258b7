import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { liveCardMessages } from '@/locales/liveCard';
import { endNotice, showNotice } from '@/services/app/notices';
import { createStored } from '@/services/storage/stored';
import { snapshotLanguage } from '@/services/widgets/snapshot';

const subject = 'live-card';

const iosLimitTold = createStored({ key: 'live-card-limit-told', version: 1, schema: z.boolean(), fallback: false });

export type OffReason = keyof typeof liveCardMessages.ko.off;

export async function sayCardIsOn(name: string): Promise<void> {
  const t = liveCardMessages[snapshotLanguage()];
  const tellLimit = Platform.OS === 'ios' && !(await iosLimitTold.load());
  showNotice({ subject, text: tellLimit ? `${t.started(name)} ${t.iosLimit}` : t.started(name) });
  if (tellLimit) await iosLimitTold.set(true);
}

/** With no reason the user has turned it off, and needs no word. */
export function sayCardIsOff(reason?: OffReason): void {
  if (reason) showNotice({ subject, text: liveCardMessages[snapshotLanguage()].off[reason] });
  else endNotice(subject);
}
