// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors, FIGURE_FONT } from './constants/theme';
import { version } from './package.json';
import { withStoreSettings } from './plugins/store';
import { withWidgets } from './plugins/widgets';

const config: ExpoConfig = {
  name: 'Stock Quote Widget',
  slug: 'stock-quote-widget',
  version,
  scheme: 'stockquote',
  // Each screen sets its own orientation.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/images/icon.png',
  ios: { supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: colors.page },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-font', { fonts: [`./assets/fonts/${FIGURE_FONT}.ttf`] }],
    ['expo-splash-screen', { image: './assets/images/mark.png', imageWidth: 200, backgroundColor: colors.page }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-notifications', { icon: './assets/images/notification.png', color: colors.accent }],
    'expo-background-task',
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

export default withWidgets(withStoreSettings(config));
