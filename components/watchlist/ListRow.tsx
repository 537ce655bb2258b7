import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { SmallLine } from '@/components/intraday/SmallLine';
import { AppText, Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { watchlistEditMessages } from '@/locales/watchlistEdit';
import type { ShownLine } from '@/presenters/intraday';
import type { QuoteText } from '@/presenters/quote';
import { MOST_SCALE, ROW_HEIGHT, type WatchlistLayout } from '@/presenters/watchlistLayout';
import { moveStock } from '@/services/watchlist/edits';

import { QuoteRow } from './QuoteRow';
import { SwipeToDelete } from './SwipeToDelete';
import type { RowActions } from './useRowActions';

export interface Row extends QuoteText {
  line: ShownLine | null;
  /** Its place in the saved order, or null while a sorted view hides that. */
  order: number | null;
  mode: 'QUOTE' | 'SWIPED' | 'EDITING' | 'DELISTED';
}

interface ListRowProps {
  row: Row;
  layout: WatchlistLayout;
  actions: RowActions;
}

/** Swiping and dragging, for a screen reader and for a keyboard. */
function useEditProps({ code, order }: Row, { remove }: RowActions): object {
  const t = useMessages(watchlistEditMessages);
  const edits = [{ name: 'delete', key: 'Delete', label: t.delete, run: () => remove(code) }];
  if (order !== null) {
    edits.push(
      { name: 'moveUp', key: 'ArrowUp', label: t.moveUp, run: () => moveStock(code, order - 1) },
      { name: 'moveDown', key: 'ArrowDown', label: t.moveDown, run: () => moveStock(code, order + 1) },
    );
  }
  return {
    accessibilityActions: edits.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      edits.find(({ name }) => name === nativeEvent.actionName)?.run(),
    onKeyDown: ({ key, altKey }: KeyboardEvent) =>
      edits.find((edit) => edit.key === key && (altKey || key === 'Delete'))?.run(),
  };
}

function StockLabel({ name, code, children }: { name: string; code: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.stock}>
      <AppText variant="heading" maxFontSizeMultiplier={MOST_SCALE.name}>
        {name}
      </AppText>
      <View style={styles.tags}>
        <Figure variant="caption" tone="secondary">
          {code}
        </Figure>
        {children}
      </View>
    </View>
  );
}

function RowBody({ row, layout, actions }: ListRowProps): ReactNode {
  const t = useMessages(watchlistEditMessages);
  const editProps = useEditProps(row, actions);
  const { code, name, mode } = row;
  const remove = (): void => actions.remove(code);

  if (mode === 'EDITING') {
    return (
      <View style={styles.row}>
        <IconButton icon="minus-circle" tone="up" label={t.deleteStock(name)} onPress={remove} style={styles.handle} />
        <StockLabel name={name} code={code} />
        <Sortable.Handle>
          <IconButton testID="grip" icon="bars" label={t.moveStock(name)} {...editProps} style={styles.handle} />
        </Sortable.Handle>
      </View>
    );
  }
  if (mode === 'DELISTED') {
    return (
      <View style={[styles.row, styles.padded]}>
        <StockLabel name={name} code={code}>
          <Badge label={t.delisted} tone="caution" />
        </StockLabel>
        <Button kind="outline" label={t.delete} aria-label={t.deleteStock(name)} onPress={remove} />
      </View>
    );
  }
  return (
    <SwipeToDelete code={code} name={name} open={mode === 'SWIPED'} actions={actions}>
      <Sortable.Handle>
        <QuoteRow
          row={row}
          layout={layout}
          drawLine={(box) => row.line && <SmallLine {...row.line} {...box} tone={row.tone} />}
          covered={mode === 'SWIPED'}
          onPress={() => actions.press(code)}
          {...editProps}
        />
      </Sortable.Handle>
    </SwipeToDelete>
  );
}

/** Drawn again only when something that it shows has changed. */
export const ListRow = memo(RowBody, (before, after) => replaceEqualDeep(before, after) === before);

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingVertical: space.small },
  stock: { flex: 1, gap: 3 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  padded: { gap: space.small, paddingHorizontal: space.card },
  handle: { width: 52, height: ROW_HEIGHT - 2 * space.small },
});
