import { useContext, type ReactNode } from 'react';

import { BarSeries } from '@/components/chart/BarSeries';
import { FigureRow } from '@/components/overview/FigureRow';
import { Delayed } from '@/components/overview/tone';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { Flows } from '@/domain/contract';
import { flowsMessages } from '@/locales/flows';
import { formatSigned } from '@/presenters/format';

export function ForeignFlowCard({ flows: { foreign20, foreign20Dates } }: { flows: Flows }): ReactNode {
  const { foreign: t, unit } = useMessages(flowsMessages);
  const delayed = useContext(Delayed);
  // With one list short, no bar could be trusted to have its own date.
  const isPaired = foreign20.length === foreign20Dates.length;
  const points = isPaired ? foreign20Dates.map((date, index) => ({ date, value: foreign20[index]! })) : [];
  const total = foreign20.reduce((sum, value) => sum + value, 0);
  return (
    <Card title={t.title} note={unit} referenceOnly>
      {points.length > 0 ? (
        <>
          <BarSeries points={points} label={t.title} formatValue={formatSigned} muted={delayed} />
          <FigureRow label={t.total(points.length)} value={formatSigned(total)} change={total} />
        </>
      ) : (
        <AppText tone="secondary">{t.missing}</AppText>
      )}
    </Card>
  );
}
