import { Linking } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
} from 'react-native-notify-kit';

import { colors } from '@/constants/theme';
import { SECOND } from '@/domain/time';

import type { CardContent, LiveCard } from './types';

/** Of the notification and of its channel. */
const ID = 'live-card';
const TURN_OFF = 'turn-off';
/** Sent when the service reaches the system's time limit. The library's enum lacks it. */
const SERVICE_TIMED_OUT: number = 9;
/** The service posts the notification some time after the library has reported success. */
const POSTING_TIME = 5 * SECOND;

let startedAt: number | undefined;
let finishService: (() => void) | undefined;
let endedListener: (() => void) | undefined;

// React Native stops all timers while the activity is paused, unless a task such as this one is still pending.
notifee.registerForegroundService(() => new Promise((resolve) => (finishService = resolve)));

async function handle({ type, detail: { notification, pressAction } }: Event): Promise<void> {
  if (notification?.id !== ID) return;
  if (type === EventType.PRESS) await Linking.openURL(String(notification.data?.url));
  else if (type === SERVICE_TIMED_OUT || pressAction?.id === TURN_OFF) endedListener?.();
}
notifee.onBackgroundEvent(handle);

/** The library reads titles and bodies as HTML. */
function asText(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

async function post({ url, sample, current, quotedAt, labels }: CardContent): Promise<void> {
  await notifee.displayNotification({
    id: ID,
    // The figures come first, so that a long name cannot push them out.
    title: asText(`${current.price}  ${current.changePct}  ${current.name}`),
    body: asText([`${current.label} ${current.time}`, sample].filter(Boolean).join(' · ')),
    data: { url },
    android: {
      channelId: ID,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      // Made by expo-notifications' config plugin.
      smallIcon: 'notification_icon',
      color: current.delayed ? colors.caution : colors.accent,
      // The system keeps this age true even if power saving freezes the app.
      ...(quotedAt !== undefined && { timestamp: quotedAt, showTimestamp: true }),
      pressAction: { id: 'default', launchActivity: 'default' },
      // The library posts the notification again when it is swiped away.
      actions: [{ title: labels.turnOff, pressAction: { id: TURN_OFF } }],
    },
  });
}

async function isShowing(): Promise<boolean> {
  if (startedAt !== undefined && Date.now() - startedAt < POSTING_TIME) return true;
  return (await notifee.getDisplayedNotifications()).some(({ id }) => id === ID);
}

export const liveCard: LiveCard = {
  isShowing,
  async start(content) {
    const { authorizationStatus } = await notifee.requestPermission();
    await notifee.createChannel({
      id: ID,
      name: content.labels.title,
      // Android hides a low-importance notification from the lock screen by default. With no sound, this is silent too.
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      lights: false,
      badge: false,
    });
    if (authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(ID))) {
      throw new Error('Notifications are turned off');
    }
    await post(content);
    startedAt = Date.now();
  },
  update: post,
  async end() {
    // Stopping a service that is not running starts it first, which Android forbids once its time is used up.
    if (await isShowing()) await notifee.stopForegroundService();
    finishService?.();
    startedAt = finishService = undefined;
  },
  onEnded(listener) {
    endedListener = listener;
    // Not as the bundle loads: this needs the native module, which may not be ready then.
    notifee.onForegroundEvent(handle);
  },
};
