import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StockPicker } from '@/components/widgets/StockPicker';
import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import { liveCardMessages } from '@/locales/liveCard';
import { liveCodePreference } from '@/services/liveCard/codePreference';

export function LiveCardSetting(): ReactNode {
  const t = useMessages(liveCardMessages);
  const picked = useValue(liveCodePreference);
  return (
    <Card title={t.liveCard}>
      <AppText tone="secondary">{Platform.select({ ...t.about, default: t.needsPhone })}</AppText>
      <StockPicker
        label={t.stock}
        most={1}
        codes={picked === null ? [] : [picked]}
        onChange={([code = null]) => liveCodePreference.set(code)}
      />
    </Card>
  );
}
