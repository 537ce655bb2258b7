import { describe, expect, it } from 'vitest';

import { flowsSchema } from '@/domain/contract';

import { figure, nullFields, PATHS, startAt, withoutReads } from './support';

const DETAILS = 'adv dec progArb progNonArb unch';
const lost = (flows) => nullFields(flows).join(' ');

it('gives the day’s net buying, program trading and breadth, 20 days of foreign buying, and the spreads', async () => {
  const { read, portal } = await startAt('2026-10-14 10:30');
  const flows = await read('/flows');
  const { dealTrendInfo: deals, programTrendInfo: program, upDownStockInfo: breadth } = await portal(PATHS.flows);
  async function yesterday(code, category = 'bond') {
    const { result } = await portal(`/front-api/marketIndex/prices?category=${category}&reutersCode=${code}`);
    return figure(result.find((row) => row.localTradedAt.startsWith('2026-10-13')).closePrice);
  }

  expect(flowsSchema.parse(flows)).toMatchObject({
    date: '2026-10-14',
    foreignNet: figure(deals.foreignValue),
    instNet: figure(deals.institutionalValue),
    indivNet: figure(deals.personalValue),
    progArb: figure(program.indexDifferenceReal),
    progNonArb: figure(program.indexBiDifferenceReal),
    adv: figure(breadth.riseCount),
    dec: figure(breadth.fallCount),
    unch: figure(breadth.steadyCount),
    // The corporate rate is a day behind, so both spreads are yesterday's.
    indicatorDate: '2026-10-13',
    creditSpread: expect.closeTo(
      (await yesterday('KFIA103009', 'domesticInterest')) - (await yesterday('KR3YT=RR')),
      5,
    ),
    rateGap: expect.closeTo((await yesterday('KR10YT=RR')) - (await yesterday('KR2YT=RR')), 5),
    fetchedAt: '2026-10-14T10:30:00+09:00',
  });
  const { foreign20, foreign20Dates } = flows;
  expect([foreign20.length, foreign20Dates.length, foreign20.at(-1)]).toEqual([20, 20, flows.foreignNet]);
  expect([foreign20Dates[0], foreign20Dates.at(-1)]).toEqual(['2026-09-11', '2026-10-14']);
  expect((await read('/flows', '2026-10-14 19:00')).indicatorDate).toBe('2026-10-14');
});

it('gives KOSDAQ’s own flows when asked in any case, each investor’s series ending on its net', async () => {
  const { read, get, portal } = await startAt('2026-10-14 10:30');
  const [kospi, kosdaq] = [await read('/flows'), await read('/flows?market=%20kosdaq')];
  const { dealTrendInfo } = await portal('/api/index/KOSDAQ/integration');
  expect([kospi.market, kosdaq.market, kosdaq.foreignNet]).toEqual([
    'KOSPI',
    'KOSDAQ',
    figure(dealTrendInfo.foreignValue),
  ]);
  expect([kosdaq.inst20[19], kosdaq.indiv20[19]]).toEqual([kosdaq.instNet, kosdaq.indivNet]);
  expect(kosdaq.foreign20[0]).not.toBe(kospi.foreign20[0]);
  expect(await get('/flows?market=KONEX')).toMatchObject({
    status: 400,
    body: { message: 'market: must be one of KOSPI, KOSDAQ' },
  });
});

it('ends the bars with the day’s figure when the trend does not have it yet', async () => {
  const { read, market } = await startAt('2026-10-14 10:30');
  market.fail(PATHS.trend, { rewrite: ({ content }) => void content.shift() });
  const { foreign20, foreign20Dates, foreignNet } = await read('/flows');
  expect([foreign20.length, foreign20.at(-1), foreign20Dates.at(-1)]).toEqual([20, foreignNet, '2026-10-14']);
});

describe('before the open, when the portal shows zeros for the new day', () => {
  function clearForToday(market) {
    market.fail(PATHS.flows, {
      rewrite: (json) =>
        JSON.parse(
          JSON.stringify(json)
            .replaceAll('20261013', '20261014')
            .replace(/"[+-][\d,]+"/g, '"0"'),
        ),
    });
    market.fail(PATHS.trend, {
      rewrite({ content }) {
        const netAmounts = content[0].netAmounts.map((amount) => ({ ...amount, diffValue: '0' }));
        return { content: [{ bizdate: '20261014', netAmounts }, ...content.filter((day) => day.bizdate < '20261014')] };
      },
    });
  }

  it('keeps the day before', async () => {
    const { read, market } = await startAt('2026-10-13 21:00');
    const evening = await read('/flows');
    clearForToday(market);
    expect(await read('/flows', '2026-10-14 08:30')).toMatchObject({
      ...withoutReads(evening),
      fetchedAt: '2026-10-14T08:30:00+09:00',
    });
    // Also on a late open that the calendar lacks.
    expect(await read('/flows', '2026-10-14 09:40')).toMatchObject(withoutReads(evening));
  });

  it('takes that day’s net buying from the trend when it was last read in mid-session', async () => {
    const { read, market } = await startAt('2026-10-13 10:00');
    await read('/flows');
    const { foreignNet, instNet, indivNet } = await (await startAt('2026-10-13 21:00')).read('/flows');
    clearForToday(market);
    const morning = await read('/flows', '2026-10-14 08:30');
    expect(morning).toMatchObject({ date: '2026-10-13', foreignNet, instNet, indivNet });
    expect(lost(morning)).toBe(DETAILS);
  });
});

it('leaves out program figures of another day, and breadth that has been cleared', async () => {
  const { read, market } = await startAt('2026-10-14 10:30');
  market.fail(PATHS.flows, {
    rewrite(json) {
      json.programTrendInfo.bizdate = '20261013';
      json.upDownStockInfo = { riseCount: '0', fallCount: '0', steadyCount: '930' };
    },
  });
  expect(lost(await read('/flows'))).toBe(DETAILS);
});

describe('a failing source', () => {
  it.each([
    [PATHS.flows, DETAILS],
    ['KFIA103009', 'creditSpread latestCreditSpread'],
    ['KR3YT', 'creditSpread latestCreditSpread'],
    ['KR2YT', 'latestRateGap rateGap'],
    ['/front-api/', 'creditSpread latestCreditSpread latestRateGap rateGap'],
  ])('%s costs only %s', async (path, fields) => {
    const { read, market } = await startAt('2026-10-14 10:30');
    market.fail(path, { body: 'cut-off' });
    expect(lost(await read('/flows'))).toBe(fields);
  });

  it('costs only the bars when it is the trend', async () => {
    const { read, market } = await startAt('2026-10-14 10:30');
    market.fail(PATHS.trend, { body: 'empty' });
    const flows = await read('/flows');
    expect([lost(flows), flows.foreign20, flows.foreign20Dates]).toEqual(['', [], []]);
  });

  it('costs a bad field that field and a bad row the series, and shows in /health', async () => {
    const { read, market, source } = await startAt('2026-10-14 10:30');
    market.fail(PATHS.flows, { rewrite: (json) => void (json.dealTrendInfo.personalValue = 'N/A') });
    market.fail(PATHS.trend, { rewrite: ({ content }) => void content[1].netAmounts.pop() });
    const flows = await read('/flows');
    expect([lost(flows), flows.foreign20, flows.gone]).toEqual(['indivNet', [], { foreign20: 'GAP' }]);
    expect([(await source('flows')).state, (await source('flows-trend')).state]).toEqual(['degraded', 'degraded']);
  });

  it('never puts yesterday’s details under today’s date', async () => {
    const { read, market } = await startAt('2026-10-13 21:00');
    await read('/flows');
    market.fail(PATHS.flows, { status: 500 });
    const flows = await read('/flows', '2026-10-14 10:30');
    expect([flows.date, lost(flows)]).toEqual(['2026-10-14', DETAILS]);
  });

  it('leaves the last good flows in place across a restart, and gives a 503 when there are none', async () => {
    const { read, get, market, restart } = await startAt('2026-10-14 10:30');
    market.fail('', { body: 'html' });
    expect((await get('/flows')).status).toBe(503);
    market.heal();
    const good = await read('/flows', '2026-10-14 10:31');
    market.fail('', { body: 'html' });
    await restart();
    expect(await read('/flows', '2026-10-14 23:00')).toEqual(good);
    expect(await read('/flows', '2026-10-15 07:00')).toMatchObject({
      foreignNet: null,
      adv: null,
      foreign20: [],
      gone: { foreignNet: 'PART_DAY', adv: 'PART_DAY' },
    });
  });

  it.each(['2027-01-05 10:30', '2027-01-07 10:30'])(
    'gives no series at %s from a trend last read in the course of 4 January',
    async (time) => {
      const { read, market } = await startAt('2027-01-04 10:30');
      await read('/flows');
      market.fail(PATHS.trend, { status: 500 });
      expect((await read('/flows', '2027-01-04 14:00')).foreign20).toHaveLength(20);
      expect(await read('/flows', time)).toMatchObject({
        foreignNet: expect.any(Number),
        foreign20: [],
        inst20: [],
        gone: { foreign20: 'GAP' },
      });
    },
  );

  it.each([PATHS.flows, PATHS.trend])('has one figure for today’s foreign buying when %s stops', async (path) => {
    const { read, market, portal } = await startAt('2026-10-14 09:20');
    await read('/flows');
    const heal = market.fail(path, { status: 500 });
    const { foreignNet, foreign20, netFetchedAt } = await read('/flows', '2026-10-14 14:00');
    heal();
    const truth = figure((await portal(PATHS.flows)).dealTrendInfo.foreignValue);
    expect([foreignNet, foreign20.at(-1), netFetchedAt]).toEqual([truth, truth, '2026-10-14T14:00:00+09:00']);
  });

  it('gives no rate gap from yields of two times, and keeps the credit spread', async () => {
    const { read, market } = await startAt('2026-10-14 10:30');
    await read('/flows');
    market.fail('KR2YT', { status: 500 });
    expect(await read('/flows', '2026-10-14 19:00')).toMatchObject({
      rateGap: null,
      latestRateGap: null,
      gone: { rateGap: 'MIXED_TIMES' },
      latestCreditSpread: { date: '2026-10-14' },
    });
  });
});
