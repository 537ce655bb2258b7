import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useMessages } from '@/contexts/language';
import type { PermissionState } from '@/hooks/useNotificationPermission';
import { alertMessages } from '@/locales/alerts';

/** The only way to the system's prompt. Nothing is drawn when there is nothing to ask. */
export function AllowNotifications({ permission, allow }: PermissionState): ReactNode {
  const t = useMessages(alertMessages);
  if (permission !== 'ASKABLE' && permission !== 'BLOCKED') return null;
  return <Button kind="outline" label={permission === 'ASKABLE' ? t.allow : t.openSystemSettings} onPress={allow} />;
}
