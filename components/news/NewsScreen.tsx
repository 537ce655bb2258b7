import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { AddFirstStock } from '@/components/watchlist/AddFirstStock';
import { size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { countArrivals, countRows, toSections } from '@/domain/news';
import { useNews } from '@/hooks/useNews';
import { useStillWhileRead } from '@/hooks/useStillWhileRead';
import { useValue } from '@/hooks/useValue';
import { newsMessages } from '@/locales/news';
import { newsFilter } from '@/services/news/filter';
import { watchlist } from '@/services/watchlist/watchlist';

import { Arrivals } from './Arrivals';
import { FeedsDownNotice, FeedTime } from './FeedTime';
import { NewsList } from './NewsList';

export function NewsScreen(): ReactNode {
  const t = useMessages(newsMessages);
  const news = useNews();
  const watched = useValue(watchlist);
  const remembered = useValue(newsFilter);
  const { shown, showLatest, listeners } = useStillWhileRead(news.headlines);
  const [restarts, setRestarts] = useState(0);

  const labels = useMemo(() => {
    const counts = countRows(
      shown ?? [],
      watched.map(({ code }) => code),
    );
    const stocks = watched.flatMap(({ code, name }, place) =>
      counts[place] ? [[code, `${name} ${counts[place]}`] as const] : [],
    );
    return new Map<string, string>([...Object.entries(t.scope), ...stocks]);
  }, [shown, watched, t]);
  // A remembered stock may have been deleted since, or have no news today.
  const filter = labels.has(remembered) ? remembered : 'mine';
  const codes = useMemo(
    () => (filter === 'all' ? undefined : filter === 'mine' ? watched.map(({ code }) => code) : [filter]),
    [filter, watched],
  );
  const sections = useMemo(() => toSections(shown ?? [], codes), [shown, codes]);
  const arrivals = shown === news.headlines ? 0 : countArrivals(shown ?? [], news.headlines ?? [], codes);

  function startAtTop(): void {
    showLatest();
    setRestarts(restarts + 1);
  }

  function choose(next: string): void {
    void newsFilter.set(next);
    startAtTop();
  }

  function whyEmpty(): ReactElement {
    if (codes?.length === 0) return <AddFirstStock />;
    if (!shown) return <Placeholder state={news} />;
    if (shown.length === 0) return <EmptyState icon="newspaper-o" title={t.emptyTitle} hint={t.emptyHint} />;
    const showAll = { label: t.showAll, onPress: () => choose('all') };
    return <EmptyState icon="newspaper-o" title={t.noneMineTitle} hint={t.noneMineHint} action={showAll} />;
  }

  return (
    <Screen title={t.title} source={news} actions={<FeedTime news={news} />} notices={<FeedsDownNotice news={news} />}>
      <View style={styles.chips}>
        <Chips
          label={t.filter}
          options={[...labels.keys()]}
          labels={Object.fromEntries(labels)}
          value={filter}
          onChange={choose}
        />
      </View>
      <View style={styles.list}>
        <Arrivals count={arrivals} onPress={startAtTop} />
        <NewsList
          key={restarts}
          sections={sections}
          empty={whyEmpty()}
          onRefresh={() => news.refresh().then(showLatest)}
          {...listeners}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter, paddingTop: 12 },
  list: { flex: 1 },
});
