import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { cardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Headline } from '@/domain/contract';
import { markDifferences, type Coverage } from '@/domain/news';
import { newsMessages } from '@/locales/news';
import { formatStamp } from '@/presenters/format';

import { Fold } from './Fold';

interface OutletCardProps extends Coverage {
  shared: string[];
  now: number;
  onOpen: (link: string) => void;
}

/** One outlet's column in Compare: its first headline, and its follow-ups folded. */
export function OutletCard({ outlet, headlines, isFirst, shared, now, onOpen }: OutletCardProps): ReactNode {
  const t = useMessages(newsMessages);
  const [open, setOpen] = useState(false);
  const [lead, ...followUps] = headlines;

  function article(headline: Headline): ReactNode {
    const isLead = headline === lead;
    return (
      <Touchable
        key={headline.id}
        role="link"
        onPress={() => onOpen(headline.link)}
        style={[styles.article, isLead ? styles.grow : styles.ruled]}
      >
        {isLead && (
          <AppText variant="label" tone="accent">
            {outlet}
          </AppText>
        )}
        <AppText lineBreakStrategyIOS="hangul-word" style={styles.title}>
          {markDifferences(headline.title, shared).map(({ text, differs }, place) =>
            differs ? (
              <Text key={place} testID="differs" style={styles.differs}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </AppText>
        <View style={styles.footer}>
          {isLead && isFirst && <Badge label={t.first} tone="accent" />}
          <AppText variant="caption" tone="secondary" style={styles.grow}>
            {formatStamp(Date.parse(headline.publishedAt), now)}
          </AppText>
          <Icon name="external-link" size={12} />
        </View>
      </Touchable>
    );
  }

  return (
    <View testID={`outlet-${outlet}`} style={[cardStyles.surface, styles.grow]}>
      {article(lead!)}
      {followUps.length > 0 && (
        <Fold label={t.followUps(followUps.length)} open={open} onPress={() => setOpen(!open)} style={styles.ruled} />
      )}
      {open && followUps.map(article)}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  article: { padding: 12, gap: 6 },
  ruled: { paddingHorizontal: 12, borderTopWidth: 1, borderTopColor: colors.border },
  title: { lineHeight: 23 },
  differs: { fontWeight: '700', backgroundColor: colors.accentOutline },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
});
