import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PercentRow } from '@/components/overview/FigureRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { AlertKind } from '@/domain/alerts';
import type { TodayBrief } from '@/domain/contract';
import { alertMessages } from '@/locales/alerts';
import { todayMessages } from '@/locales/today';
import { formatNumber, MISSING } from '@/presenters/format';

/** The two figures that alerts watch. */
export function MacroCard({ brief }: { brief: TodayBrief }): ReactNode {
  const t = useMessages(todayMessages).macro;
  const { name, price } = useMessages(alertMessages);
  const priceOf = (kind: AlertKind, value: number | null): string =>
    value === null ? MISSING : price[kind](formatNumber(value, 2));
  return (
    <Card title={t.title} note={t.basis} referenceOnly>
      <PercentRow label={name.OIL} hint={priceOf('OIL', brief.oilClose)} pct={brief.oilPct} />
      <PercentRow label={name.FX} hint={priceOf('FX', brief.fxClose)} pct={brief.fxPct} />
      <Button kind="outline" label={t.alertSettings} onPress={() => router.navigate('/settings')} />
    </Card>
  );
}
