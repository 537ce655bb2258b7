import { useCallback, useEffect, useRef, useState } from 'react';

import { haptics } from '@/integrations/device/haptics';

import { useVisible } from './useVisible';

export interface Cycle {
  index: number;
  count: number;
  /** Counts every move, so it names this stay on a stock. */
  turn: number;
  durationMs: number;
  paused: boolean;
  running: boolean;
  move: (step: 1 | -1) => void;
  togglePause: () => void;
}

/** Steps through `count` items, looping. A pause keeps the time that is left; a move starts it again. */
export function useCycle(count: number, start: number, durationMs: number): Cycle {
  const [{ position, turn }, setPlace] = useState({ position: start, turn: 0 });
  const [paused, setPaused] = useState(false);
  const running = useVisible() && !paused && count > 1;
  const spent = useRef({ turn, ms: 0 });

  const move = useCallback(
    (step: 1 | -1) =>
      setPlace((place) => ({ position: (place.position + step + count) % count, turn: place.turn + 1 })),
    [count],
  );
  const togglePause = useCallback(() => {
    if (count < 2) return;
    haptics.thud();
    setPaused((value) => !value);
  }, [count]);

  useEffect(() => {
    if (!running) return;
    const before = spent.current.turn === turn ? spent.current.ms : 0;
    const since = performance.now();
    const timer = setTimeout(() => move(1), durationMs - before);
    return () => {
      clearTimeout(timer);
      spent.current = { turn, ms: before + performance.now() - since };
    };
  }, [running, turn, durationMs, move]);

  return { index: position % count, count, turn, durationMs, paused, running, move, togglePause };
}
