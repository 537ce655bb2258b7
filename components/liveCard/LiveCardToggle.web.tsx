import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/language';
import { liveCardMessages } from '@/locales/liveCard';
import { showNotice } from '@/services/app/notices';

import { LiveCardButton } from './LiveCardButton';

export function LiveCardToggle(): ReactNode {
  const t = useMessages(liveCardMessages);
  return <LiveCardButton on={false} onPress={() => showNotice({ subject: 'live-card', text: t.needsPhone })} />;
}
