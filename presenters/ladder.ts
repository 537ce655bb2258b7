import { readTime } from '@/domain/age';
import type { Language, Pivot, Quote } from '@/domain/contract';
import { percentChange } from '@/domain/numbers';
import { isOutdated, ladderStart, LEVELS, levelsOf, pivotBasisDate, zoneOf } from '@/domain/pivots';
import type { Levels, Zone } from '@/domain/pivots';
import { LADDER_ROLL_TIME } from '@/domain/stand';
import { kstMidnight, type IsoDate } from '@/domain/time';
import { standMessages } from '@/locales/stand';

import { formatDay, formatNumber, formatSignedPercent } from './format';
import { priceOf } from './quote';

export interface HeldLadder extends Pivot {
  askedAt: number;
}

export interface LadderState {
  ladder: HeldLadder | undefined;
  failing: boolean;
}

export interface LadderText {
  /** The zone's name, when there is one. */
  title: string;
  /** To the level above the price, then to the one below. Beyond the ends there is only one. */
  distances: string[];
  basis: string;
  /** From R2 down to S2; empty when there is no ladder. An `edge` bounds the zone. */
  rungs: { label: string; value: string; edge: boolean }[];
  /** Why there are no rungs. */
  reason: string | null;
  /** Null unless the price can be placed on these levels. */
  place: { zone: Zone; price: number; levels: Levels; basisDate: IsoDate } | null;
}

export function zoneName({ floor, ceiling }: Zone, language: Language): string {
  const t = standMessages[language];
  if (floor && ceiling) return t.between(t.levels[floor], t.levels[ceiling]);
  return ceiling ? t.below(t.levels[ceiling]) : t.above(t.levels.r2);
}

/** A ladder is not called old while the phone waits for its turn to ask for the next session's. */
function isTooOld(ladder: HeldLadder, levels: Levels, quote: Quote | undefined, now: number): boolean {
  const read = (quote && readTime(quote)) ?? now;
  const rolling = pivotBasisDate(read - LADDER_ROLL_TIME) < pivotBasisDate(read);
  const readAt = rolling ? read - LADDER_ROLL_TIME : read;
  return isOutdated({ ...ladder, levels }, { prevClose: quote?.prevClose ?? null, readAt });
}

export function presentLadder(
  { ladder, failing }: LadderState,
  quote: Quote | undefined,
  now: number,
  language: Language,
): LadderText {
  const t = standMessages[language];
  const blank = { title: t.pivots, distances: [], basis: '', rungs: [], reason: null, place: null };
  if (!ladder) return { ...blank, reason: t.noLadder[failing ? 'UNAVAILABLE' : 'LOADING'] };

  const { basisDate, reason } = ladder;
  const basis = (now < kstMidnight(ladderStart(basisDate)) ? t.basisForNext : t.basis)(formatDay(basisDate));
  const levels = levelsOf(ladder);
  if (!levels) return { ...blank, basis, reason: t.noLadder[reason ?? 'UNAVAILABLE'] };

  const outdated = isTooOld(ladder, levels, quote, now);
  const price = outdated ? null : priceOf(quote);
  const zone = price === null ? null : zoneOf(price, levels);
  const rungs = [...LEVELS].reverse().map((level) => ({
    label: level.toUpperCase(),
    value: formatNumber(levels[level]),
    edge: level === zone?.floor || level === zone?.ceiling,
  }));
  if (price === null || !zone) return { ...blank, title: outdated ? t.outdated : t.pivots, basis, rungs };

  const distances = [zone.ceiling, zone.floor].flatMap((level) => {
    const value = level && levels[level];
    return value ? t.distance(t.levels[level], formatSignedPercent(percentChange(price, value))) : [];
  });
  const place = { zone, price, levels, basisDate };
  return { title: zoneName(zone, language), distances, basis, rungs, reason: null, place };
}
