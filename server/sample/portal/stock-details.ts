import { MINUTE } from '@/domain/time';

import { chartBounds, compactDate, compactTime, found, grouped, type Call, type Json } from './wire';
import { SAMPLE_STOCKS } from '../model/listing';
import { trait } from '../model/noise';
import { stockDay, usualLevel, type SampleStock } from '../model/stocks';
import { dayNumber, type Span } from '../model/tape';

/** The portal keeps minute bars for about this many trading days. */
const MINUTE_HISTORY = 6;

const entry = (code: string, key: string, value: string): Json => ({ code, key, value });

function ratios({ code, anchor }: SampleStock, price: number): Json[] {
  const multiple = (name: string, min: number, max: number): string =>
    `${grouped((trait(`${code} ${name}`, min, max) * price) / anchor, 2)}배`;
  const makesLoss = code === SAMPLE_STOCKS.lossMaker.code;
  return [
    entry('foreignRate', '외인소진율', `${grouped(trait(`${code} foreign`, 6, 56), 2)}%`),
    entry('per', 'PER', makesLoss ? 'N/A' : multiple('earnings', 8, 34)),
    entry('cnsPer', '추정PER', makesLoss ? multiple('earnings', -14, -6) : multiple('earnings', 7, 26)),
    entry('pbr', 'PBR', multiple('book', 0.6, 4.2)),
  ];
}

export function fundamentals({ world, at, name }: Call): Json {
  const stock = found(world.stocks.get(name));
  const day = found(stockDay(world, stock, world.calendar.current(at)));
  const today = day.trades(day.krx, at);
  const year = Array.from({ length: 364 }, (_, ago) => usualLevel(stock, dayNumber(day.date) - ago - 1));
  const near = (price: number): number => Number(price.toPrecision(3));
  const high = Math.max(near(Math.max(...year) * 1.02), day.base, today?.high ?? 0);
  const low = Math.min(near(Math.min(...year) * 0.98), day.base, today?.low ?? Infinity);
  return {
    itemCode: stock.code,
    stockName: stock.name,
    stockEndType: stock.isEtf ? 'etf' : 'stock',
    totalInfos: [
      entry('lastClosePrice', '전일', grouped(day.base)),
      entry('highPriceOf52Weeks', '52주 최고', grouped(high)),
      entry('lowPriceOf52Weeks', '52주 최저', grouped(low)),
      ...(stock.isEtf ? [] : ratios(stock, today?.close ?? day.base)),
    ],
  };
}

function minutesOf([from, to]: Span): Span[] {
  if (from === to) return [[from, to]];
  return Array.from({ length: (to - from) / MINUTE }, (_, index) => [
    from + index * MINUTE,
    from + (index + 1) * MINUTE,
  ]);
}

export function minuteBars({ world, at, name, query }: Call): Json[] {
  const stock = world.stocks.get(name);
  const [from, to] = chartBounds(query);
  const dates = world.calendar.back(world.calendar.current(at), MINUTE_HISTORY).reverse();
  return dates
    .filter((date) => compactDate(date) >= from.slice(0, 8) && compactDate(date) <= to.slice(0, 8))
    .flatMap((date) => {
      const day = stock && stockDay(world, stock, date);
      return (day?.krx ?? []).flatMap(minutesOf).flatMap((minute) => {
        const localDateTime = compactTime(minute[0]);
        const bar = localDateTime >= from && localDateTime <= to && day?.trades([minute], at);
        if (!bar) return [];
        const { close: currentPrice, open: openPrice, high: highPrice, low: lowPrice } = bar;
        return [{ localDateTime, currentPrice, openPrice, highPrice, lowPrice, accumulatedTradingVolume: bar.volume }];
      });
    });
}
