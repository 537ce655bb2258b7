import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenList } from '@/components/ui/ScreenList';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { MAX_CODES } from '@/domain/contract';
import { findStocks, type SearchIndex } from '@/domain/search';
import { planAdding } from '@/domain/watchlist';
import type { Found, StockSearch } from '@/hooks/useStockSearch';
import { useValue } from '@/hooks/useValue';
import { searchMessages } from '@/locales/search';
import { watchlist } from '@/services/watchlist/watchlist';

import { ResultRow } from './ResultRow';
import { useAdding } from './useAdding';

/** What will not be added comes first, where it is seen. */
const GROUPS = [
  { group: 'missing', tone: 'caution' },
  { group: 'leftOut', tone: 'caution' },
  { group: 'fitting', tone: 'secondary' },
  { group: 'saved', tone: 'secondary' },
] as const;

/** Text that names no stock, with the likeliest one to add by hand. */
function MissingRow({ text, index }: { text: string; index: SearchIndex }): ReactNode {
  const t = useMessages(searchMessages);
  const likeliest = useMemo(() => findStocks(index, text).stocks[0], [index, text]);
  return (
    <View style={styles.missing}>
      <AppText numberOfLines={2}>{text}</AppText>
      {likeliest && (
        <>
          <AppText variant="caption" tone="secondary">
            {t.near}
          </AppText>
          <ResultRow stock={likeliest} inList />
        </>
      )}
    </View>
  );
}

/** What a pasted or shared list holds, and the one tap that adds it. */
export function PastedList({ typed, search }: { typed: string; search: StockSearch }): ReactNode {
  const t = useMessages(searchMessages);
  const add = useAdding();
  const { index, table, lookup, results, missing, unreadColumns } = search;
  const groups = { missing, ...planAdding(useValue(watchlist), results) };
  const isWhole = missing.length + groups.leftOut.length === 0;

  const rowOf = (item: string | Found): ReactElement =>
    typeof item === 'string' ? (
      <MissingRow key={`?${item}`} text={item} index={index} />
    ) : (
      <ResultRow key={item.code} stock={item} inList />
    );
  const rows = GROUPS.filter(({ group }) => groups[group].length > 0).flatMap(({ group, tone }) => [
    <AppText key={group} variant="label" tone={tone} role="heading" aria-level={2} style={styles.heading}>
      {t.groups[group](groups[group].length, MAX_CODES)}
    </AppText>,
    ...groups[group].map(rowOf),
  ]);
  const notes = [
    unreadColumns > 0 && t.unreadColumns(unreadColumns),
    missing.length > 0 && table.kind !== 'FULL' && t.noMatchHint[table.kind],
    lookup?.failing && t.codesUnchecked,
  ].filter(Boolean);

  return (
    <ScreenList<ReactElement>
      resetKey={typed}
      data={rows}
      renderItem={({ item }) => item}
      ListHeaderComponent={
        <View style={styles.top}>
          <Button
            label={t.addAll(groups.fitting.length)}
            disabled={groups.fitting.length === 0}
            onPress={() => add(groups.fitting, { leave: isWhole })}
          />
          {notes.length > 0 && (
            <AppText variant="caption" tone="secondary">
              {notes.join(' ')}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: space.small, marginBottom: space.small },
  heading: { marginTop: space.small },
  missing: { gap: space.tight, paddingLeft: space.gap, borderLeftWidth: 3, borderLeftColor: colors.cautionOutline },
});
