import type { TextStyle } from 'react-native';

import { FIGURE_FONT } from '@/constants/theme';

/** The expo-font plugin builds the face into the app. It is bold already, so no weight is asked for. */
export const figureFont: TextStyle = { fontFamily: FIGURE_FONT, fontWeight: 'normal', fontVariant: ['tabular-nums'] };
