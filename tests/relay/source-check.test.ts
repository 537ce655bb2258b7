import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { DAY } from '@/domain/time';
import { checkSources, formatFindings } from '@/server/cli/check';
import { startSampleMarket } from '@/server/sample';
import { readSettings } from '@/server/src/settings';

import { startRelay, tempDir, testClock } from './support';

async function startAt(time, marketLag = 0) {
  const clock = testClock(time);
  const market = await startSampleMarket({ now: () => clock.now() - marketLag, holidays: ['2026-10-21'] });
  onTestFinished(market.close);
  const feedsFile = join(tempDir(), 'feeds.json');
  writeFileSync(feedsFile, JSON.stringify(market.feeds));
  const check = () => checkSources(readSettings({ RELAY_PORTAL_URL: market.url, RELAY_FEEDS_FILE: feedsFile }), clock);
  const problems = async () => (await check()).filter(({ result }) => result !== 'ok');
  return { clock, market, check, problems };
}

const renamed = (field) => ({ rewrite: (json) => JSON.parse(JSON.stringify(json).replaceAll(`"${field}`, '"other')) });

it.each([
  '2026-10-14 03:00',
  '2026-10-14 08:20',
  '2026-10-14 09:00:00',
  '2026-10-14 15:35',
  '2026-10-14 17:30',
  '2026-10-14 23:00',
  '2026-09-27 12:00',
  '2026-10-22 10:00',
  '2026-11-19 09:30',
])('passes a healthy market at %s', async (time) => {
  expect(await (await startAt(time)).problems()).toEqual([]);
});

it('calls each source once, and no source of the relay is left out', async () => {
  const { clock, market, check } = await startAt('2026-10-14 17:30');
  const findings = await check();
  expect(new Set(market.calls.map(({ path }) => path)).size).toBe(findings.length);
  expect(market.calls).toHaveLength(findings.length);

  const relay = await startRelay({ clock, portalUrl: market.url, feeds: market.feeds, sample: true });
  const checked = findings.map(({ source }) => source.split(' ')[0]);
  expect(checked).toEqual(expect.arrayContaining(Object.keys((await relay.get('/health')).body.sources)));
});

it.each([
  ['/domestic/stock/', renamed('openPrice'), 'quotes', 'MISMATCH', 'openPrice'],
  ['/domestic/stock/', { rewrite: ({ datas }) => void datas.pop() }, 'quotes', 'MISMATCH', 'lacks 069500'],
  ['/api/stock/', renamed('pbr'), 'fundamentals', 'MISMATCH', 'pbr'],
  ['/minute?start', { rewrite: () => [] }, 'minute-bars', 'FAILED', 'no bars for 2026-10-13'],
  ['KR2YT', { status: 404 }, 'yield-treasury2y', 'FAILED', 'HTTP 404'],
  ['/energy/', { body: 'html' }, 'oil', 'FAILED', 'not JSON'],
  ['/index/KOSPI/integration', renamed('riseCount'), 'flows', 'MISMATCH', 'riseCount'],
  ['/index/KOSDAQ/integration', renamed('bizdate'), 'kosdaq-flows', 'FAILED', 'bizdate'],
  ['marketType=KOSDAQ', renamed('diffValue'), 'kosdaq-flows-trend', 'FAILED', 'diffValue'],
  ['/realtime/domestic/index/KOSDAQ', renamed('closePrice'), 'kosdaq', 'FAILED', 'closePrice'],
  ['/index/KOSDAQ/day', renamed('localDate'), 'kosdaq-bars', 'FAILED', 'localDate'],
  ['/item/005930/day', renamed('closePrice'), 'stock-history', 'FAILED', 'closePrice'],
  ['/worldstock/index/', renamed('localTradedAt'), 'us-indices', 'FAILED', 'localTradedAt'],
  ['/exchange/FX', renamed('marketStatus'), 'fx', 'MISMATCH', 'marketStatus'],
  ['category=energy', renamed('fluctuationsRatio'), 'oil-settlement', 'MISMATCH', 'fluctuationsRatio'],
  ['/priceTop/', renamed('accumulatedTradingValue'), 'turnover', 'FAILED', 'accumulatedTradingValue'],
  ['/feeds/1', { status: 403 }, expect.stringMatching(/^feed-/), 'FAILED', '/feeds/1'],
])('names the one source that is off at %s', async (path, fault, source, result, detail) => {
  const { market, problems } = await startAt('2026-10-14 10:30');
  market.fail(path, fault);
  expect(await problems()).toEqual([{ source, result, detail: expect.stringContaining(detail) }]);
});

it('notices sources that answer well but have stopped', async () => {
  const { problems } = await startAt('2026-10-14 10:30', 21 * DAY);
  const details = (await problems()).map(({ source, detail }) => `${source}: ${detail}`).join('\n');
  expect(details).toContain('quotes: its time is 2026-09-23 10:30 KST');
  expect(details).toContain('fx: it has nothing newer than 2026-09-23');
  expect(details).toContain('it has only old headlines');
});

it('prints one line a source and a verdict', () => {
  const findings = [
    { source: 'fx', result: 'ok', detail: '1335' },
    { source: 'flows-trend', result: 'FAILED', detail: 'two\nlines' },
  ];
  expect(formatFindings(findings).split('\n')).toEqual([
    'SOURCE       RESULT    WHAT WAS READ',
    'fx           ok        1335',
    'flows-trend  FAILED    two lines',
    '',
    '1 of 2 sources failed or did not match.',
  ]);
});
