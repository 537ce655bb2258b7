import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { MovingView, useReducedMotion } from '@/integrations/device/motion';

const GLIDE = {
  transitionProperty: 'transform',
  transitionDuration: '600ms',
  transitionTimingFunction: 'ease-out',
} as const;

/** Travels to a new `transform`, which needs neither layout nor the JavaScript thread. */
export function Gliding({ style, ...props }: ViewProps): ReactNode {
  return <MovingView {...props} style={[style, !useReducedMotion() && GLIDE]} />;
}
