import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/language';
import { glanceMessages } from '@/locales/glance';

import { LiveCardButton, type LiveCardToggleProps } from './LiveCardButton';

export function LiveCardToggle({ onNotice }: LiveCardToggleProps): ReactNode {
  const t = useMessages(glanceMessages);
  return <LiveCardButton on={false} onPress={() => onNotice(t.needsPhone)} />;
}
