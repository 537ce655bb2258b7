import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Placeholder } from '@/components/ui/Placeholder';
import { useMessages } from '@/contexts/language';
import type { ResourceState } from '@/hooks/useResource';
import { commonMessages } from '@/locales/common';
import { overviewMessages } from '@/locales/overview';

export function hasFigure(value: unknown): boolean {
  return typeof value === 'object' && value !== null ? Object.values(value).some(hasFigure) : typeof value === 'number';
}

/** In place of the cards of Today or Flows: loading, failed, or a reply with nothing in it. */
export function NoFigures({ state }: { state: ResourceState<unknown> }): ReactNode {
  const t = useMessages(overviewMessages);
  const action = { label: useMessages(commonMessages).retry, onPress: state.refresh };
  if (!state.reply) return <Placeholder state={state} />;
  return <EmptyState icon="hourglass-o" title={t.emptyTitle} hint={t.emptyHint} action={action} />;
}
