import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

export const shared = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  baseline: { alignItems: 'baseline' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
