import type { ReactNode } from 'react';

import type { AgeText } from '@/presenters/age';

import { AppText } from './AppText';
import { Badge } from './Badge';

/** What stands beside a figure that is not current: "Delayed" with its time, or why it is gone. */
export function AgeNote({ age: { state, note }, fontSize }: { age: AgeText; fontSize?: number }): ReactNode {
  if (note === null) return null;
  if (state === 'LATE') return <Badge label={note} tone="caution" fontSize={fontSize} />;
  return (
    <AppText variant="caption" tone="secondary">
      {note}
    </AppText>
  );
}
