import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Language, Parser, type Node } from 'web-tree-sitter';

import { ANDROID_WIDGETS, APP_LINK } from '@/constants/widgets';
import lockfile from '@/package-lock.json';
import { checkStoreBuild } from '@/plugins/storeGuard';
import { installProvider } from '@/plugins/widgetRefresh';

import { tempDir } from '../relay/support';
import { checkoutFiles, scratchCopy } from '../support/checkout';
import { expo } from '../support/nativeProject';

const LIBRARY = 'node_modules/expo-widgets';
const APP = 'ios/StockQuoteWidget';
const EXTENSION = 'ios/ExpoWidgetsTarget';
const WIDGET_FILE = `${EXTENSION}/QuoteWidget.swift`;
const GROUP = 'group.kr.stockquote.app';
const SCHEME = APP_LINK.replace('://', '');

const GRADLE = 'android/app/build.gradle';
const XCODE = `${APP}.xcodeproj/project.pbxproj`;
const ACTIVITY = 'android/app/src/main/java/kr/stockquote/app/MainActivity.kt';
const env = {
  EXPO_PUBLIC_RELAY_URL: 'https://203.0.113.7',
  APP_ID: 'kr.stockquote.app',
  BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_KEYSTORE_FILE: resolve('package.json'),
  ANDROID_KEYSTORE_PASSWORD: 'a-secret',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'a-secret',
};

let project: string;
let firstRun: string[];
const read = (file: string) => readFileSync(join(project, file), 'utf8');
const plist = (file: string) => read(file).replace(/>\s+</g, '><');
const keysOf = (file: string) => [...read(file).matchAll(/<key>(.+?)</g)].map(([, key]) => key);
const generated = () =>
  [WIDGET_FILE, GRADLE, ACTIVITY, `${APP}/Info.plist`, 'android/app/src/main/AndroidManifest.xml'].map(read);

async function prebuild(flags: string) {
  const { status, printed } = await expo(`prebuild ${flags}`, { cwd: project, env });
  expect(status, printed).toBe(0);
}

beforeAll(async () => {
  project = scratchCopy();
  await prebuild('--no-install');
  firstRun = generated();
  await prebuild('--no-install --no-clean');
});
afterAll(() => rmSync(project, { recursive: true, force: true }));

it('a second prebuild over the first gives the same project', () => {
  // expo-localization adds this line each time.
  const comparable = (text: string) => text.replace(/^ *resourceConfigurations.*\n/gm, '');
  expect(generated().map(comparable)).toEqual(firstRun.map(comparable));
});

it('prebuild changes no file of the checkout', () => {
  expect(checkoutFiles().filter((file) => read(file) !== readFileSync(file, 'utf8'))).toEqual([]);
});

it.each([
  ['ios', XCODE],
  ['android', GRADLE],
] as const)('the %s project passes the store guard until a setting changes', (platform, file) => {
  const build = { platform, env, project: read(file), listingComplete: true };
  expect(() => checkStoreBuild(build)).not.toThrow();
  for (const change of [{ BUILD_NUMBER: '4' }, { APP_ID: 'kr.stockquote' }]) {
    expect(() => checkStoreBuild({ ...build, env: { ...env, ...change } })).toThrow('expo prebuild` again');
  }
});

describe('the iOS project', () => {
  function resourcesOf(targetName: string) {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
    const { PBXResourcesBuildPhase, PBXBuildFile, PBXFileReference } = xcode.hash.project.objects;
    const [, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(xcode, targetName);
    return buildPhases
      .flatMap(({ value }) => PBXResourcesBuildPhase[value]?.files ?? [])
      .map(({ value }) => PBXFileReference[PBXBuildFile[value].fileRef].path.replaceAll('"', ''));
  }

  it('adopts the scene life cycle, and still hands links to React Native', () => {
    expect(plist(`${APP}/Info.plist`)).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/);
    const delegate = read(`${APP}/AppDelegate.swift`);
    expect(delegate).toMatch(/ExpoReactNativeFactoryProvider[^]*RCTLinkingManager\.application\(app, open/);
    expect(delegate).not.toContain('startReactNative');
  });

  it('gives both targets the build number, and a privacy manifest with the app group’s reason', () => {
    for (const folder of [APP, EXTENSION]) {
      expect(plist(`${folder}/Info.plist`)).toContain('<key>CFBundleVersion</key><string>42<');
      expect(plist(`${folder}/PrivacyInfo.xcprivacy`)).toContain('<string>CA92.1</string><string>1C8F.1</string>');
    }
    expect(resourcesOf('StockQuoteWidget')).toContain('StockQuoteWidget/PrivacyInfo.xcprivacy');
    expect(resourcesOf('ExpoWidgetsTarget')).toEqual([
      'PrivacyInfo.xcprivacy',
      'ko.lproj/Localizable.strings',
      'en.lproj/Localizable.strings',
    ]);
  });

  it('has a Korean text for each name and description in the picker', () => {
    const swift = read(WIDGET_FILE) + read(`${EXTENSION}/LargeQuoteWidget.swift`);
    const keys = [...swift.matchAll(/\.(?:configurationDisplayName|description)\((".+")\)/g)].map(([, key]) => key);
    expect(new Set(keys).size).toBe(4);
    expect(read(`${EXTENSION}/ko.lproj/Localizable.strings`).match(/^".+"(?= = ".*[가-힣].*";$)/gm)).toEqual(keys);
  });

  it('has one widget extension, with the four sizes, the Live Activity and our provider', () => {
    const xcode = read(XCODE);
    expect(xcode.match(/productType = "com.apple.product-type.app-extension"/g)).toHaveLength(1);
    for (const name of ['QuoteWidget', 'LargeQuoteWidget']) expect(xcode).toContain(` ${name}.swift in Sources`);
    expect(read(`${EXTENSION}/index.swift`)).toMatch(
      / QuoteWidget\(\)\s+LargeQuoteWidget\(\)\s+WidgetLiveActivity\(\)/,
    );
    expect(read(WIDGET_FILE)).toContain('[.systemSmall, .systemMedium, .accessoryRectangular]');
    expect(read(WIDGET_FILE)).toContain('provider: RefreshingProvider(name: name)');
    expect(read(`${EXTENSION}/LargeQuoteWidget.swift`)).toMatch(
      /provider: RefreshingProvider[^]*\[\.systemLarge\][^]*private struct RefreshingProvider/,
    );
  });

  it('gives app and extension the same app group, and no other entitlement', () => {
    for (const file of [`${APP}/StockQuoteWidget.entitlements`, `${EXTENSION}/ExpoWidgetsTarget.entitlements`]) {
      expect(keysOf(file)).toEqual(['com.apple.security.application-groups']);
      expect(plist(file)).toContain(`<array><string>${GROUP}</string></array>`);
    }
    for (const folder of [APP, EXTENSION]) {
      expect(plist(`${folder}/Info.plist`)).toContain(`ExpoWidgetsAppGroupIdentifier</key><string>${GROUP}<`);
    }
  });

  it('declares Live Activities, the background task and the scheme', () => {
    const info = plist(`${APP}/Info.plist`);
    expect(info).toContain('<key>NSSupportsLiveActivities</key><true/>');
    expect(info).toContain('<key>NSSupportsLiveActivitiesFrequentUpdates</key><true/>');
    expect(info).toContain('<string>processing</string>');
    expect(info).toContain(`<key>CFBundleURLSchemes</key><array><string>${SCHEME}</string>`);
  });

  it('asks for no tracking, no other permission and no remote notifications', () => {
    expect(keysOf(`${APP}/Info.plist`).filter((key) => /UsageDescription|Tracking|SKAdNetwork/.test(key))).toEqual([]);
    expect(read(`${APP}/Info.plist`)).not.toContain('remote-notification');
  });
});

describe('the Android project', () => {
  const readManifest = async (file: string) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
  const appManifest = () => readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));
  const nameOf = ({ $ }) => $['android:name'];

  it('has a receiver for each widget, the card’s service and icon, and the scheme', async () => {
    const [{ receiver, service, activity }] = (await appManifest()).application!;
    expect(receiver!.map(nameOf)).toEqual(['.widget.SmallQuotes', '.widget.MediumQuotes', '.widget.LargeQuotes']);
    for (const name of Object.keys(ANDROID_WIDGETS)) {
      expect(read(`android/app/src/main/java/kr/stockquote/app/widget/${name}.java`)).toContain('RNWidgetProvider');
      expect(read(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`)).toMatch(
        /WidgetConfigurationActivity[^]*"reconfigurable\|configuration_optional"[^]*"1800000"/,
      );
    }
    const card = service!.find((entry) => nameOf(entry) === 'app.notifee.core.ForegroundService');
    expect(card?.$['android:foregroundServiceType']).toBe('dataSync');
    expect(readdirSync(join(project, 'android/app/src/main/res/drawable-xxhdpi'))).toContain('notification_icon.png');
    expect(JSON.stringify(activity)).toContain(`"android:scheme":"${SCHEME}"`);
  });

  it('gives each widget its own name and description, in both languages', async () => {
    const labels = (await appManifest()).application![0].receiver!.map(({ $ }) => $['android:label']);
    const references = [...labels, ...read('android/app/src/main/res/values/strings.xml').match(/@string\/\w+/g)!];
    const texts = ['values', 'values-ko'].flatMap((folder) => {
      const strings = read(`android/app/src/main/res/${folder}/widgets.xml`);
      return references.map((name) => new RegExp(`"${name.replace('@string/', '')}">(.+)<`).exec(strings)![1]);
    });
    expect(new Set(texts).size).toBe(12);
  });

  it('signs a release with the upload key, and holds no secret', () => {
    expect(read(GRADLE)).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
    expect(read(GRADLE).match(/signingConfigs\.debug/g)).toHaveLength(1);
    expect(read(GRADLE)).toContain("storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')");
    expect(read(GRADLE)).not.toContain('a-secret');
  });

  it('asks only for what it uses, counting the libraries’ own manifests', async () => {
    const manifests = Object.keys(lockfile.packages)
      .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const own = (await appManifest())['uses-permission']!;
    const libraries = manifests.map(async (file) => (await readManifest(file))['uses-permission'] ?? []);
    const asked = new Set([own, ...(await Promise.all(libraries))].flat().map(nameOf));
    own.filter(({ $ }) => $['tools:node'] === 'remove').forEach((entry) => asked.delete(nameOf(entry)));
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });
});

describe('our Swift', () => {
  /** Names from Swift, Foundation and WidgetKit. No source here can confirm these. */
  const SYSTEM_NAMES = `$0 _ abs after Any cachePolicy compactMap Context dataTask Date filter first Int isEmpty
    jsonObject JSONSerialization last map reloadIgnoringLocalCacheData resume Sendable Set set shared sorted String
    string suiteName timeIntervalSince1970 timeIntervalSinceNow timeoutInterval Timeline TimelineProvider policy URL
    URLRequest URLSession UserDefaults Void where with`.split(/\s+/);
  let parser: Parser;
  const parse = (source: string) => parser.parse(source)!.rootNode;
  const namesIn = (node: Node) => node.descendantsOfType(['simple_identifier', 'type_identifier']) as Node[];
  const isDeclared = ({ parent }: Node) =>
    /^(pattern|parameter|lambda_parameter|guard_statement|if_statement|\w+_declaration)$/.test(parent!.type);

  beforeAll(async () => {
    await Parser.init();
    parser = new Parser().setLanguage(await Language.load('node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm'));
  });

  it('parses, as it stands in the generated project', () => {
    // The grammar is older than access levels on imports.
    const source = read(WIDGET_FILE).replace('internal import', 'import');
    expect(parse(source).hasError).toBe(false);
    expect(parse(source.replace('task.resume()', 'task.resume(')).hasError).toBe(true);
  });

  it('so does the Kotlin that we add to', async () => {
    const kotlin = await Language.load('node_modules/tree-sitter-wasms/out/tree-sitter-kotlin.wasm');
    expect(new Parser().setLanguage(kotlin).parse(read(ACTIVITY))!.rootNode.hasError).toBe(false);
  });

  it('uses no name that is not its own, the system’s or public in expo-widgets', () => {
    const publicApi = ['WidgetsStorage', 'Widgets/TimelineProvider', 'Widgets/TimelineEntry']
      .flatMap((file) => readFileSync(`${LIBRARY}/ios/${file}.swift`, 'utf8').match(/\bpublic [^{=\n]+/g) ?? [])
      .flatMap((declaration) => declaration.match(/\w+/g) ?? []);
    const names = namesIn(parse(readFileSync('plugins/RefreshingProvider.swift', 'utf8')));
    const ownValues = names.filter((node) => isDeclared(node)).map(({ text }) => text);
    const known = new Set([...ownValues, ...SYSTEM_NAMES, ...publicApi]);
    expect(names.map(({ text }) => text).filter((name) => !known.has(name))).toEqual([]);

    const onLibrary = names.filter(({ parent }) =>
      /^(WidgetsStorage|(self\.)?replay)\.\w+$/.test(parent!.parent!.text),
    );
    expect(onLibrary.length).toBeGreaterThan(4);
    expect(publicApi).toEqual(expect.arrayContaining(onLibrary.map(({ text }) => text).filter((n) => n !== 'replay')));
  });
});

describe('the provider’s plugin', () => {
  const stockWidget = () => firstRun[0].replace('RefreshingProvider(', 'WidgetsTimelineProvider(');

  function install(widget: string, edit = (source: string) => source) {
    const dir = tempDir();
    cpSync(`${LIBRARY}/ios`, join(dir, 'ios'), { recursive: true });
    const utils = join(dir, 'ios/Widgets/Utils.swift');
    writeFileSync(utils, edit(readFileSync(utils, 'utf8')));
    writeFileSync(join(dir, 'Widget.swift'), widget);
    installProvider(join(dir, 'Widget.swift'), dir);
  }

  it('fails when expo-widgets renames its storage key', () => {
    expect(() => install(stockWidget())).not.toThrow();
    expect(() => install(stockWidget(), (source) => source.replace('_timeline', '_entries'))).toThrow(
      /expo-widgets has changed: .*Utils\.swift no longer has/,
    );
  });

  it('fails when expo-widgets generates another provider', () => {
    const changed = stockWidget().replace('provider: WidgetsTimelineProvider', 'provider: NewProvider');
    expect(() => install(changed)).toThrow('adapt plugins/RefreshingProvider.swift');
  });
});
