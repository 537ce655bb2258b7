import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { formatSignedPercent, MISSING } from '@/presenters/format';

import { useChangeTone } from './tone';

interface RowText {
  label: string;
  hint?: string;
}

interface FigureRowProps extends RowText {
  value: string;
  /** After the value, in the text face: the figures' face has no letters. */
  unit?: string;
  /** Colours the value by its sign. */
  change?: number | null;
  /** Just before the value. */
  mark?: ReactNode;
  large?: boolean;
}

/** A name and its figure, which a screen reader reads as one. */
export function FigureRow({ label, hint, value, unit, change, mark, large }: FigureRowProps): ReactNode {
  const toneOf = useChangeTone();
  return (
    <View accessible style={styles.row}>
      <View style={styles.names}>
        <AppText>{label}</AppText>
        {hint !== undefined && <Hint text={hint} />}
      </View>
      {mark}
      <View style={styles.amount}>
        <Figure variant={large ? 'title' : 'heading'} tone={change === undefined ? 'text' : toneOf(change)}>
          {value}
        </Figure>
        {unit !== undefined && value !== MISSING && <Hint text={unit} />}
      </View>
    </View>
  );
}

export function PercentRow({ pct, ...text }: RowText & { pct: number | null }): ReactNode {
  return <FigureRow {...text} value={formatSignedPercent(pct)} change={pct} />;
}

export function Hint({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" tone="secondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  names: { flex: 1 },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
