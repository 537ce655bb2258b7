import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

export const shared = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
});

/** How a marker travels to its new place. It runs off the JavaScript thread. */
export function glide<Property extends 'top' | 'width'>(
  property: Property,
  reducedMotion: boolean,
): { transitionProperty: Property; transitionDuration: number; transitionTimingFunction: 'ease-in-out' } {
  return {
    transitionProperty: property,
    transitionDuration: reducedMotion ? 0 : 600,
    transitionTimingFunction: 'ease-in-out',
  };
}
