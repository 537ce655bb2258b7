import { useMessages } from '@/contexts/language';
import { commonMessages } from '@/locales/common';
import { formatStamp } from '@/presenters/format';
import { now } from '@/services/app/clock';
import { online } from '@/services/app/state';
import type { Reply } from '@/services/relay/ask';

import { useValue } from './useValue';

/** Where a screen's figures come from. The state of any resource fits. */
export interface DataSource {
  reply: Reply<unknown> | undefined;
  failing: boolean;
  /** When the figures were read, if the reply says so. Otherwise the time of the request is shown. */
  updatedAt?: number;
}

/** The text of the offline bar; null while all is well. */
export function useConnectionNotice(source: DataSource | undefined): string | null {
  const t = useMessages(commonMessages);
  const connected = useValue(online);
  if (!source || (connected && !source.failing)) return null;
  const updatedAt = source.updatedAt ?? source.reply?.askedAt;
  const time = updatedAt === undefined ? null : formatStamp(updatedAt, now());
  return connected ? t.unreachable(time) : t.offline(time);
}
