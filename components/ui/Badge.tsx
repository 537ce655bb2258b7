import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

import { AppText } from './AppText';

export type BadgeTone = 'accent' | 'secondary' | 'caution';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  /** A fixed size that ignores the system's, for layouts that cannot scroll. */
  fontSize?: number;
}

const lineHeightOf = (fontSize: number): number => Math.round(fontSize * 1.4);

export function Badge({ label, tone = 'secondary', fontSize }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={fontSize ? 1 : 1.5}
        style={fontSize ? { fontSize, lineHeight: lineHeightOf(fontSize) } : styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: radius.badge, paddingHorizontal: 6, paddingVertical: 1 },
  label: { fontSize: 11, lineHeight: 16 },
  accent: { backgroundColor: colors.accentWash, borderColor: colors.accentOutline },
  caution: { backgroundColor: colors.cautionWash, borderColor: colors.cautionOutline },
  secondary: { borderColor: colors.rule },
});
