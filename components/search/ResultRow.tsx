import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { cardStyles } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Found } from '@/hooks/useStockSearch';
import { useValue } from '@/hooks/useValue';
import { searchMessages } from '@/locales/search';
import { watchlist } from '@/services/watchlist/watchlist';

import { useAdding } from './useAdding';

interface ResultRowProps {
  stock: Found;
  /** Part of a pasted list, which leaving would lose. */
  inList?: boolean;
}

/** A tap on the row adds the stock and leaves Search. Its "+" adds it and stays. */
export const ResultRow = memo(function ResultRow({ stock, inList }: ResultRowProps): ReactNode {
  const t = useMessages(searchMessages);
  const add = useAdding();
  const watched = useValue(watchlist).some(({ code }) => code === stock.code);
  const market = stock.market && t.market[stock.market];
  return (
    <View style={[cardStyles.surface, styles.row]}>
      <Touchable
        testID={`result-${stock.code}`}
        aria-label={[stock.name, stock.code, market, watched && t.watched].filter(Boolean).join(', ')}
        onPress={() => add([stock], { leave: !inList })}
        style={styles.text}
      >
        <AppText variant="heading">{stock.name}</AppText>
        <View style={styles.details}>
          <Figure variant="caption" tone="secondary">
            {stock.code}
          </Figure>
          {market && <Badge label={market} />}
        </View>
      </Touchable>
      <IconButton
        icon={watched ? 'check' : 'plus'}
        tone={watched ? 'secondary' : 'accent'}
        label={watched ? t.added(stock.name) : t.add(stock.name)}
        onPress={() => add([stock], { leave: false })}
        style={styles.add}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  text: { flex: 1, gap: 2, paddingHorizontal: space.card, paddingVertical: space.gap },
  details: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  add: { width: 56, borderLeftWidth: 1, borderLeftColor: colors.border },
});
