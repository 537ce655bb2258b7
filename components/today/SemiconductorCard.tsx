import type { ReactNode } from 'react';

import { PercentRow } from '@/components/overview/FigureRow';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { TodayBrief } from '@/domain/contract';
import { todayMessages } from '@/locales/today';
import { formatDay } from '@/presenters/format';

export function SemiconductorCard({ brief: { semi, usDate } }: { brief: TodayBrief }): ReactNode {
  const { semi: t, usSession } = useMessages(todayMessages);
  return (
    <Card title={t.title} note={usDate ? usSession(formatDay(usDate)) : undefined} referenceOnly>
      <PercentRow label={t.sox} pct={semi.soxPct} />
      <PercentRow label={t.nvda} pct={semi.nvdaPct} />
      <PercentRow label={t.mu} pct={semi.muPct} />
    </Card>
  );
}
