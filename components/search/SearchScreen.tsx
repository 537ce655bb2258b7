import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { MAX_CODES } from '@/domain/contract';
import type { AddOutcome } from '@/domain/watchlist';
import { useStockSearch, type Found } from '@/hooks/useStockSearch';
import { useValue } from '@/hooks/useValue';
import { haptics } from '@/integrations/device/haptics';
import { commonMessages } from '@/locales/common';
import { searchMessages } from '@/locales/search';
import { formatNumber } from '@/presenters/format';
import { addStock, watchlist } from '@/services/watchlist/watchlist';

import { NoMatch } from './NoMatch';
import { ResultRow } from './ResultRow';
import { SearchField } from './SearchField';

/** How many of the table's first, and so largest, stocks are offered before anything is typed. */
const SUGGESTIONS = 10;

export function SearchScreen(): ReactNode {
  const t = useMessages(searchMessages);
  const { sampleData } = useMessages(commonMessages);
  const watched = useValue(watchlist);
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<Exclude<AddOutcome, 'ADDED'> | null>(null);
  const search = useStockSearch(typed);
  const isBlank = typed.trim() === '';
  const stocks = isBlank ? search.table.stocks.slice(0, SUGGESTIONS) : search.results;
  const isSample = search.table.kind === 'SAMPLE' || search.lookup?.reply?.sample;

  const type = (text: string): void => {
    setTyped(text);
    setRefusal(null);
  };
  const pick = useCallback((stock: Found) => {
    const outcome = addStock(stock);
    if (outcome !== 'ADDED') return setRefusal(outcome);
    haptics.thud();
    router.dismissTo('/');
  }, []);

  return (
    <Screen
      title={t.title}
      parent="/"
      actions={
        isSample && (
          <View style={styles.sample}>
            <Badge label={sampleData} tone="caution" />
          </View>
        )
      }
      notices={
        <>
          <SearchField value={typed} onChange={type} />
          {refusal && <Notice icon="info-circle" text={t.refused[refusal](MAX_CODES)} />}
        </>
      }
    >
      <ScreenList<Found>
        resetKey={typed}
        data={stocks}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <ResultRow stock={item} watched={watched.some(({ code }) => code === item.code)} onPick={pick} />
        )}
        ListHeaderComponent={
          stocks.length > 0 ? (
            <AppText variant="label" tone="secondary" aria-live="polite" style={styles.heading}>
              {isBlank ? t.wellKnown : t.count(formatNumber(stocks.length))}
            </AppText>
          ) : null
        }
        ListEmptyComponent={<NoMatch {...search} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: space.small }, sample: { marginRight: 12 } });
