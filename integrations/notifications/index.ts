import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from './types';

export type * from './types';

const CHANNEL = 'market-alerts';

// Without a handler, a notification posted while the app is open is not shown.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermission({ granted, canAskAgain }: Expo.NotificationPermissionsStatus): NotificationPermission {
  return granted ? 'GRANTED' : canAskAgain ? 'ASKABLE' : 'BLOCKED';
}

/** On Android the user can turn off this one channel and leave the app's permission on. */
async function isChannelOff(): Promise<boolean> {
  const channel = Platform.OS === 'android' ? await Expo.getNotificationChannelAsync(CHANNEL) : null;
  return channel?.importance === Expo.AndroidImportance.NONE;
}

async function permission(): Promise<NotificationPermission> {
  return (await isChannelOff()) ? 'BLOCKED' : toPermission(await Expo.getPermissionsAsync());
}

export const notifications: Notifications = {
  permission,
  requestPermission: async () => toPermission(await Expo.requestPermissionsAsync()),
  async post({ id, title, body, channelName }) {
    if ((await permission()) !== 'GRANTED') return false;
    if (Platform.OS === 'android') {
      await Expo.setNotificationChannelAsync(CHANNEL, { name: channelName, importance: Expo.AndroidImportance.HIGH });
    }
    // A trigger with only a channel means "now", on iOS too.
    await Expo.scheduleNotificationAsync({
      identifier: `${CHANNEL}/${id}`,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    });
    return true;
  },
  onOpen(listener) {
    const handle = (response: Expo.NotificationResponse | null): void => {
      if (!response?.notification.request.identifier.startsWith(CHANNEL)) return;
      Expo.clearLastNotificationResponse();
      listener();
    };
    handle(Expo.getLastNotificationResponse());
    Expo.addNotificationResponseReceivedListener(handle);
  },
};
