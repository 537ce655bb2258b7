import { useMessages } from '@/contexts/language';
import type { Failure } from '@/integrations/relay/client';
import { commonMessages } from '@/locales/common';
import { formatStamp } from '@/presenters/format';
import { now } from '@/services/app/clock';
import { online } from '@/services/app/state';
import type { Reply } from '@/services/relay/ask';

import { useValue } from './useValue';

/** Where a screen's figures come from. The state of any resource fits. */
export interface DataSource {
  reply: Reply<unknown> | undefined;
  failure?: Failure;
  /** When the figures were read, or null if none ever came. Left out, it is the time of the request. */
  updatedAt?: number | null;
}

/** The text of the offline bar; null while all is well. */
export function useConnectionNotice(source: DataSource | undefined): string | null {
  const t = useMessages(commonMessages);
  const failure = useValue(online) ? source?.failure : 'OFFLINE';
  if (!source || !failure) return null;
  const { updatedAt = source.reply?.askedAt } = source;
  return updatedAt ? t.lastUpdated(t.failure[failure], formatStamp(updatedAt, now())) : t.failure[failure];
}
