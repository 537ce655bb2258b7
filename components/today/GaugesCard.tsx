import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { FigureRow } from '@/components/overview/FigureRow';
import { Meter, meterStyles } from '@/components/overview/Meter';
import { Delayed } from '@/components/overview/tone';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { TodayBrief } from '@/domain/contract';
import { HEAT_BANDS, heatOf } from '@/domain/overview';
import { todayMessages } from '@/locales/today';
import { formatDay, formatNumber, formatPercent } from '@/presenters/format';

export function GaugesCard({ brief: { overheat, crowding, kospiDate } }: { brief: TodayBrief }): ReactNode {
  const t = useMessages(todayMessages).gauges;
  const tone = useContext(Delayed) ? 'flat' : 'accent';
  const heat = overheat === null ? null : heatOf(overheat);
  return (
    <Card title={t.title} note={kospiDate ? formatDay(kospiDate) : undefined} referenceOnly>
      <View style={meterStyles.withRow}>
        <FigureRow
          label={t.overheat}
          hint={t.overheatHint}
          mark={heat && <Badge label={t.heat[heat]} tone={heat === 'NEUTRAL' ? 'secondary' : 'caution'} />}
          value={formatNumber(overheat, 1)}
        />
        <Meter value={overheat} min={0} max={100} marks={Object.values(HEAT_BANDS)} tone={tone} />
      </View>
      <View style={meterStyles.withRow}>
        <FigureRow label={t.crowding} hint={t.crowdingHint} value={formatPercent(crowding, 1)} />
        <Meter value={crowding} min={0} max={100} tone={tone} />
      </View>
    </Card>
  );
}
