import { ageOf, type Age, type FigureKind } from '@/domain/age';
import type { TodayBrief } from '@/domain/contract';
import { nextTradingDay } from '@/domain/market';
import { kstInstant, type IsoDate } from '@/domain/time';

export type BriefAges = Record<'us' | 'usStocks' | 'fx' | 'oil' | 'oilSettled' | 'kospi' | 'crowding', Age>;

/** The age of each source of a brief. An older relay gives only the oldest read, which then stands for each. */
export function briefAges(brief: TodayBrief, now: number): BriefAges {
  const of = (kind: FigureKind, read: string | null, date: IsoDate | null): Age =>
    ageOf(kind, read ?? brief.fetchedAt, now, date);
  return {
    us: of('us', brief.usFetchedAt, brief.usDate),
    usStocks: of('us', brief.usStocksFetchedAt, brief.usStocksDate),
    fx: of('fx', brief.fxFetchedAt, brief.fxDate),
    oil: of('oil', brief.oilFetchedAt, brief.oilDate),
    oilSettled: of('oilSettlement', brief.oilSettledFetchedAt, brief.oilSettledDate),
    kospi: of('koreanIndex', brief.kospiFetchedAt, brief.kospiDate),
    crowding: of('crowding', brief.crowdingFetchedAt, brief.kospiDate),
  };
}

/** Oil's settled session is the overnight move until Korea has traded a day on it. */
export function isOvernight(oilSettledDate: IsoDate | null, now: number): oilSettledDate is IsoDate {
  return oilSettledDate !== null && now < kstInstant(nextTradingDay(oilSettledDate), '15:30');
}
