import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { MINUTE } from '@/domain/time';
import { SAMPLE_STOCKS } from '@/server/sample';

import { eventually, startOnSample, startRelay, tempDir } from './support';

const A = SAMPLE_STOCKS.nxt.code;
const AT = '2026-10-14 17:00';
const PATHS = [`/quote?codes=${A}`, `/pivot?code=${A}`, '/listing'];

test('a restart during an outage serves the last good data, with its own times', async () => {
  const { clock, market, relay } = await startOnSample(AT);
  const before = await Promise.all(PATHS.map(async (path) => (await relay.get(path)).body));
  await relay.close();
  market.fail('', { status: 500 });
  clock.advance(30 * MINUTE);

  const restarted = await startRelay({ clock, portalUrl: market.url, dataDir: relay.dataDir });
  expect(await Promise.all(PATHS.map(async (path) => (await restarted.get(path)).body))).toEqual(before);
});

test('data reaches the disk while the relay runs', async () => {
  const { quote, relay } = await startOnSample(AT);
  await quote(A);
  await eventually(() => readdirSync(relay.dataDir)).toEqual(
    expect.arrayContaining(['quotes.v1.json', 'fundamentals.v1.json', 'minute-bars.v1.json', 'listing.v1.json']),
  );
});

test('an unreadable file is kept aside and reported, and what a killed write left is removed', async () => {
  const { clock, market } = await startOnSample(AT);
  const dataDir = tempDir();
  writeFileSync(join(dataDir, 'quotes.v1.json'), '[["005930",{"val');
  writeFileSync(join(dataDir, 'listing.v1.json.tmp-1234567890abcdef'), '[');
  const relay = await startRelay({ clock, portalUrl: market.url, dataDir });

  expect((await relay.get(PATHS[0]!)).status).toBe(200);
  expect((await relay.source('store')).lastProblem.message).toMatch(/quotes.v1.json could not be read/);
  expect(readFileSync(join(dataDir, 'quotes.v1.json.unreadable'), 'utf8')).toBe('[["005930",{"val');
  expect(existsSync(join(dataDir, 'listing.v1.json.tmp-1234567890abcdef'))).toBe(false);
});

test('a write that fails shows in /health, and costs no answer', async () => {
  const { quote, relay } = await startOnSample(AT);
  mkdirSync(join(relay.dataDir, 'quotes.v1.json'));
  await quote(A);
  await eventually(() => relay.source('store')).toMatchObject({
    state: 'failing',
    lastProblem: { message: expect.stringMatching(/quotes.v1.json could not be written/) },
  });
  expect((await quote(A)).session).toBe('AFTER');
});

test('what was stored by a clock that ran ahead is not served', async () => {
  const { clock, market, quote, relay } = await startOnSample(AT);
  await quote(A);
  await relay.close();
  market.fail('', { status: 500 });
  clock.set('2026-10-14 10:00');
  const restarted = await startRelay({ clock, portalUrl: market.url, dataDir: relay.dataDir });
  expect((await restarted.get(PATHS[0]!)).status).toBe(503);
});

test('a sample relay stores nothing', async () => {
  const { quote, relay } = await startOnSample(AT, { sample: true });
  await quote(A);
  await relay.close();
  expect(readdirSync(relay.dataDir)).toEqual([]);
});

test('a data folder that cannot be made stops the start, naming the setting', async () => {
  const { clock, market } = await startOnSample(AT);
  const file = join(tempDir(), 'file');
  writeFileSync(file, '');
  await expect(startRelay({ clock, portalUrl: market.url, dataDir: file })).rejects.toThrow(/^RELAY_DATA_DIR must/);
});
