import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/overview/FigureRow';
import { meterStyles } from '@/components/overview/Meter';
import { useChangeTone } from '@/components/overview/tone';
import { Figure } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, space } from '@/constants/theme';
import { useMessages } from '@/contexts/language';
import type { Flows } from '@/domain/contract';
import { flowsMessages } from '@/locales/flows';
import { formatDay, formatNumber } from '@/presenters/format';

const PARTS = [
  { field: 'adv', sign: 1, alignItems: 'flex-start' },
  { field: 'unch', sign: 0, alignItems: 'center' },
  { field: 'dec', sign: -1, alignItems: 'flex-end' },
] as const;

export function BreadthCard({ flows }: { flows: Flows }): ReactNode {
  const t = useMessages(flowsMessages).breadth;
  const toneOf = useChangeTone();
  // Shares of an incomplete whole would mislead.
  const isWhole = PARTS.every(({ field }) => flows[field] !== null);
  return (
    <Card title={t.title} note={flows.date ? formatDay(flows.date) : undefined} referenceOnly>
      <View style={styles.counts}>
        {PARTS.map(({ field, sign, alignItems }) => (
          <View key={field} accessible style={{ alignItems }}>
            <Hint text={t[field]} />
            <Figure variant="title" tone={toneOf(flows[field] && sign)}>
              {formatNumber(flows[field])}
            </Figure>
          </View>
        ))}
      </View>
      <View aria-hidden style={[meterStyles.track, styles.bar]}>
        {isWhole &&
          PARTS.map(({ field, sign }) => (
            <View key={field} style={{ flexGrow: flows[field] ?? 0, backgroundColor: colors[toneOf(sign)] }} />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.small },
  bar: { flexDirection: 'row', gap: 2 },
});
