import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space } from '@/constants/theme';
import { clamp } from '@/domain/numbers';
import { textScale } from '@/integrations/device/textScale';

const NARROWEST = 350;

/** Deals its cards out to as many columns as the window has room for, so the first ones stay on top. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const width = Math.min(useWindowDimensions().width, size.wideColumn);
  const count = clamp(Math.floor(width / (NARROWEST * textScale())), 1, 3);
  const cards = Children.toArray(children);
  return (
    <View style={styles.columns}>
      {Array.from({ length: count }, (_, column) => (
        <View key={column} style={styles.column}>
          {cards.filter((_card, index) => index % count === column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.gap },
  column: { flex: 1, gap: space.gap },
});
