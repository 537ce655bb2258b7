import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { space } from '@/constants/theme';

import { useScrollProps } from './ScreenScroll';

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  /** The list goes back to its top when this changes. */
  resetKey?: string;
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** `ScreenScroll` for a long list of cards, of which only those near the screen are drawn. */
export function ScreenList<Item>({ onRefresh, resetKey, ...props }: ScreenListProps<Item>): ReactNode {
  const scroll = useScrollProps(onRefresh);
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);

  return (
    <FlatList
      ref={list}
      {...scroll}
      style={styles.list}
      contentContainerStyle={[scroll.contentContainerStyle, styles.content]}
      ItemSeparatorComponent={Gap}
      windowSize={7}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Scrolled rows stop short of a control that is pinned above them.
  list: { marginTop: space.small },
  // A FlatList does not count a flex gap in the height of the rows that it leaves undrawn.
  content: { gap: 0, paddingTop: space.tight },
  gap: { height: space.gap },
});
