import { kstIso } from '@/domain/time';

import { grouped, pageBounds, priceFields, type Call, type Json } from './wire';
import { koreanHours } from '../model/days';
import { stockDay, type SampleStock } from '../model/stocks';

/** The shares that a short listing leaves out still trade: this part of the listed ones' value. */
const UNLISTED_TURNOVER = 0.5;

interface Ranked {
  stock: SampleStock;
  fields: () => Json;
  turnover: number;
}

/** Like the index, the rankings count the regular session alone. */
function marketRows({ world, at }: Call, market: string): Ranked[] {
  const date = world.calendar.current(at);
  return [...world.stocks.values()].flatMap((stock) => {
    const day = stock.market === market && stockDay(world, stock, date);
    if (!day) return [];
    const trades = day.trades(day.krx.slice(0, 2), at);
    const turnover = Math.round(((trades?.volume ?? 0) * day.base) / 1e6) * 1e6;
    return [{ stock, turnover, fields: () => priceFields(day.base, trades, 0) }];
  });
}

/** In won, without ETFs. */
export function marketTurnover(call: Call, market: string): number {
  const shares = marketRows(call, market).filter(({ stock }) => !stock.isEtf);
  return shares.reduce((sum, { turnover }) => sum + turnover, 0) * (1 + UNLISTED_TURNOVER);
}

function ranking(call: Call, sortType: string, size: (row: Ranked) => number): Json {
  const [from, to] = pageBounds(call.query, 100);
  const rows = marketRows(call, call.name).sort((a, b) => size(b) - size(a));
  return {
    stockListSortType: sortType,
    stockListCategoryType: call.name,
    stocks: rows.slice(from, to).map(({ stock, fields, turnover }) => ({
      stockType: 'domestic',
      stockEndType: stock.isEtf ? 'etf' : 'stock',
      itemCode: stock.code,
      stockName: stock.name,
      sosok: stock.market === 'KOSPI' ? '0' : '1',
      ...fields(),
      localTradedAt: kstIso(Math.min(call.at, koreanHours(call.world.calendar.current(call.at)).after[1])),
      accumulatedTradingValue: grouped(turnover / 1e6),
      accumulatedTradingValueRaw: String(turnover),
    })),
    totalCount: rows.length,
    page: to / (to - from),
    pageSize: to - from,
  };
}

export const byMarketValue = (call: Call): Json => ranking(call, 'MARKET_VALUE', ({ stock }) => stock.turnover);
export const byTurnover = (call: Call): Json => ranking(call, 'PRICE_TOP', ({ turnover }) => turnover);
