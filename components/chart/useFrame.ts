import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Frame } from '@/domain/chart';

const LABEL_SIZE = 11;
/** How far a chart's text follows the system's text size. Its lines must not wrap under a moving finger. */
export const LARGEST_TEXT = 1.35;

/** The room that a view gives its chart, once that is known, and the view's `onLayout`. */
export function useFrame(): [Frame | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const fontSize = LABEL_SIZE * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const frame = useMemo(() => size && { ...size, fontSize }, [size, fontSize]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab measures zero. Its chart stays drawn for the return.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [frame, onLayout];
}
