import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Screen } from '@/components/ui/Screen';
import { size, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { MAX_CODES } from '@/domain/contract';
import { useStockSearch } from '@/hooks/useStockSearch';
import { useValue } from '@/hooks/useValue';
import { commonMessages } from '@/locales/common';
import { searchMessages } from '@/locales/search';
import { endNotice } from '@/services/app/notices';
import { watchlist } from '@/services/watchlist/watchlist';

import { PastedList } from './PastedList';
import { Results } from './Results';
import { SearchField } from './SearchField';
import { ADDING_NOTICE } from './useAdding';

function Search({ linked }: { linked: string }): ReactNode {
  const t = useMessages(searchMessages);
  const { sampleData } = useMessages(commonMessages);
  const saved = useValue(watchlist).length;
  const [typed, setTyped] = useState(linked);
  const search = useStockSearch(typed);
  const Body = search.kind === 'LIST' ? PastedList : Results;

  return (
    <Screen
      title={t.title}
      parent="/"
      actions={
        <View style={styles.status}>
          {(search.table.kind === 'SAMPLE' || search.lookup?.reply?.sample) && (
            <Badge label={sampleData} tone="caution" />
          )}
          <Figure variant="label" tone="secondary">
            {saved}/{MAX_CODES}
          </Figure>
        </View>
      }
    >
      <View style={styles.field}>
        <SearchField
          value={typed}
          onChange={(text) => {
            setTyped(text);
            endNotice(ADDING_NOTICE);
          }}
        />
      </View>
      <Body typed={typed} search={search} />
    </Screen>
  );
}

/** A link's `q` only fills the field: nothing is added without a tap. */
export function SearchScreen(): ReactNode {
  const linked = String(useLocalSearchParams().q ?? '');
  return <Search key={linked} linked={linked} />;
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.small, marginRight: 12 },
  field: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter, paddingTop: 12 },
});
