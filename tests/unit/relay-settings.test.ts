import { expect, test } from 'vitest';

import { readSettings, SettingsError } from '@/server/src/settings';

test('with nothing set the relay stays on loopback, trusts no proxy and is not a sample', () => {
  expect(readSettings({ PORT: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    trustedProxies: [],
    sample: false,
  });
});

test('values are read as people type them', () => {
  const env = { PORT: ' 80 ', RELAY_PORTAL_URL: 'http://127.0.0.1:9000/', RELAY_TRUST_PROXY: '10.0.0.0/8, ::1' };
  expect(readSettings(env)).toMatchObject({
    port: 80,
    portalUrl: 'http://127.0.0.1:9000',
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['HOST', 'http://localhost'],
  ['PORT', '70000'],
  ['PORT', '80a'],
  ['RELAY_PORTAL_URL', 'localhost:9000'],
  ['RELAY_PORTAL_URL', 'not an address'],
  ['RELAY_PORTAL_URL', 'http://127.0.0.1:9000/api'],
  ['RELAY_REDIS_URL', 'http://127.0.0.1:6379'],
  ['RELAY_RATE_LIMIT', '0'],
  ['RELAY_TRUST_PROXY', 'true'],
  ['RELAY_LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(SettingsError);
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be`));
});

test('every bad value is named at once, and a password is not repeated', () => {
  const read = () => readSettings({ PORT: 'x', RELAY_REDIS_URL: 'reddis://:secret@127.0.0.1' });
  expect(read).toThrow(/^PORT .*\nRELAY_REDIS_URL /);
  expect(read).not.toThrow(/secret/);
});
