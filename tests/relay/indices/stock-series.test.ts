import { expect, it } from 'vitest';

import { startAt } from './support';

const series = (code, period = '1M') => `/series?symbol=${code}&period=${period}`;
const BARS = /\/item\/\w+\/day/;

it.each(['08:20', '08:55', '10:30', '17:00', '23:00'])(
  'ends at %s on the price and change of the stock’s quote',
  async (time) => {
    const { read } = await startAt(`2026-10-14 ${time}`);
    const reply = await read(series('005930', '1Y'));
    const [{ price, change, changePct, fetchedAt }] = await read('/quote?codes=005930');
    expect(reply).toMatchObject({ symbol: '005930', change, changePct, fetchedAt });
    expect([reply.points[0].date, reply.points.at(-2).date, reply.points.at(-1)]).toEqual([
      '2025-10-14',
      '2026-10-13',
      { date: '2026-10-14', value: price },
    ]);
  },
);

it('has no point for a day on which the stock has not traded yet', async () => {
  const { read } = await startAt('2026-10-14 08:20');
  await read(series('069500'));
  const { points, change, fetchedAt } = await read(series('069500'), '2026-10-14 08:40');
  expect([points.at(-1).date, change, fetchedAt]).toEqual(['2026-10-13', null, '2026-10-14T08:40:00+09:00']);
});

it('reads a stock’s bars once for all phones and periods, and none for a code that is no stock', async () => {
  const { read, get, market } = await startAt('2026-10-14 10:30');
  await Promise.all(['1M', '3M', '1Y', '1M'].map((period) => read(series('005930', period))));
  await read(series('005930'), '2026-10-14 11:00');
  expect(await get(series('999999'))).toMatchObject({
    status: 404,
    body: { message: expect.stringContaining('999999') },
  });
  expect(market.callsTo(BARS)).toHaveLength(1);
});

it('puts the whole history on the new scale after a split', async () => {
  const { read } = await startAt('2026-10-13 21:00', { scenarios: { '005930': { kind: 'split', on: '2026-10-14' } } });
  const before = await read(series('005930'));
  const after = await read(series('005930'), '2026-10-14 09:30');
  expect(before.points.at(-5).value / after.points.at(-6).value).toBeCloseTo(5, 1);
});

it('never joins today’s price to a history of an earlier day, which a split may have changed', async () => {
  const { read, market, stateOf } = await startAt('2026-10-13 10:00', {
    scenarios: { '005930': { kind: 'split', on: '2026-10-14' } },
  });
  const before = await read(series('005930'));
  market.fail(BARS, { status: 500 });
  const after = await read(series('005930'), '2026-10-14 09:30');
  expect([after.points, stateOf('stockChart', after.fetchedAt)]).toEqual([before.points, 'LATE']);
});
