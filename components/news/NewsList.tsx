import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScreenList } from '@/components/ui/ScreenList';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { NewsRow, NewsSections } from '@/domain/news';
import { useArticleOpener } from '@/hooks/useArticleOpener';
import { useNow } from '@/hooks/useNow';
import { newsMessages } from '@/locales/news';
import { formatStamp } from '@/presenters/format';

import { Fold } from './Fold';
import { HeadlineRow, type PlacedRow } from './HeadlineRow';

type Section = keyof NewsSections;

interface NewsListProps extends ScrollViewProps {
  sections: NewsSections;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
}

function toItems(sections: NewsSections, fillerOpen: boolean): (Section | PlacedRow)[] {
  return (['top', 'latest', 'filler'] as const)
    .filter((section) => sections[section].length > 0)
    .flatMap((section) => {
      const rows = section === 'filler' && !fillerOpen ? [] : sections[section];
      const isTopIssue = section === 'top';
      return [
        section,
        ...rows.map((row) => ({ row, isTopIssue, isFirst: row === rows[0], isLast: row === rows.at(-1) })),
      ];
    });
}

export function NewsList({ sections, empty, ...props }: NewsListProps): ReactNode {
  const t = useMessages(newsMessages);
  const now = useNow();
  const [fillerOpen, setFillerOpen] = useState(false);
  const items = useMemo(() => toItems(sections, fillerOpen), [sections, fillerOpen]);
  const openArticle = useArticleOpener().open;
  const open = useCallback(
    ({ storyId, lead, outlets }: NewsRow) =>
      outlets > 1 ? router.navigate({ pathname: '/compare', params: { cluster: storyId } }) : openArticle(lead.link),
    [openArticle],
  );

  function renderItem({ item }: { item: Section | PlacedRow }): ReactElement {
    if (typeof item !== 'string') {
      return <HeadlineRow {...item} time={formatStamp(Date.parse(item.row.lead.publishedAt), now)} onOpen={open} />;
    }
    if (item === 'filler') {
      return (
        <Fold label={t.filler(sections.filler.length)} open={fillerOpen} onPress={() => setFillerOpen(!fillerOpen)} />
      );
    }
    return (
      <AppText variant="heading" role="heading" aria-level={2} style={styles.heading}>
        {t.sections[item]}
      </AppText>
    );
  }

  return (
    <ScreenList
      testID="news-list"
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.row.lead.id)}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      ListEmptyComponent={empty}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: space.small } });
