import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { compareStory } from '@/domain/news';
import { useArticleOpener } from '@/hooks/useArticleOpener';
import { useNews } from '@/hooks/useNews';
import { useNow } from '@/hooks/useNow';
import { newsMessages } from '@/locales/news';
import { newsResource } from '@/services/news/headlines';
import { refresh } from '@/services/relay/resources';

import { FeedsDownNotice, FeedTime } from './FeedTime';
import { OutletCard } from './OutletCard';

/** Below this width, at the reader's text size, a half-width column holds hardly a word. */
const TWO_COLUMNS_FROM = 280;
/** More columns are added only where each gets this much. */
const ROOMY_COLUMN = 240;

export function CompareScreen(): ReactNode {
  const t = useMessages(newsMessages);
  const { cluster = '' } = useLocalSearchParams<{ cluster?: string }>();
  const news = useNews();
  const now = useNow();
  const { open } = useArticleOpener();
  const { width, fontScale } = useWindowDimensions();
  const comparison = useMemo(() => compareStory(news.headlines ?? [], cluster), [news.headlines, cluster]);

  // Today can link to a story that is newer than the list held, so the relay is asked before it is said to have passed.
  const [askedAbout, setAskedAbout] = useState<string>();
  const isUnsure = !comparison && askedAbout !== cluster;
  useEffect(() => {
    if (isUnsure) void refresh(newsResource).then(() => setAskedAbout(cluster));
  }, [isUnsure, cluster]);

  function content(): ReactNode {
    if (!comparison && (isUnsure || news.failure)) return <Placeholder state={news} />;
    if (!comparison) {
      const toNews = { label: t.toNews, onPress: () => router.dismissTo('/news') };
      return <EmptyState icon="clock-o" title={t.goneTitle} hint={t.goneHint} action={toNews} />;
    }
    const { coverage, shared } = comparison;
    // A lone syllable says nothing out of its sentence.
    const named = shared.filter((word) => word.length > 1);
    const room = Math.min(width, size.wideColumn) / fontScale;
    const columns =
      room < TWO_COLUMNS_FROM ? 1 : Math.min(coverage.length, Math.max(2, Math.floor(room / ROOMY_COLUMN)));
    return (
      <>
        <View style={styles.summary}>
          <AppText variant="caption" tone="secondary">
            {t.outlets(coverage.length)} · {t.articles(coverage.flatMap(({ headlines }) => headlines).length)}
          </AppText>
          {named.length > 0 && (
            <AppText tone="secondary" lineBreakStrategyIOS="hangul-word">
              {t.sharedWords} <AppText variant="heading">{named.join(' · ')}</AppText>
            </AppText>
          )}
        </View>
        <View style={styles.grid}>
          {coverage.map((each) => (
            <View key={each.outlet} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
              <OutletCard {...each} shared={shared} now={now} onOpen={open} />
            </View>
          ))}
        </View>
      </>
    );
  }

  return (
    <Screen
      wide
      title={t.compare}
      parent="/news"
      source={news}
      actions={<FeedTime news={news} />}
      notices={<FeedsDownNotice news={news} />}
    >
      <ScreenScroll onRefresh={news.refresh}>{content()}</ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.tight },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2 },
  cell: { padding: space.gap / 2 },
});
