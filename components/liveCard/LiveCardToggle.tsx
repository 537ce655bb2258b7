import type { ReactNode } from 'react';

import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { cardCode, endCard, startCard } from '@/services/liveCard/card';

import { LiveCardButton } from './LiveCardButton';

export function LiveCardToggle(): ReactNode {
  const on = useValue(cardCode) !== null;

  function toggle(): void {
    haptics.tick();
    void (on ? endCard() : startCard());
  }

  return <LiveCardButton on={on} onPress={toggle} />;
}
