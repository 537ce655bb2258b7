import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { cardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Found } from '@/hooks/useStockSearch';
import { searchMessages } from '@/locales/search';

interface ResultRowProps {
  stock: Found;
  watched: boolean;
  onPick: (stock: Found) => void;
}

export const ResultRow = memo(function ResultRow({ stock, watched, onPick }: ResultRowProps): ReactNode {
  const t = useMessages(searchMessages);
  const market = stock.market && t.market[stock.market];
  return (
    <Touchable
      testID={`result-${stock.code}`}
      aria-label={[stock.name, stock.code, market, watched && t.watched].filter(Boolean).join(', ')}
      onPress={() => onPick(stock)}
      style={[cardStyles.surface, styles.row]}
    >
      <View style={styles.text}>
        <AppText variant="heading">{stock.name}</AppText>
        <View style={styles.details}>
          <Figure variant="caption" tone="secondary">
            {stock.code}
          </Figure>
          {market && <Badge label={market} />}
        </View>
      </View>
      <Icon name={watched ? 'check' : 'plus'} size={16} tone={watched ? 'secondary' : 'accent'} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
  },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: space.small },
});
