import { expect, test } from 'vitest';

import { stockFlowsSchema } from '@/domain/contract';
import { SAMPLE_STOCKS, type Fault } from '@/server/sample';

import { startOnSample } from './support';

const [A, B] = [SAMPLE_STOCKS.nxt.code, SAMPLE_STOCKS.etf.code];
const renaming = (field: string): Fault => ({
  rewrite: (json) => JSON.parse(JSON.stringify(json).replaceAll(field, 'renamed')),
});

test("five days of a stock's net buying come oldest first, at no further portal call", async () => {
  const { market, portal, quotes, relay } = await startOnSample('2026-10-14 10:00');
  await quotes(A, B);
  const flows = (await relay.get(`/stock-flows?codes=${B},zzzzzz,${A}`)).body;
  expect(market.callsTo('/integration')).toHaveLength(2);
  expect(flows).toMatchObject([{ code: B }, { code: A, fetchedAt: '2026-10-14T10:00:00+09:00' }]);

  const { days } = stockFlowsSchema.parse(flows[1]);
  const [newest] = (await portal(`/api/stock/${A}/integration`)).dealTrendInfos;
  expect(days.map(({ date }) => date.slice(5))).toEqual(['10-06', '10-07', '10-08', '10-12', '10-13']);
  expect(days[4]!.foreignNet).toBe(Number(newest.foreignerPureBuyQuant.replaceAll(',', '')));
});

test.each(['dealTrendInfos', 'bizdate'])(
  'a renamed %s is named, and leaves the last flows with their own time',
  async (field) => {
    const { clock, market, quote, relay } = await startOnSample('2026-10-14 10:00');
    const { body } = await relay.get(`/stock-flows?codes=${A}`);
    market.fail('/integration', renaming(field));
    clock.set('2026-10-15 10:00');
    expect((await relay.get(`/stock-flows?codes=${A},${B}`)).body).toEqual(body);
    expect((await relay.get(`/stock-flows?codes=${B}`)).status).toBe(503);
    expect((await relay.source('fundamentals')).lastProblem.message).toContain(field);
    expect((await quote(A)).per).toBeGreaterThan(0);
  },
);

test('a renamed investor is named, and is null rather than 0', async () => {
  const { market, relay } = await startOnSample('2026-10-14 10:00');
  market.fail('/integration', renaming('organPureBuyQuant'));
  const [{ days }] = (await relay.get(`/stock-flows?codes=${A}`)).body;
  expect(days[0]).toMatchObject({ instNet: null, foreignNet: expect.any(Number) });
  expect((await relay.source('fundamentals')).lastProblem.message).toContain('organPureBuyQuant');
});

test('flows that would turn late before the phone asks again are read anew for its reply', async () => {
  const { clock, market, quotes, relay } = await startOnSample('2026-10-14 10:00');
  await quotes(A);
  market.fail('/integration', { delay: 1500 });
  clock.set('2026-10-14 11:59');
  expect((await relay.get(`/stock-flows?codes=${A}`)).body).toMatchObject([{ fetchedAt: '2026-10-14T11:59:00+09:00' }]);
});
