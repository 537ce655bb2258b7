import { percentChange } from '@/domain/numbers';
import { kstIso, MINUTE } from '@/domain/time';

import {
  direction,
  exchangeType,
  grouped,
  pollReply,
  priceFields,
  Refusal,
  withRaw,
  type Call,
  type Json,
} from './wire';
import { koreanHours } from '../model/days';
import { stockDay, type SampleStock, type StockDay } from '../model/stocks';
import { joinBars, type Span } from '../model/tape';

const MAX_CODES = 1000;
const NXT_SHARE = 0.45;

function tradability({ halted, pause }: StockDay, at: number): Json {
  return halted || (pause && at >= pause[0] && at < pause[1])
    ? { tradeStopType: { code: '2', text: '정지.Halted', name: 'HALTED' }, tradableStatus: halted ? 'halt' : 'stop' }
    : { tradeStopType: { code: '1', text: '운영.Trading', name: 'TRADING' }, tradableStatus: 'tradable' };
}

function krxStatus(stock: SampleStock, day: StockDay, at: number): Json {
  const { regular, after } = koreanHours(day.date);
  const status = (marketStatus: string, detail: string, session: string, tradedAt: number): Json => ({
    marketStatus,
    marketStatusDetailType: detail,
    marketSessionType: session,
    localTradedAt: kstIso(tradedAt),
  });
  if (at < regular[0]) return status('PREOPEN', 'preopen', 'regularMarket', at);
  if (at < regular[1]) return status('OPEN', 'open', 'regularMarket', at);
  if (stock.isEtf) return status('CLOSE', 'close', 'regularMarket', regular[1]);
  if (at < regular[1] + 30 * MINUTE) return status('OPEN', 'break', 'regularMarket', regular[1]);
  return at < after[1] ? status('OPEN', 'open', 'afterMarket', at) : status('CLOSE', 'close', 'afterMarket', after[1]);
}

function nxtStatus(day: StockDay, at: number): Json {
  const { pre, regular, after } = koreanHours(day.date);
  if (!pre && at < regular[0])
    return { tradingSessionType: '', overMarketStatus: 'PREOPEN', localTradedAt: kstIso(at) };
  const [tradingSessionType, [, end]]: [string, Span] =
    pre && at < regular[0]
      ? ['PRE_MARKET', pre]
      : at < regular[1]
        ? ['REGULAR_MARKET', regular]
        : ['AFTER_MARKET', after];
  return {
    tradingSessionType,
    overMarketStatus: at < end ? 'OPEN' : 'CLOSE',
    localTradedAt: kstIso(Math.min(at, end)),
  };
}

function quoteRow(stock: SampleStock, day: StockDay, at: number): Json {
  const krx = day.trades(day.krx, at);
  const nxt = day.trades(day.nxt, at, 'NXT');
  const nxtVolume = Math.ceil((nxt?.volume ?? 0) * NXT_SHARE);
  // Until its first trade, NXT shows the base price.
  const { open, high, low, close } = nxt ?? { open: day.base, high: day.base, low: day.base, close: day.base };
  const both = joinBars([nxt, krx].filter((trades) => trades !== null));

  return {
    itemCode: stock.code,
    symbolCode: stock.code,
    stockName: stock.name,
    stockExchangeType: exchangeType(stock.market),
    ...priceFields(day.base, krx, 0),
    compareToPreviousPrice: direction(day.base, krx?.close ?? day.base, day.limits),
    ...withRaw({ accumulatedTradingVolume: krx?.volume }),
    ...tradability(day, at),
    ...krxStatus(stock, day, at),
    overMarketPriceInfo:
      day.nxt.length === 0
        ? null
        : {
            ...nxtStatus(day, at),
            overPrice: grouped(close),
            openPrice: grouped(open),
            highPrice: grouped(high),
            lowPrice: grouped(low),
            compareToPreviousPrice: direction(day.base, close, day.limits),
            compareToPreviousClosePrice: grouped(close - day.base),
            fluctuationsRatio: grouped(percentChange(day.base, close), 2),
            ...withRaw({ accumulatedTradingVolume: nxtVolume || undefined }),
            ...tradability(day, at),
          },
    integratedPriceInfo: nxt &&
      both && {
        openPrice: grouped(both.open),
        highPrice: grouped(both.high),
        lowPrice: grouped(both.low),
        ...withRaw({ accumulatedTradingVolume: nxtVolume + (krx?.volume ?? 0) }),
      },
  };
}

/** Unknown codes are left out in silence. */
export function stockQuotes({ world, at, name }: Call): Json {
  const codes = name.split(',');
  if (codes.length > MAX_CODES) throw new Refusal(400);
  const date = world.calendar.current(at);
  const rows = codes.flatMap((code) => {
    const stock = world.stocks.get(code);
    const day = stock && stockDay(world, stock, date);
    return day ? [quoteRow(stock, day, at)] : [];
  });
  return pollReply(at, rows);
}
