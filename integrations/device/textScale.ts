import { PixelRatio } from 'react-native';

/** The system's text size, where 1 is the default. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}
