import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { placeLabel, type Frame, type LineLayout } from '@/domain/chart';
import type { LineText } from '@/presenters/series';

import { ChartLabel } from './ChartLabel';
import type { Cursor } from './cursor';
import { useCursorIndex } from './useCursorIndex';
import { Veil } from './Veil';

const DOT = 14;

interface LineCursorProps {
  cursor: Cursor;
  layout: LineLayout;
  frame: Frame;
  read: LineText['read'];
  /** Shown only at rest, since the cursor would run through it. */
  children: ReactNode;
}

/** Marks the day being read and dims what came after. It is made of views, so that a drag never redraws the line. */
export function LineCursor({ cursor, layout: { xs, ys, floor }, frame, read, children }: LineCursorProps): ReactNode {
  const index = useCursorIndex(cursor, xs.length);
  if (index === null) return children;
  const [x, y, { shortDay }] = [xs[index]!, ys[index]!, read(index)];
  const box = placeLabel(shortDay, x, 0, frame);
  return (
    <>
      {index < xs.length - 1 && <Veil from={x} to={frame.width} floor={floor} />}
      <ChartLabel box={box} frame={frame} variant="label" tone="text">
        {shortDay}
      </ChartLabel>
      <View style={[styles.hair, { left: x - 0.5, top: box.height, height: floor - box.height }]} />
      <View testID="chart-cursor" style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2 }]} />
    </>
  );
}

const styles = StyleSheet.create({
  hair: { position: 'absolute', width: 1, backgroundColor: colors.secondary, opacity: 0.7 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    backgroundColor: colors.text,
    borderColor: colors.card,
    borderWidth: 2,
    borderRadius: DOT / 2,
  },
});
