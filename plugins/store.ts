import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

import { editOnce } from './editOnce';
import { buildNumberIn, checkStoreBuild, storePlatform } from './storeGuard';
import { complete } from '../domain/listing/table.json';

/** React Native's own three reasons, and 1C8F.1 for the app group that the widgets share. */
const API_REASONS = { UserDefaults: ['CA92.1', '1C8F.1'], FileTimestamp: ['C617.1'], SystemBootTime: ['35F9.1'] };

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

/** Gradle reads these as it builds, so that no secret is written into the project. */
const UPLOAD_KEY = `    signingConfigs {
        release {
            if (System.getenv('ANDROID_KEYSTORE_FILE')) {
                storeFile file(System.getenv('ANDROID_KEYSTORE_FILE'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD')
            }
        }`;

function withUploadKey(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (mod) => {
    editOnce(mod.modResults, / {4}signingConfigs \{/, UPLOAD_KEY);
    editOnce(mod.modResults, /\/\/ Caution![^}]*?signingConfigs\.debug/, 'signingConfig signingConfigs.release');
    return mod;
  });
}

const PROJECT_FILES = { ios: 'ios/StockQuoteWidget.xcodeproj/project.pbxproj', android: 'android/app/build.gradle' };

/** What the stores ask for. Every bundling step reads the config, so a store build is checked here too. */
export function withStoreSettings(config: ExpoConfig): ExpoConfig {
  const { env } = process;
  const platform = storePlatform(process.argv.slice(2));
  if (platform) {
    const file = join(__dirname, '..', PROJECT_FILES[platform]);
    const project = existsSync(file) ? readFileSync(file, 'utf8') : undefined;
    checkStoreBuild({ platform, env, project, listingComplete: complete });
  }
  const appId = env.APP_ID?.trim() || 'com.example.stockquotewidget';
  const build = buildNumberIn(env) ?? 1;
  const ios = { bundleIdentifier: appId, buildNumber: String(build), appleTeamId: env.APPLE_TEAM_ID?.trim() };
  return withUploadKey({
    ...config,
    ios: { ...config.ios, ...ios, privacyManifests },
    android: { ...config.android, package: appId, versionCode: build },
  });
}
