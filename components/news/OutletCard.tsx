import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { cardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import type { Coverage } from '@/domain/news';
import { formatStamp } from '@/presenters/format';

import { HeadlineText } from './HeadlineText';

interface OutletCardProps extends Coverage {
  now: number;
  onOpen: (link: string) => void;
}

/** One outlet's column in Compare. All of it can be tapped. */
export function OutletCard({ outlet, headlines, now, onOpen }: OutletCardProps): ReactNode {
  return (
    <View testID={`outlet-${outlet}`} style={[cardStyles.surface, styles.card]}>
      {headlines.map(({ id, title, link, publishedAt }, place) => (
        <Touchable
          key={id}
          role="link"
          onPress={() => onOpen(link)}
          style={[styles.headline, place > 0 && styles.later]}
        >
          {place === 0 && (
            <AppText variant="label" tone="accent">
              {outlet}
            </AppText>
          )}
          <HeadlineText>{title}</HeadlineText>
          <View style={styles.footer}>
            <AppText variant="caption" tone="secondary">
              {formatStamp(Date.parse(publishedAt), now)}
            </AppText>
            <Icon name="external-link" size={12} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  headline: { flexGrow: 1, padding: 12, gap: 6 },
  later: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
    marginTop: 'auto',
  },
});
