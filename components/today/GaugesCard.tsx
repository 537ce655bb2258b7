import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureRow, figureStyles } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Hint } from '@/components/overview/Hint';
import { Meter } from '@/components/overview/Meter';
import { AppText } from '@/components/ui/AppText';
import type { GaugesText } from '@/presenters/today';

export function GaugesCard({ card }: { card: GaugesText }): ReactNode {
  return (
    <FiguresCard card={card}>
      {card.figures.map((gauge) => (
        <View key={gauge.label} style={figureStyles.rows}>
          <FigureRow figure={gauge}>
            <AppText variant="heading" tone={gauge.tone}>
              {gauge.word}
            </AppText>
          </FigureRow>
          <Meter
            value={gauge.value}
            min={0}
            max={100}
            marks={gauge.marks}
            tone={gauge.age.state === 'CURRENT' ? 'accent' : 'flat'}
          />
          <Hint text={gauge.basis} />
        </View>
      ))}
    </FiguresCard>
  );
}
