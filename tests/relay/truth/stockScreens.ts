import { seriesStatus } from '@/domain/chart';
import { endLineAt } from '@/domain/intraday';
import { nextTradingDay, phaseAt, regularWindow } from '@/domain/market';
import { pivotBasisDate, pivotLevels } from '@/domain/pivots';
import { nextQuoteRefresh } from '@/domain/refresh';
import { HOUR, kstDate, kstInstant, MINUTE, SECOND } from '@/domain/time';
import { presentStockFlows } from '@/presenters/flows';
import { formatChange, formatNumber } from '@/presenters/format';
import { presentLine } from '@/presenters/intraday';
import { presentLadder } from '@/presenters/ladder';
import { presentQuote } from '@/presenters/quote';
import { presentRow } from '@/presenters/snapshot';
import { SAMPLE_STOCKS } from '@/server/sample';

export const STOCKS = [SAMPLE_STOCKS.nxt, SAMPLE_STOCKS.krxOnly, SAMPLE_STOCKS.etf];
const ofList = (route) => `/${route}?codes=${STOCKS.map(({ code }) => code).join()}`;
export const QUOTES = ofList('quote');
const [PIVOTS, LINES, FLOWS, WIDGET] = ['pivots', 'intraday', 'stock-flows', 'widget'].map(ofList);
const CHART = `/series?symbol=${STOCKS[0].code}&period=1M`;

export const rowOf = (rows, code) => rows?.find((row) => row.code === code);
/** The last phone's turn, and a second for the reply. */
export const nextQuoteAsk = (now) => nextQuoteRefresh(now, 0.999) + SECOND;

/** Rows that froze overnight look like a holiday, which the app must follow. They show as closed, with their date. */
const frozeOvernight = (since) => phaseAt(since).session === 'CLOSED' && phaseAt(since).latest.session === 'AFTER';
export const quoteLimits = (now, within = 91 * SECOND) => ({
  within,
  hides: (source, since) => source === 'quotes' && (now - since <= within + 2 * MINUTE || frozeOvernight(since)),
});

function priceAt(truth, { code, venue }, at) {
  const date = truth.calendar.current(at);
  const base = truth.base(code, date);
  const price = truth.trades(code, date, venue, at)?.close ?? base;
  return { price, change: price - base };
}

const eachStock = (paths, figures) => ({
  paths: [QUOTES, ...paths],
  nextAsk: nextQuoteAsk,
  figures: (replies, now, truth, askedAt) =>
    STOCKS.flatMap((stock) => {
      const quote = rowOf(replies[QUOTES], stock.code);
      const shown = quote ? figures({ ...stock, stock, quote, replies, now, truth, askedAt }) : { shown: null };
      return [shown].flat().map((figure) => ({ ...figure, name: `${stock.code} ${figure.name ?? ''}` }));
    }),
});

/** A widget's row carries its own future. */
function widgetFigure(row, { code, now, truth }, within) {
  const look = row?.looks.findLast(({ from }) => from <= now);
  const onEither = (at) => ['NXT', 'KRX'].map((venue) => formatNumber(priceAt(truth, { code, venue }, at).price));
  // It shows its time, so the last session's price is true until the next one opens.
  const sinceClose = (at) => (phaseAt(at).session === 'CLOSED' ? [at, phaseAt(at).start] : [at]);
  const truthAt = (at) =>
    sinceClose(at)
      .flatMap(onEither)
      .find((price) => price === look.price) ?? onEither(at);
  return { shown: look?.price ?? null, late: look?.delayed, truth: truthAt, ...quoteLimits(now, within) };
}

export const STOCK_SCREENS = {
  quote: eachStock([], ({ stock, quote, now, truth }) => {
    const { price, change, delayed } = presentQuote(stock, quote, now, 'en');
    const truthAt = (at) => [
      formatNumber(priceAt(truth, quote, at).price),
      formatChange(priceAt(truth, quote, at).change),
    ];
    const live = { shown: [price, change], late: delayed, truth: truthAt, ...quoteLimits(now) };
    const close = () => truth.regular(stock.code, quote.asOf.slice(0, 10)).close;
    return quote.regularClose === null
      ? live
      : [live, { name: 'official close', shown: quote.regularClose, truth: close }];
  }),

  ladder: eachStock([PIVOTS], ({ code, quote, replies, now, truth, askedAt }) => {
    const pivot = rowOf(replies[PIVOTS], code);
    const { rungs, place } = presentLadder(
      { ladder: pivot && { ...pivot, askedAt: askedAt[PIVOTS] }, failing: false },
      quote,
      now,
      'en',
    );
    if (rungs.length === 0) return { shown: null };
    const levels = pivotLevels(truth.regular(code, pivot.basisDate), 0);
    // Until the next day's trading, the price is still that of the session which the last ladder was for.
    const basisAt = (at) =>
      pivot.basisDate === truth.calendar.before(truth.calendar.current(at)) ? pivot.basisDate : pivotBasisDate(at);
    const late = presentQuote({ code }, quote, now, 'en').delayed;
    return [
      {
        shown: rungs.map(({ value }) => value),
        truth: () => rungs.map(({ label }) => formatNumber(levels[label.toLowerCase()])),
      },
      { name: 'zone’s basis', shown: place && pivot.basisDate, late, truth: basisAt, ...quoteLimits(now) },
    ];
  }),

  line: eachStock([LINES], ({ code, quote, replies, truth }) => {
    const held = rowOf(replies[LINES], code);
    if (!held) return { shown: null };
    const line = presentLine(held, quote);
    return (line?.points ?? []).map(({ time, price }) => {
      const minute = kstInstant(line.date, time);
      const venue = { PRE: 'NXT', REGULAR: 'KRX', AFTER: endLineAt(held, quote).eveningVenue }[
        phaseAt(minute).latest.session
      ];
      // A point is its minute's last trade, or a quote of that minute.
      const frozen = truth.freezes.map(({ from }) => from).filter((at) => at >= minute - 2 * MINUTE);
      const quoted = [...truth.looks.filter((at) => at >= minute), ...frozen].filter((at) => at < minute + MINUTE);
      const prices = [minute + MINUTE - 1, minute + MINUTE, ...quoted].map(
        (at) => truth.trades(code, line.date, venue, at)?.close,
      );
      return { name: `${line.date} ${time}`, shown: price, truth: () => (prices.includes(price) ? price : prices[0]) };
    });
  }),

  widget: {
    ...eachStock([WIDGET], (view) => widgetFigure(rowOf(view.replies[WIDGET]?.rows, view.code), view, 35 * MINUTE)),
    // One that the system has not reloaded by a session's boundary is behind, and is meant to say so.
    nextAsk: (now) => Math.min(now + 15 * MINUTE, phaseAt(now).end - 1),
  },

  'live card': eachStock([], (view) => {
    const input = {
      surface: 'card',
      quotes: { [view.code]: view.quote },
      sample: false,
      now: view.now,
      language: 'en',
    };
    return widgetFigure(presentRow(view.stock, input), view);
  }),

  'stock flows': eachStock([FLOWS], ({ code, stock, replies, now, truth }) => {
    const flows = rowOf(replies[FLOWS], code);
    const [{ value, age }] = presentStockFlows(
      { stocks: [{ ...stock, flows }], investor: 'foreignNet', sessions: [] },
      now,
      'en',
    ).figures;
    const total = () => truth.foreignShares(code, flows.days.at(-1).date).reduce((sum, shares) => sum + shares);
    return { shown: value, late: age.state === 'LATE', truth: total };
  }),

  'stock chart': eachStock([CHART], ({ code, quote, replies, now, truth }) => {
    const series = replies[CHART];
    if (series?.symbol !== code) return series ? [] : { shown: null };
    const late = seriesStatus(series, now).status === 'DELAYED';
    const { date, value } = series.points.at(-1);
    const limits = quoteLimits(now, 2 * MINUTE);
    // Nothing can check the last evening's bar until the next day's is due.
    const isUnchecked = (since) => now < regularWindow(nextTradingDay(kstDate(since))).start + 5 * MINUTE;
    const hides = (source, since) => (source === 'stockBars' ? isUnchecked(since) : limits.hides(source, since));
    const lastAt = (at) => ['NXT', 'KRX'].map((venue) => truth.trades(quote.code, date, venue, at)?.close);
    return [
      ...series.points.slice(0, -1).map((point) => ({
        name: point.date,
        shown: point.value,
        late,
        hides,
        within: HOUR,
        truth: (at) => truth.dailyClose(code, point.date, at),
      })),
      {
        name: `${date}, last`,
        shown: value,
        late,
        truth: (at) => (lastAt(at).includes(value) ? value : lastAt(at)),
        ...limits,
        hides,
      },
    ];
  }),
};
