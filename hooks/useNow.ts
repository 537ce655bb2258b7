import { useEffect, useReducer } from 'react';

import { phaseAt } from '@/domain/market';
import { DAY, kstMidnight } from '@/domain/time';
import { clockOffset, now } from '@/services/app/clock';

import { useValue } from './useValue';
import { useVisible } from './useVisible';

/**
 * The relay's time at this render. While the screen is visible it renders again at each session boundary, at
 * midnight and at each of `deadlines`, and sleeps in between.
 */
export function useNow(deadlines: number[] = []): number {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const visible = useVisible();
  const offset = useValue(clockOffset);
  const time = now();
  const midnight = kstMidnight(time) + DAY;
  const wakeAt = Math.min(phaseAt(time).end, midnight, ...deadlines.filter((deadline) => deadline > time));

  useEffect(() => {
    if (!visible) return;
    const timer = setTimeout(tick, wakeAt - now());
    return () => clearTimeout(timer);
  }, [visible, wakeAt, offset, ticks]);

  return time;
}
