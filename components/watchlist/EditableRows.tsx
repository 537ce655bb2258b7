import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';

import { AppText } from '@/components/ui/AppText';
import { useScrollProps } from '@/components/ui/ScreenScroll';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { haptics } from '@/integrations/device/haptics';
import { watchlistMessages } from '@/locales/watchlist';
import type { QuoteText } from '@/presenters/quote';

import { Grip, QuoteRow, type RowActions, type RowsProps } from './QuoteRow';

interface SwipeRowProps {
  row: QuoteText;
  index: number;
  actions: RowActions;
}

function SwipeRow({ row, index, actions }: SwipeRowProps): ReactNode {
  const t = useMessages(watchlistMessages);
  // With a mouse, the end of a swipe is also a press.
  const swiping = useRef(false);
  const guarded = useMemo(
    () => ({ ...actions, open: (code: string) => void (swiping.current || actions.open(code)) }),
    [actions],
  );
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      containerStyle={styles.swipeable}
      renderRightActions={() => (
        <Touchable aria-label={t.deleteStock(row.name)} onPress={() => actions.remove(row.code)} style={styles.delete}>
          <AppText variant="label">{t.delete}</AppText>
        </Touchable>
      )}
    >
      <QuoteRow
        row={row}
        index={index}
        actions={guarded}
        handle={
          <Sortable.Handle style={styles.handle}>
            <Grip />
          </Sortable.Handle>
        }
      />
    </Swipeable>
  );
}

const codeOf = (row: QuoteText): string => row.code;

/** The rows with swipe to delete and drag to reorder. */
export function EditableRows({ rows, actions, onRefresh, footer }: RowsProps): ReactNode {
  const scrollable = useAnimatedRef<Animated.ScrollView>();
  const renderItem = useCallback(
    ({ item, index }: SortableGridRenderItemInfo<QuoteText>) => <SwipeRow row={item} index={index} actions={actions} />,
    [actions],
  );
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollable} {...useScrollProps(onRefresh)}>
        <Sortable.Grid
          columns={1}
          customHandle
          data={rows}
          keyExtractor={codeOf}
          renderItem={renderItem}
          rowGap={space.gap}
          scrollableRef={scrollable}
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          itemEntering={null}
          onDragStart={haptics.tick}
          onDragEnd={({ key, toIndex }) => actions.move(key, toIndex)}
        />
        {footer}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  swipeable: { borderRadius: radius.card },
  handle: { flexDirection: 'row' },
  delete: {
    width: 80,
    marginLeft: space.small,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
    borderRadius: radius.card,
  },
});
