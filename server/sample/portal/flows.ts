import { clamp, percentChange } from '@/domain/numbers';
import type { IsoDate } from '@/domain/time';

import { compactDate, found, signed, type Call, type Json } from './wire';
import { trait } from '../model/noise';

const HUNDRED_MILLION = 1e8;
const MARKETS: Record<string, { shares: number; size: number }> = {
  KOSPI: { shares: 930, size: 1 },
  KOSDAQ: { shares: 1_740, size: 0.15 },
};
/** The institutions other than brokers. */
const FUNDS = [2000, 3000, 3100, 4000, 5000, 6000];

interface DayFlows {
  indexPct: number;
  /** Net buying, in KRW 100 million. The four add up to zero. */
  foreign: number;
  institution: number;
  individual: number;
  corporate: number;
}

/** Foreigners buy on the days that the index rises, and the sums build up through the session. */
function flowsOn({ world, at }: Call, market: string, date: IsoDate): DayFlows {
  const [{ size }, index] = [found(MARKETS[market]), world.instruments[market]!];
  const [opens, closes] = index.hours(date);
  const progress = clamp((at - opens) / (closes - opens), 0, 1);
  const indexPct = percentChange(index.closeOn(index.calendar.before(date)), index.barOn(date, at)!.close);
  const net = (who: string, perPercent: number, spread: number): number =>
    Math.round((indexPct * perPercent + trait(who + date, -spread, spread)) * Math.sqrt(progress) * size);
  const [foreign, institution, corporate] = [
    net('foreign', 5_200, 3_000),
    net('funds', 1_400, 3_500),
    net('firms', 0, 900),
  ];
  return { indexPct, foreign, institution, corporate, individual: -(foreign + institution + corporate) };
}

/** Until the open, the latest day with flows is the one before. */
function latestDate({ world, at }: Call): IsoDate {
  const { calendar, hours } = world.instruments.KOSPI!;
  const date = calendar.current(at);
  return at < hours(date)[0] ? calendar.before(date) : date;
}

export function marketOverview(call: Call): Json {
  const date = latestDate(call);
  const bizdate = compactDate(date);
  const { indexPct, foreign, institution, individual } = flowsOn(call, call.name, date);
  const { shares } = MARKETS[call.name]!;
  const [arbitrage, basket] = [Math.round(institution * 0.21), Math.round(foreign * 0.64)];
  const steady = Math.round(trait(`steady ${date}`, 25, 70));
  const rising = Math.round((shares - steady) * (0.5 + Math.tanh(indexPct / 1.5) * 0.38));
  return {
    stockEndType: 'index',
    itemCode: call.name,
    dealTrendInfo: {
      bizdate,
      personalValue: signed(individual),
      foreignValue: signed(foreign),
      institutionalValue: signed(institution),
    },
    programTrendInfo: {
      bizdate,
      indexDifferenceReal: signed(arbitrage),
      indexBiDifferenceReal: signed(basket),
      indexTotalReal: signed(arbitrage + basket),
    },
    upDownStockInfo: {
      upperCount: '0',
      riseCount: String(rising),
      lowerCount: '0',
      fallCount: String(shares - steady - rising),
      steadyCount: String(steady),
    },
  };
}

/** Newest first, in won, by the portal's investor codes. */
export function investorTrend(call: Call): Json {
  const size = clamp(Number(call.query.get('pageSize')) || 20, 1, 200);
  const content = call.world.calendar.back(latestDate(call), size).map((date) => {
    const { foreign, institution, individual, corporate } = flowsOn(call, call.query.get('marketType') ?? '', date);
    const [otherForeign, fund] = [Math.round(foreign / 50), Math.round(institution / 10)];
    const amounts = {
      9001: otherForeign,
      9000: foreign - otherForeign,
      8000: individual,
      7100: corporate,
      1000: institution - fund * FUNDS.length,
      ...Object.fromEntries(FUNDS.map((code) => [code, fund])),
    };
    const netAmounts = Object.entries(amounts).map(([investorGubun, net]) => ({
      investorGubun,
      diffValue: String(net * HUNDRED_MILLION),
    }));
    return { bizdate: compactDate(date), time: '', netAmounts };
  });
  return { content };
}
