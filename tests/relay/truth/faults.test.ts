import fc from 'fast-check';
import { it } from 'vitest';

import { MINUTE } from '@/domain/time';

import { everyFigureIsTrue } from './simulation';

const numRuns = Number(process.env.TRUTH_RUNS ?? 6);
const seed = Number(process.env.TRUTH_SEED ?? fc.readConfigureGlobal().seed);

it(
  'shows every figure true to its time, marked late or as "—", whichever sources fail, freeze and recover',
  { timeout: numRuns * 2 * MINUTE },
  () => fc.assert(everyFigureIsTrue, { numRuns, seed }),
);
