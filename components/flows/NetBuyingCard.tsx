import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureRow, figureStyles } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Meter } from '@/components/overview/Meter';
import { AppText } from '@/components/ui/AppText';
import type { CardText } from '@/presenters/overview';

interface NetBuyingCardProps {
  card: CardText;
  /** The amount that fills a bar. */
  scale: number;
  sentence?: string | null;
  featured?: boolean;
}

export function NetBuyingCard({ card, scale, sentence, featured }: NetBuyingCardProps): ReactNode {
  return (
    <FiguresCard card={card} featured={featured}>
      {sentence && (
        <AppText variant="heading" tone={card.figures[0]?.age.state === 'CURRENT' ? 'text' : 'secondary'}>
          {sentence}
        </AppText>
      )}
      {card.figures.map((figure) => (
        <View key={figure.label} style={figureStyles.rows}>
          <FigureRow figure={figure} variant={featured ? 'large' : undefined} />
          <Meter value={figure.value} min={-scale} max={scale} marks={[0]} tone={figure.tone} />
        </View>
      ))}
    </FiguresCard>
  );
}
