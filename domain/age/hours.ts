import { regularWindow, tradingWindows } from '@/domain/market';
import { calendarDay, DAY, HOUR, kstDate, kstInstant, MINUTE, shiftDate, type IsoDate } from '@/domain/time';

/** Includes its start and not its end. */
export interface Hours {
  start: number;
  end: number;
}

/** Daylight time runs from the second Sunday of March to the first Sunday of November. */
export function newYorkBehindSeoul(date: IsoDate): number {
  const sunday = shiftDate(date, -calendarDay(date).day()).slice(5);
  return (sunday >= '03-08' && sunday < '11-01' ? 13 : 14) * HOUR;
}

const inNewYork = (date: IsoDate, time: string): number => kstInstant(date, time) + newYorkBehindSeoul(date);

/** Holidays abroad count as trading days, which errs towards "Delayed". */
function onWeekday(date: IsoDate, start: number, length: number): Hours[] {
  return calendarDay(date).day() % 6 === 0 ? [] : [{ start, end: start + length }];
}

function fromTheBell(date: IsoDate, until?: string): Hours[] {
  const regular = regularWindow(date);
  return regular ? [{ start: regular.start, end: until ? kstInstant(date, until) : regular.end }] : [];
}

/** When each market's figures can change, on one of its own dates. */
const HOURS = {
  stocks: tradingWindows,
  korea: (date) => fromTheBell(date),
  netBuying: (date) => fromTheBell(date, '20:00'),
  // The corporate yield is fixed in the evening.
  bonds: (date) => fromTheBell(date, '18:00'),
  us: (date) => onWeekday(date, inNewYork(date, '09:30'), 6 * HOUR + 30 * MINUTE),
  oil: (date) => onWeekday(date, inNewYork(date, '18:00') - DAY, 23 * HOUR),
  // The bank posts its rate through the night.
  fx: (date) => onWeekday(date, kstInstant(date, '08:00'), DAY),
  news: (date) => [{ start: kstInstant(date), end: kstInstant(date) + DAY }],
} satisfies Record<string, (date: IsoDate) => Hours[]>;

export type MarketName = keyof typeof HOURS;

export type DatedHours = Hours & { date: IsoDate };

const REMEMBERED_DAYS = 256;
const remembered = new Map<string, DatedHours[]>();

/** Every request and every row asks about the same few days. */
function sessionsOn(market: MarketName, date: IsoDate): DatedHours[] {
  let sessions = remembered.get(market + date);
  if (!sessions) {
    if (remembered.size === REMEMBERED_DAYS) remembered.clear();
    sessions = HOURS[market](date).map(({ start, end }) => ({ date, start, end }));
    remembered.set(market + date, sessions);
  }
  return sessions;
}

function findHours(market: MarketName, at: number): DatedHours {
  for (let day = at - DAY; ; day += DAY) {
    const hours = sessionsOn(market, kstDate(day)).find(({ end }) => end > at);
    if (hours) return hours;
  }
}

const lastFound: Partial<Record<MarketName, { from: number; hours: DatedHours }>> = {};

/** The market's session that is running at `at`, or else its next one. Each row asks, so the answer is reused. */
export function hoursFrom(market: MarketName, at: number): DatedHours {
  const last = lastFound[market];
  if (last && last.from <= at && at < last.hours.end) return last.hours;
  const hours = findHours(market, at);
  lastFound[market] = { from: Math.min(at, hours.start), hours };
  return hours;
}

/** The market's latest session that had begun by `at`. */
export function latestHours(market: MarketName, at: number): DatedHours {
  for (let day = at; ; day -= DAY) {
    const begun = sessionsOn(market, kstDate(day)).filter(({ start }) => start <= at);
    if (begun.length > 0) return begun.at(-1)!;
  }
}

/** The date of the market's latest session that had ended by `at`. */
export function lastEnded(market: MarketName, at: number): IsoDate {
  const { date, start, end } = latestHours(market, at);
  return at < end ? latestHours(market, start - 1).date : date;
}

/** From the first open to the last close of one of the market's own dates. */
export function hoursOn(market: MarketName, date: IsoDate): Hours | undefined {
  const all = sessionsOn(market, date);
  return all[0] && { start: all[0].start, end: all.at(-1)!.end };
}
