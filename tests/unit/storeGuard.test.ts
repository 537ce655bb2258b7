import { resolve } from 'node:path';

import { describe, expect, it } from 'vitest';

import { buildNumberIn, checkStoreBuild, storePlatform } from '@/plugins/storeGuard';

const READY = {
  EXPO_PUBLIC_RELAY_URL: 'https://relay.stockquote.kr',
  APP_ID: 'kr.stockquote.app',
  BUILD_NUMBER: '4',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_KEYSTORE_FILE: resolve('package.json'),
  ANDROID_KEYSTORE_PASSWORD: 'secret',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'secret',
};
const check =
  (env: object, build = {}) =>
  () =>
    checkStoreBuild({ platform: 'android', listingComplete: true, env: { ...READY, ...env }, ...build });

describe('a store build', () => {
  it.each([
    'export:embed --entry-file /app/index.ts --platform ios --dev false --reset-cache --bundle-output main.jsbundle',
    'export:embed --platform android --dev false --reset-cache --entry-file index.ts --minify false',
    'export:embed --eager --platform ios --dev=false',
    'run:ios --configuration Release',
    'run android --variant=prodRelease',
  ])('is `expo %s`', (command) => expect(storePlatform(command.split(' '))).toBe(/ios|android/.exec(command)![0]));

  it.each([
    'export --platform ios',
    'prebuild --no-install',
    'start --no-dev',
    'run:ios --device',
    'run:android --variant debug',
    'export:embed --platform ios --dev true --entry-file index.ts',
    'export:embed --platform ios --entry-file /app/node_modules/expo-widgets/bundle/index.ts --dev false',
  ])('is not `expo %s`', (command) => expect(storePlatform(command.split(' '))).toBeUndefined());

  it.each([
    [undefined, 'is not set'],
    ['  ', 'is not set'],
    ['relay.stockquote.kr', 'is not a plain address'],
    ['https://relay.stockquote.kr/?a=1', 'is not a plain address'],
    ['http://relay.stockquote.kr', 'does not use https'],
    ['http://localhost:8787', 'points at localhost'],
    ['https://LOCALHOST.', 'cannot reach'],
    ['https://127.1', 'points at 127.0.0.1'],
    ['https://10.0.2.2', 'cannot reach'],
    ['https://172.20.1.1', 'cannot reach'],
    ['https://192.168.0.12:8787', 'cannot reach'],
    ['https://[::1]', 'cannot reach'],
    ['https://[::ffff:127.0.0.1]', 'cannot reach'],
    ['https://[fd00::1]', 'cannot reach'],
    ['https://my-mac.local', 'cannot reach'],
    ['https://relay', 'cannot reach'],
    ['https://relay.example.com', 'cannot reach'],
  ])('is stopped for the relay address %s', (address, cause) => {
    expect(check({ EXPO_PUBLIC_RELAY_URL: address })).toThrow(
      new RegExp(`${cause}.*Set it to the public https address`),
    );
  });

  it('is stopped with only the starter listing, and names every problem at once', () => {
    expect(check({}, { listingComplete: false })).toThrow('npm run listing');
    expect(check({ EXPO_PUBLIC_RELAY_URL: '' }, { listingComplete: false })).toThrow(
      /EXPO_PUBLIC_RELAY_URL is not set.*npm run listing/,
    );
  });

  it.each([
    ['ios', { APP_ID: undefined }, 'APP_ID is not set'],
    ['android', { APP_ID: ' com.Example.quotes' }, 'is an example'],
    ['ios', { BUILD_NUMBER: '' }, 'BUILD_NUMBER is not set'],
    ['ios', { APPLE_TEAM_ID: 'My Team' }, 'APPLE_TEAM_ID'],
    ['android', { ANDROID_KEY_PASSWORD: undefined }, 'Export ANDROID_KEY_PASSWORD in'],
    ['android', { ANDROID_KEYSTORE_FILE: 'package.json' }, 'not the full path'],
    ['android', { ANDROID_KEYSTORE_FILE: resolve('upload.jks') }, 'not the full path of a file'],
    ['android', { ANDROID_KEY_ALIAS: 'AndroidDebugKey' }, 'is the debug key'],
  ])('for %s is stopped by %o', (platform, env, cause) => expect(check(env, { platform })).toThrow(cause));

  it('needs only its own store’s signing', () => {
    expect(check({ APPLE_TEAM_ID: undefined })).not.toThrow();
    expect(check({ ANDROID_KEYSTORE_FILE: undefined }, { platform: 'ios' })).not.toThrow();
  });

  it.each(['0', '1.5', '1e3', 'v2', '2100000001'])('refuses the build number %s', (BUILD_NUMBER) => {
    expect(() => buildNumberIn({ BUILD_NUMBER })).toThrow(`whole number from 1 to 2100000000, not "${BUILD_NUMBER}"`);
  });

  it.each([' https://relay.stockquote.kr/ ', 'https://stockquote.kr:8443/relay', 'https://203.0.113.7'])(
    'goes ahead with %s and the full listing',
    (address) => expect(check({ EXPO_PUBLIC_RELAY_URL: address })).not.toThrow(),
  );
});
