import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { commonMessages } from '@/locales/common';

import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** Beside the title: a date, a unit, a badge or a link. */
  note?: ReactNode;
  /** Ends the card with "For reference only". */
  referenceOnly?: boolean;
}

export function Card({ title, note, referenceOnly, style, children, ...props }: CardProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View {...props} style={[cardStyles.surface, styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.titled}>
            <View style={styles.tick} />
            <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
          </View>
          {typeof note !== 'string' ? (
            note
          ) : (
            <AppText variant="caption" tone="secondary" style={styles.title}>
              {note}
            </AppText>
          )}
        </View>
      )}
      {children}
      {referenceOnly && (
        <AppText variant="caption" tone="secondary">
          {t.referenceOnly}
        </AppText>
      )}
    </View>
  );
}

/** For rows and other things that look like a card but lay themselves out. */
export const cardStyles = StyleSheet.create({
  surface: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderRadius: radius.card },
});

const styles = StyleSheet.create({
  card: { padding: space.card, gap: space.gap },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
  titled: { flexDirection: 'row', alignItems: 'center', gap: space.small, flexShrink: 1 },
  tick: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.accent },
  title: { flexShrink: 1 },
});
