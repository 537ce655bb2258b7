import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Segmented } from '@/components/ui/Segmented';
import { AddFirstStock } from '@/components/watchlist/AddFirstStock';
import { useMessages } from '@/contexts/language';
import { toStories, type Story } from '@/domain/news';
import { useArticleOpener } from '@/hooks/useArticleOpener';
import { useNow } from '@/hooks/useNow';
import { useResource } from '@/hooks/useResource';
import { useValue } from '@/hooks/useValue';
import { newsMessages } from '@/locales/news';
import { formatStamp } from '@/presenters/format';
import { newsResource } from '@/services/news/headlines';
import { watchlist } from '@/services/watchlist/watchlist';

import { HeadlineCard } from './HeadlineCard';
import { OpenProblemNotice } from './OpenProblemNotice';

const SCOPES = ['all', 'mine'] as const;

/** New headlines come in at the top, and must not move the one being read. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 1 };

export function NewsScreen(): ReactNode {
  const t = useMessages(newsMessages);
  const state = useResource(newsResource);
  const watched = useValue(watchlist);
  const now = useNow();
  const opener = useArticleOpener();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');

  const headlines = state.reply?.data;
  const stories = useMemo(
    () => toStories(headlines ?? [], scope === 'mine' ? watched.map(({ code }) => code) : undefined),
    [headlines, scope, watched],
  );

  const openArticle = opener.open;
  const open = useCallback(
    ({ lead, outlets }: Story) =>
      outlets.length > 1
        ? router.navigate({ pathname: '/compare', params: { cluster: lead.clusterId } })
        : openArticle(lead.link),
    [openArticle],
  );

  function whyEmpty(): ReactElement {
    if (scope === 'mine' && watched.length === 0) return <AddFirstStock />;
    if (!headlines) return <Placeholder state={state} />;
    if (headlines.length === 0) return <EmptyState icon="newspaper-o" title={t.emptyTitle} hint={t.emptyHint} />;
    const showAll = { label: t.showAll, onPress: () => setScope('all') };
    return <EmptyState icon="newspaper-o" title={t.noneMineTitle} hint={t.noneMineHint} action={showAll} />;
  }

  return (
    <Screen
      title={t.title}
      source={state}
      notices={
        <>
          <Segmented label={t.filter} options={SCOPES} labels={t.scope} value={scope} onChange={setScope} />
          <OpenProblemNotice {...opener} />
        </>
      }
    >
      <ScreenList
        key={scope}
        testID="news-list"
        data={stories}
        keyExtractor={({ lead }) => lead.id}
        renderItem={({ item }) => (
          <HeadlineCard
            story={item}
            time={formatStamp(Date.parse(item.lead.publishedAt), now)}
            stocks={watched.flatMap(({ code, name }) => (item.lead.codes.includes(code) ? name : [])).join(' · ')}
            onOpen={open}
          />
        )}
        ListEmptyComponent={whyEmpty()}
        maintainVisibleContentPosition={KEEP_PLACE}
        onRefresh={state.refresh}
      />
    </Screen>
  );
}
