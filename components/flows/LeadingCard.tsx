import type { ReactNode } from 'react';

import { FigureRow } from '@/components/overview/FigureRow';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { Flows } from '@/domain/contract';
import { flowsMessages } from '@/locales/flows';
import { overviewMessages } from '@/locales/overview';
import { formatDay, formatNumber, MISSING } from '@/presenters/format';

export function LeadingCard({ flows: { creditSpread, rateGap, indicatorDate } }: { flows: Flows }): ReactNode {
  const t = useMessages(flowsMessages).leading;
  const { points } = useMessages(overviewMessages);
  const spread = (value: number | null): string => (value === null ? MISSING : points(formatNumber(value, 3)));
  return (
    <Card title={t.title} note={indicatorDate ? formatDay(indicatorDate) : undefined} referenceOnly>
      <FigureRow label={t.creditSpread} hint={t.creditSpreadHint} value={spread(creditSpread)} />
      <FigureRow label={t.rateGap} hint={t.rateGapHint} value={spread(rateGap)} />
    </Card>
  );
}
