import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { cardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QuoteBadges } from '@/components/ui/QuoteBadges';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { watchlistMessages } from '@/locales/watchlist';
import type { QuoteText } from '@/presenters/quote';

export interface RowActions {
  open: (code: string) => void;
  remove: (code: string) => void;
  move: (code: string, order: number) => void;
}

export interface RowsProps {
  rows: QuoteText[];
  actions: RowActions;
  onRefresh: () => Promise<unknown>;
  footer: ReactNode;
}

interface QuoteRowProps {
  row: QuoteText;
  index: number;
  actions: RowActions;
  handle?: ReactNode;
}

export function Grip(): ReactNode {
  return (
    <View testID="grip" style={styles.grip}>
      <Icon name="bars" size={14} />
    </View>
  );
}

export function QuoteRow({ row, index, actions, handle = <Grip /> }: QuoteRowProps): ReactNode {
  const t = useMessages(watchlistMessages);
  // Swiping and dragging, for a screen reader and for a keyboard.
  const edits = [
    { name: 'delete', key: 'Delete', label: t.delete, run: () => actions.remove(row.code) },
    { name: 'moveUp', key: 'ArrowUp', label: t.moveUp, run: () => actions.move(row.code, index - 1) },
    { name: 'moveDown', key: 'ArrowDown', label: t.moveDown, run: () => actions.move(row.code, index + 1) },
  ];
  const keyboard = {
    onKeyDown: ({ key, altKey }: KeyboardEvent) =>
      edits.find((edit) => edit.key === key && (altKey || key === 'Delete'))?.run(),
  };

  return (
    <View testID={`row-${row.code}`} style={[cardStyles.surface, styles.row]}>
      <Touchable
        aria-label={row.spoken}
        accessibilityActions={edits.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => edits.find(({ name }) => name === nativeEvent.actionName)?.run()}
        {...keyboard}
        onPress={() => actions.open(row.code)}
        style={styles.body}
      >
        <View style={styles.stock}>
          <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {row.name}
          </AppText>
          <View style={styles.tags}>
            <Figure variant="caption" tone="secondary">
              {row.code}
            </Figure>
            <QuoteBadges quote={row} />
            {row.statusLabel !== null && <Badge label={row.statusLabel} tone="caution" />}
          </View>
        </View>
        <View style={styles.figures}>
          <Figure variant="title" tone={row.delayed ? 'secondary' : 'text'} maxFontSizeMultiplier={1.3}>
            {row.price}
          </Figure>
          <View style={styles.move}>
            <Figure variant="label" tone={row.tone} maxFontSizeMultiplier={1.3}>
              {row.change}
            </Figure>
            <Figure variant="label" tone={row.tone} maxFontSizeMultiplier={1.3}>
              {row.changePct}
            </Figure>
          </View>
        </View>
      </Touchable>
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingVertical: 12,
    paddingLeft: space.card,
  },
  stock: { flex: 1, gap: space.tight },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: space.tight },
  figures: { alignItems: 'flex-end', maxWidth: '65%' },
  move: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.small },
  grip: { flexGrow: 1, maxWidth: size.target, width: size.target, alignItems: 'center', justifyContent: 'center' },
});
