import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { SECOND } from '@/domain/time';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 24;

let lastTouch = { pageX: 0, pageY: 0, timestamp: -Infinity };
/** A touch that is no tap, and presses nothing, must not cost a later press by keyboard or screen reader. */
let noTapUntil = 0;
let repeating: string | undefined;

function isOnLastSpot({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  return Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY) < SAME_SPOT;
}

/** Goes by the touches' own times, which hold even when drawing the next screen delays the second. */
function noteTouch(event: GestureResponderEvent): false {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const isSecond = isOnLastSpot(event) && timestamp - lastTouch.timestamp < DOUBLE_TAP_MS;
  noTapUntil = isSecond ? performance.now() + SECOND : 0;
  lastTouch = { pageX, pageY, timestamp };
  return false;
}

/** A browser ends a swipe with a click on the control that it began on. */
function noteMove(event: GestureResponderEvent): false {
  if (!isOnLastSpot(event)) noTapUntil = performance.now() + SECOND;
  return false;
}

/**
 * Whether a tap should act. The end of a swipe does not, nor does the second of a double tap, whatever has come under
 * the finger since the first. A control that takes repeated taps names itself.
 */
export function takeTap(repeatingControl?: string): boolean {
  const isTap = performance.now() >= noTapUntil;
  noTapUntil = 0;
  if (isTap) repeating = repeatingControl;
  return isTap || (repeatingControl !== undefined && repeatingControl === repeating);
}

/** Sees each touch of the whole app on its way down, for `takeTap`. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch} onMoveShouldSetResponderCapture={noteMove}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
