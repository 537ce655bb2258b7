import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureRow } from '@/components/overview/FigureRow';
import { Meter, meterStyles } from '@/components/overview/Meter';
import { useChangeTone } from '@/components/overview/tone';
import { Card } from '@/components/ui/Card';
import { useMessages } from '@/contexts/language';
import type { Flows } from '@/domain/contract';
import { flowsMessages } from '@/locales/flows';
import { formatDay, formatSigned } from '@/presenters/format';

type NetField = 'foreignNet' | 'instNet' | 'indivNet' | 'progArb' | 'progNonArb';

interface NetBuyingCardProps<Field extends NetField> {
  flows: Flows;
  fields: Field[];
  text: Record<NoInfer<Field> | 'title', string>;
}

/** Amounts in KRW 100 million, each with a bar on the scale of the largest. */
export function NetBuyingCard<Field extends NetField>({ flows, fields, text }: NetBuyingCardProps<Field>): ReactNode {
  const { unit } = useMessages(flowsMessages);
  const toneOf = useChangeTone();
  const largest = Math.max(1, ...fields.map((field) => Math.abs(flows[field] ?? 0)));
  return (
    <Card title={text.title} note={flows.date ? `${formatDay(flows.date)} · ${unit}` : unit} referenceOnly>
      {fields.map((field) => (
        <View key={field} style={meterStyles.withRow}>
          <FigureRow label={text[field]} value={formatSigned(flows[field])} change={flows[field]} />
          <Meter value={flows[field]} min={-largest} max={largest} marks={[0]} tone={toneOf(flows[field])} />
        </View>
      ))}
    </Card>
  );
}
