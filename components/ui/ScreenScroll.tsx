import { createContext, useContext, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size, space } from '@/constants/theme';

/** The height of whatever floats over the foot of the screen: notices, the banner and the tab bar. */
export const FloatingHeight = createContext(0);

/** The widest that the screen's content gets. */
export const ColumnWidth = createContext<number>(size.column);

/** For a screen's ScrollView or FlatList: the column, room under the last card, and pull to refresh. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollViewProps {
  const paddingBottom = useSafeAreaInsets().bottom + useContext(FloatingHeight) + space.gutter;
  const maxWidth = useContext(ColumnWidth);
  const [refreshing, setRefreshing] = useState(false);
  return {
    contentContainerStyle: [styles.content, { paddingBottom, maxWidth }],
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
    // Lets a keyboard scroll a page that has no control in it.
    tabIndex: 0,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
      />
    ),
  };
}

interface ScreenScrollProps extends ScrollViewProps {
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScroll({ onRefresh, ...props }: ScreenScrollProps): ReactNode {
  return <ScrollView {...useScrollProps(onRefresh)} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: 12,
    gap: space.gap,
  },
});
