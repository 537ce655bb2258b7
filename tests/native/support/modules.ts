// The native modules that both systems have.
import animationFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';

import { RELAY } from './export';
import type { Phone } from './phone';
import type { Process } from './process';
import { featureFlags } from './specs';

/** Worklets and Reanimated are C++ objects with a thread of their own, which is not run: every call does nothing. */
function idle(known: object) {
  return new Proxy(known, {
    get: (target, key) => target[key] ?? (() => (/^create/.test(String(key)) ? {} : undefined)),
  });
}

function createSynchronizable(value: unknown) {
  return idle({ getBlocking: () => value, getDirty: () => value });
}

/** Modules whose methods do nothing. */
export const inert = (names: string) => Object.fromEntries(names.split(' ').map((name) => [name, {}]));

function network(phone: Phone, app: Process) {
  class NativeResponse extends app.global.expo.SharedObject {
    declare answer: { status: number; headers: Record<string, string>; body: string };
    get status() {
      return this.answer.status;
    }
    get _rawHeaders() {
      return Object.entries(this.answer.headers);
    }
    async text() {
      return this.answer.body;
    }
  }
  function NativeRequest(response: NativeResponse) {
    return app.sharedObject('ExpoFetchModule', {
      async start(url: string) {
        if (!url.startsWith(`${RELAY}/`)) phone.problems.push(`The app asked for ${url}`);
        if (!phone.connected) throw new Error('The Internet connection appears to be offline');
        response.answer = await phone.relay.answer(url.slice(RELAY.length));
      },
      cancel() {},
    });
  }
  return { NativeRequest, NativeResponse };
}

function storage({ storage: items }: Phone) {
  const answering = (work) => (list, callback) => {
    const results = list.map(work);
    queueMicrotask(() => callback(null, results));
  };
  return {
    multiGet: answering((key) => [key, items.get(key) ?? null]),
    multiSet: answering(([key, text]) => void items.set(key, text)),
    multiRemove: answering((key) => void items.delete(key)),
  };
}

export function commonModules(phone: Phone, app: Process) {
  const installing = (name: string, known: object) => ({
    installTurboModule: () => Boolean((app.global[name] = idle(known))),
  });
  const permission = () => {
    const granted = phone.notificationsAllowed;
    return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
  };
  const manifest = { name: 'Stock Quote Widget', scheme: 'stockquote', extra: { router: { sitemap: false } } };

  const turbo = {
    AppState: {
      getConstants: () => ({ initialAppState: phone.appState }),
      getCurrentAppState: (callback) => queueMicrotask(() => callback({ app_state: phone.appState })),
    },
    Appearance: { getColorScheme: () => 'dark' },
    DeviceInfo: { getConstants: () => ({ Dimensions: phone.dimensions }) },
    ExceptionsManager: { reportException: ({ message }) => void phone.problems.push(message) },
    ...inert('ImageLoader NativeAnimatedModule NativeDOMCxx'),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: featureFlags(),
    RNCAsyncStorage: storage(phone),
    RNCNetInfo: { getCurrentState: () => phone.connection },
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: phone.safeArea }) },
    RNGestureHandlerModule: { install: () => true },
    ReanimatedModule: installing('__reanimatedModuleProxy', {
      getStaticFeatureFlag: (name) => animationFlags[name],
      getSettledUpdates: () => [],
    }),
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) },
    StatusBarManager: { getConstants: () => ({ HEIGHT: phone.safeArea.insets.top, DEFAULT_BACKGROUND_COLOR: 0 }) },
    WorkletsModule: { ...installing('__workletsModuleProxy', { createSynchronizable }), start: () => true },
  };

  const expo = {
    ...inert('ExpoApplication ExpoClipboard ExpoHaptics ExpoSplashScreen'),
    ...inert('ExpoBackgroundNotificationTasksModule ExpoBadgeModule ExpoNotificationCategoriesModule'),
    ...inert('ExpoNotificationPresenter ExpoNotificationsHandlerModule ExpoPushTokenManager'),
    ...inert('NotificationsServerRegistrationModule'),
    ExpoAsset: { downloadAsync: (url: string) => url },
    ExpoBackgroundTask: {
      getStatusAsync: () => 2,
      registerTaskAsync: (name, options) => void (phone.backgroundTask = { name, ...options }),
    },
    ExpoFetchModule: network(phone, app),
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoKeepAwake: {
      activate: (tag) => void phone.wakeLocks.add(tag),
      deactivate: (tag) => void phone.wakeLocks.delete(tag),
    },
    ExpoLinking: { getLinkingURL: () => phone.lastLink },
    ExpoLocalization: { getLocales: () => [{ languageCode: phone.language }] },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: permission, requestPermissionsAsync: permission },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: (identifier, content) => phone.alerts.push({ identifier, content }) && identifier,
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => phone.alertResponse,
      clearLastNotificationResponse: () => void (phone.alertResponse = null),
    },
    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: (name) => name === phone.backgroundTask?.name,
      notifyTaskFinishedAsync: (_name, { eventId, result }) => phone.finishTask(eventId, result),
    },
    ExpoWebBrowser: { openBrowserAsync: (url) => phone.pagesOpened.push(url) && { type: 'opened' } },
    ExponentConstants: { manifest: JSON.stringify(manifest), executionEnvironment: 'bare', appOwnership: null },
  };
  return { turbo, expo };
}
