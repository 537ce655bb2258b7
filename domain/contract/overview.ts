import * as z from 'zod/mini';

import { dateSchema, figure, instantSchema, orNull } from './fields';
import { pivotSchema } from './stocks';

const semiSchema = z.object({ soxPct: figure, nvdaPct: figure, muPct: figure });

export const todaySchema = z.object({
  /** The KST day of the brief. */
  date: dateSchema,
  kospiScore: orNull(z.int()),
  direction: orNull(z.enum(['UP', 'FLAT', 'DOWN'])),
  semi: z.catch(semiSchema, { soxPct: null, nvdaPct: null, muPct: null }),
  overheat: figure,
  crowding: figure,
  spxPct: figure,
  /** The US session that `spxPct` and `semi` belong to. */
  usDate: orNull(dateSchema),
  fxClose: figure,
  fxPct: figure,
  /** The price that `fxPct` is measured from. It names the move, which can run past midnight. */
  fxBase: figure,
  /** Alerts go by the age of their own figure, whatever the other sources do. */
  fxFetchedAt: orNull(instantSchema),
  oilFetchedAt: orNull(instantSchema),
  oilClose: figure,
  oilPct: figure,
  oilBase: figure,
  kospiPct: figure,
  /** The KOSPI session that `kospiPct`, `overheat` and `crowding` belong to. */
  kospiDate: orNull(dateSchema),
  kospiPivot: orNull(pivotSchema),
  /** The oldest read among the live figures in this reply. */
  fetchedAt: orNull(instantSchema),
});
export type TodayBrief = z.infer<typeof todaySchema>;

const count = orNull(z.int());

/** Net buying is in KRW 100 million; `creditSpread` and `rateGap` are in percentage points. */
export const flowsSchema = z.object({
  date: orNull(dateSchema),
  foreignNet: figure,
  instNet: figure,
  indivNet: figure,
  progArb: figure,
  progNonArb: figure,
  adv: count,
  dec: count,
  unch: count,
  /** Oldest first, one value for each of `foreign20Dates`. */
  foreign20: z.catch(z.array(z.number()), []),
  foreign20Dates: z.catch(z.array(dateSchema), []),
  creditSpread: figure,
  rateGap: figure,
  indicatorDate: orNull(dateSchema),
  fetchedAt: orNull(instantSchema),
});
export type Flows = z.infer<typeof flowsSchema>;
