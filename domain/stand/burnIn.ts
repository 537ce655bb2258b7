import { MINUTE } from '@/domain/time';

/** How far the content may wander from its centre, in points. */
export const MAX_SHIFT = 4;

/** Two periods with no common factor, so the content covers an area rather than a line. */
export function burnInShift(now: number): { x: number; y: number } {
  const minute = Math.floor(now / MINUTE);
  const along = (period: number): number => Math.round(MAX_SHIFT * Math.sin((2 * Math.PI * minute) / period)) + 0;
  return { x: along(29), y: along(37) };
}
