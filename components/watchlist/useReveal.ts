import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SECOND } from '@/domain/time';
import { useValue } from '@/hooks/useValue';
import { useVisible } from '@/hooks/useVisible';
import { ROW_HEIGHT, type WatchlistLayout } from '@/presenters/watchlistLayout';
import { newCodes } from '@/services/watchlist/edits';

const MARKED_FOR = 2.5 * SECOND;

interface Reveal {
  marked: string[];
  noteHeight: (code: string, event: LayoutChangeEvent) => void;
  /** For when the content has grown: until then the new row is out of a scroll's reach. */
  scrollToNew: () => void;
}

/** Scrolls to the stocks that were just added, and marks them for a moment. */
export function useReveal(scroll: RefObject<ScrollView | null>, codes: string[], layout: WatchlistLayout): Reveal {
  const { columns, gap } = layout;
  const marked = useValue(newCodes);
  const isDue = useVisible() && marked.length > 0;
  const animated = !useReducedMotion();
  // In a sorted view it changes when the new stock's first price comes.
  const place = codes.findIndex((code) => marked.includes(code));
  const heights = useRef<Record<string, number>>({});

  function scrollToNew(): void {
    if (!isDue || place < 0) return;
    // Counted from the first row, so the new one lands where that stands unscrolled.
    let y = 0;
    for (let at = 0; at + columns <= place; at += columns) {
      y += gap + Math.max(...codes.slice(at, at + columns).map((code) => heights.current[code] || ROW_HEIGHT));
    }
    scroll.current?.scrollTo({ y, animated });
  }

  const onDue = useEffectEvent(scrollToNew);
  useEffect(() => {
    if (!isDue) return;
    onDue();
    const timer = setTimeout(() => newCodes.set([]), MARKED_FOR);
    return () => clearTimeout(timer);
  }, [isDue, place]);

  function noteHeight(code: string, { nativeEvent }: LayoutChangeEvent): void {
    // A screen that is covered measures nothing on the web.
    if (nativeEvent.layout.height > 0) heights.current[code] = nativeEvent.layout.height;
  }

  return { marked, noteHeight, scrollToNew };
}
