import { readFileSync } from 'node:fs';

import { MAIN_ACTIVITY } from './export';
import { inert } from './modules';
import { Phone } from './phone';

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const [PRESS, ACTION_PRESS, SERVICE_TIMED_OUT] = [1, 2, 9];
/** In dp, on a Pixel's home screen. */
const WIDGETS = { SmallQuotes: [130, 220], MediumQuotes: [276, 220], LargeQuotes: [276, 456] };
const SCREEN = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };

const propsIn = (tree) => (tree ? [tree.props, ...(tree.children ?? []).flatMap(propsIn)] : []);

class PlacedWidget {
  tree?: object;
  constructor(readonly info: { widgetName: string; widgetId: number; width: number; height: number }) {}
  get texts(): string[] {
    return propsIn(this.tree).flatMap(({ text }) => text ?? []);
  }
  get links(): string[] {
    return propsIn(this.tree).flatMap((props) => (props.clickAction === 'OPEN_URI' ? props.clickActionData.uri : []));
  }
}

/** After IntentModule.kt, ReactHostImpl.kt, and the Java of the widget and notification libraries. */
export class AndroidPhone extends Phone {
  readonly os = 'android';
  intentDelay = 0;
  widgets: PlacedWidget[] = [];
  channels = new Map<string, { blocked?: boolean }>();
  /** The id of the foreground service's notification, while that runs. */
  service?: string;
  private serviceTimeLeft = true;
  private posted = new Map<string, { notification; until: number }>();
  /** The intent that started the app's task. Recents keeps it, and a restored activity is created with it. */
  private taskIntent?: { url?: string };
  private intent: { url?: string } = {};

  protected modules() {
    const reactNativeVersion = { major: 0, minor: 86, patch: 3, prerelease: null };
    const build = { Release: '15', Serial: '', Fingerprint: '', Model: '', Brand: '', Manufacturer: '' };
    const turbo = {
      PlatformConstants: {
        getConstants: () => ({ isTesting: false, reactNativeVersion, Version: 35, uiMode: 'normal', ...build }),
      },
      HeadlessJsTaskSupport: { notifyTaskFinished: (id) => this.finishTask(id) },
      IntentAndroid: {
        // The spec allows no null, though the real module gives one.
        getInitialURL: () =>
          new Promise((resolve) => this.app!.clock.setTimeout(() => resolve(this.intent.url ?? ''), this.intentDelay)),
      },
      AndroidWidget: {
        getWidgetInfo: (name) => this.widgets.map(({ info }) => info).filter(({ widgetName }) => widgetName === name),
        drawWidgetById: ({ light }, _name, id) =>
          void Object.assign(
            this.widgets.find(({ info }) => info.widgetId === id)!,
            { tree: light },
          ),
        finishWidgetConfiguration: () => queueMicrotask(() => (this.unmount(), this.setAppState('background'))),
      },
      NotifeeApiModule: {
        getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
        requestPermission: () => ({ authorizationStatus: Number(this.notificationsAllowed), android: {} }),
        createChannel: (channel) =>
          void this.channels.set(channel.id, { ...this.channels.get(channel.id), ...channel }),
        isChannelBlocked: (id) => this.channels.get(id)?.blocked ?? false,
        displayNotification: (notification) => this.post(notification),
        cancelAllNotificationsWithIds: (ids) => ids.forEach((id) => id !== this.service && this.posted.delete(id)),
        stopForegroundService: () => {
          if (!this.serviceTimeLeft) this.problems.push('Stopping the service starts it, and its time is used up');
          this.stopService();
        },
      },
    };
    return { turbo, expo: inert('ExpoNotificationChannelManager ExpoNotificationChannelGroupManager') };
  }

  protected bringUp(url?: string) {
    const [restored, creating] = [this.taskIntent !== undefined, this.surfaces.length === 0];
    if (creating) this.intent = this.taskIntent ??= { url };
    if (restored) {
      if (/onNewIntent[^}]*setIntent\(/.test(readFileSync(MAIN_ACTIVITY, 'utf8'))) this.intent = { url };
      if (url) this.app?.emit('url', { url });
    }
    this.serviceTimeLeft = true;
    this.setAppState('active');
    if (creating) this.mount();
  }

  override kill() {
    super.kill();
    this.stopService();
  }
  /** Force stop, in the system's settings. */
  forceQuit() {
    this.kill();
    this.posted.clear();
    this.taskIntent = undefined;
  }

  private runHeadless(task: string, data: object, onFinish?: () => void) {
    this.process().global.RN$AppRegistry.startHeadlessTask(this.beginTask(onFinish), task, data);
  }

  async addWidget(size: 'Small' | 'Medium' | 'Large') {
    const widgetName = `${size}Quotes`;
    const [width, height] = WIDGETS[widgetName];
    const widgetId = (this.widgets.at(-1)?.info.widgetId ?? 0) + 1;
    const widget = new PlacedWidget({ widgetName, widgetId, width, height, screenInfo: SCREEN });
    this.widgets.push(widget);
    await this.tellWidget(widget, 'WIDGET_ADDED');
    return widget;
  }
  async tellWidget(widget: PlacedWidget, widgetAction: string) {
    if (widgetAction === 'WIDGET_DELETED') this.widgets = this.widgets.filter((other) => other !== widget);
    this.runHeadless('RNWidgetBackgroundTask', { ...widget.info, widgetAction });
    await this.wait();
  }
  async configure({ info }: PlacedWidget) {
    this.setAppState('active');
    this.mount('RNWidgetConfigurationScreen', { widgetInfo: info });
    await this.wait();
  }

  get notifications() {
    return [...this.posted.values()].filter(({ until }) => until > this.now).map(({ notification }) => notification);
  }
  /** The notification that shows a price. */
  get card() {
    return this.notifications.find(({ title }) => /\d,\d{3}/.test(title));
  }
  get cardText() {
    return this.card && `${this.card.title} ${this.card.body}`;
  }
  private post(notification) {
    const { asForegroundService, timeoutAfter = Infinity } = notification.android;
    // NotificationManagerService never times out a foreground service's own notification.
    this.posted.set(notification.id, { notification, until: asForegroundService ? Infinity : this.now + timeoutAfter });
    if (!asForegroundService || this.service) return;
    if (this.appState !== 'active') this.problems.push('A foreground service was started from the background');
    this.service = notification.id;
    const start = () =>
      this.runHeadless('app.notifee.foreground-service-headless-task', { notification }, () => this.stopService());
    this.app!.clock.setTimeout(start, 10);
  }
  private stopService() {
    this.posted.delete(this.service!);
    this.service = undefined;
  }
  private async report(type: number, detail: object) {
    if (this.appState === 'active') this.app!.emit(NOTIFICATION_EVENT, { type, detail });
    else this.runHeadless(NOTIFICATION_EVENT, { type, detail });
    await this.wait();
  }
  /** The library's own activity reports the tap, and only then does the app's come up. */
  async tapCard(notification = this.card) {
    await this.report(PRESS, { notification, pressAction: notification.android.pressAction });
    await this.open();
  }
  pressTurnOff(notification = this.card) {
    return this.report(ACTION_PRESS, { notification, pressAction: notification.android.actions[0].pressAction });
  }
  reachTimeLimit() {
    const { notification } = this.posted.get(this.service!)!;
    this.stopService();
    this.serviceTimeLeft = false;
    return this.report(SERVICE_TIMED_OUT, { notification });
  }
}
