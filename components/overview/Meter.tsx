import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, type Tone } from '@/constants/theme';
import { clamp } from '@/domain/numbers';

interface MeterProps {
  /** Null leaves the track empty. */
  value: number | null;
  min: number;
  max: number;
  tone: Tone;
  /** Values at which the track is notched. */
  marks?: number[];
}

/** A bar from zero to the value. It repeats a figure beside it, so a screen reader skips it. */
export function Meter({ value, min, max, tone, marks = [] }: MeterProps): ReactNode {
  const along = (point: number): number => ((clamp(point, min, max) - min) / (max - min)) * 100;
  const percent = (share: number): DimensionValue => `${share}%`;
  const [zero, end] = [along(0), along(value ?? 0)];
  const fill = { left: percent(Math.min(zero, end)), width: percent(Math.abs(end - zero)) };
  return (
    <View aria-hidden style={meterStyles.track}>
      <View style={[styles.part, fill, { backgroundColor: colors[tone] }]} />
      {marks.map((mark) => (
        <View key={mark} style={[styles.part, styles.mark, { left: percent(along(mark)) }]} />
      ))}
    </View>
  );
}

export const meterStyles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
});

const styles = StyleSheet.create({
  part: { position: 'absolute', top: 0, bottom: 0 },
  mark: { width: 2, marginLeft: -1, backgroundColor: colors.card },
});
