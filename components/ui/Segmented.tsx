import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { haptics } from '@/integrations/device/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>(props: SegmentedProps<Value>): ReactNode {
  const { label, options, labels, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.segment}
          onPress={() => {
            haptics.tick();
            onChange(option);
          }}
        >
          <View style={[styles.face, option === value && styles.selected]}>
            <AppText variant="label" tone={option === value ? 'onAccent' : 'secondary'} maxFontSizeMultiplier={1.5}>
              {labels[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.tight,
    backgroundColor: colors.inset,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // The target takes in the track's padding, so the control stays slim.
  segment: { flexGrow: 1, paddingVertical: space.tight },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3, borderRadius: radius.input },
  selected: { backgroundColor: colors.accent },
});
