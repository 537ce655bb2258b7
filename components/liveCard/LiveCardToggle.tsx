import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { widgetMessages } from '@/locales/widgets';
import { cardCode, setCardOn } from '@/services/liveCard/card';

import { LiveCardButton, type LiveCardToggleProps } from './LiveCardButton';

export function LiveCardToggle({ onNotice }: LiveCardToggleProps): ReactNode {
  const t = useMessages(widgetMessages);
  const on = useValue(cardCode) !== null;

  async function toggle(): Promise<void> {
    haptics.tick();
    const outcome = await setCardOn(!on);
    if (outcome.state === 'ON') onNotice(t.started(outcome.name));
    if (outcome.state === 'NO_STOCK') onNotice(t.needsStock);
    if (outcome.state === 'REFUSED') onNotice(Platform.OS === 'ios' ? t.refused.ios : t.refused.android);
  }

  return <LiveCardButton on={on} onPress={toggle} />;
}
