import { useContext, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FloatingHeight, ScreenScroll } from '@/components/ui/ScreenScroll';
import { size } from '@/constants/theme';
import { useLanguage } from '@/contexts/language';
import { sortedItems } from '@/domain/watchlist';
import { presentQuote } from '@/presenters/quote';
import { ROW_HEIGHT } from '@/presenters/watchlistLayout';

import { listStyles, openStand, type ListProps } from './listParts';
import { QuoteRow } from './QuoteRow';

/** The prices alone, with room for the rest, until the full list has loaded. The first frame has only those in view. */
export function FirstRows({ list, sort, state, layout }: ListProps): ReactNode {
  const { quotes, now, refresh } = state;
  const { columns, gap, stripHeight } = layout;
  const language = useLanguage();
  const room = useWindowDimensions().height - size.header - stripHeight - size.target - useContext(FloatingHeight);
  const isFirstFrame = useDeferredValue(false, true);
  const count = isFirstFrame ? columns * Math.max(1, Math.round(room / ROW_HEIGHT)) : list.length;
  const parts = listStyles(layout);

  return (
    <ScreenScroll onRefresh={refresh}>
      <View style={parts.strip} />
      <View style={parts.toolbar} />
      <View style={parts.card}>
        <View style={[styles.grid, { margin: -gap / 2 }, parts.rows]}>
          {sortedItems(list, sort, quotes, now)
            .slice(0, count)
            .map((item) => (
              <View key={item.code} style={{ width: `${100 / columns}%`, padding: gap / 2 }}>
                <View testID={`row-${item.code}`} style={parts.row}>
                  <QuoteRow
                    row={presentQuote(item, quotes[item.code], now, language)}
                    layout={layout}
                    onPress={() => openStand(item.code)}
                  />
                </View>
              </View>
            ))}
        </View>
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
