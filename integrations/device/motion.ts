import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

/** A view that takes CSS animations and transitions, which run off the JavaScript thread. */
export const MovingView = Animated.View;

type Frames = Record<'from' | 'to', ViewStyle>;

export function keyframes(frames: Frames): { animationName: Frames } {
  return { animationName: frames };
}
