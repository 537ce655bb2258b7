import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { cardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Story } from '@/domain/news';
import { newsMessages } from '@/locales/news';

import { HeadlineText } from './HeadlineText';

interface HeadlineCardProps {
  story: Story;
  time: string;
  /** The watched stocks that it names. */
  stocks: string;
  onOpen: (story: Story) => void;
}

export const HeadlineCard = memo(function HeadlineCard({ story, time, stocks, onOpen }: HeadlineCardProps): ReactNode {
  const t = useMessages(newsMessages);
  const { lead, outlets } = story;
  const isIssue = outlets.length > 1;
  return (
    <Touchable
      testID={`headline-${lead.id}`}
      role={isIssue ? 'button' : 'link'}
      onPress={() => onOpen(story)}
      style={[cardStyles.surface, styles.card]}
    >
      {stocks !== '' && (
        <AppText variant="label" tone="accent">
          {stocks}
        </AppText>
      )}
      <HeadlineText>{lead.title}</HeadlineText>
      <View style={styles.footer}>
        <AppText variant="caption" tone="secondary" style={styles.byline}>
          {lead.outlet} · {time}
        </AppText>
        {isIssue && <Badge label={t.outlets(outlets.length)} tone="accent" />}
        <Icon name={isIssue ? 'chevron-right' : 'external-link'} size={12} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.card, paddingVertical: 12, gap: space.tight },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.small, minHeight: 20 },
  byline: { flex: 1 },
});
