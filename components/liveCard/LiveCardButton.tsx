import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { colors, radius } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { liveCardMessages } from '@/locales/liveCard';

export function LiveCardButton({ on, onPress }: { on: boolean; onPress: () => void }): ReactNode {
  const t = useMessages(liveCardMessages);
  return (
    <IconButton
      icon="bolt"
      label={t.liveCard}
      role="switch"
      aria-checked={on}
      tone={on ? 'accent' : 'secondary'}
      style={on && styles.on}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  on: {
    backgroundColor: colors.accentWash,
    borderColor: colors.accentOutline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
