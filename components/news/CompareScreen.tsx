import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { coverageOf } from '@/domain/news';
import { useArticleOpener } from '@/hooks/useArticleOpener';
import { useNow } from '@/hooks/useNow';
import { useResource } from '@/hooks/useResource';
import { newsMessages } from '@/locales/news';
import { newsResource } from '@/services/news/headlines';

import { OpenProblemNotice } from './OpenProblemNotice';
import { OutletCard } from './OutletCard';

/** Below this width, at the reader's text size, a half-width column holds hardly a word. */
const TWO_COLUMNS_FROM = 280;

export function CompareScreen(): ReactNode {
  const t = useMessages(newsMessages);
  const { cluster = '' } = useLocalSearchParams<{ cluster?: string }>();
  const state = useResource(newsResource);
  const now = useNow();
  const opener = useArticleOpener();
  const { width, fontScale } = useWindowDimensions();
  const column = width / fontScale >= TWO_COLUMNS_FROM ? '50%' : '100%';
  const coverage = coverageOf(state.reply?.data ?? [], cluster);

  function content(): ReactNode {
    if (!state.reply) return <Placeholder state={state} />;
    if (coverage.length === 0) {
      const toNews = { label: t.toNews, onPress: () => router.dismissTo('/news') };
      return <EmptyState icon="clock-o" title={t.goneTitle} hint={t.goneHint} action={toNews} />;
    }
    return (
      <>
        <AppText variant="label" tone="secondary">
          {t.compareIntro(coverage.length)}
        </AppText>
        <View style={styles.grid}>
          {coverage.map((each) => (
            <View key={each.outlet} style={[styles.cell, { width: column }]}>
              <OutletCard {...each} now={now} onOpen={opener.open} />
            </View>
          ))}
        </View>
      </>
    );
  }

  return (
    <Screen title={t.compare} parent="/news" source={state} notices={<OpenProblemNotice {...opener} />}>
      <ScreenScroll onRefresh={state.refresh}>{content()}</ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2 },
  cell: { padding: space.gap / 2 },
});
