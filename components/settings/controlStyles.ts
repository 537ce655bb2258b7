import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

/** A setting's name on the left, and its control in a box on the right. */
export const controlStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  name: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.inset,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: radius.input,
  },
});
