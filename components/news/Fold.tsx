import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';

/** Shows or hides the rows under it. */
export function Fold({ label, open, style, ...props }: TouchableProps & { label: string; open: boolean }): ReactNode {
  return (
    <Touchable aria-expanded={open} {...props} style={[styles.fold, style]}>
      <AppText variant="label" tone="secondary" style={styles.label}>
        {label}
      </AppText>
      <Icon name={open ? 'angle-up' : 'angle-down'} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  label: { flexShrink: 1 },
});
