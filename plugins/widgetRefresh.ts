import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withFinalizedMod } from 'expo/config-plugins';

import { EXTENSION } from './extensionResources';
import { IOS_WIDGETS } from '../constants/widgets';

const STOCK_PROVIDER = 'provider: WidgetsTimelineProvider(name: name)';

/** What RefreshingProvider.swift relies on, by file of expo-widgets. None of it is documented API. */
const RELIED_ON: Record<string, string[]> = {
  'ios/WidgetObject.swift': ['forKey: "__expo_widgets_\\(name)_timeline"'],
  'ios/WidgetsStorage.swift': [
    'public enum WidgetsStorage',
    'public static var appGroupIdentifier: String?',
    'UserDefaults(suiteName: appGroupIdentifier)',
    'public static func getArray(forKey key: String) -> [Any]?',
  ],
  'ios/Widgets/Utils.swift': [
    'getArray(forKey: "__expo_widgets_\\(name)_timeline")',
    'entry["timestamp"] as? Int',
    'entry["props"] as? [String: Any]',
  ],
  'ios/Widgets/TimelineEntry.swift': ['public struct WidgetsTimelineEntry', 'public let date: Date'],
  'ios/Widgets/TimelineProvider.swift': [
    'public struct WidgetsTimelineProvider: TimelineProvider',
    'public init(name: String)',
    'public func placeholder(in context: Context)',
    'public func getTimeline(',
  ],
};

function readExpecting(file: string, texts: string[]): string {
  const source = existsSync(file) ? readFileSync(file, 'utf8') : '';
  const missing = texts.find((text) => !source.includes(text));
  if (missing === undefined) return source;
  throw new Error(
    `expo-widgets has changed: ${file} no longer has \`${missing}\`, so the widget could not refresh itself. ` +
      'Go back to the version in package.json, or adapt plugins/RefreshingProvider.swift and plugins/widgetRefresh.ts.',
  );
}

/** Appends our provider to the widget's generated file, where it is private, so the Xcode project needs no new entry. */
export function installProvider(widgetFile: string, libraryDir: string): void {
  for (const [file, texts] of Object.entries(RELIED_ON)) readExpecting(join(libraryDir, file), texts);
  const widget = readExpecting(widgetFile, [STOCK_PROVIDER, 'import WidgetKit', 'import ExpoWidgets']);
  const provider = readFileSync(join(__dirname, 'RefreshingProvider.swift'), 'utf8');
  writeFileSync(
    widgetFile,
    `${widget.replace(STOCK_PROVIDER, 'provider: RefreshingProvider(name: name)')}\n${provider}`,
  );
}

/** Makes each iOS widget fetch for itself. It runs last, after expo-widgets has written its files anew. */
export function withWidgetRefresh(config: ExpoConfig): ExpoConfig {
  return withFinalizedMod(config, [
    'ios',
    (mod) => {
      for (const name of Object.keys(IOS_WIDGETS)) {
        const widgetFile = join(mod.modRequest.platformProjectRoot, EXTENSION, `${name}.swift`);
        installProvider(widgetFile, dirname(require.resolve('expo-widgets/package.json')));
      }
      return mod;
    },
  ]);
}
