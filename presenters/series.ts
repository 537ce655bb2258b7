import { extremesOf, newYorkBehindSeoul, tradesInNewYork, type SeriesStatus } from '@/domain/chart';
import type { IndexSeries, Language, SeriesPeriod, SeriesPoint } from '@/domain/contract';
import { percentChange, roundTo } from '@/domain/numbers';
import { cutPeriod } from '@/domain/series';
import { formatKst, kstDate } from '@/domain/time';
import { chartMessages } from '@/locales/chart';
import { quoteMessages } from '@/locales/quote';

import { formatDayFrom, formatFullDay } from './chartDates';
import { directionOf, formatChange, formatNumber, formatSignedPercent, type Direction } from './format';

const PLACES = 2;

/** One day of a line, measured from the period's start. */
export interface DayText {
  day: string;
  shortDay: string;
  value: string;
  change: string;
  changePct: string;
  direction: Direction;
  spoken: string;
}

/** One instrument over one period, as finished text. */
export interface LineText {
  points: SeriesPoint[];
  name: string;
  /** Null for an index. */
  unit: string | null;
  /** What the change is measured from: `since 6/30`. */
  since: string;
  start: string;
  high: string;
  low: string;
  /** Of the whole period. */
  direction: Direction;
  summary: string;
  read: (index: number) => DayText;
}

/** Null when the series has no points. */
export function presentLine(series: IndexSeries, period: SeriesPeriod, language: Language): LineText | null {
  const t = chartMessages[language];
  const points = cutPeriod(series.points, period);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const unit = series.symbol === 'USDKRW' ? t.wonPerDollar : null;
  const read = (index: number): DayText => {
    const point = points[index]!;
    // A lone point has nothing to be compared with, which is not the same as no change.
    const change = points.length > 1 ? roundTo(point.value - first.value, PLACES) : null;
    const percent = change !== null && first.value > 0 ? percentChange(first.value, point.value) : null;
    const text = {
      day: formatFullDay(point.date, language),
      shortDay: formatDayFrom(point.date, last.date, language),
      value: formatNumber(point.value, PLACES),
      change: formatChange(change, PLACES),
      changePct: formatSignedPercent(percent),
      direction: directionOf(change),
    };
    const moved = percent !== null && `${quoteMessages[language].moved[text.direction]} ${text.changePct}`;
    return {
      ...text,
      spoken: [text.day, unit ? `${text.value} ${unit}` : text.value, moved].filter(Boolean).join(', '),
    };
  };

  const extremes = extremesOf(points);
  const [start, high, low, end] = [read(0), read(extremes.high), read(extremes.low), read(points.length - 1)];
  const name = t.symbols[series.symbol];
  const landmarks = [
    [t.start, start],
    [t.high, high],
    [t.low, low],
  ] as const;
  return {
    points,
    name,
    unit,
    since: points.length > 1 ? t.since(start.shortDay) : t.nothingEarlier,
    start: start.value,
    high: high.value,
    low: low.value,
    direction: end.direction,
    summary: [
      t.chartOf(`${name} ${t.spokenPeriods[period]}`),
      end.spoken,
      ...landmarks.map(([label, { value, day }]) => `${label} ${value}, ${day}`),
    ].join('. '),
    read,
  };
}

/** When the last value was struck, and how far it can be trusted. */
export interface StampText {
  time: string;
  status: SeriesStatus;
  statusLabel: string | null;
}

/** The time is the exchange's own, like the chart's dates. Without a time from the source, it is only the date. */
export function presentStamp(series: IndexSeries, status: SeriesStatus, now: number, language: Language): StampText {
  const [t, words] = [chartMessages[language], quoteMessages[language]];
  const statusLabel = { OPEN: t.open, QUIET: null, CLOSED: words.session.CLOSED, DELAYED: words.delayed }[status];
  const lastDate = series.points.at(-1)?.date ?? kstDate(now);
  if (series.asOf === null) return { time: formatDayFrom(lastDate, kstDate(now), language), status, statusLabel };

  const inNewYork = tradesInNewYork(series.symbol);
  const local = Date.parse(series.asOf) - (inNewYork ? newYorkBehindSeoul(lastDate) : 0);
  const time = `${formatDayFrom(kstDate(local), kstDate(now), language)} ${formatKst(local, 'HH:mm')}`;
  return { time: inNewYork ? t.newYorkTime(time) : t.seoulTime(time), status, statusLabel };
}
