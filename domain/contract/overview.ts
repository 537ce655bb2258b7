import * as z from 'zod/mini';

import { dateSchema, figure, instantSchema, orNull } from './fields';
import { pivotSchema, stockSchema } from './stocks';

const goneReasonSchema = z.enum([
  /** Its source gave none. */
  'NO_DATA',
  /** Only a value from the middle of a day that has ended was read. */
  'PART_DAY',
  /** A day of the series or the total is missing. */
  'GAP',
  /** Its inputs are of different days or times. */
  'MIXED_TIMES',
  /** The portal has cleared it until the market opens. */
  'BEFORE_OPEN',
]);
export type GoneReason = z.infer<typeof goneReasonSchema>;

/** Why a figure is null or empty, by the name of its field. With no entry, it is NO_DATA. */
const goneSchema = z.catch(z.record(z.string(), orNull(goneReasonSchema)), {});

const date = orNull(dateSchema);
/** The relay's last good read of one source. */
const readAt = orNull(instantSchema);
const directionSchema = z.enum(['UP', 'FLAT', 'DOWN']);
const semiSchema = z.object({ soxPct: figure, nvdaPct: figure, muPct: figure });

export const openingSignalSchema = z.object({
  /** The KOSPI session that it came before. */
  date: dateSchema,
  kospiScore: z.int(),
  direction: directionSchema,
  spxPct: z.number(),
  soxPct: z.number(),
  fxPct: z.number(),
  usDate: dateSchema,
});
export type OpeningSignal = z.infer<typeof openingSignalSchema>;

export const todaySchema = z.object({
  /** The KST day of the brief. */
  date: dateSchema,
  /** Always that of `spxPct`, `semi.soxPct` and `fxPct` as they stand here. */
  kospiScore: orNull(z.int()),
  direction: orNull(directionSchema),
  /** The score as it stood at the latest opening bell. Null if the relay did not see it then. */
  openingSignal: orNull(openingSignalSchema),
  spxPct: figure,
  semi: z.catch(semiSchema, { soxPct: null, nvdaPct: null, muPct: null }),
  /** The US session of `spxPct` and `semi.soxPct`. */
  usDate: date,
  usFetchedAt: readAt,
  /** The US session of Nvidia and Micron. */
  usStocksDate: date,
  usStocksFetchedAt: readAt,
  fxClose: figure,
  fxPct: figure,
  /** The price that `fxPct` is measured from. It names the move, which can run past midnight. */
  fxBase: figure,
  fxDate: date,
  fxFetchedAt: readAt,
  oilClose: figure,
  oilPct: figure,
  oilBase: figure,
  oilDate: date,
  oilFetchedAt: readAt,
  /** Oil's last finished session. It ends in the Korean early morning, when `oilPct` starts again from zero. */
  oilSettledClose: figure,
  oilSettledPct: figure,
  oilSettledBase: figure,
  oilSettledDate: date,
  oilSettledFetchedAt: readAt,
  kospiValue: figure,
  kospiChange: figure,
  kospiPct: figure,
  /** The session of KOSPI's figures, `overheat` and `crowding`. */
  kospiDate: date,
  /** Also that of `overheat`. */
  kospiFetchedAt: readAt,
  kospiPivot: orNull(pivotSchema),
  overheat: figure,
  crowding: figure,
  crowdingFetchedAt: readAt,
  gone: goneSchema,
  /** The oldest of the reads above, for an app that gives the whole brief one age. */
  fetchedAt: readAt,
});
export type TodayBrief = z.infer<typeof todaySchema>;

const count = orNull(z.int());
const days = z.catch(z.array(z.number()), []);

/** In percentage points. `change` is from the trading day before. */
const spreadSchema = z.object({ value: z.number(), change: figure, date: dateSchema, fetchedAt: instantSchema });
export type Spread = z.infer<typeof spreadSchema>;

/** Net buying is in KRW 100 million. */
export const flowsSchema = z.object({
  /** A relay that does not say knows only KOSPI, whichever market was asked for. */
  market: z.catch(stockSchema.shape.market, 'KOSPI'),
  date,
  foreignNet: figure,
  instNet: figure,
  indivNet: figure,
  /** Of the three nets and their series. */
  netFetchedAt: readAt,
  progArb: figure,
  progNonArb: figure,
  adv: count,
  dec: count,
  unch: count,
  /** Of breadth and program trading. */
  breadthFetchedAt: readAt,
  /** One value for each of `foreign20Dates`, or none. They are unbroken trading days, and end with the net above. */
  foreign20: days,
  inst20: days,
  indiv20: days,
  foreign20Dates: z.catch(z.array(dateSchema), []),
  /** Both as they stood on `indicatorDate`. */
  creditSpread: figure,
  rateGap: figure,
  indicatorDate: date,
  /** Each on its own latest date: the corporate rate is fixed once a day, and can be a day behind. */
  latestCreditSpread: orNull(spreadSchema),
  latestRateGap: orNull(spreadSchema),
  gone: goneSchema,
  /** The oldest of the reads above, for an app that gives all the flows one age. */
  fetchedAt: readAt,
});
export type Flows = z.infer<typeof flowsSchema>;
