import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const GLIDE = {
  transitionProperty: 'transform',
  transitionDuration: 600,
  transitionTimingFunction: 'ease-out',
} as const;

/** Travels to a new `transform`, which needs neither layout nor the JavaScript thread. */
export function Gliding({ style, ...props }: ViewProps): ReactNode {
  return <Animated.View {...props} style={[style, !useReducedMotion() && GLIDE]} />;
}
