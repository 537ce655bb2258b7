import type { ReactNode } from 'react';

import { FigureRow } from '@/components/overview/FigureRow';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { Flows } from '@/domain/contract';
import { flowsMessages } from '@/locales/flows';
import { overviewMessages } from '@/locales/overview';
import { formatDay, formatNumber } from '@/presenters/format';

export function LeadingCard({ flows: { creditSpread, rateGap, indicatorDate } }: { flows: Flows }): ReactNode {
  const t = useMessages(flowsMessages).leading;
  const { points } = useMessages(overviewMessages);
  return (
    <Card title={t.title} note={indicatorDate ? formatDay(indicatorDate) : undefined} referenceOnly>
      <FigureRow label={t.creditSpread} hint={t.creditSpreadHint} value={formatNumber(creditSpread, 3)} unit={points} />
      <FigureRow label={t.rateGap} hint={t.rateGapHint} value={formatNumber(rateGap, 3)} unit={points} />
    </Card>
  );
}
