import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: 'solid' | 'outline' | 'plain';
}

export function Button({ label, kind = 'solid', style, ...props }: ButtonProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.centred, styles.button, kind !== 'plain' && styles[kind], style]}>
      <AppText variant="heading" tone={kind === 'solid' ? 'onAccent' : 'accent'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.centred, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  button: { borderRadius: radius.control, paddingHorizontal: space.gutter, paddingVertical: space.small },
  solid: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.accentWash, borderWidth: 1, borderColor: colors.accentOutline },
  label: { fontSize: 15, textAlign: 'center' },
});
