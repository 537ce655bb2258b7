// The card is two notifications. The foreground service's keeps the app running, and has no price because Android
// never times it out. The other has the price, and Android removes it if the app is not there to mark it Delayed:
// the service holds no wake lock, so timers stop when the phone sleeps.
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import { colors } from '@/constants/theme';
import { HOUR } from '@/domain/time';

import type { CardContent, LiveCard } from './types';

// Each is the id of a notification and of its channel.
const PRICE = 'live-card';
const SERVICE = 'live-card-service';

const TURN_OFF = 'turn-off';
/** Sent when the service reaches the system's time limit. The library's enum lacks it. */
const SERVICE_TIMED_OUT: number = 9;

/** The service ends with the process, so this need not be stored. */
let running = false;
let finishService: (() => void) | undefined;

// React Native stops all timers while the activity is paused, unless a task such as this one is still pending.
notifee.registerForegroundService(() => new Promise((resolve) => (running ? (finishService = resolve) : resolve())));

interface CardListeners {
  tapped(url: string): void;
  turnedOff(): Promise<unknown>;
  timedOut(): Promise<unknown>;
}

/** Call it as the bundle loads: the card's button can start the app with no screen. */
export function onCardEvent({ tapped, turnedOff, timedOut }: CardListeners): void {
  async function handle({ type, detail: { notification, pressAction } }: Event): Promise<void> {
    if (type === EventType.PRESS) tapped(String(notification?.data?.url));
    else if (pressAction?.id === TURN_OFF) await turnedOff();
    else if (type === SERVICE_TIMED_OUT) {
      running = false;
      await timedOut();
    }
  }
  notifee.onBackgroundEvent(handle);
  // This needs the native module, which the library does not expect to be ready while the bundle loads.
  queueMicrotask(() => notifee.onForegroundEvent(handle));
}

/** The library reads titles and bodies as HTML. */
function asText(...parts: string[]): string {
  return parts
    .filter(Boolean)
    .join(' · ')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function ongoing(channelId: string, { labels }: CardContent): NotificationAndroid {
  return {
    channelId,
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    // Made by expo-notifications' config plugin.
    smallIcon: 'notification_icon',
    pressAction: { id: 'default', launchActivity: 'default' },
    actions: [{ title: labels.turnOff, pressAction: { id: TURN_OFF } }],
  };
}

async function update(content: CardContent): Promise<void> {
  const { url, sample, current, staleAt, quotedAt } = content;
  await notifee.displayNotification({
    id: PRICE,
    // The figures come first, so that a long name cannot push them out.
    title: asText(`${current.price}  ${current.changePct}  ${current.name}`),
    body: asText(`${current.label} ${current.time}`, sample),
    data: { url },
    android: {
      ...ongoing(PRICE, content),
      visibility: AndroidVisibility.PUBLIC,
      color: current.delayed ? colors.caution : colors.accent,
      // Always set, so that it replaces the last one's.
      timeoutAfter: staleAt === undefined ? HOUR : Math.max(1, staleAt - Date.now()),
      ...(quotedAt !== undefined && { timestamp: quotedAt, showTimestamp: true }),
    },
  });
}

async function start(content: CardContent): Promise<void> {
  const { url, current, labels } = content;
  const { authorizationStatus } = await notifee.requestPermission();
  const silent = { vibration: false, lights: false, badge: false };
  // By default, Android keeps a notification of low importance off the lock screen.
  await notifee.createChannel({ ...silent, id: PRICE, name: labels.title, importance: AndroidImportance.DEFAULT });
  await notifee.createChannel({ ...silent, id: SERVICE, name: labels.running, importance: AndroidImportance.LOW });
  if (authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(PRICE))) {
    throw new Error('Notifications are turned off');
  }
  running = true;
  await notifee.displayNotification({
    id: SERVICE,
    title: asText(labels.running, current.name),
    data: { url },
    android: { ...ongoing(SERVICE, content), asForegroundService: true },
  });
  await update(content);
}

async function end(): Promise<void> {
  await notifee.cancelDisplayedNotification(PRICE);
  // Stopping a service that is not running starts it first, which Android forbids once its time is used up.
  if (running) await notifee.stopForegroundService();
  running = false;
  finishService?.();
}

export const liveCard: LiveCard = {
  isOn: async () => running && !(await notifee.isChannelBlocked(PRICE)),
  start,
  update,
  end,
};
