import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

/** Dims a stretch of the plot while another is being read. */
export function Veil({ from, to, floor }: { from: number; to: number; floor: number }): ReactNode {
  return <View style={[styles.veil, { left: from, width: to - from, height: floor }]} />;
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, backgroundColor: colors.card, opacity: 0.62 },
});
