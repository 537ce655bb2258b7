import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { commonMessages } from '@/locales/common';

import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  text: string;
  icon?: IconName;
  tone?: 'caution' | 'secondary';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A line about the app itself, which a screen reader announces. */
export function Notice({ text, icon, tone = 'caution', action, onDismiss }: NoticeProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View role="alert" style={[styles.notice, styles[tone]]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="label" tone={tone === 'caution' ? 'caution' : 'text'} style={styles.text}>
        {text}
      </AppText>
      {action && <Button kind="plain" label={action.label} onPress={action.onPress} style={styles.control} />}
      {onDismiss && <IconButton icon="close" label={t.close} onPress={onDismiss} style={styles.control} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  caution: { backgroundColor: colors.cautionSurface, borderColor: colors.cautionOutline },
  secondary: { backgroundColor: colors.pressed, borderColor: colors.rule },
  text: { flex: 1, paddingVertical: space.small },
  control: { paddingHorizontal: space.small, marginRight: -space.small },
});
