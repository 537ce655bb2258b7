import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { nextTradingDay } from '@/domain/market';
import { kstInstant, MINUTE, SECOND, shiftDate } from '@/domain/time';
import { fullListing, SAMPLE_STOCKS, startSampleMarket, type SampleMarket } from '@/server/sample';
import { tickSize } from '@/server/sample/model/stocks';

const DAY = '2026-10-14';
const { nxt, krxOnly, etf, lossMaker } = SAMPLE_STOCKS;
const listing = fullListing();
const [halted, limitUp, limitDown, split, debut] = listing.slice(-5).map(({ code }) => code);

let now = 0;
let market: SampleMarket;

beforeAll(async () => {
  market = await startSampleMarket({
    now: () => now,
    listing,
    holidays: ['2026-10-21'],
    scenarios: {
      [halted]: { kind: 'halted', on: DAY },
      [limitUp]: { kind: 'limit-up', on: DAY },
      [limitDown]: { kind: 'limit-down', on: DAY },
      [split]: { kind: 'split', on: DAY },
      [debut]: { kind: 'first-day', on: DAY },
    },
  });
});
afterEach(() => market.heal());
afterAll(() => market.close());

const get = async (path) => (await fetch(market.url + path)).json();
const figure = (text) => parseFloat(text.replaceAll(',', ''));

async function rowAt(code, time, date = DAY) {
  now = typeof time === 'number' ? time : kstInstant(date, time);
  return (await get(`/api/realtime/domestic/stock/${code}`)).datas[0];
}

function regularBars(code, date) {
  const day = date.replaceAll('-', '');
  return get(`/chart/domestic/item/${code}/minute?startDateTime=${day}090000&endDateTime=${day}153900`);
}

const baseOf = (row) => row.closePriceRaw - row.compareToPreviousClosePriceRaw;

describe('a stock', () => {
  it.each([
    ['07:59', 'CLOSE close afterMarket AFTER_MARKET CLOSE'],
    ['08:10', 'PREOPEN preopen regularMarket PRE_MARKET OPEN'],
    ['08:55', 'PREOPEN preopen regularMarket PRE_MARKET CLOSE'],
    ['10:00', 'OPEN open regularMarket REGULAR_MARKET OPEN'],
    ['15:56', 'OPEN break regularMarket AFTER_MARKET OPEN'],
    ['16:05', 'OPEN open afterMarket AFTER_MARKET OPEN'],
    ['20:28', 'CLOSE close afterMarket AFTER_MARKET CLOSE'],
  ])('at %s is %s', async (time, expected) => {
    const { overMarketPriceInfo: over, ...row } = await rowAt(nxt.code, time);
    const status = [row.marketStatus, row.marketStatusDetailType, row.marketSessionType];
    expect([...status, over.tradingSessionType, over.overMarketStatus].join(' ')).toBe(expected);
    expect(figure(over.lowPrice)).toBeLessThanOrEqual(figure(over.overPrice));
  });

  it('has no NXT block unless NXT trades it, and an ETF closes at 15:30', async () => {
    expect(await rowAt(krxOnly.code, '16:05')).toMatchObject({ overMarketPriceInfo: null, marketStatus: 'OPEN' });
    expect(await rowAt(etf.code, '16:05')).toMatchObject({ overMarketPriceInfo: null, marketStatus: 'CLOSE' });
  });

  it('moves between polls, and repeats itself for the same time', async () => {
    const prices = [];
    for (let poll = 0; poll < 10; poll++) {
      prices.push((await rowAt(nxt.code, kstInstant(DAY, '10:15') + poll * 7 * SECOND)).closePriceRaw);
    }
    expect(new Set(prices).size).toBeGreaterThan(2);
    expect((await rowAt(nxt.code, '10:15')).closePriceRaw).toBe(prices[0]);
  });

  it('agrees with its minute bars, its 52-week range and the next base price on any day', async () => {
    const days = fc.integer({ min: 0, max: 300 }).map((offset) => nextTradingDay(shiftDate('2027-01-05', offset)));
    const stocks = fc.constantFrom(...listing.slice(0, 300));
    await fc.assert(
      fc.asyncProperty(stocks, days, fc.integer({ min: 0, max: 389 }), async ({ code }, date, minute) => {
        const during = await rowAt(code, kstInstant(date, '09:00') + minute * MINUTE);
        const { totalInfos, stockEndType } = await get(`/api/stock/${code}/integration`);
        const [high52, low52] = totalInfos.slice(1, 3).map(({ value }) => figure(value));
        const price = Number(during.closePriceRaw);
        const ladder = [low52, Number(during.lowPriceRaw), price, Number(during.highPriceRaw), high52];
        expect(ladder).toEqual(ladder.toSorted((a, b) => a - b));
        expect(price % tickSize(price, stockEndType === 'etf')).toBe(0);

        const atClose = await rowAt(code, '15:35', date);
        const bars = await regularBars(code, date);
        expect(Math.max(...bars.map((bar) => bar.highPrice))).toBe(Number(atClose.highPriceRaw));
        expect(Math.min(...bars.map((bar) => bar.lowPrice))).toBe(Number(atClose.lowPriceRaw));
        expect(bars.at(-1).currentPrice).toBe(Number(atClose.closePriceRaw));
        expect(baseOf(await rowAt(code, '10:30', nextTradingDay(date)))).toBe(bars.at(-1).currentPrice);
      }),
      { numRuns: 30 },
    );
  });

  it('has no PER when it makes a loss', async () => {
    const { totalInfos } = await get(`/api/stock/${lossMaker.code}/integration`);
    expect(totalInfos).toContainEqual({ code: 'per', key: 'PER', value: 'N/A' });
  });
});

describe('scenarios', () => {
  it('halts a stock at its last close', async () => {
    const row = await rowAt(halted, '11:00');
    expect(row).toMatchObject({ tradableStatus: 'halt', openPriceRaw: '', compareToPreviousClosePriceRaw: '0' });
    expect(await regularBars(halted, DAY)).toEqual([]);
  });

  it('locks a stock at either limit', async () => {
    const [up, down] = [await rowAt(limitUp, '11:00'), await rowAt(limitDown, '11:00')];
    expect([up.compareToPreviousPrice.code, down.compareToPreviousPrice.code]).toEqual(['1', '4']);
    expect([up, down].map((row) => Math.round(row.fluctuationsRatioRaw))).toEqual([30, -30]);
  });

  it('resets the base price on a split day', async () => {
    const base = baseOf(await rowAt(split, '11:00'));
    expect((await regularBars(split, '2026-10-13')).at(-1).currentPrice / base).toBeCloseTo(5, 1);
  });

  it('knows nothing of a stock before its first day', async () => {
    expect(await rowAt(debut, '11:00', '2026-10-13')).toBeUndefined();
    expect(await rowAt(debut, '11:00')).toMatchObject({ marketStatus: 'OPEN' });
    expect(await regularBars(debut, '2026-10-13')).toEqual([]);
  });

  it('stays closed on an extra holiday', async () => {
    const row = await rowAt(nxt.code, '11:00', '2026-10-21');
    expect(row).toMatchObject({ marketStatus: 'CLOSE', localTradedAt: '2026-10-20T20:00:00+09:00' });
  });
});

it('pages a full-size listing and refuses pages that the portal would', async () => {
  const page = (name, size = 100) => `/api/stocks/marketValue/${name}?page=2&pageSize=${size}`;
  now = kstInstant(DAY, '21:00');
  const [kospi, kosdaq] = [await get(page('KOSPI')), await get(page('KOSDAQ'))];
  expect([kospi.stocks.length, kospi.page, kospi.totalCount + kosdaq.totalCount]).toEqual([100, 2, 3900]);
  expect((await fetch(market.url + page('KOSPI', 101))).status).toBe(400);
});

describe('faults', () => {
  const path = `/api/realtime/domestic/stock/${nxt.code}`;

  it('apply to matching paths until lifted, and calls are logged', async () => {
    const before = market.callsTo('/domestic/stock').length;
    const lift = market.fail('/domestic/stock', { status: 429, retryAfter: 40 });
    const refused = await fetch(market.url + path);
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '40']);
    expect((await fetch(`${market.url}/api/realtime/domestic/index/KOSPI`)).status).toBe(200);
    lift();
    expect((await fetch(market.url + path)).status).toBe(200);
    expect(market.callsTo('/domestic/stock')).toHaveLength(before + 2);
  });

  it.each(['html', 'cut-off', 'empty'])('send a 200 whose body is %s', async (body) => {
    market.fail('', { body });
    const reply = await fetch(market.url + path);
    expect(reply.status).toBe(200);
    await expect(reply.json()).rejects.toThrow(SyntaxError);
  });

  it('rewrite the JSON, or hang', async () => {
    market.fail(path, { rewrite: (json) => void delete json.datas[0].closePriceRaw });
    expect((await get(path)).datas[0]).not.toHaveProperty('closePriceRaw');
    market.fail(path, { delay: Infinity });
    await expect(fetch(market.url + path, { signal: AbortSignal.timeout(100) })).rejects.toThrow('timeout');
  });
});
