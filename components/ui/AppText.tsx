import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, TONES, typeScale, type TextVariant, type Tone } from '@/constants/theme';
import { figureFont } from '@/integrations/device/figureFont';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

const variants = StyleSheet.create(typeScale);
const tones = StyleSheet.create(Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])));
const styles = StyleSheet.create({ figure: figureFont });

export function AppText({ variant = 'body', tone = 'text', style, ...props }: AppTextProps): ReactNode {
  return <Text maxFontSizeMultiplier={2} {...props} style={[variants[variant], tones[tone], style]} />;
}

/** A number, in tabular digits so that it does not jitter as it changes. */
export function Figure({ style, ...props }: AppTextProps): ReactNode {
  return <AppText maxFontSizeMultiplier={1.5} {...props} style={[styles.figure, style]} />;
}
