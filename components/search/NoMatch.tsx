import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder, SkeletonBar } from '@/components/ui/Placeholder';
import { useMessages } from '@/contexts/language';
import { MAX_PASTE_LENGTH } from '@/domain/search';
import type { StockSearch } from '@/hooks/useStockSearch';
import { commonMessages } from '@/locales/common';
import { searchMessages } from '@/locales/search';
import { formatNumber } from '@/presenters/format';

const rowSkeleton = (
  <Card>
    <SkeletonBar width="45%" height={14} />
    <SkeletonBar width="30%" />
  </Card>
);

/** Says why nothing is listed. It stays at the top, clear of the keyboard. */
export function NoMatch({ kind, table, lookup }: StockSearch): ReactNode {
  const t = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  if (kind === 'TOO_LONG') {
    return (
      <View role="status">
        <EmptyState icon="clipboard" title={t.tooLong} hint={t.tooLongHint(formatNumber(MAX_PASTE_LENGTH))} />
      </View>
    );
  }

  const unanswered = lookup !== undefined && lookup.reply === undefined;
  if (unanswered && !lookup.failing) return <Placeholder state={lookup} skeleton={rowSkeleton} />;

  const isUnknownCode = lookup?.reply?.sample === false;
  const tableHint = t.noMatchHint[table.kind];
  return (
    <View role="status">
      <EmptyState
        icon="search"
        title={t.noMatch}
        hint={unanswered ? t.lookupFailed : isUnknownCode ? t.unknownCode : tableHint}
        action={unanswered ? { label: common.retry, onPress: lookup.refresh } : undefined}
      />
    </View>
  );
}
