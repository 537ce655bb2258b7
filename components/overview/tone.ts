import { createContext, useContext } from 'react';

import { directionOf, type Direction } from '@/presenters/format';

/** True around figures that were read too long ago to pass for live ones. */
export const Delayed = createContext(false);

/** Gives the colour of a change: its direction, or grey once delayed. */
export function useChangeTone(): (change: number | null | undefined) => Direction {
  const delayed = useContext(Delayed);
  return (change) => (delayed ? 'flat' : directionOf(change));
}
