import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import glyphs from '@/assets/fonts/Icons.json';
import face from '@/assets/fonts/Icons.ttf';
import { colors, type Tone } from '@/constants/theme';

export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'Icons', face);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactNode {
  return <Glyph aria-hidden name={name} size={size} color={colors[tone]} />;
}
