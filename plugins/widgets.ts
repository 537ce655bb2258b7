import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, withEntitlementsPlist, withMainActivity, XML } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { editOnce } from './editOnce';
import { withExtensionResources } from './extensionResources';
import { withWidgetRefresh } from './widgetRefresh';
import { ANDROID_WIDGETS, IOS_WIDGETS } from '../constants/widgets';
import { widgetMessages } from '../locales/widgets';

const ANDROID_NAMES = Object.keys(ANDROID_WIDGETS) as (keyof typeof ANDROID_WIDGETS)[];
const ANDROID_SIZES = {
  small: { minWidth: '110dp', minHeight: '130dp', targetCellWidth: 2, targetCellHeight: 2 },
  medium: { minWidth: '250dp', minHeight: '160dp', targetCellWidth: 4, targetCellHeight: 2 },
  large: { minWidth: '250dp', minHeight: '250dp', targetCellWidth: 4, targetCellHeight: 4 },
} as const;

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: ANDROID_NAMES.map((name) => ({
    name,
    label: `@string/${name}_name`,
    description: `@string/${name}_description`,
    ...ANDROID_SIZES[ANDROID_WIDGETS[name]],
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable|configuration_optional',
    // Android's shortest period. The background task draws them in between.
    updatePeriodMillis: 30 * 60 * 1000,
  })),
};

/** The library takes one text for the picker, so it is given references to these. */
function withAndroidPickerTexts(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [values, { picker }] of Object.entries({
        values: widgetMessages.en,
        'values-ko': widgetMessages.ko,
      })) {
        const string = ANDROID_NAMES.flatMap((widget) =>
          Object.entries(picker[widget]).map(([key, text]) => ({ $: { name: `${widget}_${key}` }, _: text })),
        );
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', values);
        mkdirSync(folder, { recursive: true });
        await XML.writeXMLAsync({ path: join(folder, 'widgets.xml'), xml: { resources: { string } } });
      }
      return mod;
    },
  ]);
}

function iosWidgets(appId: string | undefined): object {
  const widgets = Object.entries(IOS_WIDGETS).map(([name, sizes]) => {
    const { name: displayName, description } = widgetMessages.en.picker[name as keyof typeof IOS_WIDGETS];
    // The layout sets its own margins, which four rows need on a small phone.
    return {
      name,
      displayName,
      description,
      ios: { supportedFamilies: Object.keys(sizes), contentMarginsDisabled: true },
    };
  });
  return { bundleIdentifier: `${appId}.widgets`, groupIdentifier: `group.${appId}`, frequentUpdates: true, widgets };
}

/** react-native-notify-kit asks for these on behalf of features that the live card does not use. */
const UNUSED_PERMISSIONS = ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.ACCESS_NOTIFICATION_POLICY'];

/** Two libraries add the entitlement, but every notification here is local. */
function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

const KEEP_NEW_INTENT = `class MainActivity : ReactActivity() {
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

/** A restored activity is created with its task's first intent, and React Native would open that one's link. */
function withNewestIntent(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (mod) => {
    editOnce(mod.modResults, /class MainActivity : ReactActivity\(\) \{/, KEEP_NEW_INTENT);
    return mod;
  });
}

/** Adds the widgets and the live card. Our mods register before the libraries', and so run after them. */
export function withWidgets(config: ExpoConfig): ExpoConfig {
  const blockedPermissions = [...(config.android?.blockedPermissions ?? []), ...UNUSED_PERMISSIONS];
  const plugins: ExpoConfig['plugins'] = [
    ...(config.plugins ?? []),
    ['expo-widgets', iosWidgets(config.ios?.bundleIdentifier)],
    ['react-native-android-widget', androidWidgets],
    ['react-native-notify-kit', { android: { foregroundService: { types: ['dataSync'] } } }],
  ];
  const mods = [withoutPush, withWidgetRefresh, withExtensionResources, withAndroidPickerTexts, withNewestIntent];
  return mods.reduce<ExpoConfig>((result, add) => add(result), {
    ...config,
    android: { ...config.android, blockedPermissions },
    plugins,
  });
}
