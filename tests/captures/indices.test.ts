import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { startRelay, startSource, testClock } from '../relay/support';
import { capturePath } from '../support/captures';

const capture = (name) => JSON.parse(readFileSync(capturePath('portal/true', `${name}.json`), 'utf8'));
const figure = (text) => Number(text.replaceAll(',', ''));
const closesOf = (rows) => rows.map((row) => ({ date: row.localTradedAt.slice(0, 10), value: figure(row.closePrice) }));

/** A relay whose portal answers each path that contains a key with that key's reply. */
async function relayOn(time, replies) {
  const clock = testClock(time);
  const portal = await startSource(({ href }) => Object.entries(replies).find(([part]) => href.includes(part))?.[1]);
  const relay = await startRelay({ clock, portalUrl: portal.url });
  return { clock, source: relay.source, read: async (path) => (await relay.get(path)).body };
}

describe('on the evening of 2026-10-30', () => {
  const [bars, fx] = [
    capture('chart_domestic_index_KOSPI_day_20261030'),
    capture('frontapi_marketIndex_prices_FX_USDKRW_20261030'),
  ];
  const fxRow = capture('frontapi_marketIndex_majors_20261030').result.exchange[1];
  const replies = {
    '/domestic/index/KOSPI/day': bars,
    '/realtime/domestic/index/': capture('polling_domestic_index_20261030'),
    '/worldstock/index/': capture('polling_worldstock_index_20261030_open'),
    '/marketindex/exchange/': { exchangeInfo: fxRow },
    'category=exchange': fx,
    '/index/KOSPI/integration': capture('m_index_integration_KOSPI_20261030'),
    '/trend/daily': capture('stock_market_trend_daily_KOSPI_20261030'),
    '/priceTop/': capture('m_stocks_priceTop_KOSPI_20261030'),
  };
  const start = (changes = {}) => relayOn('2026-10-30 22:38:14', { ...replies, ...changes });
  const NET_BUYING = { date: '2026-10-30', foreignNet: -16_149, instNet: 7_540, indivNet: 6_028 };

  it('reads the flows', async () => {
    const { read, source } = await start();
    const flows = await read('/flows');
    expect(flows).toMatchObject({ ...NET_BUYING, progArb: 2_734, progNonArb: 2_024, adv: 234, dec: 656, unch: 22 });
    expect(flows.foreign20Dates).toEqual(bars.slice(-20).map((bar) => bar.localDate.replace(/(....)(..)/, '$1-$2-')));
    expect([flows.foreign20.length, flows.foreign20.at(-1)]).toEqual([20, -16_149]);
    expect([(await source('flows')).state, (await source('flows-trend')).state]).toEqual(['ok', 'ok']);
  });

  it('gives all six indices as the portal wrote them', async () => {
    const rows = [...replies['/realtime/domestic/index/'].datas, ...replies['/worldstock/index/'].datas, fxRow];
    const written = rows
      .filter((row) => row.reutersCode !== '.SOX')
      .map((row) => ({ value: figure(row.closePrice), changePct: figure(row.fluctuationsRatio), date: '2026-10-30' }));
    expect(await (await start()).read('/indices')).toMatchObject(written);
  });

  it('adds the investor codes up to the same net buying', async () => {
    const { read } = await start({ '/index/KOSPI/integration': undefined });
    expect(await read('/flows')).toMatchObject({ ...NET_BUYING, progArb: null });
  });

  it('reads the brief, with the running US session and the next session’s pivots', async () => {
    expect(await (await start()).read('/today')).toMatchObject({
      kospiScore: -53,
      direction: 'DOWN',
      spxPct: -1.2,
      semi: { soxPct: -5.18 },
      usDate: '2026-10-30',
      fxClose: 1335,
      fxPct: -0.41,
      fxBase: 1340.5,
      kospiPct: -3.48,
      kospiDate: '2026-10-30',
      kospiPivot: { p: 5705.05, r1: 5810.67, r2: 5890.61, s1: 5625.11, s2: 5519.49, basisDate: '2026-10-30' },
      overheat: expect.any(Number),
      // The capture has three shares, which are not a top ten.
      crowding: null,
    });
  });

  it('leaves the ETFs out of crowding: three shares alone are 53%', async () => {
    const { stocks } = replies['/priceTop/'];
    const idle = Array(7).fill({ ...stocks[0], accumulatedTradingValue: '0' });
    const { read } = await start({ '/priceTop/': { stocks: [...stocks, ...idle] } });
    expect((await read('/today')).crowding).toBe(52.9);
  });

  it('gives series equal to the real closes', async () => {
    const { read } = await start();
    const { points } = await read('/series?symbol=KOSPI&period=1M');
    const month = bars.filter(({ localDate }) => localDate >= '20260930');
    expect(points.map(({ date, value }) => [date.replaceAll('-', ''), value])).toEqual(
      month.map(({ localDate, closePrice }) => [localDate, closePrice]),
    );
    expect((await read('/series?symbol=USDKRW&period=1M')).points).toEqual(closesOf(fx.result).reverse());
  });
});

it('appends Monday’s close to a Nasdaq history that still ends on Friday, in New York’s dates', async () => {
  const history = capture('api_index_price_IXIC_20261123_lagging');
  const row = capture('polling_worldstock_index_20261030_open').datas[1];
  const monday = {
    ...row,
    closePriceRaw: '22800.10',
    highPriceRaw: '22850.00',
    lowPriceRaw: '22600.00',
    localTradedAt: '2026-11-23T17:15:59-05:00',
    marketStatus: 'CLOSE',
  };
  const { read } = await relayOn('2026-11-24 07:20', { '/.IXIC/price': history, '/worldstock/': { datas: [monday] } });
  const { points } = await read('/series?symbol=NASDAQ&period=1M');
  expect(points).toEqual([...closesOf(history).reverse(), { date: '2026-11-23', value: 22_800.1 }]);
  expect(points.at(-2)).toEqual({ date: '2026-11-20', value: 22_617.73 });
});

it('keeps Nvidia’s real change through a reset, and shows no zero when it has none', async () => {
  const closed = capture('polling_worldstock_stock_NVDA_20261015_closed');
  const [cleared] = capture('polling_worldstock_stock_SOXL_20261014_preopen').datas;
  const localTradedAt = cleared.localTradedAt.replace('10-14', '10-15');
  const reset = { datas: [{ ...cleared, reutersCode: 'NVDA.O', closePriceRaw: '221.30', localTradedAt }] };
  const replies = { '/worldstock/stock/': closed, '/energy/': capture('polling_marketindex_energy_CLcv1_20261023') };
  const kept = { semi: { nvdaPct: -3.16 }, usDate: '2026-10-14' };

  const { read, clock } = await relayOn('2026-10-15 09:54', replies);
  expect(await read('/today')).toMatchObject(kept);
  replies['/worldstock/stock/'] = reset;
  clock.set('2026-10-15 16:58');
  expect(await read('/today')).toMatchObject({ ...kept, fetchedAt: '2026-10-15T16:58:00+09:00' });

  const cold = await relayOn('2026-10-15 16:58', replies);
  expect(await cold.read('/today')).toMatchObject({ semi: { nvdaPct: null }, usDate: null });
});

it('reads oil, and on a contract roll reports +1.81% though the close fell from 94.59 to 92.16', async () => {
  const replies = { '/energy/': capture('polling_marketindex_energy_CLcv1_20261023') };
  const live = await relayOn('2026-10-23 13:58', replies);
  expect(await live.read('/today')).toMatchObject({ oilClose: 100.36, oilPct: 0.89, oilBase: 99.47 });

  const days = capture('frontapi_marketIndex_prices_energy_CLcv1_20260930').result;
  const { read, clock } = await relayOn('2026-09-23 06:30', replies);
  replies['/energy/'] = { datas: [{ ...days[5], reutersCode: 'CLcv1', marketStatus: 'CLOSE' }] };
  expect((await read('/today')).oilClose).toBe(94.59);
  Object.assign(replies['/energy/'].datas[0], days[4]);
  clock.set('2026-09-24 06:30');
  expect(await read('/today')).toMatchObject({ oilClose: 92.16, oilPct: 1.81, oilBase: 90.52 });
});

it('knows the exchange rate at 06:39 on 30 September as the move of the 29th', async () => {
  const { read } = await relayOn('2026-09-30 06:39:30', {
    '/marketindex/exchange/': capture('api_marketindex_exchange_FX_USDKRW_20260930_0639'),
    'category=exchange': { result: [{ localTradedAt: '2026-09-28', closePrice: '1,360.00' }] },
  });
  expect(await read('/today')).toMatchObject({ date: '2026-09-30', fxClose: 1353, fxPct: -0.51, fxBase: 1360 });
  expect((await read('/series?symbol=USDKRW&period=1M')).points.at(-1)).toEqual({ date: '2026-09-29', value: 1353 });
});

it('reads the 3-year yield, and subtracts on the date that the corporate rate has', async () => {
  const { read } = await relayOn('2026-09-30 07:00', {
    'KR3YT%3DRR': capture('frontapi_marketIndex_prices_bond_KR3YT_20260930'),
    KFIA103009: { result: [{ localTradedAt: '2026-09-28T00:00:00+09:00', closePrice: '4.750' }] },
  });
  expect(await read('/flows')).toMatchObject({ creditSpread: 0.64, rateGap: null, indicatorDate: '2026-09-28' });
});

it.each(['frontapi_marketIndex_prices_energy_CLcv1_20260930', 'api_marketindex_energy_CLcv1_prices_20260930_0713'])(
  'has oil’s settled −3.48% at 07:13 on 30 September from %s, when its row has started again',
  async (name) => {
    const [row] = capture('polling_marketindex_energy_CLcv1_20261023').datas;
    const { read } = await relayOn('2026-09-30 07:13', {
      '/energy/': { datas: [{ ...row, localTradedAt: '2026-09-29T17:03:00-05:00' }] },
      'category=energy': capture(name),
    });
    expect(await read('/today')).toMatchObject({
      oilDate: '2026-09-30',
      oilSettledDate: '2026-09-29',
      oilSettledClose: 89.38,
      oilSettledPct: -3.48,
      oilSettledBase: 92.6,
    });
  },
);

it('takes the S&P 500’s close from its history at 07:13 when its row fails', async () => {
  const { read } = await relayOn('2026-09-30 07:13', { '/.INX/price': capture('api_index_price_INX_20260930_0713') });
  expect(await read('/indices')).toMatchObject([
    { symbol: 'SP500', value: 7670.84, change: -12.85, changePct: -0.17, date: '2026-09-29' },
  ]);
});

it('charts a stock’s daily bars, ending on its quote', async () => {
  const bars = capture('chart_domestic_item_005930_day_20260929');
  const { read } = await relayOn('2026-09-29 20:28', {
    '/005930/day': bars,
    '/domestic/stock/': capture('polling_domestic_stock_20260929_2028_closed'),
  });
  const [{ points }, [quote]] = [await read('/series?symbol=005930&period=1Y'), await read('/quote?codes=005930')];
  expect(points.map(({ value }) => value)).toEqual([
    ...bars.slice(0, -1).map(({ closePrice }) => closePrice),
    quote.price,
  ]);
});
