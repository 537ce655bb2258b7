import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { haptics } from '@/integrations/device/haptics';

import { useVisible } from './useVisible';

export interface Cycle {
  /** Of the page that is up, among `count`. */
  index: number;
  count: number;
  /** Counts every move, so it names this stay on a page. */
  stay: number;
  durationMs: number;
  paused: boolean;
  running: boolean;
  next: () => void;
  previous: () => void;
  /** To the page that holds this item. */
  moveTo: (item: number) => void;
  togglePause: () => void;
}

interface CycleOptions {
  /** How many items there are. */
  length: number;
  pageSize: number;
  start: number;
  durationMs: number;
}

/**
 * Steps through pages of items, looping. A pause keeps the time that is left; a move starts it again. The place is
 * kept as an item, which stays in view when the pages change size.
 */
export function useCycle({ length, pageSize, start, durationMs }: CycleOptions): Cycle {
  const [{ item, stay }, setPlace] = useState({ item: start, stay: 0 });
  const [paused, setPaused] = useState(false);
  const count = Math.ceil(length / pageSize);
  const running = useVisible() && !paused && count > 1;
  const spent = useRef({ stay, ms: 0 });

  const moves = useMemo(() => {
    const go = (to: (from: number) => number): void =>
      setPlace((place) => ({ item: to(place.item), stay: place.stay + 1 }));
    const step = (pages: number) => () =>
      go((from) => ((Math.floor(from / pageSize) + pages + count) % count) * pageSize);
    return { next: step(1), previous: step(-1), moveTo: (to: number) => go(() => to) };
  }, [count, pageSize]);
  const togglePause = useCallback(() => {
    if (count < 2) return;
    haptics.thud();
    setPaused((value) => !value);
  }, [count]);

  useEffect(() => {
    if (!running) return;
    const before = spent.current.stay === stay ? spent.current.ms : 0;
    const since = performance.now();
    const timer = setTimeout(moves.next, durationMs - before);
    return () => {
      clearTimeout(timer);
      spent.current = { stay, ms: before + performance.now() - since };
    };
  }, [running, stay, durationMs, moves]);

  const index = Math.floor(item / pageSize) % count;
  return useMemo(
    () => ({ index, count, stay, durationMs, paused, running, ...moves, togglePause }),
    [index, count, stay, durationMs, paused, running, moves, togglePause],
  );
}
