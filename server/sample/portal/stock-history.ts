import { chartBounds, compactDate, type Call, type Json } from './wire';
import { koreanHours } from '../model/days';
import { stockDay } from '../model/stocks';

const CHART_DAYS = 300;

/** Oldest first, of KRX to 20:00, with today's unfinished bar. Days before a split are on today's scale. */
export function stockDailyBars({ world, at, name, query }: Call): Json[] {
  const stock = world.stocks.get(name);
  const [from, to] = chartBounds(query).map((bound) => bound.slice(0, 8)) as [string, string];
  const bars: Json[] = [];
  let [scale, nextBase] = [1, 0];
  for (const date of world.calendar.back(world.calendar.current(at), CHART_DAYS)) {
    const localDate = compactDate(date);
    const day = stock && localDate >= from && stockDay(world, stock, date);
    if (!day) break;
    const [opens, closes] = koreanHours(date).regular;
    if (nextBase) scale *= nextBase / (day.trades(day.krx, closes)?.close ?? day.base);
    nextBase = day.base;
    if (at < opens || localDate > to) continue;
    const { open = 0, high = 0, low = 0, close = day.base, volume = 0 } = day.trades(day.krx, at) ?? {};
    const [openPrice, highPrice, lowPrice, closePrice] = [open, high, low, close].map((price) =>
      Math.round(price * scale),
    );
    bars.unshift({ localDate, openPrice, highPrice, lowPrice, closePrice, accumulatedTradingVolume: volume });
  }
  return bars;
}
