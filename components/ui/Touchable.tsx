import { useId, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { size } from '@/constants/theme';

import { takeTap } from './TapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on a stepper. Otherwise a double tap is one action. */
  repeats?: boolean;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, repeats, onPress, ...props }: TouchableProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && ((event) => takeTap(repeats ? id : undefined) && onPress(event))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
