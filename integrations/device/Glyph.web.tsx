import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import glyphs from '@/assets/fonts/Icons.json';
import face from '@/assets/fonts/Icons.ttf';

// The browser draws the icons when their face arrives, with no second render. On the web, an asset is its address.
document.fonts.add(new FontFace('Icons', `url(${face})`, { display: 'block' }));

interface GlyphProps extends TextProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

export function Glyph({ name, size, color, ...props }: GlyphProps): ReactNode {
  return (
    <Text {...props} style={{ fontFamily: 'Icons', fontSize: size, color, userSelect: 'none' }}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
