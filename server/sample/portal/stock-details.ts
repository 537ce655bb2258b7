import { kstInstant, MINUTE } from '@/domain/time';

import { chartBounds, compactDate, compactTime, found, grouped, signed, type Call, type Json } from './wire';
import { SAMPLE_STOCKS } from '../model/listing';
import { trait } from '../model/noise';
import { stockDay, usualLevel, type SampleStock, type StockDay } from '../model/stocks';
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

/** Newest first. A day's row appears once its evening is over. */
function netBuying({ world, at }: Call, stock: SampleStock): Json[] {
  const dates = world.calendar.back(world.calendar.current(at), 6).filter((date) => at >= kstInstant(date, '20:00'));
  return dates.slice(0, 5).flatMap((date) => {
    const day = stockDay(world, stock, date);
    if (!day) return [];
    const shares = day.halted ? 0 : stock.turnover / day.base;
    const net = (investor: string, most: number): number =>
      Math.round(shares * trait(`${stock.code} ${investor} ${date}`, -most, most));
    const [foreign, institutions] = [net('foreign', 0.18), net('institutions', 0.1)];
    return {
      itemCode: stock.code,
      bizdate: compactDate(date),
      foreignerPureBuyQuant: signed(foreign),
      organPureBuyQuant: signed(institutions),
      individualPureBuyQuant: signed(net('others', 0.01) - foreign - institutions),
    };
  });
}

export function fundamentals(call: Call): Json {
  const { world, at, name } = call;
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
    dealTrendInfos: netBuying(call, stock),
  };
}

/** A span's part in each minute. Its very last instant counts for the minute before, as the last trade before a bell. */
function minutesOf([from, to]: Span): Span[] {
  const first = from - (from % MINUTE);
  return Array.from({ length: Math.max(1, Math.ceil((to - first) / MINUTE)) }, (_, index) => {
    const next = first + (index + 1) * MINUTE;
    return [Math.max(from, next - MINUTE), next < to ? next - 1 : to];
  });
}

/** With no bounds, those of the latest day that has any. */
function barsOf({ world, at, name, query }: Call, venue?: 'NXT'): Json[] {
  const stock = world.stocks.get(name);
  const days = world.calendar
    .back(world.calendar.current(at), MINUTE_HISTORY)
    .flatMap((date) => (stock && stockDay(world, stock, date)) ?? []);
  const spansOf = (day: StockDay): Span[] => (venue ? day.nxt : day.krx);

  const barsOn = (day: StockDay): (Json & { localDateTime: string })[] =>
    spansOf(day)
      .flatMap(minutesOf)
      .flatMap((minute) => {
        const bar = day.trades([minute], at, venue);
        if (!bar) return [];
        const { close: currentPrice, open: openPrice, high: highPrice, low: lowPrice } = bar;
        const localDateTime = compactTime(minute[0] - (minute[0] % MINUTE));
        return { localDateTime, currentPrice, openPrice, highPrice, lowPrice, accumulatedTradingVolume: bar.volume };
      });

  if (query.size === 0) {
    const latest = days.find((day) => day.trades(spansOf(day), at));
    return latest ? barsOn(latest) : [];
  }
  const [from, to] = chartBounds(query);
  return days
    .filter(({ date }) => compactDate(date) >= from.slice(0, 8) && compactDate(date) <= to.slice(0, 8))
    .reverse()
    .flatMap(barsOn)
    .filter(({ localDateTime }) => localDateTime >= from && localDateTime <= to);
}

export const minuteBars = (call: Call): Json[] => barsOf(call);
export const nxtMinuteBars = (call: Call): Json[] => barsOf(call, 'NXT');
