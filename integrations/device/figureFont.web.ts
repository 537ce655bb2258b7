import type { TextStyle } from 'react-native';

import face from '@/assets/fonts/Inter-Bold.ttf';
import { FIGURE_FONT } from '@/constants/theme';

// Figures show in the system font until the face arrives, and stay in it if it never does.
document.fonts.add(new FontFace(FIGURE_FONT, `url(${face})`, { display: 'swap' }));

export const figureFont: TextStyle & { fontSynthesis: string } = {
  fontFamily: `${FIGURE_FONT}, system-ui, sans-serif`,
  fontWeight: '700',
  // The face is bold already.
  fontSynthesis: 'none',
  fontVariant: ['tabular-nums'],
};
