import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { notifications, type NotificationPermission } from '@/integrations/notifications';
import { alertChannel } from '@/services/alerts/channel';
import { deviceToken } from '@/services/alerts/deviceToken';

import { useVisible } from './useVisible';

export interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt or, once that is used up, the app's page in the system's settings. */
  allow: () => Promise<void>;
}

/** Read again whenever the screen returns, since the user may have been to the system's settings. */
export function useNotificationPermission(): PermissionState {
  const [permission, setPermission] = useState<NotificationPermission>();
  const visible = useVisible();
  const read = useCallback(() => notifications.permission().then(setPermission), []);

  useEffect(() => {
    if (visible) void read();
  }, [visible, read]);

  async function allow(): Promise<void> {
    if (permission === 'BLOCKED') return Linking.openSettings();
    await deviceToken.set(await alertChannel.register());
    await read();
  }

  return { permission, allow };
}
