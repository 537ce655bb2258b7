import { describe, expect, it } from 'vitest';

import { checkStoreBuild, isStoreBuild } from '@/plugins/storeGuard';

describe('a store build', () => {
  it.each([
    'export:embed --entry-file /app/index.ts --platform ios --dev false --reset-cache --bundle-output main.jsbundle',
    'export:embed --platform android --dev false --reset-cache --entry-file index.ts --minify false',
    'export:embed --eager --platform ios --dev=false',
    'run:ios --configuration Release',
    'run android --variant=prodRelease',
  ])('is `expo %s`', (command) => expect(isStoreBuild(command.split(' '))).toBe(true));

  it.each([
    'export --platform ios',
    'prebuild --no-install',
    'start --no-dev',
    'run:ios --device',
    'run:android --variant debug',
    'export:embed --platform ios --dev true --entry-file index.ts',
    'export:embed --platform ios --entry-file /app/node_modules/expo-widgets/bundle/index.ts --dev false',
  ])('is not `expo %s`', (command) => expect(isStoreBuild(command.split(' '))).toBe(false));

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
    expect(() => checkStoreBuild(address, true)).toThrow(new RegExp(`${cause}.*Set it to the public https address`));
  });

  it('is stopped with only the starter listing, and names every problem at once', () => {
    expect(() => checkStoreBuild('https://relay.stockquote.kr', false)).toThrow('npm run listing');
    expect(() => checkStoreBuild('', false)).toThrow(/EXPO_PUBLIC_RELAY_URL is not set.*npm run listing/);
  });

  it.each([' https://relay.stockquote.kr/ ', 'https://stockquote.kr:8443/relay', 'https://203.0.113.7'])(
    'goes ahead with %s and the full listing',
    (address) => expect(() => checkStoreBuild(address, true)).not.toThrow(),
  );
});
