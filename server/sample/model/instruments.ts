import { roundTo } from '@/domain/numbers';
import { calendarDay, HOUR, kstInstant, MINUTE, type IsoDate } from '@/domain/time';

import { createCalendar, koreanCalendar, koreanHours, newYorkInstant, remembered, type Calendar } from './days';
import { seedOf } from './noise';
import { MARKET_SEED, MARKET_SWING } from './stocks';
import { createTape, dayNumber, drift, type Bar, type Span } from './tape';

/** An index, a US stock, a rate or a commodity. */
export interface Instrument {
  name: string;
  /** Set by a bank, and not traded. */
  isPosted?: boolean;
  calendar: Calendar;
  hours(date: IsoDate): Span;
  closeOn(date: IsoDate): number;
  /** The day's bar as it stands at `at`; null before the open. */
  barOn(date: IsoDate, at: number): Bar | null;
}

interface Venue extends Pick<Instrument, 'calendar' | 'hours' | 'isPosted'> {
  /** How long nothing trades before the close. */
  auction?: number;
}

interface Course {
  anchor: number;
  swing: number;
  /** A walk that it shares with its neighbours, and that walk's usual daily move. */
  follows?: [seed: number, swing: number];
  places?: number;
}

function instrument(name: string, venue: Venue, { anchor, swing, follows = [0, 0], places = 2 }: Course): Instrument {
  const seed = seedOf(name);
  const onGrid = (value: number): number => roundTo(value, places);
  const closeOn = remembered((date): number => {
    const day = dayNumber(date);
    return onGrid(anchor * Math.exp(drift(seed, day, swing) + drift(follows[0], day, follows[1])));
  });
  function barUntil(date: IsoDate, until = venue.hours(date)[1]): Bar {
    const [span, base, close] = [venue.hours(date), closeOn(venue.calendar.before(date)), closeOn(date)];
    return createTape({ seed, span, base, close, swing: swing + follows[1], jitter: base * 0.0002, onGrid })([
      span[0],
      until,
    ]);
  }
  const wholeBar = remembered(barUntil);
  return {
    name,
    ...venue,
    closeOn,
    barOn(date, at) {
      const [opens, closes] = venue.hours(date);
      if (at < opens) return null;
      return at >= closes ? wholeBar(date) : barUntil(date, Math.min(at, closes - (venue.auction ?? 0)));
    },
  };
}

const isUsTradingDay = (date: IsoDate): boolean =>
  calendarDay(date).day() % 6 !== 0 && !/-(01-01|07-04|12-25)$/.test(date);

/** The portal resets a US row a little before the pre-market opens. */
const newYork: Venue = {
  calendar: createCalendar(isUsTradingDay, (date) => newYorkInstant(date, '03:55')),
  hours: (date) => [newYorkInstant(date, '09:30'), newYorkInstant(date, '16:00')],
};
const oilHours = (date: IsoDate): Span => [newYorkInstant(date, '17:00') - 23 * HOUR, newYorkInstant(date, '17:00')];
/** The portal resets oil's row in the hour's break between two sessions. */
const nymex: Venue = { calendar: createCalendar(isUsTradingDay, (date) => oilHours(date)[0] - HOUR), hours: oilHours };
const US = seedOf('New York');

/** By the portal's own codes. */
export function createInstruments(extraHolidays: IsoDate[]): Record<string, Instrument> {
  const seoul: Venue = { calendar: koreanCalendar(extraHolidays), hours: (date) => koreanHours(date).regular };
  const exchange: Venue = { ...seoul, auction: 10 * MINUTE };
  /** The bank's rate runs through the night, still measured from the same close. */
  const bank: Venue = {
    isPosted: true,
    calendar: koreanCalendar(extraHolidays, '08:30'),
    hours: (date) => [kstInstant(date, '08:30'), kstInstant(date, '08:30') + 22.5 * HOUR],
  };
  const bonds: Venue = { ...seoul, calendar: koreanCalendar(extraHolidays, '10:00') };
  /** Fixed once a day, and a day behind the treasuries until the evening. */
  const fixing: Venue = { ...seoul, calendar: koreanCalendar(extraHolidays, '18:00') };
  const rate = (anchor: number): Course => ({ anchor, swing: 0.002, follows: [seedOf('rates'), 0.006], places: 3 });

  return {
    KOSPI: instrument('코스피', exchange, { anchor: 5_400, swing: 0, follows: [MARKET_SEED, MARKET_SWING] }),
    KOSDAQ: instrument('코스닥', exchange, { anchor: 940, swing: 0.006, follows: [MARKET_SEED, MARKET_SWING] }),
    '.INX': instrument('S&P 500', newYork, { anchor: 7_300, swing: 0.001, follows: [US, 0.007] }),
    '.IXIC': instrument('나스닥 종합', newYork, { anchor: 24_100, swing: 0.004, follows: [US, 0.009] }),
    '.DJI': instrument('다우존스', newYork, { anchor: 49_800, swing: 0.003, follows: [US, 0.005] }),
    '.SOX': instrument('필라델피아 반도체', newYork, { anchor: 8_900, swing: 0.007, follows: [US, 0.014] }),
    'NVDA.O': instrument('엔비디아', newYork, { anchor: 205, swing: 0.01, follows: [US, 0.016] }),
    'MU.O': instrument('마이크론 테크놀로지', newYork, { anchor: 420, swing: 0.014, follows: [US, 0.018] }),
    FX_USDKRW: instrument('미국 USD', bank, { anchor: 1_385, swing: 0.003, places: 1 }),
    CLcv1: instrument('WTI', nymex, { anchor: 82, swing: 0.008 }),
    'KR2YT=RR': instrument('한국 국채 2년', bonds, rate(3.3)),
    'KR3YT=RR': instrument('한국 국채 3년', bonds, rate(3.42)),
    'KR10YT=RR': instrument('한국 국채 10년', bonds, rate(3.78)),
    KFIA103009: instrument('회사채 (3년)', fixing, rate(4.05)),
  };
}
