import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import { useValue } from '@/hooks/useValue';
import type { Failure } from '@/integrations/relay/client';
import { commonMessages } from '@/locales/common';
import { online } from '@/services/app/state';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

export function SkeletonBar({ width, height = 12 }: { width: DimensionValue; height?: number }): ReactNode {
  return <View style={[styles.bar, { width, height }]} />;
}

const cardsSkeleton = [0, 1, 2].map((index) => (
  <Card key={index}>
    <SkeletonBar width="40%" />
    <SkeletonBar width="92%" />
    <SkeletonBar width="70%" />
  </Card>
));

interface PlaceholderProps {
  state: { failure?: Failure; refresh: () => unknown };
  /** Shaped like the content to come. */
  skeleton?: ReactNode;
}

/** For when nothing is held yet: a skeleton, or after a failure the reason and Retry. */
export function Placeholder({ state, skeleton = cardsSkeleton }: PlaceholderProps): ReactNode {
  const t = useMessages(commonMessages);
  const connected = useValue(online);
  if (state.failure) {
    return (
      <EmptyState
        icon={connected ? 'exclamation-circle' : 'wifi'}
        title={t.loadFailed}
        hint={t.loadFailedHint[connected ? state.failure : 'OFFLINE']}
        action={{ label: t.retry, onPress: state.refresh }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t.loading} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 6, backgroundColor: colors.border },
  skeleton: { flexGrow: 1, gap: space.gap },
});
