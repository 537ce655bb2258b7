import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** Small grey text. With none, it takes no room. */
export function Hint({ text }: { text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <AppText variant="caption" tone="secondary" style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1 } });
