import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { currentUntil, isStale } from '@/domain/overview';
import { useNow } from '@/hooks/useNow';
import type { ResourceState } from '@/hooks/useResource';
import { commonMessages } from '@/locales/common';
import { overviewMessages } from '@/locales/overview';
import { quoteMessages } from '@/locales/quote';
import { formatStamp } from '@/presenters/format';

import { Hint } from './FigureRow';
import { Delayed } from './tone';

interface OverviewScreenProps<Data> {
  title: string;
  state: ResourceState<Data>;
  /** Above the cards, whether or not there are any. */
  lead?: ReactNode;
  children: (data: Data, now: number) => ReactNode;
}

function hasFigure(value: unknown): boolean {
  return typeof value === 'object' && value !== null ? Object.values(value).some(hasFigure) : typeof value === 'number';
}

/** The frame of Today and Flows: when the figures were read, "Delayed", and the loading, empty and error states. */
export function OverviewScreen<Data extends { fetchedAt: string | null }>(props: OverviewScreenProps<Data>): ReactNode {
  const { title, state, lead, children } = props;
  const t = useMessages(overviewMessages);
  const { retry } = useMessages(commonMessages);
  const { delayed: delayedLabel } = useMessages(quoteMessages);
  const data = state.reply?.data;
  const readAt = data?.fetchedAt ? Date.parse(data.fetchedAt) : undefined;
  const now = useNow(readAt === undefined ? [] : [currentUntil(readAt) + 1]);
  const delayed = data !== undefined && isStale(data.fetchedAt, now);

  const stamp = (
    <View style={styles.stamp}>
      {delayed && <Badge label={delayedLabel} tone="caution" />}
      {readAt !== undefined && <Hint text={t.asOf(formatStamp(readAt, now))} />}
    </View>
  );

  return (
    <Screen title={title} source={{ ...state, updatedAt: readAt }} actions={stamp}>
      <ScreenScroll onRefresh={state.refresh}>
        {lead}
        {data === undefined ? (
          <Placeholder state={state} />
        ) : hasFigure(data) ? (
          <Delayed value={delayed}>{children(data, now)}</Delayed>
        ) : (
          <EmptyState
            icon="hourglass-o"
            title={t.emptyTitle}
            hint={t.emptyHint}
            action={{ label: retry, onPress: state.refresh }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'flex-end', gap: 2, paddingRight: space.gutter - space.tight },
});
