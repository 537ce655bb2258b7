import type { ReactNode } from 'react';

import { AllowNotifications } from '@/components/overview/AllowNotifications';
import { Hint } from '@/components/overview/Hint';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import { ALERT_KINDS } from '@/domain/alerts';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { settingsMessages } from '@/locales/settings';

import { ThresholdField } from './ThresholdField';

export function AlertsCard(): ReactNode {
  const t = useMessages(settingsMessages).alerts;
  const { permission, allow } = useNotificationPermission();
  return (
    <Card title={t.title}>
      <AppText tone="secondary">{t.hint}</AppText>
      {ALERT_KINDS.map((kind) => (
        <ThresholdField key={kind} kind={kind} />
      ))}
      {permission && <Hint text={t.permission[permission]} />}
      <AllowNotifications permission={permission} allow={allow} />
    </Card>
  );
}
