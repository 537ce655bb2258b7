import type { Stock } from '@/domain/contract';
import { clamp } from '@/domain/numbers';
import { MINUTE, SECOND, type IsoDate } from '@/domain/time';

import { koreanHours, type Calendar } from './days';
import { seedOf, trait } from './noise';
import { createTape, dayNumber, drift, elapsed, joinBars, type Bar, type Span, type TapePlan } from './tape';

/** Something unusual that happens to a stock on a trading day. A halt and thin trading last from that day on. */
export interface Scenario {
  kind: 'halted' | 'paused' | 'thin' | 'limit-up' | 'limit-down' | 'split' | 'first-day';
  on: IsoDate;
}

export interface SampleStock extends Stock {
  isEtf: boolean;
  onNxt: boolean;
  /** The price that it wanders around. */
  anchor: number;
  /** A usual day's traded value, in won. */
  turnover: number;
}

export interface Trades extends Bar {
  volume: number;
}

/** One stock's trading day. */
export interface StockDay {
  date: IsoDate;
  base: number;
  limits: [down: number, up: number];
  halted: boolean;
  pause: Span | null;
  /** When KRX and NXT trade it. */
  krx: Span[];
  nxt: Span[];
  /** Null when nothing has traded in `spans` by `at`. */
  trades(spans: Span[], at: number, venue?: 'NXT'): Trades | null;
}

export const MARKET_SEED = seedOf('KOSPI');
export const MARKET_SWING = 0.008;
const SPLIT_RATIO = 5;
/** From the open: 11:00 to 11:20 on a usual day. */
const PAUSE = [120 * MINUTE, 140 * MINUTE] as const;
const THIN_TRADE_EVERY = 37 * MINUTE;
const TICKS = [
  [2_000, 1],
  [5_000, 5],
  [20_000, 10],
  [50_000, 50],
  [200_000, 100],
  [500_000, 500],
] as const;

export function tickSize(price: number, isEtf: boolean): number {
  const tick = TICKS.find(([below]) => price < below)?.[1] ?? 1_000;
  return isEtf ? Math.min(tick, 5) : tick;
}

function onTick({ isEtf }: SampleStock, price: number, round = Math.round): number {
  const tick = tickSize(price, isEtf);
  return round(price / tick) * tick;
}

/** Where the stock would close on a day, had nothing unusual happened. It follows the market in part. */
export function usualLevel({ code, anchor, isEtf }: SampleStock, day: number): number {
  return anchor * Math.exp(drift(MARKET_SEED, day, MARKET_SWING) + drift(seedOf(code), day, isEtf ? 0.003 : 0.012));
}

export interface Exchange {
  calendar: Calendar;
  scenarios: Record<string, Scenario>;
}

function limitsOf(stock: SampleStock, base: number): StockDay['limits'] {
  return [onTick(stock, base * 0.7, Math.ceil), onTick(stock, base * 1.3, Math.floor)];
}

function regularClose(exchange: Exchange, stock: SampleStock, date: IsoDate): number {
  const level = usualLevel(stock, dayNumber(date));
  const scenario = exchange.scenarios[stock.code];
  if (!scenario || ['first-day', 'paused', 'thin'].includes(scenario.kind)) return onTick(stock, level);
  if (date < scenario.on) return onTick(stock, level * (scenario.kind === 'split' ? SPLIT_RATIO : 1));
  if (scenario.kind === 'split') return onTick(stock, level);

  const before = regularClose(exchange, stock, exchange.calendar.before(scenario.on));
  if (scenario.kind === 'halted') return before;
  const limit = limitsOf(stock, before)[scenario.kind === 'limit-up' ? 1 : 0];
  return onTick(stock, (limit * level) / usualLevel(stock, dayNumber(scenario.on)));
}

function thinned([from, to]: Span): Span[] {
  return Array.from({ length: Math.floor((to - from) / THIN_TRADE_EVERY) }, (_, index) => {
    const at = from + (index + 1) * THIN_TRADE_EVERY;
    return [at, at + SECOND];
  });
}

/** Null before the stock's first listing day. */
export function stockDay(exchange: Exchange, stock: SampleStock, date: IsoDate): StockDay | null {
  const scenario = exchange.scenarios[stock.code];
  if (scenario?.kind === 'first-day' && date < scenario.on) return null;
  const event = scenario?.on === date ? scenario.kind : null;
  const halted = scenario?.kind === 'halted' && date >= scenario.on;

  const previous = regularClose(exchange, stock, exchange.calendar.before(date));
  const base = event === 'split' ? onTick(stock, previous / SPLIT_RATIO) : previous;
  const close = regularClose(exchange, stock, date);
  const limits = limitsOf(stock, base);
  const { pre, regular, after } = koreanHours(date);
  const [opens, closes] = regular;
  const continuous: Span = [opens, closes - 10 * MINUTE];
  const locked = event === 'limit-up' || event === 'limit-down';
  const isThin = scenario?.kind === 'thin' && date >= scenario.on;
  const pause: Span | null = event === 'paused' ? [opens + PAUSE[0], opens + PAUSE[1]] : null;

  function tradedParts([from, to]: Span): Span[] {
    if (isThin && from < to) return thinned([from, to]);
    if (!pause || from > pause[0] || to < pause[1]) return [[from, to]];
    return [
      [from, pause[0] - 1],
      [pause[1], to],
    ];
  }

  const plan: TapePlan = {
    seed: seedOf(stock.code),
    span: [pre?.[0] ?? opens, closes],
    base,
    close,
    swing: stock.isEtf ? 0.008 : 0.015,
    jitter: tickSize(base, stock.isEtf) * 2.4,
    onGrid: (price) => (locked ? close : clamp(onTick(stock, price), ...limits)),
  };
  const sharesAMinute = (stock.turnover * trait(stock.code + date, 0.6, 1.5)) / base / 380;
  /** Thin outside the regular session. The closing auction counts as twenty minutes. */
  const volumeOf = ([from, to]: Span): number =>
    from === closes ? 20 : ((to - from) / MINUTE) * (from >= opens && from < closes ? 1 : 0.06);

  return {
    date,
    base,
    limits,
    halted,
    pause,
    krx: [
      continuous,
      [closes, closes] as Span,
      ...(stock.isEtf ? [] : [[closes + 30 * MINUTE, after[1]] as Span]),
    ].flatMap(tradedParts),
    // NXT's main session starts half a minute late, so the two venues open at different prices.
    nxt:
      stock.onNxt && !isThin
        ? [...(pre ? [pre] : []), [opens + MINUTE / 2, continuous[1]] as Span, after].flatMap(tradedParts)
        : [],
    trades(spans, at, venue) {
      const past = halted ? [] : elapsed(spans, at);
      const bar = joinBars(past.map(createTape({ ...plan, venue: venue ? 1 : 0 })));
      const minutes = past.reduce((sum, span) => sum + volumeOf(span), 0);
      return bar && { ...bar, volume: Math.max(1, Math.round(minutes * sharesAMinute)) };
    },
  };
}
