import { expect, test } from 'vitest';

import { quoteSchema, type Quote } from '@/domain/contract';
import { formatKst, MINUTE } from '@/domain/time';
import { SAMPLE_STOCKS } from '@/server/sample';

import { eventually, kst, startOnSample } from './support';

const HALTED = '035720';
const CODES = [SAMPLE_STOCKS.nxt.code, SAMPLE_STOCKS.krxOnly.code, SAMPLE_STOCKS.etf.code, HALTED];

/** From each time on: the session and venue of an NXT stock, a KRX-only stock, an ETF and a halted stock. */
const TIMETABLE = [
  ['07:55', 'CLOSED NXT', 'CLOSED KRX', 'CLOSED KRX', 'CLOSED KRX'],
  ['08:00', 'PRE NXT', 'CLOSED KRX', 'CLOSED KRX', 'CLOSED KRX'],
  ['08:50', 'CLOSED NXT', 'CLOSED KRX', 'CLOSED KRX', 'CLOSED KRX'],
  ['09:00', 'REGULAR KRX', 'REGULAR KRX', 'REGULAR KRX', 'REGULAR KRX'],
  ['15:30', 'CLOSED KRX', 'CLOSED KRX', 'CLOSED KRX', 'CLOSED KRX'],
  ['15:40', 'AFTER NXT', 'CLOSED KRX', 'CLOSED KRX', 'CLOSED KRX'],
  ['16:00', 'AFTER NXT', 'AFTER KRX', 'CLOSED KRX', 'CLOSED KRX'],
  ['20:00', 'CLOSED NXT', 'CLOSED KRX', 'CLOSED KRX', 'CLOSED KRX'],
];

const number = (text: string) => (text === '' ? null : Number(text.replaceAll(',', '')));

function figuresOf(block: Record<string, string>) {
  return {
    price: number(block.overPrice ?? block.closePrice!),
    change: number(block.compareToPreviousClosePrice!),
    changePct: number(block.fluctuationsRatio!),
    open: number(block.openPriceRaw ?? block.openPrice!),
    high: number(block.highPriceRaw ?? block.highPrice!),
    low: number(block.lowPriceRaw ?? block.lowPrice!),
    volume: number(block.accumulatedTradingVolumeRaw!),
  };
}

test('a whole day, minute by minute, carries the right venue, session and close', { timeout: 180_000 }, async () => {
  const { clock, quotes, portal, pivot, relay } = await startOnSample('2026-10-14 07:55:10', {
    scenarios: { [HALTED]: { kind: 'halted', on: '2026-10-12' } },
  });
  let yesterday: Quote[] = [];
  let atClose: Quote[] = [];

  for (; clock.now() < kst('2026-10-14 20:06'); clock.advance(MINUTE)) {
    const time = formatKst(clock.now(), 'HH:mm');
    // A price does not wait long for details that have to be fetched, which on a slow machine come a moment later.
    if (time === '07:55' || time === '15:30') {
      await eventually(async () =>
        (await quotes(...CODES)).every(({ code, high52, regularClose }) => high52 && (regularClose || code === HALTED)),
      ).toBe(true);
    }
    const served = await quotes(...CODES);
    const { datas } = await portal(`/api/realtime/domestic/stock/${CODES.join(',')}`);
    if (time === '07:55') yesterday = served;
    if (time === '15:30') atClose = served;

    const expected = TIMETABLE.findLast(([from]) => from! <= time)!.slice(1);
    expect(
      served.map(({ session, venue }) => `${session} ${venue}`),
      time,
    ).toEqual(expected);

    served.forEach((quote, at) => {
      const label = `${quote.code} at ${time}`;
      const halted = quote.code === HALTED;
      const close = time < '08:00' ? yesterday[at]!.regularClose : time < '15:30' ? null : atClose[at]!.price;
      expect(quote, label).toEqual(quoteSchema.parse(quote));
      expect(quote, label).toMatchObject({
        ...figuresOf(quote.venue === 'NXT' ? datas[at].overMarketPriceInfo : datas[at]),
        status: halted ? 'HALTED' : 'NORMAL',
        regularClose: halted ? null : close,
        high52: expect.any(Number),
        fetchedAt: `2026-10-14T${time}:10+09:00`,
      });
      if (time >= '08:00' && !halted) expect(quote.prevClose, label).toBe(yesterday[at]!.regularClose);
    });

    if (time.endsWith('0')) {
      const basisDate = time < '20:00' ? '2026-10-13' : '2026-10-14';
      expect((await pivot(CODES[0]!)).body, time).toMatchObject({ basisDate, reason: null });
    }
  }
  expect((await relay.source('quotes')).lastProblem).toBeNull();
});
