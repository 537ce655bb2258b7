import { router } from 'expo-router';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { cardStyles } from '@/components/ui/Card';
import { colors, size, space } from '@/constants/theme';
import type { Sort, Watchlist } from '@/domain/watchlist';
import type { QuotesState } from '@/hooks/useQuotes';
import type { WatchlistLayout } from '@/presenters/watchlistLayout';

// What the first rows and the full list share, so that nothing moves when one takes the other's place.

export interface ListProps {
  list: Watchlist;
  sort: Sort;
  state: QuotesState;
  layout: WatchlistLayout;
}

export function openStand(code: string): void {
  router.navigate(`/stand?code=${code}`);
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', paddingHorizontal: space.card, marginBottom: -space.small },
  toolbar: { height: size.target, marginBottom: -space.small, backgroundColor: colors.page },
  clipped: { overflow: 'hidden' },
  ruled: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  lastRuleHidden: { marginBottom: -1 },
});

type Part = 'strip' | 'toolbar' | 'card' | 'rows' | 'row';

export function listStyles({ columns, stripHeight }: WatchlistLayout): Record<Part, StyleProp<ViewStyle>> {
  const card = [cardStyles.surface, styles.clipped];
  return {
    strip: [cardStyles.surface, styles.strip, { height: stripHeight }],
    toolbar: styles.toolbar,
    ...(columns === 1
      ? { card, rows: styles.lastRuleHidden, row: styles.ruled }
      : { card: null, rows: null, row: card }),
  };
}
