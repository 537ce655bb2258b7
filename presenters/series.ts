import { newYorkBehindSeoul } from '@/domain/age';
import { extremesOf, seriesKind, type SeriesStatus } from '@/domain/chart';
import { isIndexSymbol, type IndexSeries, type Language, type SeriesPeriod, type SeriesPoint } from '@/domain/contract';
import { percentChange, roundTo } from '@/domain/numbers';
import { cutPeriod, periodStart } from '@/domain/series';
import { formatKst, kstDate } from '@/domain/time';
import { chartMessages } from '@/locales/chart';
import { commonMessages } from '@/locales/common';
import { quoteMessages } from '@/locales/quote';

import { formatDayFrom, formatFullDay } from './chartDates';
import { directionOf, formatChange, formatNumber, formatSignedPercent, type Direction } from './format';

export interface MoveText {
  change: string;
  changePct: string;
  direction: Direction;
}

/** One day of a line, measured from the period's start. */
export interface DayText extends MoveText {
  day: string;
  shortDay: string;
  value: string;
  /** What the change is measured from: `since 6/30`. */
  since: string;
  spoken: string;
}

/** One instrument over one period, as finished text. */
export interface LineText {
  points: SeriesPoint[];
  name: string;
  /** Null for an index. */
  unit: string | null;
  /** The last value's move on its own day. */
  dayMove: MoveText;
  /** What the points are. */
  basis: string;
  start: string;
  high: string;
  low: string;
  /** Of the whole period. */
  direction: Direction;
  summary: string;
  read: (index: number) => DayText;
}

function presentMove(change: number | null, percent: number | null, places: number): MoveText {
  return {
    change: formatChange(change, places),
    changePct: formatSignedPercent(percent),
    direction: directionOf(change ?? percent),
  };
}

/** Null when the series has no points. A stock's series does not carry its name. */
export function presentLine(
  series: IndexSeries,
  period: SeriesPeriod,
  language: Language,
  stockName = series.symbol,
): LineText | null {
  const t = chartMessages[language];
  const points = cutPeriod(series.points, period);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const { symbol } = series;
  const [name, places, basis] = isIndexSymbol(symbol)
    ? [t.symbols[symbol], 2, t.closes]
    : [stockName, 0, t.stockCloses];
  const unit = symbol === 'USDKRW' ? t.wonPerDollar : isIndexSymbol(symbol) ? null : t.won;
  const spokenMove = ({ direction, changePct }: MoveText): string =>
    `${quoteMessages[language].moved[direction]} ${changePct}`;
  const firstDay = formatDayFrom(first.date, last.date, language);
  const sinceFirst = points.length > 1 ? t.since(firstDay) : t.nothingEarlier;
  // A new listing has less than the period.
  const sinceStart =
    first.date <= periodStart(last.date, period) ? t.sincePeriod(firstDay, t.periods[period]) : sinceFirst;

  const read = (index: number): DayText => {
    const point = points[index]!;
    // A lone point has nothing to be compared with, which is not the same as no change.
    const change = points.length > 1 ? roundTo(point.value - first.value, places) : null;
    const percent = change !== null && first.value > 0 ? percentChange(first.value, point.value) : null;
    const text = {
      day: formatFullDay(point.date, language),
      shortDay: formatDayFrom(point.date, last.date, language),
      value: formatNumber(point.value, places),
      since: point === last ? sinceStart : sinceFirst,
      ...presentMove(change, percent, places),
    };
    const moved = percent !== null && spokenMove(text);
    return {
      ...text,
      spoken: [text.day, unit ? `${text.value} ${unit}` : text.value, moved].filter(Boolean).join(', '),
    };
  };

  const extremes = extremesOf(points);
  const [start, high, low, end] = [read(0), read(extremes.high), read(extremes.low), read(points.length - 1)];
  const dayMove = presentMove(series.change, series.changePct, places);
  const landmarks = [
    [t.start, start],
    [t.high, high],
    [t.low, low],
  ] as const;
  return {
    points,
    name,
    unit,
    dayMove,
    basis,
    start: start.value,
    high: high.value,
    low: low.value,
    direction: end.direction,
    summary: [
      t.chartOf(`${name} ${t.spokenPeriods[period]}`),
      ...(series.changePct === null ? [] : [t.spokenDayMove(spokenMove(dayMove))]),
      end.spoken,
      ...landmarks.map(([label, { value, day }]) => `${label} ${value}, ${day}`),
    ].join('. '),
    read,
  };
}

/** When the last value was struck, and how far it can be trusted. */
export interface StampText {
  time: string;
  /** Names the day of `dayMove`. */
  day: string;
  status: SeriesStatus;
  statusLabel: string | null;
}

/** The time is the exchange's own, like the chart's dates. Without a time from the source, it is only the date. */
export function presentStamp(series: IndexSeries, status: SeriesStatus, now: number, language: Language): StampText {
  const [t, words] = [chartMessages[language], quoteMessages[language]];
  const statusLabel = {
    OPEN: t.open,
    QUIET: null,
    CLOSED: words.session.CLOSED,
    DELAYED: commonMessages[language].delayed,
  }[status];
  const lastDate = series.points.at(-1)?.date ?? kstDate(now);
  const lastDay = formatDayFrom(lastDate, kstDate(now), language);
  const day = lastDate === kstDate(now) ? t.today : t.onDay(lastDay);
  if (series.asOf === null) return { time: lastDay, day, status, statusLabel };

  const inNewYork = seriesKind(series.symbol) === 'us';
  const local = Date.parse(series.asOf) - (inNewYork ? newYorkBehindSeoul(lastDate) : 0);
  const time = `${formatDayFrom(kstDate(local), kstDate(now), language)} ${formatKst(local, 'HH:mm')}`;
  return { time: inNewYork ? t.newYorkTime(time) : t.seoulTime(time), day, status, statusLabel };
}
