import { describe, expect, test } from 'vitest';

import type { Quote } from '@/domain/contract';
import { MINUTE, SECOND } from '@/domain/time';
import { SAMPLE_STOCKS } from '@/server/sample';

import { eventually, QUOTE_CALLS, startOnSample, startRelay, startSource, testClock } from './support';

const { nxt, krxOnly, etf, lettered, lossMaker } = SAMPLE_STOCKS;
const DAY = '2026-10-14';

type Row = Record<string, Record<string, unknown>>;
const eachRow = (edit: (row: Row) => unknown) => ({ rewrite: ({ datas }: { datas: Row[] }) => datas.forEach(edit) });

describe('kinds of stock', () => {
  test('quotes come in the order asked, without repeats or unknown codes, typed in any case or width', async () => {
    const { relay } = await startOnSample(`${DAY} 10:15`);
    const typed = encodeURIComponent('0126z0, ００５９３０，ZZZZZZ,069500,005930,');
    const { body } = await relay.get(`/quote?codes=${typed}`);
    expect(body).toMatchObject([lettered, nxt, etf]);
    expect(await relay.get('/quote?codes=ZZZZZY')).toMatchObject({ status: 200, body: [] });
  });

  test('a loss-maker has no PER and a negative estimate, and an ETF has only its 52 weeks', async () => {
    const { quotes, relay } = await startOnSample(`${DAY} 10:15`);
    const [loser, fund] = await quotes(lossMaker.code, etf.code);
    expect(loser).toMatchObject({ per: null, pbr: expect.any(Number) });
    expect(loser!.estPer).toBeLessThan(0);
    expect(fund).toMatchObject({ per: null, estPer: null, pbr: null, foreignExhaustPct: null });
    expect(fund!.high52).toBeGreaterThan(fund!.low52!);
    expect((await relay.source('fundamentals')).state).toBe('ok');
  });

  test('limit moves and halts are marked, and a halt has no open, high, low or volume', async () => {
    const { quotes } = await startOnSample(`${DAY} 10:15`, {
      scenarios: {
        '000660': { kind: 'limit-up', on: DAY },
        '005380': { kind: 'limit-down', on: DAY },
        '035420': { kind: 'halted', on: DAY },
      },
    });
    const [up, down, halted] = await quotes('000660', '005380', '035420');
    expect([up!.status, Math.round(up!.changePct!)]).toEqual(['LIMIT_UP', 30]);
    expect([down!.status, Math.round(down!.changePct!)]).toEqual(['LIMIT_DOWN', -30]);
    expect(halted).toMatchObject({ status: 'HALTED', change: 0, open: null, high: null, low: null, volume: null });
  });

  test('a pause keeps the session, and is no halt', async () => {
    const { quote } = await startOnSample(`${DAY} 11:10`, { scenarios: { [nxt.code]: { kind: 'paused', on: DAY } } });
    expect(await quote(nxt.code)).toMatchObject({ status: 'PAUSED', session: 'REGULAR' });
  });

  test("KRX's pause leaves NXT's live price, and is not shown while Closed", async () => {
    const { clock, market, quotes } = await startOnSample(`${DAY} 17:00`);
    market.fail(
      QUOTE_CALLS,
      eachRow((row) => Object.assign(row, { tradableStatus: 'stop', tradeStopType: { name: 'HALTED' } })),
    );
    const states = async () =>
      (await quotes(nxt.code, krxOnly.code)).map(({ session, venue, status }) => `${session} ${venue} ${status}`);
    expect(await states()).toEqual(['AFTER NXT NORMAL', 'AFTER KRX PAUSED']);
    clock.set('2026-10-15 08:20');
    expect(await states()).toEqual(['PRE NXT NORMAL', 'CLOSED KRX NORMAL']);
  });

  test('an NXT block with no trades is not a trade at 0.00%', async () => {
    const { market, portal, quote } = await startOnSample(`${DAY} 17:00`);
    const [krx] = (await portal(`/api/realtime${QUOTE_CALLS}${nxt.code}`)).datas;
    const base = krx.closePriceRaw - krx.compareToPreviousClosePriceRaw;
    const untraded = {
      ...{ overPrice: base, openPrice: base, highPrice: base, lowPrice: base },
      ...{ compareToPreviousClosePrice: '0', fluctuationsRatio: '0.00' },
      ...{ accumulatedTradingVolume: '-', accumulatedTradingVolumeRaw: '' },
    };
    market.fail(
      QUOTE_CALLS,
      eachRow((row) => Object.assign(row.overMarketPriceInfo!, untraded)),
    );
    expect(await quote(nxt.code)).toMatchObject({
      venue: 'KRX',
      session: 'AFTER',
      changePct: Number(krx.fluctuationsRatioRaw),
    });
  });

  test('a stock that has left the listing and the portal is unknown, not delayed for ever', async () => {
    const { clock, market, pivot, quotes, relay } = await startOnSample('2026-10-13 19:00');
    await quotes(lettered.code);
    const without = (list: string) => ({
      rewrite: (json: Record<string, { itemCode: string }[]>) => ({
        ...json,
        [list]: json[list]!.filter(({ itemCode }) => itemCode !== lettered.code),
      }),
    });
    market.fail(QUOTE_CALLS, without('datas'));
    clock.advance(MINUTE);
    expect(await quotes(lettered.code)).toMatchObject([{ fetchedAt: '2026-10-13T19:00:00+09:00' }]);
    market.fail('/marketValue/', without('stocks'));
    clock.set(`${DAY} 10:00`);
    await eventually(async () => JSON.stringify((await relay.get('/listing')).body)).not.toContain(lettered.code);
    expect([await quotes(lettered.code), (await pivot(lettered.code)).status]).toEqual([[], 404]);
  });

  test('a stock that lists today is quoted although the table lacks it', async () => {
    const { clock, market, quotes, relay } = await startOnSample('2026-10-13 21:00', {
      scenarios: { [lettered.code]: { kind: 'first-day', on: DAY } },
    });
    expect(JSON.stringify((await relay.get('/listing')).body)).not.toContain(lettered.code);
    expect(await quotes(lettered.code)).toEqual([]);
    expect(market.callsTo(`/${lettered.code}/`)).toEqual([]);
    clock.set(`${DAY} 09:05`);
    expect(await quotes(lettered.code)).toMatchObject([{ ...lettered, session: 'REGULAR' }]);
  });

  test('fundamentals from before a split are not sent beside the new price', async () => {
    const { clock, market, quote } = await startOnSample('2026-10-13 19:00', {
      scenarios: { [nxt.code]: { kind: 'split', on: DAY } },
    });
    expect((await quote(nxt.code)).high52).not.toBeNull();
    market.fail('/integration', { status: 500 });
    clock.set(`${DAY} 09:05`);
    expect(await quote(nxt.code)).toMatchObject({ session: 'REGULAR', high52: null, per: null });
  });
});

describe('the calendar', () => {
  test.each([
    ['a weekend', '2026-10-16', '2026-10-17'],
    ['a holiday', '2026-10-08', '2026-10-09'],
    ['a holiday that the table lacks', '2026-10-20', '2026-10-21'],
  ])('through %s, quotes stay CLOSED where the last evening left them', async (_name, eve, day) => {
    const { clock, quotes } = await startOnSample(`${eve} 20:30`, { holidays: ['2026-10-21'] });
    const standing = async () =>
      (await quotes(nxt.code, krxOnly.code, etf.code)).map(({ price, change, venue, session, asOf }) => {
        return { price, change, venue, session, asOf };
      });
    const evening = await standing();
    for (const time of ['07:00', '08:10', '08:55', '10:00', '15:35', '15:45', '17:00', '21:00']) {
      clock.set(`${day} ${time}`);
      expect(await standing(), time).toEqual(evening);
    }
  });

  test.each([
    ['2026-11-19', { '08:30': 'CLOSED', '09:30': 'CLOSED', '10:00': 'REGULAR', '16:00': 'REGULAR', '16:45': 'AFTER' }],
    ['2028-11-16', { '08:30': 'CLOSED', '09:30': 'CLOSED', '16:00': 'REGULAR', '16:45': 'AFTER' }],
    ['2027-01-04', { '08:30': 'CLOSED', '09:59': 'CLOSED', '10:00': 'REGULAR', '15:35': 'CLOSED', '15:45': 'AFTER' }],
  ])('%s opens late', async (day, sessions) => {
    const { clock, quote, relay } = await startOnSample(`${day} 07:00`);
    for (const [time, session] of Object.entries(sessions)) {
      clock.set(`${day} ${time}:10`);
      const served = await quote(nxt.code);
      expect(served.session, time).toBe(session);
      expect(served.regularClose !== null, time).toBe(time > '15:30' && session !== 'REGULAR');
    }
    expect((await relay.source('quotes')).lastProblem).toBeNull();
  });

  test('a late open that the table lacks follows the portal, to its close and its ladder', async () => {
    const exam = await startOnSample('2026-11-19 07:00', { scenarios: { [etf.code]: { kind: 'thin', on: DAY } } });
    // The exam day's replies, dated a week earlier.
    const portal = await startSource(async ({ pathname, search }) => {
      const reply = await fetch(exam.market.url + pathname + search.replaceAll('20261112', '20261119'));
      return Buffer.from((await reply.text()).replace(/(2026-?11-?)19/g, '$112'));
    });
    const clock = testClock('2026-11-12 07:00');
    const relay = await startRelay({ clock, portalUrl: portal.url });
    const essentials = ({ session, venue, price, regularClose }: Quote) => ({ session, venue, price, regularClose });

    for (const time of ['08:30', '09:30', '11:00', '15:35', '16:10', '16:45', '20:00']) {
      exam.clock.set(`2026-11-19 ${time}`);
      clock.set(`2026-11-12 ${time}`);
      for (const { code } of [nxt, etf]) {
        const served = async () => essentials((await relay.get(`/quote?codes=${code}`)).body[0]);
        await eventually(async () => (await exam.quote(code)).regularClose !== null).toBe(time > '16:30');
        await eventually(served).toEqual(essentials(await exam.quote(code)));
      }
    }
    for (const { code } of [nxt, etf]) {
      expect((await relay.get(`/pivot?code=${code}`)).body).toEqual({
        ...(await exam.pivot(code)).body,
        basisDate: '2026-11-12',
      });
    }
  });
});

describe('numbers that are not live', () => {
  test('a held quote is CLOSED once its session has ended, and loses its close on the next day', async () => {
    const { clock, market, quote } = await startOnSample(`${DAY} 19:59:50`);
    const live = await quote(nxt.code);
    expect(live).toMatchObject({ session: 'AFTER', regularClose: expect.any(Number) });
    market.fail('', { status: 500 });

    clock.set(`${DAY} 20:00`);
    expect(await quote(nxt.code)).toEqual({ ...live, session: 'CLOSED' });
    for (const time of ['08:10', '10:00', '19:00']) {
      clock.set(`2026-10-15 ${time}`);
      expect(await quote(nxt.code)).toEqual({ ...live, session: 'CLOSED', regularClose: null });
    }
  });

  test('a quote read just before a boundary is not served after it', async () => {
    const { clock, quote } = await startOnSample(`${DAY} 15:39:59`);
    expect(await quote(nxt.code)).toMatchObject({ session: 'CLOSED', venue: 'KRX' });
    clock.advance(SECOND);
    expect(await quote(nxt.code)).toMatchObject({ session: 'AFTER', venue: 'NXT' });
  });

  test.each([
    ['08:10', 'AFTER_MARKET', 'CLOSED'],
    ['08:10', 'PRE_MARKET', 'CLOSED'],
    ['16:10', 'AFTER_MARKET', 'AFTER'],
  ])("at %s, yesterday's NXT %s block is passed over", async (time, tradingSessionType, session) => {
    const { market, quote } = await startOnSample(`${DAY} ${time}`);
    const leftOver = { tradingSessionType, overPrice: '1,234', localTradedAt: '2026-10-13T20:00:00+09:00' };
    market.fail(
      QUOTE_CALLS,
      eachRow((row) => Object.assign(row.overMarketPriceInfo!, leftOver)),
    );
    const served = await quote(nxt.code);
    expect(served).toMatchObject({ venue: 'KRX', session });
    expect(served.price).not.toBe(1234);
  });

  test('the pre-market price stays until KRX has really opened', async () => {
    const { clock, market, portal, quote } = await startOnSample(`${DAY} 08:59:59`);
    const before = await quote(nxt.code);
    const lagging = await portal(`/api/realtime${QUOTE_CALLS}${nxt.code}`);
    market.fail(QUOTE_CALLS, { rewrite: () => lagging });
    clock.advance(2 * SECOND);
    expect(await quote(nxt.code)).toMatchObject({ price: before.price, venue: 'NXT', session: 'CLOSED' });
  });

  test('a frozen portal does not make old prices look fresh', async () => {
    const { clock, market, portal, quote, relay } = await startOnSample(`${DAY} 15:20`);
    const frozen = await portal(`/api/realtime${QUOTE_CALLS}${nxt.code}`);
    market.fail(QUOTE_CALLS, { rewrite: () => frozen });

    clock.advance(25 * SECOND);
    expect(await quote(nxt.code)).toMatchObject({ session: 'REGULAR', fetchedAt: `${DAY}T15:20:00+09:00` });
    expect(await relay.source('quotes')).toMatchObject({
      state: 'degraded',
      lastProblem: { message: "the portal's replies are 25 s old" },
    });
    clock.set(`${DAY} 16:00`);
    expect(await quote(nxt.code)).toMatchObject({ session: 'CLOSED', fetchedAt: `${DAY}T15:20:00+09:00` });
  });

  test('an old reply never replaces a newer quote', async () => {
    const { clock, market, portal, quote } = await startOnSample(`${DAY} 10:00`);
    const old = await portal(`/api/realtime${QUOTE_CALLS}${nxt.code}`);
    clock.advance(10 * MINUTE);
    const good = await quote(nxt.code);
    market.fail(QUOTE_CALLS, { rewrite: () => old });
    clock.advance(5 * SECOND);
    expect(await quote(nxt.code)).toEqual(good);
  });
});

describe('the regular close', () => {
  const withoutAuction = { rewrite: (bars: { localDateTime: string }[]) => bars.slice(0, -1) };

  test('is null while the bars lack the closing auction, and arrives by itself', async () => {
    const { clock, market, quote } = await startOnSample(`${DAY} 15:30:05`);
    const lift = market.fail('/minute', withoutAuction);
    const { price, regularClose } = await quote(nxt.code);
    expect(regularClose).toBeNull();
    lift();
    clock.advance(30 * SECOND);
    await eventually(async () => (await quote(nxt.code)).regularClose).toBe(price);
  });

  test("with no auction by 15:40 is the last trade, unless KRX's own price differs", async () => {
    const { clock, market, quote } = await startOnSample(`${DAY} 15:45`);
    const lastTrade = (currentPrice: number | null) => ({
      rewrite: () => [{ localDateTime: '20261014145900', currentPrice, highPrice: 9e6, lowPrice: 1 }],
    });
    market.fail('/minute', lastTrade(1234));
    const { price, regularClose } = await quote(krxOnly.code);
    expect(regularClose).toBeNull();
    market.fail('/minute', lastTrade(price));
    clock.advance(11 * MINUTE);
    await eventually(async () => (await quote(krxOnly.code)).regularClose).toBe(price);
  });

  test("is never another day's", async () => {
    const { clock, market, quote } = await startOnSample('2026-10-13 17:00');
    expect((await quote(nxt.code)).regularClose).not.toBeNull();
    market.fail('/minute', { status: 500 });
    clock.set(`${DAY} 17:00`);
    expect(await quote(nxt.code)).toMatchObject({ session: 'AFTER', regularClose: null });
  });
});
