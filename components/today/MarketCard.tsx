import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureBox, FigureName, FigureRows, figureStyles, FigureValue } from '@/components/overview/FigureRow';
import { FiguresCard } from '@/components/overview/FiguresCard';
import { Figure } from '@/components/ui/AppText';
import type { CardText, FigureText } from '@/presenters/overview';

interface MarketCardProps {
  card: CardText;
  /** What the signal was before the open. */
  signal: FigureText | null;
  featured: boolean;
}

export function MarketCard({ card, signal, featured }: MarketCardProps): ReactNode {
  const [{ hint: change, ...kospi }, ...others] = card.figures as [FigureText, ...FigureText[]];
  const rows = signal ? [...others, signal] : others;
  return (
    <FiguresCard card={{ ...card, figures: [kospi, ...rows] }} featured={featured}>
      <FigureBox figure={kospi}>
        <View style={styles.line}>
          <FigureName figure={kospi} />
        </View>
        <View style={figureStyles.apart}>
          <Figure variant="hero" tone={kospi.tone} maxFontSizeMultiplier={1.3}>
            {kospi.level ?? kospi.text}
          </Figure>
          {kospi.level && (
            <View style={figureStyles.apart}>
              <Figure variant="label" tone={kospi.tone}>
                {change}
              </Figure>
              <FigureValue figure={kospi} variant="title" />
            </View>
          )}
        </View>
      </FigureBox>
      <FigureRows ruled figures={rows} />
    </FiguresCard>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
