import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScreenList } from '@/components/ui/ScreenList';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Found, StockSearch } from '@/hooks/useStockSearch';
import { searchMessages } from '@/locales/search';
import { formatNumber } from '@/presenters/format';

import { NoMatch } from './NoMatch';
import { ResultRow } from './ResultRow';

/** How many of the table's first, and so largest, stocks are offered before anything is typed. */
const SUGGESTIONS = 10;

export function Results({ typed, search }: { typed: string; search: StockSearch }): ReactNode {
  const t = useMessages(searchMessages);
  const isBlank = typed.trim() === '';
  const stocks = isBlank ? search.table.stocks.slice(0, SUGGESTIONS) : search.results;
  const heading = (
    <View style={styles.heading}>
      {isBlank && (
        <AppText variant="caption" tone="secondary">
          {t.pasteHint}
        </AppText>
      )}
      <AppText variant="label" tone={search.kind === 'NEAR' ? 'caution' : 'secondary'} aria-live="polite">
        {isBlank ? t.wellKnown : search.kind === 'NEAR' ? t.near : t.count(formatNumber(stocks.length))}
      </AppText>
    </View>
  );
  return (
    <ScreenList<Found>
      resetKey={typed}
      data={stocks}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => <ResultRow stock={item} />}
      ListHeaderComponent={stocks.length > 0 ? heading : null}
      ListEmptyComponent={<NoMatch {...search} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { gap: space.card, marginBottom: space.small } });
