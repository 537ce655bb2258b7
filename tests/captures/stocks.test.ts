import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { startRelay, startSource, testClock } from '../relay/support';
import { capturePath } from '../support/captures';

const capture = (file: string) => readFileSync(capturePath('portal', file.includes('/') ? file : `true/${file}`));

/** The real relay in front of a portal that answers each path, by a part of it, with a capture's own bytes. */
async function replay(at: string, replies: Record<string, string | object>) {
  const portal = await startSource(({ pathname }) => {
    const reply = Object.entries(replies).find(([part]) => pathname.includes(part))?.[1];
    return typeof reply === 'string' ? capture(reply) : reply;
  });
  const relay = await startRelay({ clock: testClock(at), portalUrl: portal.url });
  return { ...relay, portal, body: async (path: string) => (await relay.get(path)).body };
}

const THREE = '/quote?codes=005930,000660,069500';
const EVENING = {
  '/domestic/stock/': 'polling_domestic_stock_20260929_2028_closed.json',
  '/minute': 'chart_domestic_item_005930_minute_20260929.json',
  '/005930/day': 'chart_domestic_item_005930_day_20260929.json',
  '/KOSPI/day': 'chart_domestic_index_KOSPI_day_20261030.json',
};

/** A capture of fundamentals comes with no quote of its stock. */
const quoteFor = (itemCode: string) => ({ '/domestic/stock/': { datas: [{ itemCode, closePriceRaw: '1000' }] } });

describe('quotes', () => {
  test('at 16:05 a stock is AFTER on NXT, and an ETF is CLOSED', async () => {
    const relay = await replay('2026-09-15 16:05', {
      '/domestic/stock/': 'polling_domestic_stock_20260915_1605_after.json',
    });
    const [, hynix, kodex] = await relay.body(THREE);
    expect(hynix).toMatchObject({
      code: '000660',
      name: 'SK하이닉스',
      market: 'KOSPI',
      session: 'AFTER',
      venue: 'NXT',
    });
    expect(hynix).toMatchObject({ price: 1_689_000, change: -8000, changePct: -0.47, prevClose: 1_697_000 });
    expect(hynix).toMatchObject({ open: 1_677_000, high: 1_728_000, low: 1_667_000, status: 'NORMAL' });
    expect(kodex).toMatchObject({ session: 'CLOSED', venue: 'KRX', price: 104_275, asOf: '2026-09-15T15:30:00+09:00' });
    expect((await relay.source('quotes')).state).toBe('ok');
  });

  test("in KRX's break at 15:56 the live price is NXT's", async () => {
    const relay = await replay('2026-09-15 15:56', {
      '/domestic/stock/': 'polling_domestic_stock_20260915_1556_break.json',
    });
    expect(await relay.body(THREE)).toMatchObject([
      { session: 'AFTER', price: 248_000, change: -1000, volume: 5_391_163, asOf: '2026-09-15T15:56:03+09:00' },
      { session: 'AFTER', price: 1_687_000 },
      { session: 'CLOSED', price: 104_275, change: -1135 },
    ]);
  });

  test("after 20:00 the price stays NXT's, beside the official close", async () => {
    const relay = await replay('2026-09-29 20:28', EVENING);
    expect(await relay.body('/quote?codes=005930')).toMatchObject([
      { session: 'CLOSED', venue: 'NXT', price: 274_500, prevClose: 270_000, regularClose: 272_500 },
    ]);
    expect((await relay.source('quotes')).state).toBe('ok');
  });

  test("that evening's reply, still served the next morning, is not a live quote", async () => {
    const relay = await replay('2026-09-30 08:10', EVENING);
    expect(await relay.body('/quote?codes=005930')).toMatchObject([
      { session: 'CLOSED', regularClose: null, fetchedAt: '2026-09-29T20:28:04+09:00' },
    ]);
  });

  test.each([
    ['08:30', 'PRE'],
    ['08:56', 'CLOSED'],
  ])('the pre-market sample at %s is %s on NXT', async (time, session) => {
    const relay = await replay(`2026-10-01 ${time}`, {
      '/domestic/stock/': 'doc-samples/polling_domestic_stock_premarket_20261001.HANDMADE.json',
    });
    expect(await relay.body('/quote?codes=005490')).toMatchObject([
      { session, venue: 'NXT', price: 310_500, changePct: 1.47, volume: 28_180, open: null },
    ]);
  });
});

test.each([
  [
    '247540',
    'm_stock_integration_247540_20261016.json',
    { per: 238.26, estPer: 1238.37, pbr: 5.8, foreignExhaustPct: 14.86, high52: 255_907, low52: 86_910 },
  ],
  ['035420', 'm_stock_integration_035420_20230826.json', { per: 47.51, high52: 246_500, low52: 155_000 }],
  [
    '069500',
    'm_stock_integration_069500_etf_20230826.json',
    { kind: 'ETF', per: null, pbr: null, high52: 35_210, low52: 27_419 },
  ],
  [
    '406820',
    'm_stock_integration_406820_lossmaker_adjusted_20261109.cut.json',
    { kind: 'SHARE', per: null, estPer: null, pbr: 0.83, high52: 8900, low52: 1490 },
  ],
  ['293490', 'doc-samples/m_stock_integration_293490_lossmaker.HANDMADE.json', { per: null, estPer: -9.82 }],
])('the fundamentals of %s are read, with the 52 weeks by their labels', async (code, file, expected) => {
  const relay = await replay('2026-10-16 10:00', { ...quoteFor(code), '/integration': file });
  expect(await relay.body(`/quote?codes=${code}`)).toMatchObject([expected]);
});

describe('rows from 08:40', () => {
  const lines = capture('polling_domestic_stock_premarket_rows_20261118-28.jsonl').toString().trim().split('\n');

  test.each([
    ['an ETF', 0, { session: 'CLOSED', venue: 'KRX', price: 77_780, onNxt: false }],
    ['a falling stock', 1, { session: 'PRE', venue: 'NXT', price: 21_350, changePct: -1.39 }],
    ['a rising stock', 2, { session: 'PRE', venue: 'NXT', price: 197_800, changePct: 3.94 }],
    [
      'an NXT block with no trades, on a late open',
      3,
      { session: 'CLOSED', venue: 'KRX', price: 22_300, open: null, onNxt: true },
    ],
    ['an ETF on a late open', 4, { session: 'CLOSED', venue: 'KRX', price: 79_400 }],
    ['an ETF on a Saturday', 5, { session: 'CLOSED', price: 76_705, asOf: '2026-11-27T15:30:00+09:00' }],
    ['a stock on a Saturday', 6, { session: 'CLOSED', venue: 'NXT', price: 118_300, changePct: -0.76 }],
  ])('%s', async (_name, line, expected) => {
    const { run, asset, raw } = JSON.parse(lines[line]!);
    const relay = await replay(`${run} 08:40:50`, { '/domestic/stock/': { datas: [raw] } });
    expect(await relay.body(`/quote?codes=${asset}`)).toMatchObject([
      { ...expected, fetchedAt: `${run}T08:40:50+09:00` },
    ]);
    // Their author trimmed the top level, and left the NXT block whole.
    expect((await relay.source('quotes')).lastProblem.message).not.toMatch(/overMarketPriceInfo/);
  });
});

test("a stock that NXT does not trade ends the evening on KRX's price", async () => {
  const relay = await replay('2026-11-09 23:49:40', {
    '/domestic/stock/': 'polling_domestic_stock_406820_20261109_2349_noNxt.json',
  });
  expect(await relay.body('/quote?codes=406820')).toMatchObject([
    { session: 'CLOSED', venue: 'KRX', onNxt: false, price: 1584, prevClose: 1600 },
  ]);
  expect((await relay.source('quotes')).state).toBe('ok');
});

test.each([
  [
    '035420',
    'm_stock_integration_035420_20230826.json',
    { foreignNet: -557_317, instNet: -254_581, indivNet: 797_454 },
  ],
  ['069500', 'm_stock_integration_069500_etf_20230826.json', { foreignNet: 1230, instNet: -86_242, indivNet: 83_449 }],
])('five days of net buying in %s come with its fundamentals', async (code, file, last) => {
  const relay = await replay('2026-10-16 10:00', { ...quoteFor(code), '/integration': file });
  const [{ days }] = await relay.body(`/stock-flows?codes=${code}`);
  expect([days.length, days.at(-1)]).toEqual([5, { date: '2023-08-25', ...last }]);
  expect((await relay.source('fundamentals')).state).toBe('ok');
});

test("the pre-market's line comes from NXT's bars", async () => {
  const overMarketPriceInfo = {
    tradingSessionType: 'PRE_MARKET',
    overMarketStatus: 'OPEN',
    overPrice: '191,100',
    accumulatedTradingVolumeRaw: '347911',
  };
  const relay = await replay('2026-11-17 08:02:59', {
    '/domestic/stock/': {
      datas: [{ itemCode: '005930', closePriceRaw: '196800', marketStatus: 'PREOPEN', overMarketPriceInfo }],
    },
    '/NXT/item/005930/minute': 'chart_domestic_NXT_item_005930_minute_20261117.cut.json',
  });
  expect(await relay.body('/intraday?codes=005930')).toMatchObject([
    {
      date: '2026-11-17',
      points: [
        { time: '08:00', price: 191_000 },
        { time: '08:02', price: 191_100 },
      ],
    },
  ]);
});

describe('pivots', () => {
  test("for 2026-09-29 close at 272,500, not at the daily bar's 275,000", async () => {
    const relay = await replay('2026-09-29 20:28', EVENING);
    // The captured minutes range from 272,000 to 273,000.
    const levels = { p: 272_500, r1: 273_000, s1: 272_000, r2: 273_500, s2: 271_500 };
    expect(await relay.body('/pivot?code=005930')).toEqual({
      code: '005930',
      ...levels,
      basisDate: '2026-09-29',
      reason: null,
    });
    expect(relay.portal.callsTo('/item/005930/')).toEqual([
      '/chart/domestic/item/005930/minute?startDateTime=20260929080000&endDateTime=20260929200000',
    ]);
  });

  test("for 2026-11-17 leave the after-market's bars out", async () => {
    const relay = await replay('2026-11-17 23:04', {
      ...quoteFor('005930'),
      '/minute': 'chart_domestic_item_005930_minute_20261117.json',
    });
    // H 190,900, L 190,300, C 190,300.
    expect(await relay.body('/pivot?code=005930')).toMatchObject({ p: 190_500, r1: 190_700, s2: 189_900 });
  });
});

test('a listing page is read, and is refused as a whole table since it falls short of its total', async () => {
  const page = JSON.parse(capture('m_stocks_marketValue_KOSPI_20261030.json').toString());
  const short = await replay('2026-10-30 21:00', { '/marketValue/': page });
  expect((await short.body('/listing')).message).toMatch(/only 6 of its 2481 rows/);

  const kosdaq = JSON.parse(capture('m_stocks_quantTop_KOSDAQ_20261124.json').toString());
  const whole = await replay('2026-10-30 21:00', {
    '/marketValue/KOSPI': { ...page, totalCount: 6 },
    '/marketValue/KOSDAQ': { ...kosdaq, totalCount: 3 },
  });
  const stocks = await whole.body('/listing');
  expect(stocks[0]).toEqual({ code: '005930', name: '삼성전자', market: 'KOSPI' });
  expect(stocks).toContainEqual({ code: '0035S0', name: expect.any(String), market: 'KOSDAQ' });
});
