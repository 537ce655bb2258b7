import { useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { MarketStrip } from '@/components/indices/MarketStrip';
import { FloatingHeight, useScrollProps } from '@/components/ui/ScreenScroll';
import { colors, size } from '@/constants/theme';
import { useLanguage } from '@/contexts/language';
import { codesOf, countMovers, sortedItems } from '@/domain/watchlist';
import { useLines } from '@/hooks/useLines';
import { useDelisted, useRenames } from '@/hooks/useListingChanges';
import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { presentQuote } from '@/presenters/quote';
import { ROW_HEIGHT } from '@/presenters/watchlistLayout';
import { moveStock } from '@/services/watchlist/edits';

import { listStyles, type ListProps } from './listParts';
import { ListRow, type Row } from './ListRow';
import { Toolbar } from './Toolbar';
import { useReveal } from './useReveal';
import { swipedCode, useRowActions } from './useRowActions';
import { useSteadyOrder } from './useSteadyOrder';

/** A finger that moves sooner is scrolling, even from a handle. A mouse never is. */
const HOLD_TO_DRAG = { row: 450, handle: 200, handleByMouse: 0 };

const codeOf = (row: Row): string => row.code;
const drop = ({ key, toIndex }: SortableGridDragEndParams<Row>): void => moveStock(key, toIndex);

/** The Watchlist with all that the first price does not wait for: the strip, lines, sorting, sharing and editing. */
export function FullList({ list, sort: chosenSort, state, layout }: ListProps): ReactNode {
  const { quotes, now } = state;
  const language = useLanguage();
  const scroll = useAnimatedRef<Animated.ScrollView>();
  const scrollProps = useScrollProps(state.refresh);
  const covered = useSafeAreaInsets().bottom + useContext(FloatingHeight);
  const [editing, setEditing] = useState(false);
  const [byMouse, setByMouse] = useState(false);
  // Dragging changes the saved order, so Edit mode shows that one.
  const sort = editing ? 'MINE' : chosenSort;
  const [items, holdProps] = useSteadyOrder(sortedItems(list, sort, quotes, now), sort);
  const { marked, noteHeight, scrollToNew } = useReveal(scroll, codesOf(items), layout);
  const swiped = useValue(swipedCode);
  const actions = useRowActions();
  const lineOf = useLines(state);
  const delisted = useDelisted(list, state);
  useRenames(state);

  const rows = items.map((item): Row => {
    const { code, order } = item;
    const mode = editing ? 'EDITING' : delisted.includes(code) ? 'DELISTED' : code === swiped ? 'SWIPED' : 'QUOTE';
    const text = presentQuote(item, quotes[code], now, language);
    // A row does not show the quote's time, which would redraw it each minute.
    return { ...text, time: '', mode, line: lineOf(code), order: sort === 'MINE' ? order : null };
  });
  const lift = useCallback(() => {
    haptics.tick();
    actions.swipe(null);
  }, [actions]);
  const parts = useMemo(() => listStyles(layout), [layout]);

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scroll}
        testID="watchlist"
        {...scrollProps}
        {...holdProps}
        stickyHeaderIndices={[1]}
        onContentSizeChange={scrollToNew}
      >
        {state.reply || state.failing ? (
          <MarketStrip {...layout.strip} style={parts.strip} />
        ) : (
          <View style={parts.strip} />
        )}
        <View style={parts.toolbar}>
          <Toolbar
            movers={countMovers(list, quotes, now)}
            sort={chosenSort}
            compact={layout.compact}
            editing={editing}
            onEditing={(on) => {
              swipedCode.set(null);
              setEditing(on);
            }}
          />
        </View>
        <View
          style={parts.card}
          onPointerEnter={({ nativeEvent }) => setByMouse(nativeEvent.pointerType === 'mouse')}
          onPointerLeave={() => setByMouse(false)}
        >
          <View style={parts.rows}>
            <Sortable.Grid
              data={rows}
              keyExtractor={codeOf}
              renderItem={({ item }) => (
                <View
                  testID={`row-${item.code}`}
                  style={parts.row}
                  onStartShouldSetResponderCapture={() => actions.touch(item.code)}
                  onLayout={(event) => noteHeight(item.code, event)}
                >
                  {marked.includes(item.code) && (
                    <View testID="new-row" style={[StyleSheet.absoluteFill, styles.mark]} />
                  )}
                  <ListRow row={item} layout={layout} actions={actions} />
                </View>
              )}
              columns={layout.columns}
              rowGap={layout.gap}
              columnGap={layout.gap}
              sortEnabled={sort === 'MINE'}
              customHandle
              dragActivationDelay={HOLD_TO_DRAG[editing ? (byMouse ? 'handleByMouse' : 'handle') : 'row']}
              enableActiveItemSnap={false}
              activeItemScale={1.02}
              overDrag="none"
              itemEntering={null}
              scrollableRef={scroll}
              autoScrollActivationOffset={[size.target + ROW_HEIGHT, covered + ROW_HEIGHT]}
              autoScrollMaxOverscroll={[size.target + ROW_HEIGHT, covered + ROW_HEIGHT]}
              autoScrollMaxVelocity={2000}
              onDragStart={lift}
              onDragEnd={drop}
            />
          </View>
        </View>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ mark: { backgroundColor: colors.accentWash } });
