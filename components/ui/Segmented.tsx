import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { haptics } from '@/integrations/device/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

interface OptionProps<Value extends string> extends Omit<ChoiceProps<Value>, 'label' | 'options'> {
  option: Value;
  face: ViewStyle;
  onLayout?: ViewProps['onLayout'];
}

export function Option<Value extends string>(props: OptionProps<Value>): ReactNode {
  const { option, labels, value, onChange, face, onLayout } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={option === value}
      style={styles.option}
      onLayout={onLayout}
      onPress={() => {
        haptics.tick();
        onChange(option);
      }}
    >
      <View style={[styles.centred, face, option === value && styles.selected]}>
        <AppText variant="label" tone={option === value ? 'onAccent' : 'secondary'} maxFontSizeMultiplier={1.5}>
          {labels[option]}
        </AppText>
      </View>
    </Touchable>
  );
}

export function Segmented<Value extends string>({ label, options, ...choice }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Option key={option} {...choice} option={option} face={styles.face} />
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
  option: { flexGrow: 1, paddingVertical: space.tight },
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  face: { paddingHorizontal: 3, borderRadius: radius.input },
  selected: { backgroundColor: colors.accent },
});
