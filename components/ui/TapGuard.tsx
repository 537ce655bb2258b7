import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { SECOND } from '@/domain/time';

const DOUBLE_TAP = { ms: 400, points: 24 };

let lastTouch = { pageX: 0, pageY: 0, timestamp: -Infinity };
/** A second touch that presses nothing must not cost a later press by keyboard or screen reader. */
let secondTouchUntil = 0;
let repeating: string | undefined;

/** Goes by the touches' own times, which hold even when drawing the next screen delays the second. */
function noteTouch({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): false {
  const isNear = Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY) < DOUBLE_TAP.points;
  secondTouchUntil = isNear && timestamp - lastTouch.timestamp < DOUBLE_TAP.ms ? performance.now() + SECOND : 0;
  lastTouch = { pageX, pageY, timestamp };
  return false;
}

/**
 * Whether a tap should act. The second of a double tap does not, whatever has come under the finger since the first.
 * A control that takes repeated taps names itself.
 */
export function takeTap(repeatingControl?: string): boolean {
  const isSecond = performance.now() < secondTouchUntil;
  secondTouchUntil = 0;
  if (!isSecond) repeating = repeatingControl;
  return !isSecond || (repeatingControl !== undefined && repeatingControl === repeating);
}

/** Sees each touch of the whole app on its way down, for `takeTap`. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
