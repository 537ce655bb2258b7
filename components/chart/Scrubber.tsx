import { useMemo, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { radius } from '@/constants/theme';
import { nearestIndex } from '@/domain/chart';
import { clamp } from '@/domain/numbers';

import type { Cursor } from './cursor';
import { useCursorIndex } from './useCursorIndex';

/** In points. A finger that first travels this far sideways reads the chart; one that goes up or down scrolls. */
const [SIDEWAYS, UPRIGHT] = [8, 10];
const HOLD_TIME = 300;

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -5,
  PageUp: 5,
  Home: -Infinity,
  End: Infinity,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Nothing shows until the touch is known not to be a scroll or a pull to refresh. */
function readingGesture(cursor: Cursor, xs: number[]): ComposedGesture {
  const touch = ({ x }: { x: number }): void => cursor.touch(nearestIndex(xs, x));
  const lift = (): void => cursor.lift();
  const tapped = (event: { x: number }): void => {
    touch(event);
    cursor.lift(true);
  };
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .activeOffsetX([-SIDEWAYS, SIDEWAYS])
    .failOffsetY([-UPRIGHT, UPRIGHT]);
  const hold = Gesture.Pan().activateAfterLongPress(HOLD_TIME);
  const pans = [drag, hold].map((pan) => pan.runOnJS(true).onStart(touch).onUpdate(touch).onEnd(lift));
  return Gesture.Race(...pans, Gesture.Tap().runOnJS(true).maxDistance(SIDEWAYS).onStart(tapped));
}

interface ScrubberProps {
  cursor: Cursor;
  /** Where each point lies, ascending. */
  xs: number[];
  /** What a screen reader says of the whole chart, and of one point. */
  summary: string;
  read: (index: number) => { spoken: string };
}

/** Lies over a chart and moves its cursor: by touch, mouse, keys or a screen reader, to which it is a slider. */
export function Scrubber({ cursor, xs, summary, read }: ScrubberProps): ReactNode {
  const gesture = useMemo(() => readingGesture(cursor, xs), [cursor, xs]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Slider cursor={cursor} xs={xs} summary={summary} read={read} />
      </View>
    </GestureDetector>
  );
}

function Slider({ cursor, xs, summary, read }: ScrubberProps): ReactNode {
  const last = xs.length - 1;
  const index = useCursorIndex(cursor, xs.length) ?? last;
  const step = (by: number): void => cursor.set(clamp((cursor.get() ?? last) + by, 0, last));

  const hover = ({ nativeEvent }: PointerEvent, over: boolean): void => {
    if (nativeEvent.pointerType === 'mouse') cursor.hover(over ? nearestIndex(xs, nativeEvent.offsetX) : null);
  };

  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      const by = KEY_STEPS[event.key];
      if (event.key === 'Escape') cursor.set(null);
      if (by === undefined || event.altKey || event.metaKey) return;
      event.preventDefault();
      step(by);
    },
  };

  return (
    <View
      accessible
      // `role="slider"` would not make it adjustable for VoiceOver.
      accessibilityRole="adjustable"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={index}
      aria-valuetext={read(index).spoken}
      tabIndex={0}
      {...keyboard}
      onBlur={() => cursor.set(null)}
      onPointerMove={(event) => hover(event, true)}
      onPointerLeave={(event) => hover(event, false)}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, borderRadius: radius.badge, outlineOffset: 4 } });
