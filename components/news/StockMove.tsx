import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { space } from '@/constants/theme';
import { useLanguage, useMessages } from '@/contexts/language';
import type { Stock } from '@/domain/contract';
import { useQuotes } from '@/hooks/useQuotes';
import { commonMessages } from '@/locales/common';
import { presentQuote } from '@/presenters/quote';

/** A saved stock and its live %. It follows the quotes itself, so that a tick draws no headline again. */
export function StockMove({ stock }: { stock: Pick<Stock, 'code' | 'name'> }): ReactNode {
  const t = useMessages(commonMessages);
  const { quotes, now } = useQuotes();
  const { name, changePct, tone, delayed, time } = presentQuote(stock, quotes[stock.code], now, useLanguage());
  return (
    <View style={styles.move}>
      <AppText variant="caption" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <Figure variant="caption" tone={tone}>
        {changePct}
      </Figure>
      {delayed && <Badge label={`${t.delayed} ${time}`} tone="caution" />}
    </View>
  );
}

const styles = StyleSheet.create({
  move: { flexDirection: 'row', alignItems: 'center', gap: space.tight, flexShrink: 1, maxWidth: '100%' },
  name: { fontWeight: '700', flexShrink: 1 },
});
