import { seriesStatus } from '@/domain/chart';
import { INDEX_SYMBOLS } from '@/domain/contract';
import { kospiScore, relativeStrength } from '@/domain/indicators';
import { regularWindow, sessionAt } from '@/domain/market';
import { percentChange, roundTo } from '@/domain/numbers';
import { LEVELS, pivotLevels } from '@/domain/pivots';
import { kstDate, MINUTE, SECOND } from '@/domain/time';
import { presentFlows } from '@/presenters/flows';
import { formatNumber, formatSignedPercent } from '@/presenters/format';
import { presentIndex } from '@/presenters/indices';
import { presentToday } from '@/presenters/today';

import { nextQuoteAsk, quoteLimits, QUOTES, rowOf, STOCKS } from './stockScreens';

const CODES = { KOSPI: 'KOSPI', KOSDAQ: 'KOSDAQ', SP500: '.INX', NASDAQ: '.IXIC', DOW: '.DJI', USDKRW: 'FX_USDKRW' };
const MARKETS = ['KOSPI', 'KOSDAQ'];
const [chartOf, flowsOf] = [(symbol) => `/series?symbol=${symbol}&period=1M`, (market) => `/flows?market=${market}`];

/** For how many minutes each source can stand still and pass for a quiet market. */
const KOREA = { koreanIndices: 1, indexBars: 2 };
const LULLS = {
  ...{ KOSPI: KOREA, KOSDAQ: KOREA, crowding: { ...KOREA, turnover: 3 }, flows: { flows: 10, trend: 10 } },
  ...{ FX_USDKRW: { fx: 15 }, CLcv1: { oil: 30 }, 'NVDA.O': { usStocks: 2 }, 'MU.O': { usStocks: 2 } },
};

/** Minutes of two instants' distance in which that figure had to move: the rest are its market's closed or quiet hours. */
function busyMinutes(isBusy, since, now) {
  let minutes = 0;
  for (let at = since; at < now && minutes < 60; at += MINUTE) minutes += Number(isBusy(at));
  return minutes;
}

function limits(name, now, truth) {
  const within = (name === 'flows' ? 3 : 2) * MINUTE + SECOND;
  const lulls = LULLS[name] ?? { usIndices: 2 };
  const isKorean = !truth.isAbroad(name);
  return {
    within,
    // A Korean source that froze while the market was closed looks like a holiday. Its figure keeps its date.
    hides: (source, since, from) =>
      source in lulls &&
      ((isKorean && sessionAt(from) !== 'REGULAR') ||
        busyMinutes((at) => truth.isBusy(name, at), since, now - within) <= lulls[source] + 1),
  };
}

const figureOf = ({ label, value, age }, truth, rest = {}) => ({
  name: label,
  shown: value,
  late: age.state === 'LATE',
  truth,
  ...rest,
});
const nextAsk = (now) => now + MINUTE + SECOND;

function todayFigures(replies, now, truth) {
  const brief = replies['/today'];
  if (!brief) return [{ name: 'all', shown: null }];
  const { market, signal, semi, overnight, pivots, gauges } = presentToday(
    { brief, indices: replies['/indices'] ?? [], stocks: [] },
    now,
    'en',
  );
  const move = (text, code, edge?) =>
    figureOf(text, (at) => truth.session(code, at, edge).pct, limits(code, now, truth));
  const moves = (texts, codes) => codes.map((code, index) => move(texts[index], code));

  const [score, ...inputs] = signal.figures;
  const [soxPct, spxPct, fxPct] = inputs.map(({ value }) => value);
  const bell = brief.openingSignal?.date === kstDate(now) && regularWindow(kstDate(now)).start;
  const atTheBell = (figure, code) => ({
    ...figure,
    ...limits(code, bell - 10 * MINUTE, truth),
    claims: bell,
    within: 12 * MINUTE,
  });
  const codes = ['.SOX', '.INX', 'FX_USDKRW'];

  function overheat(at) {
    const { date, value } = truth.session('KOSPI', at);
    return relativeStrength([
      ...truth.calendar
        .back(date, 270)
        .slice(1)
        .reverse()
        .map((day) => truth.close('KOSPI', day)),
      value,
    ]);
  }
  const levels = () => pivotLevels(truth.bar('KOSPI', brief.kospiPivot.basisDate), 2);

  return [
    ...moves(market.figures, MARKETS),
    figureOf(score, () => kospiScore({ soxPct, spxPct, fxPct })),
    {
      name: 'the score’s mark',
      shown: score.age.state === 'CURRENT',
      truth: () => inputs.every(({ age }) => age.state === 'CURRENT'),
    },
    ...moves(inputs, codes).map((figure, index) => (bell ? atTheBell(figure, codes[index]) : figure)),
    ...moves(semi.figures, ['.SOX', 'NVDA.O', 'MU.O']),
    ...moves(overnight.figures, ['.IXIC', '.DJI']),
    ...overnight.figures.slice(2, -1).map((oil) => move(oil, 'CLcv1', /settle/i.test(oil.hint) ? 1 : 0)),
    move(overnight.figures.at(-1), 'FX_USDKRW'),
    ...pivots.figures.map((text, index) => figureOf(text, () => levels()[LEVELS[index]])),
    figureOf(gauges.figures[0], overheat, limits('KOSPI', now, truth)),
    figureOf(gauges.figures[1], truth.crowding, limits('crowding', now, truth)),
  ];
}

function flowsFigures(market, flows, now, truth) {
  if (!flows) return [{ name: 'all', shown: null }];
  const { market: cards, leading } = presentFlows(flows, market, now, 'en');
  function total(at) {
    const earlier = truth.calendar.back(truth.session('KOSPI', at).date, 20).slice(1);
    return earlier.reduce(
      (sum, date) => sum + truth.wholeDayFlows(market, date).net[0],
      truth.flows(market, at).net[0],
    );
  }
  const spread = (latest, higher, lower) => () =>
    roundTo(truth.close(higher, latest.date) - truth.close(lower, latest.date), 3);
  return [
    ...['net', 'program', 'breadth'].flatMap((card) =>
      cards[card].figures.map((text, index) =>
        figureOf(text, (at) => truth.flows(market, at)[card][index], limits('flows', now, truth)),
      ),
    ),
    figureOf(cards.foreign.figures[0], total, limits('flows', now, truth)),
    figureOf(leading.figures[0], spread(flows.latestCreditSpread, 'KFIA103009', 'KR3YT=RR')),
    figureOf(leading.figures[1], spread(flows.latestRateGap, 'KR10YT=RR', 'KR2YT=RR')),
  ].map((figure) => ({ ...figure, name: `${market} ${figure.name}` }));
}

export const MARKET_SCREENS = {
  strip: {
    paths: ['/indices'],
    nextAsk,
    figures: (replies, now, truth) =>
      INDEX_SYMBOLS.map((name) => {
        const index = replies['/indices']?.find(({ symbol }) => symbol === name);
        const { value, changePct, age } = presentIndex(name, index, now, 'en');
        const asText = ({ date, value: level, pct }) => [date, formatNumber(level, 2), formatSignedPercent(pct)];
        const shown = age.state === 'GONE' ? null : [index.date, value, changePct];
        return {
          name,
          shown,
          late: age.state === 'LATE',
          truth: (at) => asText(truth.session(CODES[name], at)),
          ...limits(CODES[name], now, truth),
        };
      }),
  },

  chart: {
    paths: INDEX_SYMBOLS.map(chartOf),
    nextAsk,
    figures: (replies, now, truth) =>
      INDEX_SYMBOLS.flatMap((name) => {
        const [series, code] = [replies[chartOf(name)], CODES[name]];
        if (!series) return { name, shown: null };
        const late = seriesStatus(series, now).status === 'DELAYED';
        const closes = series.points.slice(0, -1);
        return [
          ...closes.map(({ date, value }) => ({
            name: `${name} ${date}`,
            shown: value,
            late,
            truth: () => truth.close(code, date),
          })),
          {
            name,
            shown: { ...series.points.at(-1), pct: series.changePct },
            late,
            truth: (at) => truth.session(code, at),
            ...limits(code, now, truth),
          },
        ];
      }),
  },

  Today: { paths: ['/today', '/indices'], nextAsk, figures: todayFigures },

  'my stocks': {
    paths: ['/today', QUOTES],
    nextAsk: nextQuoteAsk,
    figures(replies, now, truth) {
      const [brief, stocks] = [
        replies['/today'],
        STOCKS.map((stock) => ({ ...stock, quote: rowOf(replies[QUOTES], stock.code) })),
      ];
      const [lead, mean, kospi, ...named] = brief ? presentToday({ brief, stocks }, now, 'en').mine.figures : [];
      const change = (code) => (at) => {
        const [{ date, end }, base] = [regularWindow(brief.kospiDate), truth.base(code, brief.kospiDate)];
        return roundTo(percentChange(base, truth.trades(code, date, 'KRX', Math.min(at, end))?.close ?? base), 2);
      };
      return [
        ...(lead ? [figureOf(lead, () => roundTo(mean.value - kospi.value, 2))] : []),
        ...named.map((text) =>
          figureOf({ ...text, value: roundTo(text.value, 2) }, change(text.path.slice(-6)), quoteLimits(now)),
        ),
      ];
    },
  },

  Flows: {
    paths: MARKETS.map(flowsOf),
    nextAsk,
    figures: (replies, now, truth) =>
      MARKETS.flatMap((market) => flowsFigures(market, replies[flowsOf(market)], now, truth)),
  },
};
