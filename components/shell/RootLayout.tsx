import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Dimensions, Platform } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { TapGuard } from '@/components/ui/TapGuard';
import { colors } from '@/constants/theme';
import { LanguageProvider, useMessages } from '@/contexts/language';
import { useTappedPath } from '@/hooks/useTappedPath';
import { useValue } from '@/hooks/useValue';
import { commonMessages } from '@/locales/common';
import { started } from '@/services/app/startup';
import { queryClient } from '@/services/relay/queryClient';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent } };

const { width, height } = Dimensions.get('screen');
/** On Android "all" ignores the rotation lock. */
const rotating = Platform.OS === 'android' ? 'default' : 'all';
/** On a phone only Stand mode rotates; on a tablet everything does. */
const orientation = Math.min(width, height) < 600 ? 'portrait_up' : rotating;

export function RootLayout(): ReactNode {
  const ready = useValue(started);
  useTappedPath(ready);
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <LanguageProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="light" />
          <TapGuard>
            <Stack screenOptions={{ headerShown: false, orientation }}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen
                name="stand"
                dangerouslySingular
                options={{
                  orientation: rotating,
                  animation: 'fade',
                  // A swipe moves between stocks here, not back.
                  gestureEnabled: false,
                  autoHideHomeIndicator: true,
                  navigationBarHidden: true,
                  contentStyle: { backgroundColor: colors.stand },
                }}
              />
            </Stack>
          </TapGuard>
        </ThemeProvider>
      </LanguageProvider>
    </QueryClientProvider>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useMessages(commonMessages);
  return <EmptyState icon="exclamation-circle" title={t.crashed} action={{ label: t.retry, onPress: retry }} />;
}
