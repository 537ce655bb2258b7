import { describe, expect, it } from 'vitest';

import { kospiScore } from '@/domain/indicators';

import { editRow, nullFields, PATHS, startAt, usFigures } from './support';

describe('a failing source', () => {
  const LOSSES = [
    ['usIndices', 'direction kospiScore soxPct spxPct'],
    ['usStocks', 'muPct nvdaPct'],
    ['fx', 'direction fxBase fxClose fxPct kospiScore'],
    ['oil', 'oilBase oilClose oilPct'],
    ['kospi', 'crowding'],
    ['kospiBars', 'kospiPivot overheat'],
    ['turnover', 'crowding'],
  ];

  it.each(LOSSES)('%s costs only %s when nothing is held', async (name, lost) => {
    const { read, market } = await startAt('2026-10-14 10:30');
    market.fail(PATHS[name], { body: 'html' });
    expect(nullFields(await read('/today')).join(' ')).toBe(lost);
  });

  it.each([
    ['usIndices', 'usFetchedAt fetchedAt', ''],
    ['usStocks', 'usStocksFetchedAt fetchedAt', ''],
    ['fx', 'fxFetchedAt fetchedAt', ''],
    ['oil', 'oilFetchedAt fetchedAt', ''],
    ['kospi', '', 'crowding'],
    ['kospiBars', '', 'kospiPivot overheat'],
    ['turnover', '', 'crowding'],
  ])('%s, a day later, leaves only [%s] old and loses only [%s]', async (name, old, lost) => {
    const { read, market } = await startAt('2026-10-13 12:00');
    const { fetchedAt } = await read('/today');
    market.fail(PATHS[name], { status: 500 });
    const brief = await read('/today', '2026-10-14 10:30');
    expect([
      Object.keys(brief)
        .filter((field) => brief[field] === fetchedAt)
        .join(' '),
      nullFields(brief).join(' '),
    ]).toEqual([old, lost]);
    expect(brief).toMatchObject({
      usDate: name === 'usIndices' ? '2026-10-12' : '2026-10-13',
      kospiDate: '2026-10-14',
      kospiScore: kospiScore({ ...brief, ...brief.semi }),
    });
  });

  it('keeps the whole brief, with its original time, through an outage and a restart', async () => {
    const { read, market, restart } = await startAt('2026-10-14 10:30');
    const good = await read('/today');
    market.fail('', { status: 503 });
    await restart();
    expect(await read('/today', '2026-10-14 12:00')).toEqual(good);

    const nextDay = await read('/today', '2026-10-15 10:30');
    expect(nextDay).toMatchObject({ ...usFigures(good), kospiDate: '2026-10-14', fetchedAt: good.fetchedAt });
    expect(nextDay).toMatchObject({
      date: '2026-10-15',
      fxFetchedAt: good.fetchedAt,
      crowding: null,
      gone: { crowding: 'PART_DAY' },
      kospiPivot: null,
    });
  });

  it('keeps a row that a reply lost, and dates the brief by it, but not FX', async () => {
    const { read, market, source } = await startAt('2026-10-14 10:30');
    const good = await read('/today');
    market.fail(PATHS.usStocks, editRow({ closePrice: '', closePriceRaw: '' }, 1));
    expect(await read('/today', '2026-10-14 10:40')).toMatchObject({
      semi: good.semi,
      fetchedAt: good.fetchedAt,
      fxFetchedAt: '2026-10-14T10:40:00+09:00',
    });
    expect(await source('us-stocks')).toMatchObject({ state: 'degraded' });
  });

  it('gives no crowding rather than too little when a top share is unreadable', async () => {
    const { read, market } = await startAt('2026-10-14 10:30');
    market.fail(PATHS.turnover, { rewrite: ({ stocks }) => void (stocks[0] = { stockEndType: 'stock' }) });
    expect(nullFields(await read('/today'))).toEqual(['crowding']);
  });

  it('is answered without it when it hangs, and with a 503 when all fail', async () => {
    const hanging = await startAt('2026-10-14 10:30');
    hanging.market.fail(PATHS.oil, { delay: Infinity });
    expect(nullFields(await hanging.read('/today'))).toEqual(['oilBase', 'oilClose', 'oilPct']);

    const down = await startAt('2026-10-14 10:30');
    down.market.fail('', { status: 500 });
    expect(await down.get('/today')).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('portal') },
    });
  });
});
