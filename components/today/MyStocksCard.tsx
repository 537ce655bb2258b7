import { useContext, type ReactNode } from 'react';

import { FigureRow, Hint, PercentRow } from '@/components/overview/FigureRow';
import { Delayed } from '@/components/overview/tone';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { TodayBrief } from '@/domain/contract';
import { compareWithKospi } from '@/domain/overview';
import { useQuotes } from '@/hooks/useQuotes';
import { overviewMessages } from '@/locales/overview';
import { quoteMessages } from '@/locales/quote';
import { todayMessages } from '@/locales/today';
import { formatDay, formatSigned, formatStamp } from '@/presenters/format';

export function MyStocksCard({ brief, codes }: { brief: TodayBrief; codes: string[] }): ReactNode {
  const t = useMessages(todayMessages).mine;
  const { points } = useMessages(overviewMessages);
  const { delayed: delayedLabel } = useMessages(quoteMessages);
  const briefDelayed = useContext(Delayed);
  const { quotes, now, reply, failing } = useQuotes();
  const comparison = compareWithKospi(
    codes.map((code) => quotes[code]),
    brief,
    now,
  );

  if (comparison.state === 'BEFORE_OPEN') {
    return (
      <Card title={t.title} referenceOnly>
        <AppText tone="secondary">{t.startsAt(formatStamp(comparison.startsAt, now))}</AppText>
      </Card>
    );
  }

  const { meanPct, lead, counted, leftOut, atClose } = comparison;
  const delayed = briefDelayed || comparison.delayed;
  const day = brief.kospiDate ? formatDay(brief.kospiDate) : undefined;
  const loading = reply === undefined && !failing;
  return (
    <Card title={t.title} note={day && atClose ? t.atClose(day) : day} referenceOnly>
      <Delayed value={delayed}>
        <FigureRow
          large
          label={t.lead}
          mark={delayed && lead !== null && <Badge label={delayedLabel} tone="caution" />}
          value={formatSigned(lead, 2)}
          unit={points}
          change={lead}
        />
        <PercentRow label={t.mean} hint={counted > 0 ? t.count(counted) : undefined} pct={meanPct} />
        <PercentRow label={t.kospi} pct={brief.kospiPct} />
      </Delayed>
      {leftOut > 0 && day && !loading && <Hint text={t.leftOut(leftOut)} />}
    </Card>
  );
}
