import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { SECOND } from '@/domain/time';
import { fullListing, type Fault } from '@/server/sample';

import { eventually, startOnSample, startRelay, tempDir } from './support';

const PAGES = '/stocks/marketValue/';
const listing = fullListing(450);
const byCode = (a: { code: string }, b: { code: string }) => a.code.localeCompare(b.code);

type Page = { stocks: Record<string, string>[]; totalCount: number };

test('every page of both markets is read, and an unchanged table is a 304', async () => {
  const { relay } = await startOnSample('2026-10-14 10:00', { listing });
  const { body, headers } = await relay.get('/listing');
  expect(body.sort(byCode)).toEqual([...listing].sort(byCode));
  expect((await relay.get('/listing', { 'if-none-match': headers.get('etag')! })).status).toBe(304);
});

test('ETNs and repeated rows are left out', async () => {
  const { clock, market } = await startOnSample('2026-10-14 10:00', { listing });
  market.fail(`${PAGES}KOSPI?page=1&`, {
    rewrite: ({ stocks }: Page) =>
      void stocks.push(stocks[0]!, { ...stocks[0], itemCode: '530036', stockEndType: 'etn' }),
  });
  const relay = await startRelay({ clock, portalUrl: market.url });
  await eventually(async () => (await relay.get('/listing')).body.length).toBe(listing.length);
});

test('the table is renewed after 20:30, and not during trading', async () => {
  const { clock, market, relay } = await startOnSample('2026-10-14 10:00', { listing });
  const pages = market.callsTo(PAGES).length;
  clock.set('2026-10-14 20:29');
  await relay.get('/listing');
  expect(market.callsTo(PAGES)).toHaveLength(pages);
  clock.set('2026-10-14 20:30');
  await eventually(() => market.callsTo(PAGES).length).toBe(2 * pages);
});

test.each<[string, string, Fault]>([
  ['a page that fails', 'KOSPI?page=2', { body: 'html' }],
  ['an empty page', 'KOSPI?page=2', { rewrite: (page: Page) => ({ ...page, stocks: [] }) }],
])('%s keeps the old table, and is the only page asked for again', async (_name, path, fault) => {
  const { clock, market, relay } = await startOnSample('2026-10-14 20:00', { listing });
  const lift = market.fail(PAGES + path, fault);
  clock.set('2026-10-14 20:31');
  await eventually(async () => (await relay.source('listing')).state).toBe('failing');
  expect((await relay.get('/listing')).body).toHaveLength(listing.length);

  clock.advance(30 * SECOND);
  await eventually(async () => (await relay.source('listing')).failures).toBe(2);
  lift();
  clock.advance(30 * SECOND);
  await eventually(async () => (await relay.source('listing')).state).toBe('ok');
  expect([path, 'KOSPI?page=1&', 'KOSDAQ?page=1&'].map((page) => market.callsTo(PAGES + page).length)).toEqual([
    4, 2, 2,
  ]);
});

test('a whole table that has shrunk is refused, until it has stayed so for a week', async () => {
  const { clock, market, relay } = await startOnSample('2026-10-14 20:00', { listing });
  market.fail(`${PAGES}KOSPI`, { rewrite: (page: Page) => ({ ...page, totalCount: 100 }) });
  clock.set('2026-10-14 20:31');
  await eventually(async () => (await relay.source('listing')).lastProblem?.message).toMatch(/shrank from 450/);
  expect((await relay.get('/listing')).body).toHaveLength(450);
  clock.set('2026-10-21 20:31');
  await eventually(async () => (await relay.get('/listing')).body.length).toBeLessThan(400);
});

test.each([[{ stocks: 3 }], [[null]], [[]]])('a stored listing of the wrong shape is read anew: %j', async (value) => {
  const { clock, market } = await startOnSample('2026-10-14 10:00', { listing });
  const dataDir = tempDir();
  writeFileSync(join(dataDir, 'listing.v1.json'), JSON.stringify([['', { value, fetchedAt: clock.now() }]]));
  const relay = await startRelay({ clock, portalUrl: market.url, dataDir });
  expect((await relay.get('/quote?codes=005930')).status).toBe(200);
  await eventually(async () => (await relay.get('/listing')).body.length).toBe(450);
});
