import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function HeadlineText({ children }: { children: string }): ReactNode {
  return (
    <AppText lineBreakStrategyIOS="hangul-word" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { fontWeight: '700' } });
