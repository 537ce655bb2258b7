import { describe, expect, test } from 'vitest';

import { MINUTE, SECOND } from '@/domain/time';
import { SAMPLE_STOCKS, type Fault } from '@/server/sample';

import { eventually, QUOTE_CALLS, startOnSample } from './support';

const [A, B] = [SAMPLE_STOCKS.nxt.code, SAMPLE_STOCKS.krxOnly.code];
const AT = '2026-10-14 10:15';

const renaming = (from: RegExp): Fault => ({
  rewrite: (json) => JSON.parse(JSON.stringify(json).replace(from, '"renamed$1')),
});
const editing = (fields: object): Fault => ({
  rewrite: ({ datas }: { datas: object[] }) => void Object.assign(datas[0]!, fields),
});

describe('a bad reply never replaces good data', () => {
  test.each<[string, Fault, RegExp]>([
    ['a 500', { status: 500 }, /HTTP 500/],
    ['a redirect', { status: 302 }, /HTTP 302/],
    ['an HTML page', { body: 'html' }, /not JSON/],
    ['a cut-off body', { body: 'cut-off' }, /cut off/],
    ['an empty 200', { body: 'empty' }, /empty/],
    ['an empty list', { rewrite: () => ({ datas: [], time: '20261014101505' }) }, /no new quote/],
    ['a renamed list', renaming(/"(datas)/g), /no list of quotes/],
    ['a renamed code', renaming(/"(itemCode)/g), /itemCode/],
    ['a renamed price', renaming(/"(closePrice)/g), /closePrice/],
    ['an oversized body', { rewrite: () => ({ padding: 'x'.repeat(9 * 2 ** 20) }) }, /larger than/],
  ])('%s', async (_name, fault, problem) => {
    const { clock, market, quotes, relay } = await startOnSample(AT);
    const good = await quotes(A, B);
    const lift = market.fail(QUOTE_CALLS, fault);
    clock.advance(5 * SECOND);

    expect(await quotes(A, B)).toEqual(good);
    await eventually(() => relay.source('quotes')).toMatchObject({
      state: 'failing',
      lastProblem: { message: expect.stringMatching(problem) },
    });
    expect(await relay.get('/health')).toMatchObject({ status: 200, body: { status: 'degraded' } });

    lift();
    clock.advance(5 * SECOND);
    await eventually(async () => (await quotes(A))[0]!.fetchedAt).toBe('2026-10-14T10:15:10+09:00');
    expect((await relay.source('quotes')).state).toBe('ok');
  });

  test('a renamed NXT price does not snap the pre-market back to yesterday', async () => {
    const { clock, market, quote } = await startOnSample('2026-10-14 08:20');
    const good = await quote(A);
    market.fail(QUOTE_CALLS, renaming(/"(overPrice)/g));
    clock.advance(5 * SECOND);
    expect(await quote(A)).toEqual(good);
  });

  test.each<[string, Fault]>([
    ['an HTML page', { body: 'html' }],
    ['a renamed list', renaming(/"(totalInfos)/g)],
    ['an empty list', { rewrite: () => ({ totalInfos: [] }) }],
    ["another stock's", { rewrite: (json: object) => ({ ...json, itemCode: B }) }],
  ])('fundamentals: %s', async (_name, fault) => {
    const { clock, market, quote, relay } = await startOnSample(AT);
    const { per, high52 } = await quote(A);
    market.fail('/integration', fault);
    clock.advance(30 * MINUTE);
    await quote(A);
    await eventually(async () => (await relay.source('fundamentals')).state).toBe('failing');
    expect(await quote(A)).toMatchObject({ per, high52 });
  });
});

describe('damage stays where it is', () => {
  test.each([
    ['no price', { closePrice: '0', closePriceRaw: 'soon' }],
    ['a price far above its high', { closePriceRaw: '182000000' }],
    ['a price far below its low', { closePriceRaw: '182' }],
  ])('a row with %s costs that row', async (_name, fields) => {
    const { clock, market, quotes, relay } = await startOnSample(AT);
    const [good] = await quotes(A, B);
    market.fail(QUOTE_CALLS, editing(fields));
    clock.advance(5 * SECOND);
    expect(await quotes(A, B)).toMatchObject([good!, { fetchedAt: '2026-10-14T10:15:05+09:00' }]);
    expect((await relay.source('quotes')).state).toBe('degraded');
  });

  test('a bad field costs that field, and is null rather than 0', async () => {
    const { market, quote, relay } = await startOnSample(AT);
    market.fail(QUOTE_CALLS, editing({ highPrice: {}, highPriceRaw: '1.2.3', lowPrice: '-', lowPriceRaw: '' }));
    expect(await quote(A)).toMatchObject({ high: null, low: null, open: expect.any(Number), session: 'REGULAR' });
    expect((await relay.source('quotes')).lastProblem.message).toMatch(/malformed: highPrice\)/);
  });

  test('a fall that has lost its minus sign is not shown as a rise', async () => {
    const { market, quote } = await startOnSample(AT);
    const unsigned = { compareToPreviousClosePriceRaw: '500', fluctuationsRatioRaw: '0.20' };
    market.fail(QUOTE_CALLS, editing({ ...unsigned, compareToPreviousPrice: { code: '5' } }));
    expect(await quote(A)).toMatchObject({ price: expect.any(Number), change: null, changePct: null, prevClose: null });
  });

  test.each([400, 404, 500])('a %i for invented codes alone does not pause real stocks', async (status) => {
    const { market, quote, relay } = await startOnSample(AT);
    market.fail('ZZZZZZ', { status });
    expect((await relay.get('/quote?codes=ZZZZZZ')).status).toBe(status === 500 ? 503 : 200);
    expect((await quote(A)).session).toBe('REGULAR');
  });
});

describe('an outage', () => {
  test('with nothing held is a 503 that names the cause', async () => {
    const { market, relay } = await startOnSample(AT);
    market.fail(QUOTE_CALLS, { status: 502 });
    const { status, headers, body } = await relay.get(`/quote?codes=${A}`);
    expect([status, headers.get('retry-after')]).toEqual([503, '5']);
    expect(body.message).toMatch(/quotes.*HTTP 502/);
  });

  test('leaves out only the stocks with nothing held', async () => {
    const { market, quotes } = await startOnSample(AT);
    const held = await quotes(A);
    market.fail(QUOTE_CALLS, { status: 502 });
    expect(await quotes(B, A)).toEqual(held);
  });

  test('of a portal that never answers ends in the held quote or a 503', async () => {
    const { clock, market, quote, relay } = await startOnSample(AT);
    const good = await quote(A);
    market.fail('', { delay: Infinity });
    clock.advance(5 * SECOND);
    const [held, nothing, pivot] = await Promise.all([
      quote(A),
      relay.get(`/quote?codes=${B}`),
      relay.get(`/pivot?code=${A}`),
    ]);
    expect([held, nothing.status, pivot.status]).toEqual([good, 503, 503]);
    await eventually(async () => (await relay.source('quotes')).lastProblem?.message).toBe('no answer in 3 s');
  });

  test('ends on time although the clock was set back during it', async () => {
    const { clock, market, quote, relay } = await startOnSample(AT);
    await quote(A);
    const lift = market.fail(QUOTE_CALLS, { status: 500 });
    clock.advance(5 * SECOND);
    await quote(A);
    await eventually(async () => (await relay.source('quotes')).state).toBe('failing');
    clock.set('2026-10-14 09:15');
    lift();
    clock.advance(5 * SECOND);
    expect((await quote(A)).fetchedAt).toBe('2026-10-14T09:15:05+09:00');
  });

  async function secondsOfCalls(fault: Fault, seconds: number) {
    const { clock, market, relay } = await startOnSample(AT);
    const start = clock.now();
    market.fail(QUOTE_CALLS, fault);
    for (let second = 0; second <= seconds; second++, clock.advance(SECOND)) await relay.get(`/quote?codes=${A}`);
    return market.callsTo(QUOTE_CALLS).map(({ at }) => (at - start) / SECOND);
  }

  test('is retried at waits that double up to 30 s', async () => {
    expect(await secondsOfCalls({ status: 500 }, 95)).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test('is left alone for as long as Retry-After says', async () => {
    expect(await secondsOfCalls({ status: 429, retryAfter: 90 }, 95)).toEqual([0, 90]);
  });

  test('of fundamentals backs off for all stocks together, and quotes go on', async () => {
    const { clock, market, quotes, relay } = await startOnSample(AT);
    const codes: string[] = (await relay.get('/listing')).body.map(({ code }: { code: string }) => code);
    market.fail('/integration', { status: 500 });
    await quotes(...codes.slice(0, 10));
    await eventually(async () => (await relay.source('fundamentals')).failures).toBe(10);
    clock.advance(SECOND / 2);
    const others = await quotes(...codes.slice(10, 20));
    expect(others.filter(({ price, per }) => price !== null && per === null)).toHaveLength(10);
    expect(market.callsTo('/integration')).toHaveLength(10);
  });
});
