import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for content that is empty or failed, and says what to do next. */
export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={36} />
      <AppText variant="large" style={styles.centred}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText tone="secondary" style={styles.centred}>
          {hint}
        </AppText>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.gap, padding: 24 },
  centred: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: space.small, minWidth: 160 },
});
