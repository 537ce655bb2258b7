import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { presentSnapshot } from '@/presenters/snapshot';
import { QUIET_EXPO } from '@/scripts/expo';
import { exportNative } from '@/scripts/nativeExport';

import { tempDir } from '../relay/support';
import { runToEnd } from '../support/commands';
import { expo, scratchCopy } from '../support/nativeProject';
import { renderLayout, textsOf } from '../support/widgetRuntime';

async function modulesIn(platform: 'ios' | 'android') {
  const dir = tempDir();
  await exportNative(platform, dir, '--source-maps');
  const bundles = join(dir, '_expo/static/js', platform);
  const map = readdirSync(bundles).find((file) => file.endsWith('.map'))!;
  const { sources } = JSON.parse(readFileSync(join(bundles, map), 'utf8'));
  return (part: string) => sources.some((source) => source.includes(part));
}

describe('the phone bundles', () => {
  const IOS_ONLY = ['/expo-widgets/', 'integrations/widgets/QuoteWidget', 'integrations/liveCard/QuoteActivity'];
  const ANDROID_ONLY = ['/react-native-android-widget/', '/react-native-notify-kit/', 'tasks/androidWidgets'];
  const NEITHER = ['server/sample/', 'server/stand-in/', 'server/src/'];

  it.each([
    ['ios', IOS_ONLY, ANDROID_ONLY],
    ['android', ANDROID_ONLY, IOS_ONLY],
  ] as const)('%s exports with its own widgets and tasks, and no sample data', async (platform, own, others) => {
    const has = await modulesIn(platform);
    expect([...own, 'tasks/backgroundRefresh'].filter((part) => !has(part))).toEqual([]);
    expect([...others, ...NEITHER].filter(has)).toEqual([]);
  });
});

it('the iOS layouts still run alone once compiled for release', async () => {
  const built = await runToEnd(['npm', 'run', 'pretest:app'], { env: QUIET_EXPO });
  expect(built.status, built.stderr).toBe(0);
  const fromExpo = createRequire(resolve('node_modules/expo/package.json'));
  const { transformFileSync } = fromExpo('@babel/core');
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false };
  const compiled = (file: string) => {
    const { code } = transformFileSync(file, {
      presets: [fromExpo('babel-preset-expo')],
      envName: 'production',
      caller,
    });
    const exports = {};
    new Function('exports', 'require', code)(exports, () => ({}));
    return Object.values(exports)[0] as string;
  };
  const stocks = [{ code: '005930', name: '삼성전자' }];
  const glance = presentSnapshot({ surface: 'widget', stocks, quotes: {}, sample: false, now: 1, language: 'en' });
  const widget = compiled('integrations/widgets/QuoteWidget.tsx');
  for (const widgetFamily of ['systemSmall', 'systemMedium', 'accessoryRectangular']) {
    expect(textsOf(renderLayout(widget, glance, { widgetFamily, timestamp: 1 }))).toContain('삼성전자');
  }
  const props = { colors: glance.colors, current: glance.rows[0].looks[0] };
  const card = renderLayout(compiled('integrations/liveCard/QuoteActivity.tsx'), props, {});
  expect(textsOf(card.banner)).toContain('삼성전자');
});

describe('the bundling step of a store build', () => {
  it('stops until it has a public relay and the full listing', async () => {
    const cwd = scratchCopy();
    onTestFinished(() => rmSync(cwd, { recursive: true, force: true }));
    const setListing = (complete: boolean) =>
      writeFileSync(
        join(cwd, 'domain/listing/table.json'),
        JSON.stringify({ complete, asOf: '2026-10-01', stocks: [] }),
      );
    const setRelay = (url: string) => writeFileSync(join(cwd, '.env.production'), `EXPO_PUBLIC_RELAY_URL=${url}\n`);
    // A stand-in for the app, so that the step takes seconds. The guard is in the config, whatever is bundled.
    writeFileSync(join(cwd, 'entry.js'), "console.log(require('./integrations/relay/address').RELAY_URL);");
    // Metro's cache is in the temporary folder, and these addresses must not reach the machine's own.
    const env = { TMPDIR: tempDir() };
    const bundle = () =>
      expo('export:embed --platform ios --dev false --reset-cache --entry-file entry.js --bundle-output out/main.js', {
        cwd,
        env,
      });

    setListing(false);
    setRelay('');
    expect(await bundle()).toMatchObject({ status: 1, printed: expect.stringMatching(/is not set.*npm run listing/) });

    setListing(true);
    setRelay('http://localhost:8787');
    expect(await bundle()).toMatchObject({ status: 1, printed: expect.stringContaining('points at localhost') });

    // Twice, because Metro must not ship the address of an earlier build from its cache. Neither is ever called.
    for (const url of ['https://203.0.113.7', 'https://203.0.113.8']) {
      setRelay(url);
      const { status, printed } = await bundle();
      expect(status, printed).toBe(0);
      expect(readFileSync(join(cwd, 'out/main.js'), 'utf8').includes(url)).toBe(true);
    }
  });
});
