import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveCardToggle } from '@/components/liveCard/LiveCardToggle';
import { useLaterParts } from '@/components/shell/later';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useMessages } from '@/contexts/language';
import { useQuotes } from '@/hooks/useQuotes';
import { useValue } from '@/hooks/useValue';
import { watchlistMessages } from '@/locales/watchlist';
import { watchlistLayout } from '@/presenters/watchlistLayout';
import { sortPreference } from '@/services/watchlist/sortPreference';
import { watchlist } from '@/services/watchlist/watchlist';

import { AddFirstStock } from './AddFirstStock';
import { FirstRows } from './FirstRows';

export function WatchlistScreen(): ReactNode {
  const t = useMessages(watchlistMessages);
  const list = useValue(watchlist);
  const sort = useValue(sortPreference);
  const state = useQuotes();
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const layout = useMemo(() => watchlistLayout(width - left - right, fontScale), [width, left, right, fontScale]);
  const parts = useLaterParts(list.length === 0 || state.reply !== undefined || state.failing);
  const List = useDeferredValue<typeof parts | null>(parts, null)?.FullList ?? FirstRows;

  return (
    <Screen
      wide
      title={t.title}
      source={list.length > 0 ? state : undefined}
      actions={
        <>
          <IconButton icon="search" label={t.search} onPress={() => router.navigate('/search')} />
          <IconButton icon="desktop" label={t.stand} onPress={() => router.navigate('/stand')} />
          <LiveCardToggle />
          <IconButton icon="cog" label={t.settings} onPress={() => router.navigate('/settings')} />
        </>
      }
    >
      {list.length === 0 ? (
        <ScreenScroll>
          <AddFirstStock />
        </ScreenScroll>
      ) : (
        <List list={list} sort={sort} state={state} layout={layout} />
      )}
    </Screen>
  );
}
