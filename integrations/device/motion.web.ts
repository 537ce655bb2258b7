import { StyleSheet, type ViewStyle } from 'react-native';

// A browser runs CSS itself, so Stand mode's first frame does not wait for Reanimated to start.
export { View as MovingView } from 'react-native';

const reduced = matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return reduced.matches;
}

export function keyframes(frames: Record<string, ViewStyle>): ViewStyle {
  return StyleSheet.create({ moving: { animationKeyframes: [frames] } as ViewStyle }).moving;
}
