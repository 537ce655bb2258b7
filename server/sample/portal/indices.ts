import { clamp, percentChange } from '@/domain/numbers';
import { HOUR, kstIso, SECOND, type IsoDate } from '@/domain/time';

import { marketTurnover } from './rankings';
import {
  chartBounds,
  compactDate,
  direction,
  found,
  grouped,
  pageBounds,
  pollReply,
  priceFields,
  withRaw,
  type Call,
  type Json,
} from './wire';
import { newYorkOffset } from '../model/days';
import type { Instrument } from '../model/instruments';
import { trait } from '../model/noise';

/** A US session reaches the history this long after its close. */
const US_HISTORY_LAG = 4.5 * HOUR;
const CHART_DAYS = 600;

function zonedIso(at: number, offsetHours: number): string {
  return `${new Date(at + offsetHours * HOUR).toISOString().slice(0, 19)}-0${-offsetHours}:00`;
}

const newYorkIso = (date: IsoDate, at: number): string => zonedIso(at, parseInt(newYorkOffset(date), 10));
const chicagoIso = (date: IsoDate, at: number): string => zonedIso(at, parseInt(newYorkOffset(date), 10) - 1);
const seoulIso = (_date: IsoDate, at: number): string => kstIso(at);

function status(instrument: Instrument, date: IsoDate, at: number, stamp: typeof seoulIso): Json {
  const [opens, closes] = instrument.hours(date);
  const marketStatus = at < opens ? 'PREOPEN' : at < closes ? 'OPEN' : 'CLOSE';
  const seconds = Math.floor((clamp(at, opens, closes) - opens) / SECOND);
  // The bank counts its postings where an exchange counts its trades.
  const count = instrument.isPosted
    ? { degreeCount: Math.ceil(seconds / 60) }
    : withRaw({ accumulatedTradingVolume: seconds * 17 });
  return { marketStatus, localTradedAt: stamp(date, Math.min(at, closes)), ...count };
}

function indexRow(instrument: Instrument, at: number, stamp: typeof seoulIso): Json {
  const date = instrument.calendar.current(at);
  const base = instrument.closeOn(instrument.calendar.before(date));
  return { ...priceFields(base, instrument.barOn(date, at), 2), ...status(instrument, date, at, stamp) };
}

export function domesticIndices(call: Call): Json {
  const rows = call.name.split(',').flatMap((itemCode) => {
    const index = call.world.instruments[itemCode];
    if (!index) return [];
    const accumulatedTradingValueRaw = String(marketTurnover(call, itemCode) || '');
    return [{ itemCode, stockName: index.name, ...indexRow(index, call.at, seoulIso), accumulatedTradingValueRaw }];
  });
  return pollReply(call.at, rows);
}

export function usQuotes({ world, at, name }: Call): Json {
  const rows = name.split(',').flatMap((reutersCode) => {
    const instrument = world.instruments[reutersCode];
    const label = reutersCode.startsWith('.') ? 'indexName' : 'stockName';
    return instrument ? [{ reutersCode, [label]: instrument.name, ...indexRow(instrument, at, newYorkIso) }] : [];
  });
  return pollReply(at, rows);
}

/** FX, oil and yields name their change `fluctuations`. */
function rateRow(instrument: Instrument, date: IsoDate, at: number, places: number): Json {
  const base = instrument.closeOn(instrument.calendar.before(date));
  const price = instrument.barOn(date, at)?.close ?? base;
  return {
    closePrice: grouped(price, places),
    fluctuations: grouped(price - base, places),
    fluctuationsRatio: grouped(percentChange(base, price), 2),
    fluctuationsType: direction(base, price),
  };
}

function liveRate({ world, at, name }: Call, stamp: typeof seoulIso): Json {
  const instrument = found(world.instruments[name]);
  const date = instrument.calendar.current(at);
  return {
    reutersCode: name,
    name: instrument.name,
    ...rateRow(instrument, date, at, 2),
    ...status(instrument, date, at, stamp),
  };
}

export const exchangeRate = (call: Call): Json => ({ exchangeInfo: liveRate(call, seoulIso) });

/** Over a weekend oil has no status. */
export function energyQuotes(call: Call): Json {
  const row = liveRate(call, chicagoIso);
  return pollReply(call.at, [row.marketStatus === 'CLOSE' ? { ...row, marketStatus: null } : row]);
}

export function ratePrices({ world, at, query }: Call): Json {
  const instrument = found(world.instruments[query.get('reutersCode') ?? '']);
  const category = query.get('category');
  const [from, to] = pageBounds(query, 60);
  const current = instrument.calendar.current(at);
  // Oil's table has settled sessions alone.
  const newest =
    category === 'energy' && at < instrument.hours(current)[1] ? instrument.calendar.before(current) : current;
  const dates = instrument.calendar.back(newest, to).slice(from);
  const result = dates.map((date) => {
    const struck = Math.min(at, instrument.hours(date)[1]);
    const stamps: Record<string, string> = {
      exchange: date,
      energy: chicagoIso(date, struck),
      bond: kstIso(struck),
      domesticInterest: `${date}T00:00:00+09:00`,
    };
    const places = category === 'bond' ? 4 : category === 'domesticInterest' ? 3 : 2;
    return { localTradedAt: found(stamps[category ?? '']), ...rateRow(instrument, date, at, places) };
  });
  return { isSuccess: true, detailCode: '', message: '', result };
}

/** Newest first. The running session is left out, and the one just ended comes hours late. */
export function usIndexPrices({ world, at, name, query }: Call): Json[] {
  const instrument = found(world.instruments[name]);
  const { calendar, hours } = instrument;
  const current = calendar.current(at);
  const newest = at >= hours(current)[1] + US_HISTORY_LAG ? current : calendar.before(current);
  const [from, to] = pageBounds(query, 60);
  return calendar
    .back(newest, to)
    .slice(from)
    .map((date) => {
      const fields = priceFields(instrument.closeOn(calendar.before(date)), instrument.barOn(date, at), 2);
      const texts = Object.entries(fields).filter(([key]) => !key.endsWith('Raw'));
      return { worldIndexSymbol: name, localTradedAt: newYorkIso(date, hours(date)[1]), ...Object.fromEntries(texts) };
    });
}

/** Oldest first. A Korean index has today's unfinished bar; a US one lags like its price table. */
export function dailyBars({ world, at, name, query }: Call): Json[] {
  const instrument = found(world.instruments[name]);
  const [from, to] = chartBounds(query).map((bound) => bound.slice(0, 8)) as [string, string];
  return instrument.calendar
    .back(instrument.calendar.current(at), CHART_DAYS)
    .reverse()
    .flatMap((date) => {
      const localDate = compactDate(date);
      const isPublished = name.startsWith('KOS') || at >= instrument.hours(date)[1] + US_HISTORY_LAG;
      const bar = isPublished && localDate >= from && localDate <= to && instrument.barOn(date, at);
      if (!bar) return [];
      const { close: closePrice, open: openPrice, high: highPrice, low: lowPrice } = bar;
      const accumulatedTradingVolume = Math.round(trait(name + date, 220_000, 480_000));
      return [{ localDate, closePrice, openPrice, highPrice, lowPrice, accumulatedTradingVolume }];
    });
}
