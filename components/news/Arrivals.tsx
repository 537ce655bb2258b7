import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { newsMessages } from '@/locales/news';

/** Floats over the top of a list that is being read, and offers the headlines that have come meanwhile. */
export function Arrivals({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const t = useMessages(newsMessages);
  if (count === 0) return null;
  return (
    <Touchable onPress={onPress} style={styles.floating}>
      <View style={styles.pill}>
        <Icon name="arrow-up" size={12} tone="onAccent" />
        <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1.5}>
          {t.arrivals(count)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', zIndex: 1, top: space.small, alignSelf: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    paddingVertical: 7,
    borderRadius: size.target,
    backgroundColor: colors.accent,
  },
});
