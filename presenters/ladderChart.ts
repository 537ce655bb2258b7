import type { Language } from '@/domain/contract';
import { lastMinute } from '@/domain/intraday';
import { clamp } from '@/domain/numbers';
import { ladderHeight } from '@/domain/pivots';
import { formatKst, HOUR, kstMidnight } from '@/domain/time';
import { standMessages } from '@/locales/stand';

import { formatNumber } from './format';
import { depthAboutBase, timeAxis, type ShownLine } from './intraday';
import type { LadderText } from './ladder';

/** The ladder and today's line in one box. A depth runs down it and a share across it, both from 0 to 1. */
export interface LadderChart {
  /** The five levels or, with no ladder, the base price. */
  rungs: (LadderText['rungs'][number] & { depth: number })[];
  band: { top: number; bottom: number } | null;
  line: ShownLine | null;
  depthOf: (price: number) => number;
  times: { label: string; share: number }[];
  /** Where the evening is set apart from the regular session. */
  divider: number | null;
}

/** The open bands above R2 and below S2, as a share of one between two rungs. */
const END_BAND = 0.7;

/** A height is 0 at S2 and 4 at R2; the ends are −1 and 5. */
function depthAt(height: number): number {
  const rungs = clamp(height, 0, 4);
  return (4 + END_BAND - rungs - (height - rungs) * END_BAND) / (4 + 2 * END_BAND);
}

function presentAxis(line: ShownLine | null): Pick<LadderChart, 'times' | 'divider'> {
  const [first, evening] = line ? timeAxis(lastMinute(line)) : [];
  if (!first) return { times: [], divider: null };
  const divider = evening ? (first.to + evening.from) / 2 : null;
  const noon = kstMidnight(first.start) + 12 * HOUR;
  const middle = divider
    ? { at: first.end, share: divider }
    : { at: noon, share: (noon - first.start) / (first.end - first.start) };
  const ticks = [{ at: first.start, share: 0 }, middle, { at: (evening ?? first).end, share: 1 }];
  const times = ticks
    .filter(({ share }) => share <= 1)
    .map(({ at, share }) => ({ label: formatKst(at, 'HH:mm'), share }));
  return { times, divider };
}

export function presentLadderChart(
  { rungs, place }: LadderText,
  held: ShownLine | null,
  language: Language,
): LadderChart {
  if (rungs.length === 0) {
    const depthOf = held ? depthAboutBase(held) : () => 0.5;
    const label = standMessages[language].basePrice;
    const base = held?.base ? [{ label, value: formatNumber(held.base), edge: false, depth: depthOf(held.base) }] : [];
    return { rungs: base, band: null, line: held, depthOf, ...presentAxis(held) };
  }
  // A ladder is for the session after its basis day, so that day's own line has no place on it.
  const line = place && held && held.date > place.basisDate ? held : null;
  return {
    rungs: rungs.map((rung, index) => ({ ...rung, depth: depthAt(4 - index) })),
    band: place && { top: depthAt(place.zone.index), bottom: depthAt(place.zone.index - 1) },
    line,
    depthOf: (price) => (place ? depthAt(ladderHeight(price, place.levels)) : 0.5),
    ...presentAxis(line),
  };
}
