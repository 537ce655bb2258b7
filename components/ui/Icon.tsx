import type { ReactNode } from 'react';

import type glyphs from '@/assets/fonts/Icons.json';
import { colors, type Tone } from '@/constants/theme';
import { Glyph } from '@/integrations/device/Glyph';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactNode {
  return <Glyph aria-hidden name={name} size={size} color={colors[tone]} />;
}
