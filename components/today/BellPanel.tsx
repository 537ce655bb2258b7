import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { figureStyles } from '@/components/overview/FigureRow';
import { AppText } from '@/components/ui/AppText';
import { colors, radius, space } from '@/constants/theme';

/** The time to the opening bell, or the day of the next one. */
export function BellPanel({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View accessible style={[figureStyles.apart, styles.panel]}>
      <AppText variant="label" tone="accent">
        {label}
      </AppText>
      <AppText variant="large">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
    borderRadius: radius.card,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
  },
});
