/** `ASKABLE`: the system will show its prompt. `BLOCKED`: only the system's settings can allow them now. */
export type NotificationPermission = 'GRANTED' | 'ASKABLE' | 'BLOCKED' | 'UNSUPPORTED';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export interface Notifications {
  /** Never prompts. */
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to false when the user has not allowed it. Never prompts. */
  post(notification: LocalNotification): Promise<boolean>;
  /** Hears each tap on a posted notification, including the one that launched the app. */
  onOpen(listener: () => void): void;
}
