import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useMessages } from '@/contexts/language';
import { watchlistMessages } from '@/locales/watchlist';

export function AddFirstStock(): ReactNode {
  const t = useMessages(watchlistMessages);
  return (
    <EmptyState
      icon="star-o"
      title={t.emptyTitle}
      hint={t.emptyHint}
      action={{ label: t.search, onPress: () => router.navigate('/search') }}
    />
  );
}
