import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { checkStoreBuild, isStoreBuild } from './storeGuard';
import { withWidgetRefresh } from './widgetRefresh';
import { ANDROID_WIDGETS, IOS_WIDGET } from '../constants/widgets';
import { complete } from '../domain/listing/table.json';

// Neither library can translate the widget picker's text, so it has both languages.
const LABEL = '관심종목 · Watchlist';
const DESCRIPTION = '관심종목 시세를 한눈에 · Your stocks at a glance';

/** Android's shortest period. The background task draws them in between. */
const ANDROID_WIDGET = { label: LABEL, description: DESCRIPTION, updatePeriodMillis: 30 * 60 * 1000 };

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    { name: ANDROID_WIDGETS.small, minWidth: '110dp', minHeight: '130dp', targetCellWidth: 2 } as const,
    { name: ANDROID_WIDGETS.medium, minWidth: '250dp', minHeight: '160dp', targetCellWidth: 4 } as const,
  ].map((size) => ({ ...ANDROID_WIDGET, ...size, targetCellHeight: 2, resizeMode: 'horizontal|vertical' })),
};

function iosWidgets(appId: string | undefined): object {
  const ios = {
    supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
    // The layout sets its own margins, which four rows need on a small phone.
    contentMarginsDisabled: true,
  };
  return {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    frequentUpdates: true,
    widgets: [{ name: IOS_WIDGET, displayName: LABEL, description: DESCRIPTION, ios }],
  };
}

/** react-native-notify-kit asks for these on behalf of features that the live card does not use. */
const UNUSED_PERMISSIONS = ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.ACCESS_NOTIFICATION_POLICY'];

/** Two libraries add the entitlement, but every notification here is local. The first mod to register runs last. */
function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** Adds the widgets and the live card. Every bundling step reads the config, so a store build is checked here too. */
export function withWidgets(config: ExpoConfig): ExpoConfig {
  if (isStoreBuild(process.argv.slice(2))) checkStoreBuild(process.env.EXPO_PUBLIC_RELAY_URL, complete);
  const blockedPermissions = [...(config.android?.blockedPermissions ?? []), ...UNUSED_PERMISSIONS];
  const plugins: ExpoConfig['plugins'] = [
    ...(config.plugins ?? []),
    ['expo-widgets', iosWidgets(config.ios?.bundleIdentifier)],
    ['react-native-android-widget', androidWidgets],
    ['react-native-notify-kit', { android: { foregroundService: { types: ['dataSync'] } } }],
  ];
  return withWidgetRefresh(withoutPush({ ...config, android: { ...config.android, blockedPermissions }, plugins }));
}
