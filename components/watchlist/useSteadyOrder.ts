import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SECOND } from '@/domain/time';
import { codesOf, type Sort, type Watchlist } from '@/domain/watchlist';

/** Long enough for the tap that follows a scroll. */
const HOLD_AFTER_TOUCH = 3 * SECOND;

/** An order that follows the prices stands still while the list is touched, scrolled or pointed at. */
export function useSteadyOrder(sorted: Watchlist, sort: Sort): [Watchlist, ScrollViewProps] {
  const [held, setHeld] = useState<{ sort: Sort; codes: string[] } | null>(null);
  const touching = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  // Choosing a sort or adding a stock asks for a new order.
  const codes = held?.sort === sort && sorted.every(({ code }) => held.codes.includes(code)) ? held.codes : null;

  function hold(isTouching: boolean): void {
    touching.current = isTouching;
    if (sort !== 'GAIN' && sort !== 'LOSS') return;
    if (!codes) setHeld({ sort, codes: codesOf(sorted) });
    clearTimeout(timer.current);
    if (!isTouching) timer.current = setTimeout(() => setHeld(null), HOLD_AFTER_TOUCH);
  }

  const [begin, end, goOn] = [() => hold(true), () => hold(false), () => hold(touching.current)];
  return [
    codes ? [...sorted].sort((a, b) => codes.indexOf(a.code) - codes.indexOf(b.code)) : sorted,
    {
      onTouchStart: begin,
      onScrollBeginDrag: begin,
      onTouchEnd: end,
      onTouchCancel: end,
      onScrollEndDrag: end,
      onScroll: goOn,
      onPointerMove: goOn,
    },
  ];
}
