import { percentChange, roundTo } from '@/domain/numbers';
import { HOUR, MINUTE } from '@/domain/time';
import { koreanHours } from '@/server/sample/model/days';
import { stockDay } from '@/server/sample/model/stocks';
import { portalReply } from '@/server/sample/portal';

import { figure } from '../indices/support';

function remembered(compute) {
  const known = new Map();
  return (...args) => known.get(args.join()) ?? known.set(args.join(), compute(...args)).get(args.join());
}

/** What really happened in the sample market, worked out from its model and not through the relay. */
export function createTruth(world, looks, freezes) {
  const portal = remembered((path, at) => portalReply(world, at, new URL(path, 'http://127.0.0.1')));
  const day = remembered((code, date) => stockDay(world, world.stocks.get(code), date));

  /** An instrument's running or last session, or with `edge` 1 its last finished one. */
  function session(code, at, edge = 0) {
    const { calendar, hours, barOn, closeOn } = world.instruments[code];
    const current = calendar.current(at);
    const date = at < hours(current)[edge] ? calendar.before(current) : current;
    const value = barOn(date, at).close;
    return { date, value, pct: roundTo(percentChange(closeOn(calendar.before(date)), value), 2) };
  }

  const trades = remembered((code, date, venue, at) => {
    const { krx, nxt, trades: tradesOf } = day(code, date);
    return venue === 'NXT' ? tradesOf(nxt, at, 'NXT') : tradesOf(krx, at);
  });

  function flows(market, at) {
    const {
      dealTrendInfo: deals,
      programTrendInfo: program,
      upDownStockInfo: breadth,
    } = portal(`/api/index/${market}/integration`, at);
    return {
      net: [deals.foreignValue, deals.institutionalValue, deals.personalValue].map(figure),
      program: [program.indexDifferenceReal, program.indexBiDifferenceReal].map(figure),
      breadth: [breadth.riseCount, breadth.steadyCount, breadth.fallCount].map(figure),
    };
  }

  function crowding(now) {
    const at = Math.min(now, koreanHours(session('KOSPI', now).date).after[1]);
    const shares = portal('/api/stocks/priceTop/KOSPI?pageSize=60', at).stocks.filter(
      (row) => row.stockEndType === 'stock',
    );
    const top = shares.slice(0, 10).reduce((sum, row) => sum + Number(row.accumulatedTradingValueRaw), 0);
    return roundTo(
      (top / portal('/api/realtime/domestic/index/KOSPI', at).datas[0].accumulatedTradingValueRaw) * 100,
      1,
    );
  }

  return {
    ...{ looks, freezes, session, trades, flows, crowding },
    calendar: world.calendar,
    isAbroad: (name) => name in world.instruments && !name.startsWith('KOS'),
    /** Whether it must be moving: not in Korea's closing auction, nor in the bank's quiet hours before the bell. */
    isBusy(name, at) {
      const { calendar, hours } = world.instruments[name] ?? world.instruments.KOSPI;
      const [opens, closes] = hours(calendar.current(at));
      if (name === 'FX_USDKRW') return at >= opens + 30 * MINUTE && at < closes - HOUR;
      // Ten minutes after the close, the closing print must have come.
      return at >= opens && Math.abs(at - closes) > 10 * MINUTE;
    },
    bar: (code, date) => world.instruments[code].barOn(date, Infinity),
    close: remembered((code, date) => world.instruments[code].closeOn(date)),
    base: (code, date) => day(code, date).base,
    regular: (code, date) => trades(code, date, 'KRX', koreanHours(date).regular[1]),
    dailyClose: (code, date, at) => trades(code, date, 'KRX', Math.min(at, koreanHours(date).after[1]))?.close,
    wholeDayFlows: (market, date) => flows(market, koreanHours(date).after[1]),
    foreignShares: (code, date) =>
      portal(`/api/stock/${code}/integration`, koreanHours(date).after[1]).dealTrendInfos.map((row) =>
        figure(row.foreignerPureBuyQuant),
      ),
  };
}
