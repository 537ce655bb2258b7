import type { ReactNode } from 'react';

import { FigureRow } from '@/components/overview/FigureRow';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { Pivot } from '@/domain/contract';
import { ladderStart, LEVELS } from '@/domain/pivots';
import { todayMessages } from '@/locales/today';
import { formatDay, formatNumber } from '@/presenters/format';

const TOP_DOWN = [...LEVELS].reverse();

export function PivotsCard({ pivot, now }: { pivot: Pivot | null; now: number }): ReactNode {
  const t = useMessages(todayMessages).pivots;
  const describe = pivot && now < ladderStart(pivot.basisDate) ? t.nextSession : t.basis;
  return (
    <Card title={t.title} note={pivot ? describe(formatDay(pivot.basisDate)) : undefined} referenceOnly>
      {TOP_DOWN.map((level) => (
        <FigureRow
          key={level}
          label={`${t.level[level]} (${level.toUpperCase()})`}
          value={formatNumber(pivot?.[level], 2)}
        />
      ))}
    </Card>
  );
}
