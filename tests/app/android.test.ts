// The Android twins under the real screens. Both libraries' JavaScript is real; their native modules are faked below.
import { ANDROID_WIDGETS } from '@/constants/widgets';
import { HOUR } from '@/domain/time';

import { device, happen, launch, requestsTo, setAppState, wait, watch } from './support';
import { HYNIX, SAMSUNG, setPrice, wakeHeadless } from './support/widgets';

const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT_TASK = 'app.notifee.notification-event';

const newAndroid = () => ({
  pictures: {} as Record<string, object>,
  notification: undefined,
  channel: undefined,
  allowed: true,
  /** While true, React Native keeps timers running in the background. */
  serviceTaskPending: false,
  stops: 0,
  headless: new Map(),
});
const mockAndroid = newAndroid();
beforeEach(() => void Object.assign(mockAndroid, newAndroid()));

jest.mock('@/integrations/widgets', () => jest.requireActual('@/integrations/widgets/index.android'));
jest.mock('@/integrations/liveCard', () => jest.requireActual('@/integrations/liveCard/index.android'));

function mockHeadlessTasks() {
  const { AppRegistry } = jest.requireActual('react-native');
  AppRegistry.registerHeadlessTask = (key, provider) => mockAndroid.headless.set(key, provider);
}

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => {
  mockHeadlessTasks();
  return {
    AndroidWidget: {
      getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
      drawWidgetById: ({ light }, name) => (mockAndroid.pictures[name] = light),
    },
  };
});

jest.mock('react-native-notify-kit/dist/utils', () => ({
  ...jest.requireActual('react-native-notify-kit/dist/utils'),
  isAndroid: true,
  isIOS: false,
}));

jest.mock('react-native-notify-kit/dist/NotifeeNativeModule', () => {
  mockHeadlessTasks();
  return class {
    emitter = { addListener() {} };
    native = {
      getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
      requestPermission: async () => ({ authorizationStatus: Number(mockAndroid.allowed) }),
      createChannel: async (channel) => void (mockAndroid.channel = channel),
      isChannelBlocked: async () => false,
      getDisplayedNotifications: async () => [mockAndroid.notification].filter(Boolean),
      async displayNotification(notification) {
        // The service posts it a moment later, and starts its task if it was not running.
        setTimeout(async () => {
          const running = mockAndroid.notification !== undefined;
          mockAndroid.notification = notification;
          if (running) return;
          mockAndroid.serviceTaskPending = true;
          await mockAndroid.headless.get(SERVICE_TASK)()({ notification });
          mockAndroid.serviceTaskPending = false;
        }, 10);
      },
      async stopForegroundService() {
        mockAndroid.stops++;
        mockAndroid.notification = undefined;
      },
    };
  };
});

const nodesOf = (tree) => [tree, ...(tree.children ?? []).flatMap(nodesOf)];
const picture = (size) => nodesOf(mockAndroid.pictures[ANDROID_WIDGETS[size]]).map(({ props }) => props);
const texts = (size) => picture(size).flatMap(({ text }) => text ?? []);
const links = (size) => picture(size).flatMap((p) => (p.clickAction === 'OPEN_URI' ? p.clickActionData.uri : []));

async function runWidgetTask(widgetAction) {
  wakeHeadless('@/tasks/index.android');
  const task = mockAndroid.headless.get('RNWidgetBackgroundTask')();
  const done = task({ widgetAction, widgetName: ANDROID_WIDGETS.medium, widgetId: 1 });
  await jest.advanceTimersByTimeAsync(100);
  await done;
}

async function launchWithCard(...codes) {
  watch(...codes);
  const app = await launch();
  await app.press('Live card', 'switch');
  return app;
}

const send = (type, detail) => happen(() => mockAndroid.headless.get(EVENT_TASK)()({ type, detail }));
const isOn = (app) => app.getByRole('switch', { name: 'Live card' }).props.accessibilityState.checked;

test('check 11: on Android the medium widget shows both stocks, and one after the other is deleted', async () => {
  device.relay.switches.sample = true;
  watch(SAMSUNG, HYNIX);
  const app = await launch();
  expect(texts('medium')).toEqual([
    ...['삼성전자', 'Regular 9/30 10:15', '278,500', '+2.20%'],
    ...['SK하이닉스', 'Regular 9/30 10:15', '1,652,000', '−0.54%', 'Sample data'],
  ]);
  expect(links('medium')).toEqual([`stockquote://stand?code=${SAMSUNG}`, `stockquote://stand?code=${HYNIX}`]);
  expect(texts('small')).toEqual(['삼성전자', '278,500', '+2.20%', 'Regular', '9/30 10:15', 'Sample data']);

  await app.press('Delete 삼성전자');
  expect(links('medium')).toEqual([`stockquote://stand?code=${HYNIX}`]);
  await app.press('Delete SK하이닉스');
  expect([texts('small'), links('small')]).toEqual([['Add your first stock'], ['stockquote://search']]);
});

test('the widget’s task fetches with the app closed, and keeps the last price when that fails', async () => {
  watch(SAMSUNG);
  await runWidgetTask('WIDGET_ADDED');
  expect(texts('medium')).toEqual(['삼성전자', 'Regular 9/30 10:15', '278,500', '+2.20%']);

  jest.setSystemTime(Date.now() + HOUR);
  device.connected = false;
  await runWidgetTask('WIDGET_UPDATE');
  expect(texts('medium')).toEqual(['삼성전자', 'Delayed 9/30 10:15', '278,500', '+2.20%']);

  device.connected = true;
  await runWidgetTask('WIDGET_DELETED');
  expect(requestsTo('/quote')).toHaveLength(1);
});

test('check 12: on Android the card is a silent notification that updates in the background until turned off', async () => {
  const app = await launchWithCard(SAMSUNG);
  expect(mockAndroid.notification).toMatchObject({
    title: '278,500  +2.20%  삼성전자',
    body: 'Regular 10:15:00',
    android: { asForegroundService: true, ongoing: true, onlyAlertOnce: true, channelId: mockAndroid.channel.id },
  });
  expect(mockAndroid.channel.sound).toBeUndefined();
  expect(mockAndroid.channel.vibration).toBe(false);

  await setAppState('background');
  setPrice(SAMSUNG, 279_000);
  await wait(15_100);
  expect(mockAndroid.notification.title).toContain('279,000');
  expect(mockAndroid.serviceTaskPending).toBe(true);

  await setAppState('active');
  await app.press('Live card', 'switch');
  expect(mockAndroid).toMatchObject({ notification: undefined, serviceTaskPending: false });
});

test('the notification says Delayed 30 s after its last quote, while the requests back off', async () => {
  await launchWithCard(SAMSUNG);
  await setAppState('background');
  device.relay.switches.fail = true;
  await wait(29_000, 1000);
  expect(mockAndroid.notification.body).toBe('Regular 10:15:00');
  await wait(2000);
  expect(mockAndroid.notification.body).toBe('Delayed 9/30 10:15:00');

  await wait(60_000, 5000);
  const requests = requestsTo('/quote').length;
  await wait(120_000, 5000);
  expect(requestsTo('/quote').length - requests).toBeLessThanOrEqual(4);
});

test('a name stays text, though the library reads HTML', async () => {
  device.relay.data.quotes[0].regular.name = 'S&T<b>';
  await launchWithCard(SAMSUNG);
  expect(mockAndroid.notification.title).toContain('S&#38;T&#60;b&#62;');
});

test('a tap opens Stand mode, and the notification’s button turns the card off', async () => {
  const app = await launchWithCard(SAMSUNG);
  const { notification } = mockAndroid;
  await send(1, { notification, pressAction: notification.android.pressAction });
  expect(jest.requireActual('react-native').Linking.openURL).toHaveBeenCalledWith(`stockquote://stand?code=${SAMSUNG}`);

  await send(2, { notification, pressAction: notification.android.actions[0].pressAction });
  expect(mockAndroid.notification).toBeUndefined();
  expect(isOn(app)).toBe(false);
});

test('at the system’s time limit the toggle follows, and the service is left alone', async () => {
  const app = await launchWithCard(SAMSUNG);
  await wait(6000, 1000);
  const { notification } = mockAndroid;
  mockAndroid.notification = undefined;
  await send(9, { notification });
  expect(isOn(app)).toBe(false);
  await wait(20_000, 1000);
  expect(mockAndroid).toMatchObject({ notification: undefined, serviceTaskPending: false, stops: 0 });
});

test('with notifications denied the card stays off', async () => {
  mockAndroid.allowed = false;
  const app = await launchWithCard(SAMSUNG);
  expect(app.getByText(/couldn’t start/)).toBeTruthy();
  expect(isOn(app)).toBe(false);
  expect(mockAndroid.notification).toBeUndefined();
});
