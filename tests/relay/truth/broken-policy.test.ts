import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { MINUTE } from '@/domain/time';

import { everyFigureIsTrue } from './simulation';

const broken = vi.hoisted(() => ({ rules: {} }));

vi.mock('@/domain/age', async (importOriginal) => {
  const age = await importOriginal();
  const breakable =
    (name) =>
    (...args) =>
      (broken.rules[name] ?? age[name])(...args);
  return { ...age, ageOf: breakable('ageOf'), mustMoveBy: breakable('mustMoveBy') };
});

it.each([
  ['no figure ever turns late', { ageOf: () => ({ state: 'CURRENT', readAt: 0, until: Infinity }) }],
  ['a source may stand still for ever', { mustMoveBy: () => Infinity }],
])('finds an untrue figure when %s', { timeout: 10 * MINUTE }, async (_name, rules) => {
  broken.rules = rules;
  await expect(fc.assert(everyFigureIsTrue, { numRuns: 6 })).rejects.toThrow(/Untrue:\n.* shows /);
});
