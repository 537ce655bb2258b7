import { readTime } from '@/domain/age';
import type { Language, Pivot, Quote } from '@/domain/contract';
import { percentChange } from '@/domain/numbers';
import { isOutdated, ladderHeight, ladderStart, LEVELS, levelsOf, zoneOf } from '@/domain/pivots';
import { standMessages } from '@/locales/stand';

import { formatDay, formatNumber, formatSignedPercent } from './format';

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
  /** Where the price stands: see `Zone.index` and `ladderHeight`. */
  place: { zone: number; height: number } | null;
}

export interface HeldPivot {
  reply: { data: Pivot; askedAt: number } | undefined;
  failing: boolean;
}

export function presentLadder(
  { reply, failing }: HeldPivot,
  quote: Quote | undefined,
  now: number,
  language: Language,
): LadderText {
  const t = standMessages[language];
  const blank = { title: t.pivots, distances: [], basis: '', rungs: [], reason: null, place: null };
  if (!reply) return { ...blank, reason: t.noLadder[failing ? 'UNAVAILABLE' : 'LOADING'] };

  const { basisDate, reason } = reply.data;
  const basis = (now < ladderStart(basisDate) ? t.basisForNext : t.basis)(formatDay(basisDate));
  const levels = levelsOf(reply.data);
  if (!levels) return { ...blank, basis, reason: t.noLadder[reason ?? 'UNAVAILABLE'] };

  const outdated = isOutdated(
    { levels, basisDate, askedAt: reply.askedAt },
    { prevClose: quote?.prevClose ?? null, readAt: (quote && readTime(quote)) ?? now },
  );
  const price = outdated ? null : (quote?.price ?? null);
  const zone = price === null ? null : zoneOf(price, levels);
  const rungs = [...LEVELS].reverse().map((level) => ({
    label: level.toUpperCase(),
    value: formatNumber(levels[level]),
    edge: level === zone?.floor || level === zone?.ceiling,
  }));
  if (price === null || !zone) return { ...blank, title: outdated ? t.outdated : t.pivots, basis, rungs };

  const [floor, ceiling] = [zone.floor?.toUpperCase(), zone.ceiling?.toUpperCase()];

  return {
    title: floor && ceiling ? t.between(floor, ceiling) : floor ? t.above(floor) : t.below(ceiling ?? ''),
    distances: [zone.ceiling, zone.floor].flatMap((level) =>
      level ? t.distance(level.toUpperCase(), formatSignedPercent(percentChange(price, levels[level]!))) : [],
    ),
    basis,
    rungs,
    reason: null,
    place: { zone: zone.index, height: ladderHeight(price, levels) },
  };
}
