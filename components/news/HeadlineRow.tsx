import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { isAbout, type NewsRow } from '@/domain/news';
import { useValue } from '@/hooks/useValue';
import { newsMessages } from '@/locales/news';
import { watchlist } from '@/services/watchlist/watchlist';

import { StockMove } from './StockMove';

export interface PlacedRow {
  row: NewsRow;
  isTopIssue: boolean;
  /** A section's rows make one card, which its first and last round off. */
  isFirst: boolean;
  isLast: boolean;
}

interface HeadlineRowProps extends PlacedRow {
  time: string;
  onOpen: (row: NewsRow) => void;
}

export const HeadlineRow = memo(function HeadlineRow(props: HeadlineRowProps): ReactNode {
  const { row, isTopIssue, isFirst, isLast, time, onOpen } = props;
  const { lead, outlets, articles } = row;
  const t = useMessages(newsMessages);
  const stocks = useValue(watchlist).filter(({ code }) => isAbout(lead, code));
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        testID={`headline-${lead.id}`}
        role={outlets > 1 ? 'button' : 'link'}
        onPress={() => onOpen(row)}
        style={[styles.row, !isFirst && styles.ruled]}
      >
        <AppText lineBreakStrategyIOS="hangul-word" style={isTopIssue && styles.strong}>
          {lead.title}
        </AppText>
        <View style={styles.footer}>
          {outlets > 1 && <Badge label={t.outlets(outlets)} tone="accent" />}
          <AppText variant="caption" tone="secondary" style={styles.byline}>
            {isTopIssue ? t.articles(articles) : lead.outlet} · {time}
          </AppText>
          {stocks.length > 0 && (
            <View style={styles.footer}>
              {stocks.map((stock) => (
                <StockMove key={stock.code} stock={stock} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: space.gutter,
  },
  row: { paddingVertical: 12, gap: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  strong: { fontWeight: '700' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.small,
    rowGap: space.tight,
    maxWidth: '100%',
  },
  byline: { flexGrow: 1, flexShrink: 1 },
});
