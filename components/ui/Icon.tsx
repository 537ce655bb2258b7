import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ComponentProps, ReactNode } from 'react';

import { colors, type Tone } from '@/constants/theme';

export type IconName = ComponentProps<typeof FontAwesome>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactNode {
  return <FontAwesome aria-hidden name={name} size={size} color={colors[tone]} />;
}
