import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/language';
import { widgetMessages } from '@/locales/widgets';

import { LiveCardButton, type LiveCardToggleProps } from './LiveCardButton';

export function LiveCardToggle({ onNotice }: LiveCardToggleProps): ReactNode {
  const t = useMessages(widgetMessages);
  return <LiveCardButton on={false} onPress={() => onNotice(t.needsPhone)} />;
}
